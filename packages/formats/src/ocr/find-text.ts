import { editPicture, toGrey, type GreyPicture } from '../pictures';
import type { OcrModels } from './models';
import { readBox, SURE } from './read-box';
import { detectTextBoxes, isLong, median, type Region, type TextBox } from './text-boxes';

/** Most receipts need only the first, small look. The cost of a look grows with its pixels. */
const FIRST_LOOK_PIXELS = 450_000;
const CLOSE_LOOK_PIXELS = 1_500_000;
/** The height of text, in the detector's pixels, below which lines merge or go missing. */
const SMALLEST_HEIGHT = 15;
const GOOD_HEIGHT = 20;

/** The detector follows a slight slope well, and turning a picture costs a second look. */
const SLIGHT_TILT = (6 * Math.PI) / 180;

interface Look {
  picture: GreyPicture;
  boxes: TextBox[];
}

/** The part of the picture that has text, with a margin for what the first look missed. */
function textRegion({ picture, boxes }: Look): Region {
  const span = (ends: number[], size: number) => {
    if (boxes.length < 8) return [0, size] as const;
    const [from, to] = [Math.min(...ends) - size / 12, Math.max(...ends) + size / 12];
    return [Math.max(Math.floor(from), 0), Math.min(Math.ceil(to), size)] as const;
  };
  const [left, right] = span(
    boxes.flatMap(({ x, length }) => [x - length / 2, x + length / 2]),
    picture.width,
  );
  const [top, bottom] = span(
    boxes.map(box => box.y),
    picture.height,
  );
  return { left, top, width: right - left, height: bottom - top };
}

function closeLook(models: OcrModels, look: Look, textHeight: number) {
  const region = textRegion(look);
  const needed = region.width * region.height * (GOOD_HEIGHT / textHeight) ** 2;
  const pixels = Math.min(Math.max(needed, FIRST_LOOK_PIXELS), CLOSE_LOOK_PIXELS);
  return detectTextBoxes(models.detect, look.picture, region, pixels);
}

/** The direction in which the text runs, in radians. A few strips are read both ways to tell. */
async function textDirection(models: OcrModels, { picture, boxes }: Look): Promise<number> {
  const long = boxes.filter(isLong);
  // A strip's slope repeats every half turn, so slopes are averaged doubled.
  const summed = (part: (angle: number) => number) =>
    long.reduce((total, box) => total + box.length * part(2 * box.angle), 0);
  const slope = Math.atan2(summed(Math.sin), summed(Math.cos)) / 2;
  const samples = long
    .map(box => ({
      ...box,
      angle: box.angle + Math.PI * Math.round((slope - box.angle) / Math.PI),
    }))
    .filter(box => Math.abs(box.angle - slope) < 0.2)
    .sort((a, b) => b.height - a.height)
    .slice(0, 5)
    .map(box => ({ ...box, length: Math.min(box.length, 7 * box.height) }));
  const scoreTurnedBy = async (turn: number) => {
    const texts = await Promise.all(
      samples.map(box => readBox(models, picture, { ...box, angle: box.angle + turn }, 0.85)),
    );
    return texts.reduce((total, { score }) => total + score, 0) / Math.max(samples.length, 1);
  };
  const asItLies = await scoreTurnedBy(0);
  return asItLies < SURE && (await scoreTurnedBy(Math.PI)) > asItLies ? slope + Math.PI : slope;
}

/** Turns the picture about its centre until that direction is level, and its strips with it. */
async function levelled({ picture, boxes }: Look, direction: number): Promise<Look> {
  const degrees = (-direction * 180) / Math.PI;
  const turned = await toGrey(editPicture(picture).rotate(degrees, { background: '#aaa' }));
  const [cos, sin] = [Math.cos(direction), Math.sin(direction)];
  return {
    picture: turned,
    boxes: boxes.map(box => {
      const [x, y] = [box.x - picture.width / 2, box.y - picture.height / 2];
      return {
        ...box,
        x: turned.width / 2 + x * cos + y * sin,
        y: turned.height / 2 + y * cos - x * sin,
      };
    }),
  };
}

/** The picture set upright, and its strips of text. */
export async function findText(models: OcrModels, picture: GreyPicture): Promise<Look> {
  const { width, height } = picture;
  const boxes = await detectTextBoxes(
    models.detect,
    picture,
    { left: 0, top: 0, width, height },
    FIRST_LOOK_PIXELS,
  );
  const direction = await textDirection(models, { picture, boxes });
  const textHeight = median(boxes.map(box => Math.min(box.height, box.length)));
  const isLevel = Math.abs(direction) < SLIGHT_TILT;
  const isLarge = textHeight * Math.sqrt(FIRST_LOOK_PIXELS / (width * height)) >= SMALLEST_HEIGHT;
  if (isLevel && isLarge) return { picture, boxes };
  const look = isLevel ? { picture, boxes } : await levelled({ picture, boxes }, direction);
  return { picture: look.picture, boxes: await closeLook(models, look, textHeight) };
}
