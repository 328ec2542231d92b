import { draftContent } from '@haler/contract/documents';
import { scale, sumBy, type Day, type Minor } from '@haler/core';
import { vatStatusOn, type VatChange } from '@haler/core/companies';
import {
  chooseTreatment,
  computeTotals,
  type RateTotal,
  type VatTreatment,
} from '@haler/core/documents';
import type { Scope, Tx } from '../../platform';
import { getCompany } from '../companies';
import { insertDraft } from './drafts';
import type { PaymentChange } from './events';
import { lineText } from './line-texts';
import type { IssuedDocument } from './tables';

/** Shares an amount among the rates as the advance was; the running total keeps the sum exact. */
function shareAmongRates(amount: Minor, rates: readonly RateTotal[]) {
  const positive = rates.filter(one => one.base > 0);
  const upTo = (count: number) => sumBy(positive.slice(0, count), one => one.base + one.vat);
  const shareUpTo = (count: number) => scale(amount, upTo(count), upTo(positive.length));
  return positive.map(({ rate }, at) => ({
    vatRate: rate,
    unitPrice: shareUpTo(at + 1) - shareUpTo(at),
  }));
}

const TAXED_ON_PAYMENT: VatTreatment[] = ['domestic', 'euService', 'nonEuService'];

/** An advance invoice as it is taxed if paid on this day, or null if that needs no tax document. */
export function advanceTaxedOn(
  { frozen, content }: IssuedDocument,
  vatHistory: readonly VatChange[],
  day: Day,
) {
  const { treatment } = chooseTreatment(
    vatStatusOn(vatHistory, day),
    frozen.customer,
    frozen.treatment,
  );
  if (!TAXED_ON_PAYMENT.includes(treatment)) return null;
  return {
    treatment,
    totals: computeTotals({ lines: content.lines, priceMode: frozen.priceMode, treatment }),
  };
}

/** Money paid in advance is taxed on the day it arrives (§20a, §24a), so its document is drafted at once. */
export async function preparePaymentTax(
  scope: Scope,
  tx: Tx,
  { document, payment }: PaymentChange,
): Promise<void> {
  if (
    document.type !== 'advance' ||
    payment.kind !== 'payment' ||
    document.standing === 'cancelled'
  )
    return;
  const { frozen, customerId, currency, number } = document;
  const taxed = advanceTaxedOn(document, (await getCompany(scope)).vatHistory, payment.date);
  if (!taxed) return;
  const { treatment, totals } = taxed;
  const text = lineText('payment', frozen.language, number);
  const taxContent = draftContent.parse({
    type: 'paymentTax',
    customerId,
    currency,
    treatment,
    relatedDocId: document.id,
    taxableDate: payment.date,
    priceMode: 'gross',
    paymentMethod: payment.method,
    language: frozen.language,
    orderNumber: frozen.orderNumber,
    lines: shareAmongRates(payment.amount, totals.rates).map(share => ({ ...share, text })),
  });
  await insertDraft(scope, tx, taxContent, { paymentId: payment.id });
}
