import type { VatChange } from '../companies';
import { addMonths, endOfMonth, makeDay, type Day, type Month } from '../dates';
import { shiftToWorkingDay } from '../holidays';
import type { Minor } from '../money';
import { taxAdvances } from './income-tax';
import { healthAdvance, socialAdvance } from './insurance';
import { paidBeforeCut, taxParameters, type TaxParameters } from './parameters';
import {
  TAX_FORMS,
  formDeadline,
  monthKey,
  periodDays,
  statusesIn,
  type TaxForm,
  type TaxPeriod,
} from './periods';
import { activeMonths, isMainActivity, socialActivityOf, type TaxProfile } from './profile';

export const TAX_EVENT_KINDS = [
  ...TAX_FORMS,
  'flatPayment',
  'flatNotice',
  'socialAdvance',
  'healthAdvance',
  'taxAdvance',
] as const;
export type TaxEventKind = (typeof TAX_EVENT_KINDS)[number];

export interface TaxDate {
  kind: TaxEventKind;
  period: TaxPeriod;
  dueDate: Day;
  /** Null where it follows from the books, or the year has no data. */
  amount: Minor | null;
  provisional: boolean;
}

/** The months with each kind of business across the border. */
export type CrossBorder = Record<'services' | 'goods' | 'purchases', ReadonlySet<Month>>;

interface YearFacts {
  year: number;
  profile: TaxProfile;
  vatHistory: readonly VatChange[];
  crossBorder: CrossBorder;
}

const due = (
  kind: TaxEventKind,
  period: TaxPeriod,
  day: Day,
  amount: Minor | null = null,
  provisional = false,
): TaxDate => ({
  kind,
  period,
  dueDate: shiftToWorkingDay(day),
  amount,
  provisional,
});
const formDue = (form: TaxForm, period: TaxPeriod, profile: TaxProfile) =>
  due(form, period, formDeadline(form, period, profile));

export function flatPayment(law: TaxParameters, { band, eetOff }: TaxProfile, month: Month): Minor {
  if (band > 1) return law.flatMonthly[band];
  return (
    (paidBeforeCut(month)?.band1 ?? law.flatMonthly[1]) + (eetOff ? (law.eetOffMonthly ?? 0) : 0)
  );
}

function flatDates({ year, profile }: YearFacts): TaxDate[] {
  const law = taxParameters(year);
  const payments = activeMonths(profile).map(number => {
    const month = monthKey(year, number);
    return due(
      'flatPayment',
      month,
      `${month}-20`,
      law && flatPayment(law, profile, month),
      profile.band === 1 && law?.band1Provisional,
    );
  });
  return [
    ...(profile.firstMonth === 1 ? [due('flatNotice', String(year), makeDay(year, 1, 10))] : []),
    ...payments,
  ];
}

function insuranceDates({ year, profile }: YearFacts): TaxDate[] {
  const law = taxParameters(year);
  const main = isMainActivity(profile);
  const nothing = {
    profit: 0,
    months: 12,
    activity: socialActivityOf(profile),
    minimumApplies: main,
  };
  return activeMonths(profile).flatMap(number => {
    const month = monthKey(year, number);
    const earlier = profile.activity === 'main' ? paidBeforeCut(month)?.socialAdvance : null;
    const social =
      law && Math.max(profile.socialAdvance, earlier ?? socialAdvance(law, nothing).amount);
    const health = law && Math.max(profile.healthAdvance, healthAdvance(law, nothing).amount);
    return [
      ...(main || profile.socialAdvance > 0
        ? [due('socialAdvance', month, endOfMonth(month), social)]
        : []),
      ...(main || profile.healthAdvance > 0
        ? [due('healthAdvance', month, addMonths(`${month}-08`, 1), health)]
        : []),
    ];
  });
}

function taxAdvanceDates({ year, profile }: YearFacts): TaxDate[] {
  const { months, amount } = taxAdvances(profile.lastTax);
  return months.map(month =>
    due('taxAdvance', monthKey(year, month), makeDay(year, month, 15), amount),
  );
}

/** The flat rate replaces them only for someone who was no VAT payer all year (Income Tax Act §7a). */
function annualFormsDue({ year, profile, vatHistory }: YearFacts): TaxForm[] {
  if (profile.regime === 'company') return ['companyTax'];
  const payer = statusesIn(vatHistory, periodDays(String(year))).has('payer');
  return profile.regime === 'flat' && !payer ? [] : ['incomeTax', 'social', 'health'];
}

/** VAT Act §99a, §101, §101e and §102. */
function vatDates({ year, profile, vatHistory, crossBorder }: YearFacts): TaxDate[] {
  const { services, goods, purchases } = crossBorder;
  const dates: TaxDate[] = [];
  const add = (form: TaxForm, period: TaxPeriod) => dates.push(formDue(form, period, profile));
  let sellsGoods = false;
  for (const number of [1, 2, 3, 4]) {
    const quarter = `${year}-Q${number}`;
    const months = [2, 1, 0].map(back => monthKey(year, number * 3 - back));
    // A payer files monthly in the year of registration and the next.
    const statuses = statusesIn(vatHistory, {
      from: makeDay(year - 2, 12, 31),
      to: periodDays(quarter).to,
    });
    const quarterly =
      profile.vatPeriod === 'quarter' && statuses.size === 1 && statuses.has('payer');
    const statementWithReturn = quarterly && profile.regime !== 'company';
    sellsGoods ||= months.some(month => goods.has(month));
    if (quarterly) add('vatReturn', quarter);
    if (statementWithReturn) add('controlStatement', quarter);
    if (quarterly && !sellsGoods && months.some(month => services.has(month)))
      add('ecList', quarter);
    for (const month of months) {
      const payer = statusesIn(vatHistory, periodDays(month)).has('payer');
      if (payer ? !quarterly : purchases.has(month)) add('vatReturn', month);
      if (payer && !statementWithReturn) add('controlStatement', month);
      if ((!quarterly || sellsGoods) && (services.has(month) || goods.has(month)))
        add('ecList', month);
    }
  }
  return dates;
}

/** Everything owed for one tax year, some of which falls due in the next. */
export function taxDates(facts: YearFacts): TaxDate[] {
  const { regime } = facts.profile;
  return [
    ...(regime === 'flat' ? flatDates(facts) : taxAdvanceDates(facts)),
    ...annualFormsDue(facts).map(form => formDue(form, String(facts.year), facts.profile)),
    ...(regime === 'standard' ? insuranceDates(facts) : []),
    ...vatDates(facts),
  ].sort((a, b) => a.dueDate.localeCompare(b.dueDate));
}
