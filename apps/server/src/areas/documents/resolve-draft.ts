import { accountOf, composeDocument, type DraftContent } from '@haler/contract/documents';
import {
  canBeCredited,
  freezeDocument,
  symbolKey,
  type Circumstances,
  type DocumentParts,
  type ExchangeRate,
} from '@haler/core/documents';
import { and, eq } from 'drizzle-orm';
import { invalidField, type Scope, type Tx } from '../../platform';
import { getCompany } from '../companies';
import { getCustomer } from '../customers';
import { loadAdvances, needsTaxDocumentFirst } from './advances';
import { withCarriedOver } from './corrected-copy';
import { isIssued } from './rows';
import { loadChildren, loadIssued } from './store';
import { documents, type IssuedDocument } from './tables';

/** An issued document with its issued credit notes. */
export async function withCredits(tx: Tx, original: IssuedDocument): Promise<IssuedDocument[]> {
  return [original, ...(await loadChildren(tx, [original.id], 'credit')).filter(isIssued)];
}

async function isSymbolOpen(tx: Tx, companyId: string, symbol: string | null): Promise<boolean> {
  if (!symbol) return false;
  const same = and(
    eq(documents.companyId, companyId),
    eq(documents.symbolKey, symbolKey(symbol)),
    eq(documents.standing, 'open'),
  );
  return (await tx.$count(documents, same)) > 0;
}

async function isOriginalInBooks(
  tx: Tx,
  companyId: string,
  number: string | undefined,
  customerId: string | null,
): Promise<boolean> {
  if (!number) return false;
  const same = await tx
    .select({ type: documents.type, customerId: documents.customerId })
    .from(documents)
    .where(and(eq(documents.companyId, companyId), eq(documents.number, number)));
  // Another program may have given the same number to someone else's invoice.
  return same.some(one => canBeCredited(one.type) && (one.customerId ?? customerId) === customerId);
}

/** Reads all that a draft rests on. Saving, previewing and issuing share it, so they cannot disagree. */
export async function resolveDraft(
  scope: Scope,
  tx: Tx,
  id: string,
  content: DraftContent,
  rate: ExchangeRate | null = null,
) {
  const { type, relatedDocId } = content;
  const related = relatedDocId ? await loadIssued(tx, relatedDocId) : null;
  const corrects = type === 'credit' ? related : null;
  if (corrects && !canBeCredited(corrects.type))
    throw invalidField('relatedDocId', 'invalid_value');
  const corrected = corrects ? (await withCredits(tx, corrects)).map(one => one.frozen) : [];
  const customerId = corrects ? corrects.customerId : content.customerId;
  const customer = customerId ? await getCustomer(scope, customerId) : null;
  const company = await getCompany(scope);
  const advanceIds = type === 'invoice' ? [...new Set(content.advanceIds)] : [];
  const advances = await loadAdvances(tx, advanceIds);
  const today = scope.today();
  const original = type === 'credit' || type === 'paymentTax' ? related?.frozen : null;
  const { parts, choice } = composeDocument({
    id,
    content,
    today,
    company,
    customer,
    original,
    deductions: advances.deductions,
  });
  const usable = advances.advances.filter(
    one =>
      !one.deductedById &&
      one.standing !== 'cancelled' &&
      one.currency === parts.currency &&
      one.customerId === customerId,
  );
  const circumstances: Circumstances = {
    today,
    corrected,
    originalInBooks: await isOriginalInBooks(tx, scope.companyId, parts.originalNumber, customerId),
    accountCurrency: accountOf(company, content, parts.currency)?.currency,
    paymentTaxPending: needsTaxDocumentFirst(advances, parts.taxableDate ?? today),
    advanceUnusable: usable.length < advanceIds.length,
    agreedWithoutVat: [related, ...advances.advances].some(
      one => one?.frozen.treatment === 'nonPayer',
    ),
    symbolInUse: await isSymbolOpen(tx, scope.companyId, content.variableSymbol),
  };
  const exchangeRate = parts.exchangeRate ?? (rate && { rate: rate.rate, date: rate.date });
  const freeze = (given: Partial<DocumentParts> = {}) =>
    withCarriedOver(
      freezeDocument({ ...parts, exchangeRate, ...given }, corrected),
      related,
      customerId,
    );
  return { frozen: freeze(), freeze, choice, circumstances, customer, related, advances };
}

export type ResolvedDraft = Awaited<ReturnType<typeof resolveDraft>>;
