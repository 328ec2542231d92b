import { draftContent } from '@haler/contract/documents';
import { scale, sumBy, type Minor } from '@haler/core';
import { vatStatusOn } from '@haler/core/companies';
import { chooseTreatment, computeTotals, type RateTotal } from '@haler/core/documents';
import type { Scope, Tx } from '../../platform';
import { getCompany } from '../companies';
import { insertDraft } from './drafts';
import type { PaymentChange } from './events';
import { lineText } from './line-texts';

/** Shares an amount among the rates as the advance was; the running total keeps the sum exact. */
function shareAmongRates(amount: Minor, rates: readonly RateTotal[]) {
  const positive = rates.filter(one => one.base > 0);
  const upTo = (count: number) => sumBy(positive.slice(0, count), one => one.base + one.vat);
  const shareUpTo = (count: number) => scale(amount, upTo(count), upTo(positive.length));
  return positive.map(({ rate }, at) => ({ vatRate: rate, unitPrice: shareUpTo(at + 1) - shareUpTo(at) }));
}

/** Money paid in advance is taxed on the day it arrives (§20a, §24), so its document is drafted at once. */
export async function preparePaymentTax(scope: Scope, tx: Tx, { document, payment }: PaymentChange): Promise<void> {
  if (document.type !== 'advance' || payment.kind !== 'payment' || document.standing === 'cancelled') return;
  const { frozen, content, customerId, currency, number } = document;
  const vatStatus = vatStatusOn((await getCompany(scope)).vatHistory, payment.date);
  const { treatment } = chooseTreatment(vatStatus, frozen.customer, frozen.treatment);
  if (treatment !== 'domestic' && treatment !== 'euService') return;
  const { rates } = computeTotals({ lines: content.lines, priceMode: frozen.priceMode, treatment });
  const text = lineText('payment', frozen.language, number);
  const taxContent = draftContent.parse({
    type: 'paymentTax', customerId, currency, treatment,
    relatedDocId: document.id,
    taxableDate: payment.date,
    priceMode: 'gross',
    paymentMethod: payment.method,
    language: frozen.language,
    orderNumber: frozen.orderNumber,
    lines: shareAmongRates(payment.amount, rates).map(share => ({ ...share, text })),
  });
  await insertDraft(scope, tx, taxContent, { paymentId: payment.id });
}
