import { addDays, type Day } from '@haler/core';
import { dayAt, lengthAt } from './dates';
import { numeralAt } from './numbers';
import type { Match, Phrases } from './phrases';
import type { Scan } from './scan';
import { WORDS } from './words';

const afterColon = (scan: Scan, i: number) => (scan.isSign(i, ':-=') ? i + 1 : i);

/** "Net 30". */
function netDaysAt(scan: Scan, start: number, from: Day): Match<Day> | null {
  const net = scan.at(WORDS.netDays, start);
  const days = net && numeralAt(scan, afterColon(scan, net.end), { grouped: false });
  if (!days || !Number.isInteger(days.value) || days.value > 120) return null;
  const unit = scan.at(WORDS.unit, days.end);
  if ((unit && unit.value !== 'day') || scan.at(WORDS.currency, days.end)) return null;
  return { start, end: unit?.end ?? days.end, value: addDays(from, days.value) };
}

/** Whatever may follow a word for "due". */
function termAt(scan: Scan, start: number, today: Day, from: Day): Match<Day> | null {
  const leads = [WORDS.within, WORDS.withinLoosely, WORDS.until, WORDS.on, WORDS.filler];
  for (let i = start; i < start + 5;) {
    const atOnce = scan.at(WORDS.atOnce, i);
    const term =
      (atOnce && { ...atOnce, value: from }) ??
      netDaysAt(scan, i, from) ??
      dayAt(scan, i, { today, lean: 'ahead' }) ??
      lengthAt(scan, i, from) ??
      nextPeriodAt(scan, i, from);
    if (term) return { ...term, end: scan.skip(term.end, WORDS.fromNow) };
    const lead = leads.map(list => scan.at(list, i)).find(Boolean);
    if (!lead) return bareDaysAt(scan, i, from);
    i = lead.end;
  }
  return null;
}

/** "Due next week". */
function nextPeriodAt(scan: Scan, start: number, from: Day) {
  const which = scan.at(WORDS.which, start);
  return which?.value === '1' ? lengthAt(scan, which.end, from) : null;
}

/** "Splatnost 14". */
function bareDaysAt(scan: Scan, start: number, from: Day): Match<Day> | null {
  const days = numeralAt(scan, start);
  if (!days || !Number.isInteger(days.value) || days.value > 90) return null;
  return scan.isBreak(days.end) && !scan.at(WORDS.currency, days.end) && !scan.isSign(days.end, '%')
    ? { start, end: days.end, value: addDays(from, days.value) }
    : null;
}

function dueAt(scan: Scan, start: number, today: Day, from: Day): Match<Day> | null {
  const marker = scan.at(WORDS.due, start);
  const marked =
    marker && termAt(scan, afterColon(scan, scan.skip(marker.end, WORDS.due)), today, from);
  if (marked) return { ...marked, start, end: scan.skip(marked.end, WORDS.dueAfter) };

  const length = scan.tokens[start]?.key === 'a' ? null : lengthAt(scan, start, from);
  const trailing = length && scan.at(WORDS.dueAfter, length.end);
  // In "za 3 dny splatnost 14 dní" the word belongs to what follows it.
  if (
    length &&
    trailing &&
    !(
      scan.at(WORDS.due, trailing.start) &&
      termAt(scan, afterColon(scan, trailing.end), today, from)
    )
  ) {
    return { ...length, end: trailing.end };
  }
  return netDaysAt(scan, start, from);
}

/** With no word for "due", only "in 14 days" or "by Friday" that ends its phrase is one. */
function unmarkedDueAt(scan: Scan, start: number, today: Day, from: Day): Match<Day> | null {
  const until = scan.at(WORDS.until, start);
  const within = scan.at(WORDS.within, start);
  const alone = start > 0 && scan.isSign(start - 1, ',;(\n-');
  const lengthPlace = within?.end ?? (alone ? scan.skip(start, WORDS.withinLoosely) : null);
  const term =
    (until && dayAt(scan, scan.skip(until.end, WORDS.on), { today, lean: 'ahead' })) ??
    (lengthPlace === null ? null : lengthAt(scan, lengthPlace, from));
  if (!term) return null;
  const end = scan.skip(term.end, WORDS.fromNow);
  // ", 3 days, 5000 a day" is a quantity, and "od 1. do 15. ledna" is a period of work.
  const pricedLater = scan.tokens.some(
    (token, i) => i >= end && token.kind === 'number' && scan.free(i),
  );
  if (!until && !within && (pricedLater || !scan.isBreak(end))) return null;
  const isRange = [1, 2, 3].some(
    back => dayAt(scan, start - back, { today, lean: 'behind' })?.end === start,
  );
  if (until && isRange) return null;
  return scan.at(WORDS.rate, end) ? null : { ...term, start, end };
}

/** In days. A later date is rather the end of a service. */
const LONGEST_TERM = 120;

function goesOn(scan: Scan, end: number, from: Day): boolean {
  const next = scan.skip(end, WORDS.within, WORDS.to, WORDS.article);
  if (scan.at(WORDS.andHalf, end) ?? scan.at(WORDS.endOf, next) ?? scan.at(WORDS.monthEnd, next))
    return true;
  const retracted = scan.at(WORDS.retraction, scan.isSign(end, ',-') ? end + 1 : end);
  return (
    retracted !== null &&
    scan.each(i => (i >= retracted.end ? lengthAt(scan, i, from) : null)).length > 0
  );
}

/** Takes the due date. Lengths of time count from `from`, the day of issue. */
export function takeDueDate(scan: Scan, today: Day, from: Day = today) {
  const [due] = scan.each(i => dueAt(scan, i, today, from));
  const found = due ?? scan.each(i => unmarkedDueAt(scan, i, today, from)).at(-1);
  // A length of time gives another date when it counts from another day.
  const later = found && (due ? dueAt : unmarkedDueAt)(scan, found.start, today, addDays(from, 7));
  const endsAmount =
    found &&
    (scan.tokens[found.start - 1]?.kind === 'number' || scan.before(WORDS.currency, found.start));
  // "Storage until 31 March" may only describe, and "30 days after the end of the month" goes on.
  const dueUnsure =
    found !== undefined &&
    ((!due && !scan.isBreak(found.start - 1) && !endsAmount) ||
      found.value > addDays(from, LONGEST_TERM) ||
      goesOn(scan, found.end, from));
  scan.take(found ?? null);
  return { dueDate: found?.value ?? null, dueIsTerm: later?.value !== found?.value, dueUnsure };
}

/** Takes a past day that follows one of the markers: "dated yesterday", "DUZP 31. 12.". */
export function takeMarkedDay(scan: Scan, markers: Phrases<true>, today: Day): Day | null {
  for (const marker of scan.all(markers)) {
    const place = scan.skip(afterColon(scan, marker.end), WORDS.on);
    const [behind, ahead] = (['behind', 'ahead'] as const).map(lean =>
      dayAt(scan, place, { today, lean }),
    );
    const day =
      ahead && ahead.value <= addDays(today, 31) && behind && behind.value < addDays(today, -180)
        ? ahead
        : behind;
    if (day) return scan.take({ ...day, start: marker.start }).value;
  }
  return null;
}
