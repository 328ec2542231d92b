import type { Period } from '@haler/core';
import { plainSymbol, type BankEntry } from '@haler/core/matching';
import { joined, plainId } from '@haler/formats/statements';
import * as z from 'zod';
import { defineOutside, type Endpoint } from '../../../platform';
import {
  BankError,
  askBank,
  currencyField,
  dayField,
  moneyField,
  textField,
  understood,
  withBank,
  type OwnAccount,
} from '../bank';
import { fioStandIn } from './stand-in';

export const fio = defineOutside({
  name: 'Fio',
  setting: 'FIO_URL',
  defaultUrl: 'https://fioapi.fio.cz/v1/rest',
  standIn: fioStandIn,
});

const text = z
  .object({ value: textField })
  .nullish()
  .transform(column => joined(column?.value));
const row = z.object({
  column0: z.object({ value: dayField }),
  column1: z.object({ value: moneyField }),
  column2: text,
  column3: text,
  column5: text,
  column10: text,
  column14: z.object({ value: currencyField }).nullish(),
  column16: text,
  column22: text,
});
const answer = z.object({
  accountStatement: z.object({
    info: z.object({ iban: z.string(), currency: currencyField }),
    transactionList: z.object({ transaction: z.array(row).nullish() }).nullish(),
  }),
});

/** Asks by period: Fio's own cursor would move on even if its answer were lost. */
export async function fetchFio(
  endpoint: Endpoint,
  { token }: { token: string },
  account: OwnAccount,
  { from, to }: Period,
): Promise<BankEntry[]> {
  const path = `/periods/${encodeURIComponent(token)}/${from}/${to}/transactions.json`;
  // Fio answers a bad or expired token with 500, and a second call within 30 seconds with 409.
  const json = await askBank(endpoint, path, {
    problems: { 404: 'refused', 409: 'busy', 500: 'refused' },
  });
  const { info, transactionList } = understood(answer, json).accountStatement;
  if (info.iban !== account.iban || info.currency !== account.currency)
    throw new BankError('wrongAccount');
  return (transactionList?.transaction ?? []).map(one => ({
    date: one.column0.value,
    amount: one.column1.value,
    currency: one.column14?.value ?? info.currency,
    variableSymbol: plainSymbol(one.column5),
    bankId: plainId(one.column22),
    ownAccount: info.iban,
    counterparty: one.column10,
    counterAccount: withBank(one.column2, one.column3),
    message: one.column16,
  }));
}
