// A change is told inside the transaction that makes it; a listener that throws undoes it.
import type { Customer } from '@haler/contract/customers';
import type { DraftProblem } from '@haler/contract/documents';
import type { PaymentKind } from '@haler/core/documents';
import { defineEvent } from '../../platform';
import type { IssuedDocument, StoredPayment } from './tables';

export interface PaymentChange {
  document: IssuedDocument;
  payment: StoredPayment;
}

/** Asks what to say before this customer is invoiced. Never inside a transaction, so it may call out. */
export const customerReviewed = defineEvent<Customer, DraftProblem[]>('draft.customer-reviewed');

export const documentIssued = defineEvent<{ document: IssuedDocument }>('document.issued');

/** Their payments come with them, and raise no event of their own. */
export const documentsImported = defineEvent<{ documents: IssuedDocument[] }>('documents.imported');

/** Also for a refund, a write-off, a transfer and a cash receipt's own money. */
export const paymentRecorded = defineEvent<PaymentChange>('payment.recorded');
export const paymentUndone = defineEvent<PaymentChange>('payment.undone');

/**
 * An open invoice or advance has nothing left to pay. Only the cause `payment` earns a thank-you.
 * It comes again if the payment is undone and made anew.
 */
export const documentPaid = defineEvent<{
  document: IssuedDocument;
  cause: PaymentKind | 'credit';
  payment: StoredPayment | null;
}>('document.paid');
