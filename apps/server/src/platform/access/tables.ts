import type { Plan, Role, UiLanguage } from '@haler/core';
import { bigint, index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { companyRows, createdAt, id, instant } from '../database/columns';

// `enableRLS` with no policy hides a table from company transactions altogether.

export const users = pgTable('users', {
  id: id(),
  email: text().notNull().unique(),
  name: text(),
  uiLanguage: text().$type<UiLanguage>().notNull().default('en'),
  /** The issuer and its subject, once the user has signed in. */
  authSubject: text().unique(),
  /** Null, or past its end, means the server's default plan. */
  plan: text().$type<Plan>(),
  planEndsAt: instant(),
  createdAt: createdAt(),
}).enableRLS();

export const userId = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const sessions = pgTable(
  'sessions',
  {
    id: id(),
    userId: userId(),
    tokenHash: text().notNull().unique(),
    deviceName: text().notNull(),
    createdAt: createdAt(),
    lastUsedAt: instant().notNull(),
  },
  table => [index().on(table.userId)],
).enableRLS();

export const companies = pgTable(
  'companies',
  {
    id: id(),
    name: text().notNull(),
    /** Whose subscription sets the plan. */
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: createdAt(),
  },
  table => [index().on(table.ownerId), companyRows('id')],
);

/** Every business table has this column, and `companyRows()` among its indexes. */
export const companyId = () =>
  uuid()
    .notNull()
    .references(() => companies.id, { onDelete: 'cascade' });

export const members = pgTable(
  'members',
  {
    companyId: companyId(),
    userId: userId(),
    role: text().$type<Role>().notNull(),
    createdAt: createdAt(),
  },
  table => [
    primaryKey({ columns: [table.companyId, table.userId] }),
    index().on(table.userId),
    companyRows(),
  ],
);

export const auditLog = pgTable(
  'audit_log',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedByDefaultAsIdentity(),
    /** Null for a change to a user's own access. */
    companyId: uuid().references(() => companies.id, { onDelete: 'cascade' }),
    userId: uuid(),
    via: text().notNull(),
    action: text().notNull(),
    subjectId: text(),
    details: jsonb().$type<Record<string, unknown>>(),
    at: instant().notNull(),
  },
  table => [index().on(table.companyId, table.subjectId), companyRows()],
);
