const path = require('node:path');

const SHIPPED_AS_SOURCE = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@notifee',
  '@bugsnag',
  'lucide-react-native',
  'gifted-charts-core',
  'uuid',
  'immer',
  'react-redux',
  '@reduxjs',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/jest'],
  testTimeout: 120_000,
  globalSetup: '<rootDir>/jest/start-server.js',
  globalTeardown: '<rootDir>/jest/stop-server.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/jest/device.js'],
  transform: {
    '\\.(m?js|tsx?)$': ['babel-jest', { configFile: path.join(__dirname, 'babel.config.js') }],
  },
  transformIgnorePatterns: [`node_modules/(?!(${SHIPPED_AS_SOURCE.join('|')}))`],
};
