import { normalizeDecimal, type Day } from '@haler/core';
import { namedDay, yearAt } from '../dates';
import { amountAt, type Amount } from '../money';
import { numeralAt } from '../numbers';
import type { Match, Span } from '../phrases';
import type { Scan } from '../scan';
import { WORDS } from '../words';
import type { Words } from '../words/en';
import { czechRateSign, isPartOfWord, perAt, skipTaken } from './neighbours';

export type Unit = keyof Words['unit'];
export type Role = 'price' | 'quantity' | 'text';

/** A number left in the sentence, with what its neighbours say about it. */
export interface Figure {
  amount: Amount;
  unit: Match<Unit> | null;
  /** With its "at", "per hour" or "total", as a price takes them. */
  asPrice: Span;
  asQuantity: Span;
  /** It is said to be the price of one. */
  isRate: boolean;
  per: Unit | null;
  isTotal: boolean;
  /** How well each role fits; a role that cannot is absent. */
  fits: Partial<Record<Role, number>>;
  /** "Room 12 800" could also be 12,800. */
  unsure: boolean;
}

function sizeFit({ value, form }: Amount['numeral']): number {
  if (form === 'bare' && value >= (value % 100 === 0 ? 1e7 : 1e6)) return -3;
  if (value >= 100) return form === 'bare' ? (value % 10 === 0 ? 2 : 1) : 4;
  return value < 10 ? -3 : -1;
}

function figureOf(scan: Scan, amount: Amount, today: Day, unsure: boolean): Figure {
  const { start, end, numeral, isMoney } = amount;
  const unit = isMoney ? null : scan.at(WORDS.unit, end);
  const timesAfter = scan.at(WORDS.times, unit?.end ?? end);
  const timesBefore = scan.before(WORDS.times, start);
  const lead = scan.skipBack(start - (scan.isSign(start - 1, ':') ? 1 : 0), WORDS.price);
  const rate =
    scan.before(WORDS.rate, lead) ?? scan.before(WORDS.rate, start) ?? czechRateSign(scan, start);
  const per = perAt(scan, skipTaken(scan, end));
  const totalBefore = scan.before(WORDS.total, scan.skipBack(lead, WORDS.about, WORDS.for));
  const totalAfter = scan.at(WORDS.total, end);
  const isTotal = Boolean(totalBefore ?? (totalAfter && !amountAt(scan, totalAfter.end)));
  const figure = {
    amount,
    unit,
    unsure,
    isTotal,
    per: per?.value ?? null,
    isRate: !isTotal && Boolean(rate ?? per ?? timesBefore ?? (isMoney && timesAfter)),
    asPrice: {
      start: totalBefore?.start ?? rate?.start ?? timesBefore?.start ?? lead,
      end: per?.end ?? (isTotal && !totalBefore ? totalAfter?.end : timesAfter?.end) ?? end,
    },
    asQuantity: { start: timesBefore?.start ?? start, end: timesAfter?.end ?? unit?.end ?? end },
  };
  if (isMoney) return { ...figure, fits: { price: 6 } };

  const previous = scan.free(start - 1);
  const wordFollows = scan.free(end)?.kind === 'word' && !scan.tokens[end - 1]?.dot;
  const closes =
    !wordFollows ||
    Boolean(
      scan.at(WORDS.for, end) ??
      scan.at(WORDS.about, end) ??
      scan.at(WORDS.and, end) ??
      scan.at(WORDS.to, end),
    );
  const opens =
    previous?.kind !== 'word' ||
    lead < start ||
    Boolean(
      scan.before(WORDS.for, start) ??
      scan.before(WORDS.about, start) ??
      scan.before(WORDS.and, start),
    );
  const isYear = numeral.form === 'bare' && yearAt(scan, start, today) !== null;
  const labelled = numeral.form === 'bare' && scan.before(WORDS.label, start) !== null;
  const afterName =
    previous?.kind === 'word' && !opens && /\p{Lu}/u.test(previous.text) && start > 1;
  const round = numeral.value >= 100 && numeral.value % 50 === 0;

  const price =
    sizeFit(numeral) +
    (closes ? 1 : 0) +
    (opens ? 0.5 : 0) +
    (rate || per || isTotal || lead < start ? 4 : 0) +
    (timesBefore ? 3 : timesAfter ? 1 : 0) -
    (unit ? 8 : 0) -
    (isYear ? 3 : 0);
  const text =
    (labelled ? (round ? 1 : 4) : 0) +
    (isYear ? (scan.before(WORDS.month, start) ? 5 : 2) : 0) +
    (afterName && !round ? 1 : 0) -
    (numeral.form === 'shaped' && numeral.value >= 100 ? 2 : 0);
  const counts = unit
    ? 3
    : timesAfter
      ? 3
      : timesBefore
        ? 2
        : !closes
          ? 0
          : rateFollows(scan, end)
            ? 0
            : null;
  const fits: Figure['fits'] = { price, text: text - (rate || per ? 2 : 0) };
  if (counts !== null && numeral.value > 0)
    fits.quantity =
      counts -
      (numeral.value >= 1000 && !unit ? 1.5 : 0) -
      (opens || unit ? 0 : 0.75) -
      (isYear ? 2 : 0);
  return { ...figure, fits };
}

const rateFollows = (scan: Scan, i: number) =>
  scan.at(WORDS.rate, i) !== null || scan.isSign(i, ',');

/** "An hour and a half", "2 hours 30 minutes", "1:30 h". */
function durationAt(scan: Scan, start: number): Figure | null {
  const clock = /^(\d+):(\d\d)$/.exec(scan.free(start)?.text ?? '');
  const whole = numeralAt(scan, start);
  const unit = scan.at(WORDS.unit, clock ? start + 1 : (whole?.end ?? scan.skip(start, WORDS.one)));
  if (!unit) return null;
  const half = scan.at(WORDS.andHalf, unit.end);
  const count = unit.value === 'hour' ? numeralAt(scan, scan.skip(unit.end, WORDS.and)) : null;
  const minutes = count && scan.at(WORDS.unit, count.end);
  const added = clock
    ? Number(clock[2]) / 60
    : half
      ? 0.5
      : minutes?.value === 'minute' && count
        ? count.value / 60
        : null;
  if (added === null) return null;
  const value = (clock ? Number(clock[1]) : (whole?.value ?? 1)) + added;
  const span = { start, end: (half ?? (clock ? unit : minutes) ?? unit).end };
  const numeral = {
    ...span,
    value,
    exact: normalizeDecimal(value.toFixed(3)),
    form: 'shaped' as const,
  };
  const amount = { ...span, numeral, minor: 0, currency: null, isMoney: false };
  const unsure = Number(numeral.exact) !== value;
  return {
    amount,
    unit,
    asPrice: span,
    asQuantity: span,
    isRate: false,
    per: null,
    isTotal: false,
    unsure,
    fits: { quantity: 3, text: 0 },
  };
}

/** Every number that may be a price or a quantity. */
export function findFigures(scan: Scan, today: Day): Figure[] {
  const found = scan.each(start => {
    const date = namedDay(scan, start, { today, lean: 'behind' });
    if (
      date &&
      !amountAt(scan, date.end - 1)?.isMoney &&
      !/^\d{3}\b/.test(scan.free(date.end)?.text ?? '')
    )
      return { ...date, figure: null };
    // In "2 half days" the half is what is counted.
    if (scan.at(WORDS.number, start)?.value === '0.5' && numeralAt(scan, start - 1)?.end === start)
      return null;
    const duration = durationAt(scan, start);
    if (duration) return { ...duration.asQuantity, figure: duration };
    const grouped = amountAt(scan, start);
    if (!grouped) return null;
    const alone = amountAt(scan, start, { grouped: false }) ?? grouped;
    const parts = alone.end < grouped.end && !/^0/.test(scan.tokens[alone.end]?.text ?? '');
    const splits =
      parts && (isPartOfWord(scan, alone) || scan.before(WORDS.numbered, start) !== null);
    const amount = splits ? alone : grouped;
    // "A few thousand": the word that says how many is not one that we know.
    const leads = [WORDS.for, WORDS.about, WORDS.rate, WORDS.price, WORDS.and];
    const vague =
      scan.at(WORDS.scale, start) !== null &&
      !scan.isBreak(start - 1) &&
      !leads.some(list => scan.before(list, start));
    // "Twelve fifty" may be 12.50 or 1,250.
    const runsOn = amount.numeral.form === 'words' && scan.before(WORDS.number, start) !== null;
    const unsure = vague || runsOn || (parts && scan.before(WORDS.label, start) !== null);
    const figure = isPartOfWord(scan, amount) ? null : figureOf(scan, amount, today, unsure);
    return { start, end: amount.end, figure };
  });
  const figures = found.flatMap(({ figure }) => figure ?? []);
  // "4K video" is no price where another number is one.
  return figures.filter(
    ({ amount }) =>
      figures.length === 1 ||
      !/^[48]K$/.test(scan.slice(amount)) ||
      scan.isBreak(amount.end) ||
      scan.at(WORDS.for, amount.end),
  );
}
