import {
  DOCUMENT_STATES,
  PAYMENT_KINDS,
  PAYMENT_METHODS,
  PAYMENT_SOURCES,
  PROBLEM_FIXES,
  VAT_TREATMENTS,
  type FrozenDocument,
} from '@haler/core/documents';
import * as z from 'zod';
import { currency, day, id, instant, money, text, total, version } from '../fields';
import { documentType, draftContent, draftOrigin } from './draft';

/** Written by core and only ever sent by the server, so it is described and not checked again. */
const frozenDocument = z.unknown().meta({
  type: 'object',
  description: 'Everything that the document prints',
}) as z.ZodType<FrozenDocument>;

export const documentRow = z.object({
  id,
  type: documentType,
  state: z.enum(DOCUMENT_STATES),
  number: z.string().nullable(),
  customerId: id.nullable(),
  customerName: z.string().nullable(),
  /** The text of the first line. */
  subject: z.string(),
  issueDate: day,
  dueDate: day.nullable(),
  currency: z.string(),
  totalNet: total,
  totalVat: total,
  /** The whole supply with its rounding, before advances are deducted. */
  totalGross: total,
  /** What the customer still has to pay. */
  owed: total,
  /** What is due back to the customer, after an overpayment or a credit note. */
  overpaid: total,
  variableSymbol: z.string().nullable(),
  relatedDocId: id.nullable(),
  sentAt: instant.nullable(),
  /** The day of a paid document's last payment. Lists and details give it. */
  paidOn: day.optional(),
  /** True for a quote that has become an invoice. Lists and details give it. */
  invoiced: z.boolean().optional(),
  imported: z.boolean(),
  version,
});
export type DocumentRow = z.infer<typeof documentRow>;

export const problem = z.object({
  code: z.string(),
  blocks: z.boolean(),
  fix: z.enum(PROBLEM_FIXES),
  /** In the user's language. */
  text: z.string(),
});
export type DraftProblem = z.infer<typeof problem>;

const draftReview = z.object({
  /** One plain sentence on why VAT is or is not charged, in the user's language. */
  treatmentReason: z.string(),
  allowedTreatments: z.array(z.enum(VAT_TREATMENTS)),
  /** Those that block come first; the registers' warnings about the customer are among them. */
  problems: z.array(problem),
  canIssue: z.boolean(),
});
export type DraftReview = z.infer<typeof draftReview>;

export const draftPreview = z.object({ frozen: frozenDocument, review: draftReview });
export type DraftPreview = z.infer<typeof draftPreview>;

export const payment = z.object({
  id,
  kind: z.enum(PAYMENT_KINDS),
  date: day,
  /** How much of the document it settles, in the document's currency; a refund is negative. */
  amount: total,
  /** The money as it arrived, which may be in another currency. */
  receivedAmount: total,
  receivedCurrency: z.string(),
  method: z.enum(PAYMENT_METHODS),
  source: z.enum(PAYMENT_SOURCES),
  inPerson: z.boolean(),
  canUndo: z.boolean(),
});
export type Payment = z.infer<typeof payment>;

export const newPayment = z.object({
  id: id.optional(),
  kind: z.enum(['payment', 'refund', 'writeOff']).default('payment'),
  /** Today if left out. */
  date: day.optional(),
  /** Positive, in the document's currency. If left out, all that is owed or due back. */
  amount: money.min(1).optional(),
  /** What really arrived, if it was another currency. */
  received: z.object({ amount: money.min(1), currency }).nullish(),
  method: z.enum(PAYMENT_METHODS).default('transfer'),
  /** A card or QR payment made face to face, which is a recorded sale (EET) like all cash. */
  inPerson: z.boolean().default(false),
});
export type NewPayment = z.input<typeof newPayment>;

const HISTORY_KINDS = [
  'created',
  'issued',
  'imported',
  'queued',
  'sent',
  'shared',
  'sendFailed',
  'viewed',
  'reminded',
  'thanked',
  'payment',
  'refund',
  'writeOff',
  'transfer',
  'paymentUndone',
  'credited',
  'cancelled',
  'converted',
  'deducted',
] as const;
export type HistoryKind = (typeof HISTORY_KINDS)[number];

const historyEntry = z.object({
  id,
  kind: z.enum(HISTORY_KINDS),
  at: instant,
  /** The e-mail of the user who acted; null for the customer, a bank or a rule. */
  by: z.string().nullable(),
  /** `app`, `bot`, `assistant`, `rule`… */
  via: z.string(),
  /** In the document's currency. */
  amount: total.nullable(),
  /** Recipients, a mail server's refusal, or another document's number. */
  detail: z.string().nullable(),
});
export type HistoryEntry = z.infer<typeof historyEntry>;

const DOCUMENT_ACTIONS = [
  'edit',
  'issue',
  'discard',
  'send',
  'remind',
  'pay',
  'writeOff',
  'refund',
  'credit',
  'correct',
  'cancel',
  'toAdvance',
  'toInvoice',
  'duplicate',
] as const;
export type DocumentAction = (typeof DOCUMENT_ACTIONS)[number];

export const documentDetail = documentRow.extend({
  taxableDate: day.nullable(),
  /** The issued copy, or for a draft how it would be issued today. */
  frozen: frozenDocument,
  /** What the form edits. */
  content: draftContent,
  origin: draftOrigin.nullable(),
  /** Null once issued. */
  review: draftReview.nullable(),
  /** For what is still owed. */
  qrPayload: z.string().nullable(),
  publicToken: z.string().nullable(),
  paid: total,
  credited: total,
  payments: z.array(payment),
  /** The documents that it was made from, and those made from it. */
  related: z.array(documentRow),
  /** Newest first. */
  history: z.array(historyEntry),
  /** What this user can do with it now; empty for an accountant. */
  actions: z.array(z.enum(DOCUMENT_ACTIONS)),
});
export type DocumentDetail = z.infer<typeof documentDetail>;

/** `unpaid` is everything that waits for money, overdue or not. */
const STATE_FILTERS = [...DOCUMENT_STATES, 'unpaid'] as const;

export const documentScope = z.object({
  type: documentType.optional(),
  customerId: id.optional(),
  /** Of the issue date; both days are included. */
  from: day.optional(),
  to: day.optional(),
});
export type DocumentScope = z.infer<typeof documentScope>;

export const documentFilter = documentScope.extend({
  state: z.enum(STATE_FILTERS).optional(),
  /** Beginnings of words in the customer's name, the number, the symbol, the lines or the total. */
  q: text(100).optional(),
});
export type DocumentFilter = z.infer<typeof documentFilter>;

/** Currencies are never added together: one entry each, CZK first. */
export const currencySums = z.array(
  z.object({ currency: z.string(), amount: total, count: z.int() }),
);
export type CurrencySums = z.infer<typeof currencySums>;

export const documentSummary = z.object({
  count: z.int(),
  drafts: z.int(),
  /** With VAT. Sales less credit notes, or with a `type` the documents of that type. */
  invoiced: currencySums,
  paid: currencySums,
  /** Includes `overdue`. */
  unpaid: currencySums,
  overdue: currencySums,
});
export type DocumentSummary = z.infer<typeof documentSummary>;
