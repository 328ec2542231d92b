import { bankRoutes as routes } from '@haler/contract/bank';
import { handle, on, type Area } from '../../platform';
import { companyChanged } from '../companies/events';
import { paymentUndone } from '../documents/events';
import { listAccounts } from './accounts';
import { connectAccount, disconnectAccount, disconnectRemoved } from './connect';
import { seedBank } from './demo';
import { importStatement } from './import-statement';
import { getTransaction, listTransactions } from './list-transactions';
import { dismissNotice, forgetMatch, matchByHand, unmatch } from './match-by-hand';
import { bankMail, getForwarding, receiveNotice, renewAddress } from './notices';
import { revolutCertificate, serveConsentPage } from './revolut';
import { suggestMatches } from './suggest-matches';
import { pollAccount, pollBanks, syncAccount } from './sync';
import { bankTodos } from './todos';

export const bankArea: Area = {
  handlers: [
    handle(routes.accounts, async ({ scope }) => ({ items: await listAccounts(scope) })),
    handle(routes.upload, ({ scope, file, body }) => importStatement(scope, file, body)),
    handle(routes.transactions, ({ scope, query }) => listTransactions(scope, query)),
    handle(routes.transaction, ({ scope, params }) => getTransaction(scope, params.transactionId)),
    handle(routes.suggestions, async ({ scope, params, query }) => ({
      items: await suggestMatches(scope, params.transactionId, query.search),
    })),
    handle(routes.match, ({ scope, params, body }) =>
      matchByHand(scope, params.transactionId, body),
    ),
    handle(routes.unmatch, ({ scope, params }) => unmatch(scope, params.transactionId)),
    handle(routes.dismiss, ({ scope, params }) => dismissNotice(scope, params.transactionId)),
    handle(routes.forwarding, ({ scope }) => getForwarding(scope)),
    handle(routes.renewAddress, ({ scope }) => renewAddress(scope)),
    handle(routes.revolutCertificate, ({ scope }) => revolutCertificate(scope)),
    handle(routes.connect, ({ scope, params, body }) =>
      connectAccount(scope, params.accountId, body),
    ),
    handle(routes.sync, async ({ scope, params, platform }) => {
      await platform.limits.enforce({ key: `bank-sync:${scope.companyId}`, max: 10, seconds: 60 });
      return syncAccount(scope, params.accountId);
    }),
    handle(routes.disconnect, ({ scope, params }) => disconnectAccount(scope, params.accountId)),
  ],
  pages: serveConsentPage,
  jobs: [pollBanks, pollAccount],
  listeners: [
    on(bankMail, receiveNotice),
    on(paymentUndone, (scope, { payment }) => forgetMatch(scope, payment.id)),
    on(companyChanged, disconnectRemoved),
  ],
  todos: bankTodos,
  demo: { order: 45, seed: seedBank },
};
