import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { accountRoutes } from '@haler/contract/account';
import { customerRoutes } from '@haler/contract/customers';
import { documentRoutes } from '@haler/contract/documents';
import { MADE_UP } from '../apps/server/src/outside/registers/made-up-subjects';
import { openBooks } from '../apps/server/src/testing/books';
import { accessFaults, cutOffTexts, openApp } from './support/app';
import { expect, test } from './support/fixtures';

const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
const box = (page, name) => page.getByRole('textbox', { name, exact: true });
const heading = (page, name) => page.getByRole('heading', { name, exact: true });

async function signIn(page, server, email) {
  const mails = server.mail.to(email).length;
  await button(page, 'Continue with e-mail').click();
  await box(page, 'E-mail address').fill(email);
  await button(page, 'Send me a code').click();
  await expect.poll(() => server.mail.to(email).length).toBe(mails + 1);
  await box(page, 'Code').fill(server.mail.to(email).at(-1).subject.match(/\d{6}/)[0]);
  await button(page, 'Sign in').click();
}

async function say(page, sentence) {
  await box(page, 'Describe the document in one sentence').fill(sentence);
  await button(page, 'Prepare document').click();
}

test('a first day: sign in, set up, say a sentence, issue, and see it on the Overview', async ({
  page,
  server,
}) => {
  await page.goto('/');
  await expect(heading(page, 'Haler')).toBeVisible();
  expect(await accessFaults(page)).toEqual([]);
  await signIn(page, server, 'first-day@example.com');

  await page.getByRole('searchbox').fill(MADE_UP.freelancer.ico);
  await expect(box(page, 'Name')).toHaveValue('Eva Vzorová');
  await button(page, 'Continue').click();
  await page.getByRole('radio', { name: /^Yearly tax return/ }).click();
  await button(page, 'Continue').click();
  await box(page, 'Bank account').fill('19-2000145399/0800');
  await button(page, 'Finish').click();

  await expect(page.getByText('Issue your first invoice')).toBeVisible();
  await say(page, 'Invoice Nord Corp CZK 12,400 for translation, due in 14 days');
  const picker = page.getByTestId('customer-picker');
  await button(picker, /^Nord Corp s\.r\.o\./).click();
  await expect(picker).toContainText('Checked in the business register');
  await button(page, /^Issue( invoice)?$/).click();
  await expect(button(page, 'Mark paid')).toBeVisible();
  await page.goBack();
  await expect(page.getByTestId('figure-unpaid')).toContainText('12,400');
  await expect(page.getByText('3 of 6 done')).toBeVisible();
});

test('a link opens its screen through sign-in, and in the company that it names', async ({
  page,
  server,
}) => {
  const accountant = await server.owner({ name: 'My own firm' });
  const client = await server.owner();
  await server.join(client, 'accountant', { email: accountant.user.email });
  const invoice = await (await openBooks(client)).issued();
  await page.goto(`/documents/${invoice.id}?company=${client.companyId}`);
  await signIn(page, server, accountant.user.email);
  await expect(page.getByRole('heading', { level: 1 })).toContainText(invoice.number);
  await button(page, 'Back').click();
  await expect(page.getByText('You can look at this company but not change it')).toBeVisible();
  await expect(button(page, /Add|Prepare document/)).toHaveCount(0);

  await button(page, 'Open menu').click();
  await button(page, /Ateliér Vážka/).click();
  await page.getByRole('radio', { name: /My own firm/ }).click();
  await expect(page.getByText('Issue your first invoice')).toBeVisible();
});

test('currencies stay apart, and the limit meters warn', async ({ page, server }) => {
  const owner = await server.owner();
  const books = await openBooks(owner);
  await books.issued({ lines: [{ text: 'A large job', unitPrice: 170_000_000 }] });
  await books.issued({ currency: 'EUR', lines: [{ text: 'Work', unitPrice: 125_050 }] });
  await openApp(page, owner);
  await expect(page.getByTestId('figure-unpaid')).toContainText(/1,700,000 CZK.*1,250\.50 EUR/);
  await expect(page.getByText('Past 80% of the limit')).toBeVisible();
  await expect(page.getByText(/Apply for VAT registration/)).toBeHidden();

  await button(page, 'Record a one-off earning').click();
  await button(page, 'Add an earning').click();
  await box(page, 'What was it for?').fill('Old piano lessons');
  await box(page, 'Amount, before any costs').fill('fifty');
  await button(page, 'Save').click();
  await expect(page.getByText('Enter an amount, such as')).toBeVisible();
  await expect(box(page, 'Amount, before any costs')).toHaveValue('fifty');
  await box(page, 'Amount, before any costs').fill('50 000,01');
  await button(page, 'Save').click();
  await expect(page.getByRole('main').getByText('Over the limit: all of it')).toBeVisible();
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('offline, a restart shows stored lists and keeps a sentence until it syncs', async ({
    page,
    context,
    server,
  }) => {
    const owner = await server.owner();
    const books = await openBooks(owner);
    const { number } = await books.issued();
    await openApp(page, owner, '/documents');
    await expect(page.getByText(number)).toBeVisible();
    await page.getByRole('link', { name: 'Overview' }).click();
    await page.waitForFunction(() => navigator.serviceWorker.controller);

    await context.setOffline(true);
    await page.reload();
    await expect(page.getByText('Offline: showing')).toBeVisible();
    await expect(page.getByTestId('figure-unpaid')).toContainText('12,400');
    await say(page, 'Invoice Nord Corp CZK 900 for editing');
    await expect(page.getByTestId('waiting-item')).toContainText('Waiting to sync');
    await page.goto('/documents');
    await expect(page.getByText(number)).toBeVisible();

    await context.setOffline(false);
    await expect(page.getByTestId('waiting-item')).toHaveCount(0);
    expect(
      (await owner.call(documentRoutes.list, { query: { state: 'draft' } })).items,
    ).toMatchObject([{ customerId: books.customer.id, totalGross: 90_000 }]);
  });
});

test('an ended session returns to sign-in, and the next user sees nothing of the last', async ({
  page,
  server,
}) => {
  const [first, second] = [await server.owner(), await server.owner()];
  await openBooks(first, { name: 'Secret Customer' });
  await openApp(page, first, '/customers');
  await expect(page.getByText('Secret Customer')).toBeVisible();
  await first.call(accountRoutes.signOut);
  await page.reload();
  await expect(page.getByText('You were signed out')).toBeVisible();

  await page.route('**/customers*', (route, request) =>
    request.url().includes('/api/') ? route.abort() : route.continue(),
  );
  await signIn(page, server, second.user.email);
  await expect(page.getByText('No connection')).toBeVisible();
  await expect(page.getByText('Secret Customer')).toBeHidden();
});

test('the language changes at once, also for sign-in after signing out', async ({
  page,
  server,
}) => {
  const owner = await server.owner();
  await openApp(page, owner, '/settings');
  await button(page, /^Language/).click();
  await page.getByRole('radio', { name: 'Українська' }).click();
  await expect(heading(page, 'Налаштування')).toBeVisible();
  expect((await owner.call(accountRoutes.getMe)).uiLanguage).toBe('uk');

  await button(page, 'Вийти').click();
  await button(page.getByRole('dialog'), 'Вийти').click();
  await expect(page).toHaveURL('/');
  await button(page, 'Увійти через е-пошту').click();
  await expect(page).toHaveURL(/\/code\//);
  await expect(page.locator('html')).toHaveAttribute('lang', 'uk');
  expect(await owner.refusal(accountRoutes.getMe)).toMatchObject({ status: 401 });
});

test('a wide window works by keyboard, and Back asks before typed work is lost', async ({
  page,
  server,
}) => {
  const owner = await server.owner();
  await page.setViewportSize({ width: 1280, height: 800 });
  await openApp(page, owner);
  await page.getByRole('link', { name: 'Customers' }).press('Enter');
  await button(page, 'Add a customer').press('Enter');
  await button(page, 'Enter details by hand').press('Space');
  await box(page, 'Name').fill('Typed Ltd');
  await button(page, 'Czechia').press('Enter');
  await page.getByRole('radio', { name: 'Private person' }).press('Space');
  await expect(page.getByRole('radio', { name: 'Private person' })).toBeChecked();

  await page.goBack();
  await expect(heading(page, 'Discard your changes?')).toBeVisible();
  await button(page, 'Keep editing').press('Enter');
  await expect(heading(page, 'Discard your changes?')).toBeHidden();
  await expect(box(page, 'Name')).toHaveValue('Typed Ltd');
  await button(page, 'Save').press('Enter');
  await expect
    .poll(async () => (await owner.call(customerRoutes.list)).items)
    .toMatchObject([{ name: 'Typed Ltd', kind: 'consumer' }]);
});

const SCREENS = 'apps/mobile/src/screens';
const plainLinks = readdirSync(SCREENS, { recursive: true })
  .filter(name => /routes\.tsx?$/.test(name))
  .flatMap(name =>
    [...readFileSync(join(SCREENS, name), 'utf8').matchAll(/path: '([^':]+)'/g)].map(
      match => match[1],
    ),
  );

test('every screen opens in Ukrainian on a small phone, whole and accessible', async ({
  page,
  server,
}) => {
  test.slow();
  await page.setViewportSize({ width: 320, height: 640 });
  await openApp(page, await server.owner({ uiLanguage: 'uk' }));
  const faults = [];
  for (const link of plainLinks) {
    await page.goto(link);
    await expect(page.getByRole('heading', { level: 1 }), link).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Завантаження' }), link).toHaveCount(0);
    faults.push(
      ...[...(await accessFaults(page)), ...(await cutOffTexts(page))].map(
        fault => `${link}: ${fault}`,
      ),
    );
  }
  expect(faults).toEqual([]);
});
