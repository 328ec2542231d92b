import type { DocumentDetail } from '@haler/contract/documents';
import { memberMay, type Day } from '@haler/core';
import { documentQr, withoutPastDate } from '@haler/core/documents';
import { eq } from 'drizzle-orm';
import { builtOnce, type Scope, type Tx } from '../../platform';
import { actionsOf } from './actions';
import { readHistory } from './history';
import { loadOutcomes } from './outcomes';
import { loadPayments } from './payment-book';
import { previewDraft } from './preview';
import { ROW_COLUMNS, contentOf, copiedColumns, isIssued, toRow } from './rows';
import { loadMany, loadStored } from './store';
import { documents, type IssuedDocument, type StoredDocument } from './tables';
import { canUndo } from './undo-payment';

/** The QR code for what is still owed; null when nothing is. */
export function currentQr(document: IssuedDocument, today: Day): string | null {
  const payload = documentQr(document.frozen, document.balance);
  return payload && withoutPastDate(payload, today);
}

const selectChildren = builtOnce(['id'], (tx, { id }) =>
  tx.select(ROW_COLUMNS).from(documents).where(eq(documents.relatedDocId, id)),
);

async function loadRelated(tx: Tx, { id, relatedDocId, deductedById, content }: StoredDocument) {
  const ids = [relatedDocId, deductedById, ...content.advanceIds].filter(one => one !== null);
  const related = [...(await selectChildren(tx, { id })), ...(await loadMany(tx, ids))];
  return [...new Map(related.map(one => [one.id, one])).values()].sort((a, b) => a.seq - b.seq);
}

/** For a draft it may ask ČNB and the registers, so call it outside a transaction. */
export async function getDocument(
  scope: Scope,
  id: string,
  loaded?: StoredDocument,
): Promise<DocumentDetail> {
  const today = scope.today();
  const { stored, related, payments, outcomes } = await scope.transact(async tx => {
    const stored = loaded ?? (await loadStored(tx, id));
    const related = await loadRelated(tx, stored);
    return {
      stored,
      related,
      outcomes: await loadOutcomes(tx, [stored, ...related]),
      payments: isIssued(stored) ? await loadPayments(tx, id) : [],
    };
  });
  const content = contentOf(stored);
  const { frozen, review } = isIssued(stored)
    ? { frozen: stored.frozen, review: null }
    : await previewDraft(scope, content, id);
  // A draft's dates and totals move with the day and with the company's details.
  const document = isIssued(stored)
    ? stored
    : { ...stored, ...copiedColumns(frozen, stored.origin?.customerName) };
  const mayWrite = memberMay({ role: scope.actor.role, pausedBy: scope.pausedBy }, 'write');
  const { taxableDate, origin, publicToken, paid, credited } = document;
  return {
    ...toRow(document, today),
    ...outcomes.get(id),
    taxableDate,
    origin,
    publicToken,
    paid,
    credited,
    frozen,
    content,
    review,
    qrPayload: isIssued(stored) ? currentQr(stored, today) : frozen.qrPayload,
    payments: payments.map(payment => ({
      ...payment,
      canUndo: mayWrite && canUndo(payment, document, related, payments),
    })),
    related: related.map(one => ({ ...toRow(one, today), ...outcomes.get(one.id) })),
    history: await readHistory(scope, id),
    actions: mayWrite ? actionsOf(document, related) : [],
  };
}
