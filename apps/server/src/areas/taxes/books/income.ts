import type { FigureSource } from '@haler/contract/taxes';
import { scale, sumBy, yearPeriod, type Day, type Minor } from '@haler/core';
import { czkSums, movesMoney } from '@haler/core/documents';
import type { Scope } from '../../../platform';
import { getCompany } from '../../companies';
import {
  readIssued,
  readPayments,
  readVatShifts,
  vatInPayment,
  type IssuedDocument,
} from '../../documents';
import { getRate } from '../../rates';

export const sumOfSources = (sources: readonly FigureSource[]) =>
  sumBy(sources, source => source.amount);

const sourceOf = (document: IssuedDocument, date: Day, amount: Minor): FigureSource => ({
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
  for await (const batch of readPayments(scope, yearPeriod(year))) {
    for (const { payment, document } of batch) {
      const { kind, date, receivedAmount, receivedCurrency } = payment;
      if (!movesMoney(kind)) continue;
      const { exchangeRate } = document.frozen;
      const rate = receivedCurrency === 'CZK' ? '1' : await rateOf(receivedCurrency, date);
      const received = rate
        ? scale(receivedAmount, rate)
        : scale(payment.amount, exchangeRate?.rate ?? (document.currency === 'CZK' ? 1 : 0));
      const vat = vatInPayment(document, received, date, vatHistory);
      const source = sourceOf(document, date, received - vat);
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
  for await (const batch of readIssued(scope, { ...yearPeriod(year), by: 'taxableDate' })) {
    for (const document of batch.filter(one => one.isSale)) {
      const { net, rounding } = czkSums(document.frozen.totals);
      sources.push(sourceOf(document, document.taxableDate ?? document.issueDate, net + rounding));
    }
  }
  return sources;
}
