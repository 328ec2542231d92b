import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

const MIGRATIONS = 'apps/server/migrations';

// This file runs from the source tree in tests and from `dist` otherwise.
function findRoot(folder: string): string {
  if (existsSync(join(folder, MIGRATIONS))) return folder;
  if (dirname(folder) === folder) throw new Error('The installation is incomplete');
  return findRoot(dirname(folder));
}

export const ROOT = findRoot(dirname(fileURLToPath(import.meta.url)));
export const MIGRATIONS_DIR = join(ROOT, MIGRATIONS);
export const WEB_DIR = join(ROOT, 'dist/web');
export const workerPath = (name: string) => join(ROOT, 'dist', `${name}.worker.js`);
