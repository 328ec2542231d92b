import type { Body } from '@haler/contract';
import type { mileageRoutes } from '@haler/contract/mileage';
import { claimantsFor, travelRates } from '@haler/core/mileage';
import { and, eq, gt, lt, ne } from 'drizzle-orm';
import {
  audit,
  found,
  invalidField,
  lockKey,
  requireVersion,
  type Scope,
  type Tx,
} from '../../platform';
import { getCompany } from '../companies';
import { routeKey } from './distance';
import { toTrip } from './read-trips';
import { trips, vehicles, type VehicleFacts } from './tables';

type Fields = Omit<Body<typeof mileageRoutes.saveTrip>, 'version'>;

/** Two trips over the same hours would claim the same meals twice. */
async function checkTimes(tx: Tx, id: string, { vehicleId, date, startTime, endTime }: Fields) {
  if (!startTime && !endTime) return;
  if (!startTime || !endTime) throw invalidField(startTime ? 'endTime' : 'startTime', 'required');
  if (endTime < startTime) throw invalidField('endTime', 'trip_ends_too_early');
  const overlapping = and(
    eq(trips.vehicleId, vehicleId),
    eq(trips.date, date),
    ne(trips.id, id),
    lt(trips.startTime, endTime),
    gt(trips.endTime, startTime),
  );
  if (await tx.$count(trips, overlapping)) throw invalidField('startTime', 'trip_overlaps');
}

async function vehicleFacts(scope: Scope, tx: Tx, vehicleId: string): Promise<VehicleFacts> {
  const { plate, kind, fuel, consumption, ownership, claimant, rateKm } = found(
    (await tx.select().from(vehicles).where(eq(vehicles.id, vehicleId)))[0],
  );
  // The company may have changed its tax regime since the vehicle was added.
  const mayClaim = claimantsFor((await getCompany(scope)).taxRegime).includes(claimant);
  return {
    plate,
    kind,
    fuel,
    consumption,
    ownership,
    rateKm,
    claimant: mayClaim ? claimant : 'recordOnly',
  };
}

export const saveTrip = (
  scope: Scope,
  id: string,
  { version, ...fields }: Body<typeof mileageRoutes.saveTrip>,
) =>
  scope.transact(async tx => {
    if (fields.date > scope.today() || !travelRates(fields.date))
      throw invalidField('date', 'trip_date_out_of_range');
    await lockKey(tx, `trips:${scope.companyId}`);
    const [saved] = await tx.select().from(trips).where(eq(trips.id, id));
    if (saved && version === undefined) return toTrip(saved);
    if (version !== undefined) requireVersion(found(saved), version);
    await checkTimes(tx, id, fields);
    const values = {
      ...fields,
      route: routeKey(fields.from, fields.to),
      vehicle: await vehicleFacts(scope, tx, fields.vehicleId),
    };
    const [row] = saved
      ? await tx
          .update(trips)
          .set({ ...values, version: saved.version + 1 })
          .where(eq(trips.id, id))
          .returning()
      : await tx
          .insert(trips)
          .values({ ...values, id, companyId: scope.companyId })
          .onConflictDoNothing()
          .returning();
    await audit(scope, 'trip.saved', id, { km: fields.km, date: fields.date });
    return toTrip(found(row));
  });

export const removeTrip = (scope: Scope, id: string) =>
  scope.transact(async tx => {
    const { km, date } = found((await tx.delete(trips).where(eq(trips.id, id)).returning())[0]);
    await audit(scope, 'trip.deleted', id, { km, date });
  });
