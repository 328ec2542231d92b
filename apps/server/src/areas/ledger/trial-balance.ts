import { yearOf, yearPeriod, type Period } from '@haler/core';
import { EARLIER_RESULT, isResultAccount, type AccountTotals } from '@haler/core/ledger';
import { and, eq, lte, sql } from 'drizzle-orm';
import { found, type Scope } from '../../platform';
import { getChart } from './books';
import { ledgerEntries as entries } from './tables';

/** Costs and revenue start each year at nothing; the earlier years' result stands on 431. */
export async function trialBalance(scope: Scope, { from, to }: Period): Promise<AccountTotals[]> {
  const newYear = yearPeriod(yearOf(from)).from;
  const sums = await scope.transact(tx =>
    tx
      .select({
        debit: sql<string>`line.debit`,
        credit: sql<string>`line.credit`,
        time: sql<string>`case when date >= ${from}::date then 'period' when date >= ${newYear}::date then 'year' else 'earlier' end`,
        amount: sql`sum(line.amount)`.mapWith(Number),
      })
      .from(entries)
      .crossJoin(
        sql`jsonb_to_recordset(${entries.lines}) as line(debit text, credit text, amount bigint)`,
      )
      .where(and(eq(entries.companyId, scope.companyId), lte(entries.date, to)))
      .groupBy(sql`1, 2, 3`),
  );
  const accounts = new Map(
    (await getChart(scope)).map(({ code, name }) => [
      code,
      { code, name, opening: 0, debit: 0, credit: 0, closing: 0 },
    ]),
  );
  for (const sum of sums) {
    for (const side of ['debit', 'credit'] as const) {
      const account = found(
        accounts.get(
          sum.time === 'earlier' && isResultAccount(sum[side]) ? EARLIER_RESULT : sum[side],
        ),
      );
      const signed = side === 'debit' ? sum.amount : 0 - sum.amount;
      account.closing += signed;
      if (sum.time === 'period') account[side] += sum.amount;
      else account.opening += signed;
    }
  }
  return [...accounts.values()].filter(({ opening, debit, credit }) => opening || debit || credit);
}
