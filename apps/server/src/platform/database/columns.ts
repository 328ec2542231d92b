import { sql } from 'drizzle-orm';
import { bigint, date, integer, pgPolicy, timestamp, uuid } from 'drizzle-orm/pg-core';

export const id = () => uuid().primaryKey().defaultRandom();
/** Whole minor units. */
export const money = () => bigint({ mode: 'number' });
export const day = () => date({ mode: 'string' });
/** Milliseconds, so that a value read back compares equal, as cursors need. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });
export const createdAt = () => instant().notNull().defaultNow();
export const version = () => integer().notNull().default(1);

/** Row-level security: a company transaction sees and writes only its own companies' rows. */
export function companyRows(column = 'company_id') {
  // As a subquery, the setting is read once a statement instead of once a row.
  const visible = `(select string_to_array(current_setting('haler.companies', true), ',')::uuid[])::uuid[]`;
  return pgPolicy('company_rows', { using: sql.raw(`${column} = any (${visible})`) });
}
