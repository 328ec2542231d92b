import { TAX_REGIMES } from '@haler/core/companies';
import {
  ACTIVITIES,
  DISABILITIES,
  EXPENSE_PERCENTS,
  HEALTH_INSURERS,
  RETURN_TERMS,
} from '@haler/core/taxes';
import * as z from 'zod';
import { bankAccount, day, money, spelled, text } from '../fields';

const digits = (pattern: RegExp) =>
  spelled(typed => {
    const bare = typed.replace(/[\s/]/g, '');
    return bare === '' || pattern.test(bare) ? bare : null;
  }, 'tax_invalid_code').default('');
const amount = money.min(0).default(0);
const months = z.int().min(1).max(12);

/** It is also a payment's symbol, so a slip matters. Nine-digit numbers have no check digit. */
const hasBirthCheckDigit = (number: string) =>
  number.length !== 10 || (Number(number.slice(0, 9)) % 11) % 10 === Number(number[9]);

const personFields = {
  firstName: text(20).default(''),
  lastName: text(36).default(''),
  birthNumber: digits(/^\d{9,10}$/).refine(hasBirthCheckDigit, 'tax_invalid_birth_number'),
};

export const taxProfile = z.object({
  ...personFields,
  regime: z.enum(TAX_REGIMES),
  band: z.literal([1, 2, 3]).default(1),
  eetOff: z.boolean().default(false),
  expensePercent: z.literal(EXPENSE_PERCENTS).default(60),
  realExpenses: z.boolean().default(false),
  otherExpenses: amount,
  activity: z.enum(ACTIVITIES).default('main'),
  firstMonth: months.default(1),
  lastMonth: months.default(12),
  employmentIncome: amount,
  employmentTax: amount,
  children: z
    .array(
      z.object({
        ...personFields,
        months: months.default(12),
        disabled: z.boolean().default(false),
      }),
    )
    .max(15)
    .default([]),
  spouse: z
    .object({ ...personFields, months: months.default(12) })
    .nullable()
    .default(null),
  disability: z.enum(DISABILITIES).default('none'),
  ztpCard: z.boolean().default(false),
  pensionSavings: amount,
  mortgageInterest: amount,
  gifts: amount,
  paidTax: amount,
  paidFlatTax: amount,
  paidSocial: amount,
  paidHealth: amount,
  lastTax: amount,
  socialAdvance: amount,
  healthAdvance: amount,
  returnTerm: z.enum(RETURN_TERMS).default('ordinary'),
  vatPeriod: z.enum(['month', 'quarter']).default('month'),
  birthDate: day.nullable().default(null),
  /** CZ-NACE. */
  activityCode: digits(/^\d{5,6}$/),
  taxBranch: digits(/^\d{4}$/),
  socialOffice: digits(/^\d{3}$/),
  socialAccount: bankAccount.nullable().default(null),
  socialSymbol: digits(/^\d{8,10}$/),
  healthInsurer: z
    .enum(HEALTH_INSURERS.map(one => one.code))
    .nullable()
    .default(null),
  healthAccount: bankAccount.nullable().default(null),
});

/** With no version the year is not saved yet, and the answers are the nearest year's or the defaults. */
export const yearProfile = z.object({ profile: taxProfile, version: z.int().nullable() });
export type YearProfile = z.infer<typeof yearProfile>;
