import { day } from '@haler/contract';
import type { JournalFilter } from '@haler/contract/ledger';
import { and, between, desc, eq, getTableColumns, or, sql } from 'drizzle-orm';
import * as z from 'zod';
import { pageOfMatches, readCursor, toPage, type Scope } from '../../platform';
import { ledgerEntries as entries } from './tables';

const COLUMNS = {
  ...getTableColumns(entries),
  reversible: sql<boolean>`source_id is null and reverses is null and not exists (
    select from ledger_entries later where later.company_id = ledger_entries.company_id and later.reverses = ledger_entries.number)`,
};

export const findEntry = async (scope: Scope, id: string) =>
  (await scope.transact(tx => tx.select(COLUMNS).from(entries).where(eq(entries.id, id))))[0];

export async function listEntries(
  scope: Scope,
  { from, to, account, limit, cursor }: JournalFilter & { limit: number; cursor?: string },
) {
  const before = readCursor(cursor, z.tuple([day, z.int32()]));
  const touches = (side: string) =>
    sql`${entries.lines} @> jsonb_build_array(jsonb_build_object(${side}::text, ${account}::text))`;
  const order = [desc(entries.date), desc(entries.number)];
  const rows = await scope.transact(async tx => {
    const page = await pageOfMatches(scope, {
      table: entries,
      where: and(
        // An index is entered by one bound, so that must be the nearer one.
        between(entries.date, from, before && before[0] < to ? before[0] : to),
        before &&
          sql`(${entries.date}, ${entries.number}) < (${before[0]}::date, ${before[1]}::int)`,
      ),
      matches: account ? or(touches('debit'), touches('credit')) : undefined,
      indexed: sql`account_keys(company_id, lines) @> array[${`${scope.companyId} ${account}`}]`,
      order,
      limit: limit + 1,
    });
    return tx
      .select(COLUMNS)
      .from(entries)
      .where(page)
      .orderBy(...order)
      .limit(limit + 1);
  });
  const own = rows.map(row => ({
    ...row,
    lines: row.lines.filter(line => !account || line.debit === account || line.credit === account),
  }));
  return toPage(own, limit, row => [row.date, row.number]);
}
