import { vatStatusOn, type VatChange } from '../companies';
import {
  addMonths,
  makeDay,
  monthOf,
  monthPeriod,
  quarterPeriod,
  yearOf,
  yearPeriod,
  type Day,
  type Period,
} from '../dates';
import { shiftToWorkingDay } from '../holidays';
import type { TaxProfile } from './profile';

const VAT_FORMS = ['vatReturn', 'controlStatement', 'ecList'] as const;
const ANNUAL_FORMS = ['incomeTax', 'social', 'health', 'companyTax'] as const;
export const TAX_FORMS = [...VAT_FORMS, ...ANNUAL_FORMS] as const;
export type TaxForm = (typeof TAX_FORMS)[number];
export type VatForm = (typeof VAT_FORMS)[number];
export const isVatForm = (form: TaxForm): form is VatForm => VAT_FORMS.some(one => one === form);

/** `2026`, `2026-Q4` or `2026-12`. */
export type TaxPeriod = string;
export const TAX_PERIOD = /^20\d\d(-(0[1-9]|1[0-2]|Q[1-4]))?$/;

export function periodParts(period: TaxPeriod) {
  const rest = period.slice(5);
  const quarter = rest.startsWith('Q') ? Number(rest.slice(1)) : null;
  return { year: yearOf(period), quarter, month: rest && !quarter ? Number(rest) : null };
}

export function periodDays(period: TaxPeriod): Period {
  const { year, quarter, month } = periodParts(period);
  return quarter ? quarterPeriod(year, quarter) : month ? monthPeriod(period) : yearPeriod(year);
}

export const monthKey = (year: number, month: number) => monthOf(makeDay(year, month, 1));

/** The days of a period on which the VAT status can differ. */
export const statusesIn = (history: readonly VatChange[], { from, to }: Period) =>
  new Set(
    [from, ...history.map(change => change.from).filter(day => day > from && day <= to)].map(day =>
      vatStatusOn(history, day),
    ),
  );

const RETURN_MONTHS = { ordinary: 4, electronic: 5, adviser: 7 };

/** The reports' month is counted from the unshifted day, as the social security office does. */
export function formDeadline(form: TaxForm, period: TaxPeriod, { returnTerm }: TaxProfile): Day {
  if (isVatForm(form))
    return shiftToWorkingDay(addMonths(`${monthOf(periodDays(period).to)}-25`, 1));
  const month = RETURN_MONTHS[returnTerm] + (form === 'social' || form === 'health' ? 1 : 0);
  return shiftToWorkingDay(makeDay(yearOf(period) + 1, month, 1));
}
