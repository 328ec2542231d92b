import type { FigureSource } from '@haler/contract/taxes';
import { scale, sumBy, yearPeriod, type Day, type Minor } from '@haler/core';
import { czkSums, movesMoney } from '@haler/core/documents';
import type { Scope } from '../../../platform';
import { getCompany } from '../../companies';
import { readVatShifts, vatInPayment, vatShare } from '../../documents';
import { getRate } from '../../rates';
import { readPaid, readTaxable } from './read-parts';

export const sumOfSources = (sources: readonly FigureSource[]) =>
  sumBy(sources, source => source.amount);

type Named = { id: string; number: string | null; customerName?: string | null };

const sourceOf = (document: Named, date: Day, amount: Minor): FigureSource => ({
  link: `/documents/${document.id}`,
  title: `${document.number} ${document.customerName ?? ''}`.trim(),
  date,
  amount,
  vat: null,
});

/**
 * A sole trader's income: money received, without VAT, at ČNB's rate of its day. `unconverted`
 * payments had no rate, and count at their document's or not at all. Call it outside a transaction.
 */
export async function readReceipts(scope: Scope, year: number) {
  const sources: FigureSource[] = [];
  const unconverted: FigureSource[] = [];
  const { vatHistory } = await getCompany(scope);
  const rates = new Map<string, string | null>();
  // One missing rate already makes the figure unsure, so a silent ČNB is waited for only once.
  async function rateOf(currency: string, day: Day) {
    const key = `${currency}:${day}`;
    if (!rates.has(key) && unconverted.length === 0)
      rates.set(key, (await getRate(scope.platform, currency, day))?.rate ?? null);
    return rates.get(key) ?? null;
  }
  for await (const batch of readPaid(scope, yearPeriod(year))) {
    for (const payment of batch) {
      const { kind, date, receivedAmount, receivedCurrency, advance } = payment;
      if (!movesMoney(kind)) continue;
      const rate = receivedCurrency === 'CZK' ? '1' : await rateOf(receivedCurrency, date);
      const received = rate
        ? scale(receivedAmount, rate)
        : scale(payment.amount, payment.documentRate ?? (payment.currency === 'CZK' ? 1 : 0));
      const vat = advance
        ? vatInPayment(advance, received, date, vatHistory)
        : vatShare(received, payment.totalVat, payment.totalGross);
      const source = sourceOf({ ...payment, id: payment.documentId }, date, received - vat);
      sources.push(source);
      if (!rate) unconverted.push(source);
    }
  }
  for (const { document, date, vat } of await readVatShifts(scope, yearPeriod(year), vatHistory))
    sources.push(sourceOf(document, date, 0 - vat));
  return { sources, unconverted };
}

/** A company's revenue: what it sold, paid or not. */
export async function readSales(scope: Scope, year: number): Promise<FigureSource[]> {
  const sources: FigureSource[] = [];
  for await (const batch of readTaxable(scope, yearPeriod(year))) {
    for (const { frozen, date } of batch.filter(one => one.isSale)) {
      const { net, rounding } = czkSums(frozen.totals);
      sources.push(
        sourceOf({ ...frozen, customerName: frozen.customer?.name }, date, net + rounding),
      );
    }
  }
  return sources;
}
