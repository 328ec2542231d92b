import type { ScreenArea } from '../../navigation/screen-area';

declare module '../../navigation/screen-area' {
  interface Screens {
    SalesRecords: undefined;
  }
}

export const salesRecordsScreens: ScreenArea = {
  screens: { SalesRecords: { path: '/sales-records', load: () => import('./SalesRecordsScreen') } },
};
