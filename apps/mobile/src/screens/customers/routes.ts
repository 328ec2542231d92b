import Users from 'lucide-react-native/icons/users';
import type { ScreenArea } from '../../navigation/screen-area';

declare module '../../navigation/screen-area' {
  interface Screens {
    Customers: undefined;
    Customer: { id: string };
    NewCustomer: { search?: string } | undefined;
    EditCustomer: { id: string };
  }
}

export const customersScreens: ScreenArea = {
  screens: {
    Customers: { path: '/customers', load: () => import('./CustomersScreen'), offline: true },
    NewCustomer: {
      path: '/customers/new',
      load: () => import('./NewCustomerScreen'),
      form: true,
      needs: 'write',
      offline: true,
    },
    Customer: { path: '/customers/:id', load: () => import('./CustomerScreen'), offline: true },
    EditCustomer: {
      path: '/customers/:id/edit',
      load: () => import('./EditCustomerScreen'),
      form: true,
      needs: 'write',
      offline: true,
    },
  },
  drawer: [{ label: 'customers:title', icon: Users, link: '/customers', order: 10 }],
};
