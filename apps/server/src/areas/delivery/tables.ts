import type { MailKind, OutgoingMail } from '@haler/contract/delivery';
import type { Locale } from '@haler/core';
import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, primaryKey, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { companyId } from '../../platform/access/tables';
import { companyRows, id, instant } from '../../platform/database/columns';
import { documentId } from '../documents/tables';

export const deliveryChoices = pgTable(
  'delivery_choices',
  {
    companyId: companyId().primaryKey(),
    automaticReminders: boolean().notNull(),
    thankYou: boolean().notNull(),
  },
  () => [companyRows()],
);

/** Only the texts that a company has changed. */
export const mailTexts = pgTable(
  'mail_texts',
  {
    companyId: companyId(),
    kind: text().$type<MailKind>().notNull(),
    locale: text().$type<Locale>().notNull(),
    subject: text().notNull(),
    text: text().notNull(),
  },
  table => [primaryKey({ columns: [table.companyId, table.kind, table.locale] }), companyRows()],
);

export const outgoingMails = pgTable(
  'outgoing_mails',
  {
    id: id(),
    companyId: companyId(),
    documentId: documentId(),
    kind: text().$type<MailKind>().notNull(),
    /** Why it is sent. A document gets one mail for each occasion. */
    occasion: text().notNull(),
    state: text().$type<OutgoingMail['state']>().notNull(),
    locale: text().$type<Locale>().notNull(),
    to: text().array().notNull(),
    subject: text().notNull(),
    text: text().notNull(),
    problem: text(),
    createdAt: instant().notNull(),
  },
  table => [
    uniqueIndex().on(table.documentId, table.occasion),
    index('outgoing_mails_problem_index')
      .on(table.companyId, table.createdAt)
      .where(sql`problem is not null`),
    companyRows(),
  ],
);

export type StoredMail = typeof outgoingMails.$inferSelect;
