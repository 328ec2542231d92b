import type { BodyInput, QueryInput } from '@haler/contract';
import { randomUUID } from 'node:crypto';
import { documentRoutes } from '@haler/contract/documents';
import { ledgerRoutes } from '@haler/contract/ledger';
import { payrollRoutes } from '@haler/contract/payroll';
import { stockRoutes } from '@haler/contract/stock';
import { todoRoutes } from '@haler/contract/todos';
import { afterAll, beforeEach } from 'vitest';
import { startTestServer } from '../../testing';
import { openBooks } from '../../testing/books';

export const TODAY = '2026-06-15';

type Period = QueryInput<typeof ledgerRoutes.trialBalance>;

/** A server for one test file, and shorthands for a new company with books and one stock item. */
export async function startLedgerTests() {
  const server = await startTestServer({ REQUESTS_PER_MINUTE: '1000000' });
  afterAll(() => server.close());
  beforeEach(() => server.travel(TODAY));

  async function openCompany() {
    const owner = await server.owner({ vatPayer: true });
    const item = { params: { itemId: randomUUID() } };
    await owner.call(ledgerRoutes.start);
    await owner.call(stockRoutes.save, {
      body: { id: item.params.itemId, name: 'Hrnek', code: 'H-01', minimum: '5' },
    });
    const accounts = async (query: Period = {}) =>
      (await owner.call(ledgerRoutes.trialBalance, { query })).accounts;
    const books = await openBooks(owner);
    return {
      ...books,
      owner,
      item,
      accounts,
      balances: async (query?: Period) =>
        Object.fromEntries(
          (await accounts(query)).filter(one => one.closing).map(one => [one.code, one.closing]),
        ),
      move: (body: BodyInput<typeof stockRoutes.move>) =>
        owner.call(stockRoutes.move, { ...item, body }),
      mugs: (qty: string) => [
        { text: 'Hrnek', qty, unitPrice: 20_000, stockItemId: item.params.itemId },
      ],
      credit: async (document: { id: string }) =>
        books.issue(await owner.call(documentRoutes.credit, { ...books.on(document), body: {} })),
      hire: (fields?: Partial<BodyInput<typeof payrollRoutes.saveEmployee>>) =>
        owner.call(payrollRoutes.saveEmployee, {
          body: {
            name: 'Jana',
            salary: 4_000_000,
            insurer: '111',
            declaration: true,
            startDate: '2026-01-01',
            ...fields,
          },
        }),
      todos: async () => (await owner.call(todoRoutes.list)).items.map(todo => todo.id),
    };
  }

  return { server, openCompany };
}
