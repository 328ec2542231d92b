import { createRequire } from 'node:module';
import { readFileSync } from 'node:fs';
import { expect, type Page } from '@playwright/test';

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

const axeSource = readFileSync(createRequire(import.meta.url).resolve('axe-core'), 'utf8');

/** What axe finds serious or critical on the screen as it stands. */
export async function accessFaults(page: Page): Promise<string[]> {
  await page.evaluate(axeSource);
  const { violations } = await page.evaluate(() => axe.run());
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`),
    );
}

/** Words that run off the screen's side or out of their box, apart from those that scroll sideways. */
export const cutOffTexts = (page: Page): Promise<string[]> =>
  page.evaluate(`[...document.querySelectorAll('[dir=auto]')].filter(text => {
    if (!text.checkVisibility({ visibilityProperty: true, opacityProperty: true })) return false;
    for (let box = text; box; box = box.parentElement) if (getComputedStyle(box).overflowX === 'auto') return false;
    const { left, right, width } = text.getBoundingClientRect();
    return width > 0 && (left < 0 || right > innerWidth + 1 || (text.tagName === 'DIV' && text.scrollWidth > text.clientWidth + 1));
  }).map(text => text.textContent)`);
