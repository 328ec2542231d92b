import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ScreenArea } from '../../navigation/screen-area';

declare module '../../navigation/screen-area' {
  interface Screens {
    Bot: undefined;
  }
}

export const botScreens: ScreenArea = {
  screens: { Bot: { path: '/bot', load: () => import('./BotScreen') } },
  drawer: [{ label: 'bot:title', icon: MessageCircle, link: '/bot', order: 50 }],
  overview: [{ load: () => import('../../components/bot/BotCard'), needs: 'write', order: 50 }],
};
