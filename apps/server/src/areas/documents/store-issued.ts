import type { DraftContent } from '@haler/contract/documents';
import type { Day, Minor } from '@haler/core';
import type { FrozenDocument } from '@haler/core/documents';
import { LRUCache } from 'lru-cache';
import { pragueInstant, randomToken, type Scope, type Tx } from '../../platform';
import { addHistory, type Happening } from './history';
import { insertPayments, toPayment } from './payment-book';
import { copiedColumns, settle } from './rows';
import { insertDocuments, requireIssued } from './store';
import type { IssuedDocument } from './tables';

export interface PastDocument {
  frozen: FrozenDocument;
  content: DraftContent;
  payment?: { date: Day; amount: Minor } | null;
  cancelled?: boolean;
  sent?: boolean;
  pdfFileId?: string | null;
}

// Working out a time zone is slow, and each batch of an import meets the same days.
const noons = new LRUCache<Day, Date>({
  max: 5000,
  memoMethod: day => pragueInstant(day, '12:00'),
});
const noonOf = (day: Day) => noons.memo(day);

/** Stores documents that were issued in the past, many at a time. The caller holds the lock and moves the counters. */
export async function storeIssued(
  scope: Scope,
  tx: Tx,
  past: readonly PastDocument[],
  { imported }: { imported: boolean },
): Promise<IssuedDocument[]> {
  const rows = past.map(({ frozen, content, payment, cancelled = false, sent, pdfFileId }) => {
    const issuedAt = noonOf(frozen.issueDate);
    // With no credit note to offset it, a cancelled one must stay out of sales and VAT periods.
    const row = {
      ...copiedColumns(frozen),
      ...(cancelled && { isSale: false, taxableDate: null, payable: 0 }),
      frozen,
      content,
      imported,
      pdfFileId: pdfFileId ?? null,
      issuedAt,
      id: frozen.id,
      companyId: scope.companyId,
      customerId: content.customerId,
      relatedDocId: content.relatedDocId,
      paid: payment?.amount ?? 0,
      credited: 0,
      deductedById: null,
      publicToken: randomToken(),
      sentAt: sent ? issuedAt : null,
    };
    return settle(row, cancelled);
  });
  const stored = (await insertDocuments(tx, rows)).map(requireIssued);
  const paidWith = new Map(past.map(one => [one.frozen.id, one.payment]));
  const payments = stored.flatMap(document => {
    const payment = paidWith.get(document.id);
    if (!payment?.amount) return [];
    const source = imported ? 'import' : document.type === 'cashReceipt' ? 'receipt' : 'manual';
    const kind = payment.amount < 0 ? 'refund' : 'payment';
    return [
      toPayment(scope, {
        ...payment,
        document,
        kind,
        source,
        method: document.frozen.paymentMethod,
      }),
    ];
  });
  await insertPayments(tx, payments);
  const history: Happening[] = imported
    ? stored.map(({ id }) => ({ documentId: id, kind: 'imported' }))
    : [
        ...stored.map(({ id, issueDate }) => ({
          documentId: id,
          kind: 'issued' as const,
          at: noonOf(issueDate),
        })),
        ...payments.map(({ documentId, kind, amount, date }) => ({
          documentId,
          kind,
          amount,
          at: noonOf(date),
        })),
      ];
  await addHistory(scope, history);
  return stored;
}
