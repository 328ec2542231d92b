import { getTableColumns, getTableName, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import { inChunks, type Rows, type Tx } from './database';

/** PostgreSQL refuses half of a surrogate pair in JSON; in a plain value it becomes U+FFFD too. */
const wellFormed = (json: string) =>
  json.includes('\\ud')
    ? json.replace(/\\(?:\\|(ud[89a-f]..))/g, (escape, half) => (half ? '\ufffd' : escape))
    : json;

/**
 * Inserts rows in their order, sent as one JSON value: several times quicker than a value for each
 * cell. A column that no row gives takes its default; one that only some give is null in the others.
 * `ending` is plain SQL such as `on conflict …` or `returning …`, whose rows are given as they come.
 */
export async function insertRows<Table extends PgTable>(
  tx: Tx,
  table: Table,
  rows: readonly Table['$inferInsert'][],
  ending = '',
): Promise<Rows> {
  const given = Object.entries(getTableColumns(table)).filter(([key]) =>
    rows.some((row: Rows[number]) => row[key] !== undefined),
  );
  const names = given.map(([, { name, keyAsName }]) => `"${keyAsName ? toSnakeCase(name) : name}"`);
  const fields = given.map(([key, column]) => `"${key}" ${column.getSQLType()}`);
  const before = sql.raw(
    `insert into "${getTableName(table)}" (${names.join()}) select * from json_to_recordset(`,
  );
  const after = sql.raw(`::text::json) as entry(${fields.join()}) ${ending}`);
  const returned: Rows = [];
  for (const part of inChunks(rows)) {
    const json = wellFormed(JSON.stringify(part));
    returned.push(...(await tx.execute(sql`${before}${json}${after}`)).rows);
  }
  return returned;
}
