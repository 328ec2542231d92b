import type { ScreenArea } from '../../navigation/screen-area';

declare module '../../navigation/screen-area' {
  interface Screens {
    RegisterChange: { id: string };
  }
}

export const registerScreens: ScreenArea = {
  screens: {
    RegisterChange: { path: '/register/changes/:id', load: () => import('./RegisterChangeScreen') },
  },
};
