// Two processes in one embedded database lose rows in silence. The lock is a listening socket:
// it dies with its owner, so a start after a kill is never refused, and it carries the operator's
// commands to the running server.
import { once } from 'node:events';
import { chmodSync, mkdirSync, realpathSync, rmSync, statSync } from 'node:fs';
import { connect, createServer, type Server, type Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { sha256 } from '../platform/secrets';

const LONGEST_SOCKET_PATH = 100;
const ABANDONED_MS = 5000;
const onWindows = process.platform === 'win32';

function socketPath(folder: string): string {
  const name = `haler-${sha256(folder).slice(0, 24)}`;
  if (onWindows) return `\\\\.\\pipe\\${name}`;
  const inside = join(folder, 'lock.sock');
  return Buffer.byteLength(inside) <= LONGEST_SOCKET_PATH ? inside : join(tmpdir(), `${name}.sock`);
}

const errorCode = (error: unknown) =>
  error instanceof Error && 'code' in error ? error.code : undefined;

async function reachOwner(path: string): Promise<Socket | null> {
  const socket = connect(path);
  try {
    await once(socket, 'connect');
    return socket;
  } catch (error) {
    if (errorCode(error) === 'ENOENT' || errorCode(error) === 'ECONNREFUSED') return null;
    throw error;
  }
}

/** Keeps two starts from both finding the old socket dead. Making a folder is atomic. */
async function takeTurn(path: string): Promise<void> {
  for (;;) {
    try {
      return mkdirSync(path);
    } catch (error) {
      if (errorCode(error) !== 'EEXIST') throw error;
      const since = statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? Date.now();
      if (Date.now() - since > ABANDONED_MS) rmSync(path, { recursive: true, force: true });
      await sleep(50);
    }
  }
}

/** Takes the lock of DATA_DIR, or connects to the process that has it. */
export async function lockData(dataDir: string): Promise<{ lock: Server } | { owner: Socket }> {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const folder = realpathSync(dataDir);
  const path = socketPath(folder);
  const turn = join(folder, 'locking');
  await takeTurn(turn);
  try {
    const owner = await reachOwner(path);
    if (owner) return { owner };
    if (!onWindows) rmSync(path, { force: true });
    const lock = createServer();
    await once(lock.listen(path), 'listening');
    if (!onWindows) chmodSync(path, 0o600);
    return { lock };
  } finally {
    rmSync(turn, { recursive: true, force: true });
  }
}
