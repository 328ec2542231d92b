import { createHash, randomBytes } from 'node:crypto';
import { onServer } from './phone';

/** Does what AppAuth and a user do in the system's browser, against the real provider. */
export const signInAs = email => async request => {
  const codeVerifier = randomBytes(32).toString('base64url');
  const cookies = new Map();

  async function visit(url, form) {
    if (String(url).startsWith(request.redirectUrl)) return new URL(url);
    const response = await fetch(url, {
      redirect: 'manual',
      method: form ? 'POST' : 'GET',
      headers: { cookie: [...cookies.values()].join('; ') },
      body: form && new URLSearchParams(form),
    });
    for (const [cookie] of response.headers.getSetCookie().map(line => line.split(';')))
      cookies.set(cookie.split('=')[0], cookie);
    const next = response.headers.get('location');
    return next ? visit(new URL(next, url)) : url;
  }

  const query = new URLSearchParams({
    ...request.additionalParameters,
    response_type: 'code',
    client_id: request.clientId,
    redirect_uri: request.redirectUrl,
    scope: request.scopes.join(' '),
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
  });
  const emailPage = await visit(`${request.serviceConfiguration.authorizationEndpoint}?${query}`);
  const codePage = await visit(emailPage, { email });
  const callback = await visit(codePage, { code: await onServer('lastCode', { email }) });
  return { authorizationCode: callback.searchParams.get('code'), codeVerifier };
};
