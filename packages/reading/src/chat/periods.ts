import {
  addDays,
  addMonths,
  dayParts,
  makeDay,
  monthOf,
  monthPeriod,
  quarterPeriod,
  weekday,
  yearPeriod,
  type Day,
  type Period,
} from '@haler/core';
import { dayAt, lengthAt, yearAt } from '../sentence/dates';
import type { Match } from '../sentence/phrases';
import type { Scan } from '../sentence/scan';
import { WORDS } from '../sentence/words';
import { CHAT } from './words';

const quarterOf = (day: Day) =>
  quarterPeriod(dayParts(day).year, Math.ceil(dayParts(day).month / 3));

/** "Last month", "this year", "the last 30 days". */
function relativeAt(scan: Scan, start: number, today: Day): Match<Period> | null {
  const year = scan.at(CHAT.yearStep, start);
  if (year) return { ...year, value: yearPeriod(dayParts(today).year + Number(year.value)) };
  const which = scan.at(WORDS.which, start);
  if (!which) return null;
  const step = Number(which.value);
  const quarter = scan.at(WORDS.quarter, which.end);
  if (quarter) return { start, end: quarter.end, value: quarterOf(addMonths(today, step * 3)) };
  const unit = scan.at(WORDS.unit, which.end);
  const monday = addDays(today, step * 7 + 1 - weekday(today));
  const periods: Partial<Record<string, Period>> = {
    week: { from: monday, to: addDays(monday, 6) },
    month: monthPeriod(monthOf(addMonths(today, step))),
    year: yearPeriod(dayParts(today).year + step),
  };
  const period = unit && periods[unit.value];
  if (period) return { start, end: unit.end, value: period };
  const length = lengthAt(scan, which.end, today, -1);
  return length && { start, end: length.end, value: { from: addDays(length.value, 1), to: today } };
}

/** "December", "Q4 2026", "2026". Without a year, it is the latest one that has begun. */
function namedAt(scan: Scan, start: number, today: Day): Match<Period> | null {
  const latest = (end: number, inYear: (year: number) => Period) => {
    const year = yearAt(scan, end, today);
    const thisYear = inYear(dayParts(today).year);
    const value = year
      ? inYear(year)
      : thisYear.from <= today
        ? thisYear
        : inYear(dayParts(today).year - 1);
    return { start, end: year ? end + 1 : end, value };
  };
  const month = scan.at(WORDS.month, start);
  if (month)
    return latest(month.end, year => monthPeriod(monthOf(makeDay(year, Number(month.value), 1))));
  const marked = scan.at(CHAT.quarterMark, start);
  const position = scan.at(CHAT.position, start);
  const number = Number(position?.value ?? scan.free(marked?.end ?? start)?.text);
  const end = marked ? marked.end + 1 : scan.at(WORDS.quarter, position?.end ?? start + 1)?.end;
  if (end && number >= 1 && number <= 4) return latest(end, year => quarterPeriod(year, number));
  const year = yearAt(scan, start, today);
  return year ? { start, end: start + 1, value: yearPeriod(year) } : null;
}

/** Takes the period that a question asks about; two dates or months make one span. */
export function takePeriod(scan: Scan, today: Day): Period | null {
  const found = scan.each(i => {
    const day = dayAt(scan, i, { today, lean: 'behind' });
    return day
      ? { ...day, value: { from: day.value, to: day.value } }
      : (relativeAt(scan, i, today) ?? namedAt(scan, i, today));
  });
  const [first, last = first] = found.map(period => scan.take(period));
  if (!first || !last) return null;
  const since = found.length === 1 && scan.before(CHAT.since, first.start);
  return { from: first.value.from, to: since ? today : last.value.to };
}
