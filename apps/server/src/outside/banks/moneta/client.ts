import type { Period } from '@haler/core';
import { symbolInText, type BankEntry } from '@haler/core/matching';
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
  type OwnAccount,
} from '../bank';
import { monetaStandIn } from './stand-in';

export const moneta = defineOutside({
  name: 'Moneta',
  setting: 'MONETA_URL',
  defaultUrl: 'https://api.moneta.cz/api/v4/vip/aisp',
  standIn: monetaStandIn,
});

const party = z.object({ name: textField }).nullish();
const partyAccount = z
  .object({
    identification: z.object({
      iban: textField,
      other: z.object({ identification: textField }).nullish(),
    }),
  })
  .nullish()
  .transform(one => joined(one?.identification.other?.identification ?? one?.identification.iban));
const details = z.object({
  relatedParties: z
    .object({
      debtor: party,
      creditor: party,
      debtorAccount: partyAccount,
      creditorAccount: partyAccount,
    })
    .nullish(),
  remittanceInformation: z
    .object({
      unstructured: textField,
      structured: z
        .object({ creditorReferenceInformation: z.object({ reference: textField }).nullish() })
        .nullish(),
    })
    .nullish(),
});
const bookedRow = z.object({
  entryReference: textField,
  amount: z.object({ value: moneyField, currency: currencyField }),
  creditDebitIndicator: z.enum(['CRDT', 'DBIT']),
  bookingDate: z.object({ date: dayField }),
  entryDetails: z.object({ transactionDetails: details.nullish() }).nullish(),
});
const page = z.object({
  pageCount: z.int(),
  transactions: z.array(z.looseObject({ status: z.string() })).nullish(),
});
const accounts = z.object({
  accounts: z.array(
    z.object({
      id: z.string(),
      currency: textField,
      identification: z.object({ iban: textField }),
    }),
  ),
});

function toEntry(row: z.output<typeof bookedRow>): BankEntry {
  const { relatedParties: parties, remittanceInformation: told } =
    row.entryDetails?.transactionDetails ?? {};
  const incoming = row.creditDebitIndicator === 'CRDT';
  return {
    date: row.bookingDate.date,
    amount: signedBy(row.creditDebitIndicator, row.amount.value),
    currency: row.amount.currency,
    variableSymbol: symbolInText(told?.structured?.creditorReferenceInformation?.reference),
    bankId: plainId(row.entryReference),
    ownAccount: null,
    counterparty: joined((incoming ? parties?.debtor : parties?.creditor)?.name),
    counterAccount: (incoming ? parties?.debtorAccount : parties?.creditorAccount) ?? null,
    message: joined(told?.unstructured),
  };
}

export async function fetchMoneta(
  endpoint: Endpoint,
  { token }: { token: string },
  account: OwnAccount,
  { from, to }: Period,
): Promise<BankEntry[]> {
  const ask = (path: string) => askBank(endpoint, path, { headers: bearer(token) });
  const own = understood(accounts, await ask('/my/accounts')).accounts.find(
    one =>
      one.identification.iban === account.iban &&
      (one.currency ?? account.currency) === account.currency,
  );
  if (!own) throw new BankError('wrongAccount');
  const path = `/my/accounts/${encodeURIComponent(own.id)}/transactions?fromDate=${from}&toDate=${to}&size=100`;
  return allPages(async index => {
    const { pageCount, transactions } = understood(page, await ask(`${path}&page=${index}`));
    // A pending row gets another reference once it is booked.
    const booked = (transactions ?? []).filter(row => row.status === 'BOOK');
    return {
      entries: understood(z.array(bookedRow), booked).map(toEntry),
      last: index + 1 >= pageCount,
    };
  });
}
