import type { StoreName } from '@haler/contract/plans';
import type { Plan } from '@haler/core';
import { boolean, index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { userId } from '../../platform/access/tables';
import { day, instant } from '../../platform/database/columns';

/** Every claim to a plan. The best one that still runs is copied to the user's row. */
export const subscriptions = pgTable(
  'subscriptions',
  {
    source: text().$type<StoreName | 'operator'>().notNull(),
    /** The store's name for it, which is worth nothing without our key to that store. */
    reference: text().notNull(),
    userId: userId(),
    plan: text().$type<Plan>().notNull(),
    /** Null never ends. */
    endsAt: instant(),
    renews: boolean().notNull().default(false),
  },
  table => [primaryKey({ columns: [table.source, table.reference] }), index().on(table.userId)],
).enableRLS();
export type Subscription = typeof subscriptions.$inferSelect;

/** The plan that a user last lost, until they move up again. */
export const planLapses = pgTable('plan_lapses', {
  userId: userId().primaryKey(),
  plan: text().$type<Plan>().notNull(),
  endedOn: day().notNull(),
}).enableRLS();
