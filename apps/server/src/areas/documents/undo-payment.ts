import { eq } from 'drizzle-orm';
import { AppError, found, type Scope } from '../../platform';
import { unbookPayment } from './payment-book';
import type { LightDocument } from './rows';
import { changeDocuments, deleteDraft, loadChildren, loadIssued } from './store';
import { payments, type StoredPayment } from './tables';

/** `related` are the documents made from the paid one, and `all` its payments. */
export function canUndo(
  payment: StoredPayment,
  document: LightDocument,
  related: readonly LightDocument[],
  all: readonly StoredPayment[],
): boolean {
  if (payment.kind === 'transfer' || payment.source === 'receipt' || document.deductedById)
    return false;
  // Money that has been given back or moved to a corrected copy cannot also be taken away.
  if (
    payment.kind === 'payment' &&
    all.some(other => other.amount < 0) &&
    document.paid < payment.amount
  )
    return false;
  return !related.some(
    one => one.paymentId === payment.id && one.number !== null && one.standing !== 'cancelled',
  );
}

/** Repeating it changes nothing. */
export function undoPayment(scope: Scope, documentId: string, paymentId: string): Promise<void> {
  return changeDocuments(scope, async tx => {
    const document = await loadIssued(tx, documentId);
    const all = await tx.select().from(payments).where(eq(payments.documentId, documentId));
    const payment = found(all.find(one => one.id === paymentId));
    if (payment.undoneAt) return;
    const taxDocuments = await loadChildren(tx, [documentId], 'paymentTax');
    if (
      !canUndo(
        payment,
        document,
        taxDocuments,
        all.filter(one => !one.undoneAt),
      )
    )
      throw new AppError('payment_locked');
    for (const draft of taxDocuments.filter(
      one => one.paymentId === paymentId && one.number === null,
    ))
      await deleteDraft(tx, draft);
    await unbookPayment(scope, tx, document, payment);
  });
}
