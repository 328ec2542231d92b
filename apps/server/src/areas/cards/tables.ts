import { sql } from 'drizzle-orm';
import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { companyId } from '../../platform/access/tables';
import { companyRows, id, instant, money } from '../../platform/database/columns';
import { documentId } from '../documents/tables';

export const cardGateways = pgTable(
  'card_gateways',
  {
    companyId: companyId().primaryKey(),
    merchantId: text().notNull(),
    sealedMerchant: text().notNull(),
  },
  () => [companyRows()],
);

/** One press of Pay. Its id becomes the id of the payment, which is thus recorded only once. */
export const cardAttempts = pgTable(
  'card_attempts',
  {
    id: id(),
    companyId: companyId(),
    documentId: documentId(),
    payId: text().notNull(),
    amount: money().notNull(),
    currency: text().notNull(),
    state: text().$type<'open' | 'failed' | 'paid' | 'settled' | 'reversed'>().notNull(),
    /** The keys that it began with, so that it can finish after they change. Null once it is final. */
    sealedMerchant: text(),
    createdAt: instant().notNull(),
    askAt: instant().notNull(),
  },
  table => [
    index().on(table.documentId),
    index('card_attempts_due_index')
      .on(table.askAt)
      .where(sql`sealed_merchant is not null`),
    companyRows(),
  ],
);

export type CardAttempt = typeof cardAttempts.$inferSelect;
