import { eq, getTableColumns } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { found, insertRows, lockKey, requirePermission, type Scope, type Tx } from '../../platform';
import { bankTransactions, type Transaction } from './tables';

const { seq: _seq, ...columns } = getTableColumns(bankTransactions);
export const TRANSACTION_COLUMNS = columns;

/** Under the documents' own lock, so that no balance changes between reading it and paying it. */
export function changeBank<T>(scope: Scope, work: (tx: Tx) => Promise<T>): Promise<T> {
  requirePermission(scope, 'write');
  return scope.transact(async tx => {
    await lockKey(tx, `documents:${scope.companyId}`);
    return work(tx);
  });
}

export const loadTransaction = async (tx: Tx, id: string): Promise<Transaction> =>
  found((await tx.select(columns).from(bankTransactions).where(eq(bankTransactions.id, id)))[0]);

const REPLACE_ALL = Object.keys(columns)
  .map(toSnakeCase)
  .map(name => `"${name}" = excluded."${name}"`)
  .join();

export const saveTransactions = (tx: Tx, rows: readonly Transaction[]) =>
  insertRows(tx, bankTransactions, rows, `on conflict (id) do update set ${REPLACE_ALL}`);
