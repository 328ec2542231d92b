import { readFileSync, readdirSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import type { Browser, Request } from '@playwright/test';
import { buildSync } from 'esbuild';

const PATIENCE_MS = 60_000;
const ASSETS = fileURLToPath(new URL('../../dist/web/assets/', import.meta.url));

const INSPECTOR = buildSync({
  entryPoints: [fileURLToPath(new URL('page/inspect.ts', import.meta.url))],
  bundle: true,
  write: false,
  globalName: 'inspector',
}).outputFiles[0]?.text;

/** react-native-web always reports a font scale of 1, so its script is served changed. */
function scriptWithLargeText() {
  for (const name of readdirSync(ASSETS).filter(file => file.endsWith('.js'))) {
    const script = readFileSync(ASSETS + name, 'utf8');
    if (script.includes('fontScale:1'))
      return { name, script: script.replaceAll('fontScale:1', 'fontScale:2') };
  }
  throw new Error('No script sets the font scale');
}

export interface Place {
  screen: string;
  isTab: boolean;
  params?: Record<string, string>;
}

/** The app, loaded once for many screens. A `held` tab's data calls wait until they are failed. */
export async function openTab(
  browser: Browser,
  { url, language, kind }: { url: string; language: string; kind: 'plain' | 'held' | 'large' },
) {
  const context = await browser.newContext({
    viewport: null,
    reducedMotion: 'reduce',
    serviceWorkers: 'block',
  });
  const page = await context.newPage();
  page.setDefaultTimeout(PATIENCE_MS);
  await page.addInitScript(`${INSPECTOR}; window.inspector = inspector;`);

  const running = new Set<Request>();
  const errors: string[] = [];
  const refused: string[] = [];
  const calls = new Set<string>();
  let held: string[] | null = null;
  let signedInWith = '';
  page.on('request', request => request.url().startsWith(url) && running.add(request));
  page.on('requestfinished', request => running.delete(request));
  page.on('requestfailed', request => running.delete(request));
  page.on('pageerror', error => errors.push(`page error: ${error.message}`));
  page.on('response', answer => {
    if (answer.status() >= 400) refused.push(`${answer.status()} from ${answer.url()}`);
  });

  // Playwright's own routing, resizing and screenshots cost several times as much.
  const devTools = await context.newCDPSession(page);
  const large = kind === 'large' && scriptWithLargeText();
  const answer = (requestId: string, responseCode: number, type: string, body: string) =>
    devTools
      .send('Fetch.fulfillRequest', {
        requestId,
        responseCode,
        responseHeaders: [{ name: 'content-type', value: type }],
        body: Buffer.from(body).toString('base64'),
      })
      // The page has moved on.
      .catch(() => {});
  const fail = (requestId: string) => answer(requestId, 500, 'text/plain', 'Failed');
  devTools.on('Fetch.requestPaused', async ({ requestId, request }) => {
    const { pathname } = new URL(request.url);
    if (large && pathname.endsWith('.js'))
      return answer(requestId, 200, 'text/javascript', large.script);
    // The app cannot start without these two. The language is set here, so that tabs can share a user.
    if (['/api/me', '/api/server'].includes(pathname)) {
      const real = await fetch(url + pathname, { headers: request.headers });
      const body = JSON.stringify({ ...Object(await real.json()), uiLanguage: language });
      return answer(requestId, real.status, 'application/json', body);
    }
    calls.add(pathname);
    if (held) held.push(requestId);
    else await fail(requestId);
  });
  const patterns = [
    kind === 'held' ? '*/api/*' : '*/api/me',
    ...(large ? [`*/${large.name}`] : []),
  ];
  await devTools.send('Fetch.enable', { patterns: patterns.map(urlPattern => ({ urlPattern })) });

  async function settle() {
    const end = Date.now() + PATIENCE_MS;
    for (let calm = 0; calm < 2 && Date.now() < end; await sleep(calm ? 0 : 200)) {
      if (large) await page.evaluate('inspector.doubleText()');
      await page.evaluate('inspector.rest()');
      const isBusy = held?.length
        ? [...running].some(request => !request.url().includes('/api/'))
        : running.size > 0 || (await page.evaluate('inspector.isLoading()'));
      calm = isBusy ? 0 : calm + 1;
    }
  }

  const setSize = (width: number, height: number) =>
    devTools.send('Emulation.setDeviceMetricsOverride', {
      width,
      height,
      deviceScaleFactor: 1,
      mobile: false,
    });

  async function signIn(token: string) {
    await page.goto(`${url}/healthz`);
    running.clear();
    await page.evaluate(`localStorage.setItem('haler.token', ${JSON.stringify(token)});
      new Promise(done => (indexedDB.deleteDatabase('haler').onsuccess = done)).then(() => {})`);
    await page.goto(`${url}/settings`);
    await page.getByRole('main').waitFor();
    signedInWith = token;
  }

  return {
    page,
    errors,
    refused,
    calls,
    settle,
    largeText: kind === 'large',
    async open(token: string, { screen, isTab, params }: Place) {
      await setSize(320, 680);
      held = kind === 'held' ? [] : null;
      // A question outlives the screen that asked it.
      if (await page.locator('[role=dialog]').count()) await page.keyboard.press('Escape');
      if (token !== signedInWith) await signIn(token);
      errors.length = refused.length = 0;
      calls.clear();
      const names = isTab ? ['Stack', 'Tabs', screen] : ['Stack', screen];
      await page.evaluate(`inspector.show(${JSON.stringify(names)}, ${JSON.stringify(params)})`);
      await settle();
    },
    async resize(width: number, height: number) {
      await setSize(width, height);
      await page.evaluate('inspector.rest()');
    },
    async picture() {
      const options = { format: 'jpeg', quality: 90, optimizeForSpeed: true } as const;
      return Buffer.from((await devTools.send('Page.captureScreenshot', options)).data, 'base64');
    },
    async failCalls() {
      const waiting = held ?? [];
      held = null;
      await Promise.all(waiting.map(fail));
      // The app tries once more after a second.
      await sleep(1100);
      await settle();
    },
  };
}

export type Tab = Awaited<ReturnType<typeof openTab>>;
