import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { eventually } from '../programs';

/** Starts a server from PATH and waits until it is `ready`. Gives the function that ends it. */
export async function startProgram(
  command: string,
  args: string[],
  { ready, ...options }: SpawnOptions & { ready: () => Promise<unknown> },
): Promise<() => Promise<void>> {
  const child = spawn(command, args, options);
  await once(child, 'spawn');
  const ended = once(child, 'exit');
  const halt = async () => void (child.kill(), await ended);
  await eventually(ready, 120).catch(async error => {
    await halt();
    throw error;
  });
  return halt;
}
