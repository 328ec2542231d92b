import { planAllowsAnother } from '@haler/core';
import Building from 'lucide-react-native/icons/building';
import Landmark from 'lucide-react-native/icons/landmark';
import Palette from 'lucide-react-native/icons/palette';
import Percent from 'lucide-react-native/icons/percent';
import Plus from 'lucide-react-native/icons/plus';
import type { ScreenArea } from '../../navigation/screen-area';

declare module '../../navigation/screen-area' {
  interface Screens {
    Setup: undefined;
    CompanyDetails: undefined;
    CompanyTaxes: undefined;
    CompanyAccounts: undefined;
    CompanyLooks: undefined;
  }
}

const owners = { group: 'company', needs: 'manage' } as const;

export const companiesScreens: ScreenArea = {
  screens: {
    Setup: { path: '/setup', load: () => import('./SetupScreen'), withoutCompany: true },
    CompanyDetails: {
      path: '/settings/company',
      load: () => import('./DetailsScreen'),
      needs: 'manage',
    },
    CompanyTaxes: { path: '/settings/vat', load: () => import('./TaxesScreen'), needs: 'manage' },
    CompanyAccounts: {
      path: '/settings/accounts',
      load: () => import('./AccountsScreen'),
      needs: 'manage',
    },
    CompanyLooks: { path: '/settings/looks', load: () => import('./LooksScreen'), needs: 'manage' },
  },
  settings: [
    {
      ...owners,
      label: 'companies:details.title',
      hint: 'companies:details.hint',
      icon: Building,
      link: '/settings/company',
      order: 10,
    },
    {
      ...owners,
      label: 'companies:vat.title',
      hint: 'companies:vat.hint',
      icon: Percent,
      link: '/settings/vat',
      order: 20,
    },
    {
      ...owners,
      label: 'companies:accounts.title',
      hint: 'companies:accounts.hint',
      icon: Landmark,
      link: '/settings/accounts',
      order: 30,
    },
    {
      ...owners,
      group: 'documents',
      label: 'companies:looks.title',
      hint: 'companies:looks.hint',
      icon: Palette,
      link: '/settings/looks',
      order: 5,
    },
    {
      group: 'account',
      label: 'companies:setup.another',
      icon: Plus,
      link: '/setup',
      order: 800,
      when: ({ me }) =>
        planAllowsAnother(
          me.plan,
          'companies',
          me.companies.filter(one => one.role === 'owner').length,
        ),
    },
  ],
};
