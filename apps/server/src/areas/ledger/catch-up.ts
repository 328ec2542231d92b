// The books catch up when they are read, so issuing and paying never wait for them, and records
// from before they were started need no path of their own.
import { isDeepStrictEqual } from 'node:util';
import type { BankRate } from '@haler/contract/rates';
import { addDays } from '@haler/core';
import { reversed, type Posting, type RateOn } from '@haler/core/ledger';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { AppError, found, inChunks, type Scope } from '../../platform';
import { getCompany } from '../companies';
import { getRate } from '../rates';
import { changeBooks, findBooks, type Post } from './books';
import { sourcesOf, type Source } from './sources';
import { ledgerSources, type Posted } from './tables';

/** Never a source's own stamp, so it is looked at again. */
const UNSETTLED = '';

const recordsOf = (scope: Scope, { kind }: Source) =>
  and(eq(ledgerSources.companyId, scope.companyId), eq(ledgerSources.kind, kind));

function findChanged(scope: Scope, source: Source, among?: string[]) {
  const { table, only, order, stamp } = source;
  return scope.transact(tx =>
    tx
      .select({ id: sql<string>`${table.id}`, stamp })
      .from(table)
      .leftJoin(ledgerSources, and(recordsOf(scope, source), eq(ledgerSources.sourceId, table.id)))
      .where(
        and(
          eq(table.companyId, scope.companyId),
          only,
          among && inArray(table.id, among),
          sql`${ledgerSources.stamp} is distinct from ${stamp}`,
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

/** Gives how many records still wait for a rate. */
async function postChanged(
  scope: Scope,
  source: Source,
  changed: { id: string; stamp: string }[],
): Promise<number> {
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
  }
  await changeBooks(scope, async (tx, post) => {
    // Another reader may have posted some meanwhile, or they have changed again.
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
    await tx.insert(ledgerSources).values(
      due.map(({ sourceId, stamp, postings }) => ({
        sourceId,
        stamp,
        companyId: scope.companyId,
        kind: source.kind,
        posted: reconcile(post, sourceId, before.get(sourceId) ?? [], postings),
      })),
    );
  });
  return changed.length - ready.length;
}

/** Gives how many records wait for an exchange rate. It may ask ČNB, so never inside a transaction. */
export async function catchUp(scope: Scope): Promise<number> {
  if (!(await findBooks(scope))) return 0;
  let waiting = 0;
  for (const source of sourcesOf((await getCompany(scope)).vatHistory))
    for (const part of inChunks(await findChanged(scope, source)))
      waiting += await postChanged(scope, source, part);
  return waiting;
}

export async function requireComplete(scope: Scope) {
  if ((await catchUp(scope)) > 0) throw new AppError('ledger_rates_missing');
}
