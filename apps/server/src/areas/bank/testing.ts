import type { BodyInput, QueryInput } from '@haler/contract';
import { bankRoutes } from '@haler/contract/bank';
import { todoRoutes } from '@haler/contract/todos';
import { afterAll, beforeEach } from 'vitest';
import { startTestServer } from '../../testing';
import { openBooks } from '../../testing/books';

export const csv = (...rows: string[]) =>
  ['Datum;Částka;VS;Měna;Zpráva;ID transakce', ...rows].join('\n');

/** A server for one test file, and shorthands for a new company's bank. */
export async function startBankTests() {
  const server = await startTestServer();
  afterAll(() => server.close());
  beforeEach(() => server.travel('2027-03-10'));

  async function open(options: Parameters<typeof server.owner>[0] = {}, customer = {}) {
    const owner = await server.owner(options);
    const books = await openBooks(owner, customer);
    const files = (text: string) => [{ name: 'statement.csv', bytes: text }];
    const at = ({ id }: { id: string }) => ({ params: { transactionId: id } });
    return {
      ...books,
      owner,
      files,
      at,
      upload: (text: string, body: BodyInput<typeof bankRoutes.upload> = {}) =>
        owner.call(bankRoutes.upload, { files: files(text), body }),
      list: async (query: QueryInput<typeof bankRoutes.transactions> = {}) =>
        (await owner.call(bankRoutes.transactions, { query })).items,
      state: async (document: { id: string }) => (await books.get(document)).state,
      todos: async () =>
        (await owner.call(todoRoutes.list)).items
          .filter(one => one.id.startsWith('bank'))
          .map(one => one.title),
    };
  }

  return { server, open };
}
