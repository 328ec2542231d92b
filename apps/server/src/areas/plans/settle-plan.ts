import { PLANS, type Plan } from '@haler/core';
import { eq } from 'drizzle-orm';
import { getUser, lockKey, setUserPlan, type Platform } from '../../platform';
import { mailLapse } from './lapse';
import { planLapses, subscriptions, type Subscription } from './tables';

const rank = (plan: Plan) => PLANS.indexOf(plan);
const endOf = ({ endsAt }: Subscription) => endsAt?.getTime() ?? Number.MAX_SAFE_INTEGER;

/** The highest plan that still runs. Only the operator can put someone below the default. */
export async function bestSubscription(
  platform: Platform,
  userId: string,
): Promise<Subscription | undefined> {
  const { db, clock, settings } = platform;
  const all = await db.statement(tx =>
    tx.select().from(subscriptions).where(eq(subscriptions.userId, userId)),
  );
  const running = all.filter(one => endOf(one) > clock.now().getTime());
  const [best] = running.sort((a, b) => rank(b.plan) - rank(a.plan) || endOf(b) - endOf(a));
  const defaultWins =
    best &&
    rank(best.plan) < rank(settings.DEFAULT_PLAN) &&
    !running.some(one => one.source === 'operator');
  return defaultWins ? undefined : best;
}

/** Gives the user the plan that their subscriptions add up to, and tells them if it is a lower one. */
export function settlePlan(platform: Platform, userId: string): Promise<void> {
  return platform.db.unrestricted(async tx => {
    await lockKey(tx, `plan:${userId}`);
    const user = await getUser(platform, userId);
    const { plan = null, endsAt = null } = (await bestSubscription(platform, userId)) ?? {};
    if (plan === user.plan && endsAt?.getTime() === user.planEndsAt?.getTime()) return;
    await setUserPlan(platform, userId, plan, endsAt);

    const before = user.plan ?? platform.settings.DEFAULT_PLAN;
    const change = rank(plan ?? platform.settings.DEFAULT_PLAN) - rank(before);
    if (change === 0) return;
    await tx.delete(planLapses).where(eq(planLapses.userId, userId));
    if (change > 0) return;
    await tx.insert(planLapses).values({ userId, plan: before, endedOn: platform.clock.today() });
    await platform.jobs.enqueue(mailLapse, { userId });
  });
}
