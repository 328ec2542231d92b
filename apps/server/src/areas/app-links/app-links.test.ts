import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing';
import { appLinksArea } from './area';

const fingerprint = Array(32).fill('AB').join(':');
const server = await startTestServer({
  APPLE_TEAM_ID: 'A1B2C3D4E5',
  ANDROID_CERT_SHA256: fingerprint.toLowerCase(),
});
afterAll(() => server.close());

const read = async name => (await fetch(`${server.url}/.well-known/${name}`)).json();

test('iOS opens screens in the app, and leaves the public invoice and sign-in to the browser', async () => {
  const [{ appIDs, components }] = (await read('apple-app-site-association')).applinks.details;
  const opens = path =>
    components.some(one => new RegExp(`^${one['/'].replace('*', '.*')}$`).test(path));
  expect(appIDs).toEqual(['A1B2C3D4E5.cz.haler.app']);
  expect(['/', '/documents/1', '/data-box'].every(opens)).toBe(true);
  expect(['/i/token', '/signed-in', '/oidc/auth', '/api/me'].some(opens)).toBe(false);
});

test('Android is told the signing certificate', async () => {
  expect((await read('assetlinks.json'))[0].target).toMatchObject({
    package_name: 'cz.haler.app',
    sha256_cert_fingerprints: [fingerprint],
  });
});

test('a mistyped fingerprint stops the start', () => {
  expect(() => appLinksArea.settings[0]({ ANDROID_CERT_SHA256: 'ABCD' })).toThrow(/fingerprints/);
});
