// A strip of text is too small a job to share among threads, so each thread reads strips of its own.
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { parentPort, Worker, workerData } from 'node:worker_threads';
import pLimit from 'p-limit';
import { openNetwork, type Network } from './network';

/** Each holds a copy of the network. Of four cores, one is left for the API. */
export const NETWORK_THREADS = Math.min(3, availableParallelism());

/** The whole of a thread's program. An error ends the thread, and fails the job that it had. */
export async function serveNetwork(): Promise<void> {
  const network = await openNetwork(workerData as string);
  parentPort?.on('message', (job: Parameters<Network>) => {
    void network(...job).then(result => parentPort?.postMessage(result));
  });
}

/** `program` calls `serveNetwork`. Idle threads keep no process alive. */
export function openOnThreads(path: string, program: string): Network {
  const spawn = () => new Worker(program, { execArgv: [], workerData: path });
  const idle = Array.from({ length: NETWORK_THREADS }, spawn);
  for (const thread of idle) thread.unref();
  const queue = pLimit(NETWORK_THREADS);
  return (...job) =>
    queue(async () => {
      const thread = idle.pop() ?? spawn();
      thread.ref();
      thread.postMessage(job, [job[0].buffer]);
      const [result] = (await once(thread, 'message')) as [Awaited<ReturnType<Network>>];
      thread.unref();
      idle.push(thread);
      return result;
    });
}
