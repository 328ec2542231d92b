import { existsSync } from 'node:fs';
import { readFile, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { Database } from '../database/database';
import { applySteps, appliedSteps, migrate } from '../database/migrate';
import { OperatorError } from '../errors';
import { writeDurably } from '../files/write-durably';
import type { Platform } from '../platform';
import { keyPath, loadSecrets, sha256 } from '../secrets';
import { loadTables } from './load-tables';
import { filePath, keyCheck, manifest, manifestPath, type Manifest } from './manifest';

async function readManifest(folder: string): Promise<Manifest> {
  if (!existsSync(manifestPath(folder)))
    throw new OperatorError(`${folder} is not a backup: it has no manifest.json.`);
  const read = manifest.safeParse(JSON.parse(await readFile(manifestPath(folder), 'utf8')));
  if (!read.success)
    throw new OperatorError('This backup was written by a newer version of Haler, or is damaged.');
  return read.data;
}

/** A database that a start has only set up counts as empty. */
async function clearIfUnused(db: Database): Promise<void> {
  if ((await appliedSteps(db)).length === 0) return;
  if ((await db.query('select 1 from users limit 1')).length > 0) {
    throw new OperatorError(
      'This database has users. Restore into a new DATA_DIR or an empty database.',
    );
  }
  const tables = await db.query(
    "select quote_ident(tablename) as name from pg_tables where schemaname = 'public'",
  );
  await db.query(
    `drop table ${tables.map(table => table.name).join()} cascade; delete from history.migrations`,
  );
}

async function restoreKey(platform: Platform, folder: string, expected: string): Promise<void> {
  const { settings } = platform;
  if (!settings.SECRET_KEY && existsSync(keyPath(folder)))
    await writeDurably(keyPath(settings.DATA_DIR), await readFile(keyPath(folder)));
  platform.secrets = await loadSecrets(settings);
  if (keyCheck(platform.secrets) !== expected) {
    throw new OperatorError(
      'Set SECRET_KEY to the key that this backup was made with. If it has a secret.key file, that is the key.',
    );
  }
}

async function restoreFiles({ blobs }: Platform, folder: string): Promise<void> {
  if (!existsSync(join(folder, 'files'))) return;
  for (const company of await readdir(filePath(folder, ''))) {
    for (const hash of await readdir(filePath(folder, company))) {
      const key = `${company}/${hash}`;
      const bytes = await readFile(filePath(folder, key));
      if (sha256(bytes) !== hash) throw new OperatorError(`The backup's file ${key} is damaged.`);
      await blobs.put(key, bytes);
    }
  }
}

/** All of it or nothing. An older backup is loaded as it was, and then migrated. */
export async function restoreBackup(platform: Platform, folder: string): Promise<void> {
  const { db, jobs } = platform;
  const backup = await readManifest(folder);
  await db.unrestricted(async () => {
    await clearIfUnused(db);
    await applySteps(db, backup.migrations);
    await restoreKey(platform, folder, backup.keyCheck);
    await restoreFiles(platform, folder);
    await loadTables(db, folder, backup.tables);
    await migrate(db);
    await jobs.requeue(backup.jobs);
  });
  await db.query('analyze');
}
