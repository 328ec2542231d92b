import type { KeyObject } from 'node:crypto';
import { APP_ID } from '@haler/core/app-id';
import { SignJWT } from 'jose';
import * as z from 'zod';
import { AppError, type Endpoint } from '../../platform';
import { askStore, type StoreSubscription } from '../stores/store';
import { readSigned } from './signed-data';

export interface AppStoreKey {
  issuerId: string;
  keyId: string;
  privateKey: KeyObject;
}

const transaction = z.object({
  bundleId: z.literal(APP_ID),
  environment: z.enum(['Production', 'Sandbox']),
  originalTransactionId: z.string().regex(/^\d+$/),
  productId: z.string(),
  expiresDate: z.number(),
  appAccountToken: z.string().optional(),
});
const renewal = z.object({
  autoRenewStatus: z.int(),
  gracePeriodExpiresDate: z.number().optional(),
});
const notice = z.object({
  data: z.object({ signedTransactionInfo: z.string().optional() }).optional(),
});
const status = z.object({
  originalTransactionId: z.string(),
  status: z.int(),
  signedTransactionInfo: z.string(),
  signedRenewalInfo: z.string(),
});
const statuses = z.object({ data: z.array(z.object({ lastTransactions: z.array(status) })) });

const ACTIVE = 1;
const IN_GRACE = 4;

export const readTransaction = (signed: string, root: string) =>
  readSigned(signed, root, transaction);

/** The signed transaction inside a server notification (version 2); a test notice has none. */
export const readNotice = async (signed: string, root: string) =>
  (await readSigned(signed, root, notice)).data?.signedTransactionInfo;

/** Get All Subscription Statuses, of the App Store Server API. */
export async function fetchAppStoreSubscription(
  { endpoint, key, root, now }: { endpoint: Endpoint; key: AppStoreKey; root: string; now: Date },
  originalTransactionId: string,
): Promise<StoreSubscription> {
  const token = await new SignJWT({ bid: APP_ID })
    .setProtectedHeader({ alg: 'ES256', kid: key.keyId, typ: 'JWT' })
    .setIssuer(key.issuerId)
    .setAudience('appstoreconnect-v1')
    .setIssuedAt(now)
    .setExpirationTime(new Date(now.getTime() + 300_000))
    .sign(key.privateKey);
  const response = await askStore(
    endpoint,
    `/inApps/v1/subscriptions/${originalTransactionId}`,
    { headers: { authorization: `Bearer ${token}` } },
    [400, 404],
  );
  const last = statuses
    .parse(await response.json())
    .data.flatMap(group => group.lastTransactions)
    .find(one => one.originalTransactionId === originalTransactionId);
  if (!last) throw new AppError('purchase_invalid');
  const bought = await readTransaction(last.signedTransactionInfo, root);
  const next = await readSigned(last.signedRenewalInfo, root, renewal);
  const ends = { [ACTIVE]: bought.expiresDate, [IN_GRACE]: next.gracePeriodExpiresDate }[
    last.status
  ];
  return {
    productId: bought.productId,
    endsAt: ends ? new Date(ends) : null,
    renews: next.autoRenewStatus === 1,
    isTest: bought.environment === 'Sandbox',
    accountId: bought.appAccountToken?.toLowerCase(),
  };
}
