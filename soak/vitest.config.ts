import { defineConfig } from 'vitest/config';
import { BaseSequencer, type TestSpecification } from 'vitest/node';

class ByName extends BaseSequencer {
  override async sort(files: TestSpecification[]) {
    return files.sort((a, b) => (a.moduleId < b.moduleId ? -1 : 1));
  }
}

export default defineConfig({
  test: {
    include: ['soak/*.test.ts'],
    setupFiles: ['tools/seed-properties.ts'],
    fileParallelism: false,
    sequence: { sequencer: ByName },
    testTimeout: 30 * 60_000,
    hookTimeout: 5 * 60_000,
  },
});
