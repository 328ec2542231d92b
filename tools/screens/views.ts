import { readFileSync } from 'node:fs';
import type { Browser } from '@playwright/test';
import type { TestUser } from '../../apps/server/src/testing';
import { accessFaults, cutOffTexts } from '../../e2e/support/faults';
import type { Findings } from './findings';
import type { Scene } from './scenes';
import { openTab, type Place, type Tab } from './tab';

const LANGUAGES = ['en', 'uk'] as const;
const WIDTHS = [320, 390, 1280];
const HEIGHT = 680;
/** A list that loads as it scrolls has no end. */
const TALLEST = 9750;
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
    await tab.resize(width, HEIGHT);
    // Axe passes over what is scrolled out of sight.
    const height = Math.min(
      TALLEST,
      HEIGHT + (await page.evaluate<number>('inspector.hiddenHeight()')),
    );
    const whileScrolling =
      height > HEIGHT ? await accessFaults(page, 'scrollable-region-focusable') : [];
    if (height > HEIGHT) await tab.resize(width, height);
    if (height > HEIGHT && state !== 'loading') await tab.settle();

    const findings = await page.evaluate<Findings>(`inspector.inspect(${largeText})`);
    const { faults, doubts, text, isLoading } = findings;
    faults.push(...whileScrolling, ...tab.errors.splice(0), ...(await accessFaults(page)));
    doubts.push(...(await cutOffTexts(page)).map(words => ({ fault: 'cut off', words })));
    if (isLoading && state !== 'loading') faults.push('never ends loading');
    if (state === 'full') faults.push(...tab.refused.splice(0));
    const hasOwnCalls = [...tab.calls].some(path => !BACKGROUND.test(path));
    if (state === 'failed' && hasOwnCalls && !text.includes(textOf('common:retry', language)))
      faults.push('fails without a way to try again');
    const picture = await tab.picture();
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

interface Visit extends Place, Pick<Scene, 'press'> {
  user: TestUser;
  /** Left out, the visit is of the full state only. */
  newcomer?: TestUser;
}

async function pressAll(tab: Tab, language: Language, press: Scene['press'] = []) {
  const dialogs = tab.page.getByRole('dialog');
  for (const words of press) {
    const name = typeof words === 'string' ? textOf(words, language) : words;
    const within = (await dialogs.count()) > 0 ? dialogs.last() : tab.page;
    await within
      .getByRole('button', { name })
      .or(within.getByRole('radio', { name }))
      .first()
      .dispatchEvent('click', {}, { timeout: 15_000 });
    await tab.settle();
  }
}

/** Gives a function that takes every view of one screen, each state and language in its own tab. */
export async function openViewer(browser: Browser, url: string) {
  async function openLane(language: Language, state: Exclude<View['state'], 'failed'>) {
    const kind = state === 'loading' ? 'held' : state === '200%' ? 'large' : 'plain';
    const tab = await openTab(browser, { url, language, kind });
    return async ({ user, newcomer, press, ...place }: Visit) => {
      if (!newcomer && (state === 'empty' || state === 'loading')) return [];
      // With nothing loaded, every user sees the same, so these tabs never need to sign in again.
      const { token } = (state === 'empty' || state === 'loading') && newcomer ? newcomer : user;
      await tab.open(token, place);
      await pressAll(tab, language, press);
      const views = await look(tab, state, language);
      if (state !== 'loading') return views;
      await tab.failCalls();
      return [...views, ...(await look(tab, 'failed', language))];
    };
  }
  const lanes = await Promise.all([
    ...LANGUAGES.flatMap(language =>
      (['full', 'empty', 'loading'] as const).map(state => openLane(language, state)),
    ),
    openLane('uk', '200%'),
  ]);
  return async (visit: Visit) => {
    const results = await Promise.allSettled(lanes.map(lane => lane(visit)));
    return settleDoubts(
      results.flatMap(result => {
        if (result.status === 'rejected') throw result.reason;
        return result.value;
      }),
    );
  };
}
