import type { GreyPicture } from '../pictures';
import type { OcrModels } from './models';
import type { TextBox } from './text-boxes';

export interface BoxText {
  text: string;
  /** The mean probability of its signs. */
  score: number;
  /** The probability of its least certain digit. */
  certainty: number;
}

/** A score that needs no second reading. */
export const SURE = 0.9;

const HEIGHT = 48;
const MAX_WIDTH = 2400;
/** The model was trained on Chinese, and is slow to see a space. */
const SPACE_THRESHOLD = 0.06;

function brightnessAt({ data, width, height }: GreyPicture, atX: number, atY: number): number {
  const x = Math.min(Math.max(atX - 0.5, 0), width - 1.001);
  const y = Math.min(Math.max(atY - 0.5, 0), height - 1.001);
  const dx = x - (x | 0);
  const dy = y - (y | 0);
  const i = (y | 0) * width + (x | 0);
  const upper = (data[i] ?? 0) * (1 - dx) + (data[i + 1] ?? 0) * dx;
  const lower = (data[i + width] ?? 0) * (1 - dx) + (data[i + width + 1] ?? 0) * dx;
  return upper * (1 - dy) + lower * dy;
}

/** The strip, level and at full contrast, which brings back faded and shadowed print. */
function straighten(picture: GreyPicture, box: TextBox, width: number) {
  const [cos, sin] = [Math.cos(box.angle), Math.sin(box.angle)];
  const strip = new Float32Array(width * HEIGHT);
  for (let row = 0; row < HEIGHT; row++) {
    const across = ((row + 0.5) / HEIGHT - 0.5) * box.height;
    for (let column = 0; column < width; column++) {
      const along = ((column + 0.5) / width - 0.5) * box.length;
      const x = box.x + along * cos - across * sin;
      const y = box.y + along * sin + across * cos;
      strip[row * width + column] = brightnessAt(picture, x, y);
    }
  }
  const sample = new Float32Array(Math.ceil(strip.length / 7));
  for (let i = 0; i < sample.length; i++) sample[i] = strip[7 * i] ?? 0;
  sample.sort();
  const [dark = 0, light = 255] = [0.01, 0.95].map(
    share => sample[Math.floor(sample.length * share)],
  );
  const range = Math.max(light - dark, 24);
  const planes = new Float32Array(3 * strip.length);
  for (let i = 0; i < strip.length; i++) {
    strip[i] = Math.min(Math.max((2 * ((strip[i] ?? 0) - dark)) / range - 1, -1), 1);
  }
  for (const plane of [0, 1, 2]) planes.set(strip, plane * strip.length);
  return planes;
}

/** Greedy CTC decoding. */
function decode(values: Float32Array, steps: number, alphabet: string[]): BoxText {
  const space = alphabet.length - 1;
  const signs: { sign: string; chance: number }[] = [];
  let previous = 0;
  for (let step = 0; step < steps; step++) {
    const chanceOf = (sign: number) => values[step * alphabet.length + sign] ?? 0;
    let best = alphabet.reduce((most, _, one) => (chanceOf(one) > chanceOf(most) ? one : most), 0);
    if (best === 0 && chanceOf(space) > SPACE_THRESHOLD) best = space;
    const last = signs.at(-1);
    if (best !== 0 && best === previous && last)
      last.chance = Math.max(last.chance, chanceOf(best));
    else if (best !== 0) signs.push({ sign: alphabet[best] ?? '', chance: chanceOf(best) });
    previous = best;
  }
  const inked = signs.filter(({ sign }) => sign !== ' ');
  return {
    text: signs
      .map(({ sign }) => sign)
      .join('')
      .replace(/ +/g, ' ')
      .trim(),
    score: inked.reduce((total, { chance }) => total + chance, 0) / Math.max(inked.length, 1),
    certainty: Math.min(1, ...inked.filter(({ sign }) => /\d/.test(sign)).map(one => one.chance)),
  };
}

/** `stretch` widens or narrows the letters: print that is misread at one width often reads at another. */
export async function readBox(
  { recognize, alphabet }: OcrModels,
  picture: GreyPicture,
  box: TextBox,
  stretch: number,
): Promise<BoxText> {
  const natural = (stretch * HEIGHT * box.length) / box.height;
  const width = Math.min(Math.max(Math.round(natural / 8) * 8, 24), MAX_WIDTH);
  const { values, shape } = await recognize(straighten(picture, box, width), width, HEIGHT);
  return decode(values, shape[1] ?? 0, alphabet);
}
