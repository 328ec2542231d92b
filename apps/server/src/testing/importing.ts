import { importRoutes, type ImportChoices, type RecordState } from '@haler/contract/imports';
import type { CallOptions } from './api-client';
import type { TestUser } from './test-server';

type Files = NonNullable<CallOptions<typeof importRoutes.upload>['files']>;

/** Uploads files as the app does, and gives their preview with the steps that follow it. */
export async function previewImport(
  owner: TestUser,
  files: Files,
  choices?: Partial<ImportChoices>,
) {
  const params = { importId: (await owner.call(importRoutes.upload, { files })).id };
  async function settled() {
    await (await owner.scope()).platform.jobs.drain();
    return owner.call(importRoutes.get, { params });
  }
  if (choices) await owner.call(importRoutes.choose, { params, body: choices });
  const preview = await settled();
  return {
    ...preview,
    params,
    settled,
    records: async (state: RecordState | 'toCheck') =>
      (await owner.call(importRoutes.records, { params, query: { state, limit: 100 } })).items,
    async run() {
      await owner.call(importRoutes.start, { params, body: { version: preview.version } });
      return settled();
    },
  };
}
