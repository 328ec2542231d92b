import { createHash, randomUUID } from 'node:crypto';
import { PHONE_REDIRECT_URI, accountRoutes } from '@haler/contract/account';
import { afterAll, afterEach, expect, test } from 'vitest';
import { ApiClient, startTestServer } from '../../testing';

const server = await startTestServer();
afterAll(() => server.close());
afterEach(() => server.clock.reset());

/** A browser that has pressed the provider button. */
async function beginSignIn({ app = server, language = 'en', cookies = new Map() } = {}) {
  const { signIn } = await app.guest.call(accountRoutes.serverInfo);
  const codeVerifier = randomUUID() + randomUUID();
  let address = `${signIn.authorizationEndpoint}?${new URLSearchParams({
    client_id: signIn.clientId,
    redirect_uri: PHONE_REDIRECT_URI,
    response_type: 'code',
    scope: signIn.scopes.join(' '),
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
    ui_locales: language,
  })}`;
  async function visit(fields?) {
    const cookie = [...cookies].map(pair => pair.join('=')).join('; ');
    const response = await fetch(address, {
      redirect: 'manual',
      headers: { cookie },
      ...(fields && { method: 'POST', body: new URLSearchParams(fields) }),
    });
    for (const line of response.headers.getSetCookie())
      cookies.set(...line.split(';')[0].split('='));
    const next = response.headers.get('location');
    if (!next) return { page: await response.text() };
    if (next.startsWith(PHONE_REDIRECT_URI)) {
      return {
        grant: {
          code: new URL(next).searchParams.get('code'),
          codeVerifier,
          redirectUri: PHONE_REDIRECT_URI,
        },
      };
    }
    address = new URL(next, address).href;
    return visit();
  }
  const first = await visit();
  async function askForCode(email) {
    await visit({ email });
    return /\d{6}/.exec(server.mail.to(email.toLowerCase()).at(-1).text)[0];
  }
  return { first, visit, askForCode, cookies };
}

test('an e-mailed code gives a session, once, and signing out ends it', async () => {
  const browser = await beginSignIn({ language: 'uk' });
  expect(browser.first.page).toContain('Вхід у Haler');
  const { grant } = await browser.visit({ code: await browser.askForCode('Olena@Example.com') });
  const { token, me } = await server.guest.call(accountRoutes.signIn, {
    body: { ...grant, uiLanguage: 'uk' },
  });
  expect(me).toMatchObject({ email: 'olena@example.com', uiLanguage: 'uk', companies: [] });
  expect(await server.guest.refusal(accountRoutes.signIn, { body: grant })).toMatchObject({
    code: 'sign_in_failed',
  });

  const app = new ApiClient(server.url, token);
  await app.call(accountRoutes.signOut);
  expect(await app.refusal(accountRoutes.getMe)).toMatchObject({ status: 401 });
  const again = await beginSignIn({ cookies: browser.cookies });
  expect(again.first.page).toContain('Send me a code');
});

test('a stolen authorization code is useless without its verifier', async () => {
  const browser = await beginSignIn();
  const { grant } = await browser.visit({ code: await browser.askForCode('pkce@example.com') });
  const body = { ...grant, codeVerifier: 'x'.repeat(50) };
  expect(await server.guest.refusal(accountRoutes.signIn, { body })).toMatchObject({ status: 400 });
});

test('a code ends after five wrong tries or ten minutes', async () => {
  const browser = await beginSignIn();
  const code = await browser.askForCode('tries@example.com');
  for (let i = 0; i < 5; i++)
    expect((await browser.visit({ code: '1' })).page).toContain('not the code');
  expect((await browser.visit({ code })).page).toContain('no longer works');

  const fresh = await browser.askForCode('tries@example.com');
  server.clock.set(new Date(Date.now() + 11 * 60_000));
  expect((await browser.visit({ code: fresh })).page).toContain('no longer works');
});

test('one address gets five codes in a quarter of an hour', async () => {
  const browser = await beginSignIn();
  for (let i = 0; i < 5; i++) await browser.askForCode('flood@example.com');
  expect((await browser.visit({ email: 'flood@example.com' })).page).toContain('Too many codes');
  expect(server.mail.to('flood@example.com')).toHaveLength(5);
  expect((await browser.visit({ email: '"><b>x' })).page).toContain('value="&quot;&gt;&lt;b&gt;x"');
});

test('the operator’s own issuer takes the place of the built-in one', async () => {
  const app = await startTestServer({
    OIDC_ISSUER: `${server.url}/oidc`,
    OIDC_NAME: 'Staff login',
  });
  try {
    expect((await app.guest.call(accountRoutes.serverInfo)).signIn.providerName).toBe(
      'Staff login',
    );
    const browser = await beginSignIn({ app });
    const { grant } = await browser.visit({ code: await browser.askForCode('staff@example.com') });
    expect((await app.guest.call(accountRoutes.signIn, { body: grant })).me.email).toBe(
      'staff@example.com',
    );
    expect((await fetch(`${app.url}/oidc/jwks`)).status).toBe(404);
  } finally {
    await app.close();
  }
});

test('users see and end only their own sessions, and a real server has no demo accounts', async () => {
  const [one, other] = [await server.user(), await server.user()];
  const { items } = await one.call(accountRoutes.listDevices);
  expect(items).toMatchObject([{ current: true }]);
  const params = { sessionId: items[0].id };
  expect(await other.refusal(accountRoutes.signOutDevice, { params })).toMatchObject({
    status: 404,
  });
  expect(
    await server.guest.refusal(accountRoutes.signInToDemo, { body: { email: 'anna@example.com' } }),
  ).toMatchObject({ status: 404 });
});
