import { daysBetween, type Day } from '@haler/core';
import type { FrozenDocument } from '@haler/core/documents';
import { MAX_DUE_DAYS, type DraftContent } from './draft';

/** What belongs to one document and never to the next. */
export const ONE_OCCASION = {
  issueDate: null,
  taxableDate: null,
  dueDate: null,
  fxRate: null,
  variableSymbol: null,
  reason: null,
  relatedDocId: null,
  originalNumber: undefined,
  advanceIds: [],
} satisfies Partial<DraftContent>;

interface Source {
  content: DraftContent;
  frozen: Pick<FrozenDocument, 'priceMode'> | null;
  issueDate: Day;
}

/** What a document says, for another to start from. A due date becomes as many days to pay. */
export function inheritedContent({ content, frozen, issueDate }: Source): DraftContent {
  const days = content.dueDate ? daysBetween(issueDate, content.dueDate) : content.dueDays;
  return {
    ...content,
    ...ONE_OCCASION,
    priceMode: frozen?.priceMode ?? content.priceMode,
    dueDays: days !== null && days >= 0 && days <= MAX_DUE_DAYS ? days : null,
  };
}

/** A recurring rule also keeps the currency and the days to pay that were left to the defaults. */
export const repeatedContent = (
  source: Source & { currency: string; dueDate: Day | null },
): DraftContent =>
  inheritedContent({
    ...source,
    content: { ...source.content, currency: source.currency, dueDate: source.dueDate },
  });
