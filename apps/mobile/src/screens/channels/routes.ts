import Link2 from 'lucide-react-native/icons/link-2';
import type { ScreenArea } from '../../navigation/screen-area';

declare module '../../navigation/screen-area' {
  interface Screens {
    LinkedChats: undefined;
  }
}

export const channelsScreens: ScreenArea = {
  screens: { LinkedChats: { path: '/settings/chats', load: () => import('./LinkedChatsScreen') } },
  settings: [
    {
      group: 'connections',
      label: 'channels:title',
      hint: 'channels:hint',
      icon: Link2,
      link: '/settings/chats',
      order: 5,
    },
  ],
};
