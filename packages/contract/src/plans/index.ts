import { PLANS, PLAN_LIMITS } from '@haler/core';
import * as z from 'zod';
import { instant, requiredText } from '../fields';
import { COMPANY, route } from '../route';

export const PLAN_NAMES = { basic: 'Basic', pro: 'Pro', team: 'Team' } as const;

export const PAID_PLANS = ['pro', 'team'] as const;
export type PaidPlan = (typeof PAID_PLANS)[number];

/** The subscriptions' ids, the same in both stores. */
export const PRODUCT_IDS: Record<PaidPlan, string> = {
  pro: 'cz.haler.app.pro',
  team: 'cz.haler.app.team',
};
export const planOfProduct = (productId: string) =>
  PAID_PLANS.find(plan => PRODUCT_IDS[plan] === productId);

/** `fake` exists only on a server that runs on stand-ins. */
export const STORES = ['apple', 'google', 'fake'] as const;
export type StoreName = (typeof STORES)[number];

const ownPlan = z.object({
  plan: z.enum(PLANS),
  /** The stores whose receipts this server takes. */
  stores: z.array(z.enum(STORES)),
  /** The operator's own pages, which the stores want beside every offer. */
  legalPages: z.object({ terms: z.url().nullable(), privacy: z.url().nullable() }),
  /** What pays for the plan; null on the server's default plan. */
  subscription: z
    .object({
      source: z.enum([...STORES, 'operator']),
      endsAt: instant.nullable(),
      renews: z.boolean(),
    })
    .nullable(),
});
export type OwnPlan = z.infer<typeof ownPlan>;

const planUsage = z.object({
  plan: z.enum(PLANS),
  /** Whether the caller's own subscription sets this company's plan. */
  isPayer: z.boolean(),
  usage: z.array(z.object({ limit: z.enum(PLAN_LIMITS), used: z.int(), max: z.int().nullable() })),
});
export type PlanUsage = z.infer<typeof planUsage>;

export const planRoutes = {
  usage: route({
    method: 'GET',
    path: `${COMPANY}/plan`,
    summary: 'The company’s plan, and how much of each limit is used',
    access: 'read',
    response: planUsage,
  }),
  own: route({
    method: 'GET',
    path: '/api/me/plan',
    summary: 'The user’s own subscription, and where one can be bought',
    access: 'user',
    response: ownPlan,
  }),
  redeem: route({
    method: 'POST',
    path: '/api/me/purchases',
    summary: 'Check a store’s receipt and grant its plan; safe to repeat',
    access: 'user',
    body: z.object({
      store: z.enum(STORES),
      /** Apple's signed transaction, or Google's purchase token. */
      receipt: requiredText(20_000),
    }),
    response: ownPlan,
  }),
};
