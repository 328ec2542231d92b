import type { RegisterChange } from '@haler/contract/register';
import type { Day } from '@haler/core';
import { withVatChange } from '@haler/core/companies';
import { and, eq } from 'drizzle-orm';
import { AppError, found, requirePermission, type Scope } from '../../platform';
import { getCompany, updateCompany } from '../companies';
import { getCustomer, updateCustomer } from '../customers';
import { lockChecks, type Check } from './record-checks';
import { registerChecks } from './tables';

export const toChange = (
  { changeId, customerId, change }: Check,
  name: string,
): RegisterChange | null =>
  changeId && change ? { id: changeId, customerId, name, ...change } : null;

const byChange = (scope: Scope, changeId: string) =>
  and(eq(registerChecks.companyId, scope.companyId), eq(registerChecks.changeId, changeId));

async function openChange(scope: Scope, changeId: string) {
  const [row] = await scope.transact(tx =>
    tx.select().from(registerChecks).where(byChange(scope, changeId)),
  );
  const check = found(row);
  const party = await (check.customerId ? getCustomer(scope, check.customerId) : getCompany(scope));
  // Edited since, so what was found may no longer be a difference.
  if (party.version !== check.partyVersion) throw new AppError('not_found');
  return { check, party, change: found(toChange(check, party.name)) };
}

export const getChange = async (scope: Scope, changeId: string) =>
  (await openChange(scope, changeId)).change;

export function applyChange(
  scope: Scope,
  changeId: string,
  vatFrom: Day = scope.today(),
): Promise<void> {
  return scope.transact(async tx => {
    await lockChecks(scope, tx);
    const { party, change } = await openChange(scope, changeId);
    const { version } = party;
    const { vatStatus, ...details } = change.registered;
    if ('vatHistory' in party) {
      // A status that the user dated later than this, yet not in the future, would undo the change.
      const history = party.vatHistory.filter(
        one => one.from < vatFrom || one.from > scope.today(),
      );
      const vat = vatStatus && {
        vatHistory: withVatChange(history, { from: vatFrom, status: vatStatus }),
      };
      await updateCompany(scope, { ...details, ...vat, version });
    } else {
      await updateCustomer(scope, party.id, { ...change.registered, version });
    }
    await tx
      .update(registerChecks)
      .set({ changeId: null, change: null })
      .where(byChange(scope, changeId));
  });
}

export function dismissChange(scope: Scope, changeId: string): Promise<void> {
  return scope.transact(async tx => {
    await lockChecks(scope, tx);
    const { check, change } = await openChange(scope, changeId);
    if (!check.customerId) requirePermission(scope, 'manage');
    await tx
      .update(registerChecks)
      .set({
        changeId: null,
        change: null,
        dismissed: { ...check.dismissed, ...change.registered },
      })
      .where(byChange(scope, changeId));
  });
}
