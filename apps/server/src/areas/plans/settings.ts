import { createPrivateKey } from 'node:crypto';
import * as z from 'zod';
import { OperatorError, defineSettings, type Environment } from '../../platform';

// Google's key file spells line breaks as \n, and so do most environment files.
const privateKey = z.string().transform((pem, context) => {
  try {
    return createPrivateKey(pem.replaceAll('\\n', '\n'));
  } catch {
    context.addIssue('Give a private key in PEM form');
    return z.NEVER;
  }
});

const webPage = z.url({ protocol: /^https?$/ }).optional();

const readVariables = defineSettings({
  APP_STORE_ISSUER_ID: z.string().optional(),
  APP_STORE_KEY_ID: z.string().optional(),
  APP_STORE_KEY: privateKey.optional(),
  GOOGLE_PLAY_EMAIL: z.email().optional(),
  GOOGLE_PLAY_KEY: privateKey.optional(),
  STORE_REVIEWERS: z.string().default(''),
  TERMS_URL: webPage,
  PRIVACY_URL: webPage,
});

export function storeSettings(env: Environment) {
  const set = readVariables(env);
  const { APP_STORE_ISSUER_ID: issuerId, APP_STORE_KEY_ID: keyId, GOOGLE_PLAY_EMAIL: email } = set;
  const apple = issuerId &&
    keyId &&
    set.APP_STORE_KEY && { issuerId, keyId, privateKey: set.APP_STORE_KEY };
  const google = email && set.GOOGLE_PLAY_KEY && { email, privateKey: set.GOOGLE_PLAY_KEY };
  if (!apple && (issuerId || keyId || set.APP_STORE_KEY))
    throw new OperatorError(
      'Set APP_STORE_ISSUER_ID, APP_STORE_KEY_ID and APP_STORE_KEY together.',
    );
  if (!google && (email || set.GOOGLE_PLAY_KEY))
    throw new OperatorError('Set GOOGLE_PLAY_EMAIL and GOOGLE_PLAY_KEY together.');
  return {
    apple: apple || null,
    google: google || null,
    legalPages: { terms: set.TERMS_URL ?? null, privacy: set.PRIVACY_URL ?? null },
    reviewers: set.STORE_REVIEWERS.toLowerCase().split(/[\s,]+/),
  };
}
