import { accountErrors } from './account/errors';
import { assistantErrors } from './assistant/errors';
import { bankErrors } from './bank/errors';
import { cardsErrors } from './cards/errors';
import { channelsErrors } from './channels/errors';
import { closingErrors } from './closing/errors';
import { commonErrors } from './common/errors';
import { companiesErrors } from './companies/errors';
import { customersErrors } from './customers/errors';
import { dataBoxErrors } from './data-box/errors';
import { deliveryErrors } from './delivery/errors';
import { documentsErrors } from './documents/errors';
import { expensesErrors } from './expenses/errors';
import { exportsErrors } from './exports/errors';
import { importsErrors } from './imports/errors';
import { ledgerErrors } from './ledger/errors';
import { membersErrors } from './members/errors';
import { mileageErrors } from './mileage/errors';
import { ordersErrors } from './orders/errors';
import { payrollErrors } from './payroll/errors';
import { plansErrors } from './plans/errors';
import { recurringErrors } from './recurring/errors';
import { registerErrors } from './register/errors';
import { salesRecordsErrors } from './sales-records/errors';
import { stockErrors } from './stock/errors';
import { tableErrors } from './table/errors';
import { taxesErrors } from './taxes/errors';

export const ERRORS = {
  ...accountErrors,
  ...assistantErrors,
  ...bankErrors,
  ...cardsErrors,
  ...channelsErrors,
  ...closingErrors,
  ...commonErrors,
  ...companiesErrors,
  ...customersErrors,
  ...dataBoxErrors,
  ...deliveryErrors,
  ...documentsErrors,
  ...expensesErrors,
  ...exportsErrors,
  ...importsErrors,
  ...ledgerErrors,
  ...membersErrors,
  ...mileageErrors,
  ...ordersErrors,
  ...payrollErrors,
  ...plansErrors,
  ...recurringErrors,
  ...registerErrors,
  ...salesRecordsErrors,
  ...stockErrors,
  ...tableErrors,
  ...taxesErrors,
};
