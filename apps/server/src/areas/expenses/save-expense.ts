import { newExpense, type Expense, type NewExpense } from '@haler/contract/expenses';
import { audit, emit, requirePermission, validate, type Scope } from '../../platform';
import { expenseSaved } from './events';
import { getExpense } from './list-expenses';
import { toExpense } from './rows';
import { expenses } from './tables';
import { tallyExpenses } from './tally';
import { rateFor, toColumns } from './to-columns';

/**
 * Saves what the user has confirmed. With an `id`, a repeat gives the first result.
 * Inside a transaction, a foreign expense must bring its `fxRate`.
 */
export async function saveExpense(scope: Scope, input: NewExpense): Promise<Expense> {
  requirePermission(scope, 'write');
  const { id, source, ...fields } = validate(newExpense, input);
  const rate = await rateFor(scope, fields);
  return scope.transact(async tx => {
    const columns = await toColumns(scope, fields, rate);
    const [row] = await tx
      .insert(expenses)
      .values({ ...columns, id, source, companyId: scope.companyId, createdAt: columns.updatedAt })
      .onConflictDoNothing()
      .returning();
    if (!row) return getExpense(scope, id ?? '');
    await tallyExpenses(tx, [], [row]);
    const expense = toExpense(row);
    await audit(scope, 'expense.saved', row.id, {
      totalGross: row.totalGross,
      currency: row.currency,
    });
    await emit(scope, expenseSaved, expense);
    return expense;
  });
}
