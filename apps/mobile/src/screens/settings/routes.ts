import Settings from 'lucide-react-native/icons/settings';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ScreenArea } from '../../navigation/screen-area';

declare module '../../navigation/screen-area' {
  interface Screens {
    Settings: undefined;
    Devices: undefined;
  }
}

export const settingsScreens: ScreenArea = {
  screens: {
    Settings: {
      path: '/settings',
      load: () => import('./SettingsScreen'),
      withoutCompany: true,
      offline: true,
    },
    Devices: {
      path: '/settings/devices',
      load: () => import('./DevicesScreen'),
      withoutCompany: true,
    },
  },
  drawer: [{ label: 'settings:title', icon: Settings, link: '/settings', order: 1000 }],
  settings: [
    {
      group: 'account',
      label: 'settings:devices.title',
      icon: Smartphone,
      link: '/settings/devices',
      order: 900,
    },
  ],
};
