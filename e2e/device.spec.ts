import { addDays } from '@haler/core';
import { openBooks } from '../apps/server/src/testing/books';
import { openApp } from './support/app';
import { expect, test } from './support/fixtures';

const button = (page, name) => page.getByRole('button', { name, exact: true });

test('dictation adds to the sentence, and a refused microphone leaves typing', async ({
  page,
  server,
}) => {
  // Chromium's own recognition needs a microphone and Google's servers.
  await page.addInitScript(`window.SpeechRecognition = class {
    start() { window.speech = this; }
    stop() { this.onend(); }
  }`);
  await openApp(page, await server.owner());
  const sentence = page.getByTestId('sentence');
  await sentence.fill('Invoice');
  await button(page, 'Dictate').click();
  expect(await page.evaluate('speech.lang')).toBe('en-GB');
  const hear = (...parts) =>
    page.evaluate(
      words => speech.onresult({ results: words.map(transcript => [{ transcript }]) }),
      parts,
    );
  await hear('North');
  await hear('Nord Corp', ' 900 for editing');
  await expect(sentence).toHaveValue('Invoice Nord Corp 900 for editing');
  await button(page, 'Stop dictating').click();

  await button(page, 'Dictate').click();
  await page.evaluate(`speech.onerror({ error: 'not-allowed' }), speech.onend()`);
  await expect(page.getByText('The microphone is not allowed')).toBeVisible();
  await expect(button(page, 'Dictate')).toBeHidden();
  await button(page, 'Prepare document').click();
  await expect(page.getByRole('heading', { name: 'Check the draft' })).toBeVisible();
});

test('an invoice that turns overdue is announced once, and its notice opens it', async ({
  page,
  context,
  server,
}) => {
  const owner = await server.owner();
  const today = server.clock.today();
  const dates = { issueDate: addDays(today, -15), dueDate: addDays(today, -1) };
  const { number } = await (await openBooks(owner)).issued(dates);
  await page.clock.install({ time: `${today}T12:00:00Z` });
  await context.grantPermissions(['notifications']);
  await page.addInitScript(`window.shown = [];
    window.Notification = class extends Notification {
      constructor(...words) { super(...words); shown.push(this); }
    }`);
  const titles = () => page.evaluate('shown.map(notice => notice.title)');

  await openApp(page, owner, '/todos');
  await page.getByRole('switch', { name: /Notifications/ }).click();
  await expect.poll(titles).toContain(`Invoice ${number} is overdue`);
  await page.evaluate(`shown.find(({ tag }) => tag.startsWith('overdue')).onclick()`);
  await expect(page.getByRole('heading', { level: 1 })).toContainText(number);

  await page.goto('/todos');
  await expect(page.getByRole('switch', { name: /Notifications/ })).toBeChecked();
  await page.waitForLoadState('networkidle');
  expect(await titles()).toEqual([]);
});

test('the keyboard follows into the drawer, a new screen and a sheet, and comes back', async ({
  page,
  server,
}) => {
  await openApp(page, await server.owner());
  await button(page, 'Open menu').press('Enter');
  await expect(page.getByRole('navigation', { name: 'Main menu' })).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Open menu')).toBeFocused();

  await button(page, 'Or fill in a form').press('Enter');
  await button(page, 'Add a line').waitFor();
  await page.keyboard.press('Tab');
  await expect(page.locator(':focus')).toHaveAccessibleName(/Back|Cancel/);
  await button(page, 'Add a line').press('Enter');
  await expect(page.getByRole('textbox', { name: 'Description' })).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Add a line')).toBeFocused();
});
