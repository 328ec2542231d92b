import { customerRoutes } from '@haler/contract/customers';
import { documentRoutes } from '@haler/contract/documents';
import { expenseRoutes } from '@haler/contract/expenses';
import { TEST_ADDRESS } from '../apps/server/src/testing';
import { paperPhoto, tillReceipt } from '../apps/server/src/testing/made-up-papers';
import { accessFaults, openApp } from './support/app';
import { expect, test } from './support/fixtures';

const button = (page, name) => page.getByRole('button', { name, exact: true });

async function write(page, text) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.keyboard.press('Enter');
}

test('the chat issues an invoice and saves an expense from a photo', async ({ page, server }) => {
  const owner = await server.owner();
  await owner.call(customerRoutes.create, {
    body: { name: 'Depo 33 s.r.o.', address: TEST_ADDRESS, email: 'depo@example.com' },
  });
  await openApp(page, owner);
  await page
    .getByRole('main')
    .getByRole('button', { name: /Chat bot/ })
    .click();
  await expect(page.getByText('Just say what you need')).toBeVisible();
  await write(page, 'Bill Depo 33, 6 hours of editing at 900');
  await expect(page.getByText('Editing, 6 h × 900')).toBeVisible();
  await write(page, 'make it 8 hours');
  await expect(page.getByText('Editing, 8 h × 900')).toBeVisible();
  expect(await accessFaults(page)).toEqual([]);
  await button(page, 'Issue').click();
  await expect(page.getByRole('img', { name: /QR payment code/ })).toBeInViewport();
  const download = page.waitForEvent('download');
  await button(page, 'PDF').click();
  expect((await download).suggestedFilename()).toMatch(/\.pdf$/);
  expect((await owner.call(documentRoutes.list)).items).toMatchObject([
    { state: 'issued', totalGross: 720000 },
  ]);

  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add a receipt').click();
  await page.getByRole('button', { name: 'Choose photos or PDFs' }).click();
  await (
    await chooser
  ).setFiles({
    name: 'receipt.jpg',
    mimeType: 'image/jpeg',
    buffer: await paperPhoto(tillReceipt()),
  });
  await expect(page.getByText('Draft expense')).toBeVisible({ timeout: 30_000 });
  expect((await owner.call(expenseRoutes.list)).items).toEqual([]);
  await page.reload();
  await expect(button(page, 'Save')).toBeInViewport();
  await button(page, 'Save').click();
  await expect(page.getByText(/Expense saved/)).toBeVisible();
  expect((await owner.call(expenseRoutes.list)).items).toMatchObject([
    { totalGross: 48400, source: 'bot' },
  ]);
});

test('a message whose answer is lost can be tried again, and acts once', async ({
  page,
  server,
}) => {
  const owner = await server.owner();
  await openApp(page, owner, '/bot');
  await expect(page.getByText('Just say what you need')).toBeVisible();
  await page.route('**/bot/messages', async route => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await write(page, 'Cash receipt 500 for a haircut');
  await expect(page.getByText(/No answer came/)).toBeVisible();
  await button(page, 'Try again').click();
  await expect(page.getByText('Draft cash receipt')).toHaveCount(1);
  expect((await owner.call(documentRoutes.list)).items).toHaveLength(1);
});
