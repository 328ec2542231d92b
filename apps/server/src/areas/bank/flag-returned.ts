import { addDays, negate } from '@haler/core';
import { and, between, eq, gt, sql } from 'drizzle-orm';
import { inChunks, type Scope, type Tx } from '../../platform';
import { bankTransactions, type Transaction } from './tables';

const RETURNED_WITHIN_DAYS = 30;

/** Money going out that mirrors a matched payment may be its reversal, so the user is asked to look. */
export async function flagReturned(
  scope: Scope,
  tx: Tx,
  fresh: readonly Transaction[],
): Promise<void> {
  const { companyId, matched, date, variableSymbol, amount, currency } = bankTransactions;
  const outgoing = fresh
    .filter(one => one.amount < 0 && one.variableSymbol)
    .sort((a, b) => a.date.localeCompare(b.date));
  for (const part of inChunks(outgoing)) {
    const [from = '', to = ''] = [part[0]?.date, part.at(-1)?.date];
    const mirrors = part.map(one => `${one.variableSymbol} ${negate(one.amount)} ${one.currency}`);
    await tx
      .update(bankTransactions)
      .set({ needsLook: true })
      .where(
        and(
          eq(companyId, scope.companyId),
          between(date, addDays(from, -RETURNED_WITHIN_DAYS), to),
          gt(matched, 0),
          sql`concat_ws(' ', ${variableSymbol}, ${amount}, ${currency}) in ${mirrors}`,
        ),
      );
  }
}
