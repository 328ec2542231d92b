import type { BankTransaction } from '@haler/contract/bank';
import type { Sighting } from '@haler/core/matching';
import { sql } from 'drizzle-orm';
import { bigint, boolean, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { companyId } from '../../platform/access/tables';
import { companyRows, day, id, instant, money } from '../../platform/database/columns';
import { companyAccounts } from '../companies/tables';
import { documentId, payments } from '../documents/tables';

const accountId = () =>
  uuid()
    .notNull()
    .references(() => companyAccounts.id, { onDelete: 'cascade' });

export const bankTransactions = pgTable(
  'bank_transactions',
  {
    id: id(),
    companyId: companyId(),
    accountId: accountId(),
    /** Orders the transactions of one day. */
    seq: bigint({ mode: 'number' }).notNull().generatedByDefaultAsIdentity(),
    date: day().notNull(),
    amount: money().notNull(),
    currency: text().notNull(),
    variableSymbol: text(),
    counterparty: text(),
    counterAccount: text(),
    message: text(),
    source: text().$type<BankTransaction['source']>().notNull(),
    verified: boolean().notNull(),
    /** Every route that has told of it. */
    sightings: jsonb().$type<Sighting[]>().notNull(),
    /** The sum of its matches. */
    matched: money().notNull().default(0),
    /** The user has matched it or undone a match, so no rule touches it again. */
    decided: boolean().notNull().default(false),
    /** It seems to concern a document, and only the user can say how. */
    needsLook: boolean().notNull().default(false),
  },
  table => [
    index().on(table.companyId, table.date, table.seq),
    index().on(table.accountId, table.date, table.seq),
    index('bank_transactions_unmatched_index')
      .on(table.companyId, table.date, table.seq)
      .where(sql`amount > matched`),
    index('bank_transactions_look_index')
      .on(table.companyId, table.date)
      .where(sql`needs_look`),
    companyRows(),
  ],
);

export const bankMatches = pgTable(
  'bank_matches',
  {
    paymentId: uuid()
      .primaryKey()
      .references(() => payments.id, { onDelete: 'cascade' }),
    companyId: companyId(),
    transactionId: uuid()
      .notNull()
      .references(() => bankTransactions.id, { onDelete: 'cascade' }),
    documentId: documentId(),
    /** Both in the transaction's currency. */
    amount: money().notNull(),
    overpaid: money().notNull(),
    /** The user had already recorded this payment by hand, so undoing the match leaves it. */
    adopted: boolean().notNull(),
  },
  table => [index().on(table.transactionId), index().on(table.documentId), companyRows()],
);

export const bankConnections = pgTable(
  'bank_connections',
  {
    accountId: accountId().primaryKey(),
    companyId: companyId(),
    sealedCredentials: text().notNull(),
    problem: text().$type<'refused' | 'wrongAccount' | 'busy' | 'unavailable'>(),
    syncedAt: instant().notNull(),
    triedAt: instant().notNull(),
  },
  table => [index().on(table.companyId), companyRows()],
);

export const revolutKeys = pgTable(
  'revolut_keys',
  {
    companyId: companyId().primaryKey(),
    certificate: text().notNull(),
    sealedKey: text().notNull(),
  },
  () => [companyRows()],
);

/** Mail to the forwarding address that told of no payment. Only the newest few are kept. */
export const otherBankMail = pgTable(
  'other_bank_mail',
  {
    id: id(),
    companyId: companyId(),
    mailId: text().notNull().unique(),
    from: text().notNull(),
    subject: text().notNull(),
    text: text().notNull(),
    at: instant().notNull(),
  },
  table => [index().on(table.companyId, table.at), companyRows()],
);

export type StoredTransaction = typeof bankTransactions.$inferSelect;
export type Transaction = Omit<StoredTransaction, 'seq'>;
export type StoredMatch = typeof bankMatches.$inferSelect;
