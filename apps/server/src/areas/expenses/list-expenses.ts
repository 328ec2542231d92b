import { day, id, instant } from '@haler/contract';
import type { Expense, ExpenseFilter, ExpenseSummary } from '@haler/contract/expenses';
import { foldedWords, negate, parseAmount, sumBy, type Period } from '@haler/core';
import {
  and,
  between,
  desc,
  eq,
  gte,
  inArray,
  isNotNull,
  isNull,
  like,
  lte,
  or,
  sql,
} from 'drizzle-orm';
import * as z from 'zod';
import { found, readCursor, toPage, type Scope } from '../../platform';
import { standing, toExpense } from './rows';
import { expenses } from './tables';

export async function getExpense(scope: Scope, expenseId: string): Promise<Expense> {
  const [row] = await scope.transact(tx =>
    tx.select().from(expenses).where(eq(expenses.id, expenseId)),
  );
  return toExpense(found(row));
}

function searched(search: string) {
  const amount = parseAmount(search);
  // Folded words hold only letters and digits, so they carry no pattern signs.
  const words = and(...foldedWords(search).map(word => like(expenses.searchText, `%${word}%`)));
  return or(
    words,
    amount === null ? undefined : inArray(expenses.totalGross, [amount, negate(amount)]),
  );
}

const matching = (scope: Scope, { from, to, search, category, state }: ExpenseFilter) =>
  and(
    state === 'voided'
      ? and(eq(expenses.companyId, scope.companyId), isNotNull(expenses.voidedAt))
      : standing(scope),
    state === 'unpaid' ? isNull(expenses.paidDate) : undefined,
    from ? gte(expenses.date, from) : undefined,
    to ? lte(expenses.date, to) : undefined,
    category ? eq(expenses.category, category) : undefined,
    search ? searched(search) : undefined,
  );

const sortKey = z.tuple([day, instant, id]);

export async function listExpenses(
  scope: Scope,
  query: ExpenseFilter & { limit: number; cursor?: string },
) {
  const last = readCursor(query.cursor, sortKey);
  const older =
    last &&
    sql`(${expenses.date}, ${expenses.createdAt}, ${expenses.id}) < (${last[0]}::date, ${last[1]}::timestamptz, ${last[2]}::uuid)`;
  const rows = await scope.transact(tx =>
    tx
      .select()
      .from(expenses)
      .where(and(matching(scope, query), older))
      .orderBy(desc(expenses.date), desc(expenses.createdAt), desc(expenses.id))
      .limit(query.limit + 1),
  );
  return toPage(rows.map(toExpense), query.limit, one => [one.date, one.createdAt, one.id]);
}

/** All that stand in a period, oldest first: by taxable date for VAT, by `paidDate` for cash books. */
export async function readExpenses(scope: Scope, period: Period, by: 'date' | 'paidDate' = 'date') {
  const rows = await scope.transact(tx =>
    tx
      .select()
      .from(expenses)
      .where(and(standing(scope), between(expenses[by], period.from, period.to)))
      .orderBy(expenses[by], expenses.createdAt, expenses.id),
  );
  return rows.map(toExpense);
}

export async function summarizeExpenses(
  scope: Scope,
  filter: ExpenseFilter,
): Promise<ExpenseSummary> {
  const groups = await scope.transact(tx =>
    tx
      .select({
        category: expenses.category,
        count: sql`count(*)`.mapWith(Number),
        totalCzk: sql`sum(${expenses.totalCzk})`.mapWith(Number),
        unpaid:
          sql`coalesce(sum(${expenses.totalCzk}) filter (where ${expenses.paidDate} is null), 0)`.mapWith(
            Number,
          ),
      })
      .from(expenses)
      .where(matching(scope, filter))
      .groupBy(expenses.category),
  );
  return {
    count: sumBy(groups, group => group.count),
    totalCzk: sumBy(groups, group => group.totalCzk),
    unpaidCzk: sumBy(groups, group => group.unpaid),
    categories: groups
      .map(({ category, totalCzk }) => ({ category, totalCzk }))
      .sort((a, b) => b.totalCzk - a.totalCzk),
  };
}
