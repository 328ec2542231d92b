import { pgTable } from 'drizzle-orm/pg-core';
import { userId } from '../../platform/access/tables';
import { day } from '../../platform/database/columns';

export const closings = pgTable('closings', {
  userId: userId().primaryKey(),
  deleteOn: day().notNull(),
}).enableRLS();
