import Mail from 'lucide-react-native/icons/mail';
import type { ScreenArea } from '../../navigation/screen-area';

declare module '../../navigation/screen-area' {
  interface Screens {
    SendDocument: { id: string; kind?: 'reminder' };
    MailSettings: undefined;
  }
}

export const deliveryScreens: ScreenArea = {
  screens: {
    SendDocument: {
      path: '/documents/:id/send',
      load: () => import('./SendScreen'),
      form: true,
      needs: 'write',
      offline: true,
    },
    MailSettings: {
      path: '/settings/mail',
      load: () => import('./MailSettingsScreen'),
      needs: 'manage',
    },
  },
  settings: [
    {
      group: 'documents',
      label: 'delivery:settings.title',
      icon: Mail,
      link: '/settings/mail',
      needs: 'manage',
      order: 40,
    },
  ],
};
