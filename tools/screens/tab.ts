import { readFileSync, readdirSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import type { Browser, Request } from '@playwright/test';
import { buildSync } from 'esbuild';

const PATIENCE_MS = 20_000;
/** The app cannot start without the user and the server's description. */
const SESSION = /\/api\/(me|server)$/;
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

/** A page that is used again for every screen, and can hold the app's data calls or fail them. */
export async function openTab(browser: Browser, url: string, kind: 'plain' | 'held' | 'large') {
  const context = await browser.newContext({ reducedMotion: 'reduce', serviceWorkers: 'block' });
  const page = await context.newPage();
  page.setDefaultTimeout(PATIENCE_MS);
  await page.goto(`${url}/healthz`);
  await page.addInitScript(`${INSPECTOR}; window.inspector = inspector;`);
  // Each visit starts with nothing stored.
  await page.addInitScript(`if (window === top) indexedDB.deleteDatabase('haler')`);
  if (kind === 'large')
    await page.addInitScript(`addEventListener('DOMContentLoaded', inspector.doubleText)`);

  const running = new Set<Request>();
  const errors: string[] = [];
  const refused: string[] = [];
  const calls = new Set<string>();
  let held: string[] | null = null;
  page.on('request', request => request.url().startsWith(url) && running.add(request));
  page.on('requestfinished', request => running.delete(request));
  page.on('requestfailed', request => running.delete(request));
  page.on('pageerror', error => errors.push(`page error: ${error.message}`));
  page.on('response', answer => {
    if (answer.status() >= 400) refused.push(`${answer.status()} from ${answer.url()}`);
  });

  // Playwright's own routing would turn the cache off, and every visit would compile the app anew.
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
  devTools.on('Fetch.requestPaused', ({ requestId, request }) => {
    if (large) return void answer(requestId, 200, 'text/javascript', large.script);
    if (SESSION.test(request.url))
      return void devTools.send('Fetch.continueRequest', { requestId }).catch(() => {});
    calls.add(new URL(request.url).pathname);
    if (held) held.push(requestId);
    else void fail(requestId);
  });
  if (kind !== 'plain')
    await devTools.send('Fetch.enable', {
      patterns: [{ urlPattern: large ? `*/${large.name}` : '*/api/*' }],
    });

  async function settle() {
    const end = Date.now() + PATIENCE_MS;
    for (let calm = 0; calm < 2 && Date.now() < end; await sleep(30)) {
      await page.evaluate('inspector.rest()');
      const isBusy = held?.length
        ? [...running].some(request => !request.url().includes('/api/'))
        : running.size > 0 || (await page.evaluate('inspector.isLoading()'));
      calm = isBusy ? 0 : calm + 1;
    }
  }

  return {
    page,
    errors,
    refused,
    calls,
    settle,
    largeText: kind === 'large',
    async open(token: string, link: string) {
      await page.setViewportSize({ width: 390, height: 700 });
      await page.evaluate(`localStorage.setItem('haler.token', ${JSON.stringify(token)})`);
      await page.goto(url + link, { waitUntil: 'commit' });
      for (const request of running) if (request.url().includes('/api/')) running.delete(request);
      errors.length = refused.length = 0;
      calls.clear();
      held = kind === 'held' ? [] : null;
      await page.getByRole('main').waitFor();
      await settle();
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
