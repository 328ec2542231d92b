import type { Span } from '../phrases';
import type { Scan } from '../scan';
import { WORDS } from '../words';
import { describe } from './description';
import type { Figure, Role } from './figures';

/** One line's stretch of the sentence. */
export interface Group extends Span {
  price: Figure;
  quantity: Figure | null;
}

/** One way to read the numbers of a sentence. */
export interface Layout {
  groups: Group[];
  score: number;
}

const BEAM = 24;

/** The likeliest ways to give each figure a role, judged by its neighbours alone. */
function castings(figures: Figure[]): { roles: Role[]; score: number }[] {
  let beam = [{ roles: [] as Role[], score: 0 }];
  for (const { fits } of figures) {
    const options = Object.entries(fits) as [Role, number][];
    beam = beam
      .flatMap(({ roles, score }) =>
        options.map(([role, fit]) => ({ roles: [...roles, role], score: score + fit })),
      )
      .sort((a, b) => b.score - a.score)
      .slice(0, BEAM);
  }
  return beam;
}

/** Where a list may be cut: after commas, "and", line ends and full stops. */
function separators(scan: Scan): Span[] {
  const marks = scan.each(i =>
    scan.isSign(i, ',;\n•|') ? { start: i, end: i + 1 } : scan.at(WORDS.and, i),
  );
  const stops = scan.tokens.flatMap((token, i) =>
    (token.dot &&
      (token.kind === 'number' || token.key.length > 3 || scan.tokens[i + 1]?.capital)) ||
    scan.at(WORDS.minus, i + 1)
      ? [{ start: i + 1, end: i + 1 }]
      : [],
  );
  return [...marks, ...stops].sort((a, b) => a.start - b.start);
}

function arrange(scan: Scan, cuts: Span[], prices: Figure[], quantities: Figure[]): Layout | null {
  const spans = [...prices.map(one => one.asPrice), ...quantities.map(one => one.asQuantity)];
  const hasText = (start: number, end: number) => describe(scan, { start, end }, spans) !== '';
  const inside = (start: number, end: number) =>
    quantities.filter(({ amount }) => amount.start >= start && amount.start < end);
  const groups: Group[] = [];
  let score = prices.length > 0 ? 2 : 0;
  let start = 0;

  for (const [i, price] of prices.entries()) {
    const next = prices[i + 1];
    let end = scan.tokens.length;
    if (next) {
      const from = price.amount.end;
      const between = inside(from, next.amount.start);
      // "500 an hour for 3 hours": a rate waits for its quantity.
      const awaited =
        price.isRate && inside(start, from).length === 0 && (between.length > 1 || !next.isRate)
          ? between[0]
          : undefined;
      const ownEnd = Math.max(price.asPrice.end, awaited?.asQuantity.end ?? 0);
      const nextStart = Math.min(
        next.asPrice.start,
        between.find(one => one !== awaited)?.asQuantity.start ?? Infinity,
      );
      const options = cuts.filter(
        cut => cut.start >= ownEnd && cut.end <= Math.max(nextStart, ownEnd),
      );
      const described = hasText(start, ownEnd);
      const cut =
        options.find(one => described && !hasText(ownEnd, one.start)) ??
        options.find(one => !hasText(one.end, nextStart)) ??
        options.find(one => scan.isSign(one.start, ',;\n') && hasText(start, one.start)) ??
        options.at(-1);
      end =
        cut?.start ??
        (described && !scan.at(WORDS.for, ownEnd) && !scan.at(WORDS.about, ownEnd)
          ? ownEnd
          : Math.max(nextStart, ownEnd));
      if (!cut) score -= 2;
    }
    const [quantity = null, surplus] = inside(start, end);
    if (surplus) return null;
    if (quantity)
      score +=
        price.isRate ||
        scan.before(WORDS.times, quantity.asQuantity.end) ||
        scan.before(WORDS.timesOver, quantity.asQuantity.end)
          ? 3
          : quantity.unit
            ? -1
            : -0.5;
    if (!quantity && price.isRate && prices.length > 1) score -= 2;
    // Of "12 x 350" the smaller is the quantity.
    if (
      quantity &&
      !quantity.unit &&
      !price.amount.isMoney &&
      Number.isInteger(price.amount.numeral.value) &&
      quantity.amount.numeral.value > price.amount.numeral.value
    )
      score -= 1;
    if (
      prices.length > 1 &&
      !hasText(start, end) &&
      !quantity &&
      !(price.isTotal && prices.length > 2)
    )
      score -= 3;
    groups.push({ start, end, price, quantity });
    start = end;
  }
  return prices.length === 0 && quantities.length > 0 ? null : { groups, score };
}

/** The ways to read the figures as lines, the likeliest first. */
export function findLayouts(scan: Scan, figures: Figure[]): Layout[] {
  const cuts = separators(scan);
  return castings(figures)
    .flatMap(({ roles, score }) => {
      const cast = (role: Role) => figures.filter((_, i) => roles[i] === role);
      const layout = arrange(scan, cuts, cast('price'), cast('quantity'));
      return layout ? [{ ...layout, score: layout.score + score }] : [];
    })
    .sort((a, b) => b.score - a.score);
}
