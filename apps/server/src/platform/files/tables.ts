import { isNotNull } from 'drizzle-orm';
import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { companyId } from '../access/tables';
import { companyRows, createdAt, id, instant } from '../database/columns';

export const files = pgTable(
  'files',
  {
    id: id(),
    companyId: companyId(),
    hash: text().notNull(),
    name: text().notNull(),
    contentType: text().notNull(),
    size: integer().notNull(),
    /** Set while nothing has been saved with the file. */
    expiresAt: instant(),
    createdAt: createdAt(),
  },
  table => [
    index().on(table.companyId, table.hash),
    index().on(table.expiresAt).where(isNotNull(table.expiresAt)),
    companyRows(),
  ],
);
