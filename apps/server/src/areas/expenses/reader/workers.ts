import type { ErrorCode } from '@haler/contract';
import { MAX_PAPER_MEGAPIXELS, MAX_PAPER_PAGES, type PaperFault } from '@haler/formats/paper';
import type { ReceiptContext } from '@haler/reading/receipt';
import { AppError, WorkerClient, WorkerStopped } from '../../../platform';
import type { Outcome, PaperTasks } from './papers.worker';

type Worker = WorkerClient<PaperTasks>;

export const RECEIPT_IDLE_SECONDS = 60;

// Three processes of one program, so that a long letter delays no receipt, and OCR no picture.
export const receiptWorker: Worker = new WorkerClient('papers', {
  timeoutSeconds: 60,
  idleSeconds: RECEIPT_IDLE_SECONDS,
});
const letterWorker: Worker = new WorkerClient('papers', { timeoutSeconds: 300, idleSeconds: 10 });
const quickWorker: Worker = new WorkerClient('papers', { timeoutSeconds: 20, idleSeconds: 30 });

/** Each waiting call holds its file in memory. */
const LONGEST_QUEUE = 12;

const ERRORS: Record<PaperFault, ErrorCode> = {
  unsupported: 'paper_unsupported',
  broken: 'paper_broken',
  encrypted: 'paper_encrypted',
  tooLarge: 'paper_too_large',
};

async function ask<T>(worker: Worker, call: (worker: Worker) => Promise<Outcome<T>>): Promise<T> {
  if (worker.waiting >= LONGEST_QUEUE) throw new AppError('reader_busy');
  const outcome = await call(worker).catch((error: unknown) => {
    throw error instanceof WorkerStopped ? new AppError('reader_busy') : error;
  });
  if ('value' in outcome) return outcome.value;
  throw new AppError(ERRORS[outcome.fault], {
    megapixels: MAX_PAPER_MEGAPIXELS,
    pages: MAX_PAPER_PAGES,
  });
}

// Each refuses with a `paper_*` or `reader_busy` error. Call them outside a transaction.

/** The fields of a receipt or invoice. It counts no reading and asks no register. */
export const readReceiptFile = (bytes: Uint8Array, context: ReceiptContext) =>
  ask(receiptWorker, worker => worker.call('receipt', { bytes, ...context }));

/** The text of a PDF or picture, with Czech diacritics. A scan takes seconds a page. */
export const readFileText = (bytes: Uint8Array) =>
  ask(letterWorker, worker => worker.call('text', bytes));

export const drawFile = (bytes: Uint8Array) =>
  ask(quickWorker, worker => worker.call('picture', bytes));
