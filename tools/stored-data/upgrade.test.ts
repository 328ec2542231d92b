import { mkdtempSync, readFileSync, readdirSync, rmSync, cpSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { verifyAll } from '../../apps/server/src/areas/operations/verify';
import { loadTables } from '../../apps/server/src/platform/backup/load-tables';
import { manifestPath, tablePath } from '../../apps/server/src/platform/backup/manifest';
import { restoreBackup } from '../../apps/server/src/platform/backup/restore-backup';
import { writeBackup } from '../../apps/server/src/platform/backup/write-backup';
import { Database } from '../../apps/server/src/platform/database/database';
import { createInMemory, embeddedDriver } from '../../apps/server/src/platform/database/embedded';
import { applySteps, readMigrations } from '../../apps/server/src/platform/database/migrate';
import { Jobs } from '../../apps/server/src/platform/jobs/jobs';
import { openHaler } from '../../apps/server/src/server';
import { startTestServer } from '../../apps/server/src/testing';
import { DATA_SETS, SETTINGS } from './data-set';

const release = join(DATA_SETS, '0.1.0');
const DATA_DIR = mkdtempSync(join(tmpdir(), 'haler-upgrade-'));
const backups = join(DATA_DIR, 'backups');
const readManifest = folder => JSON.parse(readFileSync(manifestPath(folder)));

// The database and files as that release left them.
const pglite = await createInMemory();
const driver = { ...embeddedDriver(pglite), close: async () => undefined };
const db = new Database(driver);
const { migrations, tables, jobs } = readManifest(release);
await db.query("set timezone = 'UTC'");
await db.unrestricted(async () => {
  await applySteps(db, migrations);
  await loadTables(db, release, tables);
});
const queue = new Jobs(db);
await queue.open();
await queue.requeue(jobs);
await queue.stop();
cpSync(join(release, 'files'), join(DATA_DIR, 'files'), { recursive: true });

afterAll(async () => {
  await pglite.close();
  rmSync(DATA_DIR, { recursive: true });
});

const start = through => openHaler({ env: { ...SETTINGS, DATA_DIR }, driver: through });

/** The newest migration does all its work, and then meets an error. */
const failing = {
  ...driver,
  connect: work =>
    driver.connect(({ tx, query }) => {
      const last = readMigrations().steps.at(-1).text;
      return work({
        tx,
        query: (text, values) => query(text === last ? `${text};\nselect 1 / 0` : text, values),
      });
    }),
};

function contents(folder) {
  const { createdAt, ...manifest } = readManifest(folder);
  const rows = table => String(gunzipSync(readFileSync(tablePath(folder, table)))).split('\n');
  return {
    ...manifest,
    jobs: manifest.jobs.map(job => JSON.stringify(job.data)).sort(),
    rows: Object.keys(manifest.tables).map(table => [table, rows(table).sort()]),
    files: readdirSync(join(folder, 'files'), { recursive: true }).sort(),
  };
}

test('a failing migration changes nothing, and repeated tries leave one backup', async () => {
  for (let i = 0; i < 2; i++)
    await expect(start(failing)).rejects.toThrow('The upgrade failed: division by zero');
  expect(readdirSync(backups)).toEqual(['upgrade-failed']);
  // The second try made it, from what the first one left.
  expect(contents(join(backups, 'upgrade-failed'))).toEqual(contents(release));
});

test('a whole backup precedes the migration, and restores to the same books', async () => {
  await (await start(driver)).close();
  const upgraded = await start(driver);
  const made = readdirSync(backups).filter(name => name !== 'upgrade-failed');
  expect(made).toEqual([expect.stringMatching(/^upgrade-\d/)]);
  expect(contents(join(backups, made[0]))).toEqual(contents(release));
  expect(await verifyAll(upgraded)).toEqual([]);
  await writeBackup(upgraded, join(DATA_DIR, 'upgraded'));
  await upgraded.close();

  const restored = await startTestServer(SETTINGS, { embedded: true });
  await restored.platform.db.query("set timezone = 'UTC'");
  await restoreBackup(restored.platform, join(backups, made[0]));
  await writeBackup(restored.platform, join(DATA_DIR, 'restored'));
  await restored.close();
  expect(contents(join(DATA_DIR, 'restored'))).toEqual(contents(join(DATA_DIR, 'upgraded')));
});
