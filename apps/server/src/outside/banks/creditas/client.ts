import type { Period } from '@haler/core';
import { plainSymbol, type BankEntry } from '@haler/core/matching';
import { joined, plainId } from '@haler/formats/statements';
import * as z from 'zod';
import { defineOutside, type Endpoint } from '../../../platform';
import {
  BankError,
  allPages,
  askBank,
  bearer,
  currencyField,
  dayField,
  moneyField,
  signedBy,
  textField,
  understood,
  withBank,
  type BankProblem,
  type OwnAccount,
} from '../bank';
import { creditasStandIn } from './stand-in';

export const creditas = defineOutside({
  name: 'Creditas',
  setting: 'CREDITAS_URL',
  defaultUrl: 'https://api.creditas.cz/oam/v1',
  standIn: creditasStandIn,
});

const PAGE_SIZE = 100;

const current = z.object({
  currentAccount: z.object({ iban: z.string(), currency: currencyField }),
});
const row = z.object({
  transactionId: textField,
  type: z.enum(['CREDIT', 'DEBIT']).optional(),
  effectiveDate: dayField,
  amount: z.object({ value: moneyField, currency: currencyField }),
  variableSymbol: textField,
  remittanceInfo: textField,
  partnerAccount: z
    .object({ number: textField, bankCode: textField, partnerName: textField })
    .nullish(),
});
const page = z.object({ itemCount: z.int().default(0), transactions: z.array(row).nullish() });

const toEntry = (one: z.output<typeof row>): BankEntry => ({
  date: one.effectiveDate,
  // The specification does not say that a debit's amount is negative.
  amount: signedBy(one.type === 'DEBIT' ? 'DBIT' : 'CRDT', one.amount.value),
  currency: one.amount.currency,
  variableSymbol: plainSymbol(one.variableSymbol),
  bankId: plainId(one.transactionId),
  ownAccount: null,
  counterparty: joined(one.partnerAccount?.partnerName),
  counterAccount: joined(withBank(one.partnerAccount?.number, one.partnerAccount?.bankCode)),
  message: joined(one.remittanceInfo),
});

/** Every error comes as 500, and only its name tells a bad key or account from the bank's fault. */
const problemIn = (body: string): BankProblem =>
  /"name"\s*:\s*"(?!SYS_Unexpected)/.test(body) ? 'refused' : 'unavailable';

export async function fetchCreditas(
  endpoint: Endpoint,
  { token, accountId }: { token: string; accountId: string },
  account: OwnAccount,
  { from, to }: Period,
): Promise<BankEntry[]> {
  const ask = (path: string, body: object) =>
    askBank(endpoint, path, {
      method: 'POST',
      headers: { ...bearer(token), 'content-type': 'application/json' },
      body: JSON.stringify({ accountId, ...body }),
      problems: { 500: problemIn },
    });
  const { currentAccount } = understood(current, await ask('/account/current/get', {}));
  if (currentAccount.iban !== account.iban || currentAccount.currency !== account.currency)
    throw new BankError('wrongAccount');

  let received = 0;
  return allPages(async pageIndex => {
    const search = { filter: { dateFrom: from, dateTo: to }, pageItemCount: PAGE_SIZE, pageIndex };
    const { itemCount, transactions } = understood(
      page,
      await ask('/account/transaction/search', search),
    );
    const entries = (transactions ?? []).map(toEntry);
    received += entries.length;
    // `itemCount` may count the search or only this page, so a full page is never the last.
    const last = entries.length === 0 || (entries.length < PAGE_SIZE && received >= itemCount);
    return { entries, last };
  });
}
