import { accountErrors } from './account/errors';
import { commonErrors } from './common/errors';
import { expensesErrors } from './expenses/errors';

export const ERRORS = {
  ...accountErrors,
  ...commonErrors,
  ...expensesErrors,
};
