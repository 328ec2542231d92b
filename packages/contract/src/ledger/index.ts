import { ENTRY_KINDS } from '@haler/core/ledger';
import * as z from 'zod';
import { day, id, money, page, pageQuery, requiredText, total } from '../fields';
import { COMPANY, route } from '../route';

export * from './texts';

const accountCode = z
  .string()
  .regex(/^[0-7]\d{2,5}$/, 'invalid_account_code')
  .meta({ example: '221' });

export const ledgerAccount = z.object({
  code: accountCode,
  czechName: requiredText(120),
  /** In the user's language, until it is changed. */
  name: requiredText(120),
});
export type LedgerAccount = z.output<typeof ledgerAccount>;

export const newEntry = z.object({
  id: id.optional(),
  kind: z.enum(['manual', 'opening']).default('manual'),
  date: day,
  text: requiredText(300),
  lines: z
    .array(z.object({ debit: accountCode, credit: accountCode, amount: money.positive() }))
    .min(1)
    .max(100),
});
export type NewEntry = z.output<typeof newEntry>;

const ledgerEntry = z.object({
  id,
  number: z.int(),
  kind: z.enum(ENTRY_KINDS),
  date: day,
  text: z.string(),
  lines: z.array(z.object({ debit: z.string(), credit: z.string(), amount: total })),
  /** The number of the entry that this one reverses. */
  reverses: z.int().nullable(),
  reversible: z.boolean(),
});
export type LedgerEntry = z.output<typeof ledgerEntry>;

const period = z.object({ from: day.default('1900-01-01'), to: day.default('9999-12-31') });
const journalFilter = period.extend({ account: accountCode.optional() });
export type JournalFilter = z.output<typeof journalFilter>;

const LEDGER_REPORTS = ['trialBalance', 'profitAndLoss', 'balanceSheet', 'journal'] as const;
const ledgerExport = journalFilter.extend({
  report: z.enum(LEDGER_REPORTS),
  format: z.enum(['csv', 'pdf']),
});
export type LedgerExport = z.output<typeof ledgerExport>;

const books = z.object({
  started: z.boolean(),
  closedThrough: day.nullable(),
  accounts: z.array(ledgerAccount),
});
const accountTotals = z.object({
  code: z.string(),
  name: z.string(),
  opening: total,
  debit: total,
  credit: total,
  closing: total,
});

const LEDGER = `${COMPANY}/ledger`;
const writes = { access: 'write', feature: 'ledger' } as const;
const manages = { access: 'manage', feature: 'ledger' } as const;

export const ledgerRoutes = {
  books: route({
    method: 'GET',
    path: LEDGER,
    summary: 'Whether books are kept, how far they are closed, and their chart',
    access: 'read',
    response: books,
  }),
  start: route({
    method: 'PUT',
    path: LEDGER,
    summary: 'Start double-entry books, and post all that exists',
    ...manages,
    response: 'none',
  }),
  close: route({
    method: 'PUT',
    path: `${LEDGER}/closed`,
    summary: 'Close the books through a day, or reopen them',
    ...manages,
    body: z.object({ through: day.nullable() }),
    response: 'none',
  }),
  saveAccount: route({
    method: 'PUT',
    path: `${LEDGER}/accounts`,
    summary: 'Add or rename an account',
    ...writes,
    body: ledgerAccount,
    response: 'none',
  }),
  journal: route({
    method: 'GET',
    path: `${LEDGER}/entries`,
    summary: 'The journal or one account’s ledger, newest first',
    access: 'read',
    query: journalFilter.extend(pageQuery.shape),
    response: page(ledgerEntry),
  }),
  post: route({
    method: 'POST',
    path: `${LEDGER}/entries`,
    summary: 'Post an entry by hand',
    ...writes,
    body: newEntry,
    response: ledgerEntry,
  }),
  reverse: route({
    method: 'POST',
    path: `${LEDGER}/entries/:entryId/reversal`,
    summary: 'Reverse an entry made by hand',
    ...writes,
    response: 'none',
  }),
  trialBalance: route({
    method: 'GET',
    path: `${LEDGER}/trial-balance`,
    summary: 'Each account’s balances and turnover, from which the statements follow',
    access: 'read',
    query: period,
    // `waiting` counts the records that are not posted for want of an exchange rate.
    response: z.object({ accounts: z.array(accountTotals), waiting: z.int() }),
  }),
  export: route({
    method: 'GET',
    path: `${LEDGER}/export`,
    summary: 'A report as CSV or PDF',
    access: 'read',
    query: ledgerExport,
    response: 'file',
  }),
};
