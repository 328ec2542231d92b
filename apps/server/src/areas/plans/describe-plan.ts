import type { OwnPlan, PlanUsage } from '@haler/contract/plans';
import { PLAN_LIMITS, PLAN_TERMS } from '@haler/core';
import { eq } from 'drizzle-orm';
import { getUser, planOf, type Platform, type Scope } from '../../platform';
import { companies } from '../../platform/access/tables';
import { invoicesThisMonth } from '../documents';
import { getReadingQuota } from '../expenses';
import { seatHolders } from '../members';
import { countActiveRules } from '../recurring';
import { storeSettings } from './settings';
import { bestSubscription } from './settle-plan';
import { availableStores } from './stores';

export async function describeUsage(scope: Scope): Promise<PlanUsage> {
  const { platform, plan, ownerId, actor } = scope;
  const used = await scope.transact(async () => ({
    invoicesPerMonth: await invoicesThisMonth(scope),
    recurringRules: await countActiveRules(scope),
    readingsPerMonth: (await getReadingQuota(scope)).used,
    members: (await seatHolders(scope)).size,
    companies: await platform.db.statement(tx =>
      tx.$count(companies, eq(companies.ownerId, ownerId)),
    ),
  }));
  return {
    plan,
    isPayer: actor.userId === ownerId,
    usage: PLAN_LIMITS.map(limit => ({
      limit,
      used: used[limit],
      max: PLAN_TERMS[plan].limits[limit],
    })),
  };
}

export async function describeOwnPlan(platform: Platform, userId: string): Promise<OwnPlan> {
  const best = await bestSubscription(platform, userId);
  return {
    plan: planOf(platform, await getUser(platform, userId)),
    stores: availableStores(platform),
    legalPages: storeSettings(platform.env).legalPages,
    subscription: best ? { ...best, endsAt: best.endsAt?.toISOString() ?? null } : null,
  };
}
