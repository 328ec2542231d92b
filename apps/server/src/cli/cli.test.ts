import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { accountRoutes } from '@haler/contract/account';
import { afterAll, expect, test, vi } from 'vitest';
import { Database } from '../platform/database/database';
import { openEmbedded } from '../platform/database/embedded';
import { ROOT } from '../platform/paths';
import { ApiClient } from '../testing';

const DATA_DIR = fs.mkdtempSync(join(tmpdir(), 'haler-cli-'));
const env = { PATH: process.env.PATH, DATA_DIR, PORT: '0', STAND_INS: '1', LOG_LEVEL: 'error' };
const CLI = join(ROOT, 'dist/cli.js');
const children = [];
afterAll(() => {
  for (const child of children) child.kill('SIGKILL');
  fs.rmSync(DATA_DIR, { recursive: true, force: true, maxRetries: 5 });
});

const haler = async (...args) =>
  (await promisify(execFile)(process.execPath, [CLI, ...args], { env })).stdout.trim();

async function start() {
  const child = spawn(process.execPath, [CLI, 'start'], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  children.push(child);
  const [line] = await once(createInterface(child.stdout), 'line');
  return { child, url: /http\S+/.exec(line)[0] };
}

test(
  'one process owns the data, commands go through it, and a kill loses nothing',
  { timeout: 180_000 },
  async () => {
    const early = await haler('token', 'early@example.com');
    const first = await start();
    await expect(haler('start')).rejects.toThrow('Another Haler process');
    const late = await haler('token', 'late@example.com');
    first.child.kill('SIGKILL');
    await once(first.child, 'exit');

    const { child, url } = await start();
    const emails = [early, late].map(
      async token => (await new ApiClient(url, token).call(accountRoutes.getMe)).email,
    );
    expect(await Promise.all(emails)).toEqual(['early@example.com', 'late@example.com']);
    child.kill('SIGTERM');
    expect(await once(child, 'exit')).toEqual([0, null]);
  },
);

test('each commit of the embedded database reaches the disk', async () => {
  const db = new Database(await openEmbedded(join(DATA_DIR, 'database')));
  await db.query('create table synced (n int)');
  const fsync = vi.spyOn(createRequire(import.meta.url)('node:fs'), 'fsyncSync');
  for (let i = 0; i < 5; i++) await db.query('insert into synced values (1)');
  expect(fsync.mock.calls.length).toBeGreaterThanOrEqual(5);
  await db.close();
});
