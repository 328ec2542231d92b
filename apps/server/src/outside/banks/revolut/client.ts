import { createPrivateKey } from 'node:crypto';
import type { Period } from '@haler/core';
import { symbolInReference, type BankEntry } from '@haler/core/matching';
import { joined, plainId } from '@haler/formats/statements';
import { SignJWT } from 'jose';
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
  type OwnAccount,
} from '../bank';
import { revolutStandIn } from './stand-in';

export const revolut = defineOutside({
  name: 'Revolut Business',
  setting: 'REVOLUT_URL',
  defaultUrl: 'https://b2b.revolut.com/api/1.0',
  standIn: revolutStandIn,
});

const PAGE_SIZE = 1000;

export interface RevolutApp {
  clientId: string;
  privateKey: string;
  /** The host of the redirect address that the owner entered at Revolut. */
  issuer: string;
}

const leg = z.object({
  leg_id: z.string(),
  account_id: z.string(),
  amount: moneyField,
  currency: currencyField,
  description: textField,
});
const row = z.object({
  id: z.string(),
  state: z.string(),
  created_at: z.iso.datetime({ offset: true }),
  completed_at: dayField.nullish(),
  reference: textField,
  legs: z.array(leg),
});
const accounts = z.array(z.object({ id: z.string(), currency: z.string() }));

async function requestToken(endpoint: Endpoint, app: RevolutApp, grant: Record<string, string>) {
  const assertion = await new SignJWT()
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(app.issuer)
    .setSubject(app.clientId)
    .setAudience('https://revolut.com')
    .setExpirationTime('5m')
    .sign(createPrivateKey(app.privateKey));
  const body = new URLSearchParams({
    ...grant,
    client_id: app.clientId,
    client_assertion_type: 'urn:ietf:params:oauth:client-assertion-type:jwt-bearer',
    client_assertion: assertion,
  });
  return askBank(endpoint, '/auth/token', { method: 'POST', body, problems: { 400: 'refused' } });
}

/** Trades the code of the owner's consent for a refresh token. */
export async function authorizeRevolut(
  endpoint: Endpoint,
  app: RevolutApp,
  code: string,
): Promise<string> {
  const json = await requestToken(endpoint, app, { grant_type: 'authorization_code', code });
  return understood(z.object({ refresh_token: z.string() }), json).refresh_token;
}

async function findAccount(
  ask: (path: string) => Promise<unknown>,
  { iban, currency }: OwnAccount,
) {
  for (const one of understood(accounts, await ask('/accounts'))) {
    if (one.currency !== currency) continue;
    const details = await ask(`/accounts/${encodeURIComponent(one.id)}/bank-details`);
    if (understood(z.array(z.object({ iban: textField })), details).some(way => way.iban === iban))
      return one.id;
  }
  throw new BankError('wrongAccount');
}

function toEntries(
  { state, completed_at: date, reference, legs }: z.output<typeof row>,
  accountId: string,
): BankEntry[] {
  if (state !== 'completed' || !date) return [];
  return legs
    .filter(one => one.account_id === accountId)
    .map(one => ({
      date,
      amount: one.amount,
      currency: one.currency,
      variableSymbol: symbolInReference(reference),
      bankId: plainId(one.leg_id),
      ownAccount: null,
      counterparty: joined(one.description?.replace(/^(Payment from|From|To) /, '')),
      counterAccount: null,
      message: joined(reference),
    }));
}

export async function fetchRevolut(
  endpoint: Endpoint,
  app: RevolutApp & { refreshToken: string },
  account: OwnAccount,
  { from }: Period,
): Promise<BankEntry[]> {
  // An access token lasts 40 minutes, so each round takes a new one and none is stored.
  const granted = await requestToken(endpoint, app, {
    grant_type: 'refresh_token',
    refresh_token: app.refreshToken,
  });
  const headers = bearer(understood(z.object({ access_token: z.string() }), granted).access_token);
  const ask = (path: string) => askBank(endpoint, path, { headers });
  const accountId = await findAccount(ask, account);

  const query = new URLSearchParams({ account: accountId, from, count: String(PAGE_SIZE) });
  const seen = new Set<string>();
  return allPages(async () => {
    const rows = understood(z.array(row), await ask(`/transactions?${query}`));
    const fresh = rows.filter(one => !seen.has(one.id));
    for (const one of fresh) seen.add(one.id);
    // Newest first. The next page ends just after this one's oldest row, which may have a twin.
    const oldest = rows.at(-1)?.created_at;
    if (oldest) query.set('to', new Date(Date.parse(oldest) + 1).toISOString());
    return {
      entries: fresh.flatMap(one => toEntries(one, accountId)),
      last: rows.length < PAGE_SIZE,
    };
  });
}
