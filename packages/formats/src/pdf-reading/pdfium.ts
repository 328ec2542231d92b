// The package's own classes give neither the places of letters nor attachments, so we call
// PDFium's C interface (fpdfview.h, fpdf_text.h, fpdf_attachment.h) through its WebAssembly build.
import { PDFiumModule } from '@hyzyla/pdfium';

type Call = (...values: number[]) => number;

type CallName =
  | `FPDF_${'InitLibrary' | 'LoadMemDocument' | 'CloseDocument' | 'GetLastError'}`
  | `FPDF_${'GetPageCount' | 'LoadPage' | 'ClosePage' | 'GetPageWidth' | 'GetPageHeight'}`
  | 'FPDF_RenderPageBitmap'
  | `FPDFBitmap_${'CreateEx' | 'Destroy'}`
  | `FPDFText_${'LoadPage' | 'ClosePage' | 'CountChars' | 'GetUnicode' | 'IsGenerated'}`
  | `FPDFText_${'GetCharAngle' | 'GetLooseCharBox' | 'GetTextObject'}`
  | 'FPDFTextObj_GetTextRenderMode'
  | `FPDFDoc_${'GetAttachmentCount' | 'GetAttachment'}`
  | `FPDFAttachment_${'GetName' | 'GetFile'}`;

export type Pdfium = Record<`_${CallName}`, Call> & {
  wasmExports: { malloc: Call; free: Call };
  /** Replaced whenever the memory grows, so never keep it across a call. */
  HEAPU8: Uint8Array;
};

let loading: Promise<Pdfium> | undefined;

export function loadPdfium(): Promise<Pdfium> {
  loading ??= PDFiumModule({}).then(module => {
    const pdfium = module as unknown as Pdfium;
    pdfium._FPDF_InitLibrary();
    return pdfium;
  });
  return loading;
}

export function withMemory<T>(pdfium: Pdfium, size: number, use: (pointer: number) => T): T {
  const pointer = pdfium.wasmExports.malloc(size);
  try {
    return use(pointer);
  } finally {
    pdfium.wasmExports.free(pointer);
  }
}

/** A copy of the bytes that `write` puts at the pointer. */
export const bytesWritten = (pdfium: Pdfium, size: number, write: (pointer: number) => unknown) =>
  withMemory(pdfium, size, pointer => {
    write(pointer);
    return pdfium.HEAPU8.slice(pointer, pointer + size);
  });
