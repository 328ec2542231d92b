import fc from 'fast-check';
import { expect, test } from 'vitest';
import { expenseFigures, expenseWarnings, signedLikeTotal, vatRowFromGross } from '.';

const purchase = {
  date: '2026-03-05',
  currency: 'CZK',
  fxRate: null,
  totalGross: 121000,
  vatRows: [{ rate: 21, base: 100000, vat: 21000 }],
  vatTreatment: 'domestic',
  reverseChargeRate: 21,
  claimVat: true,
  privatePercent: 0,
};
const service = {
  ...purchase,
  currency: 'EUR',
  fxRate: '24.5',
  totalGross: 10000,
  vatRows: [],
  vatTreatment: 'euService',
};

test.each([
  [purchase, 'payer', { cost: 100000, deductible: purchase.vatRows, selfAssessed: null }],
  [purchase, 'identified', { cost: 121000, deductible: [] }],
  [{ ...purchase, claimVat: false }, 'payer', { cost: 121000, deductible: [] }],
  [{ ...purchase, vatTreatment: 'foreign' }, 'payer', { cost: 121000, deductible: [] }],
  [
    { ...purchase, privatePercent: 30 },
    'payer',
    { cost: 70000, deductible: [{ rate: 21, base: 70000, vat: 14700 }] },
  ],
  [
    service,
    'payer',
    { cost: 245000, selfAssessed: { base: 245000, vat: 51450 }, deductible: [{ vat: 51450 }] },
  ],
  [service, 'identified', { cost: 296450, selfAssessed: { vat: 51450 }, deductible: [] }],
])('figures %#', (expense, status, figures) => {
  expect(expenseFigures(expense, status)).toMatchObject(figures);
});

test('a full refund undoes its purchase, however its summary was signed', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 100, max: 1e9 }),
      fc.integer({ min: 0, max: 100 }),
      (totalGross, privatePercent) => {
        const bought = {
          ...purchase,
          totalGross,
          privatePercent,
          fxRate: '24.315',
          vatRows: [vatRowFromGross(totalGross, 21)],
        };
        const refund = {
          ...bought,
          totalGross: -totalGross,
          vatRows: signedLikeTotal(bought.vatRows, -totalGross),
        };
        expect(expenseFigures(bought, 'payer').cost + expenseFigures(refund, 'payer').cost).toBe(0);
      },
    ),
  );
});

test('warnings follow from the figures', () => {
  const warnings = (expense, status) =>
    expenseWarnings({ number: null, supplierDic: null, ...expense }, status);
  const costing = totalGross => ({
    ...purchase,
    totalGross,
    vatRows: [vatRowFromGross(totalGross, 21)],
  });
  expect(warnings({ ...purchase, totalGross: 130000 }, 'payer')).toEqual(['vatDoesNotAddUp']);
  expect(warnings(costing(1000000), 'payer')).toEqual([]);
  expect(warnings(costing(1000001), 'payer')).toEqual(['needsFullTaxDocument']);
  expect(warnings(service, 'nonPayer')).toEqual(['becomesIdentified']);
});
