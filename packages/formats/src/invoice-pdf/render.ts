import type { FrozenDocument } from '@haler/core/documents';
import { documentLocale, documentTitles, label } from '../invoice-wording';
import { hasIsdoc, writeIsdoc } from '../isdoc';
import { heightOf, Sheet, widthOf, wrap } from '../pdf-kit';
import { drawClosing } from './closing';
import { drawHead, LOGO } from './head';
import { drawLines } from './lines';
import { createPrint, STYLES } from './print';

export interface InvoicePdfOptions {
  /** Any common picture format. */
  logo?: Uint8Array | null;
  /** The document's public page. Pass it only if a customer can reach it. */
  publicUrl?: string | null;
}

const FOOTER_WIDTH = 380;
const LOGO_DOTS_PER_POINT = 4;

/** Small, opaque and in sRGB, whatever was uploaded: PDF/A allows no other colour space here. */
async function printableLogo(bytes: Uint8Array): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  return sharp(bytes)
    .rotate()
    .resize(LOGO.width * LOGO_DOTS_PER_POINT, LOGO.height * LOGO_DOTS_PER_POINT, { fit: 'inside' })
    .flatten({ background: '#FFFFFF' })
    .toColorspace('srgb')
    .png()
    .toBuffer();
}

/** A PDF/A-3b with its ISDOC attached. The same document always gives the same bytes. */
export async function renderInvoicePdf(
  document: FrozenDocument,
  { logo, publicUrl }: InvoicePdfOptions = {},
): Promise<Buffer> {
  const { language, number, seller } = document;
  const registerNote = wrap(seller.registerNote?.replace(/\s+/g, ' '), STYLES.label, FOOTER_WIDTH);
  const link = wrap(publicUrl, STYLES.label, FOOTER_WIDTH);
  const sheet = new Sheet({
    title: `${documentTitles(document)[0]} ${number ?? label('draft', language)}`,
    author: seller.name,
    language: documentLocale(language),
    createdAt: new Date(`${document.issueDate}T12:00:00Z`),
    footerHeight: Math.max(20, heightOf([...registerNote, ...link])) - 4,
  });
  const print = createPrint(document, sheet);

  drawHead(print, logo ? await printableLogo(logo) : null);
  drawLines(print);
  drawClosing(print);
  if (hasIsdoc(document)) {
    sheet.attachAlternative(
      'invoice.isdoc',
      'text/xml',
      Buffer.from(writeIsdoc(document)),
      'ISDOC',
    );
  }

  return sheet.finish((page, pages) => {
    const top = sheet.bottom + 16;
    sheet.fill({ x: 0, y: 0, width: sheet.pageWidth, height: 6 }, print.brand);
    sheet.rule(top - 6);
    const y = sheet.text(registerNote, sheet.left, top);
    sheet.text(link, sheet.left, y);
    if (publicUrl) {
      const width = Math.min(FOOTER_WIDTH, widthOf(publicUrl, STYLES.label));
      sheet.link(publicUrl, { x: sheet.left, y, width, height: heightOf(link) });
    }
    const folio = `${label('page', language)} ${page}/${pages}\n${pages > 1 ? (number ?? '') : ''}`;
    sheet.text(wrap(folio, STYLES.label, sheet.width - FOOTER_WIDTH), sheet.right, top, 'right');
  });
}
