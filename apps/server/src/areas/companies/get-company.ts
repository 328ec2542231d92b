import type { Company } from '@haler/contract/companies';
import { accountFor, vatStatusOn } from '@haler/core/companies';
import { and, eq, isNull } from 'drizzle-orm';
import { builtOnce, found, type Scope } from '../../platform';
import { companies } from '../../platform/access/tables';
import { companyAccounts, companyProfiles } from './tables';

const selectProfile = builtOnce(['companyId'], (tx, { companyId }) =>
  tx
    .select({ profile: companyProfiles, name: companies.name })
    .from(companyProfiles)
    .innerJoin(companies, eq(companies.id, companyProfiles.companyId))
    .where(eq(companyProfiles.companyId, companyId)),
);

const selectAccounts = builtOnce(['companyId'], (tx, { companyId }) =>
  tx
    .select()
    .from(companyAccounts)
    .where(and(eq(companyAccounts.companyId, companyId), isNull(companyAccounts.removedAt)))
    .orderBy(companyAccounts.createdAt, companyAccounts.id),
);

export function getCompany(scope: Scope): Promise<Company> {
  return scope.transact(async tx => {
    const { companyId } = scope;
    const [row] = await selectProfile(tx, { companyId });
    const accounts = await selectAccounts(tx, { companyId });
    const { profile, name } = found(row);
    const vatStatus = vatStatusOn(profile.vatHistory, scope.today());
    return {
      ...profile,
      id: companyId,
      name,
      vatStatus,
      vatPayer: vatStatus === 'payer',
      accounts,
      iban: accountFor(accounts, 'CZK')?.iban ?? null,
      plan: scope.plan,
    };
  });
}
