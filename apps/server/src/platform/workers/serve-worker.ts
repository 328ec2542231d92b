export type WorkerTasks = Record<string, (input: never) => unknown>;

export interface WorkerCall {
  task: string;
  input: unknown;
}

export type WorkerReply = { output: unknown } | { error: string };

/** The whole of a `<name>.worker.ts`: `serveWorker(tasks)`. Give refusals as values, not throws. */
export function serveWorker(tasks: WorkerTasks): void {
  const answer = async ({ task, input }: WorkerCall): Promise<WorkerReply> => {
    try {
      return { output: await tasks[task]?.(input as never) };
    } catch (error) {
      return { error: error instanceof Error ? (error.stack ?? error.message) : String(error) };
    }
  };
  process.on(
    'message',
    (call: WorkerCall) => void answer(call).then(reply => process.send?.(reply)),
  );
  // Both mean that the server has gone.
  process.on('disconnect', () => process.exit()).on('error', () => process.exit());
}
