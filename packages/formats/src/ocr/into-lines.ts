import type { PrintedPage } from '@haler/core/printed';
import type { BoxText } from './read-box';
import { guidesOf, median, slopeNear, type TextBox } from './text-boxes';

export type ReadBox = TextBox & BoxText;

/** How far apart two strips of one line may stand vertically, in heights of the text. */
const MAX_OFFSET = 0.7;

const overlap = (a: TextBox, b: TextBox) =>
  (a.length + b.length) / 2 - Math.abs(a.x - b.x) > Math.min(a.height, b.height) * 1.2 ||
  Math.abs(a.x - b.x) < Math.max(a.length, b.length) / 2;

/** Pairs of strips that may share a line, the likeliest first. */
function likelyNeighbours(boxes: readonly ReadBox[], guides: readonly TextBox[]) {
  const slopes = boxes.map(box => slopeNear(guides, box.x, box.y));
  return boxes
    .flatMap((a, i) =>
      boxes.flatMap((b, j) => {
        if (b.x <= a.x) return [];
        const slope = Math.tan(((slopes[i] ?? 0) + (slopes[j] ?? 0)) / 2);
        const height = (a.height + b.height) / 2;
        const offset = Math.abs(b.y - a.y - slope * (b.x - a.x)) / height;
        const gap = (b.x - a.x - (a.length + b.length) / 2) / height;
        return offset < MAX_OFFSET ? [{ a, b, cost: offset + gap / 60 }] : [];
      }),
    )
    .sort((one, other) => one.cost - other.cost);
}

/** Joins strips into lines by following the slope of the text around them. */
export function intoLines(boxes: readonly ReadBox[]): PrintedPage {
  const guides = guidesOf(boxes);
  const lineOf = new Map(boxes.map(box => [box, [box]]));
  for (const { a, b } of likelyNeighbours(boxes, guides)) {
    const [first = [], second = []] = [lineOf.get(a), lineOf.get(b)];
    if (first === second || first.some(one => second.some(other => overlap(one, other)))) continue;
    first.push(...second);
    for (const box of second) lineOf.set(box, first);
  }

  const tilt = median(guides.map(guide => guide.angle));
  const along = (box: TextBox) => box.x * Math.cos(tilt) + box.y * Math.sin(tilt);
  const start = Math.min(...boxes.map(box => along(box) - box.length / 2));
  const width = Math.max(...boxes.map(box => along(box) + box.length / 2)) - start;
  const centre = median(boxes.map(box => box.x));
  const level = (box: TextBox) =>
    box.y - Math.tan(slopeNear(guides, box.x, box.y)) * (box.x - centre);
  return [...new Set(lineOf.values())]
    .map(line => ({
      top: median(line.map(level)) / width,
      cells: line
        .sort((a, b) => a.x - b.x)
        .map(box => ({
          text: box.text,
          left: (along(box) - box.length / 2 - start) / width,
          right: (along(box) + box.length / 2 - start) / width,
          height: box.height / width,
          certainty: box.certainty,
        })),
    }))
    .sort((a, b) => a.top - b.top);
}
