import type { NewCustomer } from '@haler/contract/customers';
import { afterAll, afterEach, beforeEach, expect } from 'vitest';
import { on, type Scope } from '../../platform';
import { startTestServer } from '../../testing';
import { openBooks } from '../../testing/books';
import { documentPaid } from './events';
import { verifyDocuments } from './verify';

/** A server for one test file. Whatever a test does, the books that it opened must still add up. */
export async function startDocumentTests() {
  const server = await startTestServer();
  afterAll(() => server.close());
  beforeEach(() => server.travel('2027-01-06'));

  const paid: { id: string; cause: string }[] = [];
  const listener = on(
    documentPaid,
    (_, { document, cause }) => void paid.push({ id: document.id, cause }),
  );
  server.platform.areas = [...server.platform.areas, { listeners: [listener] }];

  const opened: Scope[] = [];
  afterEach(async () => {
    for (const scope of opened.splice(0)) expect(await verifyDocuments(scope)).toEqual([]);
  });

  return {
    server,
    opened,
    causesOf: ({ id }: { id: string }) => paid.filter(one => one.id === id).map(one => one.cause),
    start: async (
      company: Parameters<typeof server.owner>[0] = {},
      customer: Partial<NewCustomer> = {},
    ) => {
      const owner = await server.owner(company);
      opened.push(await owner.scope());
      return { owner, ...(await openBooks(owner, customer)) };
    },
  };
}

export const line = (unitPrice: number, more = {}) => ({ text: 'Work', unitPrice, ...more });
export const net = (...lines: object[]) => ({ priceMode: 'net', lines });
export const codes = (document: { review: { problems: { code: string }[] } }) =>
  document.review.problems.map(problem => problem.code);
export const YEAR = { from: '2027-01-01', to: '2027-12-31' };

export async function all<Row>(batches: AsyncIterable<Row[]>) {
  const rows: Row[] = [];
  for await (const batch of batches) rows.push(...batch);
  return rows;
}
