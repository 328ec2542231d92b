import BookOpen from 'lucide-react-native/icons/book-open';
import type { ScreenArea } from '../../navigation/screen-area';

declare module '../../navigation/screen-area' {
  interface Screens {
    Ledger: undefined;
    LedgerStatement: { report: string };
    LedgerJournal: { account?: string; period?: string } | undefined;
    LedgerChart: undefined;
    LedgerEntry: { opening?: 'yes' } | undefined;
  }
}

export const ledgerScreens: ScreenArea = {
  screens: {
    Ledger: { path: '/ledger', load: () => import('./LedgerScreen') },
    LedgerStatement: {
      path: '/ledger/statements/:report',
      load: () => import('./StatementScreen'),
    },
    LedgerJournal: { path: '/ledger/journal', load: () => import('./JournalScreen') },
    LedgerChart: { path: '/ledger/chart', load: () => import('./ChartScreen') },
    LedgerEntry: {
      path: '/ledger/entry',
      load: () => import('./EntryScreen'),
      form: true,
      needs: 'write',
    },
  },
  drawer: [{ label: 'ledger:title', icon: BookOpen, link: '/ledger', order: 60 }],
};
