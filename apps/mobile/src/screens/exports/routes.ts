import Upload from 'lucide-react-native/icons/upload';
import type { ScreenArea } from '../../navigation/screen-area';

declare module '../../navigation/screen-area' {
  interface Screens {
    /** A list passes the period that it shows. */
    Export: { from?: string; to?: string } | undefined;
  }
}

export const exportsScreens: ScreenArea = {
  screens: { Export: { path: '/settings/export', load: () => import('./ExportScreen') } },
  settings: [
    {
      group: 'data',
      label: 'exports:title',
      hint: 'exports:hint',
      icon: Upload,
      link: '/settings/export',
      order: 20,
    },
  ],
};
