import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['packages/**/*.test.ts', 'apps/server/**/*.test.ts', 'tools/**/*.test.ts'],
    setupFiles: ['tools/seed-properties.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
