import type { CurrencySums, DocumentScope, DocumentSummary } from '@haler/contract/documents';
import {
  makeDay,
  monthOf,
  monthPeriod,
  splitByMonths,
  sumBy,
  yearOf,
  type Minor,
  type Period,
} from '@haler/core';
import { vatTurnoverWatch } from '@haler/core/documents';
import { and, between, eq, gte, inArray, isNull, lte, sql, type SQLWrapper } from 'drizzle-orm';
import type { Scope } from '../../platform';
import { dailySums, documentSums, documents, payments, type Measure } from './tables';

const total = (column: SQLWrapper) => sql`coalesce(sum(${column}), 0)`.mapWith(Number);

/** One entry for each currency that has anything, CZK first. */
export function byCurrency<Row extends { currency: string; count: number }>(
  rows: readonly Row[],
  amount: (row: Row) => Minor,
): CurrencySums {
  const order = (currency: string) => (currency === 'CZK' ? '' : currency);
  return [...new Set(rows.map(row => row.currency))]
    .sort((a, b) => order(a).localeCompare(order(b)))
    .map(currency => {
      const own = rows.filter(row => row.currency === currency);
      return { currency, amount: sumBy(own, amount), count: sumBy(own, row => row.count) };
    })
    .filter(one => one.count > 0 || one.amount !== 0);
}

function loadGroups(
  scope: Scope,
  { type, customerId, from, to }: DocumentScope,
  kept: boolean,
  onlyOpen = false,
) {
  const table = kept ? documentSums : documents;
  const { standing, currency, isSale } = table;
  return scope.transact(tx =>
    tx
      .select({
        standing,
        currency,
        isSale,
        overdue: sql<boolean>`${standing} = 'open' and ${table.dueDate} < ${scope.today()}::date`,
        count: total(kept ? documentSums.count : sql`1`),
        gross: total(table.totalGross),
        paid: total(table.paid),
        balance: total(table.balance),
      })
      .from(table)
      .where(
        and(
          eq(table.companyId, scope.companyId),
          onlyOpen ? eq(standing, 'open') : undefined,
          type && eq(table.type, type),
          customerId ? eq(documents.customerId, customerId) : undefined,
          from ? gte(table.issueDate, from) : undefined,
          to ? lte(table.issueDate, to) : undefined,
        ),
      )
      .groupBy(sql`1, 2, 3, 4`),
  );
}

const owedIn = (groups: Awaited<ReturnType<typeof loadGroups>>) => ({
  unpaid: byCurrency(
    groups.filter(one => one.standing === 'open'),
    one => one.balance,
  ),
  overdue: byCurrency(
    groups.filter(one => one.overdue),
    one => one.balance,
  ),
});

export const owedTotals = async (scope: Scope) => owedIn(await loadGroups(scope, {}, true, true));

/** Whole months are read from the kept sums; a customer and parts of months from the documents. */
export async function summarizeDocuments(
  scope: Scope,
  filter: DocumentScope = {},
): Promise<DocumentSummary> {
  const { whole, parts } = filter.customerId
    ? { whole: null, parts: [filter] }
    : splitByMonths(filter);
  const groups = whole ? await loadGroups(scope, { ...filter, ...whole }, true) : [];
  for (const part of parts)
    groups.push(...(await loadGroups(scope, { ...filter, ...part }, false)));
  const issued = groups.filter(one => one.standing !== 'draft');
  // Among all types a cancelled invoice stays, because its credit note takes it away again.
  const invoiced = issued.filter(one => (filter.type ? one.standing !== 'cancelled' : one.isSale));
  const count = sumBy(groups, one => one.count);
  const paid = issued
    .filter(one => one.paid !== 0)
    .map(one => ({ ...one, count: one.standing === 'paid' ? one.count : 0 }));
  return {
    count,
    drafts: count - sumBy(issued, one => one.count),
    invoiced: byCurrency(invoiced, one => one.gross),
    paid: byCurrency(paid, one => one.paid),
    ...owedIn(groups),
  };
}

export const readDailySums = (scope: Scope, measures: Measure[], { from, to }: Period) =>
  scope.transact(tx => {
    const { companyId, measure, day, currency, count, amount } = dailySums;
    return tx
      .select({ measure, day, currency, count, amount })
      .from(dailySums)
      .where(
        and(eq(companyId, scope.companyId), inArray(measure, measures), between(day, from, to)),
      );
  });

/** Payments less refunds, in the currencies that they came in. */
export async function moneyReceived(
  scope: Scope,
  period: Period,
  customerId?: string,
): Promise<CurrencySums> {
  if (!customerId)
    return byCurrency(await readDailySums(scope, ['received'], period), one => one.amount);
  const { receivedCurrency: currency, receivedAmount, kind, date, undoneAt, documentId } = payments;
  const rows = await scope.transact(tx =>
    tx
      .select({ currency, amount: total(receivedAmount), count: total(sql`1`) })
      .from(payments)
      .innerJoin(documents, eq(documents.id, documentId))
      .where(
        and(
          eq(documents.customerId, customerId),
          between(date, period.from, period.to),
          inArray(kind, ['payment', 'refund']),
          isNull(undoneAt),
        ),
      )
      .groupBy(currency),
  );
  return byCurrency(rows, one => one.amount);
}

/** `hasApplied`: the seller has registered for VAT from a later day. */
export async function watchTurnover(scope: Scope, hasApplied = false) {
  const today = scope.today();
  const year = yearOf(today);
  const twoYears = { from: makeDay(year - 1, 1, 1), to: makeDay(year, 12, 31) };
  return vatTurnoverWatch(await readDailySums(scope, ['turnover'], twoYears), today, hasApplied);
}

/** By the day that they were really issued on, so that an earlier date on them changes nothing. */
export async function invoicesThisMonth(scope: Scope): Promise<number> {
  return sumBy(
    await readDailySums(scope, ['invoices'], monthPeriod(monthOf(scope.today()))),
    one => one.count,
  );
}

/** Sales without VAT less credit notes, in CZK, by the month of their taxable date. */
export const salesByMonth = (scope: Scope, { from, to }: Period) =>
  scope.transact(tx => {
    const { companyId, measure, day, amount } = dailySums;
    return tx
      .select({ month: sql<string>`to_char(${day}, 'YYYY-MM')`, amount: total(amount) })
      .from(dailySums)
      .where(and(eq(companyId, scope.companyId), eq(measure, 'sales'), between(day, from, to)))
      .groupBy(sql`1`);
  });
