import { addDays, normalizeDecimal, scale, type Day } from '@haler/core';
import type { DateOrder, SheetField, SheetMapping } from '@haler/core/sheets';
import { badValue, required, wordReader } from '../exchange';
import {
  amountReader,
  columnKey,
  currencyIn,
  dateReader,
  decimalReader,
  findColumn,
  type CellReader,
  type Row,
  type Table,
} from '../table';
import { FOREIGN_CURRENCY, FOREIGN_TOTAL } from './column-names';

const DATES: SheetField[] = ['issueDate', 'taxableDate', 'dueDate', 'paidDate'];
const AMOUNTS: SheetField[] = ['total', 'net', 'vat', 'paidAmount', 'owed'];
export const WITHOUT_YEAR = /^\d\d?\. ?\d\d?\.$/;
/** The user's answer counts like a cell that can be read only one way. */
const PROOFS = { dayFirst: '31/01/2000', monthFirst: '01/31/2000' };

export const YES = ['ano', 'yes', 'true', 'pravda', '1', 'x', 'a', 'y', 'так', 'да', 'áno', 'jo'];
export const NO = ['ne', 'no', 'false', 'nepravda', '0', 'n', 'ні', 'нет', 'nie'];
const readFlag = wordReader({ yes: YES, no: NO });

/** A document number or IČO that a spreadsheet formatted as an amount: "20 260 031", "20260031,00". */
function plainDigits(cell: string): string {
  // In scientific notation its last digits are gone.
  if (/^\d[.,]\d+e\+\d+$/i.test(cell)) throw badValue(cell);
  const whole = /^(\d+|[1-9]\d{0,2}(?:([ ,])\d{3}(?:\2\d{3})*|(?:\.\d{3}){2,}))(?:[.,]00?)?$/.exec(
    cell,
  )?.[1];
  return whole?.replace(/\D/g, '') ?? cell;
}

export type Cells = ReturnType<ReturnType<typeof cellReader>>;

/** Reads a row's cells by their meaning. Null is an empty cell, or a column that the sheet lacks. */
export function cellReader(
  { header, keys, rows }: Table,
  { columns }: SheetMapping,
  dateOrder: DateOrder | null,
) {
  const textIn = (row: Row, field: SheetField) => {
    // The apostrophe that keeps a text from running as a formula is no part of it.
    const cell = row.cells[columns[field] ?? -1]
      ?.replace(/^'(?=[=+\-@])/, '')
      .replace(/^[✓✔✅☑]\uFE0F?$/u, 'ano')
      .replace(/^[✗✘❌☐]$/u, 'ne');
    return cell && !/^([-–—]|0000-00-00.*)$/.test(cell) ? cell : null;
  };
  const all = (fields: SheetField[]) =>
    rows.flatMap(row => fields.flatMap(field => textIn(row, field) ?? []));
  const readDay = dateReader(dateOrder ? [PROOFS[dateOrder]] : all(DATES));
  const readAmount = amountReader(all(AMOUNTS));
  // No exchange rate or percentage runs into thousands, so "24,335" has decimals.
  const readRate: CellReader<string> = (cell, line) =>
    decimalReader(['0.5'])(cell.replace(',', '.').replace(/ ?%$/, ''), line);
  const heading = header.cells[columns.total ?? columns.net ?? -1] ?? '';
  const headed = currencyIn(heading);
  const foreignTotal = findColumn(keys, [FOREIGN_TOTAL]);
  const saysForeign = FOREIGN_CURRENCY.test(keys[columns.currency ?? -1] ?? '');
  const totalIsDue = /k uhrade|\bdue\b/.test(columnKey(heading));

  return (row: Row) => {
    const text = (field: SheetField) => textIn(row, field);
    const by =
      <T>(read: CellReader<T>) =>
      (field: SheetField) => {
        const cell = text(field);
        return cell === null ? null : read(cell, row.line);
      };
    /** A word that is not known is refused, since a guess could change the books. */
    const word = <T>(field: SheetField, read: (cell: string) => T | null) => {
      const cell = text(field);
      const meaning = cell === null ? null : read(cell);
      if (cell !== null && meaning === null) throw badValue(cell);
      return meaning;
    };
    const amount = by(readAmount);
    const stated = currencyIn(text('currency') ?? '') ?? 'CZK';
    /** Both totals of a foreign invoice whose other amounts are in crowns. */
    function foreign() {
      // With one total under "Cizí měna", nothing tells which currency it is in.
      if (stated !== 'CZK' && foreignTotal === undefined && saysForeign) throw badValue(stated);
      if (stated === 'CZK' || foreignTotal === undefined || foreignTotal === columns.total)
        return null;
      const size = (total: number | null) => Math.abs(required(total || null, 'import_no_total'));
      const own = size(readAmount(row.cells[foreignTotal] || '0', row.line));
      const crowns = size(amount('total'));
      return own === crowns ? null : { own, crowns };
    }
    /** A day typed as "10.11." is the first such day since the issue. */
    function day(field: SheetField): Day | null {
      const cell = text(field) ?? '';
      const isLater = field === 'dueDate' || field === 'paidDate';
      const issued = isLater && WITHOUT_YEAR.test(cell) && day('issueDate');
      if (!issued) return by(readDay)(field);
      const inYear = (more: number) => readDay(cell + (parseInt(issued, 10) + more), row.line);
      // A customer may pay a little before the invoice.
      return inYear(0) < addDays(issued, -31) ? inYear(1) : inYear(0);
    }
    return {
      has: (field: SheetField) => columns[field] !== undefined,
      totalIsDue,
      text,
      word,
      identifier: by(plainDigits),
      day,
      amount(field: SheetField) {
        const [value, sums] = [amount(field), foreign()];
        return value && sums ? scale(value, sums.own, sums.crowns) : value;
      },
      fxRate() {
        const sums = foreign();
        return (
          by(readRate)('fxRate') ?? (sums && normalizeDecimal((sums.crowns / sums.own).toFixed(5)))
        );
      },
      rate: by(readRate),
      flag: (field: SheetField) => word(field, readFlag),
      currency: () =>
        (foreign() && stated) ??
        (headed === 'CZK' && !currencyIn(text('total') ?? '') ? headed : null) ??
        word('currency', currencyIn) ??
        currencyIn(text('total') ?? text('net') ?? '') ??
        headed ??
        'CZK',
    };
  };
}
