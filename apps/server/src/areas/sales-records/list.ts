import type { SalesRecord } from '@haler/contract/sales-records';
import { and, desc, eq, lt } from 'drizzle-orm';
import * as z from 'zod';
import { HOUR_MS, readCursor, toPage, type Scope } from '../../platform';
import { salesRecords } from './tables';

export const ALLOWED_MS = 48 * HOUR_MS;

export async function listRecords(
  scope: Scope,
  { limit, cursor, documentId }: { limit: number; cursor?: string; documentId?: string },
) {
  const before = readCursor(cursor, z.tuple([z.int()]));
  const rows = await scope.transact(tx =>
    tx
      .select()
      .from(salesRecords)
      .where(
        and(
          eq(salesRecords.companyId, scope.companyId),
          before && lt(salesRecords.serial, before[0]),
          documentId ? eq(salesRecords.documentId, documentId) : undefined,
        ),
      )
      .orderBy(desc(salesRecords.serial))
      .limit(limit + 1),
  );
  const now = scope.platform.clock.now().getTime();
  const { items, nextCursor } = toPage(rows, limit, row => [row.serial]);
  return {
    nextCursor,
    items: items.map((row): SalesRecord => ({
      ...row,
      soldAt: row.soldAt.toISOString(),
      state:
        row.state === 'waiting' && now - row.soldAt.getTime() > ALLOWED_MS ? 'late' : row.state,
    })),
  };
}
