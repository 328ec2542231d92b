import { day, id, instant } from '@haler/contract';
import type { Expense, ExpenseFilter } from '@haler/contract/expenses';
import { and, desc, eq, sql } from 'drizzle-orm';
import * as z from 'zod';
import { found, pageOfMatches, readCursor, toPage, type Scope } from '../../platform';
import { filtered, searched } from './filter';
import { toExpense } from './rows';
import { expenses } from './tables';

export async function getExpense(scope: Scope, expenseId: string): Promise<Expense> {
  const [row] = await scope.transact(tx =>
    tx.select().from(expenses).where(eq(expenses.id, expenseId)),
  );
  return toExpense(found(row));
}

const sortKey = z.tuple([day, instant, id]);

export async function listExpenses(
  scope: Scope,
  query: ExpenseFilter & { limit: number; cursor?: string },
) {
  const last = readCursor(query.cursor, sortKey);
  const older =
    last &&
    sql`(${expenses.date}, ${expenses.createdAt}, ${expenses.id}) < (${last[0]}::date, ${last[1]}::timestamptz, ${last[2]}::uuid)`;
  const order = [desc(expenses.date), desc(expenses.createdAt), desc(expenses.id)];
  const limit = query.limit + 1;
  const rows = await scope.transact(async tx => {
    const where = and(filtered(scope, query), older);
    const page = await pageOfMatches(scope, {
      table: expenses,
      where,
      order,
      limit,
      ...searched(scope, query.search),
    });
    return tx
      .select()
      .from(expenses)
      .where(page)
      .orderBy(...order)
      .limit(limit);
  });
  return toPage(rows.map(toExpense), query.limit, one => [one.date, one.createdAt, one.id]);
}
