import type { Company, NewAccount } from '@haler/contract/companies';
import { and, eq } from 'drizzle-orm';
import { audit, found, invalidField, type Scope, type Tx } from '../../platform';
import { changeCompany } from './change-company';
import { companyAccounts } from './tables';

const accountOf = (company: Company, accountId: string) =>
  found(company.accounts.find(account => account.id === accountId));

async function makeDefault(
  scope: Scope,
  tx: Tx,
  { id, currency }: { id: string; currency: string },
) {
  await tx
    .update(companyAccounts)
    .set({ isDefault: false })
    .where(
      and(eq(companyAccounts.companyId, scope.companyId), eq(companyAccounts.currency, currency)),
    );
  await tx.update(companyAccounts).set({ isDefault: true }).where(eq(companyAccounts.id, id));
  await audit(scope, 'account.madeDefault', id);
}

/** An account that was removed comes back under its old id, with its transactions. */
export function addAccount(scope: Scope, { isDefault, ...input }: NewAccount): Promise<Company> {
  return changeCompany(scope, async (tx, before) => {
    if (before.accounts.some(account => account.id === input.id)) return;
    const peers = before.accounts.filter(account => account.currency === input.currency);
    if (peers.some(account => account.iban === input.iban))
      throw invalidField('iban', 'account_exists');
    const [row] = await tx
      .insert(companyAccounts)
      .values({ ...input, companyId: scope.companyId })
      .onConflictDoUpdate({
        target: [companyAccounts.companyId, companyAccounts.iban, companyAccounts.currency],
        set: { removedAt: null, bic: input.bic, label: input.label },
      })
      .returning();
    const account = found(row);
    await audit(scope, 'account.added', account.id, { iban: account.iban });
    if (isDefault || peers.length === 0) await makeDefault(scope, tx, account);
  });
}

export function updateAccount(
  scope: Scope,
  accountId: string,
  { isDefault, ...details }: Pick<NewAccount, 'bic' | 'label' | 'isDefault'>,
): Promise<Company> {
  return changeCompany(scope, async (tx, before) => {
    const account = accountOf(before, accountId);
    const { bic = account.bic, label = account.label } = details;
    await tx.update(companyAccounts).set({ bic, label }).where(eq(companyAccounts.id, accountId));
    if (isDefault && !account.isDefault) await makeDefault(scope, tx, account);
  });
}

export function removeAccount(scope: Scope, accountId: string): Promise<Company> {
  return changeCompany(scope, async (tx, before) => {
    const account = accountOf(before, accountId);
    await tx
      .update(companyAccounts)
      .set({ removedAt: scope.platform.clock.now(), isDefault: false })
      .where(eq(companyAccounts.id, accountId));
    await audit(scope, 'account.removed', accountId);
    const heir = before.accounts.find(one => one.currency === account.currency && one !== account);
    if (account.isDefault && heir) await makeDefault(scope, tx, heir);
  });
}
