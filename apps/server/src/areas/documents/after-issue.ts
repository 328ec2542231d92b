import { sumBy } from '@haler/core';
import { cancelOut } from '@haler/core/documents';
import { emit, type Scope, type Tx } from '../../platform';
import { carriedOver } from './corrected-copy';
import { documentPaid } from './events';
import { addHistory } from './history';
import { bookPayments, loadPayments, unbookPayment, type Booking } from './payment-book';
import type { ResolvedDraft } from './resolve-draft';
import { settle } from './rows';
import { deleteDraft, loadIssued, saveBalances } from './store';
import type { IssuedDocument } from './tables';

async function creditOriginal(
  scope: Scope,
  tx: Tx,
  credit: IssuedDocument,
  original: IssuedDocument,
  { circumstances }: ResolvedDraft,
) {
  const cancelled = cancelOut([...(circumstances.corrected ?? []), credit.frozen]);
  let after: IssuedDocument = settle(
    { ...original, credited: original.credited - credit.totalGross },
    cancelled,
  );
  await saveBalances(tx, [{ before: original, after }]);
  await addHistory(scope, {
    documentId: original.id,
    kind: 'credited',
    amount: credit.totalGross,
    detail: credit.number,
  });
  if (original.standing === 'open' && after.standing === 'paid') {
    await emit(scope, documentPaid, { document: after, cause: 'credit', payment: null });
  }
  // What was forgiven must not come back as money due to the customer.
  const writeOffs = (await loadPayments(tx, original.id)).filter(
    payment => payment.kind === 'writeOff',
  );
  if (after.balance + sumBy(writeOffs, payment => payment.amount) > 0) return;
  for (const writeOff of writeOffs) after = await unbookPayment(scope, tx, after, writeOff);
}

async function deductAdvances(
  scope: Scope,
  tx: Tx,
  invoice: IssuedDocument,
  { advances }: ResolvedDraft,
) {
  await saveBalances(
    tx,
    advances.advances.map(before => ({
      before,
      after: settle({ ...before, deductedById: invoice.id }),
    })),
  );
  await addHistory(
    scope,
    advances.advances.map(({ id }) => ({
      documentId: id,
      kind: 'deducted' as const,
      detail: invoice.number,
    })),
  );
  // The invoice now taxes these payments itself.
  for (const draft of advances.pending) await deleteDraft(tx, draft);
}

function transferFrom(wrong: IssuedDocument, copy: IssuedDocument): Booking[] {
  const amount = carriedOver(wrong, copy.frozen, copy.customerId);
  if (amount === 0) return [];
  const transfer = {
    kind: 'transfer',
    date: copy.issueDate,
    method: 'transfer',
    source: 'manual',
  } as const;
  return [
    { ...transfer, document: wrong, amount: 0 - amount, detail: copy.number },
    { ...transfer, document: copy, amount, detail: wrong.number },
  ];
}

/** What issuing a document does to the ones around it. */
export async function applyIssued(
  scope: Scope,
  tx: Tx,
  document: IssuedDocument,
  resolved: ResolvedDraft,
): Promise<IssuedDocument> {
  const { related } = resolved;
  if (document.type === 'credit' && related)
    await creditOriginal(scope, tx, document, related, resolved);
  if (resolved.advances.advances.length > 0) await deductAdvances(scope, tx, document, resolved);
  if (related?.type === 'quote')
    await addHistory(scope, { documentId: related.id, kind: 'converted', detail: document.number });

  const bookings = related ? transferFrom(related, document) : [];
  const unpaid = document.balance - (bookings[1]?.amount ?? 0);
  if (document.type === 'cashReceipt' && unpaid > 0) {
    const method = document.frozen.paymentMethod;
    bookings.push({
      document,
      kind: 'payment',
      date: document.issueDate,
      amount: unpaid,
      method,
      source: 'receipt',
      inPerson: true,
    });
  }
  if (bookings.length === 0) return document;
  await bookPayments(scope, tx, bookings);
  return loadIssued(tx, document.id);
}
