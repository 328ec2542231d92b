import type { Role, UiLanguage } from '@haler/core';
import { index, pgTable, text, unique } from 'drizzle-orm/pg-core';
import { companyId, userId } from '../../platform/access/tables';
import { companyRows, id, instant } from '../../platform/database/columns';

/** It holds no secret: only a user signed in with its address can see or accept it. */
export const invitations = pgTable(
  'invitations',
  {
    id: id(),
    companyId: companyId(),
    invitedBy: userId(),
    email: text().notNull(),
    role: text().$type<Role>().notNull(),
    language: text().$type<UiLanguage>().notNull(),
    expiresAt: instant().notNull(),
  },
  table => [unique().on(table.companyId, table.email), index().on(table.email), companyRows()],
);
export type Invitation = typeof invitations.$inferSelect;
