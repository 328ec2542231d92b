// The parties stand in blocks of a few lines, side by side or one under the other.
import { matcherOf } from './phrases';
import { highest, type Cell, type Sheet } from './sheet';

export interface Heading {
  cell: Cell;
  role: 'supplier' | 'buyer';
  /** What follows it in the same cell. */
  rest: string;
}

const BLOCK_ROWS = 9;
const MOST_HEADINGS = 20;

/** A heading such as "Odběratel:" starts its cell; the word inside a sentence is none. */
export const findHeadings = (sheet: Sheet): Heading[] => allHeadings(sheet).slice(0, MOST_HEADINGS);

const allHeadings = (sheet: Sheet): Heading[] =>
  sheet.cells.flatMap(cell =>
    (['supplier', 'buyer'] as const).flatMap(role => {
      const match = matcherOf(role).exec(cell.plain);
      const rest = cell.text.slice(match?.[0].length);
      const isHeading = match?.index === 0 && /^\s*($|[:/(-])/.test(rest);
      return isHeading ? [{ cell, role, rest: rest.replace(/^[^:]*:?\s*/, '') }] : [];
    }),
  );

/** How far `cell` stands below `top` in one block of text; infinite if it is in another. */
export function distanceBelow(top: Cell, cell: Cell): number {
  const rows = cell.row.index - top.row.index;
  const indent = cell.left - top.left;
  const centred = Math.abs(cell.left + cell.right - top.left - top.right) < 0.15;
  const inColumn = centred || (indent > -0.2 && indent < 0.36);
  return rows >= 0 && rows <= BLOCK_ROWS && inColumn
    ? rows + 10 * Math.min(Math.abs(indent), 0.3)
    : Infinity;
}

export const nearest = <T>(items: readonly T[], distance: (item: T) => number) =>
  highest(
    items.filter(item => distance(item) < Infinity),
    item => -distance(item),
  );

export const roleOf = (headings: readonly Heading[], cell: Cell) =>
  nearest(headings, heading => distanceBelow(heading.cell, cell))?.role;
