import type { ExpenseFilter, ExpenseSummary } from '@haler/contract/expenses';
import { monthOf, monthPeriod, splitByMonths, sumBy, type Period } from '@haler/core';
import { vatStatusOn, type VatChange } from '@haler/core/companies';
import { expenseFigures, type ExpenseCategory } from '@haler/core/expenses';
import { and, between, eq, gte, lte, ne, sql, type SQLWrapper } from 'drizzle-orm';
import type { Scope } from '../../platform';
import { filtered, searched } from './filter';
import { readExpenses } from './read-expenses';
import { expenseSums, expenses } from './tables';

const total = (figure: SQLWrapper) => sql`coalesce(sum(${figure}), 0)`.mapWith(Number);

function keptGroups(scope: Scope, { from, to, category, state }: ExpenseFilter) {
  return scope.transact(tx =>
    tx
      .select({
        category: expenseSums.category,
        count: total(expenseSums.count),
        totalCzk: total(expenseSums.totalCzk),
        unpaid: total(
          sql`case when ${expenseSums.state} = 'unpaid' then ${expenseSums.totalCzk} end`,
        ),
      })
      .from(expenseSums)
      .where(
        and(
          eq(expenseSums.companyId, scope.companyId),
          state ? eq(expenseSums.state, state) : ne(expenseSums.state, 'voided'),
          from ? gte(expenseSums.month, from) : undefined,
          to ? lte(expenseSums.month, to) : undefined,
          category && eq(expenseSums.category, category),
        ),
      )
      .groupBy(expenseSums.category),
  );
}

function plainGroups(scope: Scope, filter: ExpenseFilter) {
  const { matches, indexed } = searched(scope, filter.search);
  // Past row-level security for the sake of the search's index; `filtered` names the company.
  return scope.platform.db.unrestricted(tx =>
    tx
      .select({
        category: sql<ExpenseCategory>`${expenses.category}`,
        count: total(sql`1`),
        totalCzk: total(expenses.totalCzk),
        unpaid: total(sql`case when ${expenses.paidDate} is null then ${expenses.totalCzk} end`),
      })
      .from(
        indexed
          ? sql`(select * from ${expenses} where ${indexed} offset 0) as ${expenses}`
          : expenses,
      )
      .where(and(filtered(scope, filter), matches))
      .groupBy(expenses.category),
  );
}

/** Whole months come from the kept sums; a search, voided expenses and parts of months from the expenses. */
export async function summarizeExpenses(
  scope: Scope,
  filter: ExpenseFilter,
): Promise<ExpenseSummary> {
  const { whole, parts } =
    filter.search || filter.state === 'voided'
      ? { whole: null, parts: [filter] }
      : splitByMonths(filter);
  const groups = whole ? await keptGroups(scope, { ...filter, ...whole }) : [];
  for (const part of parts) groups.push(...(await plainGroups(scope, { ...filter, ...part })));
  const used = groups.filter(group => group.count > 0);
  return {
    count: sumBy(used, group => group.count),
    totalCzk: sumBy(used, group => group.totalCzk),
    unpaidCzk: sumBy(used, group => group.unpaid),
    categories: [...new Set(used.map(group => group.category))]
      .map(category => ({
        category,
        totalCzk: sumBy(used, group => (group.category === category ? group.totalCzk : 0)),
      }))
      .sort((a, b) => b.totalCzk - a.totalCzk),
  };
}

/** What was spent in each whole month of a period, without VAT that comes back. */
export async function costsByMonth(
  scope: Scope,
  { from, to }: Period,
  vatHistory: readonly VatChange[],
) {
  const { companyId, month, state, payer, identified, nonPayer } = expenseSums;
  const months = await scope.transact(tx =>
    tx
      .select({
        first: month,
        payer: total(payer),
        identified: total(identified),
        nonPayer: total(nonPayer),
      })
      .from(expenseSums)
      .where(and(eq(companyId, scope.companyId), between(month, from, to), ne(state, 'voided')))
      .groupBy(month),
  );
  const costs = new Map<string, number>();
  for (const sums of months) {
    const days = monthPeriod(monthOf(sums.first));
    const changesWithin = vatHistory.some(
      change => change.from > days.from && change.from <= days.to,
    );
    costs.set(
      monthOf(sums.first),
      changesWithin
        ? sumBy(
            await readExpenses(scope, days),
            one => expenseFigures(one, vatStatusOn(vatHistory, one.date)).cost,
          )
        : sums[vatStatusOn(vatHistory, sums.first)],
    );
  }
  return costs;
}
