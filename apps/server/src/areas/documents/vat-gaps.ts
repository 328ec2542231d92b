import { monthOf, type Period } from '@haler/core';
import { vatStatusOn, type VatChange } from '@haler/core/companies';
import { chooseTreatment } from '@haler/core/documents';
import { and, between, eq, isNull, ne, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Scope } from '../../platform';
import { advanceTaxedOn } from './payment-tax';
import { isIssued } from './rows';
import { documents, payments, type IssuedDocument } from './tables';

/** A sale issued without VAT, on a day when the seller's status, as now known, asks for more. */
function missesVat(
  { frozen, standing }: IssuedDocument,
  vatHistory: readonly VatChange[],
): boolean {
  const { type, treatment, taxableDate, customer, seller } = frozen;
  if (treatment !== 'nonPayer' || type === 'credit' || standing === 'cancelled' || !taxableDate)
    return false;
  const status = vatStatusOn(vatHistory, taxableDate);
  return status !== seller.vatStatus && chooseTreatment(status, customer).treatment !== 'nonPayer';
}

export async function findSalesMissingVat(
  scope: Scope,
  { from, to }: Period,
  vatHistory: readonly VatChange[],
): Promise<IssuedDocument[]> {
  const rows = await scope.transact(tx =>
    tx
      .select()
      .from(documents)
      .where(
        and(
          eq(documents.companyId, scope.companyId),
          between(documents.taxableDate, from, to),
          // Only so that the frozen copy of a taxed sale need not be opened.
          eq(documents.totalVat, 0),
          sql`${documents.frozen}->>'treatment' = 'nonPayer'`,
        ),
      ),
  );
  return rows.filter(isIssued).filter(one => missesVat(one, vatHistory));
}

/** Advances paid in the period that no document taxes: the draft was deleted, or the status set later. */
export async function findUntaxedAdvances(
  scope: Scope,
  { from, to }: Period,
  vatHistory: readonly VatChange[],
): Promise<IssuedDocument[]> {
  const taxDocuments = alias(documents, 'tax_documents');
  const finals = alias(documents, 'finals');
  const rows = await scope.transact(tx =>
    tx
      .select({ date: payments.date, advance: documents, suppliedOn: finals.taxableDate })
      .from(payments)
      .innerJoin(documents, eq(documents.id, payments.documentId))
      .leftJoin(
        taxDocuments,
        and(eq(taxDocuments.relatedDocId, documents.id), eq(taxDocuments.paymentId, payments.id)),
      )
      .leftJoin(finals, eq(finals.id, documents.deductedById))
      .where(
        and(
          eq(payments.companyId, scope.companyId),
          between(payments.date, from, to),
          isNull(payments.undoneAt),
          eq(payments.kind, 'payment'),
          eq(documents.companyId, scope.companyId),
          eq(documents.type, 'advance'),
          eq(documents.imported, false),
          ne(documents.standing, 'cancelled'),
          isNull(taxDocuments.id),
        ),
      ),
  );
  return rows.flatMap(({ date, advance, suppliedOn }) => {
    const covered = suppliedOn !== null && monthOf(suppliedOn) <= monthOf(date);
    return !covered && isIssued(advance) && advanceTaxedOn(advance, vatHistory, date)
      ? [advance]
      : [];
  });
}
