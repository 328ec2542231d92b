import type { Period } from '@haler/core';
import { and, between, eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Scope, Tx } from '../../platform';
import { standing } from './rows';
import { expenses, type ExpenseRow } from './tables';

const BATCH = 500;

/** The taxable date for VAT, `paidDate` for cash books. */
type By = 'date' | 'paidDate';

/** Oldest first, in batches, between which others get their turn. */
async function* inBatches<Row extends Pick<ExpenseRow, By | 'createdAt' | 'id'>>(
  scope: Scope,
  { from, to }: Period,
  by: By,
  select: (tx: Tx, next: SQL | undefined, order: PgColumn[]) => Promise<Row[]>,
): AsyncGenerator<Row[]> {
  const { [by]: date, createdAt, id } = expenses;
  for (let last: Row | undefined; ;) {
    const after =
      last &&
      sql`(${date}, ${createdAt}, ${id}) > (${last[by]}::date, ${last.createdAt.toISOString()}::timestamptz, ${last.id}::uuid)`;
    const next = and(between(date, last?.[by] ?? from, to), after);
    const rows = await scope.transact(tx => select(tx, next, [date, createdAt, id]));
    yield rows;
    if (rows.length < BATCH) return;
    last = rows.at(-1);
  }
}

export function expenseRowsIn(scope: Scope, period: Period, { withVoided = false } = {}) {
  const ours = withVoided ? eq(expenses.companyId, scope.companyId) : standing(scope);
  return inBatches(scope, period, 'date', (tx, next, order) =>
    tx
      .select()
      .from(expenses)
      .where(and(ours, next))
      .orderBy(...order)
      .limit(BATCH),
  );
}

const FOR_TAXES = {
  id: expenses.id,
  createdAt: expenses.createdAt,
  date: expenses.date,
  paidDate: expenses.paidDate,
  number: expenses.number,
  supplierName: expenses.supplierName,
  supplierDic: expenses.supplierDic,
  description: expenses.description,
  category: expenses.category,
  currency: expenses.currency,
  totalGross: expenses.totalGross,
  fxRate: expenses.fxRate,
  vatRows: expenses.vatRows,
  vatTreatment: expenses.vatTreatment,
  reverseChargeRate: expenses.reverseChargeRate,
  claimVat: expenses.claimVat,
  privatePercent: expenses.privatePercent,
};

/** All that stand in a period, with only what tax figures need: a year may hold tens of thousands. */
export async function readExpenses(scope: Scope, period: Period, by: By = 'date') {
  const batches = inBatches(scope, period, by, (tx, next, order) =>
    tx
      .select(FOR_TAXES)
      .from(expenses)
      .where(and(standing(scope), next))
      .orderBy(...order)
      .limit(BATCH),
  );
  const all = [];
  for await (const rows of batches) all.push(...rows);
  return all;
}
