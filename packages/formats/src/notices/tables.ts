// A notice may list its payments in a table, with the labels only in the first row.
import type { DomNode, FormatCallback } from 'html-to-text';
import { oneLine } from '../text';
import { isLabel } from './labels';

const textOf = (node: DomNode, depth = 0): string =>
  node.data ??
  (depth > 5 ? [] : (node.children ?? [])).map(one => textOf(one, depth + 1)).join(' ');

const named = (nodes: DomNode[], names: RegExp) => nodes.filter(one => names.test(one.name ?? ''));

function rowsOf({ children }: DomNode): string[][] {
  const parts = named(children, /^t(head|body)$/).flatMap(part => part.children);
  return named([...parts, ...children], /^tr$/).map(row =>
    named(row.children, /^t[dh]$/).map(cell => oneLine(textOf(cell))),
  );
}

/** Writes each cell of such a table behind its column's label. Any other table stays as it is. */
export const labelledTable: FormatCallback = (table, walk, builder) => {
  const [labels = [], ...rows] = rowsOf(table);
  builder.openBlock({ leadingLineBreaks: 1 });
  if (labels.filter(isLabel).length < 2 || /\d/.test(labels.join())) walk(table.children, builder);
  else {
    for (const cells of rows) {
      const isSum = cells.some(cell => /^(celkem|sou[čc]et|total|z[ůu]statek):?$/i.test(cell));
      if (isSum || cells.length !== labels.length) continue;
      for (const [at, label] of labels.entries()) {
        if (!isLabel(label)) continue;
        builder.addInline(`${label.replace(/:$/, '')}: ${cells[at]}`);
        builder.addLineBreak();
      }
    }
  }
  builder.closeBlock({ trailingLineBreaks: 1 });
};
