import { normalizeDic } from '@haler/core';
import {
  EXPENSE_CATEGORIES,
  EXPENSE_PAYMENT_METHODS,
  EXPENSE_SOURCES,
  EXPENSE_WARNINGS,
  PURCHASE_TREATMENTS,
} from '@haler/core/expenses';
import * as z from 'zod';
import {
  country,
  currency,
  day,
  decimal,
  ico,
  id,
  instant,
  money,
  spelled,
  text,
  total,
  version,
} from '../fields';

/** A Czech DIČ, or any country's VAT number behind its two letters. */
export function normalizeSupplierTaxNumber(typed: string): string | null {
  const compact = typed.toUpperCase().replace(/[\s./-]/g, '');
  if (/^(CZ|\d)/.test(compact)) return normalizeDic(compact);
  return /^[A-Z]{2}[0-9A-Z+*]{2,15}$/.test(compact) && /\d{2}/.test(compact) ? compact : null;
}

const vatRate = z.number().min(0).max(40).multipleOf(0.01);
const category = z.enum(EXPENSE_CATEGORIES);

export const expenseVatRow = z.object({ rate: vatRate, base: money, vat: money });

/** What the user confirms. Only the date and the total are needed. */
export const expenseFields = z.object({
  supplierName: text(200).default(''),
  supplierIco: ico.nullable().default(null),
  supplierDic: spelled(normalizeSupplierTaxNumber, 'invalid_supplier_tax_number')
    .nullable()
    .default(null),
  supplierCountry: country.nullable().default(null),
  /** The supplier's own number of the document, exactly as the control statement must give it. */
  number: text(60).nullable().default(null),
  description: text(500).default(''),
  /** Left out, it is the one last used for this supplier. */
  category: category.optional(),
  /** The taxable date (DUZP) where the paper has one, otherwise the day it was made out. */
  date: day,
  issueDate: day.nullable().default(null),
  dueDate: day.nullable().default(null),
  /** Null while it is unpaid. */
  paidDate: day.nullable().default(null),
  paymentMethod: z.enum(EXPENSE_PAYMENT_METHODS).nullable().default(null),
  currency: currency.default('CZK'),
  /** Crowns for one unit. Left out, it is the Czech National Bank's rate on the date. */
  fxRate: decimal
    .refine(rate => Number(rate) > 0, 'too_small')
    .refine(rate => Number(rate) <= 1000, 'too_large')
    .nullable()
    .default(null),
  /** Negative for a refund or a credit note. */
  totalGross: money,
  vatRows: z.array(expenseVatRow).max(8).default([]),
  vatTreatment: z.enum(PURCHASE_TREATMENTS).default('domestic'),
  reverseChargeRate: vatRate.default(21),
  claimVat: z.boolean().default(true),
  privatePercent: z.int().min(0).max(100).default(0),
  fileId: id.nullable().default(null),
});
export type ExpenseFields = z.output<typeof expenseFields>;

export const newExpense = expenseFields.extend({
  id: id.optional(),
  source: z.enum(EXPENSE_SOURCES).default('manual'),
});
export type NewExpense = z.input<typeof newExpense>;

export const expense = z.object({
  ...expenseFields.required().shape,
  id,
  version,
  source: z.enum(EXPENSE_SOURCES),
  /** The sum of the printed VAT, in the expense's currency. */
  vat: total,
  totalCzk: total,
  confirmed: z.literal(true),
  voidedAt: instant.nullable(),
  createdAt: instant,
  fileContentType: z.string().nullable(),
});
export type Expense = z.output<typeof expense>;

const DOUBTABLE_FIELDS = [
  'supplierName',
  'supplierIco',
  'supplierDic',
  'number',
  'date',
  'currency',
  'totalGross',
  'vatRows',
  'vatTreatment',
] as const;
export type DoubtableField = (typeof DOUBTABLE_FIELDS)[number];

/** Enough of a saved expense to tell whether it is the same purchase. */
export const similarExpense = z.object({
  id,
  supplierName: z.string(),
  number: z.string().nullable(),
  date: day,
  currency,
  totalGross: money,
});
export type SimilarExpense = z.output<typeof similarExpense>;

/** What was read from a file. It is kept nowhere: saving it is a separate call. */
export const expenseProposal = z.object({
  fields: expenseFields.extend({
    category,
    date: day.nullable(),
    totalGross: money.nullable(),
    fileId: id,
  }),
  source: z.enum(['photo', 'pdf']),
  /** Fields for the user to check: unsure ones, and a date or total that was not found. */
  doubtful: z.array(z.enum(DOUBTABLE_FIELDS)),
  warnings: z.array(z.enum(EXPENSE_WARNINGS)),
  /** What the registers say against the supplier, in the user's language. */
  supplierWarnings: z.array(z.string()),
  duplicates: z.array(similarExpense),
});
export type ExpenseProposal = z.output<typeof expenseProposal>;

export const expenseSummary = z.object({
  count: z.int(),
  totalCzk: total,
  unpaidCzk: total,
  /** Largest first. */
  categories: z.array(z.object({ category, totalCzk: total })),
});
export type ExpenseSummary = z.output<typeof expenseSummary>;

/** This month's readings. A null limit is none. */
export const readingQuota = z.object({ used: z.int(), limit: z.int().nullable() });
export type ReadingQuota = z.output<typeof readingQuota>;
