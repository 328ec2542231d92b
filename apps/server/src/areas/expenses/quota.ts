import type { ReadingQuota } from '@haler/contract/expenses';
import { monthOf, PLAN_TERMS } from '@haler/core';
import { and, eq, ne } from 'drizzle-orm';
import { lockKey, requireRoomFor, type Scope } from '../../platform';
import { readings } from './tables';

const thisMonth = (scope: Scope) =>
  and(eq(readings.companyId, scope.companyId), eq(readings.month, monthOf(scope.today())));

export const getReadingQuota = async (scope: Scope): Promise<ReadingQuota> => ({
  used: await scope.transact(tx => tx.$count(readings, thisMonth(scope))),
  limit: PLAN_TERMS[scope.plan].limits.readingsPerMonth,
});

export async function requireReadingLeft(scope: Scope, fileId: string): Promise<void> {
  const others = and(thisMonth(scope), ne(readings.fileId, fileId));
  requireRoomFor(
    scope,
    'readingsPerMonth',
    await scope.transact(tx => tx.$count(readings, others)),
  );
}

/** Counts a reading that succeeded. It checks again, since others may have ended meanwhile. */
export function countReading(scope: Scope, fileId: string): Promise<void> {
  return scope.transact(async tx => {
    await lockKey(tx, `readings:${scope.companyId}`);
    await requireReadingLeft(scope, fileId);
    await tx
      .insert(readings)
      .values({ companyId: scope.companyId, month: monthOf(scope.today()), fileId })
      .onConflictDoNothing();
  });
}
