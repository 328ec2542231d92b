import { WEB_REDIRECT_PATH, type ServerInfo } from '@haler/contract/account';
import i18next from 'i18next';
import { DeviceError } from '../../api/errors';
import type { Grant } from '../../types/sign-in';

const KEY = 'haler.sign-in';
const redirectUri = window.location.origin + WEB_REDIRECT_PATH;

const base64Url = (bytes: Uint8Array) =>
  btoa(String.fromCharCode(...bytes))
    .replace(/\+/g, '-')
    .replace(/\//g, '_')
    .replace(/=/g, '');
const secret = () => base64Url(crypto.getRandomValues(new Uint8Array(32)));

function deviceName() {
  const first = (...names: string[]) => names.find(name => navigator.userAgent.includes(name));
  const browser = first('Edg', 'Firefox', 'Chrome', 'Safari')?.replace('Edg', 'Edge');
  return [browser, first('iPhone', 'iPad', 'Android', 'Windows', 'Mac', 'Linux')]
    .filter(Boolean)
    .join(', ');
}

/** Leaves for the provider's page; `returningGrant` takes over when it sends the user back. */
export async function askProvider(
  provider: ServerInfo['signIn'],
  language: string,
): Promise<Grant | null> {
  if (!window.isSecureContext) throw new DeviceError(i18next.t('auth:insecure'));
  const attempt = {
    state: secret(),
    codeVerifier: secret(),
    link: location.pathname + location.search,
  };
  sessionStorage.setItem(KEY, JSON.stringify(attempt));
  const digest = await crypto.subtle.digest(
    'SHA-256',
    new TextEncoder().encode(attempt.codeVerifier),
  );
  const address = new URL(provider.authorizationEndpoint);
  for (const [name, value] of Object.entries({
    response_type: 'code',
    client_id: provider.clientId,
    redirect_uri: redirectUri,
    scope: provider.scopes.join(' '),
    state: attempt.state,
    code_challenge: base64Url(new Uint8Array(digest)),
    code_challenge_method: 'S256',
    ui_locales: language,
    prompt: 'login',
  }))
    address.searchParams.set(name, value);
  location.assign(address);
  return null;
}

/** Reads the provider's answer from the address, and puts back the link that the user came for. */
export function returningGrant(): Grant | null {
  if (location.pathname !== WEB_REDIRECT_PATH) return null;
  const answer = new URLSearchParams(location.search);
  const attempt: Record<string, string> = JSON.parse(sessionStorage.getItem(KEY) ?? '{}');
  sessionStorage.removeItem(KEY);
  history.replaceState(null, '', location.origin + (attempt.link ?? '/'));
  const code = answer.get('code');
  if (!code || !attempt.codeVerifier || answer.get('state') !== attempt.state)
    throw new DeviceError(i18next.t('auth:unfinished'));
  return { code, codeVerifier: attempt.codeVerifier, redirectUri, deviceName: deviceName() };
}
