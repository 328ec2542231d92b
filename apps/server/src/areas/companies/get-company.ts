import type { Company } from '@haler/contract/companies';
import { accountFor, vatStatusOn } from '@haler/core/companies';
import { and, eq, isNull } from 'drizzle-orm';
import { found, type Scope } from '../../platform';
import { companies } from '../../platform/access/tables';
import { companyAccounts, companyProfiles } from './tables';

export function getCompany(scope: Scope): Promise<Company> {
  return scope.transact(async tx => {
    const [row] = await tx
      .select({ profile: companyProfiles, name: companies.name })
      .from(companyProfiles)
      .innerJoin(companies, eq(companies.id, companyProfiles.companyId))
      .where(eq(companyProfiles.companyId, scope.companyId));
    const accounts = await tx
      .select()
      .from(companyAccounts)
      .where(and(eq(companyAccounts.companyId, scope.companyId), isNull(companyAccounts.removedAt)))
      .orderBy(companyAccounts.createdAt, companyAccounts.id);
    const { profile, name } = found(row);
    const vatStatus = vatStatusOn(profile.vatHistory, scope.today());
    return {
      ...profile,
      id: scope.companyId,
      name,
      vatStatus,
      vatPayer: vatStatus === 'payer',
      accounts,
      iban: accountFor(accounts, 'CZK')?.iban ?? null,
      plan: scope.plan,
    };
  });
}
