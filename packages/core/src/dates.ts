import { addDays as addDaysToDate } from 'date-fns/addDays';
import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

/** A calendar day, `YYYY-MM-DD`. It belongs to no time zone, and compares as text. */
export type Day = string;
/** A calendar month, `YYYY-MM`. */
export type Month = string;

const pad = (value: number, length = 2) => String(value).padStart(length, '0');

export const makeDay = (year: number, month: number, date: number): Day =>
  `${pad(year, 4)}-${pad(month)}-${pad(date)}`;

export function dayParts(day: Day) {
  return {
    year: Number(day.slice(0, 4)),
    month: Number(day.slice(5, 7)),
    date: Number(day.slice(8, 10)),
  };
}

/** The day as a local date at noon, which no clock change can push into another day. */
export function dayToDate(day: Day): Date {
  const { year, month, date } = dayParts(day);
  return new Date(year, month - 1, date, 12);
}

export const dateToDay = (date: Date): Day =>
  makeDay(date.getFullYear(), date.getMonth() + 1, date.getDate());

/** Whether the text is a day that exists, between the years 1900 and 2199. */
export const isDay = (text: string) =>
  /^(19|2[01])\d\d-\d\d-\d\d$/.test(text) && dateToDay(dayToDate(text)) === text;

export const addDays = (day: Day, count: number): Day =>
  dateToDay(addDaysToDate(dayToDate(day), count));

/** Keeps the day's number, or takes the month's last day when there is none. */
export const addMonths = (day: Day, count: number): Day =>
  dateToDay(addMonthsToDate(dayToDate(day), count));

export const daysBetween = (from: Day, to: Day) =>
  differenceInCalendarDays(dayToDate(to), dayToDate(from));

/** 1 is Monday and 7 is Sunday. */
export const weekday = (day: Day) => dayToDate(day).getDay() || 7;

export const yearOf = (day: Day | Month) => Number(day.slice(0, 4));

export const monthOf = (day: Day): Month => day.slice(0, 7);

export const startOfMonth = (day: Day | Month): Day => `${monthOf(day)}-01`;

export const endOfMonth = (day: Day | Month): Day =>
  `${monthOf(day)}-${getDaysInMonth(dayToDate(startOfMonth(day)))}`;

/** Both days are included. */
export interface Period {
  from: Day;
  to: Day;
}

export const yearPeriod = (year: number): Period => ({
  from: makeDay(year, 1, 1),
  to: makeDay(year, 12, 31),
});

export const monthPeriod = (month: Month): Period => ({
  from: startOfMonth(month),
  to: endOfMonth(month),
});

export const quarterPeriod = (year: number, quarter: number): Period => ({
  from: makeDay(year, quarter * 3 - 2, 1),
  to: endOfMonth(makeDay(year, quarter * 3, 1)),
});

/** From 1 to 4. */
export const quarterOf = (day: Day | Month) => Math.ceil(Number(day.slice(5, 7)) / 3);
export const quarterAround = (day: Day): Period => quarterPeriod(yearOf(day), quarterOf(day));

/** The whole months of a period whose ends may be open, and what is left before and after them. */
export function splitByMonths({ from, to }: Partial<Period>) {
  const whole: Partial<Period> = {
    from: from && (from === startOfMonth(from) ? from : addDays(endOfMonth(from), 1)),
    to: to && (to === endOfMonth(to) ? to : addDays(startOfMonth(to), -1)),
  };
  if (whole.from && whole.to && whole.from > whole.to)
    return { whole: null, parts: [{ from, to }] };
  const parts: Partial<Period>[] = [];
  if (from && from !== whole.from) parts.push({ from, to: endOfMonth(from) });
  if (to && to !== whole.to) parts.push({ from: startOfMonth(to), to });
  return { whole, parts };
}
