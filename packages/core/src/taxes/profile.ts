import type { TaxRegime } from '../companies';
import type { Day } from '../dates';
import type { Minor } from '../money';
import type { ChildClaim, ExpensePercent } from './income-tax';
import type { HEALTH_INSURERS } from './offices';
import type { FlatBand, SocialActivity } from './parameters';

/** The last four make the business a secondary activity. */
export const ACTIVITIES = [
  'main',
  'starter',
  'employed',
  'pension',
  'parental',
  'student',
] as const;
export type Activity = (typeof ACTIVITIES)[number];
export const DISABILITIES = ['none', 'partial', 'full'] as const;
/** By 1 April, electronically by 1 May, or through an adviser by 1 July. */
export const RETURN_TERMS = ['ordinary', 'electronic', 'adviser'] as const;

export interface Person {
  firstName: string;
  lastName: string;
  birthNumber: string;
}

/** What the books cannot tell about one year. */
export interface TaxProfile extends Person {
  regime: TaxRegime;
  band: FlatBand;
  eetOff: boolean;
  /** The kind of work, which also sets the flat-rate bands. */
  expensePercent: ExpensePercent;
  realExpenses: boolean;
  /** Deductible costs that are in neither the expenses nor payroll, such as depreciation. */
  otherExpenses: Minor;
  activity: Activity;
  firstMonth: number;
  lastMonth: number;
  employmentIncome: Minor;
  employmentTax: Minor;
  children: (Person & ChildClaim)[];
  spouse: (Person & { months: number }) | null;
  disability: (typeof DISABILITIES)[number];
  ztpCard: boolean;
  pensionSavings: Minor;
  mortgageInterest: Minor;
  gifts: Minor;
  paidTax: Minor;
  paidFlatTax: Minor;
  paidSocial: Minor;
  paidHealth: Minor;
  /** Set by the last return and reports; 0 leaves the legal minimum. */
  lastTax: Minor;
  socialAdvance: Minor;
  healthAdvance: Minor;
  returnTerm: (typeof RETURN_TERMS)[number];
  vatPeriod: 'month' | 'quarter';
  birthDate: Day | null;
  activityCode: string;
  taxBranch: string;
  socialOffice: string;
  socialAccount: string | null;
  socialSymbol: string;
  healthInsurer: (typeof HEALTH_INSURERS)[number]['code'] | null;
  healthAccount: string | null;
}

/** The amounts that hold for one year only. The advances stay until a return changes them. */
export const YEARLY_AMOUNTS = [
  'otherExpenses',
  'employmentIncome',
  'employmentTax',
  'pensionSavings',
  'mortgageInterest',
  'gifts',
  'paidTax',
  'paidFlatTax',
  'paidSocial',
  'paidHealth',
  'lastTax',
] as const satisfies (keyof TaxProfile)[];

export const socialActivityOf = ({ activity }: TaxProfile): SocialActivity =>
  activity === 'main' || activity === 'starter' ? activity : 'secondary';

export const isMainActivity = (profile: TaxProfile) => socialActivityOf(profile) !== 'secondary';

export const activeMonths = ({ firstMonth, lastMonth }: TaxProfile) =>
  Array.from({ length: lastMonth - firstMonth + 1 }, (_, at) => firstMonth + at);

/** All income is taken to come from the profile's one kind of work. */
export const incomeMix = ({ expensePercent }: TaxProfile, income: Minor) => ({
  income,
  income80: expensePercent === 80 ? income : 0,
  income60: expensePercent === 60 ? income : 0,
});
