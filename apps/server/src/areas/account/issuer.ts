import { PHONE_REDIRECT_URI, WEB_REDIRECT_PATH, type ServerInfo } from '@haler/contract/account';
import { createRemoteJWKSet, jwtVerify } from 'jose';
import { LRUCache } from 'lru-cache';
import * as z from 'zod';
import { AppError, HOUR_MS, type Platform } from '../../platform';
import { signInSettings } from './settings';

export const PROVIDER_PATH = '/oidc';
const TIMEOUT_MS = 10_000;

const discovery = z.object({
  authorization_endpoint: z.url(),
  token_endpoint: z.url(),
  jwks_uri: z.url(),
});

const discovered = new LRUCache({
  max: 20,
  ttl: HOUR_MS,
  async fetchMethod(base: string) {
    const response = await fetch(`${base}/.well-known/openid-configuration`, {
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const metadata = discovery.parse(await response.json());
    return { ...metadata, keys: createRemoteJWKSet(new URL(metadata.jwks_uri)) };
  },
});

/** The built-in provider is reached on loopback, which works behind any proxy. */
async function discover(platform: Platform) {
  const base =
    signInSettings(platform.env).OIDC_ISSUER?.replace(/\/$/, '') ??
    platform.urls.local + PROVIDER_PATH;
  try {
    return await discovered.forceFetch(base);
  } catch (err) {
    platform.log.warn({ err }, 'the sign-in provider is not answering');
    throw new AppError('sign_in_unavailable');
  }
}

export function redirectUris({ urls }: Platform): string[] {
  const origins = new Set([urls.public, urls.public.replace('//127.0.0.1', '//localhost')]);
  return [PHONE_REDIRECT_URI, ...[...origins].map(origin => origin + WEB_REDIRECT_PATH)];
}

export async function describeSignIn(platform: Platform): Promise<ServerInfo['signIn']> {
  const { OIDC_ISSUER, OIDC_CLIENT_ID, OIDC_NAME } = signInSettings(platform.env);
  const issuer = OIDC_ISSUER ?? platform.urls.public + PROVIDER_PATH;
  const theirs = OIDC_ISSUER ? await discover(platform) : null;
  return {
    issuer,
    authorizationEndpoint: theirs?.authorization_endpoint ?? `${issuer}/auth`,
    tokenEndpoint: theirs?.token_endpoint ?? `${issuer}/token`,
    clientId: OIDC_CLIENT_ID,
    scopes: ['openid', 'email'],
    providerName: OIDC_ISSUER ? (OIDC_NAME ?? new URL(OIDC_ISSUER).hostname) : null,
  };
}

const identity = z.object({
  iss: z.string(),
  sub: z.string(),
  email: z.string().optional(),
  email_verified: z.union([z.boolean(), z.stringbool()]).optional(),
  name: z.string().optional(),
});

export interface Authorization {
  code: string;
  codeVerifier: string;
  redirectUri: string;
}

/** Trades the code for an ID token, and gives that token's checked claims. */
export async function redeemCode(
  platform: Platform,
  { code, codeVerifier, redirectUri }: Authorization,
) {
  if (!redirectUris(platform).includes(redirectUri)) throw new AppError('sign_in_failed');
  const { OIDC_CLIENT_SECRET } = signInSettings(platform.env);
  const { issuer, clientId } = await describeSignIn(platform);
  const { token_endpoint, keys } = await discover(platform);
  const body = new URLSearchParams({
    grant_type: 'authorization_code',
    code,
    code_verifier: codeVerifier,
    redirect_uri: redirectUri,
    client_id: clientId,
    ...(OIDC_CLIENT_SECRET && { client_secret: OIDC_CLIENT_SECRET }),
  });
  const response = await fetch(token_endpoint, {
    method: 'POST',
    body,
    signal: AbortSignal.timeout(TIMEOUT_MS),
  }).catch(() => null);
  if (!response || response.status >= 500) throw new AppError('sign_in_unavailable');
  try {
    const { id_token } = z.object({ id_token: z.string() }).parse(await response.json());
    return identity.parse(
      (await jwtVerify(id_token, keys, { issuer, audience: clientId, clockTolerance: 30 })).payload,
    );
  } catch {
    throw new AppError('sign_in_failed');
  }
}
