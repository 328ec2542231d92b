import type { PrintedPage } from '@haler/core/printed';
import pLimit from 'p-limit';
import { NETWORK_THREADS } from '../networks';
import type { GreyPicture } from '../pictures';
import { findText } from './find-text';
import { intoLines } from './into-lines';
import type { OcrModels } from './models';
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
export async function readPicture(models: OcrModels, given: GreyPicture): Promise<PrintedPage> {
  const { picture, boxes } = await findText(models, given);
  const level = boxes
    // Of a page too dense to read whole, the top and the bottom matter most.
    .filter((_, i) => i < MAX_BOXES / 2 || i >= boxes.length - MAX_BOXES / 2)
    .filter(box => Math.abs(box.angle) <= Math.PI / 4);
  // Each thread's next strip is cut out while it reads.
  const read = await pLimit(2 * NETWORK_THREADS).map(level, async box => ({
    ...box,
    ...(await readCarefully(models, picture, box)),
  }));
  return intoLines(read.filter(({ text, score }) => text !== '' && score > 0.5));
}
