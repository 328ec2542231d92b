import { TAX_EVENT_KINDS, TAX_FORMS, TAX_PERIOD } from '@haler/core/taxes';
import * as z from 'zod';
import { dispatch } from '../data-box';
import { day, id, page, pageQuery, total } from '../fields';
import { COMPANY, route } from '../route';
import { yearProfile } from './profile';

export * from './profile';

const year = z.object({ year: z.coerce.number<number>().int().min(2001).max(2098) });
const period = z.string().regex(TAX_PERIOD, 'invalid_date');
const formKey = z.object({ form: z.enum(TAX_FORMS), period });
export type FormKey = z.infer<typeof formKey>;

/** Texts in these answers are in the user's language. A `blocking` note stops the XML and filing. */
const note = z.object({
  text: z.string(),
  tone: z.enum(['info', 'warning', 'blocking']),
  link: z.string().nullable(),
});
export type TaxNote = z.infer<typeof note>;

const taxEvent = z.object({
  kind: z.enum(TAX_EVENT_KINDS),
  period,
  title: z.string(),
  dueDate: day,
  /** `past` fell due before the company came here, so we do not know. */
  state: z.enum(['upcoming', 'overdue', 'done', 'past']),
  /** Negative comes back. Null where nothing is paid, or it is not known. */
  amount: total.nullable(),
  provisional: z.boolean(),
  payment: z
    .object({ payee: z.string(), iban: z.string(), symbol: z.string(), qr: z.string().nullable() })
    .nullable(),
  form: z.enum(TAX_FORMS).nullable(),
});
export type TaxEvent = z.infer<typeof taxEvent>;

const flatStatus = z.object({
  band: z.int(),
  monthly: total,
  provisional: z.boolean(),
  income: total,
  limit: total,
  eligible: z.boolean(),
});

const taxYear = z.object({
  notes: z.array(note),
  flat: flatStatus.nullable(),
  /** Those that fall due in the year. */
  events: z.array(taxEvent),
  /** The annual forms of this year and the last, and every form that has changed since its filing. */
  forms: z.array(formKey.extend({ title: z.string(), changed: z.boolean() })),
});
export type TaxYear = z.infer<typeof taxYear>;

export const FILING_KINDS = ['regular', 'corrective', 'supplementary'] as const;
export type FilingKind = (typeof FILING_KINDS)[number];

const formLine = z.object({
  key: z.string(),
  label: z.string(),
  /** How the figure came about. */
  how: z.string().nullable(),
  amount: total,
  vat: total.nullable(),
  /** Whether `sources` lists documents for it. */
  traced: z.boolean(),
});
export type FormLine = z.infer<typeof formLine>;

const taxForm = formKey.extend({
  title: z.string(),
  deadline: day,
  lines: z.array(formLine),
  /** Positive is to pay. */
  balance: total.nullable(),
  notes: z.array(note),
  recipient: z.object({ name: z.string(), box: z.string() }).nullable(),
  hasXml: z.boolean(),
  canFile: z.boolean(),
  canMarkFiled: z.boolean(),
  /** What the next filing would be. */
  kind: z.enum(FILING_KINDS),
  changed: z.boolean(),
  /** Names exactly what was reviewed. */
  fingerprint: z.string(),
  filings: z.array(
    z.object({
      id,
      kind: z.enum(FILING_KINDS),
      date: day,
      fileId: id.nullable(),
      dispatch: dispatch.nullable(),
    }),
  ),
});
export type TaxFormView = z.infer<typeof taxForm>;

const source = z.object({
  id: z.string(),
  link: z.string(),
  date: day,
  title: z.string(),
  amount: total,
  vat: total.nullable(),
});
export type FigureSource = Omit<z.infer<typeof source>, 'id'>;

const TAXES = `${COMPANY}/taxes` as const;
const reviewed = formKey.extend({ fingerprint: z.string().max(64) });
const format = z.enum(['pdf', 'xml']);

export const taxRoutes = {
  year: route({
    method: 'GET',
    path: `${TAXES}/year`,
    summary: 'A year’s calendar, flat-rate status and annual forms',
    access: 'read',
    query: year,
    response: taxYear,
  }),
  profile: route({
    method: 'GET',
    path: `${TAXES}/profile`,
    summary: 'A year’s tax profile',
    access: 'read',
    query: year,
    response: yearProfile,
  }),
  saveProfile: route({
    method: 'PUT',
    path: `${TAXES}/profile`,
    summary: 'Save a year’s tax profile',
    access: 'write',
    body: yearProfile.extend(year.shape),
    response: yearProfile,
  }),
  mark: route({
    method: 'PUT',
    path: `${TAXES}/marks`,
    summary:
      'Mark a calendar entry as done, which records its form as filed, or take the mark back',
    access: 'write',
    body: z.object({ kind: z.enum(TAX_EVENT_KINDS), period, done: z.boolean() }),
    response: 'none',
  }),
  form: route({
    method: 'GET',
    path: `${TAXES}/form`,
    summary: 'A form filled from the books, with its filings',
    access: 'read',
    query: formKey,
    response: taxForm,
  }),
  sources: route({
    method: 'GET',
    path: `${TAXES}/form/sources`,
    summary: 'The documents behind one figure',
    access: 'read',
    query: pageQuery.extend({ ...formKey.shape, line: z.string().max(40) }),
    response: page(source),
  }),
  download: route({
    method: 'GET',
    path: `${TAXES}/form/file`,
    summary: 'A form as a readable PDF or the official XML',
    access: 'read',
    query: formKey.extend({ format }),
    response: 'file',
  }),
  file: route({
    method: 'POST',
    path: `${TAXES}/filings`,
    summary: 'Send a reviewed form through the data box, once',
    access: 'manage',
    feature: 'filing',
    /** Only a health insurer can be sent the PDF. */
    body: reviewed.extend({ format: format.default('xml') }),
    response: taxForm,
  }),
  markFiled: route({
    method: 'POST',
    path: `${TAXES}/own-filings`,
    summary: 'Record that a form was filed some other way',
    access: 'write',
    body: reviewed,
    response: taxForm,
  }),
  forgetFiling: route({
    method: 'DELETE',
    path: `${TAXES}/own-filings/:filingId`,
    summary: 'Take back such a record',
    access: 'write',
    response: 'none',
  }),
};
