import { DOCUMENT_LANGUAGES, MAX_AMOUNT, sumBy } from '@haler/core';
import {
  DOCUMENT_TYPES,
  EXEMPT_SECTIONS,
  PAYMENT_METHODS,
  PRICE_MODES,
  STANDARD_VAT_RATE,
  VAT_TREATMENTS,
} from '@haler/core/documents';
import * as z from 'zod';
import { currency, day, decimal, id, money, text, version } from '../fields';

export const MAX_LINES = 500;
export const MAX_DUE_DAYS = 3650;

export const documentType = z.enum(DOCUMENT_TYPES);
export const variableSymbol = z.string().regex(/^\d{1,10}$/, 'invalid_symbol');
export const fxRate = decimal.refine(
  rate => Number(rate) > 0 && Number(rate) < 1000,
  'invalid_rate',
);

export const draftLine = z.object({
  text: text(4000),
  qty: decimal.default('1'),
  unit: text(20).nullish(),
  unitPrice: money,
  vatRate: z.int().min(0).max(99).default(STANDARD_VAT_RATE),
  discountPercent: decimal
    .refine(percent => Number(percent) >= 0 && Number(percent) <= 100, 'invalid_discount')
    .nullish(),
  stockItemId: id.nullish(),
});

// Only a bound, so that adding up can never overflow; the exact sums are core's.
const isWithinLimit = (lines: z.infer<typeof draftLine>[]) =>
  !(
    lines.reduce((size, line) => size + Math.abs(Number(line.qty) * line.unitPrice), 0) > MAX_AMOUNT
  );

/** About a hundred pages. Printing more would hold up every other request. */
const MAX_PRINTED_ROWS = 5000;
const fitsOnPaper = (lines: z.infer<typeof draftLine>[]) =>
  sumBy(lines, ({ text }) => text.split(/[\n\r\u2028\u2029]/).length + text.length / 50) <=
  MAX_PRINTED_ROWS;

const auto = <T extends z.ZodType>(field: T) => field.nullable().default(null);

/** What the user decides. A null is filled in from the company, the customer and the day of issue. */
export const draftContent = z.object({
  type: documentType.default('invoice'),
  customerId: auto(id),
  /** A credit note's may be entered with a minus or without. */
  lines: z
    .array(draftLine)
    .max(MAX_LINES)
    .refine(isWithinLimit, 'too_large')
    .refine(fitsOnPaper, 'too_long')
    .default([]),
  currency: auto(currency),
  priceMode: auto(z.enum(PRICE_MODES)),
  language: auto(z.enum(DOCUMENT_LANGUAGES)),
  issueDate: auto(day),
  taxableDate: auto(day),
  dueDate: auto(day),
  /** Days from the issue date, used while `dueDate` is null. */
  dueDays: auto(z.int().min(0).max(MAX_DUE_DAYS)),
  treatment: auto(z.enum(VAT_TREATMENTS)),
  exemptSection: auto(z.enum(EXEMPT_SECTIONS)),
  reverseChargeCode: auto(z.string().regex(/^\d{1,2}[a-z]?$/, 'invalid_value')),
  /** CZK for one unit; null takes ČNB's rate of the taxable date. */
  fxRate: auto(fxRate),
  accountId: auto(id),
  paymentMethod: auto(z.enum(PAYMENT_METHODS)),
  variableSymbol: auto(variableSymbol),
  orderNumber: auto(text(60)),
  intro: auto(text(2000)),
  note: auto(text(2000)),
  reason: auto(text(500)),
  /** A credit note's original, or the document that this one was made from. */
  relatedDocId: auto(id),
  /** The number of a credit note's original where that is not in Haler. */
  originalNumber: text(60).nullish(),
  /** The advance invoices that an invoice deducts. */
  advanceIds: z.array(id).max(50).default([]),
});
export type DraftContent = z.output<typeof draftContent>;
export type DraftContentInput = z.input<typeof draftContent>;

/** What a sentence left for the user to check. */
export const draftOrigin = z.object({
  sentence: text(2000),
  understood: z.boolean().default(true),
  /** Fields of the draft to outline: `customer`, `lines`, `dueDate`… */
  doubtful: z.array(text(40)).max(20).default([]),
  /** The customer as it was said, while none is chosen. */
  customerName: auto(text(200)),
  customerIco: auto(text(8)),
  customerCandidates: z.array(id).max(20).default([]),
  /** The sentence asked for it to repeat. */
  recurring: auto(z.enum(['monthly', 'quarterly', 'yearly'])),
});
export type DraftOrigin = z.output<typeof draftOrigin>;

export const newDraft = draftContent.extend({ id: id.optional(), origin: draftOrigin.nullish() });
export type NewDraft = z.input<typeof newDraft>;

/** Replaces the whole content. Without `origin`, the stored one stays. */
export const draftUpdate = draftContent.extend({ version, origin: draftOrigin.nullish() });
export type DraftUpdate = z.input<typeof draftUpdate>;
