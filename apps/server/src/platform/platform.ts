import { mkdir } from 'node:fs/promises';
import type { DestinationStream, Logger } from 'pino';
import type { Area } from './area';
import { upgrade } from './backup/upgrade';
import { Clock } from './clock';
import { Database, type Driver } from './database/database';
import { openDriver } from './database/open-driver';
import { createBlobStore, type BlobStore } from './files/blob-store';
import { Jobs } from './jobs/jobs';
import { createLog } from './log';
import { createMailer, type Mailer } from './mailer';
import { Outside } from './outside/outside';
import { RateLimits } from './rate-limits';
import { loadSecrets, type Secrets } from './secrets';
import { readSettings, type Environment, type Settings } from './settings';

/** Everything with a side effect that the areas share. */
export interface Platform {
  env: Environment;
  settings: Settings;
  areas: readonly Area[];
  /** Where users reach the server, and where it reaches itself. Known once it listens. */
  urls: { public: string; local: string };
  isDemo: boolean;
  db: Database;
  clock: Clock;
  log: Logger;
  secrets: Secrets;
  blobs: BlobStore;
  mailer: Mailer;
  jobs: Jobs;
  limits: RateLimits;
  outside: Outside;
  close(): Promise<void>;
}

export interface PlatformOptions {
  env: Environment;
  areas: readonly Area[];
  /** In place of the database that the settings name. */
  driver?: Driver;
  logTo?: DestinationStream;
}

export async function openPlatform({
  env,
  areas,
  driver,
  logTo,
}: PlatformOptions): Promise<Platform> {
  const settings = readSettings(env);
  for (const read of areas.flatMap(area => area.settings ?? [])) read(env);
  await mkdir(settings.DATA_DIR, { recursive: true, mode: 0o700 });
  const log = createLog(settings.LOG_LEVEL, logTo);
  const clock = new Clock();
  const secrets = await loadSecrets(settings);
  const db = new Database(driver ?? (await openDriver(settings, log)));
  const local = `http://127.0.0.1:${settings.PORT}`;
  const platform: Platform = {
    env,
    settings,
    areas,
    db,
    clock,
    log,
    secrets,
    urls: { public: settings.PUBLIC_URL ?? local, local },
    isDemo: false,
    blobs: createBlobStore(settings),
    mailer: createMailer(settings, db),
    jobs: new Jobs(db, () => platform),
    limits: new RateLimits(db, clock),
    outside: new Outside({ env, settings, db, clock }),
    async close() {
      await platform.jobs.stop();
      await platform.outside.close();
      await db.close();
    },
  };
  try {
    await upgrade(platform);
    await platform.jobs.open();
  } catch (error) {
    await db.close();
    throw error;
  }
  return platform;
}
