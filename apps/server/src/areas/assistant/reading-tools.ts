import { id, requiredText, text } from '@haler/contract';
import { documentFilter } from '@haler/contract/documents';
import * as z from 'zod';
import { listCustomers } from '../customers';
import { getDocument, listDocuments, summarizeDocuments } from '../documents';
import { searchRegister } from '../register';
import { listTodos } from '../todos';
import { describeCustomer, describeDocument, describeRow, describeSums } from './describe';
import { defineTool } from './tool';

const annotations = { readOnlyHint: true, openWorldHint: false };
const cursor = z.string().max(600).optional().describe('nextCursor of the page before');

export const READING_TOOLS = [
  defineTool({
    name: 'find_customers',
    title: 'Find customers',
    description: 'Searches the saved customers by name, IČO or e-mail.',
    input: z.object({ search: text(100).optional(), cursor }),
    annotations,
    async run(scope, input) {
      const { items, nextCursor } = await listCustomers(scope, { ...input, limit: 30 });
      return { customers: items.map(describeCustomer), nextCursor };
    },
  }),
  defineTool({
    name: 'look_up_register',
    title: 'Look up the business register',
    description:
      'Searches the Czech business register by name or IČO, or VIES by an EU VAT number. It saves nothing.',
    input: z.object({ query: requiredText(200) }),
    annotations: { ...annotations, openWorldHint: true },
    run: (scope, { query }) => searchRegister(scope, query),
  }),
  defineTool({
    name: 'list_documents',
    title: 'List documents',
    description:
      'Lists invoices and other documents, newest first. `q` searches names, numbers and lines; `from` and `to` are issue dates.',
    input: documentFilter.extend({ cursor }),
    annotations,
    async run(scope, input) {
      const { items, nextCursor } = await listDocuments(scope, input);
      return { documents: items.map(describeRow), nextCursor };
    },
  }),
  defineTool({
    name: 'get_document',
    title: 'Read a document',
    description: 'Gives one draft or issued document with its lines and payments.',
    input: z.object({ documentId: id }),
    annotations,
    run: async (scope, { documentId }) => describeDocument(await getDocument(scope, documentId)),
  }),
  defineTool({
    name: 'get_unpaid_totals',
    title: 'Unpaid totals',
    description:
      'What all customers, or one, still owe in each currency. `unpaid` includes `overdue`.',
    input: z.object({ customerId: id.optional() }),
    annotations,
    async run(scope, input) {
      const { unpaid, overdue } = await summarizeDocuments(scope, input);
      return { unpaid: describeSums(unpaid), overdue: describeSums(overdue) };
    },
  }),
  defineTool({
    name: 'list_deadlines',
    title: 'Deadlines',
    description:
      'Tax and data box deadlines and whatever else needs doing, most pressing first. It is not tax advice.',
    input: z.object({}),
    annotations,
    run: async scope => ({
      today: scope.today(),
      items: (await listTodos(scope)).map(({ title, reason, dueDate, urgency }) => ({
        title,
        reason,
        dueDate,
        urgency,
      })),
    }),
  }),
];
