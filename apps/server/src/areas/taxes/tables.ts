import type { FilingKind } from '@haler/contract/taxes';
import type { EcRow, TaxEventKind, TaxForm, TaxProfile, VatLine } from '@haler/core/taxes';
import {
  boolean,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { companyId } from '../../platform/access/tables';
import { companyRows, day, id, version } from '../../platform/database/columns';
import { files } from '../../platform/files/tables';

export const taxProfiles = pgTable(
  'tax_profiles',
  {
    companyId: companyId(),
    year: integer().notNull(),
    version: version(),
    profile: jsonb().$type<TaxProfile>().notNull(),
  },
  table => [primaryKey({ columns: [table.companyId, table.year] }), companyRows()],
);

/** Calendar entries that are done; the rest of the calendar is computed. */
export const taxMarks = pgTable(
  'tax_marks',
  {
    companyId: companyId(),
    kind: text().$type<TaxEventKind>().notNull(),
    period: text().notNull(),
  },
  table => [primaryKey({ columns: [table.companyId, table.kind, table.period] }), companyRows()],
);

/** What a later correction is compared with: always the whole period, never a difference. */
export interface FiledFigures {
  digest: string;
  balance: number | null;
  vatLines?: VatLine[];
  ecRows?: EcRow[];
  incomeTax?: { tax: number; loss: number };
}

export const taxFilings = pgTable(
  'tax_filings',
  {
    id: id(),
    companyId: companyId(),
    form: text().$type<TaxForm>().notNull(),
    period: text().notNull(),
    sequence: integer().notNull(),
    kind: text().$type<FilingKind>().notNull(),
    date: day().notNull(),
    figures: jsonb().$type<FiledFigures>().notNull(),
    /** Null when the user filed some other way. */
    recipientBox: text(),
    fileId: uuid().references(() => files.id),
    /** The books no longer give these figures. Only a period's last filing has it set. */
    outdated: boolean().notNull().default(false),
  },
  table => [unique().on(table.companyId, table.form, table.period, table.sequence), companyRows()],
);
export type FilingRow = typeof taxFilings.$inferSelect;
