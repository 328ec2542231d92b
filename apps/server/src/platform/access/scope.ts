import { type Day, type Pause, type Plan, type Role, type UiLanguage } from '@haler/core';
import { and, eq } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { builtOnce } from '../database/built-once';
import type { Work } from '../database/database';
import { found } from '../errors';
import type { Platform } from '../platform';
import { companyPlan, olderCompanies, pauseOf } from './company-plan';
import { requireFeature } from './require';
import { companies, members, users } from './tables';

export type Via = 'app' | 'bot' | 'assistant' | 'system';

export interface Actor {
  /** Null when the server acts by itself, on a rule that the owner set. */
  userId: string | null;
  role: Role;
  via: Via;
  language: UiLanguage;
}

/** Someone acting in one company: the first argument of every use case. */
export interface Scope {
  platform: Platform;
  companyId: string;
  ownerId: string;
  plan: Plan;
  /** The limit that this company, or this user, is beyond since a larger plan ended. */
  pausedBy: Pause | null;
  actor: Actor;
  today(): Day;
  /** Sees only this company, and joins a transaction that is already open. */
  transact<T>(work: Work<T>): Promise<T>;
}

const owners = alias(users, 'owners');
const OWNER = {
  id: owners.id,
  plan: owners.plan,
  planEndsAt: owners.planEndsAt,
  language: owners.uiLanguage,
  older: olderCompanies,
};
type Owner = Parameters<typeof companyPlan>[1] & { id: string };

function createScope(platform: Platform, companyId: string, owner: Owner, actor: Actor): Scope {
  const cover = companyPlan(platform, owner);
  const holdsPlan = (actor.userId ?? owner.id) === owner.id;
  return {
    platform,
    companyId,
    actor,
    plan: cover.plan,
    ownerId: owner.id,
    pausedBy: pauseOf(cover, { role: actor.role, holdsPlan }),
    today: () => platform.clock.today(),
    transact: work => platform.db.forCompanies([companyId], work),
  };
}

interface Entry {
  userId: string;
  companyId: string;
  via: Via;
  /** The user's own language unless given. */
  language?: UiLanguage;
}

const selectMember = builtOnce(['companyId', 'userId'], (tx, { companyId, userId }) =>
  tx
    .select({ id: companies.id, role: members.role, uiLanguage: users.uiLanguage, owner: OWNER })
    .from(members)
    .innerJoin(users, eq(users.id, members.userId))
    .innerJoin(companies, eq(companies.id, members.companyId))
    .innerJoin(owners, eq(owners.id, companies.ownerId))
    .where(and(eq(members.companyId, companyId), eq(members.userId, userId))),
);

/** The one gate. To someone who is not a member, a company does not exist. */
export async function openScope(
  platform: Platform,
  { userId, companyId, via, language }: Entry,
): Promise<Scope> {
  const [row] = await platform.db.statement(tx => selectMember(tx, { companyId, userId }));
  const { id, role, uiLanguage, owner } = found(row);
  const scope = createScope(platform, id, owner, {
    userId,
    role,
    via,
    language: language ?? uiLanguage,
  });
  if (role === 'accountant') requireFeature(scope, 'accountantAccess');
  return scope;
}

/** The server acting for a company, with its owner's rights, plan and language. */
export async function systemScope(platform: Platform, companyId: string): Promise<Scope> {
  const [row] = await platform.db.statement(tx =>
    tx
      .select(OWNER)
      .from(companies)
      .innerJoin(owners, eq(owners.id, companies.ownerId))
      .where(eq(companies.id, companyId)),
  );
  const owner = found(row);
  return createScope(platform, companyId, owner, {
    userId: null,
    role: 'owner',
    via: 'system',
    language: owner.language,
  });
}

/** For scheduled jobs: one company's failure is logged, and holds up no other. */
export async function forEachCompany(
  platform: Platform,
  companyIds: Iterable<string>,
  work: (scope: Scope) => Promise<unknown>,
): Promise<void> {
  let failures = 0;
  for (const companyId of new Set(companyIds)) {
    try {
      await work(await systemScope(platform, companyId));
    } catch (err) {
      failures++;
      platform.log.error({ err, companyId }, 'scheduled work failed');
    }
  }
  if (failures > 0) throw new Error(`Scheduled work failed in ${failures} companies`);
}
