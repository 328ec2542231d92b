import UserX from 'lucide-react-native/icons/user-x';
import type { ScreenArea } from '../../navigation/screen-area';

declare module '../../navigation/screen-area' {
  interface Screens {
    CloseAccount: undefined;
  }
}

const link = '/settings/close-account';

export const closingScreens: ScreenArea = {
  screens: {
    CloseAccount: { path: link, load: () => import('./CloseAccountScreen'), withoutCompany: true },
  },
  settings: [
    {
      group: 'account',
      label: 'closing:title',
      icon: UserX,
      tone: 'bad',
      link,
      withoutCompany: true,
      order: 950,
    },
  ],
};
