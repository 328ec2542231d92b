import type { Socket } from 'node:net';
import type { Environment, Platform } from '../platform';
import { readSettings } from '../platform/settings';
import { openHaler } from '../server';
import { answerCommands } from './control';
import { lockData } from './data-lock';

/** Opens the stored data, unless another process owns the embedded database. */
export async function openData(
  env: Environment,
): Promise<{ platform: Platform } | { owner: Socket }> {
  const { DATABASE_URL, DATA_DIR } = readSettings(env);
  if (DATABASE_URL) return { platform: await openHaler({ env }) };
  const locked = await lockData(DATA_DIR);
  if ('owner' in locked) return locked;
  const opening = openHaler({ env });
  answerCommands(locked.lock, opening);
  return { platform: await opening };
}
