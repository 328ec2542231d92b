import * as z from 'zod';
import { day } from '../fields';
import { COMPANY, route } from '../route';

export const CSV_EXPORTS = ['documents', 'expenses', 'customers'] as const;
export type CsvExport = (typeof CSV_EXPORTS)[number];

/** `bundle` is one ZIP with all the others, the CSV files, the PDFs and the receipts. */
export const ACCOUNTING_EXPORTS = ['bundle', 'isdoc', 'pohoda', 'money'] as const;
export type AccountingExport = (typeof ACCOUNTING_EXPORTS)[number];

/** By taxable date where there is one, but a CSV of documents by issue date; both days are included. */
const period = z.object({ from: day.default('1900-01-01'), to: day.default('2199-12-31') });

export const exportRoutes = {
  csv: route({
    method: 'GET',
    path: `${COMPANY}/exports/csv`,
    summary: 'A period’s documents or expenses, or all customers, for a spreadsheet',
    access: 'read',
    query: period.extend({ of: z.enum(CSV_EXPORTS) }),
    response: 'file',
  }),
  accounting: route({
    method: 'GET',
    path: `${COMPANY}/exports/accounting`,
    summary: 'A period for an accounting program',
    access: 'read',
    feature: 'accountingExports',
    query: period.extend({ format: z.enum(ACCOUNTING_EXPORTS) }),
    response: 'file',
  }),
  everything: route({
    method: 'GET',
    path: `${COMPANY}/exports/everything`,
    summary: 'All of the company’s data and files as one ZIP, without secrets',
    access: 'manage',
    response: 'file',
  }),
};
