import type { Day, Period } from '@haler/core';
import { and, between, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Scope } from '../access/scope';
import type { Tx } from './database';

interface Reading<Row> {
  /** The day that falls in the period, then what orders the rows of one day. */
  order: [day: PgColumn, ...PgColumn[]];
  size: number;
  select(tx: Tx, batch: { next: SQL | undefined; order: PgColumn[]; size: number }): Promise<Row[]>;
  /** A row's values of the `order` columns. */
  placeOf(row: Row): [Day, ...(string | number)[]];
}

/** A period's rows, oldest first. Each batch is a transaction, so others get their turn between. */
export async function* inBatches<Row>(
  scope: Scope,
  { from, to }: Period,
  { order, size, select, placeOf }: Reading<Row>,
): AsyncGenerator<Row[]> {
  const list = (parts: (SQL | PgColumn)[]) => sql`(${sql.join(parts, sql`, `)})`;
  let next: SQL | undefined = between(order[0], from, to);
  for (;;) {
    const rows: Row[] = await scope.transact(tx => select(tx, { next, order, size }));
    yield rows;
    const last = rows[size - 1];
    if (!last) return;
    const place = placeOf(last);
    const values = order.map((column, at) => sql`${place[at]}::${sql.raw(column.getSQLType())}`);
    next = and(between(order[0], place[0], to), sql`${list(order)} > ${list(values)}`);
  }
}
