import { email as emailRule } from '@haler/contract';
import { readCustomerNumbers } from '@haler/contract/customers';
import { isEuCountry, sumBy } from '@haler/core';
import { vatStatusOn } from '@haler/core/companies';
import { hasForeignEuVatNumber, lineAmount, vatRatesOn, type Line } from '@haler/core/documents';
import { invoiceLines, type ShopOrder } from '@haler/core/orders';
import { and, eq } from 'drizzle-orm';
import type { Scope } from '../../platform';
import { getCompany } from '../companies';
import { createCustomer, findCustomerByIco, getCustomer } from '../customers';
import { customers } from '../customers/tables';
import { createDraft } from '../documents';
import { findItemsByCode } from '../stock';
import type { OrderProblem } from './tables';

/** Shops round to whole crowns; more than that is an item that we did not understand. */
const MOST_ROUNDING = 100;

/** The one with this IČO, or with this name, e-mail and address; otherwise a new one. */
async function customerFor(scope: Scope, { buyer }: ShopOrder) {
  const { name, address } = buyer;
  const numbers = readCustomerNumbers(
    { ico: buyer.ico || null, dic: buyer.dic || null },
    address.country,
  );
  const [ico, dic] = [
    numbers.errors.ico ? null : numbers.ico,
    numbers.errors.dic ? null : numbers.dic,
  ];
  const email = emailRule.safeParse(buyer.email).data ?? null;
  const byIco = ico && (await findCustomerByIco(scope, ico, address.country));
  if (byIco) return byIco;
  const namesakes = await scope.transact(tx =>
    tx
      .select()
      .from(customers)
      .where(and(eq(customers.companyId, scope.companyId), eq(customers.name, name))),
  );
  const same = namesakes.find(
    one =>
      one.email === email &&
      one.ico === ico &&
      one.dic === dic &&
      one.address.street === address.street &&
      one.address.city === address.city,
  );
  return same
    ? getCustomer(scope, same.id)
    : createCustomer(scope, {
        name,
        address,
        email,
        ico,
        dic,
        kind: buyer.business ? 'business' : 'consumer',
      });
}

/** The draft of an order's invoice, and the doubt that keeps it from being issued unseen. */
export async function draftInvoice(scope: Scope, order: ShopOrder) {
  const customer = await customerFor(scope, order);
  const items = await findItemsByCode(
    scope,
    order.lines.map(line => line.code),
  );
  const lines: Line[] = order.lines.flatMap(line => {
    const item = items.find(one => one.code === line.code);
    return invoiceLines({ ...line, vatRate: Math.round(line.vatRate) }).map(one => ({
      ...one,
      stockItemId: item?.id,
      unit: item?.unit || null,
    }));
  });
  const rounding = order.total - sumBy(lines, lineAmount);
  const addsUp = Math.abs(rounding) <= MOST_ROUNDING;
  if (addsUp && rounding !== 0)
    lines.push({ text: 'Zaokrouhlení', qty: '1', unitPrice: rounding, vatRate: 0 });

  const taxableDate = order.paidOn ?? order.date;
  const payer = vatStatusOn((await getCompany(scope)).vatHistory, taxableDate) === 'payer';
  const rates = order.lines.filter(line => line.gross !== 0).map(line => line.vatRate);
  const untaxed = rates.every(rate => rate === 0);
  const abroad = !isEuCountry(customer.address.country)
    ? 'export'
    : hasForeignEuVatNumber(customer)
      ? 'euGoods'
      : null;
  const treatment = payer ? (untaxed && abroad) || 'domestic' : 'nonPayer';
  const vatFits =
    treatment === 'domestic'
      ? rates.every(rate => vatRatesOn(taxableDate).includes(rate))
      : untaxed;

  const { id } = await createDraft(scope, {
    lines,
    treatment,
    taxableDate,
    customerId: customer.id,
    currency: order.currency,
    priceMode: 'gross',
    paymentMethod: order.paidOn ? 'card' : 'transfer',
    orderNumber: order.number.slice(0, 60),
    // The shop has asked the buyer to pay under the order's number.
    variableSymbol: /^\d{1,10}$/.test(order.number) ? order.number : null,
  });
  const problem: OrderProblem | null = !addsUp
    ? { code: 'order_total_differs' }
    : vatFits
      ? null
      : { code: 'order_vat_unclear' };
  return { documentId: id, problem };
}
