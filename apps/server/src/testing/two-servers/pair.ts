// Turns a test's server into two: itself, and a process that shares only PostgreSQL, the S3 store,
// the mail server and the stand-ins with it. Requests alternate, and both take jobs.
import { fork, type ChildProcess } from 'node:child_process';
import { randomUUID, type KeyObject } from 'node:crypto';
import { appendFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import type { OutsideSystem, Platform, StandIn } from '../../platform';
import { startBalancer } from './balancer';
import { openChannel } from './channel';
import type { SecondServer } from './second-server';
import { addedByTest, eventName, readSteering, testListeners } from './steering';

const at = (path: string) => fileURLToPath(new URL(path, import.meta.url));
/** Enough for either process to get the first job in turn. */
const HEAD_START_MS = 20;
/** An even SEED swaps every turn. */
const OPENER = Number(process.env.SEED ?? 1) % 2;

async function findSystem(name: string): Promise<OutsideSystem> {
  const folder = at('../../outside');
  for (const path of readdirSync(folder, { recursive: true, encoding: 'utf8' })) {
    if (!/[\\/](index|client)\.ts$/.test(path)) continue;
    const exported = (await import(join(folder, path))) as Record<string, Partial<OutsideSystem>>;
    const system = Object.values(exported).find(one => one.standIn && one.name === name);
    if (system) return system as OutsideSystem;
  }
  throw new Error(`No outside system is named ${name}`);
}

interface StoreKeys extends StandIn {
  key?: { privateKey: KeyObject };
  account?: { privateKey: KeyObject };
  chain?: { root: string };
}

const asText = (holder?: { privateKey: KeyObject }) =>
  holder && { ...holder, privateKey: holder.privateKey.export({ type: 'pkcs8', format: 'pem' }) };

const offeredBy = (platform: Platform) => ({
  async heard({ name, payloads }: { name: string; payloads: never[] }) {
    for (const listener of testListeners(platform))
      if (eventName(listener) === name) await listener.listen(undefined as never, payloads);
  },
  /** Its address, and the made-up store keys that the server reads from it. */
  async standIn(name: string) {
    const { url, system } = await platform.outside.standIn(await findSystem(name));
    const { key, chain, account } = system as StoreKeys;
    return { url, key: asText(key), account: asText(account), root: chain?.root };
  },
});
export type FirstServer = ReturnType<typeof offeredBy>;

/** Loading the server takes longer than most test files, so a process serves one after another. */
const idle: ChildProcess[] = [];

/** `tallyFile` gets a line of how much each process did. */
export async function preparePair(tallyFile: string) {
  const child = idle.pop() ?? fork(at('second-server.ts'), { execArgv: ['--import', 'tsx'] });
  const tally = { first: 0, second: 0 };
  let pick: () => Promise<string>;
  let closeSecond: () => Promise<object>;
  const balancer = await startBalancer(() => pick());
  const { S3_URL, S3_ACCESS_KEY, S3_SECRET_KEY } = process.env;

  async function begin(platform: Platform): Promise<void> {
    const { env, jobs, urls } = platform;
    const ask = openChannel<SecondServer>(child, offeredBy(platform));
    const steerSecond = async () => ask('steer', await readSteering(platform));
    const second = await ask('start', {
      ...env,
      DATA_DIR: `${env.DATA_DIR}/second`,
      SECRET_KEY: (await readSteering(platform)).secretKey,
    });
    closeSecond = () => ask('close', undefined);
    pick = async () => {
      const turn = (OPENER + tally.first + tally.second) % 2 ? 'first' : 'second';
      tally[turn]++;
      if (turn === 'first') return urls.local;
      await steerSecond();
      return second;
    };

    let rounds = OPENER;
    async function onBoth(here: () => Promise<void>, there: () => Promise<void>) {
      if (addedByTest(platform).some(area => area.jobs)) return here();
      await steerSecond();
      const [leader, follower] = rounds++ % 2 ? [here, there] : [there, here];
      await Promise.all([leader(), sleep(HEAD_START_MS).then(follower)]);
    }
    const drain = jobs.drain.bind(jobs);
    const runScheduled = jobs.runScheduled.bind(jobs);
    jobs.drain = async ({ early = false } = {}) => {
      if (early) await jobs.makeAllDue();
      await onBoth(drain, () => ask('drain', undefined));
    };
    jobs.runScheduled = () => onBoth(runScheduled, () => ask('runScheduled', undefined));
  }

  return {
    url: balancer.url,
    env: {
      PUBLIC_URL: balancer.url,
      S3_URL: `${S3_URL}/${randomUUID()}`,
      S3_ACCESS_KEY,
      S3_SECRET_KEY,
    },
    begin,
    async close(): Promise<void> {
      balancer.close();
      appendFileSync(tallyFile, `${JSON.stringify({ ...tally, ...(await closeSecond()) })}\n`);
      idle.push(child.removeAllListeners('message'));
    },
  };
}
