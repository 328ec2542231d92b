import { randomUUID } from 'node:crypto';
import {
  draftUpdate,
  newDraft,
  type DocumentRow,
  type DraftContent,
  type DraftOrigin,
  type DraftUpdate,
  type NewDraft,
} from '@haler/contract/documents';
import { AppError, audit, requireVersion, validate, type Scope, type Tx } from '../../platform';
import { addHistory } from './history';
import { resolveDraft } from './resolve-draft';
import { contentOf, copiedColumns, isIssued, toRow } from './rows';
import {
  changeDocuments,
  deleteDraft,
  findStored,
  insertDocuments,
  loadStored,
  replaceDraft,
} from './store';
import type { StoredDocument } from './tables';

async function draftColumns(
  scope: Scope,
  tx: Tx,
  id: string,
  content: DraftContent,
  origin: DraftOrigin | null,
) {
  const { frozen, customer } = await resolveDraft(scope, tx, id, content);
  const copied = copiedColumns(frozen, origin?.customerName);
  return {
    ...copied,
    content,
    origin,
    customerId: customer?.id ?? null,
    relatedDocId: content.relatedDocId,
  };
}

interface Extras {
  id?: string;
  origin?: DraftOrigin | null;
  paymentId?: string;
}

/** For callers that hold the lock. Repeated with the same id, it gives the document as it is now. */
export async function insertDraft(
  scope: Scope,
  tx: Tx,
  content: DraftContent,
  extras: Extras = {},
): Promise<StoredDocument> {
  const existing = extras.id && (await findStored(tx, extras.id));
  if (existing) return existing;
  const { id = randomUUID(), origin = null, paymentId = null } = extras;
  const columns = await draftColumns(scope, tx, id, content, origin);
  await insertDocuments(tx, [
    { ...columns, id, paymentId, companyId: scope.companyId, standing: 'draft' },
  ]);
  await addHistory(scope, { documentId: id, kind: 'created' });
  return loadStored(tx, id);
}

/** It calls nothing outside, so it can be part of the caller's transaction. */
export async function createDraft(scope: Scope, input: NewDraft): Promise<DocumentRow> {
  const { id, origin, ...content } = validate(newDraft, input);
  if (content.type === 'paymentTax') throw new AppError('payment_tax_needs_payment');
  return toRow(
    await changeDocuments(scope, tx => insertDraft(scope, tx, content, { id, origin })),
    scope.today(),
  );
}

/** The amounts, day and customer of a tax document for a payment are the payment's own. */
function keepPaymentFacts(
  stored: DraftContent,
  { issueDate, fxRate, language, orderNumber, intro, note }: DraftContent,
): DraftContent {
  return { ...stored, issueDate, fxRate, language, orderNumber, intro, note };
}

async function loadDraft(tx: Tx, id: string): Promise<StoredDocument> {
  const draft = await loadStored(tx, id);
  if (isIssued(draft)) throw new AppError('document_issued');
  return draft;
}

/** Replaces the whole content: start from the `content` of `getDocument`. */
export async function updateDraft(
  scope: Scope,
  id: string,
  input: DraftUpdate,
): Promise<DocumentRow> {
  const { version, origin, ...wanted } = validate(draftUpdate, input);
  return changeDocuments(scope, async tx => {
    const draft = await loadDraft(tx, id);
    requireVersion(draft, version);
    if (wanted.type === 'paymentTax' && draft.type !== 'paymentTax')
      throw new AppError('payment_tax_needs_payment');
    const content =
      draft.type === 'paymentTax' ? keepPaymentFacts(contentOf(draft), wanted) : wanted;
    const columns = await draftColumns(
      scope,
      tx,
      id,
      content,
      origin === undefined ? draft.origin : origin,
    );
    return toRow(
      await replaceDraft(tx, draft, { ...columns, version: version + 1 }),
      scope.today(),
    );
  });
}

export function discardDraft(scope: Scope, id: string): Promise<void> {
  return changeDocuments(scope, async tx => {
    const draft = await loadDraft(tx, id);
    await deleteDraft(tx, draft);
    await audit(scope, 'draft.discarded', id, { type: draft.type });
  });
}
