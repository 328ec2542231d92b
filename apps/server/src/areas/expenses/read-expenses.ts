import type { Day, Period } from '@haler/core';
import { and, eq } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { found, inBatches, type Scope } from '../../platform';
import { standing } from './rows';
import { expenses, type ExpenseRow } from './tables';

const BATCH = 500;

/** The taxable date for VAT, `paidDate` for cash books. */
type By = 'date' | 'paidDate';

const inOrderOf = (by: By) => ({
  order: [expenses[by], expenses.createdAt, expenses.id] satisfies [PgColumn, ...PgColumn[]],
  size: BATCH,
  placeOf: (row: Pick<ExpenseRow, By | 'createdAt' | 'id'>): [Day, string, string] => [
    found(row[by]),
    row.createdAt.toISOString(),
    row.id,
  ],
});

export function expenseRowsIn(scope: Scope, period: Period, { withVoided = false } = {}) {
  const ours = withVoided ? eq(expenses.companyId, scope.companyId) : standing(scope);
  return inBatches<ExpenseRow>(scope, period, {
    ...inOrderOf('date'),
    select: (tx, { next, order, size }) =>
      tx
        .select()
        .from(expenses)
        .where(and(ours, next))
        .orderBy(...order)
        .limit(size),
  });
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
  const batches = inBatches<Pick<ExpenseRow, keyof typeof FOR_TAXES>>(scope, period, {
    ...inOrderOf(by),
    select: (tx, { next, order, size }) =>
      tx
        .select(FOR_TAXES)
        .from(expenses)
        .where(and(standing(scope), next))
        .orderBy(...order)
        .limit(size),
  });
  const all = [];
  for await (const rows of batches) all.push(...rows);
  return all;
}
