import type { Minor } from '@haler/core';
import type { Figure } from './figures';
import { matcherOf, says } from './phrases';
import type { Sheet } from './sheet';

/** An amount that may be the total, with all the places where it is printed. */
export interface TotalCandidate {
  value: Minor;
  /** The best-labelled first. */
  figures: Figure[];
  points: number;
  /** A label calls it a total. */
  named: boolean;
  /** The paper shows why it is not the price of this purchase. */
  excused: boolean;
}

export const NAMED = 4;

function labelPoints({ label, isLast, isMoney, currency }: Figure): number {
  const withoutGross = label.replace(new RegExp(matcherOf('gross'), 'g'), ' ');
  if (!isLast || says(label, 'discount', 'rounding', 'extra', 'exchangeRate')) return 0;
  // "Celkem (z toho DPH …)" is a total, but "DPH celkem" is not.
  if (says(withoutGross, 'net', 'vat', 'subtotal') && !says(label, 'toPay')) return 0;
  const doubt = isMoney || currency ? 0 : 1.5;
  if (says(label, 'toPay')) return 5.5 - doubt;
  if (says(label, 'advance', 'tendered')) return 0;
  if (says(label, 'gross')) return (says(label, 'total') ? 5 : 4.5) - doubt;
  if (says(label, 'total')) return NAMED - doubt;
  return isMoney && says(label, 'card', 'paid', 'cash') ? 1.5 : 0;
}

const RATE = /(?<![\d.,])(\d{1,3}[.,] ?\d{2,6})(?![\d.]| ?%)/g;

/** The exchange rates that the paper names. */
export function printedRates(sheet: Sheet): string[] {
  return sheet.rows
    .filter(row => says(row.plain, 'exchangeRate') || /\b1 ?([a-z]{3}|€) ?=/.test(row.plain))
    .flatMap(row => [...row.plain.matchAll(RATE)].map(match => match[0].replace(/[.,] ?/, '.')))
    .filter(rate => Number(rate) > 0 && Number(rate) !== 1);
}

export const isConversion = (from: Minor, to: Minor, rate: string) =>
  Math.abs(from * Number(rate) - to) <= Math.max(Number(rate), to / 2000, 2);

/** Tells the amounts that stand beside the price: with a tip or old debt, less an advance, converted. */
function excuser(sheet: Sheet, figures: readonly Figure[]) {
  const money = figures.filter(figure => figure.isMoney && figure.value > 0);
  const firstRow = new Map(money.toReversed().map(({ value, row }) => [value, row.index]));
  const labelled = (meaning: 'extra' | 'advance' | 'rounding') =>
    money.filter(({ label, isLast }) => isLast && says(label, meaning)).map(({ value }) => value);
  const [extras, advances] = [labelled('extra'), labelled('advance')];
  const sums = money
    .filter(figure => figure.isLast && !says(figure.label, 'net'))
    .map(one => one.value);
  const isSum = (value: Minor) => sums.some(other => Math.abs(other - value) < 100);
  const rates = printedRates(sheet);
  return (value: Minor) =>
    extras.some(extra => value - extra >= 100 && isSum(value - extra) && value !== 2 * extra) ||
    advances.some(paid => paid >= 100 && isSum(value + paid)) ||
    // More was paid in advance than was used, and this is what comes back.
    advances.some(paid => paid - value > value && isSum(paid - value)) ||
    // A conversion is printed after the amount that it converts.
    [...firstRow].some(
      ([other, row]) =>
        row < (firstRow.get(value) ?? 0) &&
        rates.some(rate => isConversion(other, value, rate) || isConversion(value, other, rate)),
    );
}

export function findTotalCandidates(sheet: Sheet, figures: readonly Figure[]): TotalCandidate[] {
  const points = new Map(figures.map(figure => [figure, labelPoints(figure)]));
  const pointsOf = (figure: Figure | undefined) => (figure && points.get(figure)) ?? 0;
  const byValue = new Map<Minor, Figure[]>();
  for (const figure of figures) {
    if (figure.value === 0 || !(figure.isMoney || pointsOf(figure) > 0)) continue;
    byValue.set(figure.value, [...(byValue.get(figure.value) ?? []), figure]);
  }
  const isExcused = excuser(sheet, figures);
  const largest = Math.max(...byValue.keys());
  return [...byValue]
    .map(([value, places]) => {
      places.sort((a, b) => pointsOf(b) - pointsOf(a));
      const [best, second] = [pointsOf(places[0]), pointsOf(places[1])];
      const repeats = Math.min(places.length - 1, 2) / 4 + Math.min(second, 1.5) / 2;
      return {
        value,
        figures: places,
        points: best + repeats + value / largest,
        named: best >= 2.5,
      };
    })
    .sort((a, b) => b.points - a.points)
    .slice(0, 40)
    .map(candidate => ({ ...candidate, excused: isExcused(candidate.value) }));
}
