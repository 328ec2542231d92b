// ČSOB's payment gateway, eAPI 1.9. Every request is signed, and every answer verified.
import type { Minor } from '@haler/core';
import { formatInTimeZone } from 'date-fns-tz';
import * as z from 'zod';
import { PRAGUE, defineOutside, type Endpoint } from '../../platform';
import { isSigned, signed, type Message, type MessageKind } from './signing';
import { gatewayStandIn } from './stand-in';

export const csobGateway = defineOutside({
  name: 'ČSOB gateway',
  setting: 'CSOB_GATEWAY_URL',
  defaultUrl: 'https://api.platebnibrana.csob.cz/api/v1.9',
  standIn: gatewayStandIn,
});

export const CARD_CURRENCIES = ['CZK', 'EUR', 'USD', 'GBP', 'HUF', 'PLN', 'RON', 'NOK', 'SEK'];
/** How long the customer has on the gateway's page. */
export const PAYMENT_SECONDS = 1800;

export interface Merchant {
  merchantId: string;
  /** Both in PEM: the merchant's own key, and the gateway's public one. */
  privateKey: string;
  gatewayKey: string;
}

export class GatewayError extends Error {
  constructor(readonly problem: 'refused' | 'badSignature' | 'unavailable') {
    super(`The gateway call failed: ${problem}`);
  }
}

export type PaymentState = 'open' | 'failed' | 'paid' | 'settled' | 'reversed';

// 4 is only authorised. 9 and 10 are refunds, which follow settlement and may be partial.
const STATES: Record<number, PaymentState> = {
  3: 'failed',
  5: 'reversed',
  6: 'failed',
  7: 'paid',
  8: 'settled',
  9: 'settled',
  10: 'settled',
};

// The signature joins fields with "|", so no field before the status may hold one.
const answerShape = z.looseObject({
  payId: z
    .string()
    .regex(/^[^|]{1,64}$/)
    .optional(),
  dttm: z.string().regex(/^\d{14}$/),
  resultCode: z.coerce.number().int(),
  resultMessage: z.string().regex(/^[^|]*$/),
  paymentStatus: z.coerce.number().int().optional(),
});

function verified(kind: MessageKind, message: unknown, { gatewayKey }: Merchant) {
  const { data } = answerShape.safeParse(message);
  if (!data) throw new GatewayError('unavailable');
  if (!isSigned(kind, data, gatewayKey)) throw new GatewayError('badSignature');
  return data;
}

function stateOf(answer: z.output<typeof answerShape>, payId: string): PaymentState {
  if (answer.payId !== payId) throw new GatewayError('badSignature');
  // 130: the session has expired; 140: there is no such payment.
  if (answer.resultCode === 130 || answer.resultCode === 140) return 'failed';
  if (answer.resultCode !== 0) throw new GatewayError('unavailable');
  return STATES[answer.paymentStatus ?? 0] ?? 'open';
}

export interface Order {
  /** At most ten digits. */
  orderNo: string;
  amount: Minor;
  currency: string;
  title: string;
  language: string;
  returnUrl: string;
}

export function gatewayClient(endpoint: Endpoint, merchant: Merchant, now: () => Date) {
  const { merchantId, privateKey } = merchant;
  const request = (kind: MessageKind, fields: Message) =>
    signed(
      kind,
      { merchantId, dttm: formatInTimeZone(now(), PRAGUE, 'yyyyMMddHHmmss'), ...fields },
      privateKey,
    );

  function paymentPath(action: 'process' | 'status', payId: string) {
    const { dttm, signature } = request('payment', { payId });
    return `/payment/${action}/${[merchantId, payId, dttm, signature].map(encodeURIComponent).join('/')}`;
  }

  async function ask(path: string, kind: MessageKind, body?: Message) {
    const fail = () => Promise.reject(new GatewayError('unavailable'));
    const post = body && {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    };
    const response = await endpoint.fetch(path, post).catch(fail);
    if (response.ok) return verified(kind, await response.json().catch(fail), merchant);
    await response.body?.cancel();
    throw new GatewayError([400, 401, 403].includes(response.status) ? 'refused' : 'unavailable');
  }

  return {
    /** Proves the merchant's id and both keys. */
    async echo(): Promise<void> {
      const { resultCode } = await ask('/echo', 'echoAnswer', request('echo', {}));
      if (resultCode !== 0) throw new GatewayError('refused');
    },

    /** Gives the gateway's id of the new payment. */
    async init({ orderNo, amount, currency, title, language, returnUrl }: Order): Promise<string> {
      const body = request('init', {
        orderNo,
        payOperation: 'payment',
        payMethod: 'card',
        totalAmount: amount,
        currency,
        closePayment: true,
        returnUrl,
        returnMethod: 'POST',
        cart: [{ name: title.slice(0, 20).trim(), quantity: 1, amount }],
        language,
        ttlSec: PAYMENT_SECONDS,
      });
      const { resultCode, payId } = await ask('/payment/init', 'initAnswer', body);
      if (resultCode !== 0 || !payId)
        throw new GatewayError(resultCode === 900 ? 'unavailable' : 'refused');
      return payId;
    },

    /** Where the customer's browser goes to pay. */
    payUrl: (payId: string) => endpoint.url + paymentPath('process', payId),

    status: async (payId: string) =>
      stateOf(await ask(paymentPath('status', payId), 'statusAnswer'), payId),

    /** What the gateway has signed for the browser to carry back. */
    readReturn: (payId: string, fields: unknown) =>
      stateOf(verified('return', fields, merchant), payId),
  };
}
