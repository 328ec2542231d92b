import { accountRoutes } from '@haler/contract/account';
import { setUserPlan } from '../apps/server/src/platform';
import { openBooks } from '../apps/server/src/testing/books';
import { accessFaults, cutOffTexts, openApp } from './support/app';
import { expect, test } from './support/fixtures';

const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();
const EDITS = /^(Add|New|Edit|Send|Mark paid|Remind|Credit note|Duplicate|Delete|Discard|Issue)\b/;

async function expectTidy(page) {
  expect([...(await accessFaults(page)), ...(await cutOffTexts(page))]).toEqual([]);
}

test('buying Pro at the prompt lets the kept draft be issued', async ({ page, server }) => {
  const owner = await server.owner({ plan: 'basic' });
  // The plan that the tests' server gives for nothing would outrank Pro.
  const { settings } = server.platform;
  settings.DEFAULT_PLAN = 'basic';
  try {
    const books = await openBooks(owner);
    for (let count = 0; count < 10; count++) await books.issued();
    const draft = await books.draft();
    await openApp(page, owner, `/documents/${draft.id}`);
    await button(page, 'Issue').click();
    await button(page, 'See plans').click();
    await expect(shown(page, '10 / 10')).toBeVisible();
    await expect(button(page, 'Get Pro')).toBeVisible();
    await expectTidy(page);

    await button(page, 'Get Pro').click();
    await expect(shown(page, 'Pro runs until')).toBeVisible();
    expect((await owner.call(accountRoutes.getMe)).plan).toBe('pro');
    await button(page, 'Back').click();
    await button(page, 'Issue').click();
    await expect.poll(async () => (await books.get(draft)).number).toMatch(/0011$/);
  } finally {
    settings.DEFAULT_PLAN = 'team';
  }
});

test('an invited accountant opens a client, sees documents and can edit nothing', async ({
  page,
  server,
}) => {
  const owner = await server.owner({ plan: 'pro' });
  const invoice = await (await openBooks(owner)).issued();
  const accountant = await server.user();
  await openApp(page, owner, '/settings/people');
  await button(page, 'Invite').click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(accountant.user.email);
  await expectTidy(page);
  await button(page, 'Send invitation').click();
  await expect(shown(page, 'valid until')).toBeVisible();
  await expectTidy(page);

  await openApp(page, accountant);
  await expect(button(page, 'Accept')).toBeVisible();
  await expectTidy(page);
  await button(page, 'Accept').click();
  await expect(page).toHaveURL(/\/clients$/);

  const second = await server.owner({ name: 'Zelená pekárna' });
  const itsInvoice = await (await openBooks(second, { name: 'Kavárna Lípa' })).issued();
  await server.join(second, 'accountant', { email: accountant.user.email });
  await openApp(page, accountant);
  await expect(button(page, /Zelená pekárna/)).toBeVisible();
  await expectTidy(page);
  await page.getByRole('radio', { name: 'Documents' }).click();
  await expect(button(page, /Kavárna Lípa/)).toBeVisible();
  await expectTidy(page);
  await button(page, /Kavárna Lípa/).click();
  await expect(page).toHaveURL(new RegExp(itsInvoice.id));
  await expect(shown(page, 'Translation')).toBeVisible();
  await expect(button(page, EDITS)).toHaveCount(0);

  await button(page, 'Back').click();
  await page.getByRole('radio', { name: 'Clients' }).click();
  await button(page, /Ateliér Vážka/).click();
  await expect(page.getByTestId('document-card').filter({ visible: true })).toContainText(
    invoice.number,
  );
  await expect(shown(page, 'Nord Corp')).toBeVisible();
  await expect(button(page, EDITS)).toHaveCount(0);
});

test('closing an account offers the export first, and can be taken back', async ({
  page,
  server,
}) => {
  const owner = await server.owner();
  await openApp(page, owner, '/settings');
  await button(page, 'Close account').click();
  await expect(button(page, /Export everything/)).toBeVisible();
  await expectTidy(page);
  await page.getByRole('textbox').fill(owner.user.email);
  await button(page, 'Close my account').click();
  await expect(shown(page, 'will be deleted on')).toBeVisible();
  await button(page, 'Keep my account').click();
  await expect(button(page, 'Close my account')).toBeVisible();
});

test('a member whose Team plan has ended reads, is told why, and can edit nothing', async ({
  page,
  server,
}) => {
  const owner = await server.owner();
  const invoice = await (await openBooks(owner)).issued();
  const member = await server.join(owner, 'member');
  await setUserPlan(server.platform, owner.user.id, 'pro');
  await openApp(page, member);
  await expect(shown(page, 'read-only until its Team plan is renewed')).toBeVisible();
  await expect(button(page, EDITS)).toHaveCount(0);
  await page.goto(`/documents/${invoice.id}`);
  await expect(shown(page, 'Translation')).toBeVisible();
  await expect(button(page, EDITS)).toHaveCount(0);
});
