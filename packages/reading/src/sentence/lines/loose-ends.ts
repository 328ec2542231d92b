// The best layout is believed only if nothing that it leaves over could change the sum.
import type { Scan } from '../scan';
import { WORDS } from '../words';
import { describe } from './description';
import type { Figure } from './figures';
import type { Group } from './layouts';

/** How many words before a number may still bear on it: "already paid a deposit of 3,000". */
const REACH = 4;

/** "Half of 20,000", "of which 2,000", "they have paid 3,000". */
function isReckonedWith(scan: Scan, { amount }: Figure, isFirst: boolean): boolean {
  for (let end = amount.start; end > amount.start - (isFirst ? 2 : REACH); end--) {
    if (scan.before(WORDS.reckoning, end)) return true;
    if (scan.isBreak(end - 1) || scan.tokens[end - 1]?.kind !== 'word') break;
  }
  return false;
}

/** "15OO", "2k5", a range, a fraction or a mistyped number word. */
const hasGarbledNumber = (scan: Scan, figures: readonly Figure[]) =>
  scan.tokens.some((token, i) => {
    if (!scan.free(i)) return false;
    const isRead = figures.some(({ amount }) => i >= amount.start && i < amount.end);
    if (token.guessed) return true;
    if (isRead) return false;
    if (token.kind === 'code')
      return /[½¼¾]/.test(token.text) || scan.at(WORDS.unit, i + 1) !== null;
    if (!token.glued) return false;
    return token.kind === 'number'
      ? figures.some(({ amount }) => amount.end === i)
      : /^[oо]+$/.test(token.key) && scan.tokens[i - 1]?.kind === 'number';
  });

/** The price of one, with nothing that says how many. A monthly or yearly fee stands alone. */
function lacksQuantity(scan: Scan, { price, quantity, start, end }: Group): boolean {
  if (quantity || !price.isRate) return false;
  const isFee = price.per === 'month' || price.per === 'year';
  const words = scan.fork({ start, end });
  words.take(price.asPrice);
  const isLonger =
    price.per === 'month' &&
    (words.first(WORDS.quarter) !== null ||
      words.all(WORDS.unit).some(unit => unit.value === 'year'));
  return !isFee || isLonger || words.all(WORDS.month).length > 1;
}

/** A number that was read as part of a description, and may count or cost something. */
function isUnexplained(scan: Scan, figure: Figure, groups: readonly Group[]): boolean {
  const { amount, fits } = figure;
  if ((fits.text ?? 0) >= 1) return false;
  if (amount.numeral.value >= 100) return true;
  const price = groups.find(({ start, end }) => amount.start >= start && amount.start < end)?.price;
  if (!price || amount.numeral.value === 1) return false;
  if (price.isRate || fits.quantity === undefined || amount.numeral.value < 1) return true;
  // "3 lessons 500" may give the price of one; "3 lessons for 500" does not.
  const place = price.asPrice.start;
  const linked = scan.before(WORDS.for, place) ?? scan.before(WORDS.about, place);
  return amount.start < place && !price.isTotal && !linked;
}

/** "…, PO 4500" may be a reference, "2,100 VAT" is no line, and a bare 12 is hardly a price. */
function isUnlikelyPrice(
  scan: Scan,
  { price: { amount }, quantity }: Group,
  isFirst: boolean,
): boolean {
  if (!isFirst && scan.at(WORDS.vat, amount.end)) return true;
  if (amount.isMoney) return false;
  return (
    (!quantity && amount.numeral.value < 20) ||
    (!isFirst && scan.before(WORDS.label, amount.start) !== null)
  );
}

/** A bare number that opens its line and has a word right after it, as a count does. */
const looksCounted = (scan: Scan, { price: { amount, isRate }, quantity, start }: Group) =>
  !quantity &&
  !isRate &&
  !amount.isMoney &&
  !scan.isBreak(amount.end) &&
  !scan.at(WORDS.for, amount.end) &&
  !scan.at(WORDS.about, amount.end) &&
  !describe(scan, { start, end: amount.start });

/** A later number may be no line: "…, 150 guests", "…, 500 already paid", "…, advance 500". */
function mayBeRemark(scan: Scan, group: Group, first: Group): boolean {
  const words = scan.fork(group);
  return (
    (looksCounted(scan, group) && !looksCounted(scan, first)) ||
    (words.first(WORDS.remark) ?? words.first(WORDS.moneyTalk)) !== null ||
    words.all(WORDS.looseType).some(word => word.value === 'advance')
  );
}

/** "3 500 word articles at 2,000", "1,250 hours", and the "1.30 h" that may be an hour and a half. */
const isUnlikelyCount = (scan: Scan, { price, quantity }: Group) =>
  quantity !== null &&
  ((quantity.amount.numeral.value >= 1000 && price.amount.numeral.value >= 50) ||
    (quantity.unit?.value === 'hour' && /^\d[.,](15|30|45)$/.test(scan.slice(quantity.amount))));

/** A second thing to count: "for May and June each", "at 500 per person", "and one more hour". */
function countsMore(scan: Scan, group: Group): boolean {
  const { price, quantity } = group;
  const after = price.amount.end;
  const words = scan.fork(group);
  words.take(price.asPrice);
  if (!quantity)
    return words.all(WORDS.each).some(({ start, end }) => start > after && scan.isBreak(end));
  if (quantity.unit?.value !== 'hour') return false;
  words.take(quantity.asQuantity);
  const isPerOther = price.per === null && scan.at(WORDS.per, after)?.end === price.asPrice.end - 1;
  const hasMoreHours = words.all(WORDS.unit).some(unit => unit.value === 'hour');
  return isPerOther || (hasMoreHours && words.first(WORDS.and) !== null);
}

/** "5,000 plus travel", "minus the deposit": something with no price of its own. */
const endsOpen = (scan: Scan, last: Group | undefined) =>
  last !== undefined &&
  [...scan.all(WORDS.plus), ...scan.all(WORDS.minus)].some(
    ({ start, end }) => start >= last.price.amount.end && !scan.isBreak(end),
  );

export function hasLooseEnds(scan: Scan, figures: readonly Figure[], groups: readonly Group[]) {
  const [first, ...later] = groups;
  const used = groups.flatMap(group => [group.price, group.quantity]);
  return (
    figures.some(
      figure => figure.unsure || (!used.includes(figure) && isUnexplained(scan, figure, groups)),
    ) ||
    groups.some(
      (group, i) =>
        lacksQuantity(scan, group) ||
        isUnlikelyCount(scan, group) ||
        countsMore(scan, group) ||
        isReckonedWith(scan, group.price, i === 0) ||
        isUnlikelyPrice(scan, group, i === 0),
    ) ||
    later.some(group => first && mayBeRemark(scan, group, first)) ||
    groups.some(({ price }) => scan.at(WORDS.cents, price.amount.end)) ||
    hasGarbledNumber(scan, figures) ||
    endsOpen(scan, groups.at(-1)) ||
    scan.first(WORDS.partOnly) !== null ||
    (scan.first(WORDS.percent) ?? scan.first(WORDS.otherCurrency)) !== null
  );
}
