import { customerRoutes } from '@haler/contract/customers';
import { documentRoutes } from '@haler/contract/documents';
import { ARES } from '../apps/server/src/outside/ares/client';
import {
  MADE_UP,
  MADE_UP_ABROAD,
  detailsOf,
} from '../apps/server/src/outside/registers/made-up-subjects';
import { VAT_REGISTER } from '../apps/server/src/outside/vat-register/client';
import { VIES } from '../apps/server/src/outside/vies/client';
import { TEST_ADDRESS } from '../apps/server/src/testing';
import { openBooks } from '../apps/server/src/testing/books';
import { accessFaults, goOffline, openApp } from './support/app';
import { expect, test } from './support/fixtures';

const field = (page, name: string) => page.getByRole('textbox', { name, exact: true });
const button = (page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const waiting = page => page.getByRole('main').getByTestId('waiting-item');
const names = async owner => (await owner.call(customerRoutes.list)).items.map(one => one.name);

async function addByHand(page, name: string, ico = '') {
  await button(page, 'Add').click();
  await button(page, 'Enter details by hand').click();
  await field(page, 'Name').fill(name);
  await button(page, 'Czechia').click();
  await field(page, 'Company ID (IČO)').fill(ico);
  await button(page, 'Save').click();
  await expect(waiting(page).filter({ hasText: name })).toBeVisible();
}

test('a customer comes from the register in few calls, with its warning, and can be deleted', async ({
  page,
  server,
}) => {
  const ares = await server.standIn(ARES);
  await openApp(page, await server.owner(), '/customers');
  await button(page, 'Add a customer').click();
  const before = ares.calls.length;
  // Slower than the first pause, as someone hunting for letters types.
  await page.getByRole('searchbox').pressSequentially('rychle stavby', { delay: 450 });
  await button(page, /Rychlé Stavby Omega.*Limited company · Ostrava/).click();
  await expect(field(page, 'Street and number')).toHaveValue('Důlní 9');
  await expect(page.getByText(/Unreliable VAT payer/)).toBeVisible();
  expect(ares.calls.length - before).toBeLessThanOrEqual(3);
  await button(page, 'Save').click();

  await expect(page.getByTestId('register-card')).toContainText(/Unreliable VAT payer.*Checked on/);
  expect(await accessFaults(page)).toEqual([]);
  await button(page, 'More actions').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('Delete Rychlé Stavby Omega s.r.o.?')).toBeVisible();
  await button(page, 'Delete').click();
  await expect(page.getByText('No customers yet')).toBeVisible();
});

test('a German VAT number typed by hand makes the customer German', async ({ page, server }) => {
  const owner = await server.owner();
  await openApp(page, owner, '/customers/new');
  await button(page, 'Enter details by hand').click();
  await field(page, 'Name').fill('Müller GmbH');
  await field(page, 'Tax number (DIČ)').pressSequentially('DE811569869');
  await expect(button(page, 'Country: Germany')).toBeVisible();
  await button(page, 'Save').click();
  await expect(button(page, 'New invoice')).toBeVisible();
  expect((await owner.call(customerRoutes.list)).items).toMatchObject([
    { dic: 'DE811569869', address: { country: 'DE' } },
  ]);
});

test('a customer typed by hand has no country until one is chosen', async ({ page, server }) => {
  const owner = await server.owner();
  await openApp(page, owner, '/customers/new');
  await button(page, 'Enter details by hand').click();
  await field(page, 'Name').fill('Acme Inc.');
  await button(page, 'Save').click();
  await expect(page.getByText('Choose one of these.')).toBeInViewport();
  await button(page, 'Another country').click();
  await page.getByRole('radio', { name: 'Canada' }).click();
  await button(page, 'Save').click();
  await expect(button(page, 'New invoice')).toBeVisible();
  expect((await owner.call(customerRoutes.list)).items).toMatchObject([
    { address: { country: 'CA' } },
  ]);
});

test('the search says when the register is down, limited, garbled, slow or has too many', async ({
  page,
  server,
}) => {
  const ares = await server.standIn(ARES);
  await openApp(page, await server.owner(), '/customers/new');
  const search = page.getByRole('searchbox');
  for (const [fault, query] of [
    ['down', 'javor'],
    ['limited', 'fenix'],
    ['malformed', 'kometa'],
  ] as const) {
    ares.fault = fault;
    const answered = page.waitForResponse('**/register/search');
    await search.fill(query);
    await answered;
    await expect(page.getByText('The register is not answering')).toBeVisible();
  }
  ares.fault = null;
  await button(page, 'Try again').click();
  await expect(button(page, /Tiskárna Kometa.*insolvency record/)).toBeVisible();

  ares.delayMs = 5000;
  const late = page.waitForRequest('**/register/search');
  await search.fill('soumrak');
  await late;
  await expect(page.getByText('The register is slow right now')).toBeVisible();
  ares.delayMs = 0;
  await search.fill('stavby');
  await expect(page.getByText('Too many businesses match')).toBeVisible();
  await expect
    .poll(() =>
      server.platform.db.query("select key from register_answers where key like 'search:soumrak%'"),
    )
    .toHaveLength(1);
  await expect(page.getByText('Too many businesses match')).toBeVisible();
  await expect(page.getByText('Soumrak Logistika')).toBeHidden();
});

test('with the VAT register down, a customer is filled in and its VAT status is said to be unchecked', async ({
  page,
  server,
}) => {
  (await server.standIn(VAT_REGISTER)).fault = 'down';
  await openApp(page, await server.owner(), '/customers/new');
  await page.getByRole('searchbox').fill(MADE_UP.unreliable.ico);
  await expect(field(page, 'Name')).toHaveValue(MADE_UP.unreliable.name);
  await expect(page.getByText('VAT status not checked')).toBeVisible();
  await button(page, 'Save').click();
  const card = page.getByTestId('register-card');
  await expect(card).toContainText('Not known right now');
  await expect(card).not.toContainText('with no warnings');
});

test('with VIES down, a number is not called invalid, and its invoice waits for the proof', async ({
  page,
  server,
}) => {
  const vies = await server.standIn(VIES);
  vies.fault = 'down';
  const dic = MADE_UP_ABROAD.german.vatNumber;
  const owner = await server.owner({ vatPayer: true });
  await openApp(page, owner, '/customers/new');
  await page.getByRole('searchbox').fill(dic);
  await expect(page.getByText('The register is not answering')).toBeVisible();
  await expect(button(page, 'Enter details by hand')).toBeVisible();

  const books = await openBooks(owner, { dic, address: { ...TEST_ADDRESS, country: 'DE' } });
  await page.goto(`/documents/${(await books.issued()).id}`);
  await expect(page.getByText('VIES has not answered yet')).toBeVisible();
  vies.fault = null;
  await server.platform.jobs.drain({ early: true });
  await expect(page.getByText(`${dic} was valid on`)).toBeVisible({ timeout: 15_000 });
});

test('a German VAT number, which discloses no name, keeps nothing of the business filled in before', async ({
  page,
  server,
}) => {
  await openApp(page, await server.owner(), '/customers/new');
  await page.getByRole('searchbox').fill(MADE_UP.cafe.ico);
  await expect(field(page, 'Name')).toHaveValue(MADE_UP.cafe.name);
  await page.getByRole('searchbox').fill('de 999 999 995');
  await expect(field(page, 'VAT number')).toHaveValue('DE999999995');
  for (const name of ['Name', 'Town', 'Company number'])
    await expect(field(page, name)).toHaveValue('');
});

test('an unknown name in a sentence brings register matches, and one tap saves the customer', async ({
  page,
  server,
}) => {
  const owner = await server.owner();
  await openApp(page, owner);
  await page.getByRole('textbox').fill('Invoice Nordic Trade CZK 12,400 for translation');
  await button(page, 'Prepare document').click();
  const picker = page.getByTestId('customer-picker');
  await button(picker, /Nordic Trade a\.s\..*Brno/).click();
  await expect(picker).toContainText('Checked in the business register');
  expect(await names(owner)).toEqual(['Nordic Trade a.s.']);
});

test('a change in the register is a to-do with old and new, applied by one tap', async ({
  page,
  server,
}) => {
  const owner = await server.owner();
  const customer = await owner.call(customerRoutes.create, {
    body: { ...detailsOf(MADE_UP.studio), address: TEST_ADDRESS },
  });
  await server.platform.jobs.runScheduled();
  await openApp(page, owner);
  await page.getByText('The register has other details for Studio 54').click();
  await expect(page.getByRole('main')).toContainText(
    /You haveLipová 4.*The register saysKřižíkova 54/,
  );
  await button(page, 'Use the new details').click();
  await expect(page.getByText('The details are updated')).toBeVisible();
  expect(
    (await owner.call(customerRoutes.get, { params: { customerId: customer.id } })).address.street,
  ).toBe('Křižíkova 54');
});

test('offline work syncs once and in order, reaches a second device, and a refused customer blocks nothing', async ({
  page,
  context,
  browser,
  server,
}) => {
  const owner = await server.owner();
  await openApp(page, owner, '/customers');
  await expect(page.getByText('No customers yet')).toBeVisible();
  await goOffline(page);
  await addByHand(page, 'Twice Ltd', MADE_UP.nordCorp.ico);
  await addByHand(page, 'Good Ltd');
  await button(page, 'Back').click();
  await button(page, 'Add').click();
  await button(page, /^Invoice/).click();
  await button(page, /^Choose a customer/)
    .first()
    .click();
  await button(page, /Good Ltd/).click();
  await button(page, 'Save').click();
  await expect(page.getByTestId('customer-picker')).toBeHidden();

  // Meanwhile another device takes that IČO; then the answer to the good customer is lost once.
  await owner.call(customerRoutes.create, { body: detailsOf(MADE_UP.nordCorp) });
  let lost = false;
  await context.route('**/customers', async route => {
    if (lost || !route.request().postData()?.includes('Good Ltd')) return route.continue();
    lost = true;
    await route.fetch();
    await route.abort();
  });
  await context.setOffline(false);
  await expect.poll(() => lost).toBe(true);
  const tab = await context.newPage();
  await Promise.all([tab.goto('/customers'), page.goto('/customers')]);

  const refused = waiting(page);
  await expect(refused).toHaveText([/Twice Ltd.*Needs correcting.*Nord Corp/]);
  await expect
    .poll(async () => (await owner.call(documentRoutes.list)).items)
    .toMatchObject([{ customerName: 'Good Ltd' }]);
  expect(await names(owner)).toEqual(['Good Ltd', 'Nord Corp s.r.o.']);

  await button(refused, 'Edit').click();
  await field(page, 'Company ID (IČO)').fill('');
  await button(page, 'Save').click();
  await expect(refused).toHaveCount(0);

  const device = await browser.newPage();
  await openApp(device, owner, '/customers');
  await expect(device.getByRole('button', { name: /Good Ltd|Twice Ltd/ })).toHaveCount(2);
  await device.close();
});
