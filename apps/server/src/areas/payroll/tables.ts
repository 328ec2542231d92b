import type { EmployeeFields } from '@haler/contract/payroll';
import type { Payslip } from '@haler/core/payroll';
import { sql } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { companyId } from '../../platform/access/tables';
import { companyRows, day, id, version } from '../../platform/database/columns';

export const employees = pgTable(
  'employees',
  {
    id: id(),
    companyId: companyId(),
    version: version(),
    fields: jsonb().$type<EmployeeFields>().notNull(),
  },
  table => [index().on(table.companyId), companyRows()],
);

export const payrollRuns = pgTable(
  'payroll_runs',
  {
    id: id(),
    companyId: companyId(),
    month: text().notNull(),
    slips: jsonb().$type<Payslip[]>().notNull(),
    wagesPaidOn: day(),
    leviesPaidOn: day(),
    /** A cancelled run is kept, so that the books can reverse it. */
    cancelled: boolean().notNull().default(false),
  },
  table => [
    uniqueIndex()
      .on(table.companyId, table.month)
      .where(sql`not cancelled`),
    companyRows(),
  ],
);
export type StoredRun = typeof payrollRuns.$inferSelect;
