import type { Expense } from '@haler/contract/expenses';
import { defineEvent } from '../../platform';

// Each is emitted inside the transaction that makes the change.
export const expenseSaved = defineEvent<Expense>('expense.saved');
export const expenseCorrected = defineEvent<{ before: Expense; after: Expense }>(
  'expense.corrected',
);
export const expenseVoided = defineEvent<Expense>('expense.voided');
