import { readUpload, type ImportChoices } from '@haler/formats/importing';
import { serveWorker } from '../../platform/workers/serve-worker';

const tasks = {
  read: ({ name, bytes, choices }: { name: string; bytes: Uint8Array; choices: ImportChoices }) =>
    readUpload(name, bytes, choices),
};
export type ImportingTasks = typeof tasks;

serveWorker(tasks);
