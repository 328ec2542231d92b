// The queue of records whose postings may be out of date. Triggers fill it: migrations/guards/ledger.sql.
import { endOfMonth, type Day } from '@haler/core';
import { and, between, eq, gt, inArray, sql } from 'drizzle-orm';
import { type Scope } from '../../platform';
import { findChanged } from './post-changed';
import type { Source } from './sources';
import { ledgerChanges } from './tables';

/** Few enough that posting them keeps the embedded database from others only for a moment. */
const AT_ONCE = 200;

/** The source in parts, oldest first, so that no one statement reads all of it. */
async function* partsOf(scope: Scope, source: Source): AsyncGenerator<Source> {
  const { table, day, only } = source;
  if (!day) return yield source;
  for (let done: Day | undefined; ;) {
    const left = and(eq(table.companyId, scope.companyId), done ? gt(day, done) : undefined);
    const [next] = await scope.transact(tx =>
      tx
        .select({ from: sql<Day>`${day}::text` })
        .from(table)
        .where(left)
        .orderBy(day)
        .limit(1),
    );
    if (!next) return;
    done = endOfMonth(next.from);
    yield { ...source, only: and(only, between(day, next.from, done)) };
  }
}

/** For what no trigger saw: records older than the books, and expenses under another VAT history. */
export async function queueAllChanged(scope: Scope, source: Source): Promise<void> {
  for await (const part of partsOf(scope, source)) {
    const ids = (await findChanged(scope, part)).map(one => one.id);
    if (ids.length === 0) continue;
    await scope.transact(tx =>
      tx.execute(sql`
        insert into ${ledgerChanges} (company_id, kind, source_id)
        select ${scope.companyId}, ${source.kind}, unnest(string_to_array(${ids.join()}, ',')::uuid[])`),
    );
  }
}

export const nextChanges = (scope: Scope, after: number) =>
  scope.transact(tx =>
    tx
      .select()
      .from(ledgerChanges)
      .where(and(eq(ledgerChanges.companyId, scope.companyId), gt(ledgerChanges.seq, after)))
      .orderBy(ledgerChanges.seq)
      .limit(AT_ONCE),
  );

/** By their own numbers, so that a later change of the same record stays in the queue. */
export const forgetChanges = (scope: Scope, changes: readonly { seq: number }[]) =>
  scope.transact(tx =>
    tx.delete(ledgerChanges).where(
      and(
        eq(ledgerChanges.companyId, scope.companyId),
        inArray(
          ledgerChanges.seq,
          changes.map(one => one.seq),
        ),
      ),
    ),
  );
