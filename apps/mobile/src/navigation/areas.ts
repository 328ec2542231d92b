import { bankScreens } from '../screens/bank/routes';
import { expensesScreens } from '../screens/expenses/routes';
import { overviewScreens } from '../screens/overview/routes';
import { settingsScreens } from '../screens/settings/routes';
import type { ScreenArea } from './screen-area';

export const SCREEN_AREAS: readonly ScreenArea[] = [
  bankScreens,
  expensesScreens,
  overviewScreens,
  settingsScreens,
];
