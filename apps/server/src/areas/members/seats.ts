import type { Role } from '@haler/core';
import { and, eq, gt, ne } from 'drizzle-orm';
import { lockKey, requireFeature, requireRoomFor, type Scope } from '../../platform';
import { companies, members, users } from '../../platform/access/tables';
import { invitations } from './tables';

/** The addresses that take a seat in any company of this owner. An open invitation holds one. */
export async function seatHolders({ platform, ownerId }: Scope): Promise<Set<string>> {
  const owned = eq(companies.ownerId, ownerId);
  const rows = await platform.db.statement(tx =>
    tx
      .select({ email: users.email })
      .from(members)
      .innerJoin(users, eq(users.id, members.userId))
      .innerJoin(companies, eq(companies.id, members.companyId))
      .where(and(owned, ne(members.role, 'accountant')))
      .union(
        tx
          .select({ email: invitations.email })
          .from(invitations)
          .innerJoin(companies, eq(companies.id, invitations.companyId))
          .where(
            and(
              owned,
              ne(invitations.role, 'accountant'),
              gt(invitations.expiresAt, platform.clock.now()),
            ),
          ),
      ),
  );
  return new Set(rows.map(row => row.email));
}

/** Every change to an owner's people takes this lock, so that racing calls cannot share a seat. */
export const lockPeople = (scope: Scope) =>
  scope.transact(tx => lockKey(tx, `people:${scope.ownerId}`));

export async function requirePlaceFor(scope: Scope, email: string, role: Role): Promise<void> {
  if (role === 'accountant') return requireFeature(scope, 'accountantAccess');
  const others = await seatHolders(scope);
  others.delete(email);
  requireRoomFor(scope, 'members', others.size);
}
