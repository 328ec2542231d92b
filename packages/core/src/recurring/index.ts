import {
  addMonths,
  dayParts,
  endOfMonth,
  monthOf,
  quarterOf,
  startOfMonth,
  type Day,
} from '../dates';
import { formatMonth } from '../format';
import { fill, type DocumentLanguage } from '../languages';

export const INTERVALS = ['monthly', 'quarterly', 'yearly'] as const;
export type Interval = (typeof INTERVALS)[number];

const MONTHS: Record<Interval, number> = { monthly: 1, quarterly: 3, yearly: 12 };

/** `anchor` is the rule's starting day of the month, so that the 31st comes back after February. */
export function nextOccurrence(day: Day, interval: Interval, anchor = dayParts(day).date): Day {
  const last = endOfMonth(addMonths(startOfMonth(day), MONTHS[interval]));
  const wanted = `${monthOf(last)}-${String(anchor).padStart(2, '0')}`;
  return wanted < last ? wanted : last;
}

const QUARTERS = {
  cs: '{n}. čtvrtletí {year}',
  sk: '{n}. štvrťrok {year}',
  de: '{n}. Quartal {year}',
  en: 'Q{n} {year}',
};

export function periodName(day: Day, interval: Interval, language: DocumentLanguage): string {
  const { year } = dayParts(day);
  if (interval === 'yearly') return String(year);
  if (language === 'bilingual')
    return `${periodName(day, interval, 'cs')} / ${periodName(day, interval, 'en')}`;
  return interval === 'monthly'
    ? formatMonth(monthOf(day), language)
    : fill(QUARTERS[language], { n: quarterOf(day), year });
}

/** Writes the names of `{period}`, `{previousPeriod}` and `{nextPeriod}` into a text. */
export function fillPeriod(
  text: string,
  day: Day,
  interval: Interval,
  language: DocumentLanguage,
): string {
  const name = (shift: number) =>
    periodName(addMonths(day, shift * MONTHS[interval]), interval, language);
  return fill(text, { previousPeriod: name(-1), period: name(0), nextPeriod: name(1) });
}
