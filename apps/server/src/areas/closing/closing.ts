import { GRACE_DAYS, type Closing } from '@haler/contract/closing';
import { addDays } from '@haler/core';
import { eq } from 'drizzle-orm';
import { auditUser, invalidField, type Platform, type User } from '../../platform';
import { companies } from '../../platform/access/tables';
import { deletionDay, mailClosing } from './notices';
import { closings } from './tables';

export const describeClosing = async (platform: Platform, user: User): Promise<Closing> => ({
  deleteOn: await deletionDay(platform, user.id),
  companies: await platform.db.statement(tx =>
    tx.select().from(companies).where(eq(companies.ownerId, user.id)).orderBy(companies.createdAt),
  ),
});

export async function startClosing(platform: Platform, user: User, typedEmail: string) {
  if (typedEmail !== user.email) throw invalidField('email', 'not_your_address');
  await platform.limits.enforce({ key: `closing:${user.id}`, max: 10, seconds: 86_400 });
  const closing = { userId: user.id, deleteOn: addDays(platform.clock.today(), GRACE_DAYS) };
  await platform.db.unrestricted(async tx => {
    const [started] = await tx.insert(closings).values(closing).onConflictDoNothing().returning();
    if (!started) return;
    await auditUser(platform, user.id, 'account.closing', closing);
    await platform.jobs.enqueue(mailClosing, closing);
  });
  return describeClosing(platform, user);
}

export async function cancelClosing(platform: Platform, user: User) {
  await platform.db.unrestricted(async tx => {
    const [ended] = await tx.delete(closings).where(eq(closings.userId, user.id)).returning();
    if (ended) await auditUser(platform, user.id, 'account.kept');
  });
  return describeClosing(platform, user);
}
