import type { Query } from '@haler/contract';
import type { BankTransaction, bankRoutes } from '@haler/contract/bank';
import { isDay, sumBy } from '@haler/core';
import { and, desc, eq, gt, inArray, sql } from 'drizzle-orm';
import * as z from 'zod';
import { found, readCursor, toPage, type Scope, type Tx } from '../../platform';
import { documents } from '../documents/tables';
import { loadTransaction } from './store';
import { bankMatches, bankTransactions, type Transaction } from './tables';

const CURSOR = z.tuple([z.string().refine(isDay), z.int()]);

async function withMatches(tx: Tx, rows: Transaction[]): Promise<BankTransaction[]> {
  const { transactionId, documentId, amount, overpaid } = bankMatches;
  const all = await tx
    .select({ transactionId, documentId, amount, overpaid, number: documents.number })
    .from(bankMatches)
    .innerJoin(documents, eq(documents.id, documentId))
    .where(
      inArray(
        transactionId,
        rows.map(row => row.id),
      ),
    )
    .orderBy(documents.seq);
  return rows.map(row => {
    const own = all.filter(match => match.transactionId === row.id);
    return {
      ...row,
      matchedDocId: own[0]?.documentId ?? null,
      matches: own.map(match => ({ ...match, number: match.number ?? '' })),
      unmatched: Math.max(0, row.amount - row.matched),
      overpaid: sumBy(own, match => match.overpaid),
    };
  });
}

export const getTransaction = (scope: Scope, id: string) =>
  scope.transact(async tx => found((await withMatches(tx, [await loadTransaction(tx, id)]))[0]));

export function listTransactions(
  scope: Scope,
  { limit, cursor, accountId, filter }: Query<typeof bankRoutes.transactions>,
) {
  const { date, seq, amount, matched } = bankTransactions;
  const after = readCursor(cursor, CURSOR);
  return scope.transact(async tx => {
    const rows = await tx
      .select()
      .from(bankTransactions)
      .where(
        and(
          eq(bankTransactions.companyId, scope.companyId),
          accountId ? eq(bankTransactions.accountId, accountId) : undefined,
          { all: undefined, unmatched: gt(amount, matched), matched: gt(matched, 0) }[filter],
          after && sql`(${date}, ${seq}) < (${after[0]}::date, ${after[1]}::bigint)`,
        ),
      )
      .orderBy(desc(date), desc(seq))
      .limit(limit + 1);
    const { items, nextCursor } = toPage(rows, limit, row => [row.date, row.seq]);
    return { items: await withMatches(tx, items), nextCursor };
  });
}
