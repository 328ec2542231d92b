import { expect, type Page } from '@playwright/test';

export * from './faults';

/** Opens a link of the app, signed in as this user. */
export async function openApp(page: Page, user: { token: string; url: string }, link = '/') {
  await page.goto(`${user.url}/healthz`);
  await page.evaluate(async token => {
    localStorage.setItem('haler.token', token);
    await new Promise(done => (indexedDB.deleteDatabase('haler').onsuccess = done));
  }, user.token);
  await page.goto(user.url + link);
  await expect(page.getByRole('main')).toBeVisible();
}
