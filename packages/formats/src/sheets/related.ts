import type { Cells } from './cells';

/** A shorter word of a description could be a quantity or a year as well as a document's number. */
const NUMBER_IN_TEXT = /[\p{L}\d][\p{L}\d/-]{3,40}\d/gu;

/** Reads the numbers of the documents that a row names. Fakturoid names them by its own ids. */
export function relatedReader(rows: Cells[]) {
  const numbers = new Map(rows.map(({ text }) => [text('sourceId'), text('number')]));
  return ({ text }: Cells): string[] => [
    ...(text('related')?.split(/ ?[,;] ?/, 50) ?? []).map(one => numbers.get(one) ?? one),
    ...(text('subject')?.slice(0, 500).match(NUMBER_IN_TEXT) ?? []),
  ];
}
