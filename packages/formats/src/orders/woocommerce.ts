// An order of the REST API v3, which is also the body of a webhook.
import { DECIMAL_PATTERN, decimalToMinor, isDay, percentOf, sumBy } from '@haler/core';
import { vatRatesOn } from '@haler/core/documents';
import type { OrderLine, ShopOrder } from '@haler/core/orders';
import he from 'he';
import * as z from 'zod';
import { oneLine } from '../text';

const text = z
  .string()
  .nullish()
  .transform(value => oneLine(he.decode(value ?? '')).slice(0, 300));
const amount = z.coerce
  .string()
  .regex(DECIMAL_PATTERN)
  .refine(value => Math.abs(Number(value)) < 1e9)
  .transform(decimalToMinor);
const day = z
  .string()
  .transform(moment => moment.slice(0, 10))
  .refine(isDay);
const charge = z.object({
  total: amount,
  total_tax: amount,
  taxes: z.array(z.object({ id: z.number(), total: z.unknown() })).default([]),
});
const list = <Item extends z.ZodType>(item: Item) => z.array(item).max(200).default([]);

const wooOrder = z.object({
  id: z.int(),
  number: text,
  status: z.string(),
  currency: z.string().regex(/^[A-Z]{3}$/),
  date_created: day,
  date_modified_gmt: text,
  date_paid: day.nullish(),
  payment_method: text,
  total: amount,
  billing: z.object({
    first_name: text,
    last_name: text,
    company: text,
    address_1: text,
    address_2: text,
    city: text,
    postcode: text,
    country: text,
    email: text,
  }),
  meta_data: z.array(z.object({ key: z.string(), value: z.unknown() })).default([]),
  tax_lines: list(z.object({ rate_id: z.number(), rate_percent: z.number().nullish() })),
  line_items: list(
    charge.extend({
      name: text,
      sku: text,
      quantity: z.number().min(0).max(1e6),
      subtotal: amount,
      subtotal_tax: amount,
    }),
  ),
  shipping_lines: list(charge.extend({ method_title: text })),
  fee_lines: list(charge.extend({ name: text })),
  refunds: list(z.unknown()),
});
type WooOrder = z.output<typeof wooOrder>;

/** The rate that the shop names, or else the Czech one that explains the tax to a haléř or two. */
function rateOf(
  order: WooOrder,
  taxes: z.output<typeof charge>['taxes'],
  net: number,
  tax: number,
): number {
  if (tax === 0 || net === 0) return 0;
  const named = order.tax_lines.filter(line =>
    taxes.some(one => one.id === line.rate_id && Number(one.total) !== 0),
  );
  if (named.length === 1 && named[0]?.rate_percent) return named[0].rate_percent;
  return (
    vatRatesOn(order.date_created).find(rate => Math.abs(percentOf(net, rate) - tax) <= 2) ??
    Math.round((tax / net) * 1000) / 10
  );
}

function linesOf(order: WooOrder): OrderLine[] {
  const items = order.line_items
    .filter(item => item.quantity > 0)
    .map(item => ({
      text: item.name,
      code: item.sku,
      qty: item.quantity.toFixed(3).replace(/\.?0+$/, ''),
      gross: item.subtotal + item.subtotal_tax,
      vatRate: rateOf(order, item.taxes, item.subtotal, item.subtotal_tax),
      discount: item.total + item.total_tax - item.subtotal - item.subtotal_tax,
    }));
  const discounts = [...new Set(items.map(item => item.vatRate))].map(vatRate => ({
    text: 'Sleva',
    code: '',
    qty: '1',
    vatRate,
    gross: sumBy(items, item => (item.vatRate === vatRate ? item.discount : 0)),
  }));
  const charges = [
    ...order.shipping_lines.map(one => ({ ...one, name: one.method_title || 'Doprava' })),
    ...order.fee_lines,
  ].map(one => ({
    text: one.name,
    code: '',
    qty: '1',
    gross: one.total + one.total_tax,
    vatRate: rateOf(order, one.taxes, one.total, one.total_tax),
  }));
  return [
    ...items.map(({ discount: _discount, ...line }) => line),
    ...[...discounts, ...charges].filter(line => line.gross !== 0),
  ];
}

function statusOf({ status, refunds }: WooOrder): ShopOrder['status'] {
  if (['cancelled', 'refunded', 'failed', 'trash'].includes(status)) return 'cancelled';
  return ['processing', 'completed'].includes(status) && refunds.length === 0 ? 'ready' : 'waiting';
}

/** Null for anything but an order, such as the notice of a deleted one, or a basket. */
export function readWooOrder(json: unknown): ShopOrder | null {
  const { data: order } = wooOrder.safeParse(json);
  if (!order || order.status.endsWith('draft')) return null;
  const { billing } = order;
  // WooCommerce has no such fields; these are the keys of the usual Czech plugins.
  const meta = (key: RegExp) =>
    text.catch('').parse(order.meta_data.find(one => key.test(one.key))?.value);
  const [ico, dic] = [
    meta(/^_?billing_(ic|ico|company_wi_id)$/),
    meta(/^_?(billing_)?(dic|vat_number|company_wi_vat)$/),
  ];
  return {
    shop: 'woocommerce',
    key: String(order.id),
    number: order.number || String(order.id),
    date: order.date_created,
    status: statusOf(order),
    changedAt: order.date_modified_gmt,
    paidOn: ['bacs', 'cod', 'cheque', ''].includes(order.payment_method)
      ? null
      : (order.date_paid ?? null),
    buyer: {
      name: billing.company || `${billing.first_name} ${billing.last_name}`.trim(),
      business: !!(billing.company || ico || dic),
      email: billing.email,
      ico,
      dic,
      address: {
        street: `${billing.address_1} ${billing.address_2}`.trim(),
        city: billing.city,
        postalCode: billing.postcode,
        country: billing.country || 'CZ',
      },
    },
    currency: order.currency,
    lines: linesOf(order),
    total: order.total,
  };
}
