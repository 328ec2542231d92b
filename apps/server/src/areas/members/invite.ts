import { INVITATION_DAYS, type SentInvitation } from '@haler/contract/members';
import type { Role } from '@haler/core';
import { and, eq } from 'drizzle-orm';
import { DAY_MS, audit, found, invalidField, type Scope } from '../../platform';
import { mailInvitation } from './mail-invitation';
import { listPeople } from './people';
import { lockPeople, requirePlaceFor } from './seats';
import { invitations, type Invitation } from './tables';

const describe = (scope: Scope, invitation: Invitation): SentInvitation => ({
  ...invitation,
  expiresAt: invitation.expiresAt.toISOString(),
  expired: invitation.expiresAt <= scope.platform.clock.now(),
});

export async function listSent(scope: Scope): Promise<SentInvitation[]> {
  const rows = await scope.transact(tx =>
    tx
      .select()
      .from(invitations)
      .where(eq(invitations.companyId, scope.companyId))
      .orderBy(invitations.email),
  );
  return rows.map(row => describe(scope, row));
}

export async function invite(scope: Scope, { email, role }: { email: string; role: Role }) {
  const { platform, companyId, actor } = scope;
  await platform.limits.enforce({ key: `invitations:${scope.ownerId}`, max: 30, seconds: 86_400 });
  return scope.transact(async tx => {
    await lockPeople(scope);
    if ((await listPeople(scope)).some(one => one.email === email))
      throw invalidField('email', 'already_member');
    await requirePlaceFor(scope, email, role);
    await tx
      .delete(invitations)
      .where(and(eq(invitations.companyId, companyId), eq(invitations.email, email)));
    const expiresAt = new Date(platform.clock.now().getTime() + INVITATION_DAYS * DAY_MS);
    const values = {
      companyId,
      email,
      role,
      expiresAt,
      invitedBy: found(actor.userId),
      language: actor.language,
    };
    const invitation = found((await tx.insert(invitations).values(values).returning())[0]);
    await audit(scope, 'invitation.sent', invitation.id, { role });
    await platform.jobs.enqueue(mailInvitation, { id: invitation.id });
    return describe(scope, invitation);
  });
}

export const withdraw = (scope: Scope, id: string) =>
  scope.transact(async tx => {
    found((await tx.delete(invitations).where(eq(invitations.id, id)).returning())[0]);
    await audit(scope, 'invitation.withdrawn', id);
  });
