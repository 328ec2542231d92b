import fc from 'fast-check';
import { expect, test } from 'vitest';
import { EMPTY_TRACK, addFix, estimateRoadKm, tripAllowance } from '.';

const trip = {
  date: '2026-04-02',
  who: 'employee',
  vehicle: 'car',
  ownership: 'private',
  km: '82.5',
  fuel: 'diesel',
  consumption: '5.5',
  minutes: 300,
  freeMeals: 0,
};

test.each([
  [{}, [48675, 15473, 15500, 79700]],
  [{ date: '2026-06-01', minutes: 299 }, [48675, 20192, 0, 68900]],
  [{ ownership: 'business', freeMeals: 2 }, [0, 0, 0, 0]],
  [{ who: 'soleTrader', minutes: 720 }, [48675, 15473, 0, 64148]],
  [
    { who: 'soleTrader', ownership: 'business', minutes: 721, freeMeals: 1 },
    [0, 15473, 18460, 33933],
  ],
  [{ who: 'recordOnly', minutes: 1200 }, [0, 0, 0, 0]],
])('the allowance for %j', (change, [base, fuel, meal, total]) => {
  expect(tripAllowance({ ...trip, ...change })).toEqual({
    base,
    fuel,
    meal,
    total,
    provisional: false,
  });
});

test('own rates count only in a year whose decree is missing', () => {
  const own = { ...trip, km: '10', provisionalRates: { perKm: 610, meal: 16000 } };
  expect(tripAllowance({ ...own, date: '2099-01-05' })).toMatchObject({
    base: 6100,
    meal: 16000,
    provisional: true,
  });
  expect(tripAllowance(own)).toMatchObject({ base: 5900, meal: 15500 });
  expect(tripAllowance({ ...trip, date: '2023-12-31' })).toBeNull();
});

test('a road distance is estimated from the straight line', () => {
  expect(estimateRoadKm({ latitude: 50, longitude: 15 }, { latitude: 49, longitude: 15 })).toBe(
    137,
  );
});

const at = (metresNorth, seconds, accuracy = 10) => ({
  latitude: 50 + metresNorth / 111_195,
  longitude: 14,
  accuracy,
  time: seconds * 1000,
});

test('a parked phone covers no distance', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -14, max: 14 })), drift => {
      expect(drift.map((metres, second) => at(metres, second)).reduce(addFix, EMPTY_TRACK).km).toBe(
        0,
      );
    }),
  );
});

test('wild and vague fixes are dropped, and a tunnel is bridged', () => {
  const fixes = [
    at(0, 0),
    at(0, 600),
    at(9000, 601),
    at(200, 610),
    at(900, 620, 400),
    at(400, 630),
    at(3400, 800),
  ];
  const track = fixes.reduce(addFix, EMPTY_TRACK);
  expect(track.km).toBeCloseTo(3.4, 2);
  expect(track.bridgedKm).toBeCloseTo(3, 2);
});
