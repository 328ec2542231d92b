// Stands in for the phone's native modules. Everything above them is the app's own code.
jest.mock('../build-settings.json', () => ({ serverUrl: process.env.HALER_URL, bugsnagKey: '' }));

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('react-native-localize', () => require('react-native-localize/mock/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-keychain', () => {
  let entry = false;
  return {
    ACCESSIBLE: {},
    getGenericPassword: async () => entry,
    setGenericPassword: async (username, password) => (entry = { username, password }),
    resetGenericPassword: async () => (entry = false),
  };
});
jest.mock('react-native-vision-camera', () => ({
  Camera: () => null,
  useCameraDevice: () => ({ id: 'back' }),
  useCameraPermission: jest.fn(() => ({ hasPermission: true })),
  usePhotoOutput: () => ({}),
}));
jest.mock('@react-native-voice/voice', () => ({
  start: jest.fn(),
  stop: jest.fn(),
  destroy: jest.fn(),
}));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  requestAuthorization: jest.fn(),
  watchPosition: jest.fn(),
  clearWatch: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({ types: {}, pick: jest.fn() }));
jest.mock('react-native-blob-util', () => ({ fs: { dirs: {}, exists: async () => false } }));
jest.mock('react-native-app-auth', () => ({ authorize: jest.fn() }));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-pdf', () => () => null);
jest.mock('@bugsnag/react-native', () => ({}));

// A phone's XMLHttpRequest is native too, so axios takes Node's fetch here.
require('axios').defaults.adapter = 'fetch';

// Real answers arrive whenever they like, so they cannot all be wrapped in act().
const EXPECTED =
  /not wrapped in act|InteractionManager has been deprecated|Middleware took|^\[bugsnag]/;
for (const level of ['error', 'warn', 'debug']) {
  const log = console[level];
  console[level] = (first, ...rest) => EXPECTED.test(first) || log(first, ...rest);
}
