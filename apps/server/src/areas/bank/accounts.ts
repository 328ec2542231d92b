import type { BankAccountStatus } from '@haler/contract/bank';
import type { CompanyAccount } from '@haler/contract/companies';
import { directBankOf, sameAccount, type BankEntry } from '@haler/core/matching';
import { eq } from 'drizzle-orm';
import type { Scope } from '../../platform';
import { getCompany } from '../companies';
import { bankConnections } from './tables';

type Connection = typeof bankConnections.$inferSelect;

export const needsOwner = ({ problem }: Pick<Connection, 'problem'>) =>
  problem === 'refused' || problem === 'wrongAccount';

const stateOf = (connection: Connection) =>
  needsOwner(connection) ? 'needsOwner' : connection.problem ? 'failing' : 'working';

export function listAccounts(scope: Scope): Promise<BankAccountStatus[]> {
  return scope.transact(async tx => {
    const connections = await tx
      .select()
      .from(bankConnections)
      .where(eq(bankConnections.companyId, scope.companyId));
    return (await getCompany(scope)).accounts.map(account => {
      const connection = connections.find(one => one.accountId === account.id);
      return {
        ...account,
        directBank: directBankOf(account.iban),
        connection: connection
          ? { state: stateOf(connection), syncedAt: connection.syncedAt.toISOString() }
          : null,
      };
    });
  });
}

/** The accounts that an entry can belong to; none if it names an account that is not the company's. */
export function possibleAccounts(
  accounts: readonly CompanyAccount[],
  { ownAccount, currency }: BankEntry,
): CompanyAccount[] {
  const byNumber = accounts.filter(account => sameAccount(account.iban, ownAccount) !== false);
  const byCurrency = byNumber.filter(account => account.currency === currency);
  return byCurrency.length > 0 ? byCurrency : byNumber;
}
