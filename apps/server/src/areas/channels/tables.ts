import type { LinkedChat } from '@haler/contract/channels';
import { sql } from 'drizzle-orm';
import { bigserial, index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { companies, companyId, userId } from '../../platform/access/tables';
import { createdAt, id, instant } from '../../platform/database/columns';

// Chats are a user's own and outlive a company, so no company policy fits these tables.
export const chatLinks = pgTable(
  'chat_links',
  {
    id: id(),
    userId: userId(),
    companyId: uuid().references(() => companies.id, { onDelete: 'set null' }),
    channel: text().$type<LinkedChat['channel']>().notNull(),
    /** The Matrix room; for e-mail, the company's id. */
    place: text().notNull(),
    /** The Matrix account; for e-mail, the user's id. */
    sender: text().notNull(),
    linkedAt: instant().notNull(),
  },
  table => [
    unique().on(table.place, table.sender),
    index().on(table.userId),
    index().on(table.companyId),
  ],
).enableRLS();

export const chatLinkCodes = pgTable('chat_link_codes', {
  userId: userId().primaryKey(),
  companyId: companyId(),
  codeHash: text().notNull().unique(),
  expiresAt: instant().notNull(),
}).enableRLS();

/** The bot's device on the homeserver. */
export const matrixDevices = pgTable('matrix_devices', {
  account: text().primaryKey(),
  /** Changes with each takeover, so that the process before can save no more keys. */
  holder: uuid().notNull(),
  sealedState: text().notNull(),
}).enableRLS();

export const matrixKeys = pgTable('matrix_keys', {
  nameHash: text().primaryKey(),
  account: text()
    .notNull()
    .references(() => matrixDevices.account, { onDelete: 'cascade' }),
  sealedRecord: text().notNull(),
}).enableRLS();

/** What waits to be done in each room, in order. */
export const matrixQueue = pgTable(
  'matrix_queue',
  {
    key: text().primaryKey(),
    seq: bigserial({ mode: 'number' }),
    roomId: text().notNull(),
    /** Null once done. The row stays, so that a repeated event is known. */
    sealedWork: text(),
    createdAt: createdAt(),
  },
  table => [
    index()
      .on(table.roomId, table.seq)
      .where(sql`sealed_work is not null`),
  ],
).enableRLS();
