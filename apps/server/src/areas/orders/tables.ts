import type { ErrorCode, ErrorValues } from '@haler/contract';
import type { ShopOrder } from '@haler/core/orders';
import { sql } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { companyId } from '../../platform/access/tables';
import { companyRows, day, id } from '../../platform/database/columns';
import { documents } from '../documents/tables';

export const shopSettings = pgTable(
  'shop_settings',
  {
    companyId: companyId().primaryKey(),
    sealedSecret: text(),
    automatic: boolean().notNull().default(false),
  },
  () => [companyRows()],
);

export interface OrderProblem {
  code: ErrorCode;
  values?: ErrorValues;
}

export const shopOrders = pgTable(
  'shop_orders',
  {
    id: id(),
    companyId: companyId(),
    /** The shop and its id of the order. */
    key: text().notNull(),
    date: day().notNull(),
    data: jsonb().$type<ShopOrder>().notNull(),
    documentId: uuid().references(() => documents.id, { onDelete: 'set null' }),
    /** Why its invoice was not issued. */
    problem: jsonb().$type<OrderProblem>(),
  },
  table => [
    uniqueIndex().on(table.companyId, table.key),
    index().on(table.companyId, table.date, table.key),
    index('shop_orders_waiting_index')
      .on(table.companyId, table.date, table.key)
      .where(sql`document_id is null and data->>'status' = 'ready'`),
    index()
      .on(table.documentId)
      .where(sql`document_id is not null`),
    companyRows(),
  ],
);
export type StoredOrder = typeof shopOrders.$inferSelect;
