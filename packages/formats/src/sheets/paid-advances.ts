import { totalOf, type ExchangeDocument } from '../exchange';

const paymentOf = ({ party, currency, paid }: ExchangeDocument) =>
  `${party?.name} ${currency} ${paid?.date} ${paid?.amount}`;

/**
 * Fakturoid shows a paid advance and its final invoice as both paid, though the money came once.
 * An invoice with the advance's customer, amount and day of payment is taken to deduct it.
 */
export function deductPaidAdvances(documents: readonly ExchangeDocument[]): void {
  const paid = documents.filter(one => one.side === 'issued' && one.paid?.date && !one.cancelled);
  const waiting = new Map<string, number>();
  for (const key of paid.filter(one => one.type === 'advance').map(paymentOf))
    waiting.set(key, (waiting.get(key) ?? 0) + 1);
  for (const invoice of paid.filter(one => one.type === 'invoice' && one.advances.length === 0)) {
    const key = paymentOf(invoice);
    const left = waiting.get(key) ?? 0;
    if (left === 0 || invoice.paid?.amount !== totalOf(invoice)) continue;
    waiting.set(key, left - 1);
    Object.assign(invoice, { advances: [{ rate: 0, base: totalOf(invoice), vat: 0 }], paid: null });
  }
}
