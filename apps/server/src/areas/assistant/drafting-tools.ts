import { currency, day, decimal, email, id, requiredText, text, version } from '@haler/contract';
import { MAX_DUE_DAYS, MAX_LINES } from '@haler/contract/documents';
import { DOCUMENT_LANGUAGES, decimalToMinor, minorToDecimal } from '@haler/core';
import * as z from 'zod';
import { AppError, requirePermission, requireVersion } from '../../platform';
import { sendDocument } from '../delivery';
import { createDraft, getDocument, issueDocument } from '../documents';
import { saveCustomerFromRegister } from '../register';
import { draftFromSentence } from '../sentences';
import { describeCustomer, describeDocument, describeRow } from './describe';
import { defineTool } from './tool';

const amount = z.string().regex(/^-?\d{1,10}(\.\d{1,2})?$/);

const line = z.strictObject({
  text: requiredText(4000),
  qty: decimal.optional().describe('A decimal string; "1" if left out'),
  unit: text(20).optional(),
  unitPrice: amount.describe('Such as "12400" or "99.50"'),
  vatRate: z
    .literal([0, 12, 21])
    .optional()
    .describe('21 if left out; ignored where no VAT is charged'),
});

const DRAFTS = { readOnlyHint: false, destructiveHint: false, openWorldHint: false };
/** Clients ask the user before they call a tool that is marked destructive. */
const FOR_GOOD = { readOnlyHint: false, destructiveHint: true, idempotentHint: true };

export const DRAFTING_TOOLS = [
  defineTool({
    name: 'prepare_draft',
    title: 'Prepare a draft',
    description:
      'Saves a draft, which has no number and is not issued. VAT, dates and the account follow the company’s settings.',
    // Strict, so that a field that a model made up is refused and not dropped from an invoice.
    input: z.strictObject({
      type: z.enum(['invoice', 'advance', 'quote', 'cashReceipt']).default('invoice'),
      customerId: id.optional().describe('From find_customers'),
      registerNumber: text(20)
        .optional()
        .describe(
          'In place of customerId: an IČO or EU VAT number, whose holder is saved as a customer',
        ),
      lines: z.array(line).min(1).max(MAX_LINES),
      pricesIncludeVat: z.boolean().optional().describe('The company’s own setting if left out'),
      currency: currency.optional(),
      taxableDate: day.optional(),
      dueDate: day.optional(),
      dueDays: z.int().min(0).max(MAX_DUE_DAYS).optional(),
      language: z.enum(DOCUMENT_LANGUAGES).optional(),
      orderNumber: text(60).optional(),
      note: text(2000).optional(),
    }),
    annotations: DRAFTS,
    async run(scope, { registerNumber, customerId, pricesIncludeVat, lines, ...fields }) {
      const draft = await createDraft(scope, {
        ...fields,
        customerId:
          customerId ??
          (registerNumber ? (await saveCustomerFromRegister(scope, registerNumber)).id : null),
        priceMode: pricesIncludeVat === undefined ? null : pricesIncludeVat ? 'gross' : 'net',
        lines: lines.map(one => ({ ...one, unitPrice: decimalToMinor(one.unitPrice) })),
      });
      return describeDocument(await getDocument(scope, draft.id));
    },
  }),
  defineTool({
    name: 'prepare_draft_from_sentence',
    title: 'Prepare a draft from a sentence',
    description:
      'Saves a draft from a request such as "Invoice Nord Corp CZK 12,400 for translation, due in 14 days", in English, Czech, Ukrainian or Russian.',
    input: z.object({ text: requiredText(2000) }),
    annotations: DRAFTS,
    async run(scope, input) {
      const { candidates, registerMatches, ...draft } = await draftFromSentence(scope, input);
      return {
        ...describeDocument(draft),
        possibleCustomers: candidates.map(describeCustomer),
        registerMatches,
      };
    },
  }),
  defineTool({
    name: 'issue_document',
    title: 'Issue a draft',
    description:
      'Gives a draft its number for good. Call it only after the user has seen the draft and agreed. It sends nothing.',
    input: z.object({
      documentId: id,
      version: version.describe('The version of the draft that the user saw'),
      total: amount.describe('The total of the draft that the user saw'),
    }),
    annotations: { ...FOR_GOOD, openWorldHint: false },
    async run(scope, { documentId, version, total }) {
      requirePermission(scope, 'write');
      const draft = await getDocument(scope, documentId);
      if (draft.number === null) requireVersion(draft, version);
      if (decimalToMinor(total) !== draft.totalGross) {
        throw new AppError('assistant_total_differs', {
          total: `${minorToDecimal(draft.totalGross)} ${draft.currency}`,
        });
      }
      return describeRow(await issueDocument(scope, documentId, { version }));
    },
  }),
  defineTool({
    name: 'send_document',
    title: 'E-mail a document',
    description:
      'Queues an issued document’s PDF for the customer’s saved address, or for `to`. Call it only after the user has agreed to the recipients.',
    input: z.object({ documentId: id, to: z.array(email).min(1).max(10).optional() }),
    annotations: { ...FOR_GOOD, openWorldHint: true },
    run: (scope, { documentId, to }) => sendDocument(scope, documentId, { to }),
  }),
];
