import Briefcase from 'lucide-react-native/icons/briefcase';
import type { ScreenArea } from '../../navigation/screen-area';

declare module '../../navigation/screen-area' {
  interface Screens {
    Clients: undefined;
  }
}

export const accountantScreens: ScreenArea = {
  screens: {
    Clients: { path: '/clients', load: () => import('./ClientsScreen'), withoutCompany: true },
  },
  drawer: [
    {
      label: 'accountant:title',
      icon: Briefcase,
      link: '/clients',
      order: 0,
      when: ({ me }) => me.companies.some(company => company.role === 'accountant'),
    },
  ],
};
