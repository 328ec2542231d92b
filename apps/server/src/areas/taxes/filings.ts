import type { FormKey } from '@haler/contract/taxes';
import { and, eq } from 'drizzle-orm';
import type { Scope } from '../../platform';
import { findDispatches } from '../data-box';
import { taxFilings } from './tables';

export const DISPATCH_KEY = 'filing:';

export const filingsOf = ({ companyId }: Scope, { form, period }: FormKey) =>
  and(
    eq(taxFilings.companyId, companyId),
    eq(taxFilings.form, form),
    eq(taxFilings.period, period),
  );

/** `last` is the latest that counts as filed. Whether an `unsettled` one left is not yet known. */
export async function readFilings(scope: Scope, key: FormKey) {
  const rows = await scope.transact(tx =>
    tx.select().from(taxFilings).where(filingsOf(scope, key)).orderBy(taxFilings.sequence),
  );
  const dispatches = await findDispatches(
    scope,
    rows.map(row => DISPATCH_KEY + row.id),
  );
  const filings = rows
    .map(row => ({ ...row, dispatch: dispatches.get(DISPATCH_KEY + row.id) ?? null }))
    .filter(one => one.recipientBox === null || one.dispatch);
  return {
    filings,
    nextSequence: (rows.at(-1)?.sequence ?? 0) + 1,
    last: filings.findLast(
      one => one.dispatch?.state !== 'sending' && one.dispatch?.state !== 'undeliverable',
    ),
    unsettled: filings.find(one => one.dispatch?.state === 'sending'),
  };
}

export const readOutdated = (scope: Scope) =>
  scope.transact(tx =>
    tx
      .select({ form: taxFilings.form, period: taxFilings.period })
      .from(taxFilings)
      .where(and(eq(taxFilings.companyId, scope.companyId), eq(taxFilings.outdated, true))),
  );
