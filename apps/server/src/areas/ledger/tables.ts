import type { EntryKind, EntryLine, Posting } from '@haler/core/ledger';
import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { companyId } from '../../platform/access/tables';
import { companyRows, day, id, instant } from '../../platform/database/columns';

export const ledgerBooks = pgTable(
  'ledger_books',
  {
    companyId: companyId().primaryKey(),
    closedThrough: day(),
    lastNumber: integer().notNull().default(0),
  },
  () => [companyRows()],
);
export type Books = typeof ledgerBooks.$inferSelect;

/** Only the accounts that differ from the standard chart. */
export const ledgerAccounts = pgTable(
  'ledger_accounts',
  {
    companyId: companyId(),
    code: text().notNull(),
    czechName: text().notNull(),
    name: text().notNull(),
  },
  table => [primaryKey({ columns: [table.companyId, table.code] }), companyRows()],
);

/** migrations/guards/ledger.sql keeps a row from being changed or deleted. */
export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    id: id(),
    companyId: companyId(),
    number: integer().notNull(),
    kind: text().$type<EntryKind>().notNull(),
    date: day().notNull(),
    text: text().notNull(),
    lines: jsonb().$type<EntryLine[]>().notNull(),
    /** Null for an entry made by hand. */
    sourceId: uuid(),
    reverses: integer(),
    postedAt: instant().notNull(),
  },
  table => [
    uniqueIndex().on(table.companyId, table.number),
    index().on(table.companyId, table.date, table.number),
    uniqueIndex()
      .on(table.companyId, table.reverses)
      .where(sql`reverses is not null`),
    companyRows(),
  ],
);
export type StoredEntry = typeof ledgerEntries.$inferSelect;

export interface Posted {
  posting: Posting;
  number: number;
  /** Later than the posting's own date if that was closed. */
  date: string;
}

/** What stands in the books for a document, expense, payroll run or stock movement. */
export const ledgerSources = pgTable(
  'ledger_sources',
  {
    companyId: companyId(),
    kind: text().notNull(),
    sourceId: uuid().notNull(),
    /** The source's state when it was posted; another one means that it has changed. */
    stamp: text().notNull(),
    posted: jsonb().$type<Posted[]>().notNull(),
  },
  table => [primaryKey({ columns: [table.companyId, table.kind, table.sourceId] }), companyRows()],
);
