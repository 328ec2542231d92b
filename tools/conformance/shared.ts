import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { ROOT } from '../../apps/server/src/platform/paths';

/** A path among the outside checks and reference files, which lie beside the checkout. */
export const shared = (path: string) => resolve(ROOT, '../shared', path);

/** Runs a program from the project's root, and throws unless it succeeds. */
export async function run(command: string, ...args: string[]): Promise<void> {
  const [code] = (await once(spawn(command, args, { cwd: ROOT, stdio: 'inherit' }), 'exit')) as [
    number | null,
  ];
  if (code !== 0) throw new Error(`${[command, ...args].join(' ')} ended with ${code}`);
}

export const score = (...args: string[]) => run('node', shared('checks/score.mjs'), ...args);
