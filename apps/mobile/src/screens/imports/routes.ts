import Download from 'lucide-react-native/icons/download';
import type { ScreenArea } from '../../navigation/screen-area';

declare module '../../navigation/screen-area' {
  interface Screens {
    Imports: undefined;
    Import: { id: string };
    ImportColumns: { id: string; sheet: string };
  }
}

export const importsScreens: ScreenArea = {
  screens: {
    Imports: { path: '/settings/import', load: () => import('./ImportsScreen'), needs: 'write' },
    Import: { path: '/settings/import/:id', load: () => import('./ImportScreen'), needs: 'write' },
    ImportColumns: {
      path: '/settings/import/:id/columns',
      load: () => import('./ImportColumnsScreen'),
      form: true,
      needs: 'write',
    },
  },
  settings: [
    {
      group: 'data',
      label: 'imports:title',
      hint: 'imports:hint',
      icon: Download,
      link: '/settings/import',
      order: 10,
      needs: 'write',
    },
  ],
};
