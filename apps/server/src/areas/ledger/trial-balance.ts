import { yearOf, yearPeriod, type Period } from '@haler/core';
import { EARLIER_RESULT, isResultAccount, type AccountTotals } from '@haler/core/ledger';
import { and, between, eq, lte, sql } from 'drizzle-orm';
import { found, type Scope } from '../../platform';
import { findBooks, getChart } from './books';
import { ledgerEntries as entries } from './tables';

/** Summed in one statement. The embedded database serves nobody else meanwhile. */
const AT_ONCE = 10_000;

/** The sums of the entries that follow the one numbered `after`, up to `last` at most. */
function sumEntries(scope: Scope, { from, to }: Period, after: number, last: number) {
  const newYear = yearPeriod(yearOf(from)).from;
  const numbers = between(entries.number, after + 1, Math.min(after + AT_ONCE, last));
  return scope.transact(tx =>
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
      .where(and(eq(entries.companyId, scope.companyId), numbers, lte(entries.date, to)))
      .groupBy(sql`1, 2, 3`),
  );
}

/** Costs and revenue start each year at nothing; the earlier years' result stands on 431. */
export async function trialBalance(scope: Scope, period: Period): Promise<AccountTotals[]> {
  // Entries never change, so the parts add up to the books as they were at this moment.
  const last = (await findBooks(scope))?.lastNumber ?? 0;
  const sums = [];
  for (let after = 0; after < last; after += AT_ONCE)
    sums.push(...(await sumEntries(scope, period, after, last)));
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
