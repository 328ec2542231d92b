import { createECDH } from 'node:crypto';
import Provider, { interactionPolicy } from 'oidc-provider';
import type { Platform } from '../../../platform';
import { PROVIDER_PATH, redirectUris } from '../issuer';
import { signInSettings } from '../settings';
import { providerAdapter } from './records';

/** Derived from the secret key, so that every process signs alike and nothing more is stored. */
function signingKey(platform: Platform) {
  const secret = platform.secrets.key('ID tokens');
  const curve = createECDH('prime256v1');
  curve.setPrivateKey(secret);
  const point = curve.getPublicKey();
  const [x, y, d] = [point.subarray(1, 33), point.subarray(33), secret].map(part =>
    part.toString('base64url'),
  );
  return { kty: 'EC', crv: 'P-256', alg: 'ES256', x, y, d };
}

/** Our own OpenID provider. It has one client, the app, and knows people only by their address. */
export function createProvider(platform: Platform): Provider {
  const policy = interactionPolicy.base();
  policy.remove('consent');
  const off = { enabled: false };
  const provider: Provider = new Provider(platform.urls.public + PROVIDER_PATH, {
    adapter: kind => providerAdapter(platform, kind),
    clients: [
      {
        client_id: signInSettings(platform.env).OIDC_CLIENT_ID,
        application_type: 'native',
        token_endpoint_auth_method: 'none',
        id_token_signed_response_alg: 'ES256',
        redirect_uris: redirectUris(platform),
      },
    ],
    jwks: { keys: [signingKey(platform)] },
    cookies: { keys: [platform.secrets.key('sign-in cookies').toString('hex')] },
    claims: { email: ['email', 'email_verified'] },
    conformIdTokenClaims: false,
    features: {
      devInteractions: off,
      rpInitiatedLogout: off,
      userinfo: off,
      pushedAuthorizationRequests: off,
    },
    interactions: { policy, url: (_context, { uid }) => `/code/${uid}` },
    findAccount: (_context, email) => ({
      accountId: email,
      claims: () => ({ sub: email, email, email_verified: true }),
    }),
    async loadExistingGrant({ oidc }) {
      const grant = new provider.Grant({
        accountId: oidc.account?.accountId,
        clientId: oidc.client?.clientId,
      });
      grant.addOIDCScope('openid email');
      await grant.save();
      return grant;
    },
    expiresWithSession: () => false,
    clientBasedCORS: () => false,
    renderError: context => context.redirect('/code/ended'),
    ttl: {
      AccessToken: 60,
      AuthorizationCode: 120,
      IdToken: 120,
      Grant: 600,
      Interaction: 3600,
      Session: 60,
    },
  });
  provider.proxy = true;
  provider.on('server_error', (_context, err) => platform.log.error({ err }, 'sign-in failed'));
  return provider;
}
