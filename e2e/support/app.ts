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

/** Cuts the connection once the app has fetched the screens that work without one. */
export async function goOffline(page: Page) {
  await expect
    .poll(() =>
      page.evaluate(`(() => {
    const scripts = [...document.querySelectorAll('link[rel=modulepreload]')].map(link => link.href);
    return scripts.some(url => url.includes('NewCustomer')) && scripts.every(url => performance.getEntriesByName(url).length > 0);
  })()`),
    )
    .toBe(true);
  await page.context().setOffline(true);
}
