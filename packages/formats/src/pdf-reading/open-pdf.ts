import type { PrintedPage } from '@haler/core/printed';
import { MAX_PAPER_PAGES, PaperError } from '../paper';
import type { GreyPicture } from '../pictures';
import { bytesWritten, loadPdfium, withMemory, type Pdfium } from './pdfium';
import { readTextLayer } from './text-layer';

export interface PdfAttachment {
  name: string;
  bytes: Uint8Array;
}

/** Pages count from 0. */
export interface OpenPdf {
  pageCount: number;
  /** The visible text. A scanner's hidden layer is its own guess, and is left out. */
  text(page: number): PrintedPage;
  picture(page: number, pixels: number): GreyPicture;
  attachments(wanted: RegExp): PdfAttachment[];
}

const PASSWORD_ERRORS = [4, 5];
const GREY_BITMAP = 1;
const WITH_ANNOTATIONS = 1;
const MAX_ATTACHMENT_BYTES = 20 * 1024 * 1024;
const MAX_SIDE = 8000;

function render(pdfium: Pdfium, page: number, pixels: number): GreyPicture {
  const [across, down] = [pdfium._FPDF_GetPageWidth(page), pdfium._FPDF_GetPageHeight(page)];
  const zoom = Math.min(Math.sqrt(pixels / (across * down)), MAX_SIDE / Math.max(across, down));
  const [width, height] = [Math.ceil(across * zoom), Math.ceil(down * zoom)];
  const data = bytesWritten(pdfium, width * height, pointer => {
    pdfium.HEAPU8.fill(255, pointer, pointer + width * height);
    const bitmap = pdfium._FPDFBitmap_CreateEx(width, height, GREY_BITMAP, pointer, width);
    pdfium._FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, 0, WITH_ANNOTATIONS);
    pdfium._FPDFBitmap_Destroy(bitmap);
  });
  return { data, width, height };
}

function attachmentName(pdfium: Pdfium, handle: number): string {
  const size = pdfium._FPDFAttachment_GetName(handle, 0, 0);
  const name = bytesWritten(pdfium, size, to => pdfium._FPDFAttachment_GetName(handle, to, size));
  return Buffer.from(name).toString('utf16le').slice(0, -1);
}

function attachmentBytes(pdfium: Pdfium, handle: number): Uint8Array {
  return withMemory(pdfium, 4, length => {
    const found = pdfium._FPDFAttachment_GetFile(handle, 0, 0, length);
    const size = found ? new DataView(pdfium.HEAPU8.buffer).getUint32(length, true) : 0;
    if (size > MAX_ATTACHMENT_BYTES) throw new PaperError('tooLarge', 'An attachment is too large');
    return bytesWritten(pdfium, size, to =>
      pdfium._FPDFAttachment_GetFile(handle, to, size, length),
    );
  });
}

function describe(pdfium: Pdfium, document: number): OpenPdf {
  const pageCount = pdfium._FPDF_GetPageCount(document);
  if (pageCount < 1) throw new PaperError('broken', 'The PDF has no pages');
  if (pageCount > MAX_PAPER_PAGES) {
    throw new PaperError('tooLarge', `The PDF has more than ${MAX_PAPER_PAGES} pages`);
  }
  function withPage<T>(index: number, use: (page: number) => T): T {
    const page = pdfium._FPDF_LoadPage(document, index);
    if (!page) throw new PaperError('broken', `Page ${index + 1} of the PDF is damaged`);
    try {
      return use(page);
    } finally {
      pdfium._FPDF_ClosePage(page);
    }
  }
  return {
    pageCount,
    text: index => withPage(index, page => readTextLayer(pdfium, page)),
    picture: (index, pixels) => withPage(index, page => render(pdfium, page, pixels)),
    attachments: wanted =>
      Array.from({ length: pdfium._FPDFDoc_GetAttachmentCount(document) }, (_, index) =>
        pdfium._FPDFDoc_GetAttachment(document, index),
      )
        .map(handle => ({ handle, name: attachmentName(pdfium, handle) }))
        .filter(({ name }) => wanted.test(name))
        .slice(0, 5)
        .map(({ handle, name }) => ({ name, bytes: attachmentBytes(pdfium, handle) })),
  };
}

/** Opens the PDF for as long as `use` runs. */
export async function withPdf<T>(
  bytes: Uint8Array,
  use: (pdf: OpenPdf) => T | Promise<T>,
): Promise<T> {
  const pdfium = await loadPdfium();
  const pointer = pdfium.wasmExports.malloc(bytes.length);
  pdfium.HEAPU8.set(bytes, pointer);
  const document = pdfium._FPDF_LoadMemDocument(pointer, bytes.length, 0);
  try {
    if (document) return await use(describe(pdfium, document));
    throw PASSWORD_ERRORS.includes(pdfium._FPDF_GetLastError())
      ? new PaperError('encrypted', 'The PDF needs a password')
      : new PaperError('broken', 'The PDF is damaged');
  } finally {
    if (document) pdfium._FPDF_CloseDocument(document);
    pdfium.wasmExports.free(pointer);
  }
}
