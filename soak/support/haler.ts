import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { companyRoutes } from '@haler/contract/companies';
import { documentRoutes } from '@haler/contract/documents';
import { onTestFinished } from 'vitest';
import { ROOT } from '../../apps/server/src/platform/paths';
import { ApiClient, ApiRefusal, TEST_ADDRESS, TEST_IBAN } from '../../apps/server/src/testing';
import { startTestMailServer } from '../../apps/server/src/testing/test-mail-server';
import { eventually, freePort } from '../../tools/programs';

export const execute = promisify(execFile);
const CLI = join(ROOT, 'dist/cli.js');

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'haler-soak-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true, maxRetries: 10 }));
  return folder;
}

export async function mailServer() {
  const mail = await startTestMailServer();
  onTestFinished(() => mail.close());
  return Object.assign(mail, { env: { SMTP_URL: mail.url, MAIL_FROM: 'haler@example.com' } });
}

/** The built server as a process of its own, on loopback and stand-ins. */
export async function halerProcess(settings = {}) {
  const env = {
    PATH: process.env.PATH,
    PORT: String(await freePort()),
    DATA_DIR: scratchFolder(),
    STAND_INS: '1',
    DEFAULT_PLAN: 'team',
    LOG_LEVEL: 'silent',
    DAILY_BACKUP: '0',
    REQUESTS_PER_MINUTE: '1000000',
    ...settings,
  };
  const url = `http://127.0.0.1:${env.PORT}`;
  let child;
  const haler = {
    url,
    env,
    running: () => child?.exitCode === null && child.signalCode === null,
    command: async (...args) =>
      (await execute(process.execPath, [CLI, ...args], { env })).stdout.trim(),
    async start() {
      child = spawn(process.execPath, [CLI, 'start'], {
        env,
        stdio: ['ignore', 'ignore', 'inherit'],
      });
      await eventually(async () => (await fetch(`${url}/healthz`)).ok, 120);
    },
    signal: name => child.kill(name),
    async stop(signal = 'SIGKILL') {
      if (!haler.running()) return null;
      child.kill(signal);
      return (await once(child, 'exit'))[0];
    },
    async owner(email = 'owner@example.com') {
      const token = await haler.command('token', email);
      const body = {
        name: 'Ateliér Vážka',
        ico: '12345679',
        dic: 'CZ12345679',
        vatPayer: true,
        address: TEST_ADDRESS,
        iban: TEST_IBAN,
      };
      return new ApiClient(
        url,
        token,
        (await new ApiClient(url, token).call(companyRoutes.create, { body })).id,
      );
    },
  };
  onTestFinished(() => haler.stop());
  return haler;
}

/** Repeats a call until it is answered, as the app does. A refusal is a failure. */
export async function persist(call) {
  const outcome = await eventually(
    () =>
      call().then(
        answer => ({ answer }),
        error =>
          error instanceof ApiRefusal && error.status < 500 ? { error } : Promise.reject(error),
      ),
    300,
  );
  if (outcome.error) throw outcome.error;
  return outcome.answer;
}

export async function allDocuments(owner) {
  const all = [];
  for (let cursor; cursor !== null;) {
    const page = await persist(() =>
      owner.call(documentRoutes.list, { query: { limit: 100, cursor } }),
    );
    all.push(...page.items);
    cursor = page.nextCursor;
  }
  return all;
}

/** The counters of the issued numbers, which must be 1, 2, 3… */
export const counters = documents =>
  documents
    .filter(one => one.number && !one.imported)
    .map(one => Number(one.number.slice(4)))
    .sort((a, b) => a - b);
export const oneTo = count => Array.from({ length: count }, (_, i) => i + 1);
