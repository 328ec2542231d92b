import { isDeepStrictEqual } from 'node:util';
import type { BankRate } from '@haler/contract/rates';
import { addDays } from '@haler/core';
import { reversed, type Posting, type RateOn } from '@haler/core/ledger';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { found, insertRows, type Scope } from '../../platform';
import { getRate } from '../rates';
import { changeBooks, type Post } from './books';
import { type Source } from './sources';
import { ledgerSources, type Posted } from './tables';

/** Never a source's own stamp, so it is looked at again. */
const UNSETTLED = '';

const recordsOf = (scope: Scope, { kind }: Source) =>
  and(eq(ledgerSources.companyId, scope.companyId), eq(ledgerSources.kind, kind));

/** The records that are not posted as they are now. Stamps are given only for those named. */
export function findChanged(scope: Scope, source: Source, among?: string[]) {
  const { table, only, order, stamp } = source;
  return scope.transact(tx =>
    tx
      .select({ id: sql<string>`${table.id}`, stamp: among ? stamp : sql<string>`''` })
      .from(table)
      .leftJoin(ledgerSources, and(recordsOf(scope, source), eq(ledgerSources.sourceId, table.id)))
      .where(
        and(
          eq(table.companyId, scope.companyId),
          only,
          among && inArray(table.id, among),
          sql`(${ledgerSources.stamp} is null or ${ledgerSources.stamp} <> ${stamp})`,
        ),
      )
      .orderBy(order),
  );
}

/** Posts once to learn which rates are needed, and again with them. Null while one is missing. */
async function withRates({ platform }: Scope, post: (rateOn: RateOn) => Posting[]) {
  const needed: [currency: string, day: string][] = [];
  const draft = post((...key) => (needed.push(key), '1'));
  if (needed.length === 0) return { postings: draft, final: true };
  const rates = new Map<string, BankRate>();
  for (const [currency, day] of needed) {
    const rate = await getRate(platform, currency, day);
    if (!rate) return null;
    rates.set(currency + day, rate);
  }
  // Until the day's own list is out, the last one stands in.
  const recent = addDays(platform.clock.today(), -7);
  const final = !needed.some(
    ([currency, day]) => rates.get(currency + day)?.provisional && day > recent,
  );
  return { postings: post((currency, day) => found(rates.get(currency + day)).rate), final };
}

function reconcile(post: Post, sourceId: string, before: Posted[], wanted: Posting[]): Posted[] {
  const kept = before.filter(one =>
    wanted.some(posting => isDeepStrictEqual(posting, one.posting)),
  );
  for (const {
    posting: { kind, text, lines },
    number,
    date,
  } of before.filter(one => !kept.includes(one)))
    post({ kind, text, date, sourceId, lines: reversed(lines), reverses: number });
  return wanted.map(posting => {
    const { key, ...entry } = posting;
    return (
      kept.find(one => one.posting.key === key) ?? { posting, ...post({ ...entry, sourceId }) }
    );
  });
}

/** Posts those of these records that have changed. Gives the ones to look at again. */
export async function postChanged(scope: Scope, source: Source, ids: string[]) {
  const changed = await findChanged(scope, source, ids);
  const withoutRate: string[] = [];
  if (changed.length === 0) return { withoutRate, provisional: [] };
  const stamps = new Map(changed.map(({ id, stamp }) => [id, stamp]));
  const ready: { sourceId: string; postings: Posting[]; stamp: string }[] = [];
  for (const { id, post } of await scope.transact(tx => source.load(tx, [...stamps.keys()]))) {
    const result = await withRates(scope, post);
    if (result)
      ready.push({
        sourceId: id,
        postings: result.postings,
        stamp: result.final ? found(stamps.get(id)) : UNSETTLED,
      });
    else withoutRate.push(id);
  }
  await changeBooks(scope, async (tx, post) => {
    // One that has changed again meanwhile is in the queue again.
    const still = new Map(
      (await findChanged(scope, source, [...stamps.keys()])).map(({ id, stamp }) => [id, stamp]),
    );
    const due = ready.filter(({ sourceId }) => still.get(sourceId) === stamps.get(sourceId));
    if (due.length === 0) return;
    const old = await tx
      .delete(ledgerSources)
      .where(
        and(
          recordsOf(scope, source),
          inArray(
            ledgerSources.sourceId,
            due.map(one => one.sourceId),
          ),
        ),
      )
      .returning();
    const before = new Map(old.map(one => [one.sourceId, one.posted]));
    await insertRows(
      tx,
      ledgerSources,
      due.map(({ sourceId, stamp, postings }) => ({
        sourceId,
        stamp,
        companyId: scope.companyId,
        kind: source.kind,
        posted: reconcile(post, sourceId, before.get(sourceId) ?? [], postings),
      })),
    );
  });
  const provisional = ready.filter(one => one.stamp === UNSETTLED).map(one => one.sourceId);
  return { withoutRate, provisional };
}
