import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, isWorkingDay } from '..';
import { PERIOD_UNITS, deliveryDay, payByDay, periodEnd, termEnd } from '.';

test.each([
  ['2027-02-05', 15, 'days', 'general', '2027-02-22'],
  ['2027-06-18', 17, 'days', 'tax', '2027-07-07'],
  ['2027-03-24', 3, 'workingDays', 'general', '2027-03-31'],
  ['2027-03-15', 1, 'months', 'general', '2027-04-15'],
  ['2027-03-15', 1, 'months', 'tax', '2027-04-16'],
  ['2027-02-02', 2, 'weeks', 'tax', '2027-02-17'],
  ['2028-01-31', 1, 'months', 'general', '2028-02-29'],
])('from %s, %i %s under %s rules end on %s', (event, count, unit, procedure, end) => {
  expect(periodEnd(event, { count, unit }, procedure)).toBe(end);
});

test('a letter is delivered by the first sign-in, or on the tenth day moved off a weekend', () => {
  expect(deliveryDay('2027-02-03', '2027-02-07')).toBe('2027-02-07');
  expect(deliveryDay('2027-02-03', null)).toBe('2027-02-15');
  expect(deliveryDay('2027-02-03', '2027-03-01')).toBe('2027-02-15');
});

test('a named date stays, and a period can run from the shifted end of another', () => {
  const days = { arrived: '2027-02-01', delivered: '2027-02-05' };
  const appeal = { count: 15, unit: 'days', procedure: 'general', from: 'delivery' };
  expect(termEnd({ date: '2027-02-06' }, days)).toBe('2027-02-06');
  expect(termEnd({ ...appeal, from: 'arrival' }, days)).toBe('2027-02-16');
  expect(termEnd({ ...appeal, count: 8, from: appeal }, days)).toBe('2027-03-02');
  expect(payByDay('2027-02-22')).toBe('2027-02-18');
});

test('every period ends on a later working day, and the general count is never the later one', () => {
  const day = fc.nat(3000).map(offset => addDays('2024-01-01', offset));
  const span = fc.record({
    count: fc.integer({ min: 1, max: 60 }),
    unit: fc.constantFrom(...PERIOD_UNITS),
  });
  fc.assert(
    fc.property(day, span, (event, period) => {
      const end = periodEnd(event, period, 'general');
      expect(end > event && isWorkingDay(end)).toBe(true);
      expect(end <= periodEnd(event, period, 'tax')).toBe(true);
    }),
  );
});
