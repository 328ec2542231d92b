import { foldedWords } from '@haler/core';
import { estimateRoadKm } from '@haler/core/mileage';
import { and, desc, eq } from 'drizzle-orm';
import type { Scope } from '../../platform';
import { trips } from './tables';

export const routeKey = (from: string, to: string) =>
  [from, to]
    .map(place => foldedWords(place).join(' '))
    .sort()
    .join('|');

/** Null for an unknown place, and within one town. */
export async function estimateKm(from: string, to: string): Promise<number | null> {
  const { findPlace } = await import('./places');
  const [start, end] = [findPlace(from), findPlace(to)];
  return (start && end && estimateRoadKm(start, end)) || null;
}

export async function suggestDistance(scope: Scope, from: string, to: string) {
  const [last] = await scope.transact(tx =>
    tx
      .select({ km: trips.km })
      .from(trips)
      .where(and(eq(trips.companyId, scope.companyId), eq(trips.route, routeKey(from, to))))
      .orderBy(desc(trips.createdAt))
      .limit(1),
  );
  if (last) return { km: last.km, source: 'lastTrip' as const };
  const km = await estimateKm(from, to);
  return km
    ? { km: String(km), source: 'estimate' as const }
    : { km: null, source: 'unknown' as const };
}
