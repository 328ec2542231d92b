import type { PrintedPage } from '@haler/core/printed';
import type { GreyPicture } from '../pictures';
import { findText } from './find-text';
import { intoLines, type ReadBox } from './into-lines';
import { ocrModels, type OcrModels } from './models';
import { readBox, SURE } from './read-box';
import type { TextBox } from './text-boxes';

const MAX_BOXES = 400;
const STRETCHES = [0.85, 1.2, 0.65];

/** Figures that are not clear at first are read again at other widths. */
async function readCarefully(models: OcrModels, picture: GreyPicture, box: TextBox) {
  let best = { text: '', score: -1, certainty: 0 };
  for (const stretch of STRETCHES) {
    const read = await readBox(models, picture, box, stretch);
    if (read.score + read.certainty / 2 > best.score + best.certainty / 2) best = read;
    if (!/\d/.test(best.text) || (best.certainty >= SURE && best.score >= SURE)) break;
  }
  return best;
}

/** The text of a photo or scan, whichever way up it lies. Czech letters lose their marks. */
export async function readPicture(given: GreyPicture): Promise<PrintedPage> {
  const models = await ocrModels();
  const { picture, boxes } = await findText(models, given);
  const read: ReadBox[] = [];
  // Of a page too dense to read whole, the top and the bottom matter most.
  const ends = boxes.filter((_, i) => i < MAX_BOXES / 2 || i >= boxes.length - MAX_BOXES / 2);
  for (const box of ends) {
    if (Math.abs(box.angle) > Math.PI / 4) continue;
    const text = await readCarefully(models, picture, box);
    if (text.text !== '' && text.score > 0.5) read.push({ ...box, ...text });
  }
  return intoLines(read);
}
