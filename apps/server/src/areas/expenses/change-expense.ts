import { isDeepStrictEqual } from 'node:util';
import { expenseFields, type Expense, type ExpenseFields } from '@haler/contract/expenses';
import { eq } from 'drizzle-orm';
import { AppError, audit, emit, found, requirePermission, requireVersion, type Scope, type Tx } from '../../platform';
import { expenseCorrected, expenseVoided } from './events';
import { toExpense } from './rows';
import { expenses } from './tables';
import { rateFor, toColumns } from './to-columns';

async function lockExpense(tx: Tx, id: string): Promise<Expense> {
  const [row] = await tx.select().from(expenses).where(eq(expenses.id, id)).for('update');
  return toExpense(found(row));
}

async function update(tx: Tx, before: Expense, changes: Partial<typeof expenses.$inferInsert>) {
  const [row] = await tx
    .update(expenses)
    .set({ ...changes, version: before.version + 1 })
    .where(eq(expenses.id, before.id))
    .returning();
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

export async function correctExpense(
  scope: Scope,
  id: string,
  { version, ...fields }: ExpenseFields & { version: number },
): Promise<Expense> {
  requirePermission(scope, 'write');
  const fxRate = await rateFor(scope, fields);
  return scope.transact(async tx => {
    const before = await lockExpense(tx, id);
    if (before.voidedAt) throw new AppError('expense_voided');
    requireVersion(before, version);
    // The original must be kept for ten years (VAT Act §35): it can be replaced but not removed.
    const kept = { fileId: fields.fileId ?? before.fileId, category: fields.category ?? before.category };
    const after = await update(tx, before, await toColumns(scope, { ...fields, ...kept }, fxRate));
    await audit(scope, 'expense.corrected', id, changedFields(before, after));
    await emit(scope, expenseCorrected, { before, after });
    return after;
  });
}

export function voidExpense(scope: Scope, id: string): Promise<Expense> {
  requirePermission(scope, 'write');
  return scope.transact(async tx => {
    const before = await lockExpense(tx, id);
    if (before.voidedAt) return before;
    const voided = await update(tx, before, { voidedAt: scope.platform.clock.now() });
    await audit(scope, 'expense.voided', id);
    await emit(scope, expenseVoided, voided);
    return voided;
  });
}
