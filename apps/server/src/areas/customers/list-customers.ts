import { searchTerms } from '@haler/core/register';
import { sql } from 'drizzle-orm';
import * as z from 'zod';
import { containsAll, pageOfMatches, readCursor, toPage, type Scope } from '../../platform';
import { CUSTOMER_COLUMNS } from './find-customers';
import { customers } from './tables';

const cursorKey = z.tuple([z.string(), z.uuid()]);

export async function listCustomers(
  scope: Scope,
  { search = '', limit, cursor }: { search?: string; limit: number; cursor?: string },
) {
  const after = readCursor(cursor, cursorKey);
  const order = [customers.sortKey, customers.id];
  const rows = await scope.transact(async tx => {
    const page = await pageOfMatches(scope, {
      table: customers,
      where: after && sql`(${customers.sortKey}, ${customers.id}) > (${after[0]}, ${after[1]})`,
      ...containsAll(scope, customers, searchTerms(search)),
      order,
      limit: limit + 1,
    });
    return tx
      .select({ ...CUSTOMER_COLUMNS, sortKey: customers.sortKey })
      .from(customers)
      .where(page)
      .orderBy(...order)
      .limit(limit + 1);
  });
  return toPage(rows, limit, row => [row.sortKey, row.id]);
}
