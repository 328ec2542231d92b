import { accountRoutes } from '@haler/contract/account';
import { companyRoutes } from '@haler/contract/companies';
import { deliveryRoutes } from '@haler/contract/delivery';
import { taxRoutes } from '@haler/contract/taxes';
import { documentRoutes } from '@haler/contract/documents';
import { ARES } from '../apps/server/src/outside/ares/client';
import { MADE_UP, detailsOf } from '../apps/server/src/outside/registers/made-up-subjects';
import { accessFaults, openApp } from './support/app';
import { expect, test } from './support/fixtures';

const field = (page, name: string) => page.getByRole('textbox', { name, exact: true });
const button = (page, name: string | RegExp) => page.getByRole('button', { name });

test('a fresh account enters an IČO, and name, address and DIČ are prefilled', async ({
  page,
  server,
}) => {
  const user = await server.user();
  await openApp(page, user);
  await page.getByRole('searchbox').fill(MADE_UP.agency.ico);
  await expect(field(page, 'Name')).toHaveValue('Lípa Digital s.r.o.');
  await expect(field(page, 'Street and number')).toHaveValue('Lipová 14');
  await expect(field(page, 'Town')).toHaveValue('Brno');
  await expect(field(page, 'Tax number (DIČ)')).toHaveValue(MADE_UP.agency.dic);
  expect(await accessFaults(page)).toEqual([]);
  await button(page, 'Continue').click();

  await expect(page.getByRole('radio', { name: /^VAT payer/ })).toBeChecked();
  await page.getByRole('radio', { name: /VAT is added/ }).click();
  await button(page, 'Continue').click();

  await field(page, 'Bank account').fill('1000000005/0100');
  await expect(page.getByText('Your bank account is not published')).toBeVisible();
  await page.getByRole('radio', { name: '19-2000145399/0800' }).click();
  await expect(page.getByText('Your bank account is not published')).toBeHidden();
  await field(page, 'Start counting at').fill('42');
  await page.getByRole('switch', { name: /Thank for payments/ }).click();
  await button(page, 'Finish').click();
  await expect(button(page, 'Prepare document')).toBeVisible();

  const owner = user.in((await user.call(accountRoutes.getMe)).companies[0].id);
  expect(await owner.call(companyRoutes.get)).toMatchObject({
    vatPayer: true,
    pricesIncludeVat: false,
    taxRegime: 'company',
    taxOffice: '461',
    iban: MADE_UP.agency.accounts[0],
    registerNote: expect.stringContaining('Krajským soudem v Brně'),
  });
  expect((await owner.call(documentRoutes.listSeries)).items).toContainEqual(
    expect.objectContaining({ type: 'invoice', nextCounter: 42 }),
  );
  expect(await owner.call(deliveryRoutes.getSettings)).toEqual({
    automaticReminders: true,
    thankYou: false,
  });
});

test('with the register down, set-up goes on by hand and guesses nothing', async ({
  page,
  server,
}) => {
  (await server.standIn(ARES)).fault = 'down';
  const user = await server.user();
  await page.route(`**${accountRoutes.serverInfo.path}`, async route =>
    route.fulfill({ json: { ...(await (await route.fetch()).json()), canSendMail: false } }),
  );
  await openApp(page, user);
  await page.getByRole('searchbox').fill(MADE_UP.freelancer.ico);
  await expect(page.getByText('The register is not answering')).toBeVisible();
  await button(page, 'Enter details by hand').click();
  await expect(field(page, 'Company ID (IČO)')).toHaveValue(MADE_UP.freelancer.ico);
  await field(page, 'Name').fill('Eva Vzorová');
  await field(page, 'Town').fill('Praha 2');
  await button(page, 'Continue').click();

  await expect(page.getByText('VAT and income tax')).toBeVisible();
  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toHaveCount(2);
  await page.getByRole('radio', { name: /Not a VAT payer/ }).click();
  await expect(page.getByRole('alert')).toHaveCount(1);
  await button(page, 'Continue').click();
  await expect(page.getByText('Choose one of these.')).toBeInViewport();
  await page
    .getByRole('radio', { name: /Flat-rate tax/ })
    .first()
    .click();
  await button(page, 'Continue').click();
  await expect(page.getByText('Choose one of these.')).toBeInViewport();
  await page.getByRole('radio', { name: /Band 2/ }).click();
  await button(page, 'Continue').click();
  await field(page, 'Bank account').fill('124/0100');
  await expect(page.getByRole('switch')).toHaveCount(0);
  await button(page, 'Finish').click();
  await expect(page.getByRole('alert')).toHaveCount(1);
  await field(page, 'Bank account').fill('19-2000145399/0800');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await button(page, 'Finish').click();
  await expect(button(page, 'Prepare document')).toBeVisible();

  const owner = user.in((await user.call(accountRoutes.getMe)).companies[0].id);
  const query = { year: new Date().getFullYear() };
  const profile = async () => (await owner.call(taxRoutes.profile, { query })).profile;
  expect(await profile()).toMatchObject({ regime: 'flat', band: 2 });
  expect(await owner.call(deliveryRoutes.getSettings)).toEqual({
    automaticReminders: false,
    thankYou: false,
  });

  await page.goto('/settings');
  await button(page, /VAT and tax/).click();
  await expect(page.getByRole('radio', { name: /Band 2/ })).toBeChecked();
  await page.getByRole('radio', { name: /^Yearly tax return/ }).click();
  await button(page, 'Save').click();
  await expect.poll(profile).toMatchObject({ regime: 'standard' });
});

test('a sole trader is greeted by the name that the register gave', async ({ page, server }) => {
  const user = await server.user();
  await user.call(accountRoutes.updateMe, { body: { name: null } });
  await openApp(page, user);
  await page.getByRole('searchbox').fill(MADE_UP.payingFreelancer.ico);
  await button(page, 'Continue').click();
  await page.getByRole('radio', { name: /^Yearly tax return/ }).click();
  await button(page, 'Continue').click();
  await button(page, 'Finish').click();
  await expect(page.getByRole('heading', { name: 'Hello, Marek' })).toBeVisible();
});

test('a late answer keeps what was typed in the meantime', async ({ page, server }) => {
  await openApp(page, await server.user());
  await button(page, 'Enter details by hand').click();
  let answer;
  const held = new Promise(resolve => (answer = resolve));
  await page.route('**/register/lookup', route => held.then(() => route.continue()));
  await page.getByRole('searchbox').fill(MADE_UP.payingFreelancer.ico);
  await page.waitForRequest('**/register/lookup');
  await field(page, 'Name').fill('Marek Ukázka – překlady');
  answer();
  await expect(field(page, 'Town')).toHaveValue('Plzeň');
  await expect(field(page, 'Name')).toHaveValue('Marek Ukázka – překlady');
});

test('the owner changes VAT status from a date, adds a euro account and picks a colour', async ({
  page,
  server,
}) => {
  const owner = await server.owner(detailsOf(MADE_UP.freelancer));
  await openApp(page, owner, '/settings');
  await button(page, /VAT and tax/).click();
  await button(page, 'Change VAT status').click();
  await page.getByRole('radio', { name: /Identified person/ }).click();
  await button(page, 'Save').click();
  await expect(page.getByText(/Enter the tax ID/)).toBeVisible();
  await field(page, 'Tax number (DIČ)').fill('cz 8053139990');
  await button(page, 'Save').click();
  await expect(button(page, /Remove: Identified person/)).toBeVisible();

  await button(page, 'Back').click();
  await button(page, /Bank accounts/).click();
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await field(page, 'Bank account').fill('de89 3704 0044 0532 0130 00');
  await field(page, 'Currency').fill('eur');
  await button(page, 'Save').click();
  await expect(page.getByText('DE89 3704 0044 0532 0130 00')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, /Invoice look/).click();
  await page.getByRole('radio', { name: 'Teal' }).click();
  expect(await accessFaults(page)).toEqual([]);
  await button(page, 'Save').click();
  await expect(button(page, /Invoice look/)).toBeVisible();
  expect(await owner.call(companyRoutes.get)).toMatchObject({
    vatHistory: [{ from: server.clock.today(), status: 'identified' }],
    dic: 'CZ8053139990',
    accounts: [{ currency: 'CZK' }, { currency: 'EUR', isDefault: true }],
    accentColor: '#0F766E',
  });
});
