import { createWriteStream, existsSync } from 'node:fs';
import { link, mkdir, readFile, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import type { Database } from '../database/database';
import { appliedSteps } from '../database/migrate';
import { OperatorError } from '../errors';
import { writeDurably } from '../files/write-durably';
import type { Platform } from '../platform';
import { keyPath } from '../secrets';
import { filePath, keyCheck, manifestPath, tablePath, type Manifest } from './manifest';

const BATCH = 500;

async function dumpTable(db: Database, table: string, path: string): Promise<number> {
  let count = 0;
  async function* lines() {
    await db.query(`declare dump cursor for select to_json(t)::text as line from "${table}" t`);
    for (
      let rows;
      (rows = await db.query(`fetch ${BATCH} from dump`)).length > 0;
      count += rows.length
    ) {
      yield rows.map(row => `${String(row.line)}\n`).join('');
    }
    await db.query('close dump');
  }
  await pipeline(
    lines,
    createGzip({ level: 1 }),
    createWriteStream(path, { mode: 0o600, flush: true }),
  );
  return count;
}

/** Reads everything at one moment. It names no table of ours but `files`, so it suits any version. */
function dumpDatabase({ db }: Platform, folder: string) {
  return db.snapshot(async () => {
    const tables: Manifest['tables'] = {};
    for (const { name } of await db.query(
      "select tablename as name from pg_tables where schemaname = 'public' order by 1",
    )) {
      tables[String(name)] = await dumpTable(db, String(name), tablePath(folder, String(name)));
    }
    return {
      tables,
      migrations: await appliedSteps(db),
      jobs: await db.query(`
        select name, data, start_after as "startAfter", retry_limit as "retryLimit", retry_delay as "retryDelay",
          retry_backoff as "retryBackoff", extract(epoch from expire_in)::int as "expireInSeconds"
        from pgboss.job where state < 'completed'`),
      blobs: await db.query(
        "select company_id || '/' || hash as key, bool_or(expires_at is null) as kept from files group by 1",
      ),
    };
  });
}

async function copyBlob({ blobs }: Platform, key: string, target: string): Promise<void> {
  await mkdir(dirname(target), { recursive: true, mode: 0o700 });
  const copy = async () => writeDurably(target, await blobs.get(key));
  // Stored files never change, so on the same disk a link is as good as a copy, and costs nothing.
  await (blobs.path ? link(blobs.path(key), target).catch(copy) : copy());
}

/** Works while the server runs. Gives the keys of stored files that could not be read. */
export async function writeBackup(platform: Platform, target: string): Promise<string[]> {
  if (existsSync(target)) throw new OperatorError(`${target} exists already.`);
  // Only a whole backup ever has the final name.
  const folder = `${target}.unfinished`;
  await rm(folder, { recursive: true, force: true });
  await mkdir(join(folder, 'tables'), { recursive: true, mode: 0o700 });
  try {
    const { blobs, ...contents } = await dumpDatabase(platform, folder);
    const missing: string[] = [];
    for (const { key, kept } of blobs) {
      await copyBlob(platform, String(key), filePath(folder, String(key))).catch(
        (error: NodeJS.ErrnoException) => {
          if (error.code !== 'ENOENT' && error.code !== 'S3_404') throw error;
          if (kept) missing.push(String(key));
        },
      );
    }
    const { SECRET_KEY, DATA_DIR } = platform.settings;
    if (!SECRET_KEY) await writeDurably(keyPath(folder), await readFile(keyPath(DATA_DIR)));
    const written: Manifest = {
      format: 1,
      createdAt: platform.clock.now().toISOString(),
      keyCheck: keyCheck(platform.secrets),
      ...contents,
    };
    await writeDurably(manifestPath(folder), JSON.stringify(written, null, 2));
    await rename(folder, target);
    return missing;
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

export const backupsFolder = ({ settings }: Platform) =>
  settings.BACKUP_DIR ?? join(settings.DATA_DIR, 'backups');

export const newBackupPath = (platform: Platform, kind: 'daily' | 'manual' | 'upgrade') =>
  join(
    backupsFolder(platform),
    `${kind}-${platform.clock.now().toISOString().replace(/[:.]/g, '-')}`,
  );
