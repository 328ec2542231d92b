import { day, id } from '@haler/contract';
import type { OccasionalEntry } from '@haler/contract/overview';
import { yearPeriod, type Minor } from '@haler/core';
import { and, between, desc, eq, sql } from 'drizzle-orm';
import * as z from 'zod';
import { audit, found, readCursor, requirePermission, toPage, type Scope } from '../../platform';
import { occasionalIncome as entries } from './tables';

export async function occasionalIncomeOf(scope: Scope, year: number): Promise<Minor> {
  const { from, to } = yearPeriod(year);
  const [row] = await scope.transact(tx =>
    tx
      .select({ amount: sql`coalesce(sum(${entries.amount}), 0)`.mapWith(Number) })
      .from(entries)
      .where(and(eq(entries.companyId, scope.companyId), between(entries.date, from, to))),
  );
  return found(row).amount;
}

export async function listOccasionalIncome(
  scope: Scope,
  { limit, cursor }: { limit: number; cursor?: string },
) {
  const after = readCursor(cursor, z.tuple([day, id]));
  const rows = await scope.transact(tx =>
    tx
      .select()
      .from(entries)
      .where(
        and(
          eq(entries.companyId, scope.companyId),
          after && sql`(${entries.date}, ${entries.id}) < (${after[0]}::date, ${after[1]}::uuid)`,
        ),
      )
      .orderBy(desc(entries.date), desc(entries.id))
      .limit(limit + 1),
  );
  return toPage(rows, limit, row => [row.date, row.id]);
}

export function addOccasionalIncome(
  scope: Scope,
  entry: Omit<OccasionalEntry, 'id'> & { id?: string },
): Promise<OccasionalEntry> {
  requirePermission(scope, 'write');
  return scope.transact(async tx => {
    const [added] = await tx
      .insert(entries)
      .values({ ...entry, companyId: scope.companyId })
      .onConflictDoNothing()
      .returning();
    if (!added)
      return found(
        (
          await tx
            .select()
            .from(entries)
            .where(eq(entries.id, found(entry.id)))
        )[0],
      );
    await audit(scope, 'occasionalIncome.added', added.id, { amount: added.amount });
    return added;
  });
}

export function deleteOccasionalIncome(scope: Scope, entryId: string): Promise<void> {
  requirePermission(scope, 'write');
  return scope.transact(async tx => {
    const [deleted] = await tx.delete(entries).where(eq(entries.id, entryId)).returning();
    await audit(scope, 'occasionalIncome.deleted', entryId, { amount: found(deleted).amount });
  });
}
