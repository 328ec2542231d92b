import { ledgerRoutes as routes } from '@haler/contract/ledger';
import { handle, type Area } from '../../platform';
import { findBooks, getChart, saveAccount, startBooks } from './books';
import { closeBooks, postEntry, reverseEntry } from './by-hand';
import { catchUp, catchUpInTurns } from './catch-up';
import { exportReport } from './export';
import { listEntries } from './journal';
import { trialBalance } from './trial-balance';

export const ledgerArea: Area = {
  handlers: [
    handle(routes.books, async ({ scope }) => {
      const books = await findBooks(scope);
      return {
        started: !!books,
        closedThrough: books?.closedThrough ?? null,
        accounts: await getChart(scope),
      };
    }),
    handle(routes.start, ({ scope }) => startBooks(scope)),
    handle(routes.close, ({ scope, body }) => closeBooks(scope, body.through)),
    handle(routes.saveAccount, ({ scope, body }) => saveAccount(scope, body)),
    handle(routes.journal, async ({ scope, query }) => {
      if (!query.cursor) await catchUp(scope);
      return listEntries(scope, query);
    }),
    handle(routes.post, ({ scope, body }) => postEntry(scope, body)),
    handle(routes.reverse, ({ scope, params }) => reverseEntry(scope, params.entryId)),
    handle(routes.trialBalance, async ({ scope, query }) => ({
      waiting: await catchUp(scope),
      accounts: await trialBalance(scope, query),
    })),
    handle(routes.export, ({ scope, query }) => exportReport(scope, query)),
  ],
  jobs: [catchUpInTurns],
  demo: {
    order: 73,
    async seed(world) {
      const scope = await world.scope('payer');
      await startBooks(scope);
      await postEntry(scope, {
        kind: 'opening',
        date: world.from,
        text: 'Základní kapitál',
        lines: [{ debit: '221', credit: '411', amount: 20_000_000 }],
      });
    },
  },
};
