import { and, eq, gt, type SQL } from 'drizzle-orm';
import { AppError, addMember, systemScope, type Platform, type User } from '../../platform';
import { companies, users } from '../../platform/access/tables';
import { lockPeople, requirePlaceFor } from './seats';
import { invitations } from './tables';

export const findOpen = ({ db, clock }: Platform, which: SQL | undefined) =>
  db.statement(tx =>
    tx
      .select({ invitation: invitations, companyName: companies.name, invitedBy: users.email })
      .from(invitations)
      .innerJoin(companies, eq(companies.id, invitations.companyId))
      .innerJoin(users, eq(users.id, invitations.invitedBy))
      .where(and(which, gt(invitations.expiresAt, clock.now())))
      .orderBy(invitations.expiresAt),
  );

const addressedTo = (user: User, id: string) =>
  and(eq(invitations.id, id), eq(invitations.email, user.email));

export async function listReceived(platform: Platform, user: User) {
  const rows = await findOpen(platform, eq(invitations.email, user.email));
  return rows.map(({ invitation: { id, role, expiresAt }, ...names }) => ({
    ...names,
    id,
    role,
    expiresAt: expiresAt.toISOString(),
  }));
}

export async function accept(platform: Platform, user: User, id: string) {
  const [open] = await findOpen(platform, addressedTo(user, id));
  if (!open) throw new AppError('invitation_gone');
  const { companyId, role } = open.invitation;
  const company = await systemScope(platform, companyId);
  const scope = { ...company, actor: { ...company.actor, userId: user.id } };
  await scope.transact(async tx => {
    await lockPeople(scope);
    const [taken] = await tx.delete(invitations).where(addressedTo(user, id)).returning();
    if (!taken) throw new AppError('invitation_gone');
    // The plan may have lapsed since, and it is not this user's to upgrade.
    await requirePlaceFor(scope, user.email, role).catch((error: unknown) => {
      throw error instanceof AppError ? new AppError('invitation_beyond_plan') : error;
    });
    await addMember(scope, user.id, role);
  });
  return { companyId };
}

export const decline = ({ db }: Platform, user: User, id: string) =>
  db.statement(tx => tx.delete(invitations).where(addressedTo(user, id)));
