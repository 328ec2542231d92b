import { monthOf, sumBy, type Day } from '@haler/core';
import { czkSums, grossOfRates, mergeRates, type Deduction } from '@haler/core/documents';
import type { Tx } from '../../platform';
import { isIssued } from './rows';
import { loadChildren, loadMany } from './store';
import type { IssuedDocument, StoredDocument } from './tables';

export interface Advances {
  advances: IssuedDocument[];
  deductions: Deduction[];
  /** Tax documents for payments that are still drafts. */
  pending: StoredDocument[];
}

/** What a tax document for a payment still taxes, after its credit notes. */
function taxedDeduction(
  taxDocument: IssuedDocument,
  credits: readonly IssuedDocument[],
): Deduction {
  const totals = [
    taxDocument,
    ...credits.filter(credit => credit.relatedDocId === taxDocument.id),
  ].map(one => one.frozen.totals);
  const rates = mergeRates(totals.flatMap(one => one.rates));
  const { id, number, variableSymbol } = taxDocument;
  return {
    documentId: id,
    number,
    variableSymbol,
    amount: grossOfRates(rates),
    rates,
    ratesCzk: mergeRates(totals.flatMap(one => czkSums(one).rates)),
  };
}

/** What was paid on these advances, as a final invoice deducts it (§37a). */
export async function loadAdvances(tx: Tx, advanceIds: string[]): Promise<Advances> {
  const advances = (await loadMany(tx, advanceIds))
    .filter(isIssued)
    .filter(one => one.type === 'advance')
    .sort((a, b) => a.seq - b.seq);
  const taxDocuments = await loadChildren(
    tx,
    advances.map(advance => advance.id),
    'paymentTax',
  );
  const inForce = taxDocuments.filter(isIssued).filter(one => one.standing !== 'cancelled');
  const credits = (
    await loadChildren(
      tx,
      inForce.map(one => one.id),
      'credit',
    )
  ).filter(isIssued);
  const deductions = advances.flatMap(({ id, number, variableSymbol, paid }) => {
    const taxed = inForce
      .filter(one => one.relatedDocId === id)
      .map(one => taxedDeduction(one, credits));
    const amount = paid - sumBy(taxed, one => one.amount);
    return amount > 0
      ? [...taxed, { documentId: id, number, variableSymbol, amount, rates: [], ratesCzk: [] }]
      : taxed;
  });
  return { advances, deductions, pending: taxDocuments.filter(one => !isIssued(one)) };
}

/**
 * §31b lets the final invoice cover a payment of its own month, and no earlier one. In another
 * currency it covers only one of its own day, since each day has its exchange rate (§4(8)).
 */
export const needsTaxDocumentFirst = ({ pending }: Advances, taxableDate: Day) =>
  pending.some(
    ({ currency, taxableDate: paidOn }) =>
      paidOn &&
      (currency === 'CZK' ? monthOf(paidOn) < monthOf(taxableDate) : paidOn < taxableDate),
  );
