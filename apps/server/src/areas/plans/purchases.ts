import { planOfProduct, type StoreName } from '@haler/contract/plans';
import { and, eq } from 'drizzle-orm';
import { validate as isUuid } from 'uuid';
import { AppError, auditUser, getUser, type Platform, type User } from '../../platform';
import { users } from '../../platform/access/tables';
import { storeSettings } from './settings';
import { settlePlan } from './settle-plan';
import { openStore } from './stores';
import { subscriptions } from './tables';

export interface Named {
  source: StoreName;
  reference: string;
}

const isNamed = ({ source, reference }: Named) =>
  and(eq(subscriptions.source, source), eq(subscriptions.reference, reference));

export const findSubscription = async ({ db }: Platform, named: Named) =>
  (await db.statement(tx => tx.select().from(subscriptions).where(isNamed(named))))[0];

const existingUser = async ({ db }: Platform, id = '') =>
  isUuid(id) && (await db.statement(tx => tx.$count(users, eq(users.id, id)))) ? id : undefined;

/**
 * Asks the store about a subscription and records the answer. It belongs to the account named at
 * purchase, else to the first one that claimed it. Gives whether it runs.
 */
export function syncSubscription(
  platform: Platform,
  named: Named,
  claimant?: User,
): Promise<boolean> {
  const { db, clock, env } = platform;
  return db.exclusively(`subscription:${named.reference}`, async () => {
    const known = await findSubscription(platform, named);
    const answer = await (await openStore(platform, named.source)).lookUp(named.reference, known);
    const plan = planOfProduct(answer.productId);
    const userId =
      (await existingUser(platform, answer.accountId)) ?? known?.userId ?? claimant?.id;
    if (!plan || !userId) throw new AppError('purchase_invalid');
    if (claimant && claimant.id !== userId) throw new AppError('purchase_taken');
    const { email } = await getUser(platform, userId);
    const counts = !answer.isTest || storeSettings(env).reviewers.includes(email);
    if (claimant && !counts) throw new AppError('purchase_is_test');

    const now = clock.now();
    const runsUntil = counts && answer.endsAt && answer.endsAt > now ? answer.endsAt : null;
    const endedAt = known?.endsAt && known.endsAt < now ? known.endsAt : now;
    const state = { userId, plan, endsAt: runsUntil ?? endedAt, renews: answer.renews };
    await db.unrestricted(async tx => {
      await tx
        .insert(subscriptions)
        .values({ ...named, ...state })
        .onConflictDoUpdate({
          target: [subscriptions.source, subscriptions.reference],
          set: state,
        });
      if (!known)
        await auditUser(platform, userId, 'purchase.recorded', { store: named.source, plan });
      const replaced =
        runsUntil && answer.replaces
          ? await tx
              .delete(subscriptions)
              .where(isNamed({ ...named, reference: answer.replaces }))
              .returning()
          : [];
      const holders = [state, ...replaced, ...(known ? [known] : [])].map(one => one.userId);
      for (const holder of new Set(holders.sort())) await settlePlan(platform, holder);
    });
    // Google refunds a purchase that is not acknowledged within three days.
    if (runsUntil) await answer.acknowledge?.();
    return runsUntil !== null;
  });
}

export async function redeemReceipt(
  platform: Platform,
  user: User,
  { store, receipt }: { store: StoreName; receipt: string },
): Promise<void> {
  await platform.limits.enforce({ key: `purchases:${user.id}`, max: 30, seconds: 600 });
  const reference = await (await openStore(platform, store)).nameInReceipt(receipt);
  if (!reference) throw new AppError('purchase_invalid');
  if (!(await syncSubscription(platform, { source: store, reference }, user)))
    throw new AppError('purchase_not_active');
}
