import { randomUUID } from 'node:crypto';
import type { Company } from '@haler/contract/companies';
import type { Customer } from '@haler/contract/customers';
import { composeDocument, draftContent, type DraftContentInput } from '@haler/contract/documents';
import type { Day, Minor } from '@haler/core';
import {
  asksForPayment,
  defaultSymbol,
  documentQr,
  freezeDocument,
  mergeRates,
  negateRates,
  sumsInCzk,
  type FrozenDocument,
  type Party,
  type RateTotal,
  type Sums,
} from '@haler/core/documents';
import { AppError, validate } from '../../platform';
import type { PastDocument } from './store-issued';

/** A document of another program. Prices are without VAT unless `priceMode` says otherwise. */
export interface ImportedDocument extends Omit<DraftContentInput, 'relatedDocId' | 'advanceIds'> {
  number: string;
  issueDate: Day;
  /** As the source printed them, where that differs from the saved customer. */
  customer?: Party | null;
  /** The source's own figures, negative on a credit note. Left out, they are added up from the lines. */
  totals?: {
    rates: RateTotal[];
    net: Minor;
    vat: Minor;
    rounding?: Minor;
    /** Advances already paid, and the part of them that was already taxed; both positive. */
    deducted?: Minor;
    deductedRates?: RateTotal[];
  };
  /** Without an amount, it is paid in full. */
  paid?: { date: Day; amount?: Minor } | null;
  /** Voided in the source with no credit note: it keeps its number, and counts nowhere. */
  cancelled?: boolean;
  /** The source's own PDF, already kept as a file of this company. */
  pdfFileId?: string | null;
}

function withOwnTotals(
  document: FrozenDocument,
  own: NonNullable<ImportedDocument['totals']>,
): FrozenDocument {
  const { net, vat, rounding = 0, deducted = 0, deductedRates = [] } = own;
  const rates =
    document.treatment === 'nonPayer'
      ? []
      : mergeRates(own.rates.length > 0 ? own.rates : document.totals.rates);
  const dueRates = mergeRates([...rates, ...negateRates(deductedRates)]);
  const sums: Sums = {
    rates,
    dueRates,
    net,
    vat,
    gross: net + vat,
    deducted,
    rounding,
    payable: net + vat - deducted + rounding,
  };
  const fxRate = document.exchangeRate?.rate;
  const czk = fxRate
    ? {
        ...sumsInCzk({ ...sums, dueRates: rates }, fxRate),
        dueRates: sumsInCzk(sums, fxRate).dueRates,
      }
    : null;
  const changed = { ...document, totals: { ...sums, czk } };
  return { ...changed, qrPayload: documentQr(changed, sums.payable) };
}

export function freezeImported(
  source: ImportedDocument,
  company: Company,
  customer: Customer | null,
  today: Day,
): PastDocument {
  const content = validate(draftContent, { priceMode: 'net', ...source });
  const { parts } = composeDocument({ id: randomUUID(), content, today, company, customer });
  if (parts.currency !== 'CZK' && !parts.exchangeRate && parts.taxableDate) {
    throw new AppError('cannot_issue', { problem: 'exchange_rate_missing' });
  }
  // What the source charged stands, whatever our own rules would have chosen.
  const charged = source.totals ? source.totals.vat !== 0 : parts.treatment === 'domestic';
  const computed = freezeDocument({
    ...parts,
    number: source.number,
    variableSymbol: content.variableSymbol ?? (defaultSymbol(source.number) || null),
    customer: source.customer ?? parts.customer,
    treatment: charged ? 'domestic' : (content.treatment ?? parts.treatment),
    seller: charged ? { ...parts.seller, vatStatus: 'payer' } : parts.seller,
  });
  const frozen = source.totals ? withOwnTotals(computed, source.totals) : computed;
  const paid =
    frozen.type === 'cashReceipt' ? (source.paid ?? { date: frozen.issueDate }) : source.paid;
  const payable =
    asksForPayment(frozen.type) || frozen.type === 'cashReceipt' || frozen.type === 'credit';
  return {
    frozen,
    content,
    payment:
      paid && payable && !source.cancelled
        ? { date: paid.date, amount: paid.amount ?? frozen.totals.payable }
        : null,
    cancelled: source.cancelled,
    pdfFileId: source.pdfFileId,
  };
}
