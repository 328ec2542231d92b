import { PaperError, type PaperFault } from '@haler/formats/paper';
import type { ReceiptContext } from '@haler/reading/receipt';
import sharp from 'sharp';
import { serveWorker } from '../../../platform/workers/serve-worker';
import { readPaper } from './read-paper';
import { drawPaper, readText } from './read-text';

export type Outcome<T> = { value: T } | { fault: PaperFault };

const withFaultsAsValues =
  <Input, Output>(task: (input: Input) => Promise<Output>) =>
  (input: Input): Promise<Outcome<Output>> =>
    task(input).then(
      value => ({ value }),
      (error: unknown) =>
        error instanceof PaperError ? { fault: error.reason } : Promise.reject(error),
    );

const tasks = {
  receipt: withFaultsAsValues(({ bytes, ...context }: ReceiptContext & { bytes: Uint8Array }) =>
    readPaper(bytes, context),
  ),
  text: withFaultsAsValues(readText),
  picture: withFaultsAsValues(drawPaper),
};
export type PaperTasks = typeof tasks;

// No picture is seen twice, and the other cores belong to the API.
sharp.cache(false);
sharp.concurrency(1);
serveWorker(tasks);
