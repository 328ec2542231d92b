import { printedText } from '@haler/core/printed';
import { readProse } from '@haler/formats/ocr';
import { PaperError, paperKind } from '@haler/formats/paper';
import { withPdf, type OpenPdf } from '@haler/formats/pdf-reading';
import { decodePicture, editPicture, pictureAsJpeg, READING_PIXELS } from '@haler/formats/pictures';

export interface FileText {
  text: string;
  /** Some of it came from OCR, and may be misread. */
  scanned: boolean;
  /** False when a scan had more pages than are read. */
  complete: boolean;
}

const MAX_SCANNED_PAGES = 12;
/** A scanned page may still have a typed stamp or page number. */
const FEWEST_LETTERS = 120;
const SCREEN_PIXELS = 2_000_000;

async function textOfPdf(pdf: OpenPdf): Promise<FileText> {
  const pages = Array.from({ length: pdf.pageCount }, (_, page) => printedText([pdf.text(page)]));
  const bare = [...pages.keys()].filter(
    page => (pages[page]?.match(/\p{L}/gu)?.length ?? 0) < FEWEST_LETTERS,
  );
  const chosen = bare.slice(0, MAX_SCANNED_PAGES);
  function* pictures() {
    for (const page of chosen) yield pdf.picture(page, READING_PIXELS);
  }
  const read = chosen.length > 0 ? await readProse(pictures()) : [];
  const texts = pages.map((typed, page) => {
    const seen = read[chosen.indexOf(page)] ?? '';
    return seen.length > typed.length * 1.5 ? seen : typed;
  });
  return {
    text: texts.join('\n\n').trim(),
    scanned: texts.some((text, page) => text !== pages[page]),
    complete: chosen.length === bare.length,
  };
}

function pictureOrPdf(bytes: Uint8Array): 'picture' | 'pdf' {
  const kind = paperKind(bytes);
  if (kind === 'zip' || kind === 'xml')
    throw new PaperError('unsupported', 'The file is not a picture or a PDF');
  return kind === 'pdf' ? kind : 'picture';
}

export async function readText(bytes: Uint8Array): Promise<FileText> {
  if (pictureOrPdf(bytes) === 'pdf') return withPdf(bytes, textOfPdf);
  const [text = ''] = await readProse([await decodePicture(bytes)]);
  return { text, scanned: true, complete: true };
}

/** A JPEG of a photo, or of a PDF's first page. */
export async function drawPaper(bytes: Uint8Array): Promise<Uint8Array> {
  if (pictureOrPdf(bytes) === 'picture') return pictureAsJpeg(bytes, SCREEN_PIXELS);
  return withPdf(bytes, pdf =>
    editPicture(pdf.picture(0, SCREEN_PIXELS)).jpeg({ quality: 80 }).toBuffer(),
  );
}
