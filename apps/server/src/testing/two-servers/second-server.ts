// The second process: the whole server, with the first one's stand-ins.
import { createPrivateKey } from 'node:crypto';
import type { Environment, Listener, Platform, Stop } from '../../platform';
import { ALL_AREAS, openHaler, serve } from '../../server';
import { openChannel } from './channel';
import type { FirstServer } from './pair';
import { eventName, steer, type Steering } from './steering';

let platform: Platform;
let stop: Stop;
let jobsRun = 0;

for (const job of ALL_AREAS.flatMap(area => area.jobs ?? [])) {
  const run = job.run.bind(job);
  job.run = (...given) => (jobsRun++, run(...given));
}

const asKey = (holder?: { privateKey: string | Buffer }) =>
  holder && { ...holder, privateKey: createPrivateKey(holder.privateKey) };

/** Tells the test's listeners of an event that happened here. */
const passOn = (name: string): Listener => ({
  event: ALL_AREAS.flatMap(area => area.listeners ?? []).find(one => eventName(one) === name)!
    .event,
  listen: (_scope, payloads) => ask('heard', { name, payloads }).then(() => []),
});

const offered = {
  async start(env: Environment) {
    platform = await openHaler({ env });
    platform.outside.standIn = async ({ name }) => {
      const { url, key, account, root } = await ask('standIn', name);
      return {
        url,
        system: { key: asKey(key), account: asKey(account), chain: { root } },
      } as never;
    };
    jobsRun = 0;
    stop = await serve(platform);
    return platform.urls.local;
  },
  steer(steering: Steering) {
    steer(platform, steering);
    platform.areas = [...ALL_AREAS, { listeners: steering.watchedEvents.map(passOn) }];
  },
  drain: () => platform.jobs.drain(),
  runScheduled: () => platform.jobs.runScheduled(),
  async close() {
    await stop();
    await platform.close();
    return { jobsRun };
  },
};
export type SecondServer = typeof offered;

const ask = openChannel<FirstServer>(process, offered);
process.on('disconnect', () => process.exit());
