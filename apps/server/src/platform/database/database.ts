import { AsyncLocalStorage } from 'node:async_hooks';
import { sql } from 'drizzle-orm';
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';
import { validate as isUuid } from 'uuid';
import type { Stop } from '../area';
import { BY_KEY } from './built-once';

interface Result<Row> {
  rows: Row[];
}

interface RowsResult extends PgQueryResultHKT {
  type: Result<this['row']>;
}

/** Runs queries inside one transaction. `execute` gives `{ rows }`; cast sums in raw SQL. */
export type Tx = Omit<PgDatabase<RowsResult>, 'transaction'>;
export type Work<T> = (tx: Tx) => PromiseLike<T>;
export type Rows = Record<string, unknown>[];

export interface Connection {
  tx: Tx;
  /** Without values, the text may hold several statements; the last rows are given. */
  query(text: string, values?: unknown[]): Promise<Rows>;
}

export interface Driver {
  embedded: boolean;
  /** Lends a connection, which refuses queries once `work` has ended. */
  connect<T>(work: (connection: Connection) => PromiseLike<T>): Promise<T>;
  /** Runs `work` while no other process holds `key`. */
  hold<T>(key: string, work: () => Promise<T>): Promise<T>;
  /** Keeps `start` running in exactly one process. */
  lead(key: string, start: () => Promise<Stop>): Promise<Stop>;
  close(): Promise<void>;
}

interface Open {
  connection: Connection;
  /** The statements that set what this part of the transaction may see. */
  visibility: string;
  state: { ended: boolean; afterCommit: (() => void)[] };
}

const UNRESTRICTED = 'set local role none';

export class Database {
  readonly #current = new AsyncLocalStorage<Open>();
  readonly #turns = new Map<string, Promise<unknown>>();

  constructor(private readonly driver: Driver) {}

  get embedded(): boolean {
    return this.driver.embedded;
  }

  /**
   * A transaction that sees only these companies. Inside another transaction it joins that one,
   * so use cases compose, and the embedded database's one connection cannot deadlock.
   */
  forCompanies<T>(companyIds: readonly string[], work: Work<T>): Promise<T> {
    if (!companyIds.every(id => isUuid(id))) throw new TypeError('Not a company id');
    return this.#transact(
      `set local role haler_app; set local haler.companies = '${companyIds.join(',')}'`,
      work,
    );
  }

  /** A transaction past row-level security: for sign-in, token look-ups, caches and schedulers. */
  unrestricted<T>(work: Work<T>): Promise<T> {
    return this.#transact(UNRESTRICTED, work);
  }

  /** Reads the whole database as it was at one moment. */
  snapshot<T>(work: Work<T>): Promise<T> {
    return this.#transact(UNRESTRICTED, work, 'begin isolation level repeatable read, read only');
  }

  /** One unrestricted statement, without the cost of opening a transaction. */
  statement<T>(work: Work<T>): Promise<T> {
    return this.#open() ? this.unrestricted(work) : this.driver.connect(({ tx }) => work(tx));
  }

  /** Plain SQL, unrestricted, for migrations, maintenance and the job queue. */
  query(text: string, values?: unknown[]): Promise<Rows> {
    const open = this.#open();
    if (open) return this.unrestricted(() => open.connection.query(text, values));
    return this.driver.connect(connection => connection.query(text, values));
  }

  /** Inside a transaction: if `work` throws, only its own changes are undone. */
  async savepoint<T>(work: () => Promise<T>): Promise<T> {
    const open = this.#open();
    if (!open) return work();
    await open.connection.query('savepoint attempt');
    try {
      return await work();
    } catch (error) {
      await open.connection.query('rollback to attempt');
      throw error;
    } finally {
      await open.connection.query('release attempt');
    }
  }

  afterCommit(action: () => void): void {
    const open = this.#open();
    if (open) open.state.afterCommit.push(action);
    else action();
  }

  /** While a transaction waits for something slow, every other request on the embedded database waits too. */
  assertOutsideTransaction(what: string): void {
    if (this.#open()) throw new Error(`${what} must not happen inside a transaction`);
  }

  /** One at a time for a key, in all processes. Unlike `lockKey`, it may span slow calls. */
  async exclusively<T>(key: string, work: () => Promise<T>): Promise<T> {
    this.assertOutsideTransaction('Waiting for a turn');
    const run = () => this.driver.hold(key, work);
    const turn = (this.#turns.get(key) ?? Promise.resolve()).then(run, run);
    this.#turns.set(key, turn);
    try {
      return await turn;
    } finally {
      if (this.#turns.get(key) === turn) this.#turns.delete(key);
    }
  }

  /** Keeps `start` running in exactly one process; another takes over when that one ends. */
  lead(key: string, start: () => Promise<Stop>): Promise<Stop> {
    return this.driver.lead(key, start);
  }

  close(): Promise<void> {
    return this.driver.close();
  }

  #open(): Open | undefined {
    const open = this.#current.getStore();
    return open?.state.ended ? undefined : open;
  }

  async #transact<T>(visibility: string, work: Work<T>, begin = 'begin'): Promise<T> {
    const outer = this.#open();
    if (outer) return this.#join(outer, visibility, work);
    const state: Open['state'] = { ended: false, afterCommit: [] };
    const result = await this.driver.connect(async connection => {
      try {
        await connection.query(`${begin}; ${visibility}`);
        const value = await this.#current.run({ connection, visibility, state }, async () =>
          work(connection.tx),
        );
        // After a swallowed SQL error a bare commit rolls back in silence; the select makes it loud.
        await connection.query('select 1; commit');
        return value;
      } catch (error) {
        await connection.query('rollback').catch(() => undefined);
        throw error;
      } finally {
        state.ended = true;
      }
    });
    for (const action of state.afterCommit) action();
    return result;
  }

  async #join<T>(outer: Open, visibility: string, work: Work<T>): Promise<T> {
    const { connection } = outer;
    if (visibility === outer.visibility) return work(connection.tx);
    await connection.query(visibility);
    try {
      return await this.#current.run({ ...outer, visibility }, async () => work(connection.tx));
    } finally {
      // This fails only in a transaction that has failed already, whose own error matters more.
      await connection.query(outer.visibility).catch(() => undefined);
    }
  }
}

/** Makes other transactions that lock the same key wait until this one ends. */
export async function lockKey(tx: Tx, key: string): Promise<void> {
  await tx.execute(
    sql`${sql.raw(BY_KEY)} select pg_advisory_xact_lock(hashtextextended(${key}, 0))`,
  );
}

/** A statement takes at most 32,767 values, so long inserts and id lists go in parts. */
export function* inChunks<T>(rows: readonly T[], size = 500): Generator<T[]> {
  for (let start = 0; start < rows.length; start += size) yield rows.slice(start, start + size);
}
