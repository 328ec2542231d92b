import { dataBoxRoutes } from '@haler/contract/data-box';
import { madeUpCertificate } from '../apps/server/src/outside/certificates/made-up';
import { openBooks } from '../apps/server/src/testing/books';
import { accessFaults, openApp } from './support/app';
import { expect, test } from './support/fixtures';

const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
const field = (page, name) => page.getByRole('textbox', { name });

test('a payer completes the profile, traces a figure and files the return', async ({
  page,
  server,
}) => {
  const owner = await server.owner({
    plan: 'pro',
    vatPayer: true,
    dic: 'CZ8001010006',
    taxRegime: 'standard',
    taxOffice: '451',
  });
  const day = '2026-03-10';
  await (
    await openBooks(owner)
  ).issued({
    issueDate: day,
    taxableDate: day,
    priceMode: 'net',
    lines: [{ text: 'Work', unitPrice: 1_000_000, vatRate: 21 }],
  });
  await owner.call(dataBoxRoutes.connect, {
    files: [{ name: 'box.p12', bytes: madeUpCertificate('') }],
    body: { understandsDelivery: 'true' },
  });

  await openApp(page, owner, '/taxes/form?form=vatReturn&period=2026-03');
  await expect(page.getByText(/needs these in your tax profile: first name/)).toBeVisible();
  await expect(button(page, 'File by data box')).toHaveCount(0);
  await button(page, 'Open').click();
  await field(page, 'First name').fill('Jan');
  await field(page, 'Surname').fill('Vzorový');
  await field(page, 'Activity code').fill('62');
  await button(page, 'Save').click();
  await expect(page.getByText('Check the number of digits.')).toBeVisible();
  await field(page, 'Activity code').fill('621000');
  expect(await accessFaults(page)).toEqual([]);
  await button(page, 'Save').click();

  await button(page, /^1\. Sales in Czechia/).click();
  await expect(button(page, /Nord Corp/)).toContainText('2,100');
  await page.goBack();
  const download = page.waitForEvent('download');
  await button(page, 'Official XML').click();
  expect((await download).suggestedFilename()).toBe('vat-return-2026-03.xml');
  await button(page, 'File by data box').click();
  await expect(page.getByText(/Finanční úřad pro hlavní město Prahu \(7nyn2d9\)/)).toBeVisible();
  await button(page, 'Send').click();
  await expect(button(page, 'The filed form')).toBeVisible();
  await expect(button(page, 'File by data box')).toHaveCount(0);
  expect(await accessFaults(page)).toEqual([]);
});

test('a calendar entry is marked as done, and an accountant only reads', async ({
  page,
  server,
}) => {
  const owner = await server.owner({ plan: 'pro', taxRegime: 'standard' });
  await openApp(page, owner, '/taxes');
  await expect(page.getByRole('main').getByText('Haler is not a tax adviser.')).toBeVisible();
  const entry = button(page, /^Health insurance advance/).first();
  const [title] = /Health insurance advance, \w+ \d{4}/.exec(await entry.innerText());
  await entry.click();
  await button(page, 'Mark as done').click();
  await expect(button(page, new RegExp(title))).toHaveCount(0);
  expect(await accessFaults(page)).toEqual([]);

  await openApp(page, await server.join(owner, 'accountant'), '/taxes');
  await button(page, /^Social security advance/)
    .first()
    .click();
  await expect(page.getByText('Due', { exact: true })).toBeVisible();
  await expect(button(page, /Mark as done|Tax profile/)).toHaveCount(0);
});

test('a cash receipt explains the duty until a certificate is uploaded', async ({
  page,
  server,
}) => {
  const owner = await server.owner();
  const books = await openBooks(owner);
  const receipt = await books.draft({ type: 'cashReceipt', paymentMethod: 'cash' });
  await openApp(page, owner, `/documents/${receipt.id}`);
  await expect(page.getByText('Payments in person must be reported')).toBeVisible();
  await button(page, 'Set it up').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, /Certificate file/).click();
  await (
    await chooser
  ).setFiles({ name: 'till.p12', mimeType: 'application/x-pkcs12', buffer: madeUpCertificate('') });
  await field(page, 'Taxpayer’s number').fill('CZ8001010006');
  await field(page, 'Unit’s number').fill('11');
  await button(page, 'Start reporting').click();
  await expect(button(page, 'Stop reporting')).toBeVisible();

  await books.issue(receipt);
  await server.platform.jobs.drain();
  await openApp(page, owner, `/documents/${receipt.id}`);
  await expect(page.getByText('EET: reported')).toBeVisible();
});
