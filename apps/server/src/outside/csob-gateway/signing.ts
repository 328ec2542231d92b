import { sign, verify } from 'node:crypto';

const ANSWER = ['payId', 'dttm', 'resultCode', 'resultMessage', 'paymentStatus'];

/** eAPI 1.9: the fields that each message signs, in their order. */
export const SIGNED_FIELDS = {
  init: [
    'merchantId',
    'orderNo',
    'dttm',
    'payOperation',
    'payMethod',
    'totalAmount',
    'currency',
    'closePayment',
    'returnUrl',
    'returnMethod',
    'cart',
    'merchantData',
    'customerId',
    'language',
    'ttlSec',
  ],
  payment: ['merchantId', 'payId', 'dttm', 'amount'],
  echo: ['merchantId', 'dttm'],
  initAnswer: [...ANSWER, 'customerCode', 'statusDetail'],
  statusAnswer: [...ANSWER, 'authCode', 'statusDetail'],
  echoAnswer: ['dttm', 'resultCode', 'resultMessage'],
  return: [...ANSWER, 'authCode', 'merchantData', 'statusDetail'],
};
const CART_FIELDS = ['name', 'quantity', 'amount', 'description'];

export type MessageKind = keyof typeof SIGNED_FIELDS;
export type Message = Record<string, unknown>;

const valuesOf = (names: string[], message: Message): unknown[] =>
  names.flatMap(name => {
    const value = message[name];
    return Array.isArray(value)
      ? value.flatMap((item: Message) => valuesOf(CART_FIELDS, item))
      : (value ?? []);
  });

export const signingText = (kind: MessageKind, message: Message) =>
  valuesOf(SIGNED_FIELDS[kind], message).join('|');

export const signed = <Fields extends Message>(
  kind: MessageKind,
  message: Fields,
  privateKey: string,
) => ({
  ...message,
  signature: sign('sha256', Buffer.from(signingText(kind, message)), privateKey).toString('base64'),
});

export const isSigned = (kind: MessageKind, message: Message, publicKey: string) =>
  typeof message.signature === 'string' &&
  verify(
    'sha256',
    Buffer.from(signingText(kind, message)),
    publicKey,
    Buffer.from(message.signature, 'base64'),
  );
