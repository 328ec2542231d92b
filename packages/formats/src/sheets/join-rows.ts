import { foldedWords, groupBy, sumBy } from '@haler/core';
import { filledRates, linesOfRates, payableOf, totalOf, withSignOfType } from '../exchange';
import type { Entry, ExchangeDocument } from '../exchange';
import type { Table } from '../table';
import { LINE_TOTAL } from './column-names';

type DocumentEntry = Extract<Entry, { document: ExchangeDocument }>;
type Rows = [DocumentEntry, ...DocumentEntry[]];

const differ = (rows: Rows, by: (document: ExchangeDocument) => unknown) =>
  rows.some(one => by(one.document) !== by(rows[0].document));

function added(rows: Rows): DocumentEntry {
  const parts = rows.map(one => one.document);
  const [first] = rows;
  const sums = {
    rates: filledRates(parts.flatMap(one => one.rates)),
    rounding: sumBy(parts, one => one.rounding),
    advances: filledRates(parts.flatMap(one => one.advances)),
  };
  const amount = sumBy(parts, one => one.paid?.amount ?? 0);
  const paid = parts.find(one => one.paid)?.paid;
  const isWhole = Math.abs(amount) > Math.abs(payableOf(sums)) || first.document.isSettled;
  const document = withSignOfType({
    ...first.document,
    ...sums,
    // A discount on a row of its own was read as a credit note.
    type: parts.find(one => one.type !== 'credit')?.type ?? 'credit',
    lines: parts.flatMap(linesOfRates),
    related: parts.flatMap(one => one.related ?? []),
    paid: paid ? { ...paid, amount: isWhole ? payableOf(sums) : amount } : first.document.paid,
  });
  return { ...first, document, rows: 'joined' };
}

/** Makes one document of the rows that list its items: the same number, day and party. */
export function joinRows(entries: Entry[], { keys }: Table, totalColumn = -1): Entry[] {
  const numbered = entries.filter(
    (one): one is DocumentEntry => 'document' in one && one.document.number !== null,
  );
  const groups = [
    ...groupBy(numbered, ({ document: { type, number, issueDate, party, currency } }) =>
      [
        type === 'credit' ? 'invoice' : type,
        number,
        issueDate,
        foldedWords(party?.name ?? ''),
        currency,
      ].join('|'),
    ).values(),
  ].filter((rows): rows is Rows => rows.length > 1);
  const items = groups.filter(rows => differ(rows, one => one.subject));
  const hasLineTotals = keys.some(key => LINE_TOTAL.test(key));
  const adds =
    LINE_TOTAL.test(keys[totalColumn] ?? '') || items.some(rows => differ(rows, totalOf));

  const replaced = new Map<Entry, Entry[]>();
  for (const rows of items) {
    const [first, ...others] = rows;
    const once: Entry = hasLineTotals ? first : { ...first, rows: 'repeat' };
    replaced.set(first, [adds ? added(rows) : once]);
    for (const other of others) replaced.set(other, []);
  }
  // With nothing to tell them apart, equal rows may be one that was entered twice.
  for (const rows of groups) if (!replaced.has(rows[0])) rows[0].rows = 'repeat';
  return entries.flatMap(entry => replaced.get(entry) ?? entry);
}
