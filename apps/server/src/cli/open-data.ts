import type { Socket } from 'node:net';
import type { Area, Environment, Platform } from '../platform';
import { readSettings } from '../platform/settings';
import { answerCommands } from './control';
import { lockData } from './data-lock';

/** Opens the stored data, unless another process owns the embedded database. */
export async function openData(
  env: Environment,
  areas: readonly Area[],
): Promise<{ platform: Platform } | { owner: Socket }> {
  const { DATABASE_URL, DATA_DIR } = readSettings(env);
  const open = async () => (await import('../platform/platform')).openPlatform({ env, areas });
  if (DATABASE_URL) return { platform: await open() };
  const locked = await lockData(DATA_DIR);
  if ('owner' in locked) return locked;
  const opening = open();
  answerCommands(locked.lock, opening);
  return { platform: await opening };
}
