import { accountRoutes } from '@haler/contract/account';
import { PRODUCT_IDS, planRoutes } from '@haler/contract/plans';
import { todoRoutes } from '@haler/contract/todos';
import { addDays } from '@haler/core';
import { afterAll, afterEach, describe, expect, test } from 'vitest';
import { appStore, appStoreSandbox } from '../../outside/app-store';
import { madeUpChain } from '../../outside/app-store/made-up-chain';
import { APPLE_ROOT } from '../../outside/app-store/signed-data';
import { readTransaction } from '../../outside/app-store/client';
import { googlePlay } from '../../outside/google-play';
import { startTestServer } from '../../testing';
import { openBooks } from '../../testing/books';
import { planCommand } from './plan-command';
import { redeemReceipt } from './purchases';
import { checkAllSubscriptions, settleEndedPlans } from './store-checks';

const server = await startTestServer({
  DEFAULT_PLAN: 'basic',
  STORE_REVIEWERS: 'Review@example.com',
  TERMS_URL: 'https://haler.example/terms',
});
afterAll(() => server.close());
const { platform } = server;
afterEach(() => platform.outside.clearFaults());
const apple = (await server.standIn(appStore)).system;
const sandbox = (await server.standIn(appStoreSandbox)).system;
const play = await server.standIn(googlePlay);
const google = play.system;

const DAY = 86_400_000;
const inDays = days => server.clock.now().getTime() + days * DAY;
const passDays = days => server.travel(new Date(inDays(days)));
const planOf = async user => (await user.call(accountRoutes.getMe)).plan;
const redeem = (user, store, receipt) => user.call(planRoutes.redeem, { body: { store, receipt } });
const refusal = async (user, store, receipt) =>
  (await user.refusal(planRoutes.redeem, { body: { store, receipt } })).code;
const haler = async (...args) => {
  const lines = [];
  await planCommand.run({ platform, args, cwd: '.', print: line => lines.push(line) });
  return lines.join();
};

async function notify(store, body) {
  const response = await fetch(`${server.url}/store-notices/${store}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  await platform.jobs.drain();
  return response.status;
}

describe('App Store', () => {
  const sell = (user, fields = {}, store = apple) =>
    store.sell({
      productId: PRODUCT_IDS.pro,
      appAccountToken: user.user.id.toUpperCase(),
      ...fields,
    });

  test('a purchase renews, has its grace, and stays refunded when its receipt is replayed', async () => {
    const user = await server.user();
    const sale = sell(user);
    const receipt = await apple.sign(sale);
    expect(await redeem(user, 'apple', receipt)).toMatchObject({
      plan: 'pro',
      subscription: { source: 'apple', renews: true },
    });

    sale.expiresDate = inDays(60);
    expect(await notify('apple', await apple.notice('DID_RENEW', sale))).toBe(200);
    await passDays(59);
    expect(await planOf(user)).toBe('pro');

    await passDays(2);
    sale.gracePeriodExpiresDate = inDays(15);
    await settleEndedPlans.run(platform);
    expect(await planOf(user)).toBe('pro');
    await platform.jobs.drain();
    expect(server.mail.to(user.user.email)).toEqual([]);

    sale.revocationDate = inDays(0);
    await notify('apple', await apple.notice('REFUND', sale));
    expect(await planOf(user)).toBe('basic');
    expect(await refusal(user, 'apple', receipt)).toBe('purchase_not_active');
  });

  test('forged receipts and notices are refused', async () => {
    const user = await server.user();
    const sale = sell(user);
    const content = { ...sale, signedDate: inDays(0) };
    const [header, , signature] = (await apple.sign(sale)).split('.');
    const raised = Buffer.from(
      JSON.stringify({ ...content, productId: PRODUCT_IDS.team }),
    ).toString('base64url');
    const forged = [
      'not a receipt',
      `${header}.${raised}.${signature}`,
      await madeUpChain().sign(content),
      await madeUpChain().sign(content, { shownRoot: apple.chain.rootCertificate }),
      await apple.sign(sale, { marked: false }),
      await apple.sign(sale, { until: '2021-01-01' }),
      await apple.sign({ ...sale, bundleId: 'cz.example.other' }),
      await apple.sign({ ...sale, environment: 'Xcode' }),
      await apple.sign({ ...sale, originalTransactionId: '1' }),
      await apple.sign(sell(user, { productId: 'cz.example.coins' })),
    ];
    for (const receipt of forged)
      expect(await refusal(user, 'apple', receipt)).toBe('purchase_invalid');
    expect(await notify('apple', { signedPayload: forged[2] })).toBe(422);
    expect(await planOf(user)).toBe('basic');
    await expect(readTransaction(await apple.sign(sale), APPLE_ROOT)).rejects.toThrow(
      'purchase_invalid',
    );
  });

  test('an expired receipt is refused, and a sandbox one unless a reviewer sends it', async () => {
    const [user, reviewer] = [
      await server.user(),
      await server.user({ email: 'review@example.com' }),
    ];
    const expired = await apple.sign(sell(user, { expiresDate: inDays(-1) }));
    expect(await refusal(user, 'apple', expired)).toBe('purchase_not_active');
    expect(await refusal(user, 'apple', await sandbox.sign(sell(user, {}, sandbox)))).toBe(
      'purchase_is_test',
    );
    expect(
      (await redeem(reviewer, 'apple', await sandbox.sign(sell(reviewer, {}, sandbox)))).plan,
    ).toBe('pro');
  });

  test('a receipt serves one account, also when two race for one that names nobody', async () => {
    const users = [await server.user(), await server.user()];
    expect(await refusal(users[1], 'apple', await apple.sign(sell(users[0])))).toBe(
      'purchase_taken',
    );
    const receipt = await apple.sign(sell(users[0], { appAccountToken: undefined }));
    await Promise.allSettled(users.map(user => redeem(user, 'apple', receipt)));
    expect((await Promise.all(users.map(planOf))).sort()).toEqual(['basic', 'pro']);
  });
});

describe('Google Play', () => {
  const sell = (user, fields = {}) =>
    google.sell({ productId: PRODUCT_IDS.pro, accountId: user.user.id, ...fields });

  test('a purchase is acknowledged, replaced by a change of plan, and follows its notices', async () => {
    const user = await server.user();
    const team = sell(user, { productId: PRODUCT_IDS.team });
    expect((await redeem(user, 'google', team.token)).plan).toBe('team');
    expect(team.acknowledged).toBe(true);
    const pro = sell(user, { replaces: team.token });
    expect((await redeem(user, 'google', pro.token)).plan).toBe('pro');

    const plans = { CANCELED: 'pro', ON_HOLD: 'basic', IN_GRACE_PERIOD: 'pro', EXPIRED: 'basic' };
    for (const [state, plan] of Object.entries(plans)) {
      pro.state = state;
      expect(await notify('google', google.notice(pro))).toBe(200);
      expect(await planOf(user)).toBe(plan);
    }
  });

  test('unknown, unpaid, test and other people’s tokens are refused, and not acknowledged', async () => {
    const [user, other] = [await server.user(), await server.user()];
    const sales = {
      purchase_not_active: sell(user, { state: 'PENDING' }),
      purchase_is_test: sell(user, { isTest: true }),
      purchase_taken: sell(other),
    };
    for (const [code, sale] of Object.entries(sales)) {
      expect(await refusal(user, 'google', sale.token)).toBe(code);
      expect(sale.acknowledged).toBe(false);
    }
    for (const token of ['unknown', '..', 'a/b'])
      expect(await refusal(user, 'google', token)).toBe('purchase_invalid');
  });

  test('the daily check finds a refund, and an outage takes nothing away', async () => {
    const user = await server.user();
    const sale = sell(user);
    await redeem(user, 'google', sale.token);
    sale.state = 'EXPIRED';
    play.fault = 'maintenance';
    expect(await refusal(user, 'google', sale.token)).toBe('store_unavailable');
    await checkAllSubscriptions.run(platform);
    expect(await planOf(user)).toBe('pro');
    play.fault = null;
    await checkAllSubscriptions.run(platform);
    expect(await planOf(user)).toBe('basic');
  });
});

test('a real server never takes the fake', async () => {
  const { user } = await server.user();
  const real = { ...platform, settings: { ...platform.settings, STAND_INS: false } };
  const purchase = { store: 'fake', receipt: `${PRODUCT_IDS.pro}:1` };
  await expect(redeemReceipt(real, user, purchase)).rejects.toThrow('purchase_invalid');
});

test('when a plan ends its owner is told once, and the books stay', async () => {
  const owner = await server.owner();
  await redeem(owner, 'fake', `${PRODUCT_IDS.pro}:${owner.user.id}`);
  const books = await openBooks(owner);
  const invoice = await books.issued();
  expect((await owner.call(planRoutes.usage)).usage[0]).toEqual({
    limit: 'invoicesPerMonth',
    used: 1,
    max: null,
  });

  await passDays(31);
  expect(await planOf(owner)).toBe('basic');
  await settleEndedPlans.run(platform);
  await settleEndedPlans.run(platform);
  await platform.jobs.drain();
  expect(server.mail.to(owner.user.email).map(mail => mail.subject)).toEqual([
    'Your Pro plan has ended',
  ]);
  expect((await owner.call(todoRoutes.list)).items.map(todo => todo.title)).toContain(
    'Your Pro plan has ended',
  );
  expect((await books.get(invoice)).number).toBe(invoice.number);
  expect(await refusal(owner, 'fake', `${PRODUCT_IDS.pro}:${owner.user.id}`)).toBe(
    'purchase_not_active',
  );
});

test('the operator’s plan runs to its last day, and a bought one outlasts it', async () => {
  const user = await server.user();
  await redeem(user, 'fake', `${PRODUCT_IDS.pro}:${user.user.id}`);
  const lastDay = addDays(server.clock.today(), 3);
  expect(await haler(user.user.email, 'team', lastDay)).toContain('team (operator, until');
  await server.travel(lastDay);
  expect(await planOf(user)).toBe('team');
  await passDays(1);
  await settleEndedPlans.run(platform);
  expect(await haler(user.user.email)).toContain('pro (fake');
  await expect(haler(user.user.email, 'gold')).rejects.toThrow('usage');
});

test('the offers come with the operator’s legal pages', async () => {
  expect((await (await server.user()).call(planRoutes.own)).legalPages).toEqual({
    terms: 'https://haler.example/terms',
    privacy: null,
  });
});
