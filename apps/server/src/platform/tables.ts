import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from './database/columns';

export const rateWindows = pgTable('rate_windows', {
  key: text().primaryKey(),
  count: integer().notNull(),
  endsAt: instant().notNull(),
}).enableRLS();

/** The last time slot for which each scheduled job was queued. */
export const scheduledRuns = pgTable('scheduled_runs', {
  name: text().primaryKey(),
  slot: text().notNull(),
}).enableRLS();
