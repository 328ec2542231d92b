import sharp from 'sharp';
import type { View } from './views';

const SIDE = 2000;
const GAP = 10;
const CAPTION = 20;
const COLUMN = SIDE - 2 * GAP - CAPTION;
const FIRST_SCREEN = 680;

interface Tile {
  view: View;
  top: number;
  height: number;
  scale: number;
}

const tile = (view: View, scale: number): Tile => ({ view, scale, top: 0, height: FIRST_SCREEN });

/** A tall picture goes on in further columns. */
const columnsOf = (view: View): Tile[] =>
  Array.from({ length: Math.ceil(view.height / COLUMN) }, (_, index) => ({
    view,
    scale: 1,
    top: index * COLUMN,
    height: Math.min(COLUMN, view.height - index * COLUMN),
  }));

/** Sets tiles in rows, and starts another sheet when one is full. */
function arrange(tiles: Tile[]) {
  const sheets: (Tile & { x: number; y: number; right: number; bottom: number })[][] = [];
  let [x, y, lowest] = [SIDE, 0, SIDE];
  for (const one of tiles) {
    const width = Math.round(one.view.width * one.scale) + GAP;
    const height = Math.round(one.height * one.scale) + CAPTION + GAP;
    if (x + width > SIDE) [x, y] = [GAP, lowest];
    if (y + height > SIDE) {
      sheets.push([]);
      [x, y, lowest] = [GAP, GAP, GAP];
    }
    sheets.at(-1)?.push({ ...one, x, y, right: x + width, bottom: y + height });
    x += width;
    lowest = Math.max(lowest, y + height);
  }
  return sheets;
}

async function write(file: string, tiles: Tile[]) {
  for (const [index, placed] of arrange(tiles).entries()) {
    const width = Math.max(...placed.map(one => one.right));
    const height = Math.max(...placed.map(one => one.bottom));
    const captions = placed.map(
      ({ view, x, y, top }) =>
        `<text x="${x}" y="${y + 14}" fill="${view.faults.length > 0 ? '#c00' : '#000'}">${view.state} ${view.language} ${view.width}${top ? ', continued' : ''}</text>`,
    );
    const pictures = await Promise.all(
      placed.map(async ({ view, x, y, top, height, scale }) => ({
        left: x,
        top: y + CAPTION,
        input: await sharp(view.picture)
          .extract({ left: 0, top, width: view.width, height })
          .resize(Math.round(view.width * scale))
          .jpeg({ quality: 95 })
          .toBuffer(),
      })),
    );
    const ground = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" font-family="sans-serif" font-size="14"><rect width="100%" height="100%" fill="#cfd6e4"/>${captions.join('')}</svg>`;
    await sharp(Buffer.from(ground))
      .composite(pictures)
      .jpeg({ quality: 88 })
      .toFile(`${file}${index ? `-${index + 1}` : ''}.jpg`);
  }
}

/** `NAME-full.jpg` has the phones whole. `NAME-states.jpg` has the first screenful of the rest. */
export async function writeSheets(name: string, views: View[]) {
  const STATES = ['full', 'empty', 'loading', 'failed', '200%'];
  const sorted = views.toSorted(
    (a, b) =>
      a.language.localeCompare(b.language) || STATES.indexOf(a.state) - STATES.indexOf(b.state),
  );
  const pick = (full: boolean, wide: boolean) =>
    sorted.filter(
      ({ state, width }) => ['full', '200%'].includes(state) === full && width > 900 === wide,
    );
  const whole = pick(true, false).flatMap(columnsOf);
  const wide = pick(true, true).map(view => tile(view, 0.72));
  const others = pick(false, false).map(view => tile(view, 0.85));
  const tops = whole.filter(one => one.top === 0);
  const rests = whole.filter(one => one.top > 0);
  await write(`${name}-full`, [...tops, ...rests, ...(others.length > 0 ? [] : wide)]);
  if (others.length > 0)
    await write(`${name}-states`, [
      ...others,
      ...wide,
      ...pick(false, true).map(view => tile(view, 0.24)),
    ]);
}
