import { and, eq, gt, inArray, lte, type SQL } from 'drizzle-orm';
import { DAY_MS, defineJob, type Area, type Platform } from '../../platform';
import { users } from '../../platform/access/tables';
import { findSubscription, syncSubscription, type Named } from './purchases';
import { settlePlan } from './settle-plan';
import { availableStores, openStore } from './stores';
import { subscriptions } from './tables';

/** Both stores go on trying a failed payment for up to 60 days. */
const RETRY_MS = 60 * DAY_MS;

export const checkSubscription = defineJob<Named>({
  name: 'check-subscription',
  async run(platform, named) {
    if (await findSubscription(platform, named)) await syncSubscription(platform, named);
  },
});

async function checkWithStores(platform: Platform, only?: SQL): Promise<void> {
  const { db, clock, log } = platform;
  const recent = gt(subscriptions.endsAt, new Date(clock.now().getTime() - RETRY_MS));
  const rows = await db.statement(tx =>
    tx
      .select()
      .from(subscriptions)
      .where(and(inArray(subscriptions.source, availableStores(platform)), recent, only)),
  );
  for (const { source, reference, userId } of rows) {
    if (source === 'operator') continue;
    await syncSubscription(platform, { source, reference }).catch(err =>
      log.warn({ err, source, userId }, 'a subscription could not be checked'),
    );
  }
}

/** Catches up on notices that never came. */
export const checkAllSubscriptions = defineJob({
  name: 'check-all-subscriptions',
  schedule: { dailyAtHour: 4 },
  slow: true,
  run: platform => checkWithStores(platform),
});

/** The gate stops a plan at its end by itself. This finds a late renewal, or else tells the owner. */
export const settleEndedPlans = defineJob({
  name: 'settle-ended-plans',
  schedule: { everyMinutes: 10 },
  slow: true,
  async run(platform) {
    const ended = await platform.db.statement(tx =>
      tx.select({ id: users.id }).from(users).where(lte(users.planEndsAt, platform.clock.now())),
    );
    for (const { id } of ended) {
      await checkWithStores(platform, eq(subscriptions.userId, id));
      await settlePlan(platform, id);
    }
  },
});

export const storeNotices: Area['pages'] = (app, platform) => {
  for (const source of ['apple', 'google'] as const) {
    app.post(`/store-notices/${source}`, { bodyLimit: 100_000 }, async (request, reply) => {
      await platform.limits.enforce({ key: `store-notice:${request.ip}`, max: 600, seconds: 60 });
      const reference = await (await openStore(platform, source)).nameInNotice(request.body);
      if (reference && (await findSubscription(platform, { source, reference }))) {
        await platform.limits.enforce({ key: `store-notice:${reference}`, max: 30, seconds: 3600 });
        await platform.jobs.enqueue(checkSubscription, { source, reference });
      }
      return reply.code(200).send();
    });
  }
};
