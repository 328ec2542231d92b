import type { AreaEvent, Platform } from '../../platform';
import { Secrets, readSecretKey } from '../../platform/secrets';
import { ALL_AREAS } from '../../server';

export const eventName = ({ event }: { event: object }) => (event as AreaEvent<never>).name;

/** The jobs and listeners that a test has made up exist only in its own process. */
export const addedByTest = ({ areas }: Platform) => areas.filter(area => !ALL_AREAS.includes(area));
export const testListeners = (platform: Platform) =>
  addedByTest(platform).flatMap(area => area.listeners ?? []);

/** What tests change in a running server: its clock, and what an operator would set in both. */
export const readSteering = async (platform: Platform) => ({
  clockOffset: platform.clock.now().getTime() - Date.now(),
  env: platform.env,
  secretKey: await readSecretKey(platform.settings),
  publicSetting: platform.settings.PUBLIC_URL,
  publicUrl: platform.urls.public,
  canSend: platform.mailer.canSend,
  watchedEvents: testListeners(platform).map(eventName),
});
export type Steering = Awaited<ReturnType<typeof readSteering>>;

export function steer(platform: Platform, steering: Steering): void {
  platform.clock.set(new Date(Date.now() + steering.clockOffset));
  Object.assign(platform.env, steering.env, { DATA_DIR: platform.env.DATA_DIR });
  platform.secrets = new Secrets(steering.secretKey);
  platform.settings.PUBLIC_URL = steering.publicSetting;
  platform.urls.public = steering.publicUrl;
  platform.mailer.canSend = steering.canSend;
}
