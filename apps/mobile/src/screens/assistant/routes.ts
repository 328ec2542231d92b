import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ScreenArea } from '../../navigation/screen-area';

declare module '../../navigation/screen-area' {
  interface Screens {
    Assistant: undefined;
  }
}

export const assistantScreens: ScreenArea = {
  screens: {
    Assistant: {
      path: '/settings/assistant',
      load: () => import('./AssistantScreen'),
      needs: 'write',
    },
  },
  settings: [
    {
      group: 'connections',
      label: 'assistant:title',
      hint: 'assistant:hint',
      icon: Sparkles,
      link: '/settings/assistant',
      order: 60,
      needs: 'write',
    },
  ],
};
