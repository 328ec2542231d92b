import { accountErrors } from './account/errors';
import { commonErrors } from './common/errors';
import { companiesErrors } from './companies/errors';
import { customersErrors } from './customers/errors';
import { documentsErrors } from './documents/errors';
import { expensesErrors } from './expenses/errors';
import { registerErrors } from './register/errors';
import { tableErrors } from './table/errors';

export const ERRORS = {
  ...accountErrors,
  ...commonErrors,
  ...companiesErrors,
  ...customersErrors,
  ...documentsErrors,
  ...expensesErrors,
  ...registerErrors,
  ...tableErrors,
};
