import { randomUUID } from 'node:crypto';
import { mileageRoutes as routes } from '@haler/contract/mileage';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing';
import { readFileText } from '../expenses';

const server = await startTestServer();
await server.travel('2027-02-10');
afterAll(() => server.close());

const CAR = {
  plate: '1BZ 4821',
  kind: 'car',
  fuel: 'petrol95',
  consumption: '6,0',
  ownership: 'private',
  claimant: 'soleTrader',
};
const TRIP = { date: '2026-03-02', from: 'Brno', to: 'Praha', km: '200', purpose: '=Veletrh' };

async function driver(options = {}, car = {}) {
  const owner = await server.owner(options);
  const vehicle = await owner.call(routes.saveVehicle, {
    params: { vehicleId: randomUUID() },
    body: { ...CAR, ...car },
  });
  const trip = (changes, tripId = randomUUID()) => ({
    params: { tripId },
    body: { ...TRIP, vehicleId: vehicle.id, ...changes },
  });
  return { owner, vehicle, trip };
}

test('a month adds up, and exports the same figures', async () => {
  const { owner, vehicle, trip } = await driver();
  const long = trip({ startTime: '6', endTime: '19.30' });
  await owner.call(routes.saveTrip, long);
  await owner.call(routes.saveTrip, long);
  await owner.call(routes.saveTrip, trip({ date: '2026-03-31', km: '10,5', fuelPrice: 4000 }));
  await owner.call(routes.saveTrip, trip({ date: '2026-04-01' }));
  await owner.call(routes.saveVehicle, {
    params: { vehicleId: vehicle.id },
    body: { ...CAR, consumption: '9', version: 1 },
  });

  const query = { month: '2026-03' };
  expect(await owner.call(routes.month, { query })).toMatchObject({
    km: '210.5',
    totals: { base: 124195, fuel: 44160, meal: 28400, total: 196755, provisional: false },
  });
  const csv = await owner.call(routes.export, { query: { ...query, format: 'csv' } });
  expect(csv.toString()).toContain(
    "2026-03-02;06:00–19:30;1BZ 4821;Brno;Praha;'=Veletrh;200;1180,00;416,40;284,00;1880,40",
  );
  expect(
    (await readFileText(await owner.call(routes.export, { query: { ...query, format: 'pdf' } })))
      .text,
  ).toMatch(/Kniha jízd[^]*1\s967,55/);
});

test('someone on the flat-rate tax keeps a log and claims nothing', async () => {
  const { owner, trip } = await driver({ taxRegime: 'flat' }, { claimant: 'recordOnly' });
  expect((await owner.call(routes.saveTrip, trip())).allowance.total).toBe(0);
  expect(
    (await owner.refusal(routes.saveVehicle, { params: { vehicleId: randomUUID() }, body: CAR }))
      .fields,
  ).toEqual({ claimant: 'claimant_not_possible' });
});

test('bad trips, other companies and the Basic plan are refused', async () => {
  const { owner, trip } = await driver();
  const saved = await owner.call(routes.saveTrip, trip({ startTime: '8:00', endTime: '12:00' }));
  const fields = async changes => (await owner.refusal(routes.saveTrip, trip(changes))).fields;
  expect(await fields({ startTime: '11:00', endTime: '24:00' })).toEqual({
    startTime: 'trip_overlaps',
  });
  expect(await fields({ startTime: '22:00', endTime: '2:00' })).toEqual({
    endTime: 'trip_ends_too_early',
  });
  expect(await fields({ date: '2027-02-11' })).toEqual({ date: 'trip_date_out_of_range' });
  expect(await fields({ km: '1,200' })).toEqual({ km: 'invalid_number' });
  const other = await driver();
  expect((await other.owner.refusal(routes.saveTrip, trip())).status).toBe(404);
  expect((await other.owner.refusal(routes.saveTrip, other.trip({}, saved.id))).status).toBe(404);
  expect(
    (await (await server.owner({ plan: 'basic' })).refusal(routes.saveTrip, trip())).code,
  ).toBe('plan_limit');
});

test('a distance is estimated from any spelling, until the user has saved their own', async () => {
  const { owner, trip } = await driver();
  const distance = (from, to) => owner.call(routes.distance, { query: { from, to } });
  for (const prague of ['Prague', 'praha 4', 'Прага', 'Dlouhá 1, 110 00 Praha'])
    expect(await distance(prague, 'Brno')).toEqual({ km: '229', source: 'estimate' });
  expect((await distance('Brno', 'Brno')).source).toBe('unknown');
  await owner.call(routes.saveTrip, trip());
  expect(await distance('praha', 'Brno')).toEqual({ km: '200', source: 'lastTrip' });
  expect((await owner.call(routes.places, { query: { search: 'plz' } })).items[0]).toBe('Plzeň');
  expect(
    await owner.call(routes.nearestPlace, { body: { latitude: 49.59, longitude: 17.25 } }),
  ).toEqual({ name: 'Olomouc' });
});
