import { foldedWords } from '@haler/core';
import { TableError } from './error';
import type { Row } from './rows';

const HEADER_WITHIN_ROWS = 100;

export interface Table {
  /** Titles and details above the header. */
  above: Row[];
  header: Row;
  /** The header's names as `columnKey` gives them. */
  keys: string[];
  /** Everything below, totals and footers too, without repeats of the header. */
  rows: Row[];
}

/** A column's name without case, diacritics and punctuation: "#Částka (CZK)" is "castka czk". */
export const columnKey = (name: string) => foldedWords(name.slice(0, 200)).join(' ');

/** The columns with one of the names, in the order of the names. */
export const findColumns = (keys: readonly string[], names: readonly (string | RegExp)[]) => [
  ...new Set(
    names.flatMap(name =>
      keys.flatMap((key, index) =>
        (typeof name === 'string' ? key === name : name.test(key)) ? [index] : [],
      ),
    ),
  ),
];

export const findColumn = (
  keys: readonly string[],
  names: readonly (string | RegExp)[],
): number | undefined => findColumns(keys, names)[0];

/** The table under the row that `score` rates highest; null if it gives every row zero. */
export function findTable(rows: Row[], score: (keys: string[]) => number): Table | null {
  const scores = rows.slice(0, HEADER_WITHIN_ROWS).map(row => score(row.cells.map(columnKey)));
  const best = Math.max(0, ...scores);
  const at = scores.indexOf(best);
  const header = rows[at];
  if (best === 0 || !header) return null;

  const below = rows
    .slice(at + 1)
    .filter(row => header.cells.some((name, index) => name && row.cells[index] !== name));
  // A separator inside an unquoted text shifts the cells after it under the wrong names.
  const shifted = below.find(row => row.cells.slice(header.cells.length).some(Boolean));
  if (shifted) throw new TableError('table_row_too_wide', { line: shifted.line });
  return { above: rows.slice(0, at), header, keys: header.cells.map(columnKey), rows: below };
}
