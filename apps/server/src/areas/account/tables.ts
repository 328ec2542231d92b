import { integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/database/columns';

/** The built-in provider's short-lived state: sign-ins in progress, grants and codes. */
export const providerRecords = pgTable('provider_records', {
  key: text().primaryKey(),
  payload: jsonb().$type<Record<string, unknown>>().notNull(),
  expiresAt: instant().notNull(),
}).enableRLS();

export const signInCodes = pgTable('sign_in_codes', {
  /** The sign-in in progress: a code works only in the browser that asked for it. */
  attempt: text().primaryKey(),
  email: text().notNull(),
  codeHash: text().notNull(),
  tries: integer().notNull(),
  expiresAt: instant().notNull(),
}).enableRLS();
