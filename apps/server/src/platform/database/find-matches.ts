// Searches that stay quick on long tables. Row-level security keeps PostgreSQL from using a GIN
// index, so these queries run past it, always within one company, and give only ids.
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Scope } from '../access/scope';

/** What is common fills a page within this many rows, sooner than an index could list it all. */
const SCANNED = 600;

export interface Search {
  table: PgTable & { id: PgColumn; companyId: PgColumn };
  /** The list's other conditions, and its order. */
  where: SQL | undefined;
  order: (SQL | PgColumn)[];
  limit: number;
  matches: SQL | undefined;
  /** Holds for all that match, and has an index. Without it, the list is read until the page is full. */
  indexed: SQL | undefined;
}

/** The condition that picks a page of matches. */
export async function pageOfMatches(scope: Scope, search: Search): Promise<SQL | undefined> {
  const { table, order, limit, matches, indexed } = search;
  const where = and(eq(table.companyId, scope.companyId), search.where);
  if (!matches || !indexed) return and(where, matches);
  const inOrder = sql`order by ${sql.join(order, sql`, `)}`;
  const ids = await scope.platform.db.unrestricted(async tx => {
    const among = async (rows: SQL) =>
      (
        await tx.execute<{ id: string }>(sql`
          select id from (select * from ${table} ${rows}) as ${table}
          where ${and(where, matches)} ${inOrder} limit ${limit}`)
      ).rows.map(row => row.id);
    const near = await among(sql`where ${where} ${inOrder} limit ${SCANNED}`);
    // `offset 0` keeps the planner from reading the whole list in its order after all.
    return near.length === limit ? near : among(sql`where ${indexed} offset 0`);
  });
  return sql`${table.id} = any (string_to_array(${ids.join()}, ',')::uuid[])`;
}

/** Rows whose `searchText` has each of these words somewhere. They hold only letters and digits. */
export function containsAll(
  { companyId }: Scope,
  table: Record<'companyId' | 'searchText', PgColumn>,
  words: readonly string[],
): Pick<Search, 'matches' | 'indexed'> {
  const keys = words
    .filter(word => [...word].length >= 3)
    .map(word => sql`search_keys(${companyId}, ${word})`);
  return {
    matches: and(...words.map(word => sql`${table.searchText} like ${`%${word}%`}`)),
    indexed:
      keys.length > 0
        ? sql`search_keys(${table.companyId}, ${table.searchText}) @> (${sql.join(keys, sql` || `)})`
        : undefined,
  };
}
