import { DIRECT_BANKS, MATCH_REASONS } from '@haler/core/matching';
import * as z from 'zod';
import { day, id, instant, money, page, pageQuery, requiredText, text, total } from '../fields';
import { COMPANY, route } from '../route';
import { MAX_TABLE_UPLOAD_BYTES } from '../table';

const BANK = `${COMPANY}/bank`;

const CONNECTION_STATES = ['working', 'failing', 'needsOwner'] as const;

const bankAccountStatus = z.object({
  id,
  iban: z.string(),
  currency: z.string(),
  label: z.string().nullable(),
  /** The bank that it can be connected to; null where only statements and notices work. */
  directBank: z.enum(DIRECT_BANKS).nullable(),
  connection: z.object({ state: z.enum(CONNECTION_STATES), syncedAt: instant }).nullable(),
});
export type BankAccountStatus = z.infer<typeof bankAccountStatus>;

const bankTransaction = z.object({
  id,
  accountId: id,
  date: day,
  /** Money in is positive. */
  amount: total,
  currency: z.string(),
  variableSymbol: z.string().nullable(),
  counterparty: z.string().nullable(),
  counterAccount: z.string().nullable(),
  message: z.string().nullable(),
  source: z.enum(['direct', 'email', 'statement']),
  /** False for a notice that is not proven to be the bank's. It pays nothing by itself. */
  verified: z.boolean(),
  matchedDocId: id.nullable(),
  /** The documents that it paid, and how much of this transaction went to each. */
  matches: z.array(z.object({ documentId: id, number: z.string(), amount: total })),
  /** Money in that no document has taken. */
  unmatched: total,
  /** By how much it passed what was owed. */
  overpaid: total,
});
export type BankTransaction = z.infer<typeof bankTransaction>;

const matchSuggestion = z.object({
  documentId: id,
  number: z.string(),
  customerName: z.string(),
  currency: z.string(),
  owed: total,
  /** What matching would settle unless told otherwise; null when there is no exchange rate. */
  settles: total.nullable(),
  reasons: z.array(z.enum(MATCH_REASONS)),
});
export type MatchSuggestion = z.infer<typeof matchSuggestion>;

const importResult = z.object({
  imported: z.int(),
  /** Known already, from any route. */
  duplicates: z.int(),
  /** Pending, declined and reverted rows. */
  notBooked: z.int(),
  matched: z.int(),
  /** False when the file's own balances say that rows are missing. */
  addsUp: z.boolean(),
  /** False when the file has no column for the variable symbol. */
  tellsSymbols: z.boolean(),
});
export type ImportResult = z.infer<typeof importResult>;

export const forwarding = z.object({
  /** Null when the operator has set up no mailbox. */
  address: z.string().nullable(),
  /** The newest mail that told of no payment, such as a code that confirms the address. */
  otherMail: z.array(
    z.object({ id, from: z.string(), subject: z.string(), text: z.string(), at: instant }),
  ),
});
export type Forwarding = z.infer<typeof forwarding>;

const secret = requiredText(500).regex(/^[!-~]+$/, 'invalid_value');

const bankCredentials = z.discriminatedUnion('bank', [
  z.object({ bank: z.literal('fio'), token: secret }),
  z.object({ bank: z.literal('moneta'), token: secret }),
  z.object({ bank: z.literal('creditas'), token: secret, accountId: secret }),
  z.object({
    bank: z.literal('raiffeisenbank'),
    clientId: secret,
    /** The `.p12` file in base64. */
    certificate: z.base64().min(1, 'required').max(40_000),
    password: z.string().max(200),
  }),
  z.object({ bank: z.literal('revolut'), clientId: secret, code: secret }),
]);
export type BankCredentials = z.output<typeof bankCredentials>;

export const TRANSACTION_FILTERS = ['all', 'unmatched', 'matched'] as const;
export type TransactionFilter = (typeof TRANSACTION_FILTERS)[number];

const newMatch = z.object({
  documentId: id,
  /** For money in another currency: how much of the document it settles. */
  settles: money.min(1).optional(),
});

export const bankRoutes = {
  accounts: route({
    method: 'GET',
    path: `${BANK}/accounts`,
    summary: 'The company’s accounts with their direct connections',
    access: 'read',
    response: z.object({ items: z.array(bankAccountStatus) }),
  }),
  upload: route({
    method: 'POST',
    path: `${BANK}/statements`,
    summary: 'Import a statement, whole or not at all, and match its payments',
    access: 'write',
    upload: { maxBytes: MAX_TABLE_UPLOAD_BYTES },
    body: z.object({
      /** Needed when the company has several accounts and the file does not say which. */
      accountId: id.optional(),
      /** Refuses a file that names another account, also when the company has only one. */
      checkAccount: z.stringbool().optional(),
    }),
    response: importResult,
  }),
  transactions: route({
    method: 'GET',
    path: `${BANK}/transactions`,
    summary: 'Transactions, newest first; `unmatched` is money in that no document has taken',
    access: 'read',
    query: pageQuery.extend({
      accountId: id.optional(),
      filter: z.enum(TRANSACTION_FILTERS).default('all'),
    }),
    response: page(bankTransaction),
  }),
  transaction: route({
    method: 'GET',
    path: `${BANK}/transactions/:transactionId`,
    summary: 'One transaction',
    access: 'read',
    response: bankTransaction,
  }),
  suggestions: route({
    method: 'GET',
    path: `${BANK}/transactions/:transactionId/suggestions`,
    summary: 'Open documents that it may pay, the likely ones first',
    access: 'read',
    query: z.object({ search: text(100).optional() }),
    response: z.object({ items: z.array(matchSuggestion) }),
  }),
  match: route({
    method: 'POST',
    path: `${BANK}/transactions/:transactionId/match`,
    summary: 'Pay a document from a transaction; what is left can pay another',
    access: 'write',
    body: newMatch,
    response: bankTransaction,
  }),
  unmatch: route({
    method: 'POST',
    path: `${BANK}/transactions/:transactionId/unmatch`,
    summary: 'Undo its payments; it is never matched again by itself',
    access: 'write',
    response: bankTransaction,
  }),
  dismiss: route({
    method: 'DELETE',
    path: `${BANK}/transactions/:transactionId`,
    summary: 'Remove an unverified notice that has paid nothing',
    access: 'write',
    response: 'none',
  }),
  forwarding: route({
    method: 'GET',
    path: `${BANK}/forwarding`,
    summary: 'The company’s address for bank notices',
    access: 'write',
    response: forwarding,
  }),
  renewAddress: route({
    method: 'POST',
    path: `${BANK}/forwarding/renew`,
    summary: 'Replace the address; the old one stops working',
    access: 'manage',
    response: forwarding,
  }),
  revolutCertificate: route({
    method: 'POST',
    path: `${BANK}/revolut-certificate`,
    summary: 'The certificate and redirect address to enter at Revolut Business',
    access: 'manage',
    feature: 'directBank',
    response: z.object({ certificate: z.string(), redirectUrl: z.string() }),
  }),
  connect: route({
    method: 'PUT',
    path: `${BANK}/accounts/:accountId/connection`,
    summary: 'Connect an account, and import its last 89 days',
    access: 'manage',
    feature: 'directBank',
    body: bankCredentials,
    response: importResult,
  }),
  sync: route({
    method: 'POST',
    path: `${BANK}/accounts/:accountId/sync`,
    summary: 'Ask the bank for new transactions now',
    access: 'write',
    feature: 'directBank',
    response: importResult,
  }),
  disconnect: route({
    method: 'DELETE',
    path: `${BANK}/accounts/:accountId/connection`,
    summary: 'Forget the connection; transactions stay',
    access: 'manage',
    response: 'none',
  }),
};
