import { expensesScreens } from '../screens/expenses/routes';
import { overviewScreens } from '../screens/overview/routes';
import { settingsScreens } from '../screens/settings/routes';
import type { ScreenArea } from './screen-area';

export const SCREEN_AREAS: readonly ScreenArea[] = [
  expensesScreens,
  overviewScreens,
  settingsScreens,
];
