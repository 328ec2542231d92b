import { datesOf, type DraftContent } from '@haler/contract/documents';
import type { ExchangeRate } from '@haler/core/documents';
import type { Scope } from '../../platform';
import { getRate } from '../rates';

/** A credit note takes its original's rate. */
export const needsRate = ({ type, currency, fxRate, relatedDocId }: DraftContent) =>
  (currency ?? 'CZK') !== 'CZK' && !fxRate && !(type === 'credit' && relatedDocId);

/** ČNB's rate for a draft that needs one, or null. It may call ČNB, so never inside a transaction. */
export async function lookUpRate(
  scope: Scope,
  content: DraftContent,
): Promise<(ExchangeRate & { provisional: boolean }) | null> {
  const { currency } = content;
  if (!currency || !needsRate(content)) return null;
  const { issueDate, taxableDate } = datesOf(content, scope.today());
  const found = await getRate(scope.platform, currency, taxableDate ?? issueDate);
  return found && { rate: found.rate, date: found.validFor, provisional: found.provisional };
}
