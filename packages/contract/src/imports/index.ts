import { DATE_ORDERS, SHEET_FIELDS, SHEET_KINDS } from '@haler/core/sheets';
import * as z from 'zod';
import { day, id, page, pageQuery, total, version } from '../fields';
import { COMPANY, route } from '../route';

export const MAX_IMPORT_MEGABYTES = 50;
export const MAX_IMPORT_FILES = 200;
export const MAX_IMPORT_RECORDS = 50_000;

const sheetMapping = z.object({
  kind: z.enum(SHEET_KINDS),
  columns: z.partialRecord(z.enum(SHEET_FIELDS), z.int().min(0).max(1000)),
});

/** A final invoice's total is the `whole` price, or only the `rest` after its advances. */
export const FINAL_TOTALS = ['whole', 'rest'] as const;

export const importChoices = z.object({
  /** By each sheet's `key`. */
  mappings: z.record(z.string().regex(/^\w{16}$/), sheetMapping).default({}),
  dateOrder: z.enum(DATE_ORDERS).nullable().default(null),
  finalTotals: z.enum(FINAL_TOTALS).nullable().default(null),
  /** Takes files that name another company as their owner. */
  anyCompany: z.boolean().default(false),
  /** Takes as paid whatever comes from a file that has no paid state. */
  assumePaid: z.boolean().default(false),
  /** By each question's `key`: the number of the invoice that deducts the advance, or null for none. */
  advances: z.record(z.string().max(100), z.string().max(100).nullable()).default({}),
});
export type ImportChoices = z.output<typeof importChoices>;

const importSheet = sheetMapping.extend({
  key: z.string(),
  file: z.string(),
  headers: z.array(z.object({ name: z.string(), example: z.string() })),
});
export type ImportSheet = z.infer<typeof importSheet>;

/** `known` is in the books already, or earlier in the same import. */
const RECORD_STATES = ['new', 'bad', 'known', 'imported'] as const;
export type RecordState = (typeof RECORD_STATES)[number];

const importRecord = z.object({
  /** Its position in the import. */
  id: z.string(),
  file: z.string(),
  /** A sheet's row, or the record's position in an XML file. */
  line: z.int().nullable(),
  state: z.enum(RECORD_STATES),
  kind: z.enum(SHEET_KINDS).nullable(),
  number: z.string().nullable(),
  name: z.string().nullable(),
  date: day.nullable(),
  total: total.nullable(),
  currency: z.string().nullable(),
  /** Why it is bad, or what to check in it, in the user's language. */
  remark: z.string().nullable(),
});
export type ImportRecord = z.infer<typeof importRecord>;

/** A paid advance that one of `invoices` may deduct, where the files do not tell. */
const advanceQuestion = z.object({
  key: z.string(),
  number: z.string(),
  name: z.string().nullable(),
  date: day,
  amount: total,
  currency: z.string(),
  invoices: z.array(z.object({ number: z.string(), date: day, total })),
  isAnswered: z.boolean(),
});
export type AdvanceQuestion = z.infer<typeof advanceQuestion>;

export const importQuestions = z.object({
  advances: z.array(advanceQuestion).default([]),
  finalTotals: z.boolean().default(false),
  dateOrder: z.boolean(),
  anyCompany: z.boolean(),
  assumePaid: z.boolean(),
});
export type ImportQuestions = z.infer<typeof importQuestions>;

const dataImport = z.object({
  id,
  version,
  state: z.enum(['reading', 'preview', 'running', 'done', 'failed']),
  fileNames: z.array(z.string()),
  choices: importChoices,
  /** The choices that these files call for. An open `dateOrder`, `finalTotals` or advance must be answered before it starts. */
  questions: importQuestions,
  sheets: z.array(importSheet),
  counts: z.record(z.enum(RECORD_STATES), z.int()),
  /** What is or will be imported, by kind. */
  kinds: z.record(z.enum(SHEET_KINDS), z.int()),
  /** New records that carry a remark. */
  toCheck: z.int(),
  /** Once documents are imported, the number that the next invoice will get. */
  nextNumber: z.string().nullable(),
});
export type DataImport = z.infer<typeof dataImport>;

const IMPORTS = `${COMPANY}/imports` as const;
const IMPORT = `${IMPORTS}/:importId` as const;

export const importRoutes = {
  list: route({
    method: 'GET',
    path: IMPORTS,
    summary: 'The imports of the last day, newest first',
    access: 'write',
    response: z.object({
      items: z.array(dataImport.pick({ id: true, state: true, fileNames: true })),
    }),
  }),
  upload: route({
    method: 'POST',
    path: IMPORTS,
    summary: 'Read another program’s files into a preview; the books do not change',
    access: 'write',
    upload: { maxBytes: MAX_IMPORT_MEGABYTES * 2 ** 20, maxFiles: MAX_IMPORT_FILES },
    response: dataImport,
  }),
  get: route({
    method: 'GET',
    path: IMPORT,
    summary: 'An import’s preview or progress',
    access: 'write',
    response: dataImport,
  }),
  records: route({
    method: 'GET',
    path: `${IMPORT}/records`,
    summary: 'An import’s records in one state, in file order',
    access: 'write',
    query: pageQuery.extend({ state: z.enum([...RECORD_STATES, 'toCheck']) }),
    response: page(importRecord),
  }),
  choose: route({
    method: 'PUT',
    path: `${IMPORT}/choices`,
    summary: 'Change the column mapping or answer a question, and read the files again',
    access: 'write',
    body: importChoices,
    response: dataImport,
  }),
  start: route({
    method: 'POST',
    path: `${IMPORT}/start`,
    summary: 'Import the new records of the preview that was seen',
    access: 'write',
    body: z.object({ version }),
    response: dataImport,
  }),
  discard: route({
    method: 'DELETE',
    path: IMPORT,
    summary: 'Drop a preview, or stop an import where it is',
    access: 'write',
    response: 'none',
  }),
};
