import { day } from '@haler/contract';
import type { JournalFilter } from '@haler/contract/ledger';
import { and, between, desc, eq, getTableColumns, or, sql } from 'drizzle-orm';
import * as z from 'zod';
import { readCursor, toPage, type Scope } from '../../platform';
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
  const rows = await scope.transact(tx =>
    tx
      .select(COLUMNS)
      .from(entries)
      .where(
        and(
          eq(entries.companyId, scope.companyId),
          between(entries.date, from, to),
          account ? or(touches('debit'), touches('credit')) : undefined,
          before &&
            sql`(${entries.date}, ${entries.number}) < (${before[0]}::date, ${before[1]}::int)`,
        ),
      )
      .orderBy(desc(entries.date), desc(entries.number))
      .limit(limit + 1),
  );
  const own = rows.map(row => ({
    ...row,
    lines: row.lines.filter(line => !account || line.debit === account || line.credit === account),
  }));
  return toPage(own, limit, row => [row.date, row.number]);
}
