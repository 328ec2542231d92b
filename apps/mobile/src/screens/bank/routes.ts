import CreditCard from 'lucide-react-native/icons/credit-card';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ScreenArea } from '../../navigation/screen-area';

declare module '../../navigation/screen-area' {
  interface Screens {
    Bank: undefined;
    BankTransaction: { id: string };
    BankAccount: { id: string };
    BankNotices: undefined;
    CardPayments: undefined;
  }
}

export const bankScreens: ScreenArea = {
  screens: {
    Bank: { path: '/bank', load: () => import('./BankScreen'), offline: true },
    BankTransaction: { path: '/bank/transactions/:id', load: () => import('./TransactionScreen') },
    BankAccount: { path: '/bank/accounts/:id', load: () => import('./AccountScreen') },
    BankNotices: { path: '/bank/notices', load: () => import('./NoticesScreen'), needs: 'write' },
    CardPayments: {
      path: '/settings/card-payments',
      load: () => import('./CardPaymentsScreen'),
      needs: 'manage',
    },
  },
  drawer: [{ label: 'bank:title', icon: Landmark, link: '/bank', order: 20 }],
  settings: [
    {
      group: 'connections',
      label: 'bank:cards.title',
      hint: 'bank:cards.hint',
      icon: CreditCard,
      link: '/settings/card-payments',
      needs: 'manage',
      order: 20,
    },
  ],
};
