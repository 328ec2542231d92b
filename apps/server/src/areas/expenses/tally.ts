import { startOfMonth } from '@haler/core';
import { expenseFigures } from '@haler/core/expenses';
import { sql } from 'drizzle-orm';
import { lockKey, type Tx } from '../../platform';
import { expenseSums, type ExpenseRow } from './tables';

export const SUMMED = ['count', 'totalCzk', 'payer', 'identified', 'nonPayer'] as const;
export type ExpenseSum = typeof expenseSums.$inferSelect;

function entryOf(row: ExpenseRow, sign: 1 | -1): ExpenseSum {
  return {
    companyId: row.companyId,
    month: startOfMonth(row.date),
    category: row.category,
    state: row.voidedAt ? 'voided' : row.paidDate ? 'paid' : 'unpaid',
    count: sign,
    totalCzk: sign * row.totalCzk,
    payer: sign * expenseFigures(row, 'payer').cost,
    identified: sign * expenseFigures(row, 'identified').cost,
    nonPayer: sign * expenseFigures(row, 'nonPayer').cost,
  };
}

/** Adds up the entries of one month, category and state. */
export function mergeSums(entries: readonly ExpenseSum[]): ExpenseSum[] {
  const merged = new Map<string, ExpenseSum>();
  for (const entry of entries) {
    const key = `${entry.month} ${entry.category} ${entry.state}`;
    const sum = merged.get(key);
    if (sum) for (const figure of SUMMED) sum[figure] += entry[figure];
    else merged.set(key, { ...entry });
  }
  return [...merged.values()];
}

export const sumsOf = (rows: readonly ExpenseRow[], sign: 1 | -1) =>
  mergeSums(rows.map(row => entryOf(row, sign)));

export const lockSums = (tx: Tx, companyId: string) => lockKey(tx, `expense-sums:${companyId}`);

/** Takes one company's expenses as they were out of the kept sums, and puts them in as they are. */
export async function tallyExpenses(
  tx: Tx,
  before: readonly ExpenseRow[],
  after: readonly ExpenseRow[],
): Promise<void> {
  const entries = mergeSums([...sumsOf(before, -1), ...sumsOf(after, 1)]);
  if (!entries[0]) return;
  // Two transactions that each save several expenses would otherwise wait for each other's rows.
  await lockSums(tx, entries[0].companyId);
  const { companyId, month, category, state } = expenseSums;
  const plus = (figure: (typeof SUMMED)[number], column: string) =>
    sql`${expenseSums[figure]} + excluded.${sql.raw(column)}`;
  await tx
    .insert(expenseSums)
    .values(entries)
    .onConflictDoUpdate({
      target: [companyId, month, category, state],
      set: {
        count: plus('count', 'count'),
        totalCzk: plus('totalCzk', 'total_czk'),
        payer: plus('payer', 'payer'),
        identified: plus('identified', 'identified'),
        nonPayer: plus('nonPayer', 'non_payer'),
      },
    });
}
