import { createPublicKey } from 'node:crypto';
import { cardRoutes } from '@haler/contract/cards';
import { afterAll, expect, test } from 'vitest';
import { csobGateway } from '../../outside/csob-gateway';
import { startTestServer } from '../../testing';
import { openBooks } from '../../testing/books';
import { followCardPayments } from './follow';

const server = await startTestServer();
afterAll(() => server.close());
const standIn = await server.standIn(csobGateway);
const gateway = standIn.system;
const keys = gateway.addMerchant();

const post = (url, fields = []) =>
  fetch(url, { method: 'POST', body: new URLSearchParams(fields), redirect: 'manual' });
async function poll(minutesLater = 1) {
  await server.travel(new Date(server.clock.now().getTime() + minutesLater * 60_000));
  await followCardPayments.run(server.platform);
}

async function open() {
  const owner = await server.owner({ invoiceLanguage: 'en' });
  await owner.call(cardRoutes.save, { body: keys });
  const books = await openBooks(owner);
  const invoice = await books.issued();
  const url = `${server.url}/i/${invoice.publicToken}/card`;
  async function start() {
    const location = (await post(url)).headers.get('location');
    const payId = decodeURIComponent(location.split('/').at(-3));
    return {
      payId,
      payment: gateway.payments.get(payId),
      back: fields => post(`${url}/return`, fields ?? gateway.returned(payId)),
    };
  }
  return { owner, books, invoice, url, start, get: () => books.get(invoice) };
}

test('keys are kept only if they work both ways, and never come back', async () => {
  const owner = await server.owner();
  const refusal = changes => owner.refusal(cardRoutes.save, { body: { ...keys, ...changes } });
  const other = gateway.addMerchant();
  expect((await refusal({ privateKey: keys.gatewayKey })).fields).toEqual({
    privateKey: 'card_key_unreadable',
  });
  expect((await refusal({ privateKey: other.privateKey })).code).toBe('card_gateway_refused');
  const wrongKey = createPublicKey(other.privateKey).export({ type: 'spki', format: 'pem' });
  expect((await refusal({ gatewayKey: wrongKey })).code).toBe('card_gateway_key_wrong');
  expect(await owner.call(cardRoutes.get)).toEqual({ merchantId: null });
  await owner.call(cardRoutes.save, {
    body: { ...keys, privateKey: keys.privateKey.replaceAll('\n', ' ') },
  });
  expect(await owner.call(cardRoutes.get)).toEqual({ merchantId: keys.merchantId });
});

test('what is still owed is paid once, however often the return and the poll come', async () => {
  const card = await open();
  await card.books.pay(card.invoice, { amount: 500_000 });
  const { payment, payId, back } = await card.start();
  expect(payment).toMatchObject({
    totalAmount: 740_000,
    currency: 'CZK',
    orderNo: card.invoice.variableSymbol,
  });
  payment.status = 7;
  const fields = gateway.returned(payId);
  payment.status = 2;
  await Promise.all([back(fields), back(fields), poll()]);
  await poll(61);
  expect((await card.get()).state).toBe('paid');
  payment.status = 8;
  await poll(61);
  expect((await card.get()).payments.map(one => [one.amount, one.source])).toEqual([
    [500_000, 'manual'],
    [740_000, 'card'],
  ]);
});

test('the browser’s word alone pays nothing', async () => {
  const card = await open();
  const { payId, back } = await card.start();
  const changed = { ...Object.fromEntries(gateway.returned(payId)), paymentStatus: '7' };
  expect(await (await back(changed)).text()).toContain('has not confirmed');
  const elsewhere = await (await open()).start();
  elsewhere.payment.status = 7;
  await back(gateway.returned(elsewhere.payId));
  await back({ ...Object.fromEntries(gateway.returned(elsewhere.payId)), payId });
  expect((await card.get()).state).toBe('issued');
});

test('a closed tab is followed up, through an outage and after the keys are removed', async () => {
  const card = await open();
  const { payment } = await card.start();
  await card.owner.call(cardRoutes.remove);
  payment.status = 7;
  standIn.fault = 'down';
  await poll();
  standIn.fault = null;
  await poll();
  expect((await card.get()).state).toBe('paid');
  payment.status = 5;
  await poll(61);
  await poll(61);
  expect(await card.get()).toMatchObject({ state: 'issued', payments: [] });
});

test('pressing Pay again after paying charges nothing more', async () => {
  const card = await open();
  (await card.start()).payment.status = 7;
  expect((await post(card.url)).headers.get('location')).toBe(`/i/${card.invoice.publicToken}`);
  expect((await card.get()).state).toBe('paid');
});

test('a decline and an outage are told, and an abandoned payment ends', async () => {
  const card = await open();
  const declined = await card.start();
  declined.payment.status = 6;
  expect(await (await declined.back()).text()).toContain('did not go through');
  const { payId } = await card.start();
  standIn.fault = 'maintenance';
  expect((await post(card.url)).status).toBe(503);
  standIn.fault = null;
  await poll(31);
  standIn.calls.length = 0;
  await poll(120);
  expect(standIn.calls.filter(call => call.path.includes(encodeURIComponent(payId)))).toEqual([]);
  expect((await card.get()).state).toBe('issued');
});
