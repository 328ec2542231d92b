import { createPrivateKey, createPublicKey, type KeyObject } from 'node:crypto';
import type { CardGateway, GatewayKeys } from '@haler/contract/cards';
import { eq } from 'drizzle-orm';
import {
  GatewayError,
  csobGateway,
  gatewayClient,
  type Merchant,
} from '../../outside/csob-gateway';
import { AppError, audit, invalidField, type Platform, type Scope } from '../../platform';
import { cardGateways } from './tables';

const REFUSALS = {
  refused: 'card_gateway_refused',
  badSignature: 'card_gateway_key_wrong',
  unavailable: 'card_gateway_unavailable',
} as const;

export const openGateway = async ({ outside, secrets, clock }: Platform, sealedMerchant: string) =>
  gatewayClient(
    await outside.endpoint(csobGateway),
    JSON.parse(secrets.open(sealedMerchant)) as Merchant,
    () => clock.now(),
  );

export const findGateway = async ({ transact, companyId }: Scope) =>
  (
    await transact(tx =>
      tx.select().from(cardGateways).where(eq(cardGateways.companyId, companyId)),
    )
  )[0];

/** Pasting into a field of one line loses the line breaks that PEM needs. */
function readKey(field: string, pasted: string, create: (pem: string) => KeyObject): string {
  const [, kind, body = ''] = /-----BEGIN ([A-Z ]+)-----([^-]+)-----END/.exec(pasted) ?? [];
  const pem = `-----BEGIN ${kind}-----\n${body.replace(/\s/g, '').replace(/.{64}(?=.)/g, '$&\n')}\n-----END ${kind}-----\n`;
  try {
    const key = create(pem);
    if (key.asymmetricKeyType === 'rsa' && kind?.includes('PRIVATE') === (key.type === 'private'))
      return pem;
  } catch {
    // Refused below, like any other wrong key.
  }
  throw invalidField(field, 'card_key_unreadable');
}

export async function saveGateway(scope: Scope, keys: GatewayKeys): Promise<CardGateway> {
  const { platform, companyId } = scope;
  const merchant: Merchant = {
    merchantId: keys.merchantId,
    privateKey: readKey('privateKey', keys.privateKey, createPrivateKey),
    gatewayKey: readKey('gatewayKey', keys.gatewayKey, createPublicKey),
  };
  const values = {
    merchantId: keys.merchantId,
    sealedMerchant: platform.secrets.seal(JSON.stringify(merchant)),
  };
  await platform.limits.enforce({ key: `card-keys:${companyId}`, max: 10, seconds: 60 });
  await (await openGateway(platform, values.sealedMerchant)).echo().catch(error => {
    throw error instanceof GatewayError ? new AppError(REFUSALS[error.problem]) : error;
  });
  await scope.transact(async tx => {
    await tx
      .insert(cardGateways)
      .values({ companyId, ...values })
      .onConflictDoUpdate({ target: cardGateways.companyId, set: values });
    await audit(scope, 'card_gateway.saved', null, { merchantId: keys.merchantId });
  });
  return { merchantId: keys.merchantId };
}

export function removeGateway(scope: Scope): Promise<void> {
  return scope.transact(async tx => {
    const [gone] = await tx
      .delete(cardGateways)
      .where(eq(cardGateways.companyId, scope.companyId))
      .returning();
    if (gone) await audit(scope, 'card_gateway.removed', null);
  });
}
