import { MANUAL_MOVES, MOVE_KINDS } from '@haler/core/stock';
import * as z from 'zod';
import { day, id, money, page, pageQuery, requiredText, text, total, version } from '../fields';
import { COMPANY, route } from '../route';

const stockQty = z
  .string()
  .regex(/^\d{1,9}(\.\d{1,3})?$/, 'invalid_number')
  .meta({ example: '2' });

export const stockItemFields = z.object({
  name: requiredText(200),
  /** An order's line is matched to an item by it. */
  code: text(60).default(''),
  unit: text(20).default(''),
  /** Fewer than this becomes a to-do. */
  minimum: stockQty.nullable().default(null),
});
export type StockItemFields = z.output<typeof stockItemFields>;

const stockItem = stockItemFields.extend({
  id,
  version,
  qty: z.string(),
  value: total,
  unitCost: total,
});
export type StockItem = z.output<typeof stockItem>;

export const newMove = z.object({
  id: id.optional(),
  kind: z.enum(MANUAL_MOVES),
  /** For a count, all that is on the shelf. */
  qty: stockQty,
  date: day.optional(),
  /** Of the whole receipt in CZK, without deductible VAT. */
  cost: money.min(0).nullish(),
  note: text(200).default(''),
  allowNegative: z.boolean().default(false),
});
export type NewMove = z.output<typeof newMove>;

const move = z.object({
  id,
  kind: z.enum(MOVE_KINDS),
  date: day,
  qty: z.string(),
  value: total,
  note: z.string(),
  documentId: id.nullable(),
});

const ITEMS = `${COMPANY}/stock/items`;
const writes = { access: 'write', feature: 'stock' } as const;

export const stockRoutes = {
  list: route({
    method: 'GET',
    path: ITEMS,
    summary: 'Stock items by name',
    access: 'read',
    query: pageQuery.extend({ search: text(100).optional() }),
    response: page(stockItem),
  }),
  get: route({
    method: 'GET',
    path: `${ITEMS}/:itemId`,
    summary: 'A stock item',
    access: 'read',
    response: stockItem,
  }),
  save: route({
    method: 'POST',
    path: ITEMS,
    summary: 'Add or change a stock item',
    ...writes,
    body: stockItemFields.extend({ id: id.optional(), version: version.optional() }),
    response: stockItem,
  }),
  moves: route({
    method: 'GET',
    path: `${ITEMS}/:itemId/moves`,
    summary: 'An item’s movements, newest first',
    access: 'read',
    query: pageQuery,
    response: page(move),
  }),
  move: route({
    method: 'POST',
    path: `${ITEMS}/:itemId/moves`,
    summary: 'Record a receipt, an issue or a count',
    ...writes,
    body: newMove,
    response: stockItem,
  }),
  allowShortfall: route({
    method: 'PUT',
    path: `${COMPANY}/stock/shortfalls/:documentId`,
    summary: 'Let a draft, as it now stands, take stock below zero',
    access: 'write',
    response: 'none',
  }),
};
