import type { MoveKind } from '@haler/core/stock';
import { sql } from 'drizzle-orm';
import { bigint, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { companyId } from '../../platform/access/tables';
import { companyRows, day, id, money, version } from '../../platform/database/columns';
import { documentId } from '../documents/tables';

export const stockItems = pgTable(
  'stock_items',
  {
    id: id(),
    companyId: companyId(),
    version: version(),
    name: text().notNull(),
    code: text().notNull(),
    unit: text().notNull(),
    minimum: text(),
    /** The name and the code, without case or diacritics. */
    searchText: text().notNull(),
    qty: text().notNull().default('0'),
    value: money().notNull().default(0),
    unitCost: money().notNull().default(0),
  },
  table => [
    index().on(table.companyId, table.searchText, table.id),
    index('stock_items_low_index')
      .on(table.companyId, table.searchText)
      .where(sql`qty::numeric < coalesce(minimum, '0')::numeric`),
    uniqueIndex()
      .on(table.companyId, table.code)
      .where(sql`code <> ''`),
    companyRows(),
  ],
);
export type StoredItem = typeof stockItems.$inferSelect;

/** Never changed. `qty` and `value` are signed, and add up to the item's. */
export const stockMoves = pgTable(
  'stock_moves',
  {
    id: id(),
    companyId: companyId(),
    seq: bigint({ mode: 'number' }).notNull().generatedByDefaultAsIdentity(),
    itemId: uuid()
      .notNull()
      .references(() => stockItems.id, { onDelete: 'cascade' }),
    kind: text().$type<MoveKind>().notNull(),
    date: day().notNull(),
    qty: text().notNull(),
    value: money().notNull(),
    note: text().notNull(),
    documentId: uuid(),
    /** The invoice that goods left on or came back to. */
    saleId: uuid(),
  },
  table => [
    index().on(table.itemId, table.seq),
    index().on(table.companyId, table.saleId),
    companyRows(),
  ],
);

export const stockShortfalls = pgTable(
  'stock_shortfalls',
  {
    documentId: documentId().primaryKey(),
    companyId: companyId(),
    draftVersion: integer().notNull(),
  },
  () => [companyRows()],
);
