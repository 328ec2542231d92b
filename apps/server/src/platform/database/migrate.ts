import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { OperatorError } from '../errors';
import { MIGRATIONS_DIR } from '../paths';
import { sha256 } from '../secrets';
import { lockKey, type Database } from './database';

const GUARDS = 'guards';

function readScripts(folder: string) {
  return readdirSync(folder)
    .filter(name => name.endsWith('.sql'))
    .sort()
    .map(name => {
      const text = readFileSync(join(folder, name), 'utf8').replaceAll('\r\n', '\n');
      return { name, text, hash: sha256(text) };
    });
}

/** Numbered steps run once. Guards (grants, triggers) are repeatable, and run after any change. */
export function readMigrations() {
  const steps = readScripts(MIGRATIONS_DIR);
  const guards = readScripts(join(MIGRATIONS_DIR, GUARDS));
  return {
    steps,
    guards,
    fingerprint: sha256([...steps, ...guards].map(script => script.hash).join()),
  };
}

/** Forward only, in one transaction. A database with a history that we do not know is refused. */
export async function migrate(db: Database): Promise<void> {
  const { steps, guards, fingerprint } = readMigrations();
  await db.unrestricted(async tx => {
    await lockKey(tx, 'migrate');
    await db.query(
      'create schema if not exists haler; create table if not exists haler.migrations (name text primary key, hash text not null)',
    );
    const applied = new Map(
      (await db.query('select name, hash from haler.migrations')).map(row => [row.name, row.hash]),
    );
    if (applied.get(GUARDS) === fingerprint) return;
    applied.delete(GUARDS);
    for (const [name, hash] of applied) {
      if (!steps.some(step => step.name === name && step.hash === hash)) {
        throw new OperatorError(
          `This data was written by a newer or different version of Haler (${String(name)}). Nothing was changed.`,
        );
      }
    }
    const record = (name: string, hash: string) =>
      db.query(
        'insert into haler.migrations values ($1, $2) on conflict (name) do update set hash = $2',
        [name, hash],
      );
    for (const step of steps.filter(({ name }) => !applied.has(name))) {
      await db.query(step.text);
      await record(step.name, step.hash);
    }
    for (const guard of guards) await db.query(guard.text);
    await record(GUARDS, fingerprint);
  });
}
