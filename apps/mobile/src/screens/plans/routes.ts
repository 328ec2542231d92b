import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ScreenArea } from '../../navigation/screen-area';

declare module '../../navigation/screen-area' {
  interface Screens {
    Plan: undefined;
  }
}

const link = '/settings/plan';

export const plansScreens: ScreenArea = {
  screens: { Plan: { path: link, load: () => import('./PlanScreen') } },
  settings: [
    {
      group: 'account',
      label: 'plans:title',
      hint: 'plans:hint',
      icon: Sparkles,
      link,
      needs: 'write',
      order: 10,
    },
  ],
};
