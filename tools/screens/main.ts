// Opens every screen in every state, checks it and writes contact sheets: screens DIR [SCREEN or AREA…]
import { mkdirSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { chromium } from '@playwright/test';
import { startTestServer } from '../../apps/server/src/testing';
import { CHROMIUM } from '../chromium';
import { finish } from '../modules';
import { fillBooks } from './books';
import { registeredScreens } from './registered';
import { scenesOf } from './scenes';
import { writeSheets } from './sheets';
import { openViewer, type View } from './views';

/** Each fault once, with the views that have it. */
function faultsOf(views: View[]) {
  const faults = new Map<string, Set<string>>();
  for (const { state, language, width, faults: found } of views)
    for (const fault of found)
      faults.set(fault, (faults.get(fault) ?? new Set()).add(`${state} ${language} ${width}`));
  return [...faults].map(
    ([fault, where]) =>
      `${fault}  [${where.size > 6 ? `${where.size} views` : [...where].join(', ')}]`,
  );
}

const [target, ...only] = process.argv.slice(2);
if (!target) throw new Error('usage: screens DIR [SCREEN or AREA…]');
const folder = resolve(process.env.INIT_CWD ?? '.', target);
mkdirSync(folder, { recursive: true });

const registered = await registeredScreens();
const server = await startTestServer();
const books = await fillBooks(server);
await server.platform.jobs.drain();
const scenes = await scenesOf(books);

const names = new Set([...registered.map(({ screen }) => screen), ...Object.keys(scenes)]);
const visits = [...names].sort().map(name => {
  const entry = registered.find(({ screen }) => screen === name.split('.')[0]);
  if (!entry) throw new Error(`The scene ${name} is of no screen`);
  const scene = scenes[name] ?? {};
  const missing = entry.path.match(/(?<=:)\w+/g)?.find(key => !scene.params?.[key]);
  if (missing) throw new Error(`${name} needs "${missing}": give it in tools/screens/scenes.ts`);
  return { ...entry, ...scene, name };
});
const answersTo = ({ area, screen, name }: (typeof visits)[number], word: string) =>
  [area, screen, name].includes(word);
const unknown = only.filter(word => !visits.some(visit => answersTo(visit, word)));
if (unknown.length > 0) throw new Error(`No such screen or area: ${unknown.join(', ')}`);
const chosen = visits.filter(
  visit => only.length === 0 || only.some(word => answersTo(visit, word)),
);

const browser = await chromium.launch(CHROMIUM);
const viewsOf = await openViewer(browser, server.url);
const count = { views: 0, faults: 0 };
for (const { area, name, as = 'payer', ...place } of chosen) {
  const newcomer = name === place.screen ? books.users.newcomer : undefined;
  const faults = await viewsOf({ ...place, newcomer, user: books.users[as] }).then(
    async views => {
      count.views += views.length;
      await writeSheets(join(folder, `${area}-${name}`), views);
      return faultsOf(views);
    },
    (error: Error) => [`did not open: ${error.message}`],
  );
  count.faults += faults.length;
  console.log([`${area} ${name}`, ...faults].join('\n    '));
}
const screens = new Set(chosen.map(({ screen }) => screen)).size;
console.log(`${screens} screens, ${count.views} views, ${count.faults} faults`);
await browser.close();
await server.close();
finish(count.faults === 0);
