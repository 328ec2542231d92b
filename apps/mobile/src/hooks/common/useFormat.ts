import {
  formatAmount,
  formatDay,
  formatDecimal,
  formatMoney,
  formatMonth,
  monthName,
  yearOf,
  type Day,
  type Decimal,
  type Minor,
  type Month,
  type UiLanguage,
} from '@haler/core';
import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { currentLanguage } from '../../i18n';

const inPrague = (instant: Date | string, pattern: string) =>
  formatInTimeZone(instant, 'Europe/Prague', pattern);

export const todayInPrague = (): Day => inPrague(new Date(), 'yyyy-MM-dd');

export function useToday(): Day {
  const [today, setToday] = useState(todayInPrague);
  useEffect(() => {
    const timer = setInterval(() => setToday(todayInPrague()), 60_000);
    return () => clearInterval(timer);
  }, []);
  return today;
}

export function useLanguage(): UiLanguage {
  useTranslation();
  return currentLanguage();
}

/** Czech June and July begin alike. */
const SHORT_MONTHS: Record<string, string> = { červen: 'čvn', červenec: 'čvc' };

/** Money, numbers and dates as the user's language writes them. */
export function useFormat() {
  const language = useLanguage();
  return useMemo(
    () => ({
      language,
      money: (amount: Minor, currency: string, style?: { short?: boolean }) =>
        formatMoney(amount, currency, language, style),
      amount: (amount: Minor, style?: { short?: boolean }) => formatAmount(amount, language, style),
      decimal: (value: Decimal) => formatDecimal(value, language),
      day: (day: Day) => formatDay(day, language),
      /** Leaves out the year when it is this one. */
      shortDay: (day: Day) =>
        formatDay(day, language, { withYear: yearOf(day) !== yearOf(todayInPrague()) }),
      month: (month: Month) => formatMonth(month, language),
      /** For a month that stands alone: Czech, Ukrainian and Russian write it small only in a sentence. */
      monthTitle: (month: Month) =>
        formatMonth(month, language).replace(/^./, first => first.toUpperCase()),
      shortMonth(month: Month) {
        const name = monthName(Number(month.slice(5, 7)), language);
        return SHORT_MONTHS[name] ?? name.slice(0, 3);
      },
      monthName: (month: Month) => monthName(Number(month.slice(5, 7)), language),
      /** An instant, by Prague's clock. */
      dateTime: (instant: string) =>
        `${formatDay(inPrague(instant, 'yyyy-MM-dd'), language)}, ${inPrague(instant, 'H:mm')}`,
    }),
    [language],
  );
}
