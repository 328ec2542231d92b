import type { Claimant, Fuel, Ownership, VehicleKind } from '@haler/core/mileage';
import { boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { companyId } from '../../platform/access/tables';
import { companyRows, createdAt, day, id, money, version } from '../../platform/database/columns';

export const vehicles = pgTable(
  'vehicles',
  {
    id: id(),
    companyId: companyId(),
    version: version(),
    plate: text().notNull(),
    name: text().notNull(),
    kind: text().$type<VehicleKind>().notNull(),
    fuel: text().$type<Fuel>().notNull(),
    consumption: text().notNull(),
    ownership: text().$type<Ownership>().notNull(),
    claimant: text().$type<Claimant>().notNull(),
    rateKm: money(),
    removed: boolean().notNull().default(false),
    createdAt: createdAt(),
  },
  table => [index().on(table.companyId), companyRows()],
);

export type VehicleFacts = Pick<
  typeof vehicles.$inferSelect,
  'plate' | 'kind' | 'fuel' | 'consumption' | 'ownership' | 'claimant' | 'rateKm'
>;

export const trips = pgTable(
  'trips',
  {
    id: id(),
    companyId: companyId(),
    version: version(),
    vehicleId: uuid()
      .notNull()
      .references(() => vehicles.id, { onDelete: 'cascade' }),
    /** As it was when the trip was saved. The allowance is computed on reading, so new rates apply. */
    vehicle: jsonb().$type<VehicleFacts>().notNull(),
    date: day().notNull(),
    from: text('from_place').notNull(),
    to: text('to_place').notNull(),
    /** The two places, folded and in alphabetical order. */
    route: text().notNull(),
    km: text().notNull(),
    purpose: text().notNull(),
    source: text().$type<'gps' | 'manual'>().notNull(),
    startTime: text(),
    endTime: text(),
    freeMeals: integer().notNull(),
    fuelPrice: money(),
    mealRate: money(),
    createdAt: createdAt(),
  },
  table => [
    index().on(table.companyId, table.date),
    index().on(table.companyId, table.route, table.createdAt),
    companyRows(),
  ],
);
export type TripRow = typeof trips.$inferSelect;
