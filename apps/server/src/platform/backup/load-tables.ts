import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import type { Database } from '../database/database';
import { OperatorError } from '../errors';
import { tablePath, type Manifest } from './manifest';

const BATCH_CHARACTERS = 1_000_000;

async function loadTable(db: Database, table: string, path: string): Promise<void> {
  const columns = await db.query(
    `select quote_ident(attname) as name, pg_get_serial_sequence($1::text, attname) as sequence
     from pg_attribute where attrelid = $1::text::regclass and attnum > 0 and not attisdropped and attgenerated = ''`,
    [`"${table}"`],
  );
  const names = columns.map(column => column.name).join();
  const insert = (rows: string) =>
    db.query(
      `insert into "${table}" (${names}) overriding system value select ${names} from json_populate_recordset(null::"${table}", $1::text::json)`,
      [`[${rows.slice(1)}]`],
    );

  let batch = '';
  // A failure of either stream ends the loop with its error.
  for await (const line of createInterface(
    pipeline(createReadStream(path), createGunzip(), () => undefined),
  )) {
    batch += `,${line}`;
    if (batch.length < BATCH_CHARACTERS) continue;
    await insert(batch);
    batch = '';
  }
  await insert(batch);
  for (const { name, sequence } of columns.filter(column => column.sequence)) {
    await db.query(`select setval($1::text::regclass, max(${String(name)})) from "${table}"`, [
      sequence,
    ]);
  }
}

/** Fills empty tables. Foreign keys are taken off meanwhile, and checked as they are put back. */
export async function loadTables(
  db: Database,
  folder: string,
  tables: Manifest['tables'],
): Promise<void> {
  const keys = await db.query(`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as off,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as on
    from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`);
  await db.query(keys.map(key => key.off).join(';'));
  for (const [table, count] of Object.entries(tables)) {
    await loadTable(db, table, tablePath(folder, table));
    const [loaded] = await db.query(`select count(*) from "${table}"`);
    if (loaded?.count !== count)
      throw new OperatorError(`The backup's table ${table} is incomplete.`);
  }
  await db.query(keys.map(key => key.on).join(';'));
}
