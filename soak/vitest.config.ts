import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['soak/*.test.ts'],
    setupFiles: ['tools/seed-properties.ts'],
    fileParallelism: false,
    testTimeout: 30 * 60_000,
    hookTimeout: 5 * 60_000,
  },
});
