import { rateRoutes } from '@haler/contract/rates';
import { afterAll, expect, test } from 'vitest';
import { cnb } from '../../outside/cnb';
import { pragueInstant } from '../../platform';
import { startTestServer } from '../../testing';

const server = await startTestServer();
afterAll(() => server.close());
await server.travel(pragueInstant('2027-03-31', '09:00'));
const user = await server.user();
const bank = await server.standIn(cnb);
const rate = async (currency, date) =>
  (await user.call(rateRoutes.get, { query: { currency, date } })).rate;

test('Easter takes Thursday’s list, fetched once, with rates for one unit', async () => {
  bank.system.fixed.set('2027-03-25', { EUR: 24.515, HUF: 6.312 });
  const answers = await Promise.all([rate('EUR', '2027-03-29'), rate('HUF', '2027-03-26')]);
  expect(answers).toEqual([
    { rate: '24.515', validFor: '2027-03-25', provisional: false },
    { rate: '0.06312', validFor: '2027-03-25', provisional: false },
  ]);
  expect(bank.calls).toHaveLength(1);
});

test('today’s rate is provisional until ČNB publishes', async () => {
  expect(await rate('EUR', '2027-03-31')).toMatchObject({
    validFor: '2027-03-30',
    provisional: true,
  });
  await server.travel(pragueInstant('2027-03-31', '14:40'));
  expect(await rate('EUR', '2027-03-31')).toMatchObject({
    validFor: '2027-03-31',
    provisional: false,
  });
});

test('the hryvnia comes from last month’s list, and an unknown currency has no rate', async () => {
  expect(await rate('UAH', '2027-03-10')).toMatchObject({ validFor: '2027-02-26' });
  expect(await rate('XXX', '2027-03-10')).toBeNull();
});

test.each(['down', 'malformed', 'maintenance'])(
  'an outage (%s) gives no rate, and is not kept',
  async fault => {
    bank.fault = fault;
    expect(await rate('EUR', '2027-02-02')).toBeNull();
    expect(await rate('EUR', '2027-03-25')).toMatchObject({ rate: '24.515' });
    bank.fault = null;
  },
);
