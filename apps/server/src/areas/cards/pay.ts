import { and, desc, eq } from 'drizzle-orm';
import { CARD_CURRENCIES, GatewayError, type PaymentState } from '../../outside/csob-gateway';
import type { Scope } from '../../platform';
import { getIssuedDocument, type IssuedDocument } from '../documents';
import { advance, askGateway } from './follow';
import { findGateway, openGateway } from './gateway';
import { cardAttempts } from './tables';

export const isPayable = ({ standing, balance, currency }: IssuedDocument) =>
  standing === 'open' && balance > 0 && CARD_CURRENCIES.includes(currency);

export const payPath = (document: IssuedDocument) => `/i/${document.publicToken}/card`;

/** The gateway's page for what is still owed; null if there is nothing to pay by card. */
export async function startPayment(scope: Scope, documentId: string): Promise<string | null> {
  const { platform, companyId } = scope;
  // The customer may have paid a moment ago, in a tab that never came back.
  const earlier = await scope.transact(tx =>
    tx
      .select()
      .from(cardAttempts)
      .where(and(eq(cardAttempts.documentId, documentId), eq(cardAttempts.state, 'open')))
      .orderBy(desc(cardAttempts.createdAt))
      .limit(3),
  );
  for (const attempt of earlier) await askGateway(scope, attempt);

  const document = await getIssuedDocument(scope, documentId);
  const sealedMerchant = (await findGateway(scope))?.sealedMerchant;
  if (!sealedMerchant || !isPayable(document)) return null;
  const { balance: amount, currency, number, variableSymbol, frozen } = document;
  const gateway = await openGateway(platform, sealedMerchant);
  const payId = await gateway.init({
    amount,
    currency,
    orderNo: variableSymbol ?? (number.replace(/\D/g, '').slice(-10) || '0'),
    title: number,
    language: frozen.language === 'bilingual' ? 'en' : frozen.language,
    returnUrl: `${platform.urls.public}${payPath(document)}/return`,
  });
  const now = platform.clock.now();
  await scope.transact(tx =>
    tx.insert(cardAttempts).values({
      companyId,
      documentId,
      payId,
      amount,
      currency,
      sealedMerchant,
      state: 'open',
      createdAt: now,
      askAt: now,
    }),
  );
  return gateway.payUrl(payId);
}

/** The browser's fields count only under the gateway's signature; otherwise the gateway is asked. */
export async function takeReturn(
  scope: Scope,
  documentId: string,
  fields: Record<string, unknown>,
): Promise<PaymentState | null> {
  const attempts = await scope.transact(tx =>
    tx.select().from(cardAttempts).where(eq(cardAttempts.documentId, documentId)),
  );
  const attempt = attempts.find(one => one.payId === fields.payId);
  if (!attempt?.sealedMerchant) return attempt?.state ?? null;
  const gateway = await openGateway(scope.platform, attempt.sealedMerchant);
  try {
    return await advance(scope, attempt.id, gateway.readReturn(attempt.payId, fields));
  } catch (error) {
    if (error instanceof GatewayError) return askGateway(scope, attempt);
    throw error;
  }
}
