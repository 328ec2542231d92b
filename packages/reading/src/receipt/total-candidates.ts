import type { Minor } from '@haler/core';
import { groupBy } from '@haler/core';
import { explainer, type Explanation } from './explanations';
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
  excuse: Explanation | undefined;
  /** Another sum is explained as this one with something added or taken off. */
  implied: boolean;
}

const NAMED = 4;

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

export function findTotalCandidates(
  sheet: Sheet,
  figures: readonly Figure[],
  taxedSums: ReadonlySet<Minor>,
): TotalCandidate[] {
  const points = new Map(figures.map(figure => [figure, labelPoints(figure)]));
  const pointsOf = (figure: Figure | undefined) => (figure && points.get(figure)) ?? 0;
  const amounts = figures.filter(
    figure => figure.value !== 0 && (figure.isMoney || pointsOf(figure) > 0),
  );
  const byValue = groupBy(amounts, figure => figure.value);
  const largest = Math.max(...byValue.keys());
  const candidates = [...byValue]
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
    .slice(0, 40);
  const prices = candidates.filter(
    one =>
      one.named ||
      taxedSums.has(one.value) ||
      one.figures.some(({ label }) => says(label, 'subtotal')),
  );
  const explain = explainer(
    sheet,
    figures,
    prices.map(one => one.value),
    prices.filter(one => one.named).map(one => one.value),
  );
  const explained = candidates.map(one => ({ ...one, excuse: explain(one.value) }));
  return explained.map(one => ({
    ...one,
    implied: explained.some(({ excuse, points }) => excuse?.price === one.value && points > 1.5),
  }));
}
