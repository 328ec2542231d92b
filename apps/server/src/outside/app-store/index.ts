import { defineOutside } from '../../platform';

const system = (environment: string, setting: string, defaultUrl: string) =>
  defineOutside({
    name: `App Store (${environment})`,
    setting,
    defaultUrl,
    standIn: async ({ clock }) =>
      (await import('./stand-in')).createAppStoreStandIn(clock, environment),
  });

export const appStore = system('Production', 'APP_STORE_URL', 'https://api.storekit.apple.com');
export const appStoreSandbox = system(
  'Sandbox',
  'APP_STORE_SANDBOX_URL',
  'https://api.storekit-sandbox.apple.com',
);
