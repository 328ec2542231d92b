import { dataBoxRoutes } from '@haler/contract/data-box';
import { addDays, formatDay } from '@haler/core';
import { asMessage, madeUpLetters } from '../apps/server/src/areas/data-box/made-up-letters';
import { connectedOwner } from '../apps/server/src/areas/data-box/testing';
import { isds } from '../apps/server/src/outside/isds';
import { madeUpCertificate } from '../apps/server/src/outside/certificates/made-up';
import { accessFaults, openApp } from './support/app';
import { expect, test } from './support/fixtures';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const field = (page, name) => page.getByRole('textbox', { name });

async function choose(page, opener, name, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: opener }).click();
  await (await chooser).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

test('acceptance 7: from a letter delivered on a Friday to a reply that the office receives', async ({
  page,
  server,
}) => {
  // Fifteen days from this Friday end on the Saturday before Easter Monday.
  await server.travel('2027-03-12');
  const owner = await server.owner();
  const { system } = await server.standIn(isds);
  await openApp(page, owner, '/data-box');
  await button(page, 'Connect').click();
  await expect(page.getByText('Fetching starts deadlines')).toBeVisible();
  await choose(page, /Certificate/, 'box.p12', madeUpCertificate('heslo'));
  await page.getByLabel('The certificate file’s password').fill('heslo');
  await expect(button(page, 'Connect')).toBeDisabled();
  await page.getByRole('switch', { name: /I understand/ }).click();
  await button(page, 'Connect').click();
  await expect(page.getByText('Not fetched yet')).toBeVisible();

  const { boxId } = (await owner.call(dataBoxRoutes.settings)).connection;
  system.post({ ...(await asMessage(madeUpLetters('2027-03-11').request)), recipientBox: boxId });
  await button(page, 'Fetch new messages').click();
  await page.getByRole('button', { name: /asks you to provide/ }).click();
  await expect(page.getByTestId('deadline')).toHaveText('30 Mar 2027');
  await expect(page.getByText(/^„Vyzýváme Vás, abyste do 15 dnů/)).toBeVisible();
  await expect(page.getByText('This is not tax advice.')).toBeVisible();
  await expect(page.getByText(/^Partial translation/)).toBeVisible();
  expect(await accessFaults(page)).toEqual([]);

  await button(page, 'Reply').click();
  await field(page, 'Your notes').fill('The lease is attached. I need more time.');
  await button(page, 'Write it in Czech').click();
  await expect(page.getByText('I attach the lease.')).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();
  const letter = field(page, 'The letter, in Czech');
  await letter.fill((await letter.inputValue()).replace('[[date]]', '15. 4. 2027'));
  await choose(page, 'Attach files', 'smlouva.pdf', Buffer.from('%PDF-1.4'));
  await expect(button(page, 'Remove smlouva.pdf')).toBeVisible();
  await button(page, 'Send').click();
  await page
    .getByRole('alertdialog')
    .or(page.getByRole('dialog'))
    .getByRole('button', { name: 'Send' })
    .last()
    .click();
  await expect(page.getByText(/^Your reply was sent on 12.Mar/)).toBeVisible();
  expect(system.sentFrom(boxId)).toMatchObject([
    {
      recipientReference: 'MUVZ/1184/2027',
      files: [{ name: 'odpoved.pdf' }, { name: 'smlouva.pdf' }],
    },
  ]);
});

test('a PDF is added with its dates, corrected, and shown on the Overview', async ({
  page,
  server,
}) => {
  const today = server.clock.today();
  const owner = await server.owner({ plan: 'basic' });
  await openApp(page, owner, '/data-box/upload');
  await choose(
    page,
    /File/,
    'dopis.pdf',
    (await asMessage(madeUpLetters(today).arrears)).files[0].bytes,
  );
  await page.getByLabel('Arrived (dodání)').fill(today);
  await button(page, 'Read the letter').click();
  await expect(page.getByText(/^We are not sure of this date/)).toBeVisible();
  await button(page, 'Correct the deadline').click();
  const corrected = addDays(today, 12);
  await page.getByLabel('Deadline', { exact: true }).fill(corrected);
  await button(page, 'Save').click();
  await expect(page.getByTestId('deadline')).toHaveText(formatDay(corrected, 'en'));
  await page.goto('/');
  await expect(page.getByRole('button', { name: /Object if you disagree.*Vzorová/ })).toBeVisible();
});

test('an accountant reads a letter, and can neither fetch nor change it', async ({
  page,
  server,
}) => {
  const { owner, post, fetch } = await connectedOwner(server);
  await post('arrears');
  await fetch();
  const waiting = await post('request');
  await openApp(page, await server.join(owner, 'accountant'), '/data-box');
  await expect(page.getByText(/^Only the owner can fetch/)).toBeVisible();
  await page.getByRole('button', { name: /unpaid debt/ }).click();
  await expect(page.getByTestId('deadline')).toBeVisible();
  await expect(page.getByRole('button', { name: /Reply|Mark as done|Correct|Fetch/ })).toHaveCount(
    0,
  );
  expect(waiting.deliveredAt).toBeNull();
});
