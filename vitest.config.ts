import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['packages/**/*.test.ts', 'apps/server/**/*.test.ts', 'tools/**/*.test.ts'],
    setupFiles: ['tools/seed-properties.ts'],
    // Loading the server anew for each file would take longer than the tests.
    isolate: false,
    testTimeout: 180_000,
    hookTimeout: 180_000,
  },
});
