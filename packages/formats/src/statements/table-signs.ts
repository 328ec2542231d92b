// Which way the money went, in a table whose amounts have no minus.
import { negate, parseAmount, type Minor } from '@haler/core';
import { columnKey, type Row } from '../table';
import { MONEY_IN, MONEY_OUT, SPENDING, type ColumnName } from './column-names';
import { StatementError } from './statement';

/** 1 for money in, -1 for money out and 0 if the cell does not tell. */
function signIn(cell = ''): number {
  const key = columnKey(cell);
  if (MONEY_OUT.test(key) || /^[-−–]$/.test(cell)) return -1;
  return MONEY_IN.test(key) || cell === '+' ? 1 : 0;
}

// Only as the opposite of "Vklad" does a bare "Platba" go out.
const signInPair = (cell = '') => (/^(platba|payment)$/i.test(cell) ? -1 : signIn(cell));

/** A column of any name tells the direction if all its cells do, and they go both ways. */
function unnamedDirection(rows: Row[]): number | undefined {
  const column = rows[0]?.cells.findIndex(
    (_, at) =>
      rows.every(row => signInPair(row.cells[at]) !== 0) &&
      new Set(rows.map(row => signInPair(row.cells[at]))).size === 2,
  );
  return column === -1 ? undefined : column;
}

export function withSigns(
  rows: Row[],
  amounts: Minor[],
  columns: Record<ColumnName, number[]>,
): Minor[] {
  const direction = columns.direction[0] ?? unnamedDirection(rows);
  const cell = (row: Row | undefined, at = -1) => row?.cells[at] ?? '';
  const refusal = (row: Row, at?: number) =>
    new StatementError('statement_unknown_direction', {
      line: row.line,
      value: cell(row, at).slice(0, 40),
    });

  const signed = rows.map((row, at) => {
    const [said, kind] = [cell(row, direction), cell(row, columns.kind[0])];
    const sign = said ? signInPair(said) : signIn(kind);
    if (sign === 0 && said) throw refusal(row, direction);
    // A card payment with no minus may be a purchase or its refund.
    if (sign === 0 && SPENDING.test(columnKey(kind))) throw refusal(row, columns.kind[0]);
    return sign < 0 ? negate(amounts[at] ?? 0) : (amounts[at] ?? 0);
  });

  // A running balance that moves the other way shows that the signs are missing.
  const balances = rows.map(row => parseAmount(cell(row, columns.balance[0])));
  const against = rows.find((_, at) => {
    const [before, after] = [balances[at - 1], balances[at]];
    if (typeof before !== 'number' || typeof after !== 'number') return false;
    // The oldest row may come first or last.
    const steps = [signed[at], -(signed[at - 1] ?? 0)];
    return !steps.includes(after - before) && steps.includes(before - after);
  });
  if (against) throw refusal(against, columns.amount[0]);
  return signed;
}
