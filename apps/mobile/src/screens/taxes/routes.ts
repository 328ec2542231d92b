import type { FormKey } from '@haler/contract/taxes';
import Calculator from 'lucide-react-native/icons/calculator';
import type { ScreenArea } from '../../navigation/screen-area';

declare module '../../navigation/screen-area' {
  interface Screens {
    Taxes: undefined;
    TaxProfile: { year?: string } | undefined;
    TaxForm: FormKey;
    TaxSources: FormKey & { line: string };
  }
}

export const taxesScreens: ScreenArea = {
  screens: {
    Taxes: { path: '/taxes', load: () => import('./TaxesScreen') },
    TaxProfile: {
      path: '/taxes/profile',
      load: () => import('./ProfileScreen'),
      form: true,
      needs: 'write',
    },
    TaxForm: { path: '/taxes/form', load: () => import('./FormScreen') },
    TaxSources: { path: '/taxes/sources', load: () => import('./SourcesScreen') },
  },
  drawer: [{ label: 'taxes:title', icon: Calculator, link: '/taxes', order: 30 }],
};
