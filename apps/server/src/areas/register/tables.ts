import type { RegisterWarning, WatchedDetails } from '@haler/contract/register';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { companyId } from '../../platform/access/tables';
import { companyRows, instant } from '../../platform/database/columns';
import { customers } from '../customers/tables';
import { documentId } from '../documents/tables';

/** The registers' last answers, shared by all companies. An unknown outcome is never stored. */
export const registerAnswers = pgTable('register_answers', {
  key: text().primaryKey(),
  /** Null for "not found". */
  value: jsonb(),
  checkedAt: instant().notNull(),
}).enableRLS();

export interface StoredChange {
  saved: WatchedDetails;
  registered: WatchedDetails;
  foundAt: string;
}

/** What the watch last found about a customer, or about the company itself. */
export const registerChecks = pgTable(
  'register_checks',
  {
    /** The customer's id or the company's. */
    partyId: uuid().primaryKey(),
    companyId: companyId(),
    customerId: uuid().references(() => customers.id, { onDelete: 'cascade' }),
    /** The findings hold only while the party still has this version. */
    partyVersion: integer().notNull(),
    nextCheckAt: instant().notNull(),
    warnings: jsonb().$type<RegisterWarning[]>().notNull(),
    /** Another for every different change, so that a tap applies just what was shown. */
    changeId: uuid(),
    change: jsonb().$type<StoredChange>(),
    /** What the register said when the user chose to keep their own. */
    dismissed: jsonb().$type<WatchedDetails>().notNull().default({}),
  },
  table => [
    index()
      .on(table.companyId)
      .where(sql`change_id is not null`),
    index().on(table.customerId),
    companyRows(),
  ],
);

/** The proof that a customer's VAT number was checked for a document that charges no VAT. */
export const viesProofs = pgTable(
  'vies_proofs',
  {
    documentId: documentId().primaryKey(),
    companyId: companyId(),
    vatNumber: text().notNull(),
    requester: text(),
    /** These three are null until VIES answers. */
    valid: boolean(),
    consultationNumber: text(),
    checkedAt: instant(),
  },
  table => [
    index()
      .on(table.companyId)
      .where(sql`valid = false`),
    companyRows(),
  ],
);
