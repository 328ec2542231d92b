import * as z from 'zod';
import { currencySums } from '../documents/document';
import { day, id, money, month, page, pageQuery, requiredText, total } from '../fields';
import { COMPANY, route } from '../route';

export const meter = z.object({
  /** CZK. */
  amount: total,
  limit: total,
  level: z.enum(['ok', 'warning', 'alert']),
  from: day,
  to: day,
});
export type Meter = z.infer<typeof meter>;

export const overview = z.object({
  today: day,
  /** Includes `overdue`. */
  unpaid: currencySums,
  overdue: currencySums,
  paidThisMonth: currencySums,
  /** The last 12 months, oldest first, in CZK; without the VAT that a payer passes on or deducts. */
  chart: z.array(z.object({ month, income: total, expenses: total })),
  checklist: z.object({
    hasBankAccount: z.boolean(),
    hasLogo: z.boolean(),
    hasCustomer: z.boolean(),
    hasIssuedDocument: z.boolean(),
    hasSentDocument: z.boolean(),
    hasExpense: z.boolean(),
  }),
  /** Invoices issued this month; `limit` is null on a plan without one. */
  invoiceUsage: z.object({ used: z.int(), limit: z.int().nullable() }),
  /** Null for a VAT payer. */
  vatTurnover: z
    .object({
      /** An early warning only: amber from 80%, red from 100%. */
      rolling: meter,
      /** The legal test. */
      calendarYear: meter,
      /** Set only once a calendar year's turnover is above the limit. */
      mustRegister: z.object({ exceededOn: day, applyBy: day, payerFrom: day }).nullable(),
    })
    .nullable(),
  /** This year's; null for a company, which has no such income. */
  occasionalIncome: meter.nullable(),
});
export type Overview = z.infer<typeof overview>;

export const occasionalEntry = z.object({
  id,
  date: day,
  /** CZK, before any expenses. */
  amount: money.min(1),
  description: requiredText(200),
});
export type OccasionalEntry = z.infer<typeof occasionalEntry>;

const newOccasionalEntry = occasionalEntry.partial({ id: true });

const OCCASIONAL = `${COMPANY}/occasional-income` as const;

export const overviewRoutes = {
  get: route({
    method: 'GET',
    path: `${COMPANY}/overview`,
    summary: 'Unpaid and paid sums, the chart, the checklist and the two limit meters',
    access: 'read',
    response: overview,
  }),
  listOccasional: route({
    method: 'GET',
    path: OCCASIONAL,
    summary: 'List one-off earnings from outside the business, newest first',
    access: 'read',
    query: pageQuery,
    response: page(occasionalEntry),
  }),
  addOccasional: route({
    method: 'POST',
    path: OCCASIONAL,
    summary: 'Record a one-off earning',
    access: 'write',
    body: newOccasionalEntry,
    response: occasionalEntry,
  }),
  deleteOccasional: route({
    method: 'DELETE',
    path: `${OCCASIONAL}/:entryId`,
    summary: 'Delete a one-off earning',
    access: 'write',
    response: 'none',
  }),
};
