import { PRICE_MODES } from '@haler/core/documents';
import * as z from 'zod';
import { id, page, pageQuery, requiredText, text, total, version } from '../fields';
import { COMPANY, route } from '../route';
import {
  documentDetail,
  documentFilter,
  documentRow,
  documentScope,
  documentSummary,
  draftPreview,
  newPayment,
} from './document';
import { draftContent, draftUpdate, newDraft } from './draft';
import { series, seriesUpdate } from './series';

export * from './compose';
export * from './document';
export * from './draft';
export * from './problem-texts';
export * from './reuse';
export * from './series';
export * from './treatment-texts';
export * from './type-names';

const DOCUMENTS = `${COMPANY}/documents` as const;
const DOCUMENT = `${DOCUMENTS}/:documentId` as const;

/** The id of the draft to make, so that the call can be repeated. */
const newId = z.object({ id: id.optional() });

const lineSuggestion = z.object({
  text: z.string(),
  unit: z.string().nullable(),
  unitPrice: total,
  vatRate: z.int(),
  currency: z.string(),
  priceMode: z.enum(PRICE_MODES),
});
export type LineSuggestion = z.infer<typeof lineSuggestion>;

export const documentRoutes = {
  list: route({
    method: 'GET',
    path: DOCUMENTS,
    summary: 'List and search documents, newest first',
    access: 'read',
    query: documentFilter.extend(pageQuery.shape),
    response: page(documentRow),
  }),
  summary: route({
    method: 'GET',
    path: `${DOCUMENTS}/summary`,
    summary: 'Invoiced, paid, unpaid and overdue sums of a period, type or customer',
    access: 'read',
    query: documentScope,
    response: documentSummary,
  }),
  suggestLines: route({
    method: 'GET',
    path: `${DOCUMENTS}/line-suggestions`,
    summary: 'Earlier lines that match what is being typed, the customer’s own first',
    access: 'read',
    query: z.object({ q: text(100).default(''), customerId: id.optional() }),
    response: z.object({ items: z.array(lineSuggestion) }),
  }),
  preview: route({
    method: 'POST',
    path: `${DOCUMENTS}/preview`,
    summary: 'Totals, VAT treatment and problems of a form, without saving it',
    access: 'write',
    body: draftContent,
    response: draftPreview,
  }),
  create: route({
    method: 'POST',
    path: DOCUMENTS,
    summary: 'Save a new draft',
    access: 'write',
    body: newDraft,
    response: documentDetail,
  }),
  get: route({
    method: 'GET',
    path: DOCUMENT,
    summary: 'One document with its payments and history',
    access: 'read',
    response: documentDetail,
  }),
  update: route({
    method: 'PUT',
    path: DOCUMENT,
    summary: 'Replace a draft’s content',
    access: 'write',
    body: draftUpdate,
    response: documentDetail,
  }),
  discard: route({
    method: 'DELETE',
    path: DOCUMENT,
    summary: 'Delete a draft',
    access: 'write',
    response: 'none',
  }),
  issue: route({
    method: 'POST',
    path: `${DOCUMENT}/issue`,
    summary:
      'Give a draft its number and freeze it; with `version`, only if it is the one reviewed',
    access: 'write',
    body: z.object({ version: version.optional() }).nullish(),
    response: documentDetail,
  }),
  pdf: route({
    method: 'GET',
    path: `${DOCUMENT}/pdf`,
    summary: 'The stored PDF, or a preview of a draft',
    access: 'read',
    response: 'file',
  }),
  duplicate: route({
    method: 'POST',
    path: `${DOCUMENT}/duplicate`,
    summary: 'Make a new draft with the same customer and lines',
    access: 'write',
    body: newId.nullish(),
    response: documentDetail,
  }),
  convert: route({
    method: 'POST',
    path: `${DOCUMENT}/convert`,
    summary: 'Draft an advance or invoice from a quote, or the final invoice from an advance',
    access: 'write',
    body: newId.extend({
      to: z.enum(['advance', 'invoice']),
      /** The share of a quote that an advance asks for. */
      percent: z.int().min(1).max(100).default(100),
    }),
    response: documentDetail,
  }),
  credit: route({
    method: 'POST',
    path: `${DOCUMENT}/credit`,
    summary: 'Draft a credit note for all that is left; edit its lines to credit a part',
    access: 'write',
    body: newId.extend({ reason: text(500).nullish() }).nullish(),
    response: documentDetail,
  }),
  correct: route({
    method: 'POST',
    path: `${DOCUMENT}/correct`,
    summary: 'Issue a full credit note, and answer with the draft of a corrected copy',
    access: 'write',
    body: newId.extend({ reason: requiredText(500) }),
    response: documentDetail,
  }),
  cancel: route({
    method: 'POST',
    path: `${DOCUMENT}/cancel`,
    summary: 'Cancel a quote or an unpaid advance invoice',
    access: 'write',
    response: documentDetail,
  }),
  markShared: route({
    method: 'POST',
    path: `${DOCUMENT}/shared`,
    summary: 'Note that the user handed the document over themselves',
    access: 'write',
    response: documentDetail,
  }),
  recordPayment: route({
    method: 'POST',
    path: `${DOCUMENT}/payments`,
    summary: 'Record a payment, a refund or a write-off',
    access: 'write',
    body: newPayment,
    response: documentDetail,
  }),
  undoPayment: route({
    method: 'DELETE',
    path: `${DOCUMENT}/payments/:paymentId`,
    summary: 'Undo a payment',
    access: 'write',
    response: documentDetail,
  }),
  listSeries: route({
    method: 'GET',
    path: `${COMPANY}/series`,
    summary: 'The number series of every document type',
    access: 'read',
    response: z.object({ items: z.array(series) }),
  }),
  saveSeries: route({
    method: 'PUT',
    path: `${COMPANY}/series/:type`,
    summary: 'Change a series’ format, yearly reset or start',
    access: 'manage',
    body: seriesUpdate,
    response: series,
  }),
};
