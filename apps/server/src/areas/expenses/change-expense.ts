import { isDeepStrictEqual } from 'node:util';
import { expenseFields, type Expense, type ExpenseFields } from '@haler/contract/expenses';
import type { Decimal } from '@haler/core';
import { inCrowns } from '@haler/core/expenses';
import { eq } from 'drizzle-orm';
import {
  AppError,
  audit,
  emit,
  found,
  requirePermission,
  requireVersion,
  type Scope,
  type Tx,
} from '../../platform';
import { expenseCorrected, expenseVoided } from './events';
import { toExpense } from './rows';
import { expenses, type ExpenseRow } from './tables';
import { tallyExpenses } from './tally';
import { rateFor, toColumns } from './to-columns';

type Changes = Partial<typeof expenses.$inferInsert>;

async function lockRow(tx: Tx, id: string) {
  const [row] = await tx.select().from(expenses).where(eq(expenses.id, id)).for('update');
  return found(row);
}

async function update(tx: Tx, before: ExpenseRow, changes: Changes) {
  const [row] = await tx
    .update(expenses)
    .set({ ...changes, version: before.version + 1 })
    .where(eq(expenses.id, before.id))
    .returning();
  await tallyExpenses(tx, [before], [found(row)]);
  return toExpense(found(row));
}

/** The audit row keeps what each changed field was, so the first figures are never lost. */
const changedFields = (before: Expense, after: Expense) =>
  Object.fromEntries(
    expenseFields
      .keyof()
      .options.filter(field => !isDeepStrictEqual(before[field], after[field]))
      .map(field => [field, { from: before[field], to: after[field] }]),
  );

async function change(scope: Scope, tx: Tx, row: ExpenseRow, changes: Changes) {
  const [before, after] = [toExpense(row), await update(tx, row, changes)];
  await audit(scope, 'expense.corrected', before.id, changedFields(before, after));
  await emit(scope, expenseCorrected, { before, after });
  return after;
}

export async function correctExpense(
  scope: Scope,
  id: string,
  { version, ...fields }: ExpenseFields & { version: number },
): Promise<Expense> {
  requirePermission(scope, 'write');
  const rate = await rateFor(scope, fields);
  return scope.transact(async tx => {
    const before = await lockRow(tx, id);
    if (before.voidedAt) throw new AppError('expense_voided');
    requireVersion(before, version);
    // The original must be kept for ten years (VAT Act §35): it can be replaced but not removed.
    const kept = {
      fileId: fields.fileId ?? before.fileId,
      category: fields.category ?? before.category,
    };
    // The form sends the stand-in rate back with every other field, which does not make it the user's own.
    const isSameRate = fields.fxRate === before.fxRate && fields.currency === before.currency;
    const awaitsRate = rate.awaitsRate || (before.awaitsRate && isSameRate);
    return change(
      scope,
      tx,
      before,
      await toColumns(scope, { ...fields, ...kept }, { ...rate, awaitsRate }),
    );
  });
}

/** Gives an expense the rate of its own day, unless it was changed since `version`. */
export function settleRate(
  scope: Scope,
  { id, version }: Pick<Expense, 'id' | 'version'>,
  fxRate: Decimal,
) {
  return scope.transact(async tx => {
    const before = await lockRow(tx, id);
    if (before.version !== version) return;
    const totalCzk = inCrowns(before.totalGross, { fxRate });
    await change(scope, tx, before, {
      fxRate,
      totalCzk,
      awaitsRate: false,
      updatedAt: scope.platform.clock.now(),
    });
  });
}

export function voidExpense(scope: Scope, id: string): Promise<Expense> {
  requirePermission(scope, 'write');
  return scope.transact(async tx => {
    const before = await lockRow(tx, id);
    if (before.voidedAt) return toExpense(before);
    const voided = await update(tx, before, { voidedAt: scope.platform.clock.now() });
    await audit(scope, 'expense.voided', id);
    await emit(scope, expenseVoided, voided);
    return voided;
  });
}
