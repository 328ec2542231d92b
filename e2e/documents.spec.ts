import { customerRoutes } from '@haler/contract/customers';
import { documentRoutes, draftContent } from '@haler/contract/documents';
import { recurringRoutes } from '@haler/contract/recurring';
import { addDays, formatDay } from '@haler/core';
import { readQrCodes } from '@haler/formats/pictures';
import sharp from 'sharp';
import { openBooks } from '../apps/server/src/testing/books';
import { TEST_IBAN } from '../apps/server/src/testing/test-server';
import { accessFaults, goOffline, openApp } from './support/app';
import { expect, test } from './support/fixtures';

const SENTENCE = 'Invoice Nord Corp CZK 12,400 for translation, due in 14 days';

const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
const box = (page, name) => page.getByRole('textbox', { name, exact: true });
const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();
const inSheet = (page, name) => button(page.getByRole('dialog').last(), name);
const listed = async owner => (await owner.call(documentRoutes.list)).items;

async function fromMenu(page, name) {
  await button(page, 'More actions').click();
  await inSheet(page, name).click();
}

async function say(page, sentence) {
  await box(page, 'Describe the document in one sentence').fill(sentence);
  await button(page, 'Prepare document').click();
  await expect(heading(page, 'Check the draft')).toBeVisible();
}

async function addLine(page, text, price) {
  await button(page, 'Add a line').click();
  await box(page, 'Description').fill(text);
  await page.getByRole('textbox', { name: /^Price/ }).fill(price);
  await button(page, 'Done').click();
}

async function scanQr(page) {
  const picture = await page.getByRole('img', { name: 'QR payment code' }).screenshot();
  const { data, info } = await sharp(picture)
    .resize(800)
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return (await readQrCodes({ data, ...info }))[0];
}

test('three taps turn a sentence into a sent invoice whose QR code scans', async ({
  page,
  server,
}) => {
  const owner = await server.owner();
  await openBooks(owner, { email: 'three-taps@nord.example' });
  await openApp(page, owner);
  await say(page, SENTENCE);

  await expect(shown(page, '12,400.00 CZK')).toBeVisible();
  await expect(page.getByLabel('Due', { exact: true })).toHaveValue(
    addDays(server.clock.today(), 14),
  );
  await expect(page.getByPlaceholder('Given on issue')).toBeVisible();
  expect(await listed(owner)).toMatchObject([{ state: 'draft', number: null }]);
  expect(await accessFaults(page)).toEqual([]);

  await button(page, 'Issue and send').click();
  await expect(box(page, 'To')).toHaveValue('three-taps@nord.example');
  await button(page, 'Send').click();
  await expect(shown(page, /^Sent by e-mail/)).toBeVisible();
  expect(server.mail.to('three-taps@nord.example')).toHaveLength(1);

  const [{ variableSymbol }] = await listed(owner);
  const payload = await scanQr(page);
  for (const part of [`ACC:${TEST_IBAN}`, 'AM:12400.00', 'CC:CZK', `X-VS:${variableSymbol}`])
    expect(payload).toContain(part);
  expect(await accessFaults(page)).toEqual([]);

  await button(page, 'View PDF').click();
  await expect(page.getByRole('img', { name: 'Page 1 of 1' })).toBeVisible();
});

test('a sentence that is not understood is kept, and the form says what is missing', async ({
  page,
  server,
}) => {
  const owner = await server.owner();
  await openApp(page, owner);
  await say(page, 'Good morning to you');
  await expect(shown(page, '“Good morning to you”')).toBeVisible();
  await button(page, 'Issue invoice').click();
  await expect(page.getByTestId('problems')).toContainText('Choose a customer.');

  await button(page, 'Discard').click();
  await button(page, 'Discard the draft').click();
  await expect(button(page, 'Prepare document')).toBeVisible();
  expect(await listed(owner)).toEqual([]);
});

test('a payer types an invoice, switches to "plus VAT", and is paid in two parts', async ({
  page,
  server,
}) => {
  const owner = await server.owner({ vatPayer: true });
  const { customer } = await openBooks(owner);
  await openApp(page, owner, `/documents/new?customerId=${customer.id}`);
  await addLine(page, 'Translation', '12 400,-');
  await expect(page.getByTestId('totals')).toContainText('2,152.07');
  await page.getByRole('radio', { name: 'Plus VAT' }).click();
  await expect(page.getByTestId('totals')).toContainText('15,004.00');
  await button(page, 'Issue').click();

  await button(page, 'Mark paid').click();
  await box(page, 'Amount').fill('15,000');
  await button(page, 'Record the payment').click();
  await expect(shown(page, '4.00 CZK left')).toBeVisible();
  await button(page, 'Write off the rest').click();
  await inSheet(page, 'Write off the rest').click();
  await expect(shown(page, /^Paid$/)).toBeVisible();
  expect(await listed(owner)).toMatchObject([{ state: 'paid', totalVat: 260_400 }]);
});

test('the eleventh invoice of a month on Basic prompts to upgrade, and its draft stays', async ({
  page,
  server,
}) => {
  const owner = await server.owner({ plan: 'basic' });
  const books = await openBooks(owner);
  for (let count = 0; count < 10; count++) await books.issued();
  await openApp(page, owner, `/documents/new?customerId=${books.customer.id}`);
  await addLine(page, 'One more', '500');
  await button(page, 'Issue').click();

  await expect(shown(page, 'Upgrade your plan')).toBeVisible();
  await expect(shown(page, '10 invoices a month')).toBeVisible();
  expect((await listed(owner)).filter(one => one.state === 'draft')).toMatchObject([
    { number: null, totalGross: 50_000 },
  ]);
});

test('the sixth recurring rule on Basic is refused with its limit named', async ({
  page,
  server,
}) => {
  const owner = await server.owner({ plan: 'basic' });
  const books = await openBooks(owner);
  const invoice = await books.issued();
  const body = {
    templateDocId: invoice.id,
    interval: 'monthly',
    nextDate: addDays(server.clock.today(), 40),
  };
  for (let count = 0; count < 4; count++) await owner.call(recurringRoutes.create, { body });
  await openApp(page, owner, `/documents/${invoice.id}`);
  await fromMenu(page, 'Repeat regularly');
  await button(page, 'Save').click();
  await expect(page.getByTestId('rule-card')).toHaveCount(5);

  await page.goto(`/recurring/new?from=${invoice.id}`);
  await button(page, 'Save').click();
  await expect(shown(page, '5 active recurring invoices')).toBeVisible();
  expect((await owner.call(recurringRoutes.list)).items).toHaveLength(5);
});

test('a quote leads to an advance, and the final invoice deducts it', async ({ page, server }) => {
  const owner = await server.owner();
  const quote = await (await openBooks(owner)).issued({ type: 'quote' });
  await openApp(page, owner, `/documents/${quote.id}`);
  await fromMenu(page, 'Ask for an advance');
  await button(page, 'Prepare the draft').click();
  await button(page, 'Issue').click();
  await button(page, 'Mark paid').click();
  await button(page, 'Record the payment').click();
  await button(page, 'Final invoice').click();
  await expect(shown(page, '-6,200.00 CZK')).toBeVisible();
  await button(page, 'Issue').click();
  await expect(shown(page, '6,200.00 CZK left')).toBeVisible();
});

test('an invoiced quote no longer urges an invoice', async ({ page, server }) => {
  const owner = await server.owner();
  const quote = await (await openBooks(owner)).issued({ type: 'quote' });
  await openApp(page, owner, `/documents/${quote.id}`);
  await button(page, 'Make an invoice').click();
  await expect(heading(page, 'Check the draft')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Send')).toBeVisible();
  await expect(button(page, 'Make an invoice')).toBeHidden();
});

test('a wrong invoice is credited, and its corrected copy issued', async ({ page, server }) => {
  const owner = await server.owner({ vatPayer: true });
  const wrong = await (await openBooks(owner)).issued();
  await openApp(page, owner, `/documents/${wrong.id}`);
  await fromMenu(page, /^Correct a mistake/);
  await box(page, 'Reason for the correction').fill('Wrong price');
  await button(page, 'Credit it and open a copy').click();
  await button(page, /^Translation/).click();
  await box(page, 'Price with VAT').fill('11000');
  await button(page, 'Done').click();
  await button(page, 'Issue').click();
  await expect(button(page, 'Mark paid')).toBeVisible();
  expect((await listed(owner)).map(one => [one.type, one.totalGross, one.owed]).sort()).toEqual([
    ['credit', -1_240_000, 0],
    ['invoice', 1_100_000, 1_100_000],
    ['invoice', 1_240_000, 0],
  ]);
});

test('a credit note asks for its reason, and leads to the refund', async ({ page, server }) => {
  const owner = await server.owner();
  const invoice = await (await openBooks(owner)).issued();
  await openApp(page, owner, `/documents/${invoice.id}`);
  await button(page, 'Mark paid').click();
  await button(page, 'Record the payment').click();
  await expect(shown(page, /^Paid$/)).toBeVisible();
  await fromMenu(page, /^Credit note/);
  await expect(button(page, 'Give the reason')).toBeVisible();
  await box(page, 'Reason for the correction').fill('Called off');
  await expect(button(page, 'Give the reason')).toBeHidden();
  await button(page, 'Issue').click();
  await button(page, `Invoice ${invoice.number}`).click();
  await expect(button(page, 'Record a refund')).toBeVisible();
});

test('the list searches, filters and reminds everyone who is late', async ({ page, server }) => {
  const owner = await server.owner();
  const today = server.clock.today();
  const late = await openBooks(owner, { name: 'Žďárský Ťuhýk', email: 'late@tuhyk.example' });
  await late.issued({ issueDate: addDays(today, -20), dueDate: addDays(today, -9) });
  await (await openBooks(owner)).issued({ dueDate: addDays(today, 3) });
  await openApp(page, owner, '/documents');
  const cards = page.getByTestId('document-card').filter({ visible: true });
  await expect(cards).toHaveCount(2);
  await expect(cards.first()).toContainText(
    `due ${formatDay(addDays(today, 3), 'en', { withYear: false })}`,
  );
  expect(await accessFaults(page)).toEqual([]);

  await page.getByRole('searchbox').fill('zdarsky');
  await expect(cards).toHaveText([/9 days late/]);
  await page.getByRole('radio', { name: 'Paid', exact: true }).click();
  await button(page, 'Show all documents').click();
  await button(page, 'Remind all').click();
  await button(page, 'Send reminders').click();
  await expect.poll(() => server.mail.to('late@tuhyk.example').length).toBe(1);
});

test('a refused e-mail is shown, and the invoice does not count as sent', async ({
  page,
  server,
}) => {
  const owner = await server.owner();
  const books = await openBooks(owner);
  const invoice = await books.issued();
  await openApp(page, owner, `/documents/${invoice.id}/send`);
  await box(page, 'To').fill('not an address');
  await button(page, 'Send').click();
  await expect(box(page, 'To')).toHaveAttribute('aria-invalid', 'true');
  await box(page, 'To').fill('refused@nord.example');
  await button(page, 'Send').click();
  await expect(shown(page, 'The e-mail to refused@nord.example was not sent')).toBeVisible();
  expect((await books.get(invoice)).state).toBe('issued');
  expect((await owner.call(customerRoutes.list)).items[0].email).toBe('refused@nord.example');
});

test('offline, a draft is added up and kept, cannot be issued, and syncs once', async ({
  page,
  context,
  server,
}) => {
  const owner = await server.owner({ vatPayer: true });
  const { customer } = await openBooks(owner);
  await openApp(page, owner, `/documents/new?customerId=${customer.id}`);
  await expect(shown(page, customer.name)).toBeVisible();
  await goOffline(page);
  await addLine(page, 'On the train', '1210');
  await expect(page.getByTestId('totals')).toContainText('210.00 CZK');
  await button(page, 'Issue').click();
  await expect(shown(page, 'This needs a connection')).toBeVisible();
  await button(page, 'Save').click();
  await expect(shown(page, 'Waiting to sync')).toBeVisible();

  await context.setOffline(false);
  await expect.poll(() => listed(owner)).toMatchObject([{ state: 'draft', totalVat: 21_000 }]);
});

test('a draft changed on another device is not overwritten unasked', async ({ page, server }) => {
  const owner = await server.owner();
  const books = await openBooks(owner);
  const draft = await books.draft();
  await openApp(page, owner, `/documents/${draft.id}`);
  await addLine(page, 'Mine', '100');
  const body = { ...draftContent.parse(draft.content), note: 'Theirs', version: draft.version };
  await owner.call(documentRoutes.update, { ...books.on(draft), body });
  await button(page, 'Issue').click();
  await expect(heading(page, 'Changed elsewhere')).toBeVisible();
  expect(await books.get(draft)).toMatchObject({ state: 'draft', totalGross: 1_240_000 });

  await button(page, 'Keep mine').click();
  await button(page, 'Issue').click();
  await expect(button(page, 'Mark paid')).toBeVisible();
  expect((await books.get(draft)).totalGross).toBe(1_250_000);
});

test('an accountant sees documents and no way to change them', async ({ page, server }) => {
  const owner = await server.owner();
  const books = await openBooks(owner);
  const documents = [await books.issued(), await books.draft()];
  await openApp(page, await server.join(owner, 'accountant'), '/documents');
  for (const { id } of documents) {
    await page.goto(`/documents/${id}`);
    await expect(button(page, 'View PDF')).toBeVisible();
    await expect(button(page, /Issue|Mark paid|Send|Discard|More actions|Add a line/)).toHaveCount(
      0,
    );
  }
});

test('the owner changes the invoice series, and a bad format is explained', async ({
  page,
  server,
}) => {
  const owner = await server.owner();
  await openApp(page, owner, '/settings/series');
  await button(page, /^Invoice/).click();
  await box(page, 'Format').fill('FV{NNN}');
  await button(page, 'Save').click();
  await expect(box(page, 'Format')).toHaveAttribute('aria-invalid', 'true');
  await box(page, 'Format').fill('FV{YYYY}{NNN}');
  await box(page, 'Next counter').fill('42');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect((await (await openBooks(owner)).issued()).number).toMatch(/^FV\d{4}042$/);
});

test('a credit note from a sentence asks for its invoice, and credits a part of it', async ({
  page,
  server,
}) => {
  const owner = await server.owner({ vatPayer: true });
  const books = await openBooks(owner);
  const invoice = await books.issued();
  await openApp(page, owner);
  await say(page, 'Credit note for Nord Corp CZK 2,400 for translation');
  await button(page, /^Invoice to correct/).click();
  await page.getByRole('radio', { name: invoice.number }).click();
  await box(page, 'Reason for the correction').fill('Fewer pages');
  await button(page, 'Issue').click();
  await expect(button(page, 'View PDF')).toBeVisible();
  expect(await books.get(invoice)).toMatchObject({ owed: 1_000_000 });
});

test('a credit note for an invoice issued elsewhere takes its number', async ({ page, server }) => {
  const owner = await server.owner({ vatPayer: true });
  await openBooks(owner);
  await openApp(page, owner);
  await say(page, 'Credit note to invoice 20250090 for Nord Corp CZK 2,400 for translation');
  await expect(box(page, 'Or its number')).toHaveValue('20250090');
  await box(page, 'Or its number').fill('');
  await expect(page.getByText('A credit note names the invoice')).toBeVisible();
  await box(page, 'Or its number').fill('FV 90/2025');
  await button(page, 'Issue').click();
  await expect(button(page, 'View PDF')).toBeVisible();
  await expect(page.getByText('FV 90/2025')).toBeVisible();
});

test('currency, rate and VAT treatment are the user’s to change', async ({ page, server }) => {
  const owner = await server.owner({ vatPayer: true });
  const books = await openBooks(owner);
  const draft = await books.draft();
  await openApp(page, owner, `/documents/${draft.id}`);
  await button(page, /^More details/).click();
  await button(page, /^Currency/).click();
  await page.getByRole('radio', { name: 'EUR' }).click();
  await box(page, 'Exchange rate: CZK for 1 EUR').fill('24,5');
  await button(page, 'Done').click();
  await button(page, /^Czech VAT/).click();
  await page.getByRole('radio', { name: /^Exempt from VAT/ }).click();
  await button(page, /^Why is it exempt/).click();
  await page.getByRole('radio', { name: /^Education/ }).click();
  await button(page, 'Done').click();
  await button(page, 'Issue').click();
  await expect(button(page, 'View PDF')).toBeVisible();
  expect((await books.get(draft)).frozen).toMatchObject({
    currency: 'EUR',
    exchangeRate: { rate: '24.5', date: null },
    treatment: 'exempt',
    exemptSection: '57',
  });
});
