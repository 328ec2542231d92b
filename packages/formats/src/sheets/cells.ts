import type { DateOrder, SheetField, SheetMapping } from '@haler/core/sheets';
import { badValue, wordReader } from '../exchange';
import {
  amountReader,
  columnKey,
  currencyIn,
  dateReader,
  decimalReader,
  type CellReader,
  type Row,
  type Table,
} from '../table';

const DATES: SheetField[] = ['issueDate', 'taxableDate', 'dueDate', 'paidDate'];
const AMOUNTS: SheetField[] = ['total', 'net', 'vat', 'paidAmount', 'owed'];
/** The user's answer counts like a cell that can be read only one way. */
const PROOFS = { dayFirst: '31/01/2000', monthFirst: '01/31/2000' };

export const YES = ['ano', 'yes', 'true', 'pravda', '1', 'x', 'a', 'y', 'так', 'да'];
export const NO = ['ne', 'no', 'false', 'nepravda', '0', 'n', 'ні', 'нет'];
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
  { header, rows }: Table,
  { columns }: SheetMapping,
  dateOrder: DateOrder | null,
) {
  const textIn = (row: Row, field: SheetField) => {
    // The apostrophe that keeps a text from running as a formula is no part of it.
    const cell = row.cells[columns[field] ?? -1]?.replace(/^'(?=[=+\-@])/, '');
    return cell && !/^[-–—]$/.test(cell) ? cell : null;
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
    return {
      has: (field: SheetField) => columns[field] !== undefined,
      totalIsDue,
      text,
      word,
      identifier: by(plainDigits),
      day: by(readDay),
      amount: by(readAmount),
      rate: by(readRate),
      flag: (field: SheetField) => word(field, readFlag),
      currency: () =>
        (headed === 'CZK' && !currencyIn(text('total') ?? '') ? headed : null) ??
        word('currency', currencyIn) ??
        currencyIn(text('total') ?? text('net') ?? '') ??
        headed ??
        'CZK',
    };
  };
}
