import { defineConfig } from '@playwright/test';
import { CHROMIUM } from './tools/chromium';

export default defineConfig({
  testDir: 'e2e',
  timeout: 150_000,
  retries: process.env.CI ? 1 : 0,
  expect: { timeout: 15_000 },
  workers: process.env.CI ? 2 : 1,
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Prague',
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    serviceWorkers: 'block',
    launchOptions: CHROMIUM,
  },
});
