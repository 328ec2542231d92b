import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import * as core from './index';

const amounts = fc.integer({ min: -core.MAX_AMOUNT, max: core.MAX_AMOUNT });
const days = fc.integer({ min: 0, max: 20_000 }).map(count => core.addDays('2000-01-01', count));

describe('money', () => {
  test('is exact where floats are not, and rounds halves away from zero', () => {
    expect(core.scale(3350, '1.15')).toBe(3853);
    expect([core.scale(2469, '0.5'), core.scale(2469, '-0.5')]).toEqual([1235, -1235]);
    expect(core.scale(1240000, 21, 121)).toBe(215207);
    expect([core.roundToWhole(272250), core.roundToWhole(-149)]).toEqual([272300, -100]);
  });

  test.each([
    ['12,400', 1240000],
    ['12 400,5', 1240050],
    ['1.500,-', 150000],
    ['1,250.50', 125050],
    ['−0,35', -35],
    ["1'000'000", 100000000],
    ['1.234.56', null],
    ['0.500', null],
    ['12,34,56', null],
    ['', null],
  ])('reads %s', (typed, amount) => expect(core.parseAmount(typed)).toBe(amount));

  test('reads back whatever it prints', () => {
    fc.assert(
      fc.property(
        amounts,
        fc.constantFrom(...core.LOCALES),
        fc.boolean(),
        (amount, locale, short) => {
          expect(core.parseAmount(core.formatAmount(amount, locale, { short }))).toBe(amount);
          expect(core.decimalToMinor(core.minorToDecimal(amount))).toBe(amount);
        },
      ),
    );
  });

  test('spells decimals one way', () => {
    expect(['02,50', '.5', '-0.0', '100', '1e3'].map(core.parseDecimal)).toEqual([
      '2.5',
      '0.5',
      '0',
      '100',
      null,
    ]);
    expect(core.fromFraction({ numerator: -2n, denominator: 3n }, 3)).toBe('-0.667');
    expect(core.fromFraction({ numerator: 100n, denominator: 1n }, 0)).toBe('100');
  });
});

describe('days', () => {
  test('adding and measuring agree', () => {
    fc.assert(
      fc.property(days, fc.integer({ min: -900, max: 900 }), (day, count) => {
        expect(core.daysBetween(day, core.addDays(day, count))).toBe(count);
        expect(core.isWorkingDay(core.shiftToWorkingDay(day))).toBe(true);
      }),
    );
  });

  test('months end where the calendar does', () => {
    expect(core.addMonths('2027-01-31', 1)).toBe('2027-02-28');
    expect(core.endOfMonth('2028-02')).toBe('2028-02-29');
    expect(core.isDay('2027-02-29')).toBe(false);
  });

  test('holidays follow Easter', () => {
    expect([2024, 2025, 2026, 2027, 2028, 2038].map(core.easterSunday)).toEqual([
      '2024-03-31',
      '2025-04-20',
      '2026-04-05',
      '2027-03-28',
      '2028-04-16',
      '2038-04-25',
    ]);
    expect(core.shiftToWorkingDay('2027-03-26')).toBe('2027-03-30');
    expect(core.addWorkingDays('2026-12-22', 5)).toBe('2026-12-31');
  });
});

test('identifiers are read as people type them', () => {
  expect(core.normalizeIco('12 35 62')).toBe('00123562');
  expect(['12345679', '00123562'].map(core.hasValidIcoCheckDigit)).toEqual([true, false]);
  expect(core.normalizeDic('czCZ 12345679')).toBe('CZ12345679');
  expect(['gr 094014201', 'Delta', 'US123456789'].map(core.normalizeEuVatNumber)).toEqual([
    'EL094014201',
    null,
    null,
  ]);
});

test('bank accounts are checked in both spellings', () => {
  const iban = 'CZ6508000000192000145399';
  expect(
    ['19-2000145399 / 0800', core.formatIban(iban).toLowerCase()].map(core.parseBankAccount),
  ).toEqual([iban, iban]);
  expect(core.ibanToCzechAccount(iban)).toBe('19-2000145399/0800');
  expect(core.parseBankAccount('DE89 3704 0044 0532 0130 00')).toBe('DE89370400440532013000');
  expect(
    ['19-2000145398/0800', 'DE89370400440532013001', '00/0100'].map(core.parseBankAccount),
  ).toEqual([null, null, null]);
});

test('plurals follow each language', () => {
  const forms = locale =>
    [1, 3, 5, 12, 21, 22].map(count => core.plural(locale, count, 'a', 'b', 'c')).join('');
  expect([forms('cs'), forms('uk')]).toEqual(['abcccc', 'abccab']);
});
