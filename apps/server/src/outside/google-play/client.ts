import type { KeyObject } from 'node:crypto';
import { APP_ID } from '@haler/core/app-id';
import { SignJWT } from 'jose';
import * as z from 'zod';
import type { Endpoint } from '../../platform';
import { askStore, type StoreSubscription } from '../stores/store';

export interface ServiceAccount {
  email: string;
  privateKey: KeyObject;
}

interface Access {
  api: Endpoint;
  oauth: Endpoint;
  account: ServiceAccount;
  now: Date;
}

export const PURCHASES = `/androidpublisher/v3/applications/${APP_ID}/purchases`;
export const TOKEN_AUDIENCE = 'https://oauth2.googleapis.com/token';

// A cancelled subscription runs to the end of what was paid. Pending, paused and on hold give nothing.
const ENTITLED = /^SUBSCRIPTION_STATE_(ACTIVE|IN_GRACE_PERIOD|CANCELED)$/;

const lineItem = z.object({
  productId: z.string(),
  expiryTime: z.string().optional(),
  autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
});
const purchase = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  testPurchase: z.object({}).optional(),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: z.string().optional() })
    .optional(),
  lineItems: z.tuple([lineItem], lineItem),
});

const named = z.object({ purchaseToken: z.string() }).optional();
const notification = z.object({
  subscriptionNotification: named,
  voidedPurchaseNotification: named,
});
const push = z.object({ message: z.object({ data: z.base64() }) });

/** The purchase token that a real-time notification names. Nothing else in it is believed. */
export function tokenInNotice(body: unknown): string | undefined {
  try {
    const text = Buffer.from(push.parse(body).message.data, 'base64').toString();
    const notice = notification.parse(JSON.parse(text));
    return (notice.subscriptionNotification ?? notice.voidedPurchaseNotification)?.purchaseToken;
  } catch {
    return undefined;
  }
}

async function authorize({ oauth, account, now }: Access) {
  const assertion = await new SignJWT({ scope: 'https://www.googleapis.com/auth/androidpublisher' })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(account.email)
    .setAudience(TOKEN_AUDIENCE)
    .setIssuedAt(now)
    .setExpirationTime(new Date(now.getTime() + 300_000))
    .sign(account.privateKey);
  const response = await askStore(oauth, '/token', {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    }),
  });
  return `Bearer ${z.object({ access_token: z.string() }).parse(await response.json()).access_token}`;
}

/** purchases.subscriptionsv2.get, of the Play Developer API. */
export async function fetchPlaySubscription(
  access: Access,
  token: string,
): Promise<StoreSubscription> {
  const headers = { authorization: await authorize(access), 'content-type': 'application/json' };
  const tail = `tokens/${encodeURIComponent(token)}`;
  const response = await askStore(
    access.api,
    `${PURCHASES}/subscriptionsv2/${tail}`,
    { headers },
    [400, 404, 410],
  );
  const bought = purchase.parse(await response.json());
  const [{ productId, expiryTime, autoRenewingPlan }] = bought.lineItems;
  const acknowledge = () =>
    askStore(access.api, `${PURCHASES}/subscriptions/${productId}/${tail}:acknowledge`, {
      method: 'POST',
      headers,
      body: '{}',
    }).then(answer => answer.text());
  return {
    productId,
    endsAt: expiryTime && ENTITLED.test(bought.subscriptionState) ? new Date(expiryTime) : null,
    renews: autoRenewingPlan?.autoRenewEnabled ?? false,
    isTest: bought.testPurchase !== undefined,
    accountId: bought.externalAccountIdentifiers?.obfuscatedExternalAccountId,
    replaces: bought.linkedPurchaseToken,
    ...(bought.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING' && { acknowledge }),
  };
}
