import {
  PLAN_TERMS,
  lowestPlanWith,
  pauseBlocks,
  planAllowsAnother,
  planHas,
  roleMay,
  type Permission,
  type Plan,
  type PlanFeature,
  type PlanLimit,
} from '@haler/core';
import { AppError } from '../errors';
import type { Scope } from './scope';

const limitReached = (plan: Plan, limit: PlanLimit) =>
  new AppError('plan_limit', { limit, max: PLAN_TERMS[plan].limits[limit] ?? 0 });

/** Routes are checked by the gate; use cases that the bot or assistant can reach call this too. */
export function requirePermission({ actor, plan, pausedBy }: Scope, permission: Permission): void {
  if (!roleMay(actor.role, permission))
    throw new AppError(actor.role === 'accountant' ? 'read_only' : 'owner_only');
  // Payments and letters that arrive by themselves are still recorded in a paused company.
  if (pausedBy && actor.via !== 'system' && pauseBlocks(pausedBy, permission))
    throw limitReached(plan, pausedBy);
}

export function requireFeature({ plan }: { plan: Plan }, feature: PlanFeature): void {
  if (!planHas(plan, feature))
    throw new AppError('plan_limit', { feature, plan: lowestPlanWith(feature) });
}

/** Count `used` under a lock, or calls that race will pass the limit together. */
export function requireRoomFor(
  { plan, pausedBy }: Pick<Scope, 'plan'> & Partial<Pick<Scope, 'pausedBy'>>,
  limit: PlanLimit,
  used: number,
): void {
  if (pausedBy) throw limitReached(plan, pausedBy);
  if (!planAllowsAnother(plan, limit, used)) throw limitReached(plan, limit);
}

export function requireVersion(row: { version: number }, startedFrom: number): void {
  if (row.version !== startedFrom) throw new AppError('stale_version');
}
