import type { Person } from '@haler/contract/members';
import type { Role } from '@haler/core';
import { and, eq } from 'drizzle-orm';
import {
  AppError,
  audit,
  emit,
  found,
  systemScope,
  type Platform,
  type Scope,
} from '../../platform';
import { members, users } from '../../platform/access/tables';
import { memberRemoved } from './events';
import { lockPeople, requirePlaceFor } from './seats';
import { invitations } from './tables';

export async function listPeople({ platform, companyId, ownerId }: Scope): Promise<Person[]> {
  const rows = await platform.db.statement(tx =>
    tx
      .select({ userId: users.id, email: users.email, name: users.name, role: members.role })
      .from(members)
      .innerJoin(users, eq(users.id, members.userId))
      .where(eq(members.companyId, companyId))
      .orderBy(members.createdAt, users.email),
  );
  return rows.map(row => ({ ...row, isPayer: row.userId === ownerId }));
}

/** Gives a person another role, or with null removes them. The payer always stays an owner. */
export function setRole(scope: Scope, id: string, role: Role | null): Promise<void> {
  const userId = id.toLowerCase();
  return scope.transact(async tx => {
    await lockPeople(scope);
    const person = found((await listPeople(scope)).find(one => one.userId === userId));
    if (person.role === role) return;
    if (person.isPayer) throw new AppError('owner_stays');
    // Otherwise an owner on the way out could leave themselves a way back in.
    await tx.delete(invitations).where(eq(invitations.invitedBy, userId));
    const membership = and(eq(members.companyId, scope.companyId), eq(members.userId, userId));
    if (role) {
      await requirePlaceFor(scope, person.email, role);
      await tx.update(members).set({ role }).where(membership);
      return audit(scope, 'member.role-changed', userId, { role });
    }
    await tx.delete(members).where(membership);
    await audit(scope, 'member.removed', userId);
    await emit(scope, memberRemoved, person);
  });
}

/** Past the gate, since an accountant may also leave a client whose plan has lapsed. */
export async function leaveCompany(platform: Platform, userId: string, companyId: string) {
  const scope = await systemScope(platform, companyId);
  await setRole({ ...scope, actor: { ...scope.actor, userId } }, userId, null);
}
