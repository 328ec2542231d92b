import type { Plan, UiLanguage } from '@haler/core';
import { eq } from 'drizzle-orm';
import { found } from '../errors';
import type { Platform } from '../platform';
import { auditUser } from './audit';
import { users } from './tables';

export type User = typeof users.$inferSelect;

export async function getUser(platform: Platform, userId: string): Promise<User> {
  const [user] = await platform.db.statement(tx =>
    tx.select().from(users).where(eq(users.id, userId)),
  );
  return found(user);
}

/** The user with this address, created if there is none. */
export async function ensureUser(
  platform: Platform,
  { email, name, uiLanguage }: { email: string; name?: string; uiLanguage?: UiLanguage },
): Promise<User> {
  const address = email.trim().toLowerCase();
  const [user] = await platform.db.statement(tx =>
    tx
      .insert(users)
      .values({ email: address, name, uiLanguage })
      .onConflictDoUpdate({ target: users.email, set: { email: address } })
      .returning(),
  );
  return found(user);
}

export function planOf(
  platform: Platform,
  { plan, planEndsAt }: Pick<User, 'plan' | 'planEndsAt'>,
): Plan {
  const lapsed = planEndsAt !== null && planEndsAt <= platform.clock.now();
  return plan === null || lapsed ? platform.settings.DEFAULT_PLAN : plan;
}

export async function setUserPlan(
  platform: Platform,
  userId: string,
  plan: Plan | null,
  planEndsAt: Date | null = null,
): Promise<void> {
  await platform.db.unrestricted(async tx => {
    await tx.update(users).set({ plan, planEndsAt }).where(eq(users.id, userId));
    await auditUser(platform, userId, 'plan.set', { plan, planEndsAt });
  });
}
