import {
  addDays,
  addMonths,
  addWorkingDays,
  dayParts,
  endOfMonth,
  isDay,
  makeDay,
  weekday,
  type Day,
} from '@haler/core';
import { numeralAt } from './numbers';
import type { Match } from './phrases';
import type { Scan } from './scan';
import { WORDS } from './words';

/** Where a date without a year lies: a due date is ahead, a purchase is behind. */
export interface Calendar {
  today: Day;
  lean: 'ahead' | 'behind';
}
type DayRule = (scan: Scan, start: number, calendar: Calendar) => Match<Day> | null;

function nearest(candidates: Day[], { today, lean }: Calendar): Day | undefined {
  const days = candidates.filter(isDay);
  return lean === 'ahead' ? days.find(day => day >= today) : days.findLast(day => day <= today);
}

function resolve(date: number, month: number, year: number | null, calendar: Calendar) {
  if (year !== null) return [makeDay(year < 100 ? 2000 + year : year, month, date)].find(isDay);
  const thisYear = dayParts(calendar.today).year;
  return nearest(
    [-1, 0, 1].map(step => makeDay(thisYear + step, month, date)),
    calendar,
  );
}

const found = (start: number, end: number, value: Day | undefined) =>
  value ? { start, end, value } : null;

/** A year close to ours; a price of 2000 or 2500 is none. */
export function yearAt(scan: Scan, i: number, today: Day): number | null {
  const year = /^\d{4}$/.test(scan.free(i)?.text ?? '') ? Number(scan.free(i)?.text) : null;
  const distance = year === null ? Infinity : year - dayParts(today).year;
  return distance >= -12 && distance <= 6 && !scan.at(WORDS.currency, i + 1) ? year : null;
}

/** "2027-02-15", "15.2.", "15. 2. 2027", "15/2". The day comes first wherever it can. */
const numericDay: DayRule = (scan, start, calendar) => {
  const first = scan.free(start);
  if (first?.kind !== 'number' && first?.kind !== 'code') return null;
  if (isDay(first.text)) return found(start, start + 1, first.text);
  let end = start + 1;
  const parts = first.text.split(/[./-]/);
  if (parts.length === 1 && first.dot && /^\d\d?(\.\d{4})?$/.test(scan.free(end)?.text ?? '')) {
    parts.push(...(scan.tokens[end++]?.text.split('.') ?? []));
  }
  if (parts.length === 2 && scan.tokens[end - 1]?.dot && yearAt(scan, end, calendar.today)) {
    parts.push(scan.tokens[end++]?.text ?? '');
  }
  if (!/^\d\d? \d\d?( \d\d| \d{4})?$/.test(parts.join(' '))) return null;
  const [date = 0, month = 0, year = null] = parts.map(Number);
  const american = month > 12 && first.text.includes('/');
  const day = american
    ? resolve(month, date, year, calendar)
    : resolve(date, month, year, calendar);
  return found(start, end, day);
};

/** "20", "20.", "20th", "twenty-first", "25-го". */
function dateOfMonthAt(scan: Scan, start: number) {
  const tens = scan.at(WORDS.ordinal, start) ?? scan.at(WORDS.number, start);
  const units = tens && scan.at(WORDS.ordinal, tens.end + (scan.isSign(tens.end, '-') ? 1 : 0));
  const value = Number(tens?.value ?? scan.free(start)?.text) + Number(units?.value ?? 0);
  if (!Number.isInteger(value) || value < 1 || value > 31) return null;
  const end = units?.end ?? tens?.end ?? start + 1;
  const ending = scan.at(WORDS.ordinalEnding, end);
  const ordinal = ending ?? units ?? scan.at(WORDS.ordinal, start) ?? scan.tokens[start]?.dot;
  return { value, end: ending?.end ?? end, isOrdinal: Boolean(ordinal) };
}

/** "20 January", "the 1st of February 2027", "Jan 20th". */
export const namedDay: DayRule = (scan, start, calendar) => {
  const leading = scan.at(WORDS.month, start);
  const date = dateOfMonthAt(scan, leading ? scan.skip(leading.end, WORDS.article) : start);
  const month = leading ?? (date && scan.at(WORDS.month, scan.skip(date.end, WORDS.about)));
  if (!date || !month || (leading && scan.language !== 'en')) return null;
  if (leading && (scan.at(WORDS.unit, date.end) ?? scan.at(WORDS.times, date.end))) return null;
  const end = Math.max(date.end, month.end);
  const yearPlace = scan.isSign(end, ',') ? end + 1 : end;
  const year = yearAt(scan, yearPlace, calendar.today);
  const day = resolve(date.value, Number(month.value), year, calendar);
  return found(start, year ? scan.skip(yearPlace + 1, WORDS.yearWord) : end, day);
};

/** "The 20th", "15th of next month". */
const dayOfMonth: DayRule = (scan, start, calendar) => {
  const date = dateOfMonthAt(scan, start);
  if (!date?.isOrdinal) return null;
  const which = scan.at(WORDS.which, scan.skip(date.end, WORDS.about, WORDS.article));
  const unit = which && scan.at(WORDS.unit, which.end);
  const inMonth = (step: number) => {
    const { year, month } = dayParts(addMonths(calendar.today, step));
    return makeDay(year, month, date.value);
  };
  if (which && unit?.value === 'month') {
    return found(start, unit.end, [inMonth(Number(which.value))].find(isDay));
  }
  return found(start, date.end, nearest([-1, 0, 1, 2].map(inMonth), calendar));
};

const inWeek = (today: Day, weeks: number, day: number) =>
  addDays(today, weeks * 7 + day - weekday(today));

/** "Friday" is the nearest one; "next Friday" is that of next week. */
const dayOfWeek: DayRule = (scan, start, { today, lean }) => {
  const leading = scan.at(WORDS.which, start);
  const week = leading && scan.at(WORDS.unit, leading.end);
  const place = week?.value === 'week' ? scan.skip(week.end, WORDS.on) : (leading?.end ?? start);
  const name = scan.at(WORDS.weekday, place);
  if (!name) return null;
  const trailing = scan.at(WORDS.which, scan.skip(name.end, WORDS.about));
  const trailingWeek = trailing && scan.at(WORDS.unit, trailing.end);
  const which = trailingWeek?.value === 'week' ? trailing : leading;
  const end = which === trailing && trailingWeek ? trailingWeek.end : name.end;
  const day = Number(name.value);
  if (which?.value === '1') return found(start, end, inWeek(today, 1, day));
  const thisWeek = inWeek(today, 0, day);
  if (lean === 'ahead') return found(start, end, inWeek(today, thisWeek > today ? 0 : 1, day));
  return found(start, end, inWeek(today, thisWeek < today ? 0 : -1, day));
};

/** "End of the month", "do konce února", "end of next week". A working week ends on Friday. */
const endOfPeriod: DayRule = (scan, start, calendar) => {
  const { today } = calendar;
  const short = scan.at(WORDS.monthEnd, start);
  if (short) return found(start, short.end, endOfMonth(today));
  const lead = scan.at(WORDS.endOf, start);
  if (!lead) return null;
  const which = scan.at(WORDS.which, lead.end);
  const step = Number(which?.value ?? 0);
  const month = scan.at(WORDS.month, which?.end ?? lead.end);
  const { year } = dayParts(today);
  if (month) {
    const ends = [-1, 0, 1].map(n => endOfMonth(makeDay(year + n, Number(month.value), 1)));
    return found(
      start,
      month.end + (yearAt(scan, month.end, today) ? 1 : 0),
      nearest(ends, calendar),
    );
  }
  const unit = scan.at(WORDS.unit, which?.end ?? lead.end);
  if (unit?.value === 'month') return found(start, unit.end, endOfMonth(addMonths(today, step)));
  if (unit?.value === 'year') return found(start, unit.end, makeDay(year + step, 12, 31));
  if (unit?.value !== 'week') return null;
  const friday = inWeek(today, step, 5);
  return found(start, unit.end, friday < today ? inWeek(today, step, 7) : friday);
};

/** "Mid February". */
const midMonth: DayRule = (scan, start, calendar) => {
  const lead = scan.at(WORDS.midMonth, start);
  const month = lead && scan.at(WORDS.month, lead.end);
  return month && found(start, month.end, resolve(15, Number(month.value), null, calendar));
};

const nearDay: DayRule = (scan, start, { today }) => {
  const near = scan.at(WORDS.nearDay, start);
  return near && found(start, near.end, addDays(today, Number(near.value)));
};

const daysAgo: DayRule = (scan, start, { today }) => {
  const length = lengthAt(scan, start, today, -1);
  const ago = length && scan.at(WORDS.ago, length.end);
  return length && ago && found(start, ago.end, length.value);
};

const DAY_RULES = [
  namedDay,
  numericDay,
  endOfPeriod,
  midMonth,
  dayOfWeek,
  nearDay,
  daysAgo,
  dayOfMonth,
];

/** A day, however it is named. */
export const dayAt: DayRule = (scan, start, calendar) => {
  for (const rule of DAY_RULES) {
    const day = rule(scan, start, calendar);
    if (day) return day;
  }
  return null;
};

/** The day that lies "14 days", "two weeks" or "a month" from `from`. */
export function lengthAt(scan: Scan, start: number, from: Day, direction = 1): Match<Day> | null {
  const fortnight = scan.at(WORDS.fortnight, start);
  if (fortnight) return found(start, fortnight.end, addDays(from, 14 * direction));
  const numeral = numeralAt(scan, start, { grouped: false });
  const count = (numeral?.value ?? 1) * direction;
  if (!Number.isInteger(count) || Math.abs(count) > 730) return null;
  const afterCount = numeral?.end ?? scan.at(WORDS.one, start)?.end ?? start;
  const place = scan.skip(afterCount + (scan.isSign(afterCount, '-') ? 1 : 0), WORDS.calendar);

  const working = scan.at(WORDS.workingDays, place);
  if (working && count > 0) return found(start, working.end, addWorkingDays(from, count));
  const unit = scan.at(WORDS.unit, place) ?? scan.at(WORDS.termUnit, place);
  if (unit?.value === 'day' && numeral) return found(start, unit.end, addDays(from, count));
  if (unit?.value === 'week') return found(start, unit.end, addDays(from, count * 7));
  return unit?.value === 'month' ? found(start, unit.end, addMonths(from, count)) : null;
}
