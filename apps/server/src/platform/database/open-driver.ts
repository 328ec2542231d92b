import { resolve } from 'node:path';
import type { Logger } from 'pino';
import type { Settings } from '../settings';
import type { Driver } from './database';

/** Whoever opens the embedded database must hold the lock of DATA_DIR first. */
export async function openDriver(
  { DATABASE_URL, DATA_DIR }: Settings,
  log: Logger,
): Promise<Driver> {
  if (DATABASE_URL) return (await import('./postgres')).openPostgres(DATABASE_URL, log);
  return (await import('./embedded')).openEmbedded(resolve(DATA_DIR, 'database'));
}
