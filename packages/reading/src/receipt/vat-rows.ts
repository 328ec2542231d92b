import { percentOf, type Minor } from '@haler/core';
import { vatRowFromGross, type ExpenseVatRow } from '@haler/core/expenses';
import { percentsIn, type Figure } from './figures';
import { says } from './phrases';
import type { Row, Sheet } from './sheet';

/** A base and a VAT amount that fit a rate, without their signs. */
export interface VatCandidate extends ExpenseVatRow {
  /** How much it looks like a line of the VAT summary. */
  points: number;
  /** Two printed figures add up to a third, or the VAT is exactly what the rate gives. */
  proof: 'sum' | 'rate' | null;
  /** Both the base and the VAT stand on the paper. */
  printed: boolean;
  row: Row;
}

/** Tried where a summary names its rates by letters or words, or OCR lost them. */
const USUAL_RATES = [21, 12, 15, 10, 19, 7, 20, 23, 5];
const HIGHEST_RATE = 27;
/** Summing VAT line by line moves it by a few hundredths. */
const SLACK = 5;
const NEARBY_ROWS = 8;
const KEPT_PER_RATE = 5;

const ratesOf = (row: Row) =>
  says(row.plain, 'discount') ? [] : percentsIn(row.plain).filter(rate => rate <= HIGHEST_RATE);

const namesVat = (row: Row) => says(row.plain, 'vat', 'net');

/** The rates that a row's amounts may belong to, with the points that each earns. */
function possibleRates(sheet: Sheet, row: Row, figures: readonly Figure[]): Map<number, number> {
  const heading = sheet.rows.slice(Math.max(row.index - 4, 0), row.index + 1);
  const inSummary = heading.some(namesVat);
  const rates = new Map<number, number>();
  if (inSummary) {
    for (const rate of USUAL_RATES) rates.set(rate, -2);
    for (const rate of heading.flatMap(ratesOf)) rates.set(rate, 0);
    for (const { value } of figures)
      if (USUAL_RATES.includes(value / 100)) rates.set(value / 100, 1);
  }
  for (const rate of ratesOf(row)) rates.set(rate, inSummary ? 2 : 0);
  rates.delete(0);
  return rates;
}

function candidatesFor(vat: Figure, rate: number, ratePoints: number, money: readonly Figure[]) {
  const near = money.filter(
    other =>
      other !== vat &&
      (ratePoints >= 2 || Math.abs(other.row.index - vat.row.index) <= NEARBY_ROWS),
  );
  let values: Set<Minor> | undefined;
  const isPrinted = (value: Minor) =>
    (values ??= new Set(near.map(other => other.value))).has(value);
  const found: VatCandidate[] = [];
  for (const other of near) {
    const sameRow = other.row === vat.row;
    const add = (base: Minor, tax: Minor, printed: boolean, proof: VatCandidate['proof']) => {
      const points = ratePoints + Number(sameRow) + Number(printed) + Number(proof === 'sum');
      found.push({ rate, base, vat: tax, points, proof, printed, row: vat.row });
    };
    const offAsBase = Math.abs((other.value * rate) / 100 - vat.value);
    const offAsGross = Math.abs((other.value * rate) / (100 + rate) - vat.value);
    if (offAsBase < 100) {
      const summed = isPrinted(other.value + vat.value);
      // VAT was once rounded up to whole crowns.
      const fits = offAsBase <= SLACK || (summed && ratePoints >= 2 && offAsBase < vat.value / 50);
      const exact = percentOf(other.value, rate) === vat.value;
      if (fits) add(other.value, vat.value, true, summed ? 'sum' : exact ? 'rate' : null);
    } else if (offAsGross <= 2 && ratePoints >= 1) {
      const exact = vatRowFromGross(other.value, rate).vat === vat.value;
      add(other.value - vat.value, vat.value, false, exact ? 'rate' : null);
    } else if (
      sameRow &&
      ratePoints >= 2 &&
      Math.abs(vat.value * (1 + rate / 100) - other.value) <= 2
    ) {
      // The VAT itself was not made out: these two are the base and the sum.
      add(vat.value, other.value - vat.value, false, null);
    }
  }
  return found
    .filter(one => one.vat > 0 && one.points >= 0)
    .sort((a, b) => b.points - a.points)
    .slice(0, 4);
}

function untaxedCandidates(money: readonly Figure[]): VatCandidate[] {
  return money
    .filter(({ row }) => percentsIn(row.plain).includes(0) || says(row.plain, 'untaxed'))
    .map(({ value, row }) => ({
      rate: 0,
      base: value,
      vat: 0,
      points: 0,
      proof: 'sum',
      printed: true,
      row,
    }));
}

/** Every pair of figures that arithmetic and their surroundings allow as a line of VAT, by rate. */
export function findVatCandidates(sheet: Sheet, figures: readonly Figure[]): VatCandidate[][] {
  const money = figures.filter(figure => figure.isMoney && figure.value > 0);
  const taxed = sheet.rows.flatMap(row => {
    const own = money.filter(figure => figure.row === row);
    if (own.length === 0) return [];
    const rates = [
      ...possibleRates(
        sheet,
        row,
        figures.filter(figure => figure.row === row),
      ),
    ];
    return own.flatMap(vat =>
      rates.flatMap(([rate, points]) => candidatesFor(vat, rate, points, money)),
    );
  });
  const byRate = new Map<number, VatCandidate[]>();
  for (const one of [...taxed, ...untaxedCandidates(money)].sort((a, b) => b.points - a.points)) {
    const known = byRate.get(one.rate) ?? [];
    if (!known.some(other => other.base === one.base && other.vat === one.vat)) known.push(one);
    byRate.set(one.rate, known);
  }
  // Items that show their own VAT fit too, but the summary is larger than any of them.
  return [...byRate.values()]
    .slice(0, 5)
    .map(rows => rows.sort((a, b) => b.base - a.base).slice(0, KEPT_PER_RATE));
}

/** Every way to take at most one line of each rate. */
export const vatSummaries = (byRate: readonly VatCandidate[][]): VatCandidate[][] =>
  byRate
    .reduce<VatCandidate[][]>(
      (sets, rows) => sets.flatMap(set => [set, ...rows.map(row => [...set, row])]),
      [[]],
    )
    .filter(set => set.some(row => row.rate > 0));

/** Whether a row names a VAT rate beside an amount, as a summary that was not made out would. */
export const showsVatAmounts = (figures: readonly Figure[]) =>
  figures.some(
    ({ isMoney, value, row }) =>
      isMoney && value > 0 && namesVat(row) && ratesOf(row).some(rate => rate > 0),
  );
