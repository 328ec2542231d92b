import { id, instant, type Query } from '@haler/contract';
import type { dataBoxRoutes } from '@haler/contract/data-box';
import { and, desc, eq, ne, sql } from 'drizzle-orm';
import * as z from 'zod';
import { readCursor, toPage, type Scope } from '../../platform';
import { letters } from './tables';
import { LIGHT_COLUMNS, toRow } from './view-letter';

export async function listLetters(
  scope: Scope,
  { limit, cursor, show }: Query<typeof dataBoxRoutes.list>,
) {
  const after = readCursor(cursor, z.tuple([instant, id]));
  const rows = await scope.transact(tx =>
    tx
      .select(LIGHT_COLUMNS)
      .from(letters)
      .where(
        and(
          eq(letters.companyId, scope.companyId),
          show === 'all' ? undefined : (show === 'done' ? eq : ne)(letters.state, 'done'),
          after &&
            sql`(${letters.receivedAt}, ${letters.id}) < (${after[0]}::timestamptz, ${after[1]}::uuid)`,
        ),
      )
      .orderBy(desc(letters.receivedAt), desc(letters.id))
      .limit(limit + 1),
  );
  return toPage(
    rows.map(row => toRow(row, scope.actor.language)),
    limit,
    row => [row.receivedAt, row.id],
  );
}
