import Inbox from 'lucide-react-native/icons/inbox';
import type { ScreenArea } from '../../navigation/screen-area';

declare module '../../navigation/screen-area' {
  interface Screens {
    DataBox: undefined;
    DataBoxSettings: undefined;
    UploadLetter: undefined;
    Letter: { id: string };
    LetterReply: { id: string };
  }
}

export const dataBoxScreens: ScreenArea = {
  screens: {
    DataBox: {
      path: '/data-box',
      load: () => import('./InboxScreen'),
      tab: { label: 'dataBox:title', icon: Inbox, order: 40 },
    },
    DataBoxSettings: {
      path: '/data-box/settings',
      load: () => import('./DataBoxSettingsScreen'),
      needs: 'manage',
    },
    UploadLetter: {
      path: '/data-box/upload',
      load: () => import('./UploadLetterScreen'),
      form: true,
      needs: 'write',
    },
    Letter: { path: '/data-box/:id', load: () => import('./LetterScreen'), offline: true },
    LetterReply: {
      path: '/data-box/:id/reply',
      load: () => import('./ReplyScreen'),
      form: true,
      needs: 'write',
    },
  },
  settings: [
    {
      group: 'connections',
      label: 'dataBox:title',
      icon: Inbox,
      link: '/data-box/settings',
      order: 20,
      needs: 'manage',
    },
  ],
};
