import type { DraftContent, DraftOrigin, HistoryKind } from '@haler/contract/documents';
import type {
  DocumentType,
  FrozenDocument,
  PaymentKind,
  PaymentMethod,
  PaymentSource,
  Standing,
} from '@haler/core/documents';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  customType,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { companyId } from '../../platform/access/tables';
import { companyRows, day, id, instant, money, version } from '../../platform/database/columns';
import { files } from '../../platform/files/tables';
import { customers } from '../customers/tables';

const ordinal = () => bigint({ mode: 'number' });

/** migrations/guards/documents.sql keeps an issued row from being changed or deleted. */
export const documents = pgTable(
  'documents',
  {
    id: id(),
    companyId: companyId(),
    /** Orders the documents of one day. */
    seq: ordinal().notNull().generatedByDefaultAsIdentity(),
    type: text().$type<DocumentType>().notNull(),
    number: text(),
    customerId: uuid().references(() => customers.id, { onDelete: 'set null' }),
    relatedDocId: uuid(),
    /** The payment that a `paymentTax` document is for. */
    paymentId: uuid(),
    content: jsonb().$type<DraftContent>().notNull(),
    origin: jsonb().$type<DraftOrigin>(),
    frozen: jsonb().$type<FrozenDocument>(),

    // Copied from the frozen document, or from a draft as last saved, for lists and sums.
    customerName: text(),
    subject: text().notNull(),
    searchText: text().notNull(),
    issueDate: day().notNull(),
    taxableDate: day(),
    dueDate: day(),
    currency: text().notNull(),
    totalNet: money().notNull(),
    totalVat: money().notNull(),
    totalGross: money().notNull(),
    payable: money().notNull(),
    isSale: boolean().notNull(),
    variableSymbol: text(),
    symbolKey: text(),

    // These follow from payments and credit notes.
    standing: text().$type<Standing>().notNull(),
    paid: money().notNull().default(0),
    credited: money().notNull().default(0),
    /** Positive is owed by the customer; negative is owed to them. */
    balance: money().notNull().default(0),
    /** The final invoice that deducted this advance. */
    deductedById: uuid(),

    pdfFileId: uuid().references(() => files.id),
    publicToken: text().unique(),
    imported: boolean().notNull().default(false),
    issuedAt: instant(),
    sentAt: instant(),
    version: version(),
  },
  table => [
    uniqueIndex().on(table.companyId, table.number, table.type),
    index().on(table.companyId, table.issueDate, table.seq),
    index().on(table.companyId, table.type, table.issueDate, table.seq),
    index().on(table.companyId, table.standing, table.issueDate, table.seq),
    index().on(table.customerId, table.issueDate, table.seq),
    index().on(table.companyId, table.taxableDate, table.seq),
    index().on(table.companyId, table.symbolKey),
    index()
      .on(table.relatedDocId)
      .where(sql`related_doc_id is not null`),
    index()
      .on(table.pdfFileId)
      .where(sql`pdf_file_id is not null`),
    index('documents_open_index')
      .on(table.companyId, table.dueDate)
      .where(sql`standing = 'open'`),
    index('documents_overpaid_index')
      .on(table.companyId, table.seq)
      .where(sql`balance < 0`),
    index('documents_eu_services_index')
      .on(table.companyId, table.taxableDate)
      .where(sql`frozen->>'treatment' = 'euService'`),
    index('documents_eu_goods_index')
      .on(table.companyId, table.taxableDate)
      .where(sql`frozen->>'treatment' = 'euGoods'`),
    index('documents_sent_index')
      .on(table.companyId, table.sentAt)
      .where(sql`sent_at is not null`),
    companyRows(),
  ],
);

export const documentId = () =>
  uuid()
    .notNull()
    .references(() => documents.id, { onDelete: 'cascade' });

export const payments = pgTable(
  'payments',
  {
    id: id(),
    companyId: companyId(),
    documentId: documentId(),
    kind: text().$type<PaymentKind>().notNull(),
    date: day().notNull(),
    /** What it settles, in the document's currency; negative when money goes back or away. */
    amount: money().notNull(),
    /** The money as it moved; 0 for a write-off or a transfer. */
    receivedAmount: money().notNull(),
    receivedCurrency: text().notNull(),
    method: text().$type<PaymentMethod>().notNull(),
    source: text().$type<PaymentSource>().notNull(),
    inPerson: boolean().notNull(),
    createdAt: instant().notNull(),
    /** An undone payment counts nowhere, and is kept so that repeating its call cannot revive it. */
    undoneAt: instant(),
  },
  table => [
    index().on(table.documentId),
    index().on(table.companyId, table.date, table.id),
    companyRows(),
  ],
);

export const documentHistory = pgTable(
  'document_history',
  {
    id: id(),
    seq: ordinal().notNull().generatedByDefaultAsIdentity(),
    companyId: companyId(),
    documentId: documentId(),
    kind: text().$type<HistoryKind>().notNull(),
    userId: uuid(),
    via: text().notNull(),
    amount: money(),
    detail: text(),
    at: instant().notNull(),
  },
  table => [index().on(table.documentId, table.seq), companyRows()],
);

/** Only the series that differ from the default. */
export const documentSeries = pgTable(
  'document_series',
  {
    companyId: companyId(),
    type: text().$type<DocumentType>().notNull(),
    format: text().notNull(),
    yearlyReset: boolean().notNull(),
  },
  table => [primaryKey({ columns: [table.companyId, table.type] }), companyRows()],
);

export const documentCounters = pgTable(
  'document_counters',
  {
    companyId: companyId(),
    type: text().$type<DocumentType>().notNull(),
    /** 0 for a series that never restarts. */
    year: integer().notNull(),
    last: integer().notNull(),
    /** Whether we gave a number from it, as opposed to a chosen start or an import. */
    used: boolean().notNull(),
    /** How many documents took a number from it; `haler verify` finds gaps by this. */
    given: integer().notNull().default(0),
  },
  table => [primaryKey({ columns: [table.companyId, table.type, table.year] }), companyRows()],
);

// The tables below are derived from those above, so that no screen has to read every document.

/** Compared byte by byte, so that the words with one beginning form one range of the index. */
const bytewiseText = customType<{ data: string }>({ dataType: () => 'text COLLATE "C"' });

/** Under row-level security LIKE and full-text search cannot use an index; plain ranges can. */
export const documentWords = pgTable(
  'document_words',
  {
    companyId: companyId(),
    word: bytewiseText().notNull(),
    issueDate: day().notNull(),
    seq: ordinal().notNull(),
  },
  table => [
    primaryKey({ columns: [table.companyId, table.word, table.issueDate, table.seq] }),
    companyRows(),
  ],
);

export const documentSums = pgTable(
  'document_sums',
  {
    companyId: companyId(),
    standing: text().$type<Standing>().notNull(),
    /** The first day of the month of issue. */
    issueDate: day().notNull(),
    /** Of open documents; the others share the month's first day. */
    dueDate: day().notNull(),
    type: text().$type<DocumentType>().notNull(),
    currency: text().notNull(),
    isSale: boolean().notNull(),
    count: integer().notNull(),
    totalGross: money().notNull(),
    paid: money().notNull(),
    balance: money().notNull(),
  },
  table => [
    primaryKey({
      name: 'document_sums_pk',
      columns: [
        table.companyId,
        table.standing,
        table.issueDate,
        table.dueDate,
        table.type,
        table.currency,
        table.isSale,
      ],
    }),
    companyRows(),
  ],
);

/** `sales` and `turnover` are CZK by taxable date; `invoices` counts them on the day they were made. */
export type Measure = 'sales' | 'turnover' | 'received' | 'invoices';

export const dailySums = pgTable(
  'daily_sums',
  {
    companyId: companyId(),
    measure: text().$type<Measure>().notNull(),
    day: day().notNull(),
    currency: text().notNull(),
    count: integer().notNull(),
    amount: money().notNull(),
  },
  table => [
    primaryKey({ columns: [table.companyId, table.measure, table.day, table.currency] }),
    companyRows(),
  ],
);

export type StoredDocument = typeof documents.$inferSelect;
export type IssuedDocument = StoredDocument & { number: string; frozen: FrozenDocument };
export type StoredPayment = typeof payments.$inferSelect;
