import { amountAt, type Amount } from './money';
import type { Span } from './phrases';
import type { Scan } from './scan';
import { WORDS } from './words';

/** The ", no wait," that stands just before `end`. A bare "no" needs its comma: "order no 12". */
export function retractionBefore(scan: Scan, end: number): Span | null {
  const place = scan.isSign(end - 1, ',:-') ? end - 1 : end;
  const start = scan.skipBack(place, WORDS.retraction);
  if (start === place) return null;
  const last = scan.skipBack(start, WORDS.filler, WORDS.unit, WORDS.currency);
  // Dictation writes no commas: "six thousand no seven thousand".
  const isSetOff =
    scan.isSign(start - 1, ',-') ||
    scan.tokens[start - 1]?.kind === 'number' ||
    (scan.before(WORDS.number, last) ?? scan.before(WORDS.scale, last)) !== null ||
    (last < start && scan.tokens[last - 1]?.kind === 'number');
  return isSetOff || place - start > 1 || !scan.at(WORDS.label, start) ? { start, end } : null;
}

/** Takes the numbers that the speaker took back: "5,000, sorry, 6,000", "6,000 instead of 8,000". */
export function takeRetracted(scan: Scan): boolean {
  const amounts = scan.each(i => amountAt(scan, i));
  const counts = (amount: Amount) => scan.at(WORDS.unit, amount.end) !== null;
  const withUnit = (amount: Amount) => ({ ...amount, end: scan.skip(amount.end, WORDS.unit) });
  const spans = amounts.flatMap((amount, i): Span[] => {
    const earlier = amounts.slice(0, i).findLast(other => counts(other) === counts(amount));
    if (!earlier) return [];
    const refusal = scan.before(WORDS.insteadOf, amount.start);
    if (refusal) return [{ ...withUnit(amount), start: refusal.start }];
    const retraction = retractionBefore(scan, amount.start);
    // The currency stays, since it is seldom said again.
    return retraction ? [counts(earlier) ? withUnit(earlier) : earlier.numeral, retraction] : [];
  });
  for (const span of spans) scan.take(span);
  return spans.length > 0;
}
