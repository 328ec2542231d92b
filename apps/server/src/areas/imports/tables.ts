import type { ErrorCode, ErrorValues } from '@haler/contract';
import type { CustomerFields } from '@haler/contract/customers';
import type { NewExpense } from '@haler/contract/expenses';
import type {
  DataImport,
  ImportChoices,
  ImportQuestions,
  ImportRecord,
  ImportSheet,
  RecordState,
} from '@haler/contract/imports';
import type { SheetKind } from '@haler/core/sheets';
import { index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { companyId, userId } from '../../platform/access/tables';
import { companyRows, createdAt, id, version } from '../../platform/database/columns';
import type { ImportedDocument } from '../documents';

export const imports = pgTable(
  'imports',
  {
    id: id(),
    companyId: companyId(),
    userId: userId(),
    /** Rises with each change of the choices, so that only the preview that was seen can start. */
    version: version(),
    state: text().$type<DataImport['state']>().notNull(),
    /** Temporary files. */
    files: jsonb().$type<{ id: string; name: string }[]>().notNull(),
    choices: jsonb().$type<ImportChoices>().notNull(),
    questions: jsonb().$type<ImportQuestions>().notNull(),
    sheets: jsonb().$type<ImportSheet[]>().notNull().default([]),
    createdAt: createdAt(),
  },
  table => [index().on(table.companyId, table.createdAt), companyRows()],
);
export type ImportRow = typeof imports.$inferSelect;

export type CustomerToSave = Pick<CustomerFields, 'name'> & Partial<CustomerFields>;

/** What a record will save, checked already. */
export type Planned =
  | { kind: 'documents'; document: ImportedDocument; customer: CustomerToSave | null }
  | { kind: 'expenses'; expense: NewExpense }
  | { kind: 'customers'; customer: CustomerToSave };

export interface Remark {
  code: ErrorCode;
  values?: ErrorValues;
}

export const importRecords = pgTable(
  'import_records',
  {
    companyId: companyId(),
    importId: uuid()
      .notNull()
      .references(() => imports.id, { onDelete: 'cascade' }),
    /** Credit notes come last, so that each finds its invoice. */
    position: integer().notNull(),
    state: text().$type<RecordState>().notNull(),
    kind: text().$type<SheetKind>(),
    shown: jsonb().$type<Omit<ImportRecord, 'id' | 'state' | 'kind' | 'remark'>>().notNull(),
    remark: jsonb().$type<Remark>(),
    planned: jsonb().$type<Planned>(),
  },
  table => [
    primaryKey({ columns: [table.importId, table.position] }),
    index().on(table.importId, table.state, table.position),
    companyRows(),
  ],
);
export type RecordRow = typeof importRecords.$inferSelect;
