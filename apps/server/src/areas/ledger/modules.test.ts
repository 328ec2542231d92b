import { documentRoutes } from '@haler/contract/documents';
import { ledgerRoutes } from '@haler/contract/ledger';
import { orderRoutes } from '@haler/contract/orders';
import { payrollRoutes } from '@haler/contract/payroll';
import { stockRoutes } from '@haler/contract/stock';
import { describe, expect, test } from 'vitest';
import { sendWebhook, shoptetExport, wooOrder } from '../../testing/made-up-orders';
import { TODAY, startLedgerTests } from './testing';

const { server, openCompany } = await startLedgerTests();

test.each(['basic', 'pro'])('%s is offered the upgrade', async plan => {
  const owner = await server.owner({ plan });
  const refusals = [
    await owner.refusal(ledgerRoutes.start),
    await owner.refusal(payrollRoutes.run, { body: { month: '2026-05' } }),
    await owner.refusal(stockRoutes.save, { body: { name: 'Hrnek' } }),
    await owner.refusal(orderRoutes.connect),
  ];
  expect(refusals.map(one => one.status)).toEqual([402, 402, 402, 402]);
});

describe('stock', () => {
  test('goods leave at the average cost and come back at the same', async () => {
    const { owner, item, move, mugs, issued, credit, balances, todos } = await openCompany();
    await move({ kind: 'receipt', qty: '2', cost: 20_000 });
    await move({ kind: 'receipt', qty: '4', cost: 70_000 });
    const invoice = await issued({ lines: mugs('2') });
    expect(await owner.call(stockRoutes.get, item)).toMatchObject({ qty: '4', value: 60_000 });
    expect(await todos()).toContain(`stock:${item.params.itemId}`);
    expect(await balances()).toMatchObject({ 132: 60_000, 604: -33_058 });
    await move({ kind: 'receipt', qty: '1', cost: 90_000 });
    await credit(invoice);
    expect(await move({ kind: 'count', qty: '7' })).toMatchObject({ value: 180_000 });
  });

  test('going below zero needs confirmation, and the next receipt sets the cost', async () => {
    const { owner, on, draft, issue, move, mugs, get } = await openCompany();
    expect(await move({ kind: 'receipt', qty: '1', cost: 10_000 })).toMatchObject({ qty: '1' });
    const invoice = await draft({ lines: mugs('3') });
    expect(await owner.refusal(documentRoutes.issue, on(invoice))).toMatchObject({
      code: 'stock_shortfall',
    });
    expect((await get(invoice)).number).toBeNull();
    await owner.call(stockRoutes.allowShortfall, on(invoice));
    await issue(invoice);
    expect(await move({ kind: 'receipt', qty: '10', cost: 120_000 })).toMatchObject({
      qty: '8',
      value: 96_000,
    });
  });
});

describe('payroll', () => {
  test('a month gives payslips, payments, to-dos and postings, and members see none', async () => {
    const { owner, hire, balances, todos } = await openCompany();
    const { id: employeeId } = await hire({ salary: 3_500_000, children: 1 });
    const run = await owner.call(payrollRoutes.run, {
      body: { month: '2026-05', bonuses: [{ employeeId, amount: 500_000 }] },
    });
    expect(run.payments.map(({ kind, amount, dueDate }) => [kind, amount, dueDate])).toEqual([
      ['wage', 3_319_700, '2026-06-30'],
      ['tax', 216_300, '2026-06-22'],
      ['social', 1_276_000, '2026-06-22'],
      ['health', 540_000, '2026-06-22'],
    ]);
    expect(await todos()).toContain('payroll:levies:2026-05');
    const params = { runId: run.id };
    await owner.call(payrollRoutes.markPaid, { params, body: { what: 'wages', date: TODAY } });
    expect(await balances()).toEqual({
      521: 4_000_000,
      524: 1_352_000,
      336: -1_816_000,
      342: -216_300,
      221: -3_319_700,
    });
    expect(
      await (await server.join(owner, 'member')).refusal(payrollRoutes.pdf, { params, query: {} }),
    ).toMatchObject({ status: 403 });

    expect(await owner.refusal(payrollRoutes.cancel, { params })).toMatchObject({
      code: 'payroll_run_locked',
    });
    await owner.call(payrollRoutes.markPaid, { params, body: { what: 'wages', date: null } });
    await owner.call(payrollRoutes.cancel, { params });
    expect(await balances()).toEqual({});
  });

  test('social insurance stops at the year’s maximum base', async () => {
    const { owner, hire } = await openCompany();
    await hire({ salary: 200_000_000 });
    await owner.call(payrollRoutes.run, { body: { month: '2026-01' } });
    expect(
      (await owner.call(payrollRoutes.run, { body: { month: '2026-02' } })).totals.socialBase,
    ).toBe(35_041_600);
  });

  test.each([
    [{ startDate: '2026-05-11' }, 'payroll_part_month'],
    [{ salary: 449_900 }, 'payroll_small_job'],
  ])('%o is refused', async (fields, code) => {
    const { owner, hire } = await openCompany();
    await hire(fields);
    expect(await owner.refusal(payrollRoutes.run, { body: { month: '2026-05' } })).toMatchObject({
      code,
    });
  });
});

describe('orders', () => {
  const listed = async owner => (await owner.call(orderRoutes.list)).items;

  test('a Shoptet order is taken once, and invoiced once for the shop’s total', async () => {
    const { owner, move, get, item } = await openCompany();
    await move({ kind: 'receipt', qty: '10', cost: 90_000 });
    const upload = bytes =>
      owner.call(orderRoutes.upload, { files: [{ name: 'orders.csv', bytes }] });
    expect([await upload(shoptetExport(TODAY)), await upload(shoptetExport(TODAY))]).toEqual([
      { added: 1, known: 0 },
      { added: 0, known: 1 },
    ]);
    await expect(upload('code;date\n1;2026-01-01')).rejects.toThrow(/order_columns_missing/);
    const [{ id: orderId }] = await listed(owner);
    await Promise.all([1, 2].map(() => owner.call(orderRoutes.invoice, { params: { orderId } })));
    const [order] = await listed(owner);
    expect(await get({ id: order.documentId })).toMatchObject({
      totalGross: 59_900,
      totalVat: 10_392,
      variableSymbol: '5001',
      customerName: 'Eva Nová',
    });
    expect((await owner.call(stockRoutes.get, item)).qty).toBe('8');
  });

  test('WooCommerce must sign, and only the rule issues by itself', async () => {
    const { owner, move, get } = await openCompany();
    await move({ kind: 'receipt', qty: '10', cost: 90_000 });
    const { secret } = await owner.call(orderRoutes.connect);
    const { webhookUrl } = await owner.call(orderRoutes.settings);
    async function send(changes = {}) {
      expect(await sendWebhook(webhookUrl, secret, wooOrder(TODAY, changes))).toBe(200);
      await server.platform.jobs.drain();
      return (await listed(owner)).find(one => one.number === (changes.number ?? '77'));
    }
    expect(await sendWebhook(webhookUrl, 'another secret', wooOrder(TODAY))).toBe(401);
    expect(
      (await fetch(webhookUrl, { method: 'POST', body: new URLSearchParams({ webhook_id: '3' }) }))
        .status,
    ).toBe(200);
    expect(await send({ id: 76, number: '76' })).toMatchObject({ state: 'ready' });

    await owner.call(orderRoutes.setRule, { body: { automatic: true } });
    const { documentId } = await send();
    expect(await send()).toMatchObject({ documentId, problem: null });
    const invoice = await get({ id: documentId });
    expect(invoice).toMatchObject({ state: 'paid', totalGross: 44_770, totalVat: 7770 });
    expect(invoice.frozen.lines.map(line => [line.text, line.qty])).toEqual([
      ['Hrnek – žlutý', '2'],
      ['Hrnek – žlutý', '1'],
      ['Sleva', '1'],
      ['Balík', '1'],
    ]);
    expect((await send({ status: 'refunded' })).problem).toMatch(/credit note/);

    const shipping_lines = [{ method_title: 'Paket', total: '100.00', total_tax: '19.00' }];
    expect(await send({ id: 78, number: '78', shipping_lines, total: '445.70' })).toMatchObject({
      state: 'draft',
      problem: expect.stringMatching(/VAT/),
    });
    expect(await send({ id: 79, number: '79', total: '500.00' })).toMatchObject({
      state: 'draft',
      problem: expect.stringMatching(/add up/),
    });
  });
});
