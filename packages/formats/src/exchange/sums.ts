import {
  fromFraction,
  negate,
  negateDecimal,
  percentOf,
  scale,
  sumBy,
  toFraction,
  type Day,
  type Decimal,
  type Minor,
} from '@haler/core';
import {
  grossOfRates,
  mergeRates,
  negateRates,
  vatRatesOn,
  type RateTotal,
} from '@haler/core/documents';
import type { ExchangeDocument, ExchangeLine, ExchangeSums } from './model';

/** With the rounding, before advances are deducted. */
export const totalOf = ({ rates, rounding }: Pick<ExchangeSums, 'rates' | 'rounding'>): Minor =>
  grossOfRates(rates) + rounding;

export const payableOf = (sums: ExchangeSums): Minor => totalOf(sums) - grossOfRates(sums.advances);

export const vatOfRates = (rates: readonly RateTotal[]): Minor => sumBy(rates, one => one.vat);

export const filledRates = (rates: readonly RateTotal[]) =>
  mergeRates(rates).filter(one => one.base !== 0 || one.vat !== 0);

const EVER_USED = [21, 12, 15, 10, 20, 14, 19, 9, 22, 5];

/** The rate that gives this VAT, which programs round by line or to whole crowns; null if none does. */
export function rateBehind(base: Minor, vat: Minor, day: Day): number | null {
  if (vat === 0) return 0;
  const miss = (rate: number) => Math.abs(percentOf(base, rate) - vat);
  const current = [...vatRatesOn(day)].sort((a, b) => miss(a) - miss(b));
  return current.find(rate => miss(rate) <= 100) ?? EVER_USED.find(rate => miss(rate) <= 1) ?? null;
}

/** The same where the record is known to hold one rate only. */
export const nearestRate = (base: Minor, vat: Minor, day: Day): number =>
  rateBehind(base, vat, day) ?? (base === 0 ? 0 : Math.abs(Math.round((vat / base) * 100)));

export type Slot = 'high' | 'low' | 'third' | 'none';

/** Accounting programs name a rate by its level. The second reduced one ran from 2015 to 2023. */
export function slotOf(rate: number, day: Day): Slot {
  if (rate === 0) return 'none';
  if (rate >= 19) return 'high';
  return rate === 10 && day >= '2015-01-01' ? 'third' : 'low';
}

export function inSlot(rates: readonly RateTotal[], slot: Slot, day: Day) {
  const own = rates.filter(one => slotOf(one.rate, day) === slot);
  return { rate: own[0]?.rate ?? null, base: sumBy(own, one => one.base), vat: vatOfRates(own) };
}

/** Programs disagree on a credit note's sign, so it is taken from the type; a negative invoice is one. */
export function withSignOfType(document: ExchangeDocument): ExchangeDocument {
  const total = totalOf(document);
  if (total < 0 && document.type === 'invoice') return { ...document, type: 'credit' };
  if (total <= 0 || document.type !== 'credit') return document;
  const { rates, rounding, advances, lines, paid } = document;
  return {
    ...document,
    rates: negateRates(rates),
    rounding: negate(rounding),
    advances: negateRates(advances),
    lines: lines.map(line => ({
      ...line,
      qty: negateDecimal(line.qty),
      base: negate(line.base),
      vat: negate(line.vat),
    })),
    paid: paid && { ...paid, amount: negate(paid.amount) },
  };
}

/** What was paid, from what the source says is left. */
export function paidWhenLeft(
  payable: Minor,
  left: Minor,
  date: Day | null,
): ExchangeDocument['paid'] {
  const amount = payable - (payable < 0 ? -Math.abs(left) : left);
  return amount === 0 || amount * payable < 0 ? null : { date, amount };
}

/** Sums in crowns as sums in a currency whose total is known. The first base takes the difference. */
export function ratesInCurrency(
  czk: readonly RateTotal[],
  fxRate: Decimal,
  total: Minor,
): RateTotal[] {
  const [first = { rate: 0, base: 0, vat: 0 }, ...others] = czk.map(({ rate, base, vat }) => ({
    rate,
    base: scale(base, 1, fxRate),
    vat: scale(vat, 1, fxRate),
  }));
  return [{ ...first, base: total - first.vat - grossOfRates(others) }, ...others];
}

export function quotient(top: Decimal, bottom: Decimal, places: number): Decimal {
  const [a, b] = [toFraction(top), toFraction(bottom)];
  return fromFraction(
    { numerator: a.numerator * b.denominator, denominator: a.denominator * b.numerator },
    places,
  );
}

/** One line a rate, for a document that lists nothing. */
export const linesOfRates = ({ rates, subject, number }: ExchangeDocument): ExchangeLine[] =>
  rates.map(one => ({ ...one, text: subject || (number ?? ''), qty: '1', unit: null }));

/** A line whose price in whole haléře would not multiply back to its total becomes one piece. */
export function withExactPrice(line: ExchangeLine): ExchangeLine & { unitPrice: Minor } {
  const unitPrice = Number(line.qty) === 0 ? 0 : scale(line.base, 1, line.qty);
  if (scale(unitPrice, line.qty) === line.base && line.qty.length <= 18)
    return { ...line, unitPrice };
  const text = `${line.text} (${[line.qty, line.unit].filter(Boolean).join(' ')})`;
  return { ...line, text, qty: '1', unit: null, unitPrice: line.base };
}
