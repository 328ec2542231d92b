import type { ImportResult } from '@haler/contract/bank';
import type { CompanyAccount } from '@haler/contract/companies';
import type { BankEntry } from '@haler/core/matching';
import { StatementError, readStatement } from '@haler/formats/statements';
import { TableError } from '@haler/formats/table';
import { AppError, found, storeFile, type FileContent, type Scope } from '../../platform';
import { getCompany } from '../companies';
import { possibleAccounts } from './accounts';
import { takeEntries } from './take-entries';

interface Choice {
  accountId?: string;
  checkAccount?: boolean;
}

function accountOf(
  entry: BankEntry,
  accounts: CompanyAccount[],
  { accountId, checkAccount }: Choice,
): CompanyAccount {
  const [possible, ...others] = possibleAccounts(accounts, entry);
  const sure = others.length === 0 ? possible : undefined;
  // A file with several accounts or currencies keeps to its own word where it has one.
  if (accountId) {
    const chosen = found(accounts.find(account => account.id === accountId));
    const named =
      sure && (entry.ownAccount || (entry.currency && entry.currency !== chosen.currency));
    return named ? sure : chosen;
  }
  if (sure) return sure;
  if (possible) throw new AppError('statement_which_account');
  if (!accounts[0]) throw new AppError('bank_no_account');
  if (accounts.length === 1 && !checkAccount) return accounts[0];
  throw new AppError('statement_other_account', { account: entry.ownAccount?.slice(0, 40) ?? '' });
}

export async function importStatement(
  scope: Scope,
  file: FileContent,
  choice: Choice = {},
): Promise<ImportResult> {
  await scope.platform.limits.enforce({
    key: `statements:${scope.companyId}`,
    max: 120,
    seconds: 60,
  });
  const { accounts } = await getCompany(scope);
  if (choice.accountId) found(accounts.find(account => account.id === choice.accountId));
  const { entries, route, notBooked, addsUp, tellsSymbols } = await readStatement(file.bytes).catch(
    error => {
      const refused = error instanceof StatementError || error instanceof TableError;
      throw refused ? new AppError(error.code, error.values) : error;
    },
  );
  const arrivals = entries.map(entry => ({ entry, account: accountOf(entry, accounts, choice) }));
  return scope.transact(async () => {
    const taken = await takeEntries(scope, arrivals, {
      source: 'statement',
      route,
      tellsSymbols,
      verified: true,
    });
    if (taken.imported > 0) await storeFile(scope, file);
    return { ...taken, notBooked, addsUp, tellsSymbols };
  });
}
