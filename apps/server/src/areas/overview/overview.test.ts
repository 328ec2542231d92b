import { randomUUID } from 'node:crypto';
import { documentRoutes } from '@haler/contract/documents';
import { overviewRoutes as routes } from '@haler/contract/overview';
import { todoRoutes } from '@haler/contract/todos';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../../testing';
import { openBooks } from '../../testing/books';
import { saveExpense } from '../expenses';

const server = await startTestServer();
afterAll(() => server.close());
beforeEach(() => server.travel('2027-05-12'));

const sale = (crowns, more = {}) => ({
  lines: [{ text: 'Work', unitPrice: crowns * 100 }],
  ...more,
});

test('figures keep currencies apart, and the chart counts an advance with its invoice once', async () => {
  const owner = await server.owner({ plan: 'basic' });
  expect(await owner.call(routes.get)).toMatchObject({
    unpaid: [],
    checklist: { hasBankAccount: true, hasCustomer: false, hasIssuedDocument: false },
  });
  const { issued, issue, draft, pay, on } = await openBooks(owner);
  await pay(await issued(sale(1000, { issueDate: '2027-04-01' })), { amount: 40000 });
  await issued(sale(100, { currency: 'EUR', fxRate: '25' }));
  await draft(sale(9999));
  const advance = await issued(sale(500, { type: 'advance' }));
  await pay(advance);
  await issue(
    await owner.call(documentRoutes.convert, { ...on(advance), body: { to: 'invoice' } }),
  );
  await saveExpense(await owner.scope(), { date: '2027-04-20', totalGross: 30000 });

  const overview = await owner.call(routes.get);
  expect(overview).toMatchObject({
    unpaid: [
      { currency: 'CZK', amount: 60000, count: 1 },
      { currency: 'EUR', amount: 10000, count: 1 },
    ],
    overdue: [{ currency: 'CZK', amount: 60000, count: 1 }],
    paidThisMonth: [{ currency: 'CZK', amount: 90000, count: 2 }],
    invoiceUsage: { used: 3, limit: 10 },
    checklist: {
      hasCustomer: true,
      hasIssuedDocument: true,
      hasSentDocument: false,
      hasExpense: true,
    },
  });
  expect(overview.chart).toHaveLength(12);
  expect(overview.chart.slice(-2)).toEqual([
    { month: '2027-04', income: 100000, expenses: 30000 },
    { month: '2027-05', income: 300000, expenses: 0 },
  ]);
});

test('the rolling meter warns early, and only the calendar year says to register', async () => {
  const owner = await server.owner();
  const { issued } = await openBooks(owner);
  const watch = async () => (await owner.call(routes.get)).vatTurnover;
  await issued(sale(100_000, { taxableDate: '2026-05-12' }));
  await issued(sale(1_600_000, { taxableDate: '2026-05-13' }));
  expect(await watch()).toMatchObject({
    rolling: { amount: 160_000_000, level: 'warning' },
    calendarYear: { amount: 0, level: 'ok' },
  });
  await issued(sale(2_000_000, { taxableDate: '2027-04-01' }));
  expect(await watch()).toMatchObject({
    rolling: { level: 'alert' },
    calendarYear: { level: 'warning' },
    mustRegister: null,
  });
  await issued(sale(1, { taxableDate: '2027-05-03' }));
  expect((await watch()).mustRegister).toEqual({
    exceededOn: '2027-05-03',
    applyBy: '2027-05-17',
    payerFrom: '2028-01-01',
  });
  await issued(sale(536_500));
  expect((await watch()).mustRegister.payerFrom).toBe('2027-05-13');
  expect((await owner.call(todoRoutes.list)).items).toContainEqual(
    expect.objectContaining({ title: 'Register for VAT', dueDate: '2027-05-17' }),
  );
  expect((await (await server.owner({ vatPayer: true })).call(routes.get)).vatTurnover).toBeNull();
});

test('occasional income warns at 50,000 and is taxable only above it', async () => {
  const owner = await server.owner();
  const add = (date, amount, id = randomUUID()) =>
    owner.call(routes.addOccasional, { body: { id, date, amount, description: 'Apples' } });
  const level = async () => (await owner.call(routes.get)).occasionalIncome.level;
  await add('2026-12-31', 100);
  const first = await add('2027-01-01', 5_000_000);
  await add('2027-01-01', 5_000_000, first.id);
  expect(await level()).toBe('warning');
  await add('2027-02-01', 1);
  expect(await level()).toBe('alert');
  await owner.call(routes.deleteOccasional, { params: { entryId: first.id } });
  expect([await level(), (await owner.call(routes.listOccasional)).items.length]).toEqual([
    'ok',
    2,
  ]);
});
