import type { Company } from '@haler/contract/companies';
import { eq, sql } from 'drizzle-orm';
import { emit, lockKey, requirePermission, type Scope, type Tx } from '../../platform';
import { companyChanged } from './events';
import { getCompany } from './get-company';
import { companyProfiles } from './tables';

/** Makes one change at a time to a company, raises its version and tells the other areas. */
export function changeCompany(
  scope: Scope,
  change: (tx: Tx, before: Company) => Promise<Partial<typeof companyProfiles.$inferInsert> | void>,
): Promise<Company> {
  requirePermission(scope, 'manage');
  return scope.transact(async tx => {
    await lockKey(tx, `company:${scope.companyId}`);
    const columns = await change(tx, await getCompany(scope));
    await tx
      .update(companyProfiles)
      .set({ ...columns, version: sql`${companyProfiles.version} + 1` })
      .where(eq(companyProfiles.companyId, scope.companyId));
    const after = await getCompany(scope);
    await emit(scope, companyChanged, after);
    return after;
  });
}
