import type { MatchSuggestion } from '@haler/contract/bank';
import { fold, scale, type Decimal, type Minor } from '@haler/core';
import { coversInFull, rankDocuments } from '@haler/core/matching';
import { and, eq } from 'drizzle-orm';
import type { Scope } from '../../platform';
import { documents } from '../documents/tables';
import { getRate } from '../rates';
import { loadTransaction } from './store';

const MOST_SUGGESTIONS = 20;

export async function suggestMatches(
  scope: Scope,
  transactionId: string,
  search = '',
): Promise<MatchSuggestion[]> {
  const { id, number, variableSymbol, customerId, customerName, issueDate, currency, balance } =
    documents;
  const { transaction, open } = await scope.transact(async tx => ({
    transaction: await loadTransaction(tx, transactionId),
    open: await tx
      .select({
        id,
        number,
        variableSymbol,
        customerId,
        customerName,
        issueDate,
        currency,
        remaining: balance,
      })
      .from(documents)
      .where(and(eq(documents.companyId, scope.companyId), eq(documents.standing, 'open'))),
  }));
  const left = transaction.amount - transaction.matched;
  if (left <= 0) return [];

  const rates = new Map<string, Decimal | undefined>([['CZK', '1']]);
  const currencies = new Set([transaction.currency, ...open.map(one => one.currency)]);
  for (const code of currencies.size > 1 ? currencies : []) {
    if (!rates.has(code))
      rates.set(code, (await getRate(scope.platform, code, transaction.date))?.rate);
  }
  function worthIn(code: string): Minor | null {
    if (code === transaction.currency) return left;
    const [from, to] = [rates.get(transaction.currency), rates.get(code)];
    return from && to ? scale(left, from, to) : null;
  }

  const wanted = fold(search);
  const candidates = open
    .map(one => ({
      ...one,
      number: one.number ?? '',
      customerName: one.customerName ?? '',
      worth: worthIn(one.currency),
    }))
    .filter(
      one =>
        one.remaining > 0 &&
        (!wanted ||
          fold(`${one.number} ${one.variableSymbol ?? ''} ${one.customerName}`).includes(wanted)),
    );
  return rankDocuments({ ...transaction, amount: left }, candidates)
    .slice(0, MOST_SUGGESTIONS)
    .map(({ worth, remaining, ...one }) => {
      const meantInFull =
        one.currency !== transaction.currency && worth !== null && coversInFull(worth, remaining);
      const settles = meantInFull ? remaining : worth === null ? null : Math.min(worth, remaining);
      return { ...one, documentId: one.id, owed: remaining, settles };
    });
}
