import { parseDecimal } from '@haler/core';
import { CLAIMANTS, FUELS, OWNERSHIPS, VEHICLE_KINDS } from '@haler/core/mileage';
import * as z from 'zod';
import { day, id, month, requiredText, spelled, text, total, version } from '../fields';
import { COMPANY, route } from '../route';

function readTime(typed: string): string | null {
  const [, hours, minutes = '00'] = /^(\d{1,2})(?:[:.,]?([0-5]\d))?$/.exec(typed.trim()) ?? [];
  const time = hours && `${hours.padStart(2, '0')}:${minutes}`;
  return time && time <= '24:00' ? time : null;
}

const time = spelled(readTime, 'invalid_time');
/** Two decimals at most, so that "1,200" is refused instead of being read as 1.2. */
const quantity = (max: number) =>
  spelled(typed => (/[.,]\d{3}/.test(typed) ? null : parseDecimal(typed)), 'invalid_number')
    .refine(value => !(Number(value) <= 0), 'too_small')
    .refine(value => !(Number(value) > max), 'too_large');
const rate = (max: number) => z.int().min(1).max(max).nullable().default(null);

export const vehicleFields = z.object({
  plate: requiredText(20),
  name: text(60).default(''),
  kind: z.enum(VEHICLE_KINDS),
  fuel: z.enum(FUELS),
  /** Litres or kWh for 100 km. */
  consumption: quantity(99),
  ownership: z.enum(OWNERSHIPS),
  claimant: z.enum(CLAIMANTS),
  /** Used only in a year whose official rate is not known yet. */
  rateKm: rate(5000),
});
export const vehicle = vehicleFields.extend({
  id,
  version,
  consumption: z.string(),
  name: z.string(),
  plate: z.string(),
  rateKm: z.int().nullable(),
});
export type Vehicle = z.infer<typeof vehicle>;

export const tripFields = z.object({
  vehicleId: id,
  date: day,
  from: requiredText(120),
  to: requiredText(120),
  km: quantity(3000),
  purpose: requiredText(200),
  source: z.enum(['gps', 'manual']).default('manual'),
  startTime: time.nullable().default(null),
  endTime: time.nullable().default(null),
  freeMeals: z.int().min(0).max(3).default(0),
  /** A litre or kWh, from a receipt. */
  fuelPrice: rate(50_000),
  /** Used only in a year whose official rate is not known yet. */
  mealRate: rate(200_000),
});

const allowance = z.object({
  base: total,
  fuel: total,
  meal: total,
  total,
  provisional: z.boolean(),
});

export const trip = z.object({
  id,
  version,
  vehicleId: id,
  plate: z.string(),
  date: day,
  from: z.string(),
  to: z.string(),
  km: z.string(),
  purpose: z.string(),
  source: z.enum(['gps', 'manual']),
  startTime: z.string().nullable(),
  endTime: z.string().nullable(),
  freeMeals: z.int(),
  fuelPrice: z.int().nullable(),
  mealRate: z.int().nullable(),
  claimant: z.enum(CLAIMANTS),
  allowance,
});
export type Trip = z.infer<typeof trip>;

const tripMonth = z.object({ items: z.array(trip), km: z.string(), totals: allowance });
export type TripMonth = z.infer<typeof tripMonth>;

const MILEAGE = `${COMPANY}/mileage` as const;
const writes = { access: 'write', feature: 'mileage' } as const;

export const mileageRoutes = {
  vehicles: route({
    method: 'GET',
    path: `${MILEAGE}/vehicles`,
    summary: 'The company’s vehicles',
    access: 'read',
    response: z.object({ items: z.array(vehicle) }),
  }),
  saveVehicle: route({
    method: 'PUT',
    path: `${MILEAGE}/vehicles/:vehicleId`,
    summary: 'Add a vehicle, or with `version` change it; saved trips keep its old details',
    ...writes,
    body: vehicleFields.extend({ version: version.optional() }),
    response: vehicle,
  }),
  removeVehicle: route({
    method: 'DELETE',
    path: `${MILEAGE}/vehicles/:vehicleId`,
    summary: 'Stop using a vehicle; its trips stay',
    ...writes,
    response: 'none',
  }),
  month: route({
    method: 'GET',
    path: `${MILEAGE}/trips`,
    summary: 'A month’s trips with their allowances and totals',
    access: 'read',
    query: z.object({ month }),
    response: tripMonth,
  }),
  trip: route({
    method: 'GET',
    path: `${MILEAGE}/trips/:tripId`,
    summary: 'One trip',
    access: 'read',
    response: trip,
  }),
  saveTrip: route({
    method: 'PUT',
    path: `${MILEAGE}/trips/:tripId`,
    summary: 'Add a trip, or with `version` change it',
    ...writes,
    body: tripFields.extend({ version: version.optional() }),
    response: trip,
  }),
  removeTrip: route({
    method: 'DELETE',
    path: `${MILEAGE}/trips/:tripId`,
    summary: 'Delete a trip',
    ...writes,
    response: 'none',
  }),
  export: route({
    method: 'GET',
    path: `${MILEAGE}/export`,
    summary: 'A month’s log as PDF or CSV',
    access: 'read',
    query: z.object({ month, format: z.enum(['pdf', 'csv']) }),
    response: 'file',
  }),
  places: route({
    method: 'GET',
    path: `${MILEAGE}/places`,
    summary: 'Czech places by the start of their name, largest first',
    access: 'read',
    query: z.object({ search: text(120) }),
    response: z.object({ items: z.array(z.string()) }),
  }),
  nearestPlace: route({
    method: 'POST',
    path: `${MILEAGE}/nearest-place`,
    summary: 'The place nearest to a position, which is not stored',
    ...writes,
    body: z.object({
      latitude: z.number().min(-90).max(90),
      longitude: z.number().min(-180).max(180),
    }),
    response: z.object({ name: z.string().nullable() }),
  }),
  distance: route({
    method: 'GET',
    path: `${MILEAGE}/distance`,
    summary: 'The kilometres last saved between two places, or an estimate',
    access: 'read',
    query: z.object({ from: requiredText(120), to: requiredText(120) }),
    response: z.object({
      km: z.string().nullable(),
      source: z.enum(['lastTrip', 'estimate', 'unknown']),
    }),
  }),
};
