import { expenseRoutes } from '@haler/contract/expenses';
import { documentRoutes } from '@haler/contract/documents';
import { stockRoutes } from '@haler/contract/stock';
import { randomUUID } from 'node:crypto';
import { openBooks } from '../apps/server/src/testing/books';
import { shoptetExport } from '../apps/server/src/testing/made-up-orders';
import { accessFaults, openApp } from './support/app';
import { expect, test } from './support/fixtures';

const TODAY = '2026-06-15';
const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
const box = (page, name) => page.getByRole('textbox', { name, exact: typeof name === 'string' });
const inSheet = (page, name) => button(page.getByRole('dialog').last(), name);
const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();
const beside = (page, label) =>
  page
    .getByText(label, { exact: true })
    .filter({ visible: true })
    .first()
    .locator('xpath=ancestor::div[count(*)=2][1]');

async function look(page) {
  expect(await accessFaults(page)).toEqual([]);
}

test('one month of a small company ends in statements that balance', async ({ page, server }) => {
  test.slow();
  await server.travel(TODAY);
  await page.clock.install({ time: `${TODAY}T10:00:00Z` });
  const owner = await server.owner({ vatPayer: true });

  await openApp(page, owner, '/stock');
  await button(page, 'Add an item').click();
  await box(page, 'Name').fill('Hrnek');
  await box(page, 'Code').fill('H-01');
  await inSheet(page, 'Save').click();
  await button(page, 'Record a movement').click();
  await box(page, 'Quantity').fill('10');
  await box(page, 'Total cost').fill('900');
  await inSheet(page, 'Save').click();
  await expect(beside(page, 'Average cost')).toContainText('90.00');
  await look(page);

  await page.goto('/orders');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Upload a Shoptet export').click();
  await (
    await chooser
  ).setFiles({
    name: 'orders.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(shoptetExport(TODAY)),
  });
  await expect(button(page, 'Issue the invoice')).toBeVisible();
  await look(page);
  await button(page, 'Issue the invoice').click();
  await button(page, 'Issue the invoice').last().click();
  await button(page, 'Open the invoice').click();
  await button(page, 'Mark paid').click();
  await inSheet(page, 'Record the payment').click();
  await expect
    .poll(async () => (await owner.call(documentRoutes.list)).items[0].state)
    .toBe('paid');

  await owner.call(expenseRoutes.create, {
    body: {
      supplierName: 'Keramika',
      category: 'goods',
      date: TODAY,
      totalGross: 108_900,
      vatRows: [{ rate: 21, base: 90_000, vat: 18_900 }],
    },
  });

  await page.goto('/payroll');
  await button(page, 'Add an employee').click();
  await box(page, 'Full name').fill('Jana Malá');
  await box(page, 'Gross monthly salary').fill('35000');
  await page.getByRole('switch', { name: /taxpayer’s declaration/ }).click();
  await look(page);
  await button(page, 'Save').click();
  await button(page, 'Run payroll').click();
  await box(page, 'Bonus: Jana Malá').fill('5000');
  await inSheet(page, 'Work out the pay').click();
  const payslip = page.waitForEvent('download');
  await button(page, /Jana Malá.*net .*31,930/).click();
  expect((await payslip).suggestedFilename()).toBe('vyplatni-paska-2026-06.pdf');
  await button(page, 'Mark as paid').first().click();
  await inSheet(page, 'Save').click();
  await expect(shown(page, /^Paid on 15/)).toBeVisible();
  await look(page);

  await page.goto('/taxes');
  await expect(button(page, /^Pay wage tax and insurance/)).toContainText('20 Jul');

  await page.goto('/ledger');
  await button(page, 'Start the books').click();
  await button(page, 'Opening balances').click();
  for (const [side, account] of [
    ['Debit', '221 Bank accounts'],
    ['Credit', '411 Registered capital'],
  ]) {
    await button(page, new RegExp(`^${side}`)).click();
    await page.getByRole('dialog').getByText(account).click();
  }
  await box(page, 'Amount').fill('100000');
  await look(page);
  await button(page, 'Post').click();
  await button(page, /^Balance sheet/).click();
  // Bank 100,000 + 599 − 31,930, eight mugs at 90, and VAT of 189 − 103.92 to get back.
  await expect(beside(page, 'Assets')).toContainText('69,474.08');
  await expect(beside(page, 'Equity and liabilities')).toContainText('69,474.08');
  // Sales 494.88 + 0.20, less two mugs, wages 40,000 and insurance 13,520.
  await expect(beside(page, 'Profit or loss')).toContainText(/[-−].*53,204.92/);
  await look(page);
  await button(page, /Goods in stock/).click();
  await expect(beside(page, 'Closing')).toContainText('720.00');
  await look(page);

  await page.goto('/ledger/chart');
  await page.getByRole('searchbox').fill('zbozi na sklade');
  await expect(button(page, /^\d{3}/)).toHaveText([/^132 Goods in stock/]);
  // A link to someone who was removed must not open as a new employee's form.
  await page.goto(`/payroll/employee?id=${owner.companyId}`);
  await expect(button(page, 'Go back')).toBeVisible();
});

test('an invoice line names a stock item, and going below zero is confirmed', async ({
  page,
  server,
}) => {
  const owner = await server.owner();
  const item = { params: { itemId: randomUUID() } };
  await owner.call(stockRoutes.save, { body: { id: item.params.itemId, name: 'Hrnek' } });
  const draft = await (await openBooks(owner)).draft({ lines: [] });
  await openApp(page, owner, `/documents/${draft.id}`);
  await button(page, 'Add a line').click();
  await button(page, /^Take from stock/).click();
  await page.getByRole('dialog').last().getByText('Hrnek').click();
  await box(page, /^Price/).fill('200');
  await look(page);
  await button(page, 'Done').click();
  await button(page, 'Issue').click();
  await button(page, 'Go below zero').click();
  await expect.poll(async () => (await owner.call(stockRoutes.get, item)).qty).toBe('-1');
});

test('Pro is offered the upgrade in each module', async ({ page, server }) => {
  await openApp(page, await server.owner({ plan: 'pro' }));
  for (const link of ['/ledger', '/payroll', '/stock', '/orders']) {
    await page.goto(link);
    await expect(shown(page, /Team/)).toBeVisible();
  }
});
