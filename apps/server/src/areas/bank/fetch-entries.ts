import type { ErrorCode } from '@haler/contract';
import type { Period } from '@haler/core';
import * as banks from '../../outside/banks';
import { AppError, type Platform } from '../../platform';

/** What is kept, encrypted, for a connection. */
export type Credentials =
  | { bank: 'fio' | 'moneta'; token: string }
  | { bank: 'creditas'; token: string; accountId: string }
  | { bank: 'raiffeisenbank'; clientId: string; certificate: string; privateKey: string }
  | ({ bank: 'revolut'; refreshToken: string } & banks.RevolutApp);

const PROBLEM_CODES: Record<banks.BankProblem, ErrorCode> = {
  refused: 'bank_refused',
  wrongAccount: 'bank_wrong_account',
  busy: 'bank_busy',
  unavailable: 'bank_unavailable',
};

export function explain(error: unknown): never {
  throw error instanceof banks.BankError ? new AppError(PROBLEM_CODES[error.problem]) : error;
}

export async function fetchEntries(
  { outside }: Platform,
  credentials: Credentials,
  account: banks.OwnAccount,
  period: Period,
) {
  const endpoint = await outside.endpoint(banks[credentials.bank]);
  switch (credentials.bank) {
    case 'fio':
      return banks.fetchFio(endpoint, credentials, account, period);
    case 'moneta':
      return banks.fetchMoneta(endpoint, credentials, account, period);
    case 'creditas':
      return banks.fetchCreditas(endpoint, credentials, account, period);
    case 'raiffeisenbank':
      return banks.fetchRaiffeisenbank(endpoint, credentials, account, period);
    case 'revolut':
      return banks.fetchRevolut(endpoint, credentials, account, period);
  }
}
