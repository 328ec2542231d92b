import { addLink } from '../apps/server/src/areas/channels/links';
import { spendCode } from '../apps/server/src/areas/channels/codes';
import { accessFaults, openApp } from './support/app';
import { expect, test } from './support/fixtures';

const button = (page, name) => page.getByRole('button', { name, exact: true });

// Set after the start, so the screen offers Matrix and nothing connects.
const MATRIX = {
  MATRIX_URL: 'http://localhost',
  MATRIX_USER: '@haler:haler.test',
  MATRIX_PASSWORD: 'x',
};
test.beforeEach(({ server }) => void Object.assign(server.env, MATRIX));
test.afterEach(({ server }) => void Object.assign(server.env, { MATRIX_URL: '' }));

test('a chat is linked by a code and an address is turned on; both are unlinked', async ({
  page,
  server,
}) => {
  await openApp(page, await server.owner(), '/settings');
  await page.getByRole('button', { name: /^Linked chats/ }).click();
  await expect(page.getByText('Not linked')).toBeVisible();
  await button(page, 'Get a code').click();
  await expect(page.getByTestId('qr-code')).toBeVisible();
  expect(await accessFaults(page)).toEqual([]);

  const owner = await spendCode(server.platform, await page.getByTestId('link-code').innerText());
  await addLink(server.platform, {
    ...owner,
    channel: 'matrix',
    place: '!room:haler.test',
    sender: '@jana:haler.test',
  });
  await expect(page.getByText('@jana:haler.test')).toBeVisible();
  await expect(page.getByTestId('link-code')).toHaveCount(0);

  await button(page, 'Get my address').click();
  await expect(page.getByText(/^inbox\+chat-/)).toBeVisible();
  await page.getByRole('switch', { name: /Notices from the bot/ }).click();
  await expect(page.getByRole('switch', { name: /Notices from the bot/ })).toBeChecked();

  for (const left of ['Linked: 1', 'Not linked']) {
    await button(page, 'Unlink').first().click();
    await page.getByRole('dialog').getByRole('button', { name: 'Unlink' }).click();
    await expect(page.getByText(left)).toBeAttached();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
});

test('the chat leads to it, and Matrix is offered only where it is set up', async ({
  page,
  server,
}) => {
  server.env.MATRIX_URL = '';
  await openApp(page, await server.owner(), '/bot');
  await button(page, 'More actions').click();
  await page.getByRole('dialog').getByText('Linked chats').click();
  await expect(button(page, 'Get my address')).toBeVisible();
  await expect(button(page, 'Get a code')).toHaveCount(0);
});
