import type { Company, CompanyChanges } from '@haler/contract/companies';
import { eq } from 'drizzle-orm';
import { audit, requireVersion, type Scope } from '../../platform';
import { companies } from '../../platform/access/tables';
import { changeCompany } from './change-company';
import { requireVatDetails } from './require-vat-details';

export function updateCompany(
  scope: Scope,
  { version, ...changes }: CompanyChanges,
): Promise<Company> {
  return changeCompany(scope, async (tx, before) => {
    requireVersion(before, version);
    const { name, ...columns } = changes;
    const vatHistory = (changes.vatHistory ?? before.vatHistory).toSorted((a, b) =>
      a.from.localeCompare(b.from),
    );
    requireVatDetails(
      vatHistory,
      changes.dic === undefined ? before.dic : changes.dic,
      scope.today(),
    );
    if (name) await tx.update(companies).set({ name }).where(eq(companies.id, scope.companyId));
    await audit(scope, 'company.changed', scope.companyId, {
      fields: Object.keys(changes),
      vatHistory: changes.vatHistory,
      taxRegime: changes.taxRegime,
    });
    return { ...columns, vatHistory };
  });
}
