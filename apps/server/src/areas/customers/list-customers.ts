import { searchTerms } from '@haler/core/register';
import { and, eq, like, sql } from 'drizzle-orm';
import * as z from 'zod';
import { readCursor, toPage, type Scope } from '../../platform';
import { CUSTOMER_COLUMNS } from './find-customers';
import { customers } from './tables';

const cursorKey = z.tuple([z.string(), z.uuid()]);

export async function listCustomers(
  scope: Scope,
  { search = '', limit, cursor }: { search?: string; limit: number; cursor?: string },
) {
  const after = readCursor(cursor, cursorKey);
  const rows = await scope.transact(tx =>
    tx
      .select({ ...CUSTOMER_COLUMNS, sortKey: customers.sortKey })
      .from(customers)
      .where(
        and(
          eq(customers.companyId, scope.companyId),
          after && sql`(${customers.sortKey}, ${customers.id}) > (${after[0]}, ${after[1]})`,
          // Terms are letters and digits, so none of them is a pattern.
          ...searchTerms(search).map(term => like(customers.searchText, `%${term}%`)),
        ),
      )
      .orderBy(customers.sortKey, customers.id)
      .limit(limit + 1),
  );
  return toPage(rows, limit, row => [row.sortKey, row.id]);
}
