import { createHmac } from 'node:crypto';

const HEAD = '5001;DATE;Vyřízena;eva@example.com;Eva Nová;Lipová 3;Brno;60200;598,80;0,20';

/** Two mugs and shipping, which the shop rounds to 599 crowns. */
export const shoptetExport = (date: string) =>
  [
    'code;date;statusName;email;billFullName;billStreet;billCity;billZip;totalPriceWithVat;totalPriceRounding;orderItemType;orderItemCode;orderItemName;orderItemAmount;orderItemUnitPriceWithVat;orderItemVatRate',
    `${HEAD};product;H-01;Hrnek;2;249,90;21`,
    `${HEAD};shipping;;Doprava;1;99,00;21`,
  ]
    .join('\n')
    .replaceAll('DATE', `${date} 10:15:00`);

/** Three mugs with a coupon and shipping: 363.01 − 36.31 + 121. */
export const wooOrder = (date: string, changes: object = {}) => ({
  id: 77,
  number: '77',
  status: 'processing',
  currency: 'CZK',
  total: '447.70',
  payment_method: 'stripe',
  date_created: `${date}T09:00:00`,
  date_modified_gmt: `${date}T09:00:00`,
  date_paid: `${date}T09:01:00`,
  billing: {
    first_name: 'Jan',
    last_name: 'Novák',
    address_1: 'Dlouhá 1',
    city: 'Praha',
    postcode: '11000',
    country: 'CZ',
    email: 'jan@example.com',
  },
  line_items: [
    {
      name: 'Hrnek &ndash; žlutý',
      sku: 'H-01',
      quantity: 3,
      subtotal: '300.01',
      subtotal_tax: '63.00',
      total: '270.00',
      total_tax: '56.70',
    },
  ],
  shipping_lines: [{ method_title: 'Balík', total: '100.00', total_tax: '21.00' }],
  ...changes,
});

export async function sendWebhook(url: string, secret: string, order: object) {
  const body = JSON.stringify(order);
  const signature = createHmac('sha256', secret).update(body).digest('base64');
  return (
    await fetch(url, {
      method: 'POST',
      body,
      headers: { 'content-type': 'application/json', 'x-wc-webhook-signature': signature },
    })
  ).status;
}
