import { editPicture, toGrey, type GreyPicture } from '../pictures';
import type { Network } from '../networks';

/** A strip of text: its centre, its size, and its slope in radians, clockwise. */
export interface TextBox {
  x: number;
  y: number;
  length: number;
  height: number;
  angle: number;
}

export interface Region {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** The pixels of one patch that the detector took for the core of a strip. */
type Patch = { x: number; y: number }[];

// The detector was trained on pictures scaled by ImageNet's means and deviations.
const CHANNELS = [
  { mean: 0.485, deviation: 0.229 },
  { mean: 0.456, deviation: 0.224 },
  { mean: 0.406, deviation: 0.225 },
];
const TEXT_THRESHOLD = 0.3;
const PATCH_THRESHOLD = 0.5;
/** The detector marks a shrunken core; this grows it back. */
const GROWTH = 1.7;

export function median(values: readonly number[]): number {
  return [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)] ?? 0;
}

function findPatches(scores: Float32Array, width: number): Patch[] {
  const patches: Patch[] = [];
  for (let start = 0; start < scores.length; start++) {
    if ((scores[start] ?? 0) <= TEXT_THRESHOLD) continue;
    const patch: Patch = [];
    let total = 0;
    for (const open = [start]; open.length > 0;) {
      const at = open.pop() ?? 0;
      const score = scores[at] ?? 0;
      if (score <= TEXT_THRESHOLD) continue;
      scores[at] = 0;
      total += score;
      const x = at % width;
      patch.push({ x: x + 0.5, y: (at - x) / width + 0.5 });
      open.push(at - width, at + width);
      if (x > 0) open.push(at - 1);
      if (x < width - 1) open.push(at + 1);
    }
    if (patch.length >= 8 && total / patch.length >= PATCH_THRESHOLD) patches.push(patch);
  }
  return patches;
}

function mainAxis(patch: Patch): number {
  const mean = (of: (point: Patch[number]) => number) =>
    patch.reduce((total, point) => total + of(point), 0) / patch.length;
  const [cx, cy] = [mean(p => p.x), mean(p => p.y)];
  const spread = mean(p => (p.x - cx) ** 2 - (p.y - cy) ** 2);
  return Math.atan2(2 * mean(p => (p.x - cx) * (p.y - cy)), spread) / 2;
}

/** `pixel` is the size of one of the patch's points. */
function boxAround(patch: Patch, angle: number, pixel: number): TextBox {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  let [first, last, top, bottom] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const { x, y } of patch) {
    const along = x * cos + y * sin;
    const across = y * cos - x * sin;
    first = Math.min(first, along);
    last = Math.max(last, along);
    top = Math.min(top, across);
    bottom = Math.max(bottom, across);
  }
  const [length, height] = [last - first + pixel, bottom - top + pixel];
  const margin = (GROWTH * patch.length * pixel ** 2) / (length + height);
  const [along, across] = [(first + last) / 2, (top + bottom) / 2];
  return {
    x: along * cos - across * sin,
    y: along * sin + across * cos,
    length: length + margin,
    height: height + margin,
    angle,
  };
}

/** Only a long strip shows its own slope. */
export const isLong = (box: TextBox) => box.length > 3.5 * box.height;

/** The slope of the text near a point. It changes across a folded or obliquely seen page. */
export function slopeNear(guides: readonly TextBox[], x: number, y: number): number {
  const weights = guides.map(guide => {
    const distance = Math.hypot((guide.x - x) / 4, guide.y - y) / guide.height;
    return (guide.length / guide.height) ** 2 / (2 + distance) ** 2;
  });
  // A weighted median, so that a slanting stamp does not bend the lines beside it.
  let remaining = weights.reduce((total, weight) => total + weight, 0) / 2;
  return guides.find((_, i) => (remaining -= weights[i] ?? 0) <= 0)?.angle ?? 0;
}

/** The long strips that run the way most do, in order of slope. */
export function guidesOf(boxes: readonly TextBox[]): TextBox[] {
  const long = boxes.filter(isLong);
  const usual = median(long.map(box => box.angle));
  return long.filter(box => Math.abs(box.angle - usual) < 0.25).sort((a, b) => a.angle - b.angle);
}

/** Finds the strips of text in a region, looking at it through about that many pixels. */
export async function detectTextBoxes(
  detect: Network,
  picture: GreyPicture,
  region: Region,
  pixels: number,
): Promise<TextBox[]> {
  const zoom = Math.min(Math.sqrt(pixels / (region.width * region.height)), 2);
  const side = (length: number) =>
    Math.min(Math.max(Math.round((length * zoom) / 32), 1), 128) * 32;
  const [width, height] = [side(region.width), side(region.height)];
  const { data } = await toGrey(
    editPicture(picture).extract(region).resize(width, height, { fit: 'fill' }).normalise(),
  );
  const planes = new Float32Array(3 * data.length);
  CHANNELS.forEach(({ mean, deviation }, plane) => {
    const scaled = Float32Array.from({ length: 256 }, (_, grey) => (grey / 255 - mean) / deviation);
    const target = planes.subarray(plane * data.length);
    for (let i = 0, end = data.length; i < end; i++) target[i] = scaled[data[i] ?? 0] ?? 0;
  });
  const { values } = await detect(planes, width, height);
  const [stretchX, stretchY] = [region.width / width, region.height / height];
  const pixel = Math.sqrt(stretchX * stretchY);
  const found = findPatches(values, width).map(small => {
    const patch = small.map(({ x, y }) => ({ x: x * stretchX, y: y * stretchY }));
    return { patch, box: boxAround(patch, mainAxis(patch), pixel) };
  });
  const guides = guidesOf(found.map(one => one.box));
  return found
    .map(({ patch, box }) =>
      isLong(box) ? box : boxAround(patch, slopeNear(guides, box.x, box.y), pixel),
    )
    .map(box => ({ ...box, x: box.x + region.left, y: box.y + region.top }));
}
