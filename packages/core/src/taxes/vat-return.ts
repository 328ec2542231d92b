import type { RateTotal } from '../documents';
import { roundToWhole, sumBy, type Minor } from '../money';
import { BASIC_RATE, REDUCED_RATE, type VatEntry, type VatEntryKind } from './vat-entries';

/** The basic rate's line; the reduced rate has the next one. */
const TAXED_LINES: Partial<Record<VatEntryKind, number>> = {
  sale: 1,
  euGoodsPurchase: 3,
  euServicePurchase: 5,
  reversePurchase: 10,
  otherPurchase: 12,
};
const UNTAXED_LINES: Partial<Record<VatEntryKind, number>> = {
  euGoodsSale: 20,
  euServiceSale: 21,
  export: 22,
  reverseSale: 25,
  otherSale: 26,
  exemptSale: 50,
};

export interface VatLine {
  line: number;
  base: Minor;
  vat: Minor;
}

const byRate = (first: number, rates: readonly RateTotal[]): VatLine[] =>
  rates.flatMap(({ rate, base, vat }) =>
    rate === BASIC_RATE || rate === REDUCED_RATE
      ? [{ line: rate === BASIC_RATE ? first : first + 1, base, vat }]
      : [],
  );

/** What one entry adds to the return. */
export function returnLinesOf({ kind, output, deductible }: VatEntry): VatLine[] {
  const untaxed = UNTAXED_LINES[kind];
  if (untaxed) return [{ line: untaxed, base: sumBy(output, one => one.base), vat: 0 }];
  const taxed = TAXED_LINES[kind];
  return taxed ? [...byRate(taxed, output), ...byRate(43, deductible)] : byRate(40, deductible);
}

function addUp(parts: readonly VatLine[]): VatLine[] {
  const lines = new Map<number, VatLine>();
  for (const { line, base, vat } of parts) {
    const known = lines.get(line) ?? { base: 0, vat: 0 };
    lines.set(line, { line, base: known.base + base, vat: known.vat + vat });
  }
  return [...lines.values()].sort((a, b) => a.line - b.line);
}

function withTotals(all: VatLine[]) {
  const lines = all.filter(one => one.base !== 0 || one.vat !== 0);
  const output = sumBy(lines, one => (one.line < 40 ? one.vat : 0));
  const input = sumBy(lines, one => (one.line >= 40 ? one.vat : 0));
  return { lines, output, input, balance: output - input };
}

/** Each line is rounded to whole crowns, and the totals add the rounded lines. */
export const vatReturn = (entries: readonly VatEntry[]) =>
  withTotals(
    addUp(entries.flatMap(returnLinesOf)).map(({ line, base, vat }) => ({
      line,
      base: roundToWhole(base),
      vat: roundToWhole(vat),
    })),
  );

export type VatReturn = ReturnType<typeof vatReturn>;

/** A supplementary return states only the differences from what was last filed. */
export const returnDifference = (now: readonly VatLine[], filed: readonly VatLine[]): VatReturn =>
  withTotals(
    addUp([...now, ...filed.map(({ line, base, vat }) => ({ line, base: -base, vat: -vat }))]),
  );
