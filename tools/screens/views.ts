import { readFileSync } from 'node:fs';
import { accountRoutes } from '@haler/contract/account';
import type { Browser } from '@playwright/test';
import type { TestUser } from '../../apps/server/src/testing';
import { accessFaults, cutOffTexts } from '../../e2e/support/faults';
import type { Findings } from './findings';
import type { Scene } from './scenes';
import { openTab, type Tab } from './tab';

const LANGUAGES = ['en', 'uk'] as const;
const WIDTHS = [320, 390, 1280];
const HEIGHT = 680;
/** A list that loads as it scrolls has no end. */
const TALLEST = 5700;
/** The app asks for these on every screen. */
const BACKGROUND = /^\/api\/companies\/[^/]+(\/todos)?$/;

type Language = (typeof LANGUAGES)[number];
export interface View extends Findings {
  state: 'full' | 'empty' | 'loading' | 'failed' | '200%';
  language: Language;
  width: number;
  height: number;
  picture: Buffer;
}

function textOf(key: string, language: Language) {
  const [space = '', path = ''] = key.split(':');
  const file = space.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`);
  const url = new URL(
    `../../apps/mobile/src/i18n/locales/${language}/${file}.json`,
    import.meta.url,
  );
  const text = path
    .split('.')
    .reduce<unknown>((texts, part) => Object(texts)[part], JSON.parse(readFileSync(url, 'utf8')));
  if (typeof text !== 'string') throw new Error(`No text ${key}`);
  return text.replace(/\{\{.*/, '').trim();
}

async function look(tab: Tab, state: View['state'], language: Language): Promise<View[]> {
  const { page, largeText } = tab;
  const views: View[] = [];
  for (const width of largeText ? [390] : WIDTHS) {
    const resize = async (height: number) => {
      await page.setViewportSize({ width, height });
      await page.evaluate('inspector.rest()');
    };
    await resize(HEIGHT);
    // Axe passes over what is scrolled out of sight.
    const height = Math.min(
      TALLEST,
      HEIGHT + (await page.evaluate<number>('inspector.hiddenHeight()')),
    );
    if (height > HEIGHT) await resize(height);
    if (height > HEIGHT && state !== 'loading') await tab.settle();

    const findings = await page.evaluate<Findings>(`inspector.inspect(${largeText})`);
    const { faults, doubts, text, isLoading } = findings;
    faults.push(...tab.errors.splice(0), ...(await accessFaults(page)));
    doubts.push(...(await cutOffTexts(page)).map(words => ({ fault: 'cut off', words })));
    if (isLoading && state !== 'loading') faults.push('never ends loading');
    if (state === 'full') faults.push(...tab.refused.splice(0));
    const hasOwnCalls = [...tab.calls].some(path => !BACKGROUND.test(path));
    if (state === 'failed' && hasOwnCalls && !text.includes(textOf('common:retry', language)))
      faults.push('fails without a way to try again');
    const picture = await page.screenshot({ type: 'jpeg', quality: 90, caret: 'initial' });
    views.push({ ...findings, state, language, width, height, picture });
  }
  return views;
}

/** The user's own words are the same in both languages, and may be shortened. Amounts may not. */
function settleDoubts(views: View[]) {
  for (const view of views)
    for (const { fault, words } of view.doubts) {
      const isOwn = views.some(one => one.language !== view.language && one.text.includes(words));
      const isAmount = /^[-−+\d\s.,]+([A-Z]{3})?$/.test(words);
      if (!isOwn || isAmount) view.faults.push(`${fault}: ${words}`);
    }
  return views;
}

interface Visit extends Pick<Scene, 'press'> {
  link: string;
  user: TestUser;
  /** Left out, the visit is of the full state only. */
  newcomer?: TestUser;
}

/** Gives a function that takes every view of one link. */
export async function openViewer(browser: Browser, url: string) {
  const plain = await openTab(browser, url, 'plain');
  const held = await openTab(browser, url, 'held');
  const large = await openTab(browser, url, 'large');

  return async ({ link, press = [], user, newcomer }: Visit) => {
    const views: View[] = [];
    for (const language of LANGUAGES) {
      for (const one of [user, newcomer])
        await one?.call(accountRoutes.updateMe, { body: { uiLanguage: language } });

      async function visit(tab: Tab, state: View['state'], { token } = user) {
        await tab.open(token, link);
        for (const words of press) {
          const name = typeof words === 'string' ? textOf(words, language) : words;
          const { page } = tab;
          const within = (await page.getByRole('dialog').count())
            ? page.getByRole('dialog').last()
            : page;
          await within
            .getByRole('button', { name })
            .or(within.getByRole('radio', { name }))
            .first()
            .click();
          await tab.settle();
        }
        views.push(...(await look(tab, state, language)));
      }
      async function visitAnswered() {
        await visit(plain, 'full');
        if (newcomer) await visit(plain, 'empty', newcomer);
      }
      async function visitUnanswered() {
        await visit(held, 'loading');
        await held.failCalls();
        views.push(...(await look(held, 'failed', language)));
      }
      await Promise.all([
        visitAnswered(),
        newcomer && visitUnanswered(),
        language === 'uk' && visit(large, '200%'),
      ]);
    }
    return settleDoubts(views);
  };
}
