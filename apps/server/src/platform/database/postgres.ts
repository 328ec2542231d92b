import { setTimeout as sleep } from 'node:timers/promises';
import { NodePgSession } from 'drizzle-orm/node-postgres';
import { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Stop } from '../area';
import type { Connection, Driver, Rows, Tx } from './database';
import { dialect, lend } from './lend';

const LEAD_RETRY_MS = 2000;
/** By the system's default, the locks of a machine that lost power would stay for two hours. */
const NOTICE_LOST_PEER =
  'set tcp_keepalives_idle = 20; set tcp_keepalives_interval = 5; set tcp_keepalives_count = 4';
const KEY = 'hashtextextended($1, 1)';

pg.types.setTypeParser(pg.types.builtins.INT8, Number);

const connection = (client: pg.PoolClient): Connection => ({
  tx: new PgDatabase(
    dialect,
    new NodePgSession(client, dialect, undefined),
    undefined,
  ) as unknown as Tx,
  async query(text, values) {
    const results = [await client.query<Rows[number]>(text, values)].flat();
    return results.findLast(result => result.fields.length > 0)?.rows ?? [];
  },
});

export function openPostgres(connectionString: string, log: Logger): Driver {
  const createPool = (max: number, onConnect?: pg.PoolConfig['onConnect']) =>
    new pg.Pool({ connectionString, max, onConnect, connectionTimeoutMillis: 20_000 })
      .on('error', err => log.warn({ err }, 'database connection lost'))
      // The query in progress reports it; an event with no listener would end the process.
      .on('connect', client => client.on('error', () => undefined));
  const pool = createPool(10);
  // Holders of a lock need connections for their work, so locks have a pool of their own.
  const lockPool = createPool(20, client => client.query(NOTICE_LOST_PEER));

  async function withClient<T>(
    from: pg.Pool,
    work: (client: pg.PoolClient) => Promise<T>,
    keep = true,
  ): Promise<T> {
    const client = await from.connect();
    try {
      return await work(client);
    } finally {
      client.release(!keep);
    }
  }

  async function leadIfFree(
    key: string,
    start: () => Promise<Stop>,
    signal: AbortSignal,
  ): Promise<void> {
    const term = async (client: pg.PoolClient) => {
      const { rows } = await client.query<{ won: boolean }>(
        `select pg_try_advisory_lock(${KEY}) as won`,
        [key],
      );
      if (!rows[0]?.won) return;
      const lost = new AbortController();
      client.once('error', () => lost.abort());
      const stop = await start();
      const ended = AbortSignal.any([signal, lost.signal]);
      if (!ended.aborted) await new Promise(resolve => ended.addEventListener('abort', resolve));
      await stop();
    };
    await withClient(lockPool, term, false);
  }

  return {
    embedded: false,
    connect: work => withClient(pool, client => lend(client, lent => work(connection(lent)))),
    hold: (key, work) =>
      withClient(lockPool, async client => {
        await client.query(`select pg_advisory_lock(${KEY})`, [key]);
        try {
          return await work();
        } finally {
          // A lost connection has released its locks.
          await client.query(`select pg_advisory_unlock(${KEY})`, [key]).catch(() => undefined);
        }
      }),
    async lead(key, start) {
      const stopping = new AbortController();
      const { signal } = stopping;
      const loop = (async () => {
        while (!signal.aborted) {
          await leadIfFree(key, start, signal).catch(err =>
            log.warn({ err, key }, 'could not lead'),
          );
          await sleep(LEAD_RETRY_MS, undefined, { signal }).catch(() => undefined);
        }
      })();
      return () => {
        stopping.abort();
        return loop;
      };
    },
    async close() {
      await Promise.all([pool.end(), lockPool.end()]);
    },
  };
}
