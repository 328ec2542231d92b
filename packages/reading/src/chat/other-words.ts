// The words of a correction beside its numbers, and what they say about those numbers.
import { type Day } from '@haler/core';
import { yearAt } from '../sentence/dates';
import { describe } from '../sentence/lines/description';
import { type Figure } from '../sentence/lines/figures';
import type { Span } from '../sentence/phrases';
import type { Scan } from '../sentence/scan';
import { WORDS } from '../sentence/words';
import { isFarFrom, type LineValues, type ShownLine } from './line-values';
import { CHAT } from './words';

const all = (scan: Scan): Span => ({ start: 0, end: scan.tokens.length });
const NOISE = [
  CHAT.change,
  CHAT.field,
  CHAT.line,
  CHAT.into,
  CHAT.more,
  CHAT.by,
  CHAT.lower,
  CHAT.everyLine,
  CHAT.forgot,
  CHAT.suggestion,
  CHAT.removeFiller,
];

export const namesText = (scan: Scan) => scan.all(CHAT.field).some(word => word.value === 'text');

export function wordsLeft(scan: Scan, figures: Figure[]): string {
  const copy = scan.fork();
  copy.takeAll<unknown>(...NOISE, WORDS.unit, WORDS.each, WORDS.per);
  return describe(
    copy,
    all(copy),
    figures.flatMap(figure => [figure.asPrice, figure.asQuantity]),
  );
}

/** "The PO number is 4500" and "I'll be back at 1500" name no work. */
export const isRemark = (scan: Scan, { amount }: Figure) =>
  (scan.first(WORDS.remark) ??
    scan.before(WORDS.label, scan.skipBack(amount.start, WORDS.link))) !== null;

/** The numbers of "call it Sprint 14" and "it's for the 2026 campaign" belong to the words. */
export function isInText(scan: Scan, { amount }: Figure, today: Day): boolean {
  const field = scan.all(CHAT.field).findLast(word => word.start < amount.start);
  const isYear =
    yearAt(scan, amount.start, today) !== null &&
    scan.before(WORDS.article, amount.start) !== null &&
    !scan.isBreak(amount.end);
  return isYear || (field?.value === 'text' && !amount.isMoney);
}

/**
 * A number among words that we do not know may be about something else: "their budget is 8,000".
 * And a count that comes to a lump sum may only describe it: "that's for 3 logos".
 */
export function doubtAbout(
  scan: Scan,
  line: ShownLine,
  figure: Figure,
  values: LineValues,
  hasOtherWords: boolean,
) {
  const { start } = figure.amount;
  const multiplies = line.qty === '1' && values.unitPrice === undefined && !scan.first(WORDS.times);
  if (
    multiplies &&
    (scan.before(WORDS.for, start) ?? scan.before(WORDS.about, start)) &&
    !scan.before(CHAT.into, start)
  )
    return 'refuse';
  // The word after a count is only what it counts: "10 classes".
  const isCounted =
    values.unitPrice === undefined && !wordsLeft(scan.fork({ start: 0, end: start }), []);
  const { qty = line.qty, unitPrice = line.unitPrice } = values;
  const isDrastic =
    multiplies || isFarFrom(line.unitPrice * Number(line.qty), unitPrice * Number(qty));
  if (hasOtherWords && !isCounted) return isDrastic ? 'refuse' : 'warn';
  return isDrastic ? 'warn' : null;
}
