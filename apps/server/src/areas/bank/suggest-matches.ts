import type { MatchSuggestion } from '@haler/contract/bank';
import { foldedWords, scale, type Day, type Minor } from '@haler/core';
import { EXCHANGE_TOLERANCE, cluesOf, coversInFull, rankDocuments } from '@haler/core/matching';
import { and, between, eq, gt, inArray, like, or, sql, type SQL } from 'drizzle-orm';
import type { Scope, Tx } from '../../platform';
import { documentSums, documents } from '../documents/tables';
import { getRate } from '../rates';
import { loadTransaction } from './store';

const MOST_SUGGESTIONS = 20;

/** What the money is worth in its own currency, and in each that is owed and has a rate. */
async function worthIn(scope: Scope, amount: Minor, currency: string, date: Day) {
  const owed = await scope.transact(tx =>
    tx
      .selectDistinct({ code: documentSums.currency })
      .from(documentSums)
      .where(
        and(
          eq(documentSums.companyId, scope.companyId),
          eq(documentSums.standing, 'open'),
          gt(documentSums.count, 0),
        ),
      ),
  );
  const rateOf = async (code: string) =>
    code === 'CZK' ? '1' : (await getRate(scope.platform, code, date))?.rate;
  const worth = new Map([[currency, amount]]);
  for (const { code } of owed.filter(one => one.code !== currency)) {
    const [from, to] = [await rateOf(currency), await rateOf(code)];
    if (from && to) worth.set(code, scale(amount, from, to));
  }
  return worth;
}

/** Holds for every document that the ranking could find a reason for, and for a few more. */
function mayFit(payment: Parameters<typeof cluesOf>[0], worth: Map<string, Minor>) {
  const { searchText, symbolKey, currency, balance } = documents;
  const { words, numbers, payer } = cluesOf(payment);
  return or(
    inArray(symbolKey, [...numbers, payment.variableSymbol ?? '']),
    // The search text begins with the document's number.
    inArray(sql`split_part(${searchText}, ' ', 2)`, words),
    ...payer.map(word => like(searchText, `% ${word}%`)),
    ...[...worth].map(([code, amount]) => {
      const slack = code === payment.currency ? 0 : Math.ceil(2 * EXCHANGE_TOLERANCE * amount);
      return and(eq(currency, code), between(balance, amount - slack, amount + slack));
    }),
  );
}

function selectOpen(tx: Tx, where: SQL | undefined) {
  const { id, number, variableSymbol, customerId, customerName, issueDate, currency, balance } =
    documents;
  return tx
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
    .where(and(eq(documents.standing, 'open'), gt(balance, 0), where))
    .orderBy(issueDate, documents.seq);
}

export async function suggestMatches(
  scope: Scope,
  transactionId: string,
  search = '',
): Promise<MatchSuggestion[]> {
  const transaction = await scope.transact(tx => loadTransaction(tx, transactionId));
  const payment = { ...transaction, amount: transaction.amount - transaction.matched };
  if (payment.amount <= 0) return [];

  const worths = await worthIn(scope, payment.amount, payment.currency, payment.date);
  const wanted = and(
    eq(documents.companyId, scope.companyId),
    ...foldedWords(search).map(word => like(documents.searchText, `%${word}%`)),
  );
  // The oldest come first among those with no reason, so the rest need not be read.
  const open = await scope.transact(async tx => [
    ...(await selectOpen(tx, wanted).limit(MOST_SUGGESTIONS)),
    ...(await selectOpen(tx, and(wanted, mayFit(payment, worths)))),
  ]);
  const candidates = [...new Map(open.map(one => [one.id, one])).values()].map(one => ({
    ...one,
    number: one.number ?? '',
    customerName: one.customerName ?? '',
    worth: worths.get(one.currency) ?? null,
  }));
  return rankDocuments(payment, candidates)
    .slice(0, MOST_SUGGESTIONS)
    .map(({ worth, remaining, ...one }) => {
      const meantInFull =
        one.currency !== payment.currency && worth !== null && coversInFull(worth, remaining);
      const settles = meantInFull ? remaining : worth === null ? null : Math.min(worth, remaining);
      return { ...one, documentId: one.id, owed: remaining, settles };
    });
}
