import { join } from 'node:path';
import { printedText, type PrintedPage } from '@haler/core/printed';
import { attachedIsdoc, readIsdoc, type IsdocInvoice } from '@haler/formats/isdoc-reading';
import { loadOcrModels, readPicture, type OcrModels } from '@haler/formats/ocr';
import { PaperError, paperKind } from '@haler/formats/paper';
import { withPdf, type OpenPdf } from '@haler/formats/pdf-reading';
import { decodePicture, READING_PIXELS, readQrCodes } from '@haler/formats/pictures';
import { readReceipt, type Paper, type Receipt, type ReceiptContext } from '@haler/reading/receipt';
import { ROOT, workerPath } from '../../../platform/paths';
import { receiptFromIsdoc } from './from-isdoc';

export interface ReadPaper {
  receipt: Receipt;
  source: 'photo' | 'pdf';
  /** The paper's text; empty where it did not have to be read. */
  text: string;
}

const QR_PIXELS = 2_000_000;
const MAX_SCANNED_PAGES = 4;
/** No further page is begun after this, so that the answer comes within the app's 30 seconds. */
const SCANNING_MS = 10_000;

let loading: Promise<OcrModels> | undefined;
const ocrModels = () => (loading ??= loadOcrModels(join(ROOT, 'dist/ocr'), workerPath('ocr')));

const fromPaper = (
  paper: Paper,
  context: ReceiptContext,
  source: ReadPaper['source'],
): ReadPaper => ({
  receipt: readReceipt(paper, context),
  text: printedText(paper.pages),
  source,
});

const fromIsdoc = (invoice: IsdocInvoice, { buyer }: ReceiptContext): ReadPaper => ({
  receipt: receiptFromIsdoc(invoice, buyer),
  source: 'pdf',
  text: '',
});

/** A whole QR Faktura code. The register supplies the name that it lacks. */
const saysEverything = ({ supplierIco, doubtful }: Receipt) =>
  supplierIco !== null && doubtful.every(field => field === 'supplierName');

async function readPhoto(bytes: Uint8Array, context: ReceiptContext): Promise<ReadPaper> {
  const [picture, models] = await Promise.all([decodePicture(bytes), ocrModels()]);
  const qrCodes = await readQrCodes(picture);
  const fromCodes = fromPaper({ pages: [], exact: true, qrCodes }, context, 'photo');
  if (saysEverything(fromCodes.receipt)) return fromCodes;
  return fromPaper(
    { pages: [await readPicture(models, picture)], exact: false, qrCodes },
    context,
    'photo',
  );
}

/** The parties stand on the first page and the sums most often on the last. */
const endsFirst = ({ pageCount }: OpenPdf) =>
  [...new Set([0, pageCount - 1, 1, pageCount - 2])].filter(page => page >= 0 && page < pageCount);

async function readScan(
  pdf: OpenPdf,
  qrCodes: string[],
  context: ReceiptContext,
): Promise<ReadPaper> {
  const deadline = performance.now() + SCANNING_MS;
  const scanned: PrintedPage[] = [];
  let read = fromPaper({ pages: [], exact: false, qrCodes }, context, 'pdf');
  for (const [done, page] of endsFirst(pdf).slice(0, MAX_SCANNED_PAGES).entries()) {
    const settled =
      done >= 2 && !read.receipt.doubtful.includes('totalGross') && read.receipt.vatRows.length > 0;
    if (settled || (saysEverything(read.receipt) && done === 0)) return read;
    if (performance.now() > deadline) break;
    scanned[page] = await readPicture(await ocrModels(), pdf.picture(page, READING_PIXELS));
    read = fromPaper({ pages: scanned.filter(Boolean), exact: false, qrCodes }, context, 'pdf');
  }
  if (scanned.filter(Boolean).length === pdf.pageCount) return read;
  // The real total may stand on a page that was not read.
  const doubtful = [...new Set([...read.receipt.doubtful, 'totalGross', 'vatRows'] as const)];
  return { ...read, receipt: { ...read.receipt, doubtful } };
}

async function readPdf(pdf: OpenPdf, context: ReceiptContext): Promise<ReadPaper> {
  const attached = attachedIsdoc(pdf);
  if (attached) return fromIsdoc(attached, context);
  const qrCodes: string[] = [];
  for (const page of endsFirst(pdf).slice(0, 2))
    qrCodes.push(...(await readQrCodes(pdf.picture(page, QR_PIXELS))));
  const pages = Array.from({ length: pdf.pageCount }, (_, page) => pdf.text(page));
  const typed = fromPaper({ pages, exact: true, qrCodes }, context, 'pdf');
  // A scan may carry a typed stamp, and a font without a table of its letters gives nonsense.
  const { totalGross, date } = typed.receipt;
  if (totalGross !== null && date !== null && pages.flat().length > 3) return typed;
  const scan = await readScan(pdf, qrCodes, context);
  return totalGross !== null && scan.receipt.date === null ? typed : scan;
}

/** Takes the cheapest exact source that a file has: ISDOC, QR codes, its text layer, then OCR. */
export async function readPaper(bytes: Uint8Array, context: ReceiptContext): Promise<ReadPaper> {
  const kind = paperKind(bytes);
  if (kind === 'pdf') return withPdf(bytes, pdf => readPdf(pdf, context));
  if (kind === 'picture' || kind === 'heic') return readPhoto(bytes, context);
  const invoice = await readIsdoc(bytes);
  if (!invoice) throw new PaperError('unsupported', 'The file is not a picture, a PDF or ISDOC');
  return fromIsdoc(invoice, context);
}
