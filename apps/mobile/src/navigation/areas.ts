import { accountantScreens } from '../screens/accountant/routes';
import { assistantScreens } from '../screens/assistant/routes';
import { bankScreens } from '../screens/bank/routes';
import { botScreens } from '../screens/bot/routes';
import { channelsScreens } from '../screens/channels/routes';
import { closingScreens } from '../screens/closing/routes';
import { companiesScreens } from '../screens/companies/routes';
import { customersScreens } from '../screens/customers/routes';
import { dataBoxScreens } from '../screens/data-box/routes';
import { deliveryScreens } from '../screens/delivery/routes';
import { documentsScreens } from '../screens/documents/routes';
import { expensesScreens } from '../screens/expenses/routes';
import { exportsScreens } from '../screens/exports/routes';
import { importsScreens } from '../screens/imports/routes';
import { ledgerScreens } from '../screens/ledger/routes';
import { membersScreens } from '../screens/members/routes';
import { mileageScreens } from '../screens/mileage/routes';
import { ordersScreens } from '../screens/orders/routes';
import { overviewScreens } from '../screens/overview/routes';
import { payrollScreens } from '../screens/payroll/routes';
import { plansScreens } from '../screens/plans/routes';
import { recurringScreens } from '../screens/recurring/routes';
import { registerScreens } from '../screens/register/routes';
import { salesRecordsScreens } from '../screens/sales-records/routes';
import { settingsScreens } from '../screens/settings/routes';
import { stockScreens } from '../screens/stock/routes';
import { taxesScreens } from '../screens/taxes/routes';
import type { ScreenArea } from './screen-area';

export const SCREEN_AREAS: readonly ScreenArea[] = [
  accountantScreens,
  assistantScreens,
  bankScreens,
  botScreens,
  channelsScreens,
  closingScreens,
  companiesScreens,
  customersScreens,
  dataBoxScreens,
  deliveryScreens,
  documentsScreens,
  expensesScreens,
  exportsScreens,
  importsScreens,
  ledgerScreens,
  membersScreens,
  mileageScreens,
  ordersScreens,
  overviewScreens,
  payrollScreens,
  plansScreens,
  recurringScreens,
  registerScreens,
  salesRecordsScreens,
  settingsScreens,
  stockScreens,
  taxesScreens,
];
