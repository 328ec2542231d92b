import { jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { day, instant } from '../../platform/database/columns';

export const rateLists = pgTable('rate_lists', {
  /** The working day or the month that was asked for. */
  key: text().primaryKey(),
  validFor: day().notNull(),
  rates: jsonb().$type<Record<string, string>>().notNull(),
  fetchedAt: instant().notNull(),
}).enableRLS();
