import type { DoubtableField } from '@haler/contract/expenses';
import type { ExpenseFormState, ExpenseValues } from '../../hooks/expenses/expense-form';

export interface FieldProps {
  form: ExpenseFormState;
  values: ExpenseValues;
  /** The reader was unsure of it, and the user has not changed it. */
  doubts: (field: DoubtableField) => boolean;
}

/** For a value that the form sets on the user's behalf. */
export const EDITED = { shouldDirty: true };
