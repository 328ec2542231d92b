import { SHOPS } from '@haler/core/orders';
import * as z from 'zod';
import { day, id, page, pageQuery, total } from '../fields';
import { COMPANY, route } from '../route';
import { MAX_TABLE_UPLOAD_BYTES } from '../table';

export const order = z.object({
  id,
  shop: z.enum(SHOPS),
  number: z.string(),
  date: day,
  customerName: z.string(),
  currency: z.string(),
  total,
  lines: z.array(z.object({ text: z.string(), qty: z.string(), gross: total })),
  state: z.enum(['ready', 'waiting', 'cancelled', 'draft', 'invoiced']),
  documentId: id.nullable(),
  /** Why it needs a look, in the user's language. */
  problem: z.string().nullable(),
});
export type Order = z.output<typeof order>;

const ORDERS = `${COMPANY}/orders`;
const SHOP = `${COMPANY}/shop`;
const writes = { access: 'write', feature: 'orders' } as const;
const manages = { access: 'manage', feature: 'orders' } as const;

export const orderRoutes = {
  list: route({
    method: 'GET',
    path: ORDERS,
    summary: 'E-shop orders, newest first',
    access: 'read',
    query: pageQuery,
    response: page(order),
  }),
  upload: route({
    method: 'POST',
    path: `${ORDERS}/shoptet`,
    summary: 'Take orders from a Shoptet export',
    ...writes,
    upload: { maxBytes: MAX_TABLE_UPLOAD_BYTES },
    response: z.object({ added: z.int(), known: z.int() }),
  }),
  invoice: route({
    method: 'POST',
    path: `${ORDERS}/:orderId/invoice`,
    summary: 'Issue an order’s invoice, or leave it as a draft with the reason',
    ...writes,
    response: order,
  }),
  settings: route({
    method: 'GET',
    path: SHOP,
    summary: 'The webhook’s address, and the rule',
    access: 'read',
    response: z.object({ webhookUrl: z.string(), connected: z.boolean(), automatic: z.boolean() }),
  }),
  setRule: route({
    method: 'PUT',
    path: `${SHOP}/rule`,
    summary: 'Switch automatic invoices on or off',
    access: 'manage',
    body: z.object({ automatic: z.boolean() }),
    response: 'none',
  }),
  connect: route({
    method: 'POST',
    path: `${SHOP}/secret`,
    summary: 'Make a new secret for WooCommerce, shown only now',
    ...manages,
    response: z.object({ secret: z.string() }),
  }),
  disconnect: route({
    method: 'DELETE',
    path: `${SHOP}/secret`,
    summary: 'Stop taking orders from WooCommerce',
    access: 'manage',
    response: 'none',
  }),
};
