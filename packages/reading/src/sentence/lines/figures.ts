import type { Day } from '@haler/core';
import { namedDay, yearAt } from '../dates';
import { amountAt, type Amount } from '../money';
import { numeralAt } from '../numbers';
import type { Match, Span } from '../phrases';
import type { Scan } from '../scan';
import { WORDS } from '../words';
import type { Words } from '../words/en';
import { czechRateSign, givesSize, isPartOfWord, perAt, skipTaken, unitAfter } from './neighbours';
import { spelledQuantityAt } from './quantities';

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

function sizeFit({ value, exact, form }: Amount['numeral']): number {
  // Phone and account numbers are written in groups too.
  if (value >= 1e8 && value % 1000 !== 0) return -6;
  if (form === 'bare' && value >= (value % 100 === 0 ? 1e7 : 1e6)) return -3;
  // "9.99".
  if (form === 'shaped' && /\.\d\d$/.test(exact) && value < 100) return 1;
  if (value >= 100) return form === 'bare' ? (value % 10 === 0 ? 2 : 1) : 4;
  return value < 10 ? -3 : -1;
}

function figureOf(scan: Scan, amount: Amount, today: Day, unsure: boolean): Figure {
  const { start, end, numeral, isMoney } = amount;
  const unit = isMoney ? null : unitAfter(scan, amount);
  const timesAfter = scan.at(WORDS.times, unit?.end ?? end);
  const timesBefore = scan.before(WORDS.times, start);
  const lead = scan.skipBack(start - (scan.isSign(start - 1, ':') ? 1 : 0), WORDS.price);
  const per = perAt(scan, skipTaken(scan, end));
  // The Czech "a" stands for "à" too, but in "web 5000 a 80 poštovné" it is "and".
  const isAnd = scan.tokens[start - 1]?.text === 'a' && !per && !scan.isBreak(end);
  const rate = isAnd
    ? null
    : (scan.before(WORDS.rate, lead) ??
      scan.before(WORDS.rate, start) ??
      czechRateSign(scan, start));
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

  if (unit && givesSize(scan, start, unit)) return { ...figure, fits: { text: 1 } };

  const previous = scan.free(start - 1);
  // In "four 60-minute lessons" a word follows too.
  const sizeFollows =
    scan.free(end)?.kind === 'number' &&
    scan.free(end + 1)?.glued === true &&
    !scan.isSign(end + 1, ',;');
  const wordFollows =
    (scan.free(end)?.kind === 'word' || sizeFollows) && !scan.tokens[end - 1]?.dot;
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
    // The price of one may well be small: "1,500 bags at 2.90".
    (numeral.value < 100 && figure.isRate && (per ?? numeral.form === 'shaped')
      ? 1
      : sizeFit(numeral)) +
    (closes ? 1 : 0) +
    (opens ? 0.5 : 0) +
    (rate || per || isTotal || lead < start ? 4 : 0) +
    (timesBefore ? 3 : timesAfter ? 1 : 0) -
    (unit ? 8 : 0) -
    (isYear && !(opens && wordFollows && closes) ? 3 : 0);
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
    // The "one" of "one costs 400" counts nothing.
    if (scan.at(WORDS.rate, start)) return null;
    const spelled = spelledQuantityAt(scan, start);
    if (spelled) return { ...spelled.asQuantity, figure: spelled };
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
    // "Dva tisíce pět" is 2,500 in speech.
    const { form, value } = amount.numeral;
    const isClipped = form === 'words' && value > 1000 && value % 1000 > 0 && value % 1000 < 10;
    const unsure =
      vague || runsOn || isClipped || (parts && scan.before(WORDS.label, start) !== null);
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
