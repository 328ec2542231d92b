import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Period } from '@haler/core';
import { plainSymbol, type BankEntry } from '@haler/core/matching';
import { joined, plainId } from '@haler/formats/statements';
import * as z from 'zod';
import { defineOutside, type Endpoint } from '../../../platform';
import type { Identity } from '../../certificates';
import {
  allPages,
  askBank,
  currencyField,
  dayField,
  moneyField,
  signedBy,
  textField,
  understood,
  withBank,
  type OwnAccount,
} from '../bank';
import { raiffeisenbankStandIn } from './stand-in';

export const raiffeisenbank = defineOutside({
  name: 'Raiffeisenbank',
  setting: 'RAIFFEISENBANK_URL',
  defaultUrl: 'https://api.rb.cz/rbcz/premium/api',
  standIn: raiffeisenbankStandIn,
});

/** The bank allows ten calls a second. */
const PAUSE_MS = 110;

const counterParty = z.object({
  name: textField,
  organisationIdentification: z.object({ bankCode: textField }).nullish(),
  account: z
    .object({ iban: textField, accountNumberPrefix: textField, accountNumber: textField })
    .nullish(),
});
const details = z.object({
  relatedParties: z.object({ counterParty: counterParty.nullish() }).nullish(),
  remittanceInformation: z
    .object({
      unstructured: textField,
      creditorReferenceInformation: z.object({ variable: textField }).nullish(),
    })
    .nullish(),
});
const row = z.object({
  entryReference: textField,
  amount: z.object({ value: moneyField, currency: currencyField }),
  creditDebitIndication: z.enum(['CRDT', 'DBIT']),
  bookingDate: dayField.nullish(),
  entryDetails: z.object({ transactionDetails: details.nullish() }).nullish(),
});
const page = z
  .object({ lastPage: z.boolean().default(false), transactions: z.array(row) })
  .default({ lastPage: true, transactions: [] });

function toEntries(one: z.output<typeof row>): BankEntry[] {
  if (!one.bookingDate) return [];
  const { relatedParties, remittanceInformation: told } =
    one.entryDetails?.transactionDetails ?? {};
  const { name, account, organisationIdentification: bank } = relatedParties?.counterParty ?? {};
  const number = [account?.accountNumberPrefix, account?.accountNumber].filter(Boolean).join('-');
  return [
    {
      date: one.bookingDate,
      amount: signedBy(one.creditDebitIndication, one.amount.value),
      currency: one.amount.currency,
      variableSymbol: plainSymbol(told?.creditorReferenceInformation?.variable),
      bankId: plainId(one.entryReference),
      ownAccount: null,
      counterparty: joined(name),
      counterAccount: joined(withBank(number, bank?.bankCode) ?? account?.iban),
      message: joined(told?.unstructured),
    },
  ];
}

export async function fetchRaiffeisenbank(
  endpoint: Endpoint,
  { clientId, certificate, privateKey }: Identity & { clientId: string },
  { iban, currency }: OwnAccount,
  { from, to }: Period,
): Promise<BankEntry[]> {
  const { Agent } = await import('undici');
  const dispatcher = new Agent({ connect: { cert: certificate, key: privateKey } });
  const path = `/accounts/${Number(iban.slice(-10))}/${currency}/transactions?from=${from}&to=${to}`;
  try {
    return await allPages(async index => {
      if (index > 0) await sleep(PAUSE_MS);
      const json = await askBank(endpoint, `${path}&page=${index + 1}`, {
        dispatcher,
        headers: {
          'x-ibm-client-id': clientId,
          'x-request-id': randomUUID(),
          accept: 'application/json',
        },
        problems: { 404: 'wrongAccount' },
      });
      const { lastPage, transactions } = understood(page, json);
      return {
        entries: transactions.flatMap(toEntries),
        last: lastPage || transactions.length === 0,
      };
    });
  } finally {
    await dispatcher.close();
  }
}
