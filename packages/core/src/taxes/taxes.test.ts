import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isWorkingDay } from '../holidays';
import {
  controlStatement,
  flatTax,
  incomeTax,
  returnDifference,
  socialInsurance,
  sumOfEntries,
  taxAdvances,
  taxDates,
  taxParameters,
  vatReturn,
} from '.';

const law = taxParameters(2026);
const kc = crowns => crowns * 100;
const none = new Set();
const profile = {
  regime: 'standard',
  activity: 'main',
  firstMonth: 1,
  lastMonth: 12,
  lastTax: 0,
  socialAdvance: 0,
  healthAdvance: 0,
  returnTerm: 'ordinary',
  vatPeriod: 'month',
};
const dates = (changes, crossBorder = {}) =>
  taxDates({
    year: 2026,
    profile: { ...profile, ...changes },
    vatHistory: [{ from: '2020-01-01', status: 'payer' }],
    crossBorder: { services: none, goods: none, purchases: none, ...crossBorder },
  });
const of = (all, kind, field) => all.filter(one => one.kind === kind).map(one => one[field]);

test.each([
  [1_000_000, 0, 0, 1],
  [1_000_001, 0, 0, 2],
  [1_500_000, 0, 1_125_000, 1],
  [1_500_001, 0, 1_500_001, 2],
  [2_000_000, 1_500_000, 0, 1],
  [2_000_000, 1_499_999, 0, 3],
  [2_000_001, 2_000_001, 0, null],
])(
  'an income of %i with %i at 80%% and %i at 60%% needs band %s',
  (income, income80, income60, band) => {
    expect(
      flatTax(law, { income: kc(income), income80: kc(income80), income60: kc(income60) }).band,
    ).toBe(band);
  },
);

test('the higher rate, the bonus, the secondary threshold and the advances', () => {
  const tax = (base, earned, children = []) =>
    incomeTax(law, { base: kc(base), earned: kc(earned), otherCredits: 0, children });
  // 15% of 1,762,812 and 23% of 237,188.
  expect(tax(2_000_099, 3_000_000).taxBeforeCredits).toBe(kc(318_976));
  const children = [
    { months: 12, disabled: false },
    { months: 6, disabled: true },
  ];
  expect([134_400, 134_399].map(earned => tax(50_000, earned, children).bonus)).toEqual([
    kc(37_524),
    0,
  ]);
  expect(
    [117_520, 117_521].map(
      profit =>
        socialInsurance(law, { profit: kc(profit), months: 12, activity: 'secondary' }).premium,
    ),
  ).toEqual([0, kc(18_877)]);
  expect([30_000, 30_001, 150_001].map(last => taxAdvances(kc(last)).amount)).toEqual([
    0,
    kc(12_100),
    kc(37_600),
  ]);
});

test('the calendar follows the profile, and every date is a working day', () => {
  const monthly = dates({});
  expect(monthly.every(one => isWorkingDay(one.dueDate))).toBe(true);
  expect(of(monthly, 'socialAdvance', 'amount').slice(5, 7)).toEqual([kc(5_720), kc(5_005)]);
  expect(
    ['ordinary', 'electronic', 'adviser'].flatMap(returnTerm =>
      of(dates({ returnTerm }), 'social', 'dueDate'),
    ),
  ).toEqual(['2027-05-03', '2027-06-01', '2027-08-02']);
  expect(of(dates({ activity: 'employed' }), 'healthAdvance', 'period')).toEqual([]);

  const quarterly = dates(
    { vatPeriod: 'quarter' },
    { services: new Set(['2026-02', '2026-07', '2026-11']), goods: new Set(['2026-08']) },
  );
  expect(of(quarterly, 'controlStatement', 'dueDate')).toEqual([
    '2026-04-27',
    '2026-07-27',
    '2026-10-26',
    '2027-01-25',
  ]);
  expect(of(quarterly, 'ecList', 'period')).toEqual(['2026-Q1', '2026-07', '2026-08', '2026-11']);
  expect(
    of(dates({ vatPeriod: 'quarter', regime: 'company' }), 'controlStatement', 'period'),
  ).toHaveLength(12);
});

const entry = (kind, rate, base, partnerVatNumber = 'CZ12345679') => {
  const rates = [{ rate, base, vat: Math.round((base * rate) / 100) + 0 }];
  const sold = kind === 'sale';
  return {
    kind,
    partnerVatNumber,
    source: sold ? 'document' : 'expense',
    gross: base + rates[0].vat,
    output: sold ? rates : [],
    deductible: sold ? [] : rates,
  };
};

test('a document is listed singly only over 10,000, a credit note by its size', () => {
  const sale = (gross, dic) => ({ ...entry('sale', 21, 1, dic), gross });
  const { A4, A5 } = controlStatement([
    sale(1_000_000),
    sale(1_000_001),
    sale(-1_000_001),
    sale(5_000_000, null),
  ]);
  expect([A4, A5].map(rows => rows.map(one => one.gross))).toEqual([
    [1_000_001, -1_000_001],
    [1_000_000, 5_000_000],
  ]);
});

test('the control statement agrees with the return, and a difference completes what was filed', () => {
  const entries = fc.array(
    fc
      .tuple(
        fc.constantFrom('sale', 'purchase'),
        fc.constantFrom(21, 12),
        fc.integer({ min: -3e6, max: 3e6 }),
      )
      .map(parts => entry(...parts)),
  );
  fc.assert(
    fc.property(entries, entries, (filed, later) => {
      const all = [...filed, ...later];
      const { A4, A5, B2, B3 } = controlStatement(all);
      const now = vatReturn(all);
      for (const [line, rows, rate] of [
        [1, [...A4, ...A5], 21],
        [2, [...A4, ...A5], 12],
        [40, [...B2, ...B3], 21],
        [41, [...B2, ...B3], 12],
      ])
        expect(
          Math.abs(
            (now.lines.find(one => one.line === line)?.base ?? 0) - sumOfEntries(rows, rate).base,
          ),
        ).toBeLessThanOrEqual(50);
      expect(
        vatReturn(filed).balance + returnDifference(now.lines, vatReturn(filed).lines).balance,
      ).toBe(now.balance);
    }),
  );
});
