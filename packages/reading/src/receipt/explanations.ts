import type { Minor } from '@haler/core';
import { isConversion, printedRates } from './conversions';
import type { Figure } from './figures';
import { says, type Meaning } from './phrases';
import type { Sheet } from './sheet';

/** The paper's own arithmetic shows that an amount is the price with something added or taken off. */
export interface Explanation {
  price: Minor;
  by: 'extra' | 'advance' | 'payment' | 'change' | 'discount' | 'conversion';
}

const MOST = 12;
/** One of the two sums may be rounded to whole crowns. */
const near = (a: Minor, b: Minor) =>
  a === b || (Math.abs(a - b) < 100 && (a % 100 === 0 || b % 100 === 0));

/** `prices` are the amounts that something calls a sum; only they can explain another.
 * `totals` are those of them that a label calls a total. */
export function explainer(
  sheet: Sheet,
  figures: readonly Figure[],
  prices: readonly Minor[],
  totals: readonly Minor[],
) {
  const money = figures.filter(figure => figure.isMoney && figure.isLast && figure.value >= 100);
  const labelled = (...meanings: Meaning[]) =>
    money.filter(({ label }) => says(label, ...meanings)).slice(0, MOST);
  const valuesOf = (...meanings: Meaning[]) => labelled(...meanings).map(figure => figure.value);
  const [advances, discounts, changes] = [
    valuesOf('advance'),
    valuesOf('discount'),
    valuesOf('tendered'),
  ];
  const payments = valuesOf('paid', 'card', 'cash', 'tendered');
  const extras = valuesOf('extra').flatMap(extra => [extra, ...payments.map(paid => extra - paid)]);
  const asked = labelled('toPay');
  const rates = printedRates(sheet);
  const firstRow = new Map(figures.toReversed().map(({ value, row }) => [value, row.index]));
  const rowOf = (value: Minor) => firstRow.get(value) ?? Infinity;

  return (amount: Minor): Explanation | undefined => {
    const isAsked = asked.some(figure => figure.value === amount);
    const differsBy = (price: Minor, parts: Minor[], sign: number) =>
      parts.some(part => Math.abs(part) >= 100 && near(price + sign * part, amount));
    const tests: [Explanation['by'], (price: Minor) => boolean][] = [
      [
        'extra',
        price =>
          differsBy(price, extras, 1) && !payments.some(paid => paid === price && price > amount),
      ],
      // When more was paid in advance than was used, the difference comes back.
      [
        'advance',
        price =>
          differsBy(price, advances, -1) || (price > amount && differsBy(-price, advances, 1)),
      ],
      [
        'payment',
        price => isAsked && rowOf(price) < rowOf(amount) && differsBy(price, payments, -1),
      ],
      [
        'discount',
        price =>
          !isAsked &&
          asked.some(one => one.value === price && one.row.index > rowOf(amount)) &&
          differsBy(price, discounts, 1),
      ],
      // Of a sum in two currencies, the one called the total counts, or else the first.
      [
        'conversion',
        price =>
          (totals.includes(price) === totals.includes(amount)
            ? rowOf(price) < rowOf(amount)
            : totals.includes(price)) &&
          rates.some(
            rate => isConversion(price, amount, rate) || isConversion(amount, price, rate),
          ),
      ],
    ];
    for (const [by, explains] of tests) {
      const price = prices.find(one => Math.abs(one - amount) >= 100 && explains(one));
      if (price !== undefined) return { price, by };
    }
    const change = changes.find(
      one => rowOf(one) > rowOf(amount) && rowOf(amount - one) < rowOf(amount),
    );
    return change !== undefined && payments.includes(amount) && !prices.includes(amount)
      ? { price: amount - change, by: 'change' }
      : undefined;
  };
}
