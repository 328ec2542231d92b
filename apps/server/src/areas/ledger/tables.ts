import type { EntryKind, EntryLine, Posting } from '@haler/core/ledger';
import { sql } from 'drizzle-orm';
import {
  bigint,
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
    /** The VAT history under which all older records were queued. */
    queuedFor: text(),
    /** Until then a job is posting a long queue, and readers are refused. */
    busyUntil: instant(),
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
    index('ledger_entries_accounts_index')
      .using('gin', sql`account_keys(company_id, lines)`)
      .with({ fastupdate: false }),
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

/** Records that may need posting. Rows are only added and removed, so no writer waits for the books. */
export const ledgerChanges = pgTable(
  'ledger_changes',
  {
    companyId: companyId(),
    seq: bigint({ mode: 'number' }).notNull().generatedByDefaultAsIdentity(),
    kind: text().notNull(),
    sourceId: uuid().notNull(),
  },
  table => [primaryKey({ columns: [table.companyId, table.seq] }), companyRows()],
);
