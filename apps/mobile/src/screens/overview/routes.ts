import Bell from 'lucide-react-native/icons/bell';

import House from 'lucide-react-native/icons/house';
import type { ScreenArea } from '../../navigation/screen-area';

declare module '../../navigation/screen-area' {
  interface Screens {
    Todos: undefined;
    OccasionalIncome: undefined;
  }
}

export const overviewScreens: ScreenArea = {
  screens: {
    Overview: {
      path: '/',
      load: () => import('./OverviewScreen'),
      tab: { label: 'overview:title', icon: House, order: 10 },
    },
    Todos: { path: '/todos', load: () => import('./TodosScreen'), offline: true },
    OccasionalIncome: {
      path: '/occasional-income',
      load: () => import('./OccasionalIncomeScreen'),
    },
  },
  overview: [{ order: 10, load: () => import('../../components/overview/IncomeChart') }],
  settings: [
    { group: 'account', label: 'overview:notices.title', icon: Bell, link: '/todos', order: 800 },
  ],
};
