import type { DocumentRow } from '@haler/contract/documents';
import { PLAN_TERMS } from '@haler/core';
import { findProblems, type ExchangeRate } from '@haler/core/documents';
import {
  AppError,
  audit,
  emit,
  randomToken,
  requireRoomFor,
  requireVersion,
  type Scope,
  type Tx,
} from '../../platform';
import { applyIssued } from './after-issue';
import { documentIssued } from './events';
import { lookUpRate, needsRate } from './exchange-rate';
import { addHistory } from './history';
import { storePdf } from './pdf';
import { resolveDraft } from './resolve-draft';
import { contentOf, copiedColumns, isIssued, settle, toRow } from './rows';
import { takeNumber } from './next-number';
import { changeDocuments, loadStored, replaceDraft, requireIssued } from './store';
import { invoicesThisMonth } from './sums';
import type { IssuedDocument, StoredDocument } from './tables';

/** For callers that hold the lock. */
export async function issueDraft(
  scope: Scope,
  tx: Tx,
  draft: StoredDocument,
  rate: ExchangeRate | null,
): Promise<IssuedDocument> {
  const content = contentOf(draft);
  const resolved = await resolveDraft(scope, tx, draft.id, content, rate);
  const blocker = findProblems(resolved.frozen, resolved.circumstances).find(
    problem => problem.blocks,
  );
  if (blocker) throw new AppError('cannot_issue', { problem: blocker.code });
  // Credit notes and tax documents for payments are duties, so only invoices count.
  if (draft.type === 'invoice' && PLAN_TERMS[scope.plan].limits.invoicesPerMonth !== null) {
    requireRoomFor(scope, 'invoicesPerMonth', await invoicesThisMonth(scope));
  }

  const { number, symbol } = await takeNumber(tx, draft, resolved.frozen.issueDate);
  const frozen = resolved.freeze({
    number,
    variableSymbol: draft.type === 'quote' ? null : (content.variableSymbol ?? symbol),
  });
  const copied = copiedColumns(frozen);
  const { standing, balance } = settle({ ...draft, ...copied });
  const publicToken = randomToken();
  const stored = await replaceDraft(tx, draft, {
    ...copied,
    frozen,
    standing,
    balance,
    publicToken,
    pdfFileId: (await storePdf(scope, frozen, publicToken)).id,
    issuedAt: scope.platform.clock.now(),
  });
  const document = requireIssued(stored);
  await addHistory(scope, { documentId: draft.id, kind: 'issued' });
  await audit(scope, 'document.issued', draft.id, {
    number,
    total: copied.totalGross,
    currency: copied.currency,
  });
  await emit(scope, documentIssued, { document });
  return applyIssued(scope, tx, document, resolved);
}

/**
 * The one way to issue. Repeating it changes nothing. With `version`, it issues only the draft that
 * was reviewed. A draft in another currency may ask ČNB, so issue those outside a transaction.
 */
export async function issueStored(
  scope: Scope,
  id: string,
  version?: number,
): Promise<StoredDocument> {
  const attempt = (expected?: number, rate?: ExchangeRate | null) =>
    changeDocuments(scope, async tx => {
      const draft = await loadStored(tx, id);
      if (isIssued(draft)) return draft;
      requireVersion(draft, expected ?? draft.version);
      return rate === undefined && needsRate(draft.content)
        ? draft
        : issueDraft(scope, tx, draft, rate ?? null);
    });
  const first = await attempt(version);
  return isIssued(first) ? first : attempt(first.version, await lookUpRate(scope, first.content));
}

export const issueDocument = async (
  scope: Scope,
  id: string,
  { version }: { version?: number } = {},
): Promise<DocumentRow> => toRow(await issueStored(scope, id, version), scope.today());
