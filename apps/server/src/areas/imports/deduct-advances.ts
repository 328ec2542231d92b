import type { ImportChoices, ImportQuestions } from '@haler/contract/imports';
import { scale, sumBy, type Minor } from '@haler/core';
import { grossOfRates, mergeRates, type DocumentType, type RateTotal } from '@haler/core/documents';
import { totalOf, vatOfRates } from '@haler/formats/exchange';
import type { Scope } from '../../platform';
import type { ImportedDocument } from '../documents';
import { byCustomer, newSale, savedSales, type Known } from './known-sales';
import { isShortBy, pairAdvances, showsRest, type Pair } from './pair-advances';
import type { PlannedRecord } from './plan-records';
import { findTaxDocuments, takeTaxDocuments } from './tax-documents';

function setPaid(document: ImportedDocument, amount: Minor) {
  document.paid = document.paid && amount > 0 ? { ...document.paid, amount } : null;
}

/** VAT that was declared on the advance is not due again (§37a). */
function deductVat({ document }: Known, rates: RateTotal[]) {
  if (!document?.totals) return;
  const { deductedRates = [] } = document.totals;
  document.totals.deductedRates = mergeRates([
    ...deductedRates,
    ...rates.filter(one => one.rate > 0),
  ]);
}

/** `amount` split between the advance's VAT rates. */
function shareOf({ rates, total }: Known, amount: Minor): RateTotal[] {
  const taxed = rates
    .filter(one => one.vat !== 0)
    .map(({ rate, base, vat }) => ({
      rate,
      base: scale(base, amount, total),
      vat: scale(vat, amount, total),
    }));
  const [first = { rate: 0, base: 0, vat: 0 }, ...others] = taxed;
  const untaxed = amount - grossOfRates(taxed);
  return Math.abs(untaxed) <= 100
    ? [{ ...first, base: first.base + untaxed }, ...others]
    : [...taxed, { rate: 0, base: untaxed, vat: 0 }];
}

function deduct({ advance, invoice, amount, isRest }: Pair<Known>, taxed: RateTotal[]) {
  const { document } = invoice;
  if (!document?.totals) {
    // The saved invoice holds this money already.
    if (advance.document && !isRest)
      Object.assign(advance.document, { cancelled: true, paid: null });
    return;
  }
  const { totals } = document;
  totals.deducted = (totals.deducted ?? 0) + amount;
  if (isRest) {
    // The whole supply counts as turnover, so the advance goes back in. What is to pay and its VAT stay.
    const share = grossOfRates(taxed) === amount ? taxed : shareOf(advance, amount);
    totals.rates = mergeRates([...totals.rates, ...share]);
    totals.net += sumBy(share, one => one.base);
    totals.vat += vatOfRates(share);
    document.lines = [
      ...(document.lines ?? []),
      ...share.map(({ rate, base }) => ({ text: advance.number, unitPrice: base, vatRate: rate })),
    ];
    return deductVat(invoice, share);
  }
  deductVat(invoice, taxed);
  // What a part-paid invoice shows as paid includes its advance, so its remainder stays as stated.
  const paid = document.paid?.amount ?? 0;
  const own = invoice.isSettled || paid < amount ? paid : paid - amount;
  setPaid(document, Math.min(own, totalOf({ rounding: 0, ...totals }) - totals.deducted));
}

function settleCustomer(sales: Known[], choices: ImportChoices) {
  const open = new Set(findTaxDocuments(sales));
  const invoices = sales.filter(one => one.type === 'invoice');
  const { pairs, questions } = pairAdvances(sales.filter(isPaidAdvance), invoices, choices);
  const statesVat = new Set(invoices.filter(one => one.document?.totals?.deductedRates?.length));
  for (const pair of pairs) {
    const { advance, invoice, amount } = pair;
    const taxed = takeTaxDocuments(open, amount, advance.date, invoice.date).flatMap(
      one => one.rates,
    );
    if (!pair.isStated) deduct(pair, taxed);
    else if (!statesVat.has(invoice)) deductVat(invoice, taxed);
  }
  // With its advance not imported, a tax document still belongs to the invoice that names or deducts it.
  for (const one of open) {
    const final = invoices.find(
      ({ document, date, deducted, related }) =>
        document?.totals?.deductedRates?.length === 0 &&
        date >= one.date &&
        (deducted === one.total ||
          (related.includes(one.number) && choices.finalTotals !== 'rest')),
    );
    if (final) deductVat(final, one.rates);
  }
  return { pairs: pairs.filter(pair => !pair.isStated), questions };
}

const isPaidAdvance = (one: Known) => one.type === 'advance' && one.paid > 0;

/** Other programs show an advance and its final invoice as both paid, though the money came once. */
export async function deductAdvances(
  scope: Scope,
  records: PlannedRecord[],
  choices: ImportChoices,
): Promise<Pick<ImportQuestions, 'advances' | 'finalTotals'>> {
  const fresh = records.flatMap(newSale);
  for (const { document, deducted, paid, total } of fresh)
    if (document && deducted > 0 && paid === total) setPaid(document, total - deducted);
  const saved = (type: DocumentType) => (fresh.length > 0 ? savedSales(scope, type) : []);
  const sales = [...fresh, ...(await saved('advance')), ...(await saved('paymentTax'))];
  if (!sales.some(one => isPaidAdvance(one) || one.type === 'paymentTax'))
    return { advances: [], finalTotals: false };

  const settled = byCustomer([...sales, ...(await saved('invoice'))]).map(group =>
    settleCustomer(group, choices),
  );
  const pairs = settled.flatMap(one => one.pairs);
  // One invoice that is short by its advance shows how the source writes them all.
  const isProven = pairs.some(
    ({ invoice, amount }) => !invoice.isSaved && isShortBy(invoice, amount),
  );
  return {
    advances: settled.flatMap(one => one.questions),
    finalTotals:
      pairs.some(({ advance, invoice }) => showsRest(advance, invoice) === null) &&
      (!isProven || Boolean(choices.finalTotals)),
  };
}
