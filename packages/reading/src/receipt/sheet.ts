import { fold } from '@haler/core';
import type { PrintedCell, PrintedPage } from '@haler/core/printed';

export interface Cell extends PrintedCell {
  /** The text in lower case without diacritics, letter for letter, so that places agree. */
  plain: string;
  row: Row;
}

export interface Row {
  /** Counts through all pages. */
  index: number;
  page: number;
  top: number;
  cells: Cell[];
  plain: string;
}

/** A whole paper, ready to be searched. */
export interface Sheet {
  rows: Row[];
  cells: Cell[];
  /** True for a text layer, whose digits cannot be misread. */
  exact: boolean;
}

/** A value, and whether something on the paper bears it out. */
export interface Finding<T> {
  value: T;
  sure: boolean;
}

/** Below this, OCR's own doubt about a digit is worth passing on. */
export const CERTAIN = 0.85;

const MAX_ROWS = 300;
const MAX_CELLS_IN_ROW = 20;
const MAX_CELL_LENGTH = 300;

/** The middle of a very long paper is items; its parties and sums stand at the two ends. */
export const bothEnds = <T>(items: readonly T[], most: number) =>
  items.filter((_, i) => i < most / 2 || i >= items.length - most / 2);

function toCell(cell: PrintedCell, row: Row): Cell {
  const text = cell.text.slice(0, MAX_CELL_LENGTH).replace(/[−–—]/g, '-').replace(/\s/g, ' ');
  const plain = text.replace(/[^ -~]/g, sign => fold(sign)[0] ?? ' ').toLowerCase();
  return { ...cell, text, plain, row };
}

export function toSheet(pages: readonly PrintedPage[], exact: boolean): Sheet {
  const all = pages.flatMap((lines, page) => lines.map(line => ({ line, page })));
  const rows = bothEnds(all, MAX_ROWS).map(({ line, page }, index) => {
    const row: Row = { index, page, top: line.top, cells: [], plain: '' };
    row.cells = line.cells.slice(-MAX_CELLS_IN_ROW).map(cell => toCell(cell, row));
    row.plain = row.cells.map(cell => cell.plain).join(' ');
    return row;
  });
  return { rows, cells: rows.flatMap(row => row.cells), exact };
}

/** The row's text to the left of a place in one of its cells. */
export function textBefore(cell: Cell, at: number): string {
  const earlier = cell.row.cells.slice(0, cell.row.cells.indexOf(cell));
  return [...earlier.map(one => one.plain), cell.plain.slice(0, at)].join(' ');
}

const sharedWidth = (a: Cell, b: Cell) => Math.min(a.right, b.right) - Math.max(a.left, b.left);

/** The cell that stands right over this one, as a column's heading does. */
export function cellAbove(sheet: Sheet, cell: Cell): Cell | undefined {
  const { index, page, top } = cell.row;
  return sheet.rows
    .slice(Math.max(index - 2, 0), index)
    .filter(row => row.page === page && top - row.top < 3.2 * cell.height)
    .reverse()
    .flatMap(row => [...row.cells].sort((a, b) => sharedWidth(b, cell) - sharedWidth(a, cell)))
    .find(other => sharedWidth(other, cell) > 0);
}

export const hasWords = (text: string) => /[a-z]{3}/.test(text);

export function highest<T>(items: readonly T[], score: (item: T) => number): T | undefined {
  let best: { item: T; points: number } | undefined;
  for (const item of items) {
    const points = score(item);
    if (!best || points > best.points) best = { item, points };
  }
  return best?.item;
}
