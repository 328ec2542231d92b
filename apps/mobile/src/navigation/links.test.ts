import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { APP_SECTIONS } from '@haler/contract/app-links';
import { SCREEN_AREAS } from './areas';
import { canOpen, linkScreens } from './go';

const screens = SCREEN_AREAS.flatMap(area => Object.entries(area.screens));
linkScreens(screens);

test('no two screens share a name or a link', () => {
  const repeated = values => values.filter((value, index) => values.indexOf(value) !== index);
  expect(repeated(screens.map(([name]) => name))).toEqual([]);
  expect(repeated(screens.map(([, { path }]) => path))).toEqual([]);
});

test('every menu entry leads to a screen', () => {
  const links = SCREEN_AREAS.flatMap(({ drawer = [], add = [], settings = [] }) => [
    ...drawer,
    ...add,
    ...settings,
  ]).map(entry => entry.link);
  expect(links.filter(link => !canOpen(link))).toEqual([]);
});

test('every screen’s link is in APP_SECTIONS and in the Android manifest', () => {
  const sections = screens.map(([, { path }]) => path.split('/')[1]).filter(Boolean);
  expect(sections.filter(section => !APP_SECTIONS.includes(section))).toEqual([]);
  const manifest = readFileSync(
    join(__dirname, '../../android/app/src/main/AndroidManifest.xml'),
    'utf8',
  );
  expect([...manifest.matchAll(/pathPrefix="\/(.*?)"/g)].map(match => match[1]).sort()).toEqual(
    [...APP_SECTIONS].sort(),
  );
});

test('a public invoice is no screen of the app', () => {
  expect(canOpen('/i/token')).toBe(false);
});
