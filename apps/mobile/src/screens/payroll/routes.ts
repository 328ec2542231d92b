import Wallet from 'lucide-react-native/icons/wallet';
import type { ScreenArea } from '../../navigation/screen-area';

declare module '../../navigation/screen-area' {
  interface Screens {
    Payroll: undefined;
    PayrollRun: { id: string };
    Employee: { id?: string } | undefined;
  }
}

export const payrollScreens: ScreenArea = {
  screens: {
    Payroll: { path: '/payroll', load: () => import('./PayrollScreen') },
    PayrollRun: { path: '/payroll/runs/:id', load: () => import('./RunScreen') },
    Employee: {
      path: '/payroll/employee',
      load: () => import('./EmployeeScreen'),
      form: true,
      needs: 'manage',
    },
  },
  drawer: [{ label: 'payroll:title', icon: Wallet, link: '/payroll', order: 61, needs: 'readPay' }],
};
