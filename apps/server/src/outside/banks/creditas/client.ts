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
  textField,
  understood,
  withBank,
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
  effectiveDate: dayField,
  amount: z.object({ value: moneyField, currency: currencyField }),
  variableSymbol: textField,
  remittanceInfo: textField,
  partnerAccount: z
    .object({ number: textField, bankCode: textField, partnerName: textField })
    .nullish(),
});
const page = z.object({ itemCount: z.int(), transactions: z.array(row).nullish() });

const toEntry = (one: z.output<typeof row>): BankEntry => ({
  date: one.effectiveDate,
  amount: one.amount.value,
  currency: one.amount.currency,
  variableSymbol: plainSymbol(one.variableSymbol),
  bankId: plainId(one.transactionId),
  ownAccount: null,
  counterparty: joined(one.partnerAccount?.partnerName),
  counterAccount: joined(withBank(one.partnerAccount?.number, one.partnerAccount?.bankCode)),
  message: joined(one.remittanceInfo),
});

export async function fetchCreditas(
  endpoint: Endpoint,
  { token, accountId }: { token: string; accountId: string },
  account: OwnAccount,
  { from, to }: Period,
): Promise<BankEntry[]> {
  const ask = (path: string, body: object, problems = {}) =>
    askBank(endpoint, path, {
      method: 'POST',
      headers: { ...bearer(token), 'content-type': 'application/json' },
      body: JSON.stringify({ accountId, ...body }),
      problems,
    });
  // Creditas answers a key or an account that it does not know with 500.
  const { currentAccount } = understood(
    current,
    await ask('/account/current/get', {}, { 500: 'refused' }),
  );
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
    return { entries, last: entries.length === 0 || received >= itemCount };
  });
}
