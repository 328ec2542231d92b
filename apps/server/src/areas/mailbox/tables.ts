import { index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { companyId, users } from '../../platform/access/tables';
import { companyRows, createdAt, id } from '../../platform/database/columns';

export const mailAddresses = pgTable(
  'mail_addresses',
  {
    id: id(),
    companyId: companyId(),
    /** Null for an address of the whole company. */
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    purpose: text().notNull(),
    tokenHash: text().notNull().unique(),
    sealedToken: text().notNull(),
    createdAt: createdAt(),
  },
  table => [
    unique().on(table.companyId, table.purpose, table.userId).nullsNotDistinct(),
    companyRows(),
  ],
);

/** Every message that was taken in, so that a second copy is not. */
export const takenMails = pgTable(
  'taken_mails',
  {
    fingerprint: text().primaryKey(),
    companyId: companyId(),
    createdAt: createdAt(),
  },
  table => [index().on(table.companyId), companyRows()],
);
