// New drafts made from a document. Each takes the new draft's id, so that it can be repeated.
import {
  inheritedContent,
  type DocumentAction,
  type DocumentRow,
  type DraftContent,
} from '@haler/contract/documents';
import { percentOf } from '@haler/core';
import { amountsByRate, priceLines } from '@haler/core/documents';
import { AppError, audit, type Scope, type Tx } from '../../platform';
import { actionsOf } from './actions';
import { insertDraft } from './drafts';
import { addHistory } from './history';
import { issueDraft } from './issue';
import { lineText } from './line-texts';
import { withCredits } from './resolve-draft';
import { contentOf, isIssued, settle, toRow } from './rows';
import {
  changeDocuments,
  deleteDraft,
  findStored,
  loadChildren,
  loadIssued,
  loadStored,
  requireIssued,
  saveBalances,
} from './store';
import type { IssuedDocument, StoredDocument } from './tables';

interface NewId {
  id?: string;
}

const reusableContent = (source: StoredDocument) =>
  inheritedContent({ ...source, content: contentOf(source) });

function requireAction(
  source: StoredDocument,
  action: DocumentAction,
  related: StoredDocument[] = [],
): void {
  if (actionsOf(source, related).includes(action)) return;
  throw new AppError(isIssued(source) ? 'document_action_unavailable' : 'document_not_issued');
}

type Make = (tx: Tx, source: StoredDocument) => DraftContent | Promise<DraftContent>;

function derive(
  scope: Scope,
  sourceId: string,
  action: DocumentAction,
  id: string | undefined,
  make: Make,
): Promise<DocumentRow> {
  return changeDocuments(scope, async tx => {
    const source = await loadStored(tx, sourceId);
    const existing = id && (await findStored(tx, id));
    if (existing) return toRow(existing, scope.today());
    requireAction(source, action);
    return toRow(await insertDraft(scope, tx, await make(tx, source), { id }), scope.today());
  });
}

export const duplicateDocument = (scope: Scope, sourceId: string, { id }: NewId = {}) =>
  derive(scope, sourceId, 'duplicate', id, (_, source) => reusableContent(source));

function advanceFrom(quote: IssuedDocument, percent: number): DraftContent {
  const content: DraftContent = {
    ...reusableContent(quote),
    type: 'advance',
    dueDays: null,
    relatedDocId: quote.id,
  };
  if (percent === 100) return content;
  const text = `${lineText('advance', quote.frozen.language, quote.number)} (${percent} %)`;
  // Priced as if VAT were charged, so that the rates survive a change of the seller's status.
  const amounts = amountsByRate([
    { lines: priceLines({ ...quote.frozen, lines: content.lines, treatment: 'domestic' }) },
  ]);
  return {
    ...content,
    lines: [...amounts].map(([vatRate, amount]) => ({
      text,
      qty: '1',
      vatRate,
      unitPrice: percentOf(amount, percent),
    })),
  };
}

/** The whole job is the quote's, if there was one, and every advance on it is deducted. */
async function finalInvoiceFrom(tx: Tx, source: IssuedDocument): Promise<DraftContent> {
  const parent =
    source.type === 'advance' && source.relatedDocId
      ? await loadIssued(tx, source.relatedDocId)
      : source;
  const job = parent.type === 'quote' ? parent : source;
  const advances = job.type === 'quote' ? await loadChildren(tx, [job.id], 'advance') : [job];
  const open = advances.filter(
    one => isIssued(one) && one.standing !== 'cancelled' && !one.deductedById,
  );
  return {
    ...reusableContent(job),
    type: 'invoice',
    dueDays: null,
    relatedDocId: source.id,
    advanceIds: open.map(one => one.id),
  };
}

export const convertDocument = (
  scope: Scope,
  sourceId: string,
  { id, to, percent = 100 }: NewId & { to: 'advance' | 'invoice'; percent?: number },
) =>
  to === 'advance'
    ? derive(scope, sourceId, 'toAdvance', id, (_, source) =>
        advanceFrom(requireIssued(source), percent),
      )
    : derive(scope, sourceId, 'toInvoice', id, (tx, source) =>
        finalInvoiceFrom(tx, requireIssued(source)),
      );

async function creditFor(
  tx: Tx,
  original: IssuedDocument,
  reason: string | null,
): Promise<DraftContent> {
  const all = await withCredits(tx, original);
  const content = reusableContent(original);
  const text = lineText('remainder', original.frozen.language, original.number);
  const remainder = [...amountsByRate(all.map(one => one.frozen))]
    .filter(([, amount]) => amount !== 0)
    .map(([vatRate, unitPrice]) => ({ text, qty: '1', vatRate, unitPrice }));
  const lines = all.length === 1 ? content.lines : remainder;
  return {
    ...content,
    type: 'credit',
    lines,
    reason,
    relatedDocId: original.id,
    intro: null,
    note: null,
  };
}

/** A draft for all that is not yet credited. */
export const draftCreditNote = (
  scope: Scope,
  originalId: string,
  { id, reason = null }: NewId & { reason?: string | null } = {},
) =>
  derive(scope, originalId, 'credit', id, (tx, source) =>
    creditFor(tx, requireIssued(source), reason),
  );

/** Issues a full credit note, and gives the draft of a copy for the same supply. */
export const correctDocument = (
  scope: Scope,
  wrongId: string,
  { id, reason }: NewId & { reason: string },
) =>
  derive(scope, wrongId, 'correct', id, async (tx, source) => {
    const wrong = requireIssued(source);
    // The mistake is undone in its own period (§43), which would otherwise hold the supply twice.
    const credit = { ...(await creditFor(tx, wrong, reason)), taxableDate: wrong.taxableDate };
    await issueDraft(scope, tx, await insertDraft(scope, tx, credit), null);
    return {
      ...reusableContent(wrong),
      taxableDate: wrong.taxableDate,
      fxRate: wrong.content.fxRate,
      relatedDocId: wrong.id,
    };
  });

/** Quotes and advance invoices are no tax documents, so they need no credit note. */
export function cancelDocument(scope: Scope, id: string): Promise<void> {
  return changeDocuments(scope, async tx => {
    const before = await loadIssued(tx, id);
    if (before.standing === 'cancelled') return;
    const taxDocuments = await loadChildren(tx, [id], 'paymentTax');
    requireAction(before, 'cancel', taxDocuments);
    for (const draft of taxDocuments.filter(one => !isIssued(one))) await deleteDraft(tx, draft);
    await saveBalances(tx, [{ before, after: settle(before, true) }]);
    await addHistory(scope, { documentId: id, kind: 'cancelled' });
    await audit(scope, 'document.cancelled', id);
  });
}
