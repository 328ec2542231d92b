import { sql } from 'drizzle-orm';
import { bigint, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { companyId } from '../../platform/access/tables';
import { companyRows, day, id, instant, money } from '../../platform/database/columns';
import { documentId } from '../documents/tables';

export const tills = pgTable(
  'tills',
  {
    companyId: companyId().primaryKey(),
    taxpayerId: text().notNull(),
    unitId: text().notNull(),
    /** Sealed. */
    certificate: text().notNull(),
    expiresOn: day().notNull(),
  },
  () => [companyRows()],
);

export const salesRecords = pgTable(
  'sales_records',
  {
    id: id(),
    companyId: companyId(),
    serial: bigint({ mode: 'number' }).notNull(),
    documentId: documentId(),
    documentNumber: text().notNull(),
    paymentId: uuid().notNull(),
    taxpayerId: text().notNull(),
    unitId: text().notNull(),
    soldAt: instant().notNull(),
    /** As it was paid. */
    amount: money().notNull(),
    currency: text().notNull(),
    /** What is reported; null until a foreign amount has its rate. */
    amountCzk: money(),
    state: text().$type<'waiting' | 'refused' | 'confirmed'>().notNull().default('waiting'),
    attempts: integer().notNull().default(0),
    code: text(),
    remark: text(),
  },
  table => [
    unique().on(table.companyId, table.serial),
    index().on(table.documentId),
    index('sales_records_open')
      .on(table.companyId)
      .where(sql`state <> 'confirmed'`),
    companyRows(),
  ],
);
export type RecordRow = typeof salesRecords.$inferSelect;
