import {
  FIELDS_OF_SHEET,
  SHEET_FIELDS,
  type SheetField,
  type SheetKind,
  type SheetMapping,
} from '@haler/core/sheets';
import { columnKey, currencyIn, findColumn, findColumns, looksLikeDay, type Table } from '../table';
import { WITHOUT_YEAR } from './cells';
import { COLUMN_NAMES, CUSTOMER, FOREIGN_TOTAL, PAID_NAMES, SUPPLIER } from './column-names';
import { columnsByWords } from './column-words';
import { correctByNeighbours, givesWay } from './vague-columns';

/**
 * "Total (CZK)" and "Částka v Kč" are "total" and "castka". The sign in "DPH %" is kept as a word.
 * Spaces go too, since some programs write "InvoiceNumber".
 */
function nameKey(name: string): string {
  const words = columnKey(name.replace(/%/g, ' procent ')).split(' ');
  const hasUnit = words.length > 1 && currencyIn(words.at(-1) ?? '') !== null;
  return (hasUnit ? words.slice(0, -1) : words)
    .join(' ')
    .replace(/ (v|in|utc)$/, '')
    .replaceAll(' ', '');
}

const keysOf = (names: readonly string[]) => names.map(nameKey);
const [SUPPLIER_KEYS, CUSTOMER_KEYS, PAID_KEYS] = [
  keysOf(SUPPLIER),
  keysOf(CUSTOMER),
  keysOf(PAID_NAMES),
];
const KEYS = new Map(SHEET_FIELDS.map(field => [field, keysOf(COLUMN_NAMES[field])]));
const KNOWN = new Set([...KEYS.values(), SUPPLIER_KEYS, CUSTOMER_KEYS].flat());

/** The header has the most known names. A sheet in another language starts at its first full row. */
export function headerScore(keys: string[]): number {
  const known = new Set(keys.map(nameKey).filter(key => KNOWN.has(key))).size;
  return known >= 2 ? known * 10_000 : keys.filter(key => /\p{L}/u.test(key)).length;
}

type ByWords = ReturnType<typeof columnsByWords>;

function kindOf(keys: string[], title: string, byWords: ByWords): SheetKind {
  const has = (names: readonly string[] = []) => findColumn(keys, names) !== undefined;
  const hasField = (field: SheetField) => has(KEYS.get(field));
  const number = keys[findColumn(keys, KEYS.get('number') ?? []) ?? byWords('number') ?? -1];
  // A list of customers may have numbers, dates and sums too, but no invoice's number.
  const listsInvoices =
    /^(?!.*(zakazn|klient|customer|client)).*(fa|fv|inv|do[kc])/.test(number ?? '') ||
    (byWords('dueDate') !== undefined && byWords('total') !== undefined);
  if (
    !listsInvoices &&
    !hasField('total') &&
    !hasField('net') &&
    (hasField('name') || has(CUSTOMER_KEYS)) &&
    !hasField('issueDate')
  )
    return 'customers';
  if (has(CUSTOMER_KEYS)) return 'documents';
  // iDoklad heads its received invoices like its issued ones, so the file's name and title count too.
  const saysExpenses = /\b(prijat|naklad|vydaj|expense|received|purchase)/.test(columnKey(title));
  return has(SUPPLIER_KEYS) || hasField('category') || saysExpenses ? 'expenses' : 'documents';
}

function meaningOfPaid(cells: string[]): SheetField {
  const filled = cells.filter(Boolean);
  if (filled.every(cell => /^[01]$/.test(cell) || !/\d/.test(cell))) return 'state';
  return filled.some(cell => looksLikeDay(cell) || WITHOUT_YEAR.test(cell))
    ? 'paidDate'
    : 'paidAmount';
}

export function suggestMapping(table: Table, fileName: string): SheetMapping {
  const { header, above, rows } = table;
  const keys = header.cells.map(nameKey);
  const cellsOf = (column: number) => rows.map(row => row.cells[column] ?? '');
  const byWords = columnsByWords(header.cells, column =>
    rows.slice(0, 200).map(row => row.cells[column]?.slice(0, 60) ?? ''),
  );
  const kind = kindOf(
    keys,
    [fileName.split('/').at(-1), ...above.slice(0, 3).flatMap(row => row.cells)].join(' '),
    byWords,
  );
  const fields: readonly SheetField[] = FIELDS_OF_SHEET[kind];
  const columns: SheetMapping['columns'] = {};
  const hasCurrencies = findColumn(keys, KEYS.get('currency') ?? []) !== undefined;
  for (const field of fields) {
    const party = field === 'name' ? (kind === 'expenses' ? SUPPLIER_KEYS : CUSTOMER_KEYS) : [];
    const found = findColumns(keys, [...party, ...(KEYS.get(field) ?? [])]);
    // Beside a column of currencies, "Celkem v Kč" is only the conversion.
    const isOwn = (at: number) => !hasCurrencies || currencyIn(header.cells[at] ?? '') !== 'CZK';
    const column = found.find(isOwn) ?? found[0];
    if (column !== undefined) columns[field] = column;
  }
  if (kind === 'customers') return { kind, columns };

  const paid = findColumn(keys, PAID_KEYS);
  if (paid !== undefined) columns[meaningOfPaid(cellsOf(paid))] ??= paid;

  const taken = () => [paid, findColumn(table.keys, [FOREIGN_TOTAL]), ...Object.values(columns)];
  for (const field of fields) {
    const column = byWords(field, taken());
    if (column === undefined) continue;
    if (columns[field] === undefined || givesWay(table, columns, field, column))
      columns[field] = column;
  }
  correctByNeighbours(table, columns);
  const { vat, dueDate, total } = columns;
  const vatCells = vat === undefined ? [] : cellsOf(vat).filter(Boolean);
  if (
    vatCells.length > 0 &&
    vatCells.every(cell => /%$|^(0|10|12|15|21|0[.,](1|12|15|21))$/.test(cell)) &&
    vatCells.some(cell => cell !== '0')
  ) {
    columns.vatRate ??= vat;
    delete columns.vat;
  }
  // "Splatnost" can also count days.
  if (dueDate !== undefined && cellsOf(dueDate).every(cell => /^\d{0,3}( ?d\D*)?$/.test(cell)))
    delete columns.dueDate;
  if (total === undefined && columns.net === undefined && columns.owed !== undefined) {
    columns.total = columns.owed;
    delete columns.owed;
  }
  if (kind === 'documents' && columns.variableSymbol !== undefined)
    columns.number ??= columns.variableSymbol;
  return { kind, columns };
}
