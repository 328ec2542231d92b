// Written out because Hermes has only part of `Intl`, and a preview must match its PDF.
import { dayParts, startOfMonth, type Day, type Month } from './dates';
import type { Decimal } from './decimal';
import type { Locale } from './languages';
import { minorToDecimal, type Minor } from './money';

const NBSP = '\u00a0';

const MONTHS: Record<Locale, string> = {
  en: 'January February March April May June July August September October November December',
  cs: 'leden únor březen duben květen červen červenec srpen září říjen listopad prosinec',
  sk: 'január február marec apríl máj jún júl august september október november december',
  de: 'Januar Februar März April Mai Juni Juli August September Oktober November Dezember',
  uk: 'січень лютий березень квітень травень червень липень серпень вересень жовтень листопад грудень',
  ru: 'январь февраль март апрель май июнь июль август сентябрь октябрь ноябрь декабрь',
};

/** `month` is 1 to 12; the name is in the nominative. */
export const monthName = (month: number, locale: Locale) =>
  MONTHS[locale].split(' ')[month - 1] ?? '';

export function formatDecimal(value: Decimal, locale: Locale): string {
  const [whole = '', places] = value.split('.');
  const group = locale === 'en' ? ',' : locale === 'de' ? '.' : NBSP;
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, group);
  return places === undefined ? grouped : grouped + (locale === 'en' ? '.' : ',') + places;
}

interface AmountStyle {
  /** Leaves out decimals that are zero. */
  short?: boolean;
}

export function formatAmount(amount: Minor, locale: Locale, { short }: AmountStyle = {}): string {
  const decimal = minorToDecimal(amount);
  return formatDecimal(short ? decimal.replace(/\.00$/, '') : decimal, locale);
}

export const currencySign = (currency: string, locale: Locale) =>
  currency === 'CZK' && (locale === 'cs' || locale === 'sk') ? 'Kč' : currency;

/** "12,400.00 CZK" in English, "12 400,00 Kč" in Czech. */
export const formatMoney = (amount: Minor, currency: string, locale: Locale, style?: AmountStyle) =>
  formatAmount(amount, locale, style) + NBSP + currencySign(currency, locale);

/** "6 Jan 2027", "6. 1. 2027" or "06.01.2027". */
export function formatDay(day: Day, locale: Locale, { withYear = true } = {}): string {
  const { year, month, date } = dayParts(day);
  const tail = withYear ? [year] : [];
  if (locale === 'en') return [date, monthName(month, locale).slice(0, 3), ...tail].join(NBSP);
  if (locale === 'cs' || locale === 'sk') return [`${date}.`, `${month}.`, ...tail].join(NBSP);
  return [day.slice(8), day.slice(5, 7), ...tail].join('.');
}

export function formatMonth(month: Month, locale: Locale): string {
  const parts = dayParts(startOfMonth(month));
  return `${monthName(parts.month, locale)} ${parts.year}`;
}
