import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { setPriority } from 'node:os';
import pLimit from 'p-limit';
import { workerPath } from '../paths';
import type { WorkerReply, WorkerTasks } from './serve-worker';

// Lower still, and a busy server would starve it past its time limit.
const NICENESS = 5;

type Output<Task extends WorkerTasks[string]> = Awaited<ReturnType<Task>>;

/** The worker was killed for taking too long, or died. */
export class WorkerStopped extends Error {}

/**
 * Runs the tasks of `<name>.worker.ts` one at a time, in a process of low priority. A process,
 * unlike a thread, gives all its memory back when idle and cannot crash the server.
 */
export class WorkerClient<Tasks extends WorkerTasks> {
  readonly #queue = pLimit(1);
  #child?: ChildProcess;
  #idle?: NodeJS.Timeout;

  constructor(
    private readonly name: string,
    private readonly limits: { timeoutSeconds: number; idleSeconds: number },
  ) {}

  get pid(): number | undefined {
    return this.#child?.pid;
  }

  /** Calls not yet answered, for refusing more when the queue is long. */
  get waiting(): number {
    return this.#queue.activeCount + this.#queue.pendingCount;
  }

  call<Task extends keyof Tasks & string>(
    task: Task,
    input: Parameters<Tasks[Task]>[0],
  ): Promise<Output<Tasks[Task]>> {
    return this.#queue(async () => {
      clearTimeout(this.#idle);
      const child = (this.#child ??= this.#spawn());
      const settled = new AbortController();
      const deadline = setTimeout(() => this.stop(), this.limits.timeoutSeconds * 1000);
      try {
        child.send({ task, input });
        const [reply] = (await Promise.race([
          once(child, 'message', settled),
          once(child, 'exit', settled).then(() => Promise.reject(new WorkerStopped(this.name))),
        ])) as [WorkerReply];
        if ('error' in reply) throw new Error(reply.error);
        return reply.output as never;
      } finally {
        settled.abort();
        clearTimeout(deadline);
        this.#idle = setTimeout(() => this.stop(), this.limits.idleSeconds * 1000).unref();
      }
    });
  }

  stop(): void {
    this.#child?.kill('SIGKILL');
    this.#child = undefined;
  }

  #spawn(): ChildProcess {
    const child = fork(workerPath(this.name), {
      serialization: 'advanced',
      execArgv: [],
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    });
    if (child.pid) setPriority(child.pid, NICENESS);
    child.on('error', () => child.kill('SIGKILL'));
    child.on('exit', () => {
      if (this.#child === child) this.#child = undefined;
    });
    // An idle worker must not keep the server from ending; a call's deadline keeps it alive.
    child.unref();
    child.channel?.unref();
    return child;
  }
}
