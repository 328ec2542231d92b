// How much of the money received is VAT, and so no income.
import { scale, sumBy, type Day, type Minor, type Period } from '@haler/core';
import type { VatChange } from '@haler/core/companies';
import { grandTotal } from '@haler/core/documents';
import { and, between, eq, isNull } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Scope } from '../../platform';
import { advanceTaxedOn } from './payment-tax';
import { isIssued } from './rows';
import { documents, payments, type IssuedDocument } from './tables';

export const vatShare = (amount: Minor, vat: Minor, whole: Minor): Minor =>
  whole === 0 ? 0 : scale(amount, vat * Math.sign(whole), Math.abs(whole));

/** An advance is taxed by the seller's status on the day it is paid, whatever it printed. */
export function vatInPayment(
  document: IssuedDocument,
  amount: Minor,
  day: Day,
  vatHistory: readonly VatChange[],
): Minor {
  const totals =
    document.type === 'advance'
      ? advanceTaxedOn(document, vatHistory, day)?.totals
      : document.frozen.totals;
  return totals ? vatShare(amount, totals.vat, grandTotal(totals)) : 0;
}

export interface VatShift {
  document: IssuedDocument;
  date: Day;
  /** In CZK: how much more of money received earlier has turned out to be VAT. */
  vat: Minor;
}

/** Less than a crown is only the rounding of two documents. */
const matters = (vat: Minor) => Math.abs(vat) >= 100;

const shift = (document: IssuedDocument, date: Day, vat: Minor): VatShift => ({
  document,
  date,
  vat: scale(vat, document.frozen.exchangeRate?.rate ?? 1),
});

/**
 * Money that moves to a document with other VAT: from an advance to its final invoice, as when
 * the seller registers between the two, or from a wrong invoice to its corrected copy.
 */
export function readVatShifts(
  scope: Scope,
  { from, to }: Period,
  vatHistory: readonly VatChange[],
): Promise<VatShift[]> {
  const finals = alias(documents, 'finals');
  const stands = and(eq(payments.companyId, scope.companyId), isNull(payments.undoneAt));
  return scope.transact(async tx => {
    const deducted = await tx
      .select({ payment: payments, advance: documents, final: finals })
      .from(payments)
      .innerJoin(documents, eq(documents.id, payments.documentId))
      .innerJoin(finals, eq(finals.id, documents.deductedById))
      .where(
        and(
          stands,
          eq(documents.companyId, scope.companyId),
          eq(documents.type, 'advance'),
          between(finals.taxableDate, from, to),
        ),
      );
    const moved = await tx
      .select({ payment: payments, document: documents })
      .from(payments)
      .innerJoin(documents, eq(documents.id, payments.documentId))
      .where(and(stands, eq(payments.kind, 'transfer'), between(payments.date, from, to)));

    const ofAdvances = deducted.flatMap(({ payment: { amount, date }, advance, final }) => {
      if (!isIssued(advance) || !isIssued(final)) return [];
      const vat =
        vatInPayment(final, amount, date, vatHistory) -
        vatInPayment(advance, amount, date, vatHistory);
      return [shift(final, final.taxableDate ?? date, vat)];
    });
    const ofTransfers = moved.flatMap(({ payment: { amount, date }, document }) =>
      isIssued(document)
        ? [shift(document, date, vatInPayment(document, amount, date, vatHistory))]
        : [],
    );
    // A transfer's two halves usually cancel out, and then neither is worth a line.
    const transfersMatter = matters(sumBy(ofTransfers, one => one.vat));
    return [...ofAdvances, ...(transfersMatter ? ofTransfers : [])].filter(one => matters(one.vat));
  });
}
