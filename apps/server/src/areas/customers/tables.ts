import type { CustomerKind } from '@haler/contract/customers';
import type { Address, DocumentLanguage, Locale } from '@haler/core';
import type { VatStatus } from '@haler/core/companies';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, text, unique } from 'drizzle-orm/pg-core';
import { companyId } from '../../platform/access/tables';
import { companyRows, createdAt, id, version } from '../../platform/database/columns';

export const customers = pgTable(
  'customers',
  {
    id: id(),
    companyId: companyId(),
    version: version(),
    name: text().notNull(),
    kind: text().$type<CustomerKind>().notNull(),
    ico: text(),
    dic: text(),
    ownDic: text(),
    vatStatus: text().$type<VatStatus>(),
    address: jsonb().$type<Address>().notNull(),
    /** The address's country. A Slovak IČO can equal a Czech one. */
    country: text().notNull(),
    email: text(),
    phone: text(),
    language: text().$type<DocumentLanguage>(),
    mailLanguage: text().$type<Locale>(),
    dueDays: integer(),
    automaticReminders: boolean().notNull(),
    note: text(),
    /** The folded name, and the folded words that a search looks through. */
    sortKey: text().notNull(),
    searchText: text().notNull(),
    createdAt: createdAt(),
  },
  table => [
    unique().on(table.companyId, table.id),
    unique().on(table.companyId, table.ico, table.country),
    index().on(table.companyId, table.sortKey, table.id),
    index('customers_search_index')
      .using('gin', sql`search_keys(company_id, search_text)`)
      .with({ fastupdate: false }),
    companyRows(),
  ],
);
