import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ScreenArea } from '../../navigation/screen-area';

declare module '../../navigation/screen-area' {
  interface Screens {
    Expenses: undefined;
    NewExpense: undefined;
    Expense: { id: string };
    CorrectExpense: { id: string };
    ExpenseOriginal: { fileId: string };
  }
}

export const expensesScreens: ScreenArea = {
  screens: {
    Expenses: {
      path: '/expenses',
      load: () => import('./ExpensesScreen'),
      tab: { label: 'expenses:title', icon: ReceiptText, order: 30 },
    },
    NewExpense: {
      path: '/expenses/new',
      load: () => import('./NewExpenseScreen'),
      form: true,
      needs: 'write',
    },
    Expense: { path: '/expenses/:id', load: () => import('./ExpenseScreen'), offline: true },
    CorrectExpense: {
      path: '/expenses/:id/edit',
      load: () => import('./CorrectExpenseScreen'),
      form: true,
      needs: 'write',
    },
    ExpenseOriginal: { path: '/expenses/original/:fileId', load: () => import('./OriginalScreen') },
  },
  add: [
    {
      label: 'expenses:expense',
      icon: ReceiptText,
      tone: 'warning',
      link: '/expenses/new',
      order: 50,
    },
  ],
};
