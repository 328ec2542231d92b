import Package from 'lucide-react-native/icons/package';
import type { ScreenArea } from '../../navigation/screen-area';

declare module '../../navigation/screen-area' {
  interface Screens {
    Stock: undefined;
    StockItem: { id: string };
  }
}

export const stockScreens: ScreenArea = {
  screens: {
    Stock: { path: '/stock', load: () => import('./StockScreen') },
    StockItem: { path: '/stock/items/:id', load: () => import('./StockItemScreen') },
  },
  drawer: [{ label: 'stock:title', icon: Package, link: '/stock', order: 62 }],
};
