import type { Expense } from '@haler/contract/expenses';
import type { Period } from '@haler/core';
import { and, between, eq, sql } from 'drizzle-orm';
import type { Scope } from '../../platform';
import { standing, toExpense } from './rows';
import { expenses, type ExpenseRow } from './tables';

const BATCH = 500;

interface Options {
  /** The taxable date for VAT, `paidDate` for cash books. */
  by?: 'date' | 'paidDate';
  withVoided?: boolean;
}

/** A period's expenses, oldest first, in batches, between which others get their turn. */
export async function* expenseRowsIn(
  scope: Scope,
  { from, to }: Period,
  { by = 'date', withVoided }: Options = {},
): AsyncGenerator<ExpenseRow[]> {
  const { [by]: date, createdAt, id } = expenses;
  const ours = withVoided ? eq(expenses.companyId, scope.companyId) : standing(scope);
  for (let last: ExpenseRow | undefined; ;) {
    const after =
      last &&
      sql`(${date}, ${createdAt}, ${id}) > (${last[by]}::date, ${last.createdAt.toISOString()}::timestamptz, ${last.id}::uuid)`;
    const rows = await scope.transact(tx =>
      tx
        .select()
        .from(expenses)
        .where(and(ours, between(date, last?.[by] ?? from, to), after))
        .orderBy(date, createdAt, id)
        .limit(BATCH),
    );
    yield rows;
    if (rows.length < BATCH) return;
    last = rows.at(-1);
  }
}

/** All that stand in a period, oldest first. */
export async function readExpenses(scope: Scope, period: Period, by?: Options['by']) {
  const all: Expense[] = [];
  for await (const rows of expenseRowsIn(scope, period, { by })) all.push(...rows.map(toExpense));
  return all;
}
