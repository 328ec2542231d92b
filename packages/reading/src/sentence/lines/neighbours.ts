// What the tokens beside a number say about it.
import type { Amount } from '../money';
import { numeralAt } from '../numbers';
import type { Match } from '../phrases';
import type { Scan } from '../scan';
import { WORDS } from '../words';
import type { Unit } from './figures';

/** "per hour", "/h", "a day", "each", "za kus", "per person". */
export function perAt(scan: Scan, start: number): Match<Unit | null> | null {
  const each =
    scan.at(WORDS.each, start) ??
    scan.at(WORDS.repeat, start) ??
    scan.at(WORDS.repeatLoosely, start);
  const lead = scan.at(WORDS.per, start) ?? scan.at(WORDS.one, start);
  const unit = lead && scan.at(WORDS.unit, lead.end);
  // "za hodinu konzultace" and "a day trip" say what is sold, though the sum is the same.
  if (unit) return { start, end: unit.end, value: unit.value };
  if (each && (!lead || each.end >= lead.end)) return { start, end: each.end, value: null };
  if (!lead || scan.free(lead.end)?.kind !== 'word') return null;
  const noun = scan.tokens[lead.end]?.key ?? '';
  // "4 lekce, 500 za lekci": the noun was counted before.
  const counted = scan.tokens.some(
    (token, i) =>
      i < start &&
      i > 0 &&
      token.key.slice(0, 4) === noun.slice(0, 4) &&
      [1, 2].some(
        back => scan.free(i - back)?.kind === 'number' || scan.at(WORDS.number, i - back),
      ),
  );
  const plainlyPer = ['/', 'per'].includes(scan.tokens[start]?.key ?? '') || lead.end > start + 1;
  return counted || plainlyPer ? { start, end: lead.end + 1, value: null } : null;
}

/** "8 hours", but not "11 meter readings". */
export function unitAfter(scan: Scan, { end, numeral }: Amount): Match<Unit> | null {
  const adjective = numeral.value > 1 ? scan.at(WORDS.unitAsAdjective, end) : null;
  const isPlural = adjective && /[^sui]s$/.test(scan.free(adjective.end)?.key ?? '');
  return isPlural ? null : scan.at(WORDS.unit, end);
}

/** In "10 5kg bags" and "4 lessons of 90 minutes" the second number says how large each one is. */
export function givesSize(scan: Scan, start: number, unit: Match<Unit>): boolean {
  const countsAt = (i: number) => (numeralAt(scan, i, { grouped: false })?.value ?? 100) < 100;
  if (unit.value !== 'minute')
    return scan.tokens[unit.start]?.glued === true && countsAt(start - 1);
  const isPerTime = (ahead: number) =>
    ['hour', 'minute'].includes(perAt(scan, unit.end + ahead)?.value ?? '');
  return [2, 3].some(back => countsAt(start - back)) && ![1, 2, 3, 4, 5, 6].some(isPerTime);
}

/** "A4", "3D", "3-day", "COVID-19", "2nd", "256 GB", "50%". */
export function isPartOfWord(scan: Scan, { start, end, isMoney, numeral }: Amount): boolean {
  if (isMoney) return false;
  const before = scan.free(start - 1);
  const after = scan.free(end);
  const gluedBefore =
    scan.tokens[start]?.glued &&
    before &&
    !before.dot &&
    (before.kind === 'word' || (before.key === '-' && before.glued && numeral.value < 100));
  if (gluedBefore && !scan.before(WORDS.times, start) && !scan.before(WORDS.rate, start))
    return true;
  // The first side of "200 x 100 cm".
  const times = scan.at(WORDS.times, end);
  if (times && scan.free(times.end)?.kind === 'number' && scan.at(WORDS.measure, times.end + 1))
    return true;
  if (scan.at(WORDS.measure, end) ?? scan.at(WORDS.percent, end)) return true;
  if (
    numeral.form === 'bare' &&
    numeral.value <= 31 &&
    scan.tokens[start]?.dot &&
    after &&
    !after.capital &&
    (after.kind !== 'sign' || after.key === '-')
  )
    return true;
  if (/^\d\d?\.\d\d?$/.test(scan.tokens[start]?.text ?? '') && scan.tokens[start]?.dot && after)
    return true;
  if (!after?.glued || scan.tokens[end - 1]?.dot) return false;
  if (after.key === '-') return scan.free(end + 1)?.glued === true && numeral.value < 100;
  return (
    after.kind === 'word' &&
    !(scan.at(WORDS.unit, end) ?? scan.at(WORDS.times, end) ?? scan.at(WORDS.each, end))
  );
}

/** "à" is written in any language, and folds to the English article. */
export const czechRateSign = (scan: Scan, end: number) =>
  /^[àá]$/i.test(scan.free(end - 1)?.text ?? '') ? { start: end - 1, end } : null;

/** "900 bez DPH za hodinu": the phrase about VAT is already taken. */
export function skipTaken(scan: Scan, start: number): number {
  let i = start;
  while (scan.tokens[i] && !scan.free(i)) i++;
  return i;
}
