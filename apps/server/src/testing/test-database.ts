import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import pg from 'pg';
import { Database, type Driver } from '../platform/database/database';
import { createInMemory, embeddedDriver } from '../platform/database/embedded';
import { migrate, readMigrations } from '../platform/database/migrate';
import { writeDurably } from '../platform/files/write-durably';
import { ROOT } from '../platform/paths';

/** Loading a migrated database is several times quicker than making one. */
async function migratedImage(): Promise<Blob> {
  const path = join(ROOT, 'node_modules/.cache/haler', `${readMigrations().fingerprint}.tar`);
  if (!existsSync(path)) {
    const pglite = await createInMemory();
    await migrate(new Database(embeddedDriver(pglite)));
    await writeDurably(
      path,
      new Uint8Array(await (await pglite.dumpDataDir('none')).arrayBuffer()),
    );
    await pglite.close();
  }
  return new Blob([readFileSync(path)]);
}

async function administer(url: string, statement: string): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export interface TestDatabase {
  driver?: Driver;
  url?: string;
  drop(): Promise<void>;
}

/** In memory, or a new database on the PostgreSQL server that TEST_DATABASE_URL names. */
export async function createTestDatabase(embedded = false): Promise<TestDatabase> {
  const server = process.env.TEST_DATABASE_URL;
  if (!server || embedded)
    return {
      driver: embeddedDriver(await createInMemory(await migratedImage())),
      drop: async () => undefined,
    };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(server, `create database ${name}`);
  return {
    url: new URL(`/${name}`, server).href,
    drop: () => administer(server, `drop database ${name} with (force)`),
  };
}
