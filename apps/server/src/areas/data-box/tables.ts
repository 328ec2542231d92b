import type { ErrorCode } from '@haler/contract';
import type { Dispatch, LetterRow, LetterState } from '@haler/contract/data-box';
import type { StoredFile } from '@haler/contract/files';
import type { LetterReading, TranslatedSentence } from '@haler/reading/letter';
import { sql } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { companyId } from '../../platform/access/tables';
import { companyRows, createdAt, day, id, instant, version } from '../../platform/database/columns';
import { files } from '../../platform/files/tables';

const fileId = () => uuid().references(() => files.id);

export const dataBoxes = pgTable(
  'data_boxes',
  {
    companyId: companyId().primaryKey(),
    /** `certificate` is sealed. */
    connection: jsonb().$type<{
      boxId: string;
      boxName: string;
      certificate: string;
      certificateExpiresOn: string;
    }>(),
    lastFetchedAt: instant(),
    problem: text().$type<ErrorCode>(),
    autoFetch: boolean().notNull().default(false),
    emailNotices: boolean().notNull().default(true),
    accountantEmail: text(),
  },
  () => [companyRows()],
);

export const letters = pgTable(
  'letters',
  {
    id: id(),
    companyId: companyId(),
    version: version(),
    /** The system's message id, or the hash of an uploaded PDF. */
    sourceKey: text().notNull(),
    sender: text().notNull(),
    senderBox: text(),
    senderAddress: text(),
    senderIsAuthority: boolean().notNull().default(true),
    subject: text().notNull(),
    senderReference: text(),
    senderFileMark: text(),
    receivedAt: instant().notNull(),
    deliveredAt: instant(),
    state: text().$type<LetterState>().notNull().default('new'),
    content: text().$type<LetterRow['content']>().notNull().default('reading'),
    attachments: jsonb().$type<StoredFile[]>().notNull().default([]),
    original: jsonb().$type<StoredFile>(),
    receipt: jsonb().$type<StoredFile>(),
    originalText: text().notNull().default(''),
    reading: jsonb().$type<LetterReading>().notNull(),
    correctedDeadline: day(),
    translation: jsonb().$type<TranslatedSentence[]>(),
    translationAskedAt: instant(),
    translationFailed: boolean().notNull().default(false),
    /** The deadline that the owner was last reminded of. */
    remindedOf: day(),
  },
  table => [
    unique().on(table.companyId, table.sourceKey),
    index().on(table.companyId, table.receivedAt, table.id),
    index('letters_open')
      .on(table.companyId, table.receivedAt, table.id)
      .where(sql`${table.state} <> 'done'`),
    companyRows(),
  ],
);
export type Letter = typeof letters.$inferSelect;

/** A message handed to the data box. The row is written before the message leaves. */
export const dispatches = pgTable(
  'dispatches',
  {
    id: id(),
    companyId: companyId(),
    /** What is being sent, such as `reply:<id>`. */
    key: text().notNull(),
    /** The box that it left from. */
    boxId: text().notNull(),
    state: text().$type<Dispatch['state']>().notNull().default('sending'),
    attemptedAt: instant().notNull(),
    messageId: text(),
    sentAt: instant(),
    deliveredAt: instant(),
    originalFileId: fileId(),
    receiptFileId: fileId(),
  },
  table => [
    unique().on(table.companyId, table.key),
    index('dispatches_open')
      .on(table.companyId)
      .where(sql`${table.state} in ('sending', 'sent')`),
    companyRows(),
  ],
);
export type DispatchRow = typeof dispatches.$inferSelect;

export const replies = pgTable(
  'letter_replies',
  {
    id: id(),
    companyId: companyId(),
    version: version(),
    letterId: uuid()
      .notNull()
      .references(() => letters.id, { onDelete: 'cascade' }),
    notesEn: text().notNull(),
    draftCs: text().notNull(),
    points: jsonb().$type<TranslatedSentence[]>().notNull(),
    machineTranslated: boolean().notNull(),
    asksForTime: boolean().notNull(),
    attachments: jsonb().$type<StoredFile[]>().notNull().default([]),
    createdAt: createdAt(),
  },
  table => [index().on(table.companyId, table.letterId), companyRows()],
);
export type ReplyRow = typeof replies.$inferSelect;
