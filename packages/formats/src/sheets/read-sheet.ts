import { createHash } from 'node:crypto';
import type { DateOrder, SheetMapping } from '@haler/core/sheets';
import { entryAt, required, type Entry } from '../exchange';
import { columnKey, findTable, type Row } from '../table';
import { cellReader, type Cells } from './cells';
import { joinRows } from './join-rows';
import { namesPaymentTax, readRow } from './read-row';
import { relatedReader } from './related';
import { headerScore, suggestMapping } from './suggest-mapping';

const MOST_COLUMNS = 200;

export interface SheetChoices {
  /** By each outline's `key`. A sheet without one takes the suggested mapping. */
  mappings: Record<string, SheetMapping>;
  dateOrder: DateOrder | null;
}

export interface SheetOutline extends SheetMapping {
  /** The same for all sheets with this header. */
  key: string;
  file: string;
  headers: { name: string; example: string }[];
}

function isMapped({ kind, columns }: SheetMapping): boolean {
  const { name, number, issueDate, taxableDate, total, net, baseHigh } = columns;
  if (kind === 'customers') return name !== undefined;
  return (
    (issueDate ?? taxableDate) !== undefined &&
    (total ?? net ?? baseHigh) !== undefined &&
    (kind === 'expenses' || number !== undefined)
  );
}

/** A sum or a remark under the table. A row with a date or a party is always reported. */
function isFooter(row: Row, { text }: Cells, { kind }: SheetMapping): boolean {
  if (kind === 'customers') return false;
  if (/\d/.test(text('issueDate') ?? text('taxableDate') ?? ''))
    return row.cells.filter(Boolean).length === 1;
  const saysSum = row.cells.some(cell =>
    /^(celkem|celkovy|spolu|soucet|suma|total|totals|sum|grand total|subtotal|mezisoucet|разом|всього|итого|всего)( |$)/.test(
      columnKey(cell),
    ),
  );
  // An item with its amount may continue the invoice above it, and must not vanish.
  const isItem = text('subject') !== null && /\d/.test(text('total') ?? text('net') ?? '');
  const isBare = text('name') === null && text('number') === null && !isItem;
  return (
    saysSum || isBare || (row.cells.filter(Boolean).length === 1 && /\s/.test(row.cells.join('')))
  );
}

/** iDoklad exports advances by themselves, under the same headers as invoices. */
const namesAdvances = (title: string) =>
  /^((export|seznam|idoklad|vydane|vydanych) ?)*(zalohov|zalohy|proforma|advance)(?!.* (a|and) )/.test(
    columnKey(title),
  );

export function readSheet(
  rows: Row[],
  file: string,
  choices: SheetChoices,
): { outline: SheetOutline; entries: Entry[] } {
  const table = required(findTable(rows, headerScore), 'import_unknown_file');
  const suggested = suggestMapping(table, file);
  const key = createHash('sha256')
    .update([suggested.kind, ...table.keys].join('|'))
    .digest('hex')
    .slice(0, 16);
  const mapping = choices.mappings[key] ?? suggested;
  const headers = table.header.cells.slice(0, MOST_COLUMNS).map((name, column) => ({
    name: name.slice(0, 80),
    example:
      table.rows
        .slice(0, 50)
        .find(row => row.cells[column])
        ?.cells[column]?.slice(0, 40) ?? '',
  }));
  const outline = { ...mapping, key, file, headers };
  if (!isMapped(mapping))
    return { outline, entries: [{ line: null, problem: { code: 'import_columns', values: {} } }] };

  const cellsOf = cellReader(table, mapping, choices.dateOrder);
  const titles = [
    file.split('/').at(-1) ?? '',
    ...table.above.slice(0, 3).flatMap(row => row.cells),
  ];
  const hasTypes = (mapping.columns.type ?? mapping.columns.isAdvance) !== undefined;
  const named = titles.some(namesPaymentTax)
    ? 'paymentTax'
    : titles.some(namesAdvances) && 'advance';
  const usualType = (!hasTypes && named) || 'invoice';
  const relatedOf = relatedReader(table.rows.map(cellsOf));
  const entries = table.rows.flatMap(row => {
    const cells = cellsOf(row);
    return isFooter(row, cells, mapping)
      ? []
      : entryAt(row.line, () => readRow(cells, mapping.kind, relatedOf(cells), usualType));
  });
  // With one of its rows unread, an invoice would come in short.
  const numbers = new Map(table.rows.map(row => [row.line, cellsOf(row).text('number')]));
  const numberOf = ({ line }: Entry) =>
    (mapping.kind === 'documents' && numbers.get(line ?? 0)) || null;
  const unread = new Map(
    entries.flatMap(one =>
      'problem' in one && numberOf(one) ? [[numberOf(one), one.problem]] : [],
    ),
  );
  const whole = entries.map(entry => {
    const problem = 'problem' in entry ? undefined : unread.get(numberOf(entry));
    return problem ? { line: entry.line, problem } : entry;
  });
  return { outline, entries: joinRows(whole, table, mapping.columns.total) };
}
