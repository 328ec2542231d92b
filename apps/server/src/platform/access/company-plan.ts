import { planAllowsAnother, type Pause, type Plan, type Role } from '@haler/core';
import { sql } from 'drizzle-orm';
import type { Platform } from '../platform';
import { companies } from './tables';
import { planOf, type User } from './users';

/** How many of its owner's companies are older than the selected one. */
export const olderCompanies = sql<number>`(
  select count(*)::int from ${companies} older where older.owner_id = ${companies.ownerId}
  and (older.created_at, older.id) < (${companies.createdAt}, ${companies.id}))`;

/** A plan covers its owner's oldest companies. One beyond them has no paid feature. */
export function companyPlan(
  platform: Platform,
  owner: Pick<User, 'plan' | 'planEndsAt'> & { older: number },
): { plan: Plan; covered: boolean } {
  const plan = planOf(platform, owner);
  const covered = planAllowsAnother(plan, 'companies', owner.older);
  return { plan: covered ? plan : 'basic', covered };
}

/** What keeps someone from working in a company since a larger plan ended. */
export function pauseOf(
  { plan, covered }: ReturnType<typeof companyPlan>,
  { role, holdsPlan }: { role: Role; holdsPlan: boolean },
): Pause | null {
  const takesSeat = role !== 'accountant' && !holdsPlan;
  if (takesSeat && !planAllowsAnother(plan, 'members', 1)) return 'members';
  return covered ? null : 'companies';
}
