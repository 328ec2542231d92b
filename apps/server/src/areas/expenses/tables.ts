import type {
  ExpenseCategory,
  ExpensePaymentMethod,
  ExpenseSource,
  ExpenseVatRow,
  PurchaseTreatment,
} from '@haler/core/expenses';
import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { companyId } from '../../platform/access/tables';
import {
  companyRows,
  createdAt,
  day,
  id,
  instant,
  money,
  version,
} from '../../platform/database/columns';
import { files } from '../../platform/files/tables';

export const expenses = pgTable(
  'expenses',
  {
    id: id(),
    companyId: companyId(),
    version: version(),
    source: text().$type<ExpenseSource>().notNull(),
    supplierName: text().notNull(),
    supplierIco: text(),
    supplierDic: text(),
    supplierCountry: text(),
    /** The name without its legal form, diacritics or spaces. */
    supplierKey: text().notNull(),
    number: text(),
    description: text().notNull(),
    category: text().$type<ExpenseCategory>().notNull(),
    date: day().notNull(),
    issueDate: day(),
    dueDate: day(),
    paidDate: day(),
    paymentMethod: text().$type<ExpensePaymentMethod>(),
    currency: text().notNull(),
    fxRate: text(),
    /** The rate is an earlier day's, until ČNB publishes the expense's own. */
    awaitsRate: boolean().notNull().default(false),
    totalGross: money().notNull(),
    totalCzk: money().notNull(),
    vatRows: jsonb().$type<ExpenseVatRow[]>().notNull(),
    vatTreatment: text().$type<PurchaseTreatment>().notNull(),
    reverseChargeRate: doublePrecision().notNull(),
    claimVat: boolean().notNull(),
    privatePercent: integer().notNull(),
    fileId: uuid().references(() => files.id),
    fileContentType: text(),
    fileHash: text(),
    searchText: text().notNull(),
    voidedAt: instant(),
    createdAt: createdAt(),
    updatedAt: instant().notNull(),
  },
  table => [
    index().on(table.companyId, table.date, table.createdAt, table.id),
    index('expenses_category_index').on(
      table.companyId,
      table.category,
      table.date,
      table.createdAt,
      table.id,
    ),
    index('expenses_unpaid_index')
      .on(table.companyId, table.date, table.createdAt, table.id)
      .where(sql`paid_date is null`),
    index('expenses_voided_index')
      .on(table.companyId, table.date, table.createdAt, table.id)
      .where(sql`voided_at is not null`),
    index('expenses_from_abroad_index')
      .on(table.companyId, table.vatTreatment, table.date)
      .where(sql`vat_treatment <> 'domestic' and voided_at is null`),
    index('expenses_search_index')
      .using('gin', sql`search_keys(company_id, search_text)`)
      .with({ fastupdate: false }),
    index().on(table.companyId, table.paidDate, table.createdAt, table.id),
    index().on(table.companyId, table.number),
    index().on(table.companyId, table.totalGross),
    index().on(table.companyId, table.supplierIco, table.updatedAt),
    index().on(table.companyId, table.supplierKey, table.updatedAt),
    index().on(table.companyId, table.fileHash),
    index().on(table.fileId),
    index()
      .on(table.awaitsRate)
      .where(sql`${table.awaitsRate}`),
    companyRows(),
  ],
);

export type ExpenseRow = typeof expenses.$inferSelect;

/** Kept by `tallyExpenses`, so that the donut and the chart need not read every expense. */
export const expenseSums = pgTable(
  'expense_sums',
  {
    companyId: companyId(),
    /** Its first day. */
    month: day().notNull(),
    category: text().$type<ExpenseCategory>().notNull(),
    state: text().$type<'paid' | 'unpaid' | 'voided'>().notNull(),
    count: integer().notNull(),
    totalCzk: money().notNull(),
    /** The cost under each VAT status, since the company's history can be changed afterwards. */
    payer: money().notNull(),
    identified: money().notNull(),
    nonPayer: money().notNull(),
  },
  table => [
    primaryKey({ columns: [table.companyId, table.month, table.category, table.state] }),
    companyRows(),
  ],
);

/** One row for each upload that was read, so that asking again after a lost answer is free. */
export const readings = pgTable(
  'readings',
  { companyId: companyId(), month: text().notNull(), fileId: uuid().notNull() },
  table => [primaryKey({ columns: [table.companyId, table.month, table.fileId] }), companyRows()],
);
