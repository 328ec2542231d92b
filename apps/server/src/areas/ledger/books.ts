import type { LedgerAccount } from '@haler/contract/ledger';
import { addDays, type Day } from '@haler/core';
import { STANDARD_CHART } from '@haler/core/ledger';
import { eq } from 'drizzle-orm';
import { AppError, audit, insertRows, lockKey, type Scope, type Tx } from '../../platform';
import { ledgerAccounts, ledgerBooks, ledgerEntries, type Books, type StoredEntry } from './tables';

export const findBooks = async (scope: Scope) =>
  (
    await scope.transact(tx =>
      tx.select().from(ledgerBooks).where(eq(ledgerBooks.companyId, scope.companyId)),
    )
  )[0];

export const startBooks = (scope: Scope) =>
  scope.transact(async tx => {
    // The triggers that queue changes hold this lock shared.
    await lockKey(tx, `ledger-start:${scope.companyId}`);
    await tx.insert(ledgerBooks).values({ companyId: scope.companyId }).onConflictDoNothing();
    await audit(scope, 'ledger.started', null);
  });

type NewRow = Pick<StoredEntry, 'kind' | 'date' | 'text' | 'lines'> &
  Partial<Pick<StoredEntry, 'id' | 'sourceId' | 'reverses'>>;

/** Numbers an entry, and moves it to the first open day if its own is closed. */
export type Post = (entry: NewRow) => { number: number; date: Day };

/** The one way to write entries: under the books' lock, numbered without gaps. */
export const changeBooks = <T>(
  scope: Scope,
  work: (tx: Tx, post: Post, books: Books) => Promise<T>,
) =>
  scope.transact(async tx => {
    const { companyId } = scope;
    await lockKey(tx, `ledger:${companyId}`);
    const books = await findBooks(scope);
    if (!books) throw new AppError('ledger_not_started');
    const { closedThrough, lastNumber } = books;
    const postedAt = scope.platform.clock.now();
    const rows: (typeof ledgerEntries.$inferInsert)[] = [];
    const post: Post = entry => {
      const date =
        closedThrough && entry.date <= closedThrough ? addDays(closedThrough, 1) : entry.date;
      const number = lastNumber + rows.length + 1;
      rows.push({ ...entry, date, number, companyId, postedAt });
      return { number, date };
    };
    const result = await work(tx, post, books);
    const stored = await insertRows(
      tx,
      ledgerEntries,
      rows,
      'on conflict (id) do nothing returning 1',
    );
    // The id belongs to another company, whose row we cannot see.
    if (stored.length < rows.length) throw new AppError('not_found');
    if (rows.length > 0)
      await tx
        .update(ledgerBooks)
        .set({ lastNumber: lastNumber + rows.length })
        .where(eq(ledgerBooks.companyId, companyId));
    return result;
  });

export async function getChart(scope: Scope): Promise<LedgerAccount[]> {
  const own = await scope.transact(tx =>
    tx.select().from(ledgerAccounts).where(eq(ledgerAccounts.companyId, scope.companyId)),
  );
  const standard = Object.entries(STANDARD_CHART).map(([code, names]) => ({
    code,
    czechName: names.cs,
    name: names[scope.actor.language],
  }));
  return [...new Map([...standard, ...own].map(account => [account.code, account])).values()].sort(
    (a, b) => a.code.localeCompare(b.code),
  );
}

export const saveAccount = (scope: Scope, account: LedgerAccount) =>
  scope.transact(tx =>
    tx
      .insert(ledgerAccounts)
      .values({ ...account, companyId: scope.companyId })
      .onConflictDoUpdate({
        target: [ledgerAccounts.companyId, ledgerAccounts.code],
        set: account,
      }),
  );
