import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import type { ScreenArea } from '../../navigation/screen-area';

declare module '../../navigation/screen-area' {
  interface Screens {
    Orders: undefined;
    Shop: undefined;
  }
}

export const ordersScreens: ScreenArea = {
  screens: {
    Orders: { path: '/orders', load: () => import('./OrdersScreen') },
    Shop: { path: '/orders/shop', load: () => import('./ShopScreen'), needs: 'manage' },
  },
  drawer: [{ label: 'orders:title', icon: ShoppingCart, link: '/orders', order: 63 }],
};
