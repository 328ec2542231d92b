import { expenseRoutes } from '@haler/contract/expenses';
import { paperPdf, paperPhoto, tillReceipt } from '../apps/server/src/testing/made-up-papers';
import { accessFaults, openApp } from './support/app';
import { expect, test } from './support/fixtures';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const box = (page, name) => page.getByRole('textbox', { name, exact: true });

async function choose(page, opener, name, mimeType, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: opener }).click();
  await (await chooser).setFiles({ name, mimeType, buffer });
}

test('a photo that is read and closed leaves no expense, and counts one reading', async ({
  page,
  server,
}) => {
  const owner = await server.owner({ plan: 'basic' });
  await openApp(page, owner, '/expenses');
  await button(page, 'Add an expense').last().click();
  await expect(page.getByText('Readings left this month: 30')).toBeVisible();
  await choose(page, 'Take a photo', 'receipt.jpg', 'image/jpeg', await paperPhoto(tillReceipt()));

  await expect(box(page, 'Total with VAT')).toHaveValue(/^484(\.00)?$/, { timeout: 30_000 });
  await expect(box(page, 'VAT amount')).toHaveValue(/^84(\.00)?$/);
  expect(await accessFaults(page)).toEqual([]);
  await button(page, 'Discard').click();

  await expect(page.getByText('No expenses yet')).toBeVisible();
  expect((await owner.call(expenseRoutes.list)).items).toEqual([]);
  expect(await owner.call(expenseRoutes.quota)).toEqual({ used: 1, limit: 30 });
});

test('a dropped PDF is confirmed, found again as a duplicate, corrected and voided', async ({
  page,
  server,
}) => {
  const owner = await server.owner({ vatPayer: true });
  const bytes = [...(await paperPdf([tillReceipt()]))];
  async function drop() {
    const dataTransfer = await page.evaluateHandle(data => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([new Uint8Array(data)], 'a.pdf', { type: 'application/pdf' }));
      return transfer;
    }, bytes);
    await page.dispatchEvent('body', 'drop', { dataTransfer });
  }
  await openApp(page, owner, '/expenses');
  await expect(page.getByText('No expenses yet')).toBeVisible();
  await drop();
  await button(page, 'Save expense').click();
  const card = page.getByRole('button', { name: /Papírnictví Sojka.*484\.00/ });
  await expect(card).toBeVisible();
  expect(await accessFaults(page)).toEqual([]);

  await drop();
  await expect(page.getByText('You may have saved this already')).toBeVisible();
  await button(page, 'Discard').click();

  await card.click();
  await button(page, 'Correct').click();
  await box(page, 'Private share, %').fill('50');
  await button(page, 'Save expense').click();
  await expect(button(page, 'Correct')).toBeVisible();
  await expect(page.getByText(/^200\.00\sCZK$/).filter({ visible: true })).toBeVisible();

  await page.getByRole('button', { name: /More actions/ }).click();
  await button(page, 'Void').click();
  await expect(page.getByText('Void this expense?')).toBeVisible();
  await button(page, 'Void').last().click();
  await expect(page.getByText(/It counts in no sum/)).toBeVisible();
  expect((await owner.call(expenseRoutes.list)).items).toEqual([]);
});

test('a broken file opens the manual form, which splits VAT from the total', async ({
  page,
  server,
}) => {
  const owner = await server.owner({ plan: 'basic', vatPayer: true });
  await openApp(page, owner, '/expenses/new');
  await choose(page, 'Choose a file', 'a.pdf', 'application/pdf', Buffer.from('%PDF-1.7 cut off'));
  await expect(page.getByText(/This file is damaged/)).toBeVisible();
  await button(page, 'Includes 21%').click();
  await box(page, 'Total with VAT').fill('1 210');
  await button(page, 'Save expense').click();

  await expect(page.getByText('1 expense', { exact: true })).toBeVisible();
  expect((await owner.call(expenseRoutes.list)).items).toMatchObject([
    { totalGross: 121000, vatRows: [{ rate: 21, base: 100000, vat: 21000 }], fileId: null },
  ]);
  expect((await owner.call(expenseRoutes.quota)).used).toBe(0);
});

test('with no readings left the manual form opens directly; an accountant only looks', async ({
  page,
  server,
}) => {
  const owner = await server.owner({ plan: 'basic' });
  await server.platform.db.query(
    'insert into readings select $1, $2, gen_random_uuid() from generate_series(1, 30)',
    [owner.companyId, server.clock.today().slice(0, 7)],
  );
  await openApp(page, owner, '/expenses/new');
  await expect(page.getByText(/Your plan reads 30 receipts a month/)).toBeVisible();
  await expect(box(page, 'Total with VAT')).toBeVisible();

  const client = await server.owner();
  const { id } = await client.call(expenseRoutes.create, {
    body: { date: '2026-03-05', totalGross: 100, supplierName: 'Sojka' },
  });
  await openApp(page, await server.join(client, 'accountant'), `/expenses/${id}`);
  await expect(page.getByRole('main').getByText('Sojka').filter({ visible: true })).toBeVisible();
  await expect(
    page.getByRole('button', { name: /Correct|Paid today|More actions|Add an expense/ }),
  ).toHaveCount(0);
});
