import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { OperatorError } from '../errors';
import { MIGRATIONS_DIR } from '../paths';
import { sha256 } from '../secrets';
import { lockKey, type Database } from './database';

const GUARDS = 'guards';

export interface Step {
  name: string;
  hash: string;
}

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

async function readHistory(db: Database): Promise<Step[]> {
  const [table] = await db.query("select to_regclass('history.migrations') as name");
  const rows = table?.name
    ? await db.query('select name, hash from history.migrations order by name')
    : [];
  return rows.map(row => ({ name: String(row.name), hash: String(row.hash) }));
}

export const appliedSteps = async (db: Database) =>
  (await readHistory(db)).filter(step => step.name !== GUARDS);

const record = (db: Database, { name, hash }: Step) =>
  db.query(
    'insert into history.migrations values ($1, $2) on conflict (name) do update set hash = $2',
    [name, hash],
  );

function findScript({ name, hash }: Step) {
  const script = readMigrations().steps.find(step => step.name === name && step.hash === hash);
  if (!script)
    throw new OperatorError(
      `This data was written by a newer or different version of Haler (${name}). Nothing was changed.`,
    );
  return script;
}

export async function applySteps(db: Database, steps: Step[]): Promise<void> {
  await db.query(
    'create schema if not exists history; create table if not exists history.migrations (name text primary key, hash text not null)',
  );
  for (const script of steps.map(findScript)) {
    await db.query(script.text);
    await record(db, script);
  }
}

/** The steps that the data lacks. Data with a history that we do not know is refused. */
export async function pendingSteps(db: Database): Promise<Step[]> {
  const applied = (await appliedSteps(db)).map(step => findScript(step).name);
  return readMigrations().steps.filter(step => !applied.includes(step.name));
}

/** Forward only, in one transaction. */
export async function migrate(db: Database): Promise<void> {
  const { guards, fingerprint } = readMigrations();
  await db.unrestricted(async tx => {
    await lockKey(tx, 'migrate');
    const pending = await pendingSteps(db);
    if ((await readHistory(db)).some(step => step.hash === fingerprint)) return;
    await applySteps(db, pending);
    for (const guard of guards) await db.query(guard.text);
    await record(db, { name: GUARDS, hash: fingerprint });
  });
}
