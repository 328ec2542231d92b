export const PLANS = ['basic', 'pro', 'team'] as const;
export type Plan = (typeof PLANS)[number];

const PRO_FEATURES = [
  'directBank',
  'automaticReminders',
  'filing',
  'accountantAccess',
  'accountingExports',
  'mileage',
  'assistant',
] as const;
const TEAM_FEATURES = ['ledger', 'payroll', 'stock', 'orders'] as const;

const PLAN_FEATURES = [...PRO_FEATURES, ...TEAM_FEATURES] as const;
export type PlanFeature = (typeof PLAN_FEATURES)[number];

export const PLAN_LIMITS = [
  'invoicesPerMonth',
  'recurringRules',
  'readingsPerMonth',
  'members',
  'companies',
] as const;
export type PlanLimit = (typeof PLAN_LIMITS)[number];

interface PlanTerms {
  /** Null is no limit. Accountants are not counted as members. */
  limits: Record<PlanLimit, number | null>;
  features: readonly PlanFeature[];
}

const UNLIMITED = { invoicesPerMonth: null, recurringRules: null, readingsPerMonth: null };

export const PLAN_TERMS: Record<Plan, PlanTerms> = {
  basic: {
    limits: {
      invoicesPerMonth: 10,
      recurringRules: 5,
      readingsPerMonth: 30,
      members: 1,
      companies: 1,
    },
    features: [],
  },
  pro: { limits: { ...UNLIMITED, members: 1, companies: 1 }, features: PRO_FEATURES },
  team: { limits: { ...UNLIMITED, members: 5, companies: 3 }, features: PLAN_FEATURES },
};

export const planHas = (plan: Plan, feature: PlanFeature) =>
  PLAN_TERMS[plan].features.includes(feature);

export const lowestPlanWith = (feature: PlanFeature): Plan =>
  PLANS.find(plan => planHas(plan, feature)) ?? 'team';

/** Whether one more fits when `used` are already counted. */
export function planAllowsAnother(plan: Plan, limit: PlanLimit, used: number): boolean {
  const most = PLAN_TERMS[plan].limits[limit];
  return most === null || used < most;
}
