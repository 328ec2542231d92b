import type { PrintedPage } from '@haler/core/printed';
import { editPicture, toGrey, type GreyPicture } from '../pictures';
import { intoLines, type ReadBox } from './into-lines';
import { ocrModels, type OcrModels } from './models';
import { readBox } from './read-box';
import { detectTextBoxes, isLong, median, type Region, type TextBox } from './text-boxes';

/** Most receipts need only the first, small look. The cost of a look grows with its pixels. */
const FIRST_LOOK_PIXELS = 450_000;
const CLOSE_LOOK_PIXELS = 1_500_000;
/** The height of text, in the detector's pixels, below which lines merge or go missing. */
const SMALLEST_HEIGHT = 15;
const GOOD_HEIGHT = 20;
const MAX_BOXES = 400;
const STRETCHES = [0.85, 1.2, 0.65];
const SURE = 0.9;

const whole = ({ width, height }: GreyPicture): Region => ({ left: 0, top: 0, width, height });

const firstLook = (models: OcrModels, picture: GreyPicture) =>
  detectTextBoxes(models.detect, picture, whole(picture), FIRST_LOOK_PIXELS);

/** Small print is looked for again, in the part of the picture that has text. */
async function closeLook(models: OcrModels, picture: GreyPicture, boxes: TextBox[]) {
  const zoom = Math.sqrt(FIRST_LOOK_PIXELS / (picture.width * picture.height));
  const height = median(boxes.map(box => box.height));
  if (height * zoom >= SMALLEST_HEIGHT) return boxes;
  const span = (centre: (box: TextBox) => number, reach: (box: TextBox) => number, end: number) => {
    if (boxes.length < 8) return [0, end] as const;
    const from = Math.min(...boxes.map(box => centre(box) - reach(box))) - end / 12;
    const to = Math.max(...boxes.map(box => centre(box) + reach(box))) + end / 12;
    return [Math.max(Math.floor(from), 0), Math.min(Math.ceil(to), end)] as const;
  };
  const [left, right] = span(
    box => box.x,
    box => box.length / 2,
    picture.width,
  );
  const [top, bottom] = span(
    box => box.y,
    box => box.height,
    picture.height,
  );
  const region = { left, top, width: right - left, height: bottom - top };
  const needed = region.width * region.height * (GOOD_HEIGHT / height) ** 2;
  return detectTextBoxes(models.detect, picture, region, Math.min(needed, CLOSE_LOOK_PIXELS));
}

/** The clockwise turn, in degrees, that sets the text upright. */
async function turnNeeded(models: OcrModels, picture: GreyPicture, boxes: TextBox[]) {
  const long = boxes.filter(isLong);
  const steep = long.filter(box => Math.abs(box.angle) > Math.PI / 4);
  const sideways = steep.length > long.length / 2;
  const samples = (sideways ? steep : long.filter(box => !steep.includes(box)))
    .map(box => ({ ...box, angle: sideways && box.angle < 0 ? box.angle + Math.PI : box.angle }))
    .sort((a, b) => b.height - a.height)
    .slice(0, 5)
    .map(box => ({ ...box, length: Math.min(box.length, 7 * box.height) }));
  const scoreTurnedBy = async (turn: number) => {
    const scores: number[] = [];
    for (const box of samples) {
      const read = await readBox(models, picture, { ...box, angle: box.angle + turn }, 0.85);
      scores.push(read.score);
    }
    return scores.reduce((total, score) => total + score, 0) / Math.max(scores.length, 1);
  };
  const asItLies = await scoreTurnedBy(0);
  const flipped = asItLies < SURE && (await scoreTurnedBy(Math.PI)) > asItLies;
  return sideways ? (flipped ? 90 : 270) : flipped ? 180 : 0;
}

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
  let picture = given;
  let boxes = await firstLook(models, picture);
  const turn = await turnNeeded(models, picture, boxes);
  if (turn !== 0) {
    picture = await toGrey(editPicture(picture).rotate(turn));
    boxes = await firstLook(models, picture);
  }
  const read: ReadBox[] = [];
  for (const box of (await closeLook(models, picture, boxes)).slice(0, MAX_BOXES)) {
    if (Math.abs(box.angle) > Math.PI / 4) continue;
    const text = await readCarefully(models, picture, box);
    if (text.text !== '' && text.score > 0.5) read.push({ ...box, ...text });
  }
  return intoLines(read);
}
