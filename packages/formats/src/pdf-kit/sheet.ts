import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { create as createQr } from 'qrcode';
import { HAIRLINE } from './colors';
import { typeface } from './fonts';
import { heightOf, rowHeight, widthOf, type Align, type Row } from './text';

export interface SheetOptions {
  title: string;
  author?: string;
  /** BCP 47. */
  language: string;
  /** The same content and time give the same bytes. */
  createdAt: Date;
  landscape?: boolean;
  /** Points kept free at the foot of each page. */
  footerHeight?: number;
}

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

const A4 = { short: 595.28, long: 841.89 };
const MARGIN = 44;
/** Half the height of Inter's capitals, which centres them in a row. */
const CAP_CENTRE = 0.364;

/** A4 pages of a PDF/A-3b file, with a cursor `y` that flows from page to page. Units are points. */
export class Sheet {
  readonly pageWidth: number;
  readonly pageHeight: number;
  readonly left = MARGIN;
  readonly right: number;
  readonly width: number;
  readonly bottom: number;
  y = MARGIN;
  page = 1;
  private readonly pdf: PDFKit.PDFDocument;

  constructor(private readonly options: SheetOptions) {
    this.pageWidth = options.landscape ? A4.long : A4.short;
    this.pageHeight = options.landscape ? A4.short : A4.long;
    this.right = this.pageWidth - MARGIN;
    this.width = this.right - this.left;
    this.bottom = this.pageHeight - MARGIN - (options.footerHeight ?? 12);
    this.pdf = new PDFDocument({
      subset: 'PDF/A-3b',
      pdfVersion: '1.7',
      size: [this.pageWidth, this.pageHeight],
      margin: 0,
      bufferPages: true,
      displayTitle: true,
      lang: options.language,
      font: '',
      info: {
        Title: options.title.replace(/\p{Cc}/gu, ' '),
        ...(options.author && { Author: options.author.replace(/\p{Cc}/gu, ' ') }),
        Creator: 'Haler',
        CreationDate: options.createdAt,
      },
    });
  }

  get room() {
    return this.bottom - this.y;
  }

  newPage() {
    this.pdf.addPage();
    this.page++;
    this.y = MARGIN;
  }

  /** Turns the page unless `height` still fits on this one, or would fit on none. */
  keepTogether(height: number) {
    if (height > this.room && height <= this.bottom - MARGIN) this.newPage();
  }

  /** Draws rows downwards from `y`, anchored at `x`, and gives the `y` below them. */
  text(rows: readonly Row[], x: number, y: number, align: Align = 'left'): number {
    for (const { text, style } of rows) {
      const height = rowHeight(style);
      const shift = align === 'left' ? 0 : widthOf(text, style) / (align === 'right' ? 1 : 2);
      this.pdf
        .font(typeface(style.weight ?? 'regular').embeddable as never, style.size)
        .fillColor(style.color)
        .text(text, x - shift, y + height / 2 + style.size * CAP_CENTRE, {
          lineBreak: false,
          baseline: 'alphabetic',
        });
      y += height;
    }
    return y;
  }

  /** Draws rows at the cursor, over as many pages as they need. */
  flow(rows: readonly Row[], x = this.left, align: Align = 'left') {
    this.keepTogether(heightOf(rows.slice(0, 2)));
    for (const row of rows) {
      this.keepTogether(rowHeight(row.style));
      this.y = this.text([row], x, this.y, align);
    }
  }

  fill({ x, y, width, height }: Box, color: string, radius = 0) {
    if (radius) this.pdf.roundedRect(x, y, width, height, radius).fill(color);
    else this.pdf.rect(x, y, width, height).fill(color);
  }

  rule(
    y: number,
    { from = this.left as number, to = this.right, color = HAIRLINE, weight = 0.5 } = {},
  ) {
    this.fill({ x: from, y: y - weight / 2, width: to - from, height: weight }, color);
  }

  /** A vector QR code, without its quiet zone. */
  qr(payload: string, x: number, y: number, side: number) {
    const { size, data } = createQr(payload, { errorCorrectionLevel: 'M' }).modules;
    const runs: string[] = [];
    for (let row = 0; row < size; row++) {
      const modules = data.subarray(row * size, (row + 1) * size).join('');
      for (const run of modules.matchAll(/1+/g))
        runs.push(`${run.index} ${row} ${run[0].length} 1 re`);
    }
    this.pdf.save().transform(side / size, 0, 0, side / size, x, y);
    this.pdf.addContent(runs.join('\n')).fill('#000000').restore();
  }

  /** A JPEG or PNG in sRGB, fitted into the top right of the box. */
  image(bytes: Buffer, { x, y, width, height }: Box) {
    this.pdf.image(bytes, x, y, { fit: [width, height], align: 'right' });
  }

  link(url: string, { x, y, width, height }: Box) {
    this.pdf.link(x, y, width, height, url);
  }

  /** Attaches the same document in a form for machines. */
  attachAlternative(name: string, type: string, bytes: Buffer, description: string) {
    const { createdAt } = this.options;
    const file = { name, type, description, creationDate: createdAt, modifiedDate: createdAt };
    // PDF/A-3 requires the relationship, which pdfkit's typings lack.
    this.pdf.file(bytes, { ...file, relationship: 'Alternative' } as typeof file);
  }

  /** Calls `decorate` on each page, now that their count is known, and gives the file. */
  finish(decorate: (page: number, pages: number) => void): Promise<Buffer> {
    const { count } = this.pdf.bufferedPageRange();
    for (let page = 0; page < count; page++) {
      this.pdf.switchToPage(page);
      decorate(page + 1, count);
    }
    this.pdf.end();
    return buffer(this.pdf);
  }
}
