import { randomUUID } from 'node:crypto';
import type { Membership } from '@haler/contract/account';
import type { Role } from '@haler/core';
import { eq } from 'drizzle-orm';
import { lockKey } from '../database/database';
import type { Platform } from '../platform';
import { audit } from './audit';
import { companyPlan, olderCompanies, pauseOf } from './company-plan';
import { requireRoomFor } from './require';
import { openScope, type Scope } from './scope';
import { companies, members, users } from './tables';
import { planOf, type User } from './users';

/**
 * Creates a company within its owner's plan, and runs `setUp` in the same transaction.
 * Repeated with the same id, it only opens the company.
 */
export function createCompany(
  platform: Platform,
  owner: User,
  { id = randomUUID(), name }: { id?: string; name: string },
  setUp: (scope: Scope) => Promise<unknown>,
): Promise<Scope> {
  const open = () => openScope(platform, { userId: owner.id, companyId: id, via: 'app' });
  return platform.db.unrestricted(async tx => {
    await lockKey(tx, `companies:${owner.id}`);
    if (await tx.$count(companies, eq(companies.id, id))) return open();
    requireRoomFor(
      { plan: planOf(platform, owner) },
      'companies',
      await tx.$count(companies, eq(companies.ownerId, owner.id)),
    );
    await tx
      .insert(companies)
      .values({ id, name, ownerId: owner.id, createdAt: platform.clock.now() });
    await tx.insert(members).values({ companyId: id, userId: owner.id, role: 'owner' });
    const scope = await open();
    await audit(scope, 'company.created', id);
    await setUp(scope);
    return scope;
  });
}

export async function addMember(scope: Scope, userId: string, role: Role): Promise<void> {
  await scope.transact(async tx => {
    await tx.insert(members).values({ companyId: scope.companyId, userId, role });
    await audit(scope, 'member.added', userId, { role });
  });
}

export async function listMemberships(platform: Platform, userId: string): Promise<Membership[]> {
  const rows = await platform.db.statement(tx =>
    tx
      .select({
        id: companies.id,
        name: companies.name,
        role: members.role,
        ownerId: companies.ownerId,
        plan: users.plan,
        planEndsAt: users.planEndsAt,
        older: olderCompanies,
      })
      .from(members)
      .innerJoin(companies, eq(companies.id, members.companyId))
      .innerJoin(users, eq(users.id, companies.ownerId))
      .where(eq(members.userId, userId))
      .orderBy(members.createdAt, companies.id),
  );
  return rows.map(({ id, name, role, ownerId, ...owner }) => {
    const cover = companyPlan(platform, owner);
    const pausedBy = pauseOf(cover, { role, holdsPlan: ownerId === userId });
    return { id, name, role, plan: cover.plan, pausedBy };
  });
}
