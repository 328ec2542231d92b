import { bankScreens } from '../screens/bank/routes';
import { companiesScreens } from '../screens/companies/routes';
import { customersScreens } from '../screens/customers/routes';
import { deliveryScreens } from '../screens/delivery/routes';
import { documentsScreens } from '../screens/documents/routes';
import { expensesScreens } from '../screens/expenses/routes';
import { overviewScreens } from '../screens/overview/routes';
import { recurringScreens } from '../screens/recurring/routes';
import { registerScreens } from '../screens/register/routes';
import { settingsScreens } from '../screens/settings/routes';
import type { ScreenArea } from './screen-area';

export const SCREEN_AREAS: readonly ScreenArea[] = [
  bankScreens,
  companiesScreens,
  customersScreens,
  deliveryScreens,
  documentsScreens,
  expensesScreens,
  overviewScreens,
  recurringScreens,
  registerScreens,
  settingsScreens,
];
