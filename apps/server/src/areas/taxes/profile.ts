import type { Company } from '@haler/contract/companies';
import { taxProfile, type YearProfile } from '@haler/contract/taxes';
import { makeDay } from '@haler/core';
import { vatStatusOn } from '@haler/core/companies';
import { YEARLY_AMOUNTS, type TaxProfile } from '@haler/core/taxes';
import { and, eq, sql } from 'drizzle-orm';
import {
  audit,
  invalidField,
  lockKey,
  requirePermission,
  requireVersion,
  type Scope,
} from '../../platform';
import { getCompany } from '../companies';
import { taxProfiles } from './tables';

/** What holds for one year only, and so is never carried to another. */
const YEARLY = [
  ...YEARLY_AMOUNTS,
  'eetOff',
  'firstMonth',
  'lastMonth',
  'returnTerm',
] satisfies (keyof TaxProfile)[];

export async function getProfile(
  scope: Scope,
  year: number,
  known?: Company,
): Promise<YearProfile> {
  const [nearest] = await scope.transact(tx =>
    tx
      .select()
      .from(taxProfiles)
      .where(eq(taxProfiles.companyId, scope.companyId))
      .orderBy(sql`abs(${taxProfiles.year} - ${year}::int)`, taxProfiles.year)
      .limit(1),
  );
  if (nearest?.year === year) return { profile: nearest.profile, version: nearest.version };
  const { taxRegime } = known ?? (await getCompany(scope));
  const forgotten = Object.fromEntries(YEARLY.map(field => [field, undefined]));
  return {
    profile: taxProfile.parse({ ...nearest?.profile, ...forgotten, regime: taxRegime }),
    version: null,
  };
}

export function saveProfile(
  scope: Scope,
  year: number,
  { profile, version }: YearProfile,
): Promise<YearProfile> {
  requirePermission(scope, 'write');
  if (profile.lastMonth < profile.firstMonth)
    throw invalidField('profile.lastMonth', 'tax_months_reversed');
  const { companyId } = scope;
  return scope.transact(async tx => {
    const { vatHistory } = await getCompany(scope);
    if (
      profile.regime === 'flat' &&
      vatStatusOn(vatHistory, makeDay(year, profile.firstMonth, 1)) === 'payer'
    )
      throw invalidField('profile.regime', 'tax_flat_closed');
    await lockKey(tx, `tax-profile:${companyId}`);
    const [saved] = await tx
      .select()
      .from(taxProfiles)
      .where(and(eq(taxProfiles.companyId, companyId), eq(taxProfiles.year, year)));
    if (saved) requireVersion(saved, version ?? 0);
    const next = { profile, version: (saved?.version ?? 0) + 1 };
    await tx
      .insert(taxProfiles)
      .values({ companyId, year, ...next })
      .onConflictDoUpdate({ target: [taxProfiles.companyId, taxProfiles.year], set: next });
    await audit(scope, 'taxProfile.saved', companyId, { year });
    return next;
  });
}
