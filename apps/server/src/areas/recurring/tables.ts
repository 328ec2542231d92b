import type { DraftContent } from '@haler/contract/documents';
import type { ErrorCode } from '@haler/contract';
import type { RecurringMode } from '@haler/contract/recurring';
import type { Interval } from '@haler/core/recurring';
import { boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { companyId } from '../../platform/access/tables';
import { companyRows, day, id, version } from '../../platform/database/columns';
import { documentId, documents } from '../documents/tables';

export const recurringRules = pgTable(
  'recurring_rules',
  {
    id: id(),
    companyId: companyId(),
    templateDocId: uuid().references(() => documents.id, { onDelete: 'set null' }),
    content: jsonb().$type<DraftContent>().notNull(),
    interval: text().$type<Interval>().notNull(),
    nextDate: day().notNull(),
    /** The day of the month that was chosen, which a short month does not change. */
    anchor: integer().notNull(),
    endDate: day(),
    mode: text().$type<RecurringMode>().notNull(),
    active: boolean().notNull(),
    version: version(),
  },
  table => [index().on(table.companyId), index().on(table.nextDate), companyRows()],
);

/** Documents that a rule made and that wait for the user, or for the job that sends them. */
export const recurringRuns = pgTable(
  'recurring_runs',
  {
    documentId: documentId().primaryKey(),
    companyId: companyId(),
    mode: text().$type<RecurringMode>().notNull(),
    /** Why it could not be issued or sent. */
    problem: jsonb().$type<{ code: ErrorCode; values: Record<string, string | number> }>(),
  },
  table => [index().on(table.companyId), companyRows()],
);

export type StoredRule = typeof recurringRules.$inferSelect;
