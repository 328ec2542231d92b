import { columnKey, findColumns, type Row, type Table } from '../table';
import { BOOKED, COLUMNS, NOT_BOOKED, type ColumnName } from './column-names';
import { StatementError } from './statement';

const NAMES = Object.keys(COLUMNS) as ColumnName[];
const DATES = ['bookingDate', 'otherDate'] as const;
const MONEY = ['amount', 'credit', 'debit'] as const;

const has = (keys: string[], names: readonly ColumnName[]) =>
  names.some(name => findColumns(keys, COLUMNS[name]).length > 0);

/** How much a row looks like a statement's header: it must name a date and money. */
export const headerScore = (keys: string[]) =>
  has(keys, DATES) && has(keys, MONEY) ? NAMES.filter(name => has(keys, [name])).length : 0;

/** Why no header was found. */
export function missingHeader(rows: Row[]): StatementError {
  const heads = rows.slice(0, 100).map(row => row.cells.map(columnKey));
  const wide = heads.filter(keys => keys.filter(Boolean).length > 2);
  if (wide.some(keys => has(keys, DATES))) return new StatementError('statement_no_amount_column');
  if (wide.some(keys => has(keys, MONEY))) return new StatementError('statement_no_date_column');
  return new StatementError('statement_unknown_format');
}

/** Which columns hold what, best first. */
export function mapColumns({ keys, rows }: Table): Record<ColumnName, number[]> {
  const entries = NAMES.map(name => [name, findColumns(keys, COLUMNS[name])]);
  const found = Object.fromEntries(entries) as Record<ColumnName, number[]>;
  const sample = rows.slice(0, 200);
  const holds = (pattern: RegExp) => (index: number) =>
    sample.some(row => pattern.test(columnKey(row.cells[index] ?? '')));
  // One name can mean two things: "Zaúčtováno" is a date or a yes, "Protistrana" a name or a number.
  const bookingDate = found.bookingDate.filter(
    index => holds(/\d/)(index) || !found.status.includes(index) || !holds(/./)(index),
  );
  const status = found.status.filter(index => holds(BOOKED)(index) || holds(NOT_BOOKED)(index));
  const counterAccount = found.counterAccount.filter(holds(/^([a-z]{2})?\d\d/));
  return {
    ...found,
    bookingDate,
    status: (status.length > 0 ? status : found.status).filter(one => !bookingDate.includes(one)),
    counterAccount,
    counterparty: found.counterparty.filter(index => !counterAccount.includes(index)),
    // With no other account beside it, a bare "Číslo účtu" may as well be the payer's.
    ownAccount: found.counterAccount.length > 0 ? found.ownAccount : [],
  };
}
