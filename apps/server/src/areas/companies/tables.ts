import type { Address, DocumentLanguage } from '@haler/core';
import type { TaxRegime, VatChange } from '@haler/core/companies';
import { sql } from 'drizzle-orm';
import { boolean, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { companyId } from '../../platform/access/tables';
import { companyRows, createdAt, id, instant, version } from '../../platform/database/columns';
import { files } from '../../platform/files/tables';

/** Everything about a company but its name and owner, which the access gate holds. */
export const companyProfiles = pgTable(
  'company_profiles',
  {
    companyId: companyId().primaryKey(),
    version: version(),
    ico: text().notNull(),
    dic: text(),
    ownDic: text(),
    address: jsonb().$type<Address>().notNull(),
    legalForm: text(),
    registerNote: text(),
    taxOffice: text(),
    taxRegime: text().$type<TaxRegime>().notNull(),
    vatHistory: jsonb().$type<VatChange[]>().notNull(),
    pricesIncludeVat: boolean().notNull().default(true),
    dueDays: integer().notNull(),
    invoiceLanguage: text().$type<DocumentLanguage>().notNull(),
    email: text(),
    phone: text(),
    website: text(),
    logoFileId: uuid().references(() => files.id),
    accentColor: text().notNull(),
  },
  () => [companyRows()],
);

export const companyAccounts = pgTable(
  'company_accounts',
  {
    id: id(),
    companyId: companyId(),
    iban: text().notNull(),
    bic: text(),
    currency: text().notNull(),
    label: text(),
    isDefault: boolean().notNull().default(false),
    /** A removed account keeps its row, because transactions refer to it. */
    removedAt: instant(),
    createdAt: createdAt(),
  },
  table => [
    uniqueIndex().on(table.companyId, table.iban, table.currency),
    uniqueIndex()
      .on(table.companyId, table.currency)
      .where(sql`is_default`),
    companyRows(),
  ],
);
