import { createRequire } from 'node:module';
import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import type { Result } from 'axe-core';

const axeSource = readFileSync(createRequire(import.meta.url).resolve('axe-core'), 'utf8');

/** What axe finds serious or critical on the screen as it stands, by all its rules or by one. */
export async function accessFaults(page: Page, runOnly?: string): Promise<string[]> {
  if (!(await page.evaluate('"axe" in window'))) await page.evaluate(axeSource);
  const options = { runOnly, resultTypes: ['violations'], selectors: false, preload: false };
  const violations = await page.evaluate<Result[]>(
    `axe.run(${JSON.stringify(options)}).then(all => all.violations)`,
  );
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
