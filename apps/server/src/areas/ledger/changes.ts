// The queue of records whose postings may be out of date. Triggers fill it: migrations/guards/ledger.sql.
import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import { inChunks, type Scope } from '../../platform';
import { findChanged } from './post-changed';
import type { Source } from './sources';
import { ledgerChanges } from './tables';

/** Few enough that posting them keeps the embedded database from others only for a moment. */
const AT_ONCE = 200;

/** For what no trigger saw: records older than the books, and expenses under another VAT history. */
export async function queueAllChanged(scope: Scope, source: Source): Promise<void> {
  for (const part of inChunks(await findChanged(scope, source), 2000)) {
    await scope.transact(tx =>
      tx.execute(sql`
        insert into ${ledgerChanges} (company_id, kind, source_id)
        select ${scope.companyId}, ${source.kind}, unnest(string_to_array(${part.map(one => one.id).join()}, ',')::uuid[])`),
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
