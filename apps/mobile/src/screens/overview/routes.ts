import House from 'lucide-react-native/icons/house';
import type { ScreenArea } from '../../navigation/screen-area';

export const overviewScreens: ScreenArea = {
  screens: {
    Overview: {
      path: '/',
      load: () => import('./OverviewScreen'),
      tab: { label: 'overview:title', icon: House, order: 10 },
    },
  },
};
