import type { Trip, TripMonth } from '@haler/contract/mileage';
import {
  decimalToMinor,
  minorToDecimal,
  monthPeriod,
  normalizeDecimal,
  sumBy,
  type Month,
} from '@haler/core';
import { NO_ALLOWANCE, minutesBetween, tripAllowance } from '@haler/core/mileage';
import { and, between, eq } from 'drizzle-orm';
import { found, type Scope } from '../../platform';
import { trips, type TripRow } from './tables';

export function toTrip(row: TripRow): Trip {
  const { plate, claimant, kind, fuel, consumption, ownership, rateKm } = row.vehicle;
  const allowance = tripAllowance({
    ...row,
    fuel,
    consumption,
    ownership,
    who: claimant,
    vehicle: kind,
    minutes: minutesBetween(row.startTime, row.endTime),
    provisionalRates: { perKm: rateKm, meal: row.mealRate },
  });
  return { ...row, plate, claimant, allowance: allowance ?? NO_ALLOWANCE };
}

export const getTrip = async (scope: Scope, id: string) =>
  toTrip(found((await scope.transact(tx => tx.select().from(trips).where(eq(trips.id, id))))[0]));

export async function getMonth(scope: Scope, month: Month): Promise<TripMonth> {
  const { from, to } = monthPeriod(month);
  const rows = await scope.transact(tx =>
    tx
      .select()
      .from(trips)
      .where(and(eq(trips.companyId, scope.companyId), between(trips.date, from, to)))
      .orderBy(trips.date, trips.startTime, trips.createdAt),
  );
  const items = rows.map(toTrip);
  const total = (part: 'base' | 'fuel' | 'meal' | 'total') =>
    sumBy(items, trip => trip.allowance[part]);
  return {
    items,
    // Kilometres have two decimals at most, so they add up exactly as hundredths.
    km: normalizeDecimal(minorToDecimal(sumBy(items, trip => decimalToMinor(trip.km)))),
    totals: {
      base: total('base'),
      fuel: total('fuel'),
      meal: total('meal'),
      total: total('total'),
      provisional: items.some(trip => trip.allowance.provisional),
    },
  };
}
