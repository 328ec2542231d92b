import type { Platform } from '../../platform';
import { Secrets, readSecretKey } from '../../platform/secrets';

/** What tests change in a running server: its clock, and what an operator would set in both. */
export const readSteering = async ({ clock, settings, urls, mailer }: Platform) => ({
  clockOffset: clock.now().getTime() - Date.now(),
  secretKey: await readSecretKey(settings),
  publicSetting: settings.PUBLIC_URL,
  publicUrl: urls.public,
  canSend: mailer.canSend,
});
export type Steering = Awaited<ReturnType<typeof readSteering>>;

export function steer(platform: Platform, steering: Steering): void {
  platform.clock.set(new Date(Date.now() + steering.clockOffset));
  platform.secrets = new Secrets(steering.secretKey);
  platform.settings.PUBLIC_URL = steering.publicSetting;
  platform.urls.public = steering.publicUrl;
  platform.mailer.canSend = steering.canSend;
}
