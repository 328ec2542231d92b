import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import { withPdf } from '@haler/formats/pdf-reading';
import { editPicture } from '@haler/formats/pictures';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';

const FONT = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
);

/** A made-up till receipt for 484.00 CZK. A `|` starts the part that stands at the right. */
export const tillReceipt = ({
  ico = '97000019',
  name = 'Papírnictví Sojka s.r.o.',
  day = '5. 3. 2026',
} = {}) => [
  name,
  'Lipová 12, 602 00 Brno',
  `IČO: ${ico}|DIČ: CZ${ico}`,
  'Účtenka č. 26-0417',
  `Datum: ${day}|10:42`,
  'Kancelářský papír A4|298,00',
  'Obálky C5, 50 ks|186,00',
  'CELKEM|484,00 Kč',
  'Hotovost|500,00',
  'Vráceno|16,00',
  'Základ 21 %|400,00',
  'DPH 21 %|84,00',
];

/** A narrow PDF with a text layer, and a page for each list of lines. */
export function paperPdf(
  pages: string[][],
  options: PDFKit.PDFDocumentOptions = {},
): Promise<Buffer> {
  const pdf = new PDFDocument({ autoFirstPage: false, font: FONT, ...options });
  for (const lines of pages) {
    pdf.addPage({ size: [260, 50 + 18 * lines.length], margin: 0 }).fontSize(11);
    lines.forEach((line, i) => {
      const [left = '', right = ''] = line.split('|');
      pdf.text(left, 20, 25 + 18 * i).text(right, 20, 25 + 18 * i, { width: 220, align: 'right' });
    });
  }
  pdf.end();
  return buffer(pdf);
}

/** The same paper as a JPEG, lying at an angle on a dark table. */
export async function paperPhoto(lines: string[], degrees = 4): Promise<Buffer> {
  const page = await withPdf(await paperPdf([lines]), pdf => pdf.picture(0, 800_000));
  const turned = await editPicture(page).rotate(degrees, { background: '#555' }).png().toBuffer();
  return sharp(turned).blur(0.7).jpeg({ quality: 75 }).toBuffer();
}
