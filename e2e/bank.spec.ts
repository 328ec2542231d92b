import { cardRoutes } from '@haler/contract/cards';
import { followCardPayments } from '../apps/server/src/areas/cards/follow';
import { fio } from '../apps/server/src/outside/banks';
import { csobGateway } from '../apps/server/src/outside/csob-gateway';
import { openBooks } from '../apps/server/src/testing/books';
import { accessFaults, openApp } from './support/app';
import { expect, test } from './support/fixtures';

const button = (page, name) => page.getByRole('button', { name });

async function giveFile(page, control, name, text) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, control).click();
  await (await chooser).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
}

test('acceptance 6: a statement pays the invoice, and the customer is thanked once', async ({
  page,
  server,
}) => {
  const owner = await server.owner({ plan: 'basic' });
  const books = await openBooks(owner, { email: 'statement-payer@example.com' });
  const invoice = await books.issued({ variableSymbol: '2024001' });
  const statement = amount =>
    `Datum;Objem;VS;Název protiúčtu\n${server.clock.today()};${amount};2024001;Nord Corp`;
  await openApp(page, owner, '/bank');

  await giveFile(page, 'Upload a statement', 'statement.csv', statement('#REF!'));
  await expect(page.getByText('Row 2: “#REF!” is not a valid number')).toBeVisible();
  await giveFile(page, 'Upload a statement', 'statement.csv', statement('12 400,00'));
  await expect(page.getByText('Imported: 1. Matched: 1.')).toBeVisible();
  await expect(button(page, /Nord Corp.*Matched/)).toBeVisible();
  await giveFile(page, 'Upload a statement', 'statement.csv', statement('12400'));
  await expect(page.getByText('Skipped as already known: 1.')).toBeVisible();
  expect(await accessFaults(page)).toEqual([]);

  expect((await books.get(invoice)).state).toBe('paid');
  await expect.poll(() => server.mail.to('statement-payer@example.com').length).toBe(1);
});

test('a bank is connected, and a payment with no symbol is matched by hand and undone', async ({
  page,
  server,
}) => {
  const iban = 'CZ9820100000001234560005';
  const owner = await server.owner({ plan: 'pro', iban });
  const books = await openBooks(owner);
  await books.issued();
  const invoice = await books.issued();
  const { ledger } = (await server.standIn(fio)).system;
  ledger.open('token-1', { iban, currency: 'CZK' });
  ledger.book('token-1', {
    date: server.clock.today(),
    amount: 1_240_000,
    payer: 'Jana Malá',
    message: `Invoice ${invoice.number}`,
  });
  await openApp(page, owner, '/bank');

  await expect(button(page, /1234560005\/2010/)).toBeVisible();
  await button(page, /^Connect a bank/).click();
  await page.getByLabel('API token').fill('token-1');
  await button(page, /^Connect$/).click();
  await expect(button(page, 'Disconnect')).toBeVisible();
  await page.goBack();

  await button(page, /Jana Malá.*Unmatched/).click();
  await button(page, /Named in message/).click();
  await button(page, /^Match$/).click();
  await expect(button(page, 'Undo match')).toBeVisible();
  expect((await books.get(invoice)).state).toBe('paid');
  await button(page, 'Undo match').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Undo match' }).click();
  await expect(button(page, /Named in message/)).toBeVisible();
  expect((await books.get(invoice)).state).toBe('issued');
  expect(await accessFaults(page)).toEqual([]);
});

test('the owner enters the gateway keys, and a customer pays by card', async ({ page, server }) => {
  const owner = await server.owner({ invoiceLanguage: 'en' });
  const books = await openBooks(owner);
  const invoice = await books.issued();
  const keys = (await server.standIn(csobGateway)).system.addMerchant();
  await page.goto(`/i/${invoice.publicToken}`);
  await expect(button(page, 'Pay by card')).toHaveCount(0);

  await openApp(page, owner, '/settings/card-payments');
  await page.getByLabel('Merchant ID').fill(keys.merchantId);
  await giveFile(page, /private key/, 'merchant.key', keys.privateKey);
  await giveFile(page, /public key/, 'gateway.pub', keys.gatewayKey);
  await expect(page.getByText('gateway.pub')).toBeVisible();
  await button(page, 'Check and save').click();
  await expect(page.getByText('Customers can pay by card')).toBeVisible();

  await page.goto(`/i/${invoice.publicToken}`);
  await button(page, 'Pay by card').click();
  await expect(page.getByText('12400.00 CZK')).toBeVisible();
  await button(page, 'Pay').click();
  await button(page, 'Back to the seller').click();
  await expect(page).toHaveURL(`/i/${invoice.publicToken}`);
  await expect(button(page, 'Pay by card')).toHaveCount(0);
  expect(await books.get(invoice)).toMatchObject({ state: 'paid', payments: [{ source: 'card' }] });
});

test('a card payment arrives although the tab is closed half way', async ({ context, server }) => {
  const owner = await server.owner({ invoiceLanguage: 'en' });
  const books = await openBooks(owner, { email: 'card-payer@example.com' });
  const invoice = await books.issued();
  await owner.call(cardRoutes.save, {
    body: (await server.standIn(csobGateway)).system.addMerchant(),
  });

  const tab = await context.newPage();
  await tab.goto(`/i/${invoice.publicToken}`);
  await button(tab, 'Pay by card').click();
  await button(tab, /^Pay$/).click();
  await expect(button(tab, 'Back to the seller')).toBeVisible();
  await tab.close();
  expect((await books.get(invoice)).state).toBe('issued');

  await followCardPayments.run(server.platform);
  expect((await books.get(invoice)).state).toBe('paid');
  await expect.poll(() => server.mail.to('card-payer@example.com').length).toBe(1);
});
