import type { LineSuggestion } from '@haler/contract/documents';
import { fold, foldedWords } from '@haler/core';
import type { Scope } from '../../platform';
import { findDocuments } from './list';
import { isIssued } from './rows';
import { searchTerms } from './search';
import { loadMany } from './store';

const DOCUMENTS_READ = 20;
const SUGGESTED = 8;

/** Each text once, at the price that it last had; the customer's own come first. */
export function suggestLines(
  scope: Scope,
  { q, customerId }: { q: string; customerId?: string },
): Promise<LineSuggestion[]> {
  const terms = searchTerms(q);
  return scope.transact(async tx => {
    const own = customerId ? await findDocuments(scope, tx, { q, customerId }, DOCUMENTS_READ) : [];
    const ids = [...own, ...(await findDocuments(scope, tx, { q }, DOCUMENTS_READ))].map(
      row => row.id,
    );
    const earlier = (await loadMany(tx, ids))
      .filter(isIssued)
      .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
    const suggestions = new Map<string, LineSuggestion>();
    for (const {
      type,
      content,
      frozen: { currency, priceMode },
    } of earlier) {
      if (type === 'credit' || type === 'paymentTax') continue;
      for (const { text, unit = null, unitPrice, vatRate } of content.lines) {
        const words = foldedWords(text);
        const matches = terms.every(term => words.some(word => word.startsWith(term)));
        if (matches && !suggestions.has(fold(text)))
          suggestions.set(fold(text), { text, unit, unitPrice, vatRate, currency, priceMode });
      }
    }
    return [...suggestions.values()].slice(0, SUGGESTED);
  });
}
