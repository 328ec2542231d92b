import type { ImportResult } from '@haler/contract/bank';
import { addDays, planHas } from '@haler/core';
import type { BankEntry } from '@haler/core/matching';
import { eq } from 'drizzle-orm';
import { BankError } from '../../outside/banks';
import {
  AppError,
  HOUR_MS,
  defineJob,
  found,
  pragueDay,
  systemScope,
  type Scope,
} from '../../platform';
import { companyAccounts } from '../companies/tables';
import { needsOwner } from './accounts';
import { explain, fetchEntries, type Credentials } from './fetch-entries';
import { bankConnections } from './tables';
import { takeEntries, type Arrival } from './take-entries';

/** Fio and Raiffeisenbank refuse anything older than 90 days. */
export const HISTORY_DAYS = 89;
/** Banks book some payments days late, under an earlier date. */
const OVERLAP_DAYS = 14;
/** Fio reports its own faults and a bad token alike, so a refused connection is still tried. */
const REFUSED_PAUSE_MS = 6 * HOUR_MS;

export async function takeFetched(
  scope: Scope,
  account: Arrival['account'],
  bank: string,
  entries: BankEntry[],
): Promise<ImportResult> {
  const arrivals = entries.map(entry => ({ entry, account }));
  const taken = await takeEntries(scope, arrivals, {
    source: 'direct',
    route: bank,
    tellsSymbols: true,
    verified: true,
  });
  return { ...taken, notBooked: 0, addsUp: true, tellsSymbols: true };
}

/** One call to the company's banks at a time: they limit calls, and Revolut has one live token. */
export const inTurn = <T>(scope: Scope, work: () => Promise<T>) =>
  scope.platform.db.exclusively(`banks:${scope.companyId}`, work);

export function syncAccount(scope: Scope, accountId: string): Promise<ImportResult> {
  const { clock, secrets } = scope.platform;
  const isThis = eq(bankConnections.accountId, accountId);
  const note = (values: Partial<typeof bankConnections.$inferSelect>) =>
    scope.transact(tx =>
      tx
        .update(bankConnections)
        .set({ ...values, triedAt: clock.now() })
        .where(isThis),
    );

  return inTurn(scope, async () => {
    const [row] = await scope.transact(tx =>
      tx
        .select({ connection: bankConnections, account: companyAccounts })
        .from(bankConnections)
        .innerJoin(companyAccounts, eq(companyAccounts.id, bankConnections.accountId))
        .where(isThis),
    );
    const { connection, account } = found(row);
    const credentials = JSON.parse(secrets.open(connection.sealedCredentials)) as Credentials;
    const [oldest, overlap] = [
      addDays(scope.today(), -HISTORY_DAYS),
      addDays(pragueDay(connection.syncedAt), -OVERLAP_DAYS),
    ];
    const period = { from: overlap > oldest ? overlap : oldest, to: scope.today() };
    const entries = await fetchEntries(scope.platform, credentials, account, period).catch(
      async error => {
        // An outage does not heal an expired token, and being asked to wait is no fault.
        if (error instanceof BankError && error.problem !== 'busy') {
          await note(
            needsOwner(connection) && !needsOwner(error) ? {} : { problem: error.problem },
          );
        }
        return explain(error);
      },
    );
    return scope.transact(async () => {
      await note({ problem: null, syncedAt: clock.now() });
      return takeFetched(scope, account, credentials.bank, entries);
    });
  });
}

export const pollAccount = defineJob<{ companyId: string; accountId: string }>({
  name: 'bank.poll-account',
  slow: true,
  retries: 0,
  async run(platform, { companyId, accountId }) {
    const scope = await systemScope(platform, companyId);
    if (!planHas(scope.plan, 'directBank')) return;
    // The bank's refusal is on the connection by now, and the next round asks again.
    await syncAccount(scope, accountId).catch(error => {
      if (!(error instanceof AppError)) throw error;
    });
  },
});

export const pollBanks = defineJob({
  name: 'bank.poll',
  schedule: { everyMinutes: 30 },
  run: ({ db, clock, jobs }) =>
    db.unrestricted(async tx => {
      const { companyId, accountId, problem, triedAt } = bankConnections;
      for (const one of await tx
        .select({ companyId, accountId, problem, triedAt })
        .from(bankConnections)) {
        if (needsOwner(one) && clock.now().getTime() - one.triedAt.getTime() < REFUSED_PAUSE_MS)
          continue;
        await jobs.enqueue(pollAccount, { companyId: one.companyId, accountId: one.accountId });
      }
    }),
});
