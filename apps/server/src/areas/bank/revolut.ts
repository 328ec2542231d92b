// Revolut Business has no token to paste: the owner uploads our certificate, then consents.
import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { authorizeRevolut, revolut } from '../../outside/banks';
import { createCertificate } from '../../outside/certificates';
import { found, html, sendPage, type Platform, type Scope } from '../../platform';
import type { Credentials } from './fetch-entries';
import { bankConnections, revolutKeys } from './tables';

const CONSENT_PATH = '/api/revolut-consent';

const hostOf = ({ urls }: Platform) => new URL(urls.public).hostname;

/** The company's one key, made at the first call. */
async function loadKey({ platform, companyId, transact }: Scope) {
  const read = async () =>
    (
      await transact(tx =>
        tx.select().from(revolutKeys).where(eq(revolutKeys.companyId, companyId)),
      )
    )[0];
  const kept = await read();
  if (kept) return kept;
  const { certificate, privateKey } = await createCertificate(
    hostOf(platform),
    platform.clock.now(),
  );
  const values = { companyId, certificate, sealedKey: platform.secrets.seal(privateKey) };
  await transact(tx => tx.insert(revolutKeys).values(values).onConflictDoNothing());
  return found(await read());
}

export const revolutCertificate = async (scope: Scope) => ({
  certificate: (await loadKey(scope)).certificate,
  redirectUrl: scope.platform.urls.public + CONSENT_PATH,
});

export async function consentAtRevolut(
  scope: Scope,
  { clientId, code }: { clientId: string; code: string },
): Promise<Credentials> {
  const { secrets, outside } = scope.platform;
  const app = {
    clientId,
    issuer: hostOf(scope.platform),
    privateKey: secrets.open((await loadKey(scope)).sealedKey),
  };
  const refreshToken = await authorizeRevolut(await outside.endpoint(revolut), app, code);
  const credentials: Credentials = { bank: 'revolut', ...app, refreshToken };
  // A new consent replaces the one that the company's other Revolut accounts have used.
  await scope.transact(async tx => {
    for (const { accountId, sealedCredentials } of await tx.select().from(bankConnections)) {
      const old = JSON.parse(secrets.open(sealedCredentials)) as Credentials;
      if (old.bank !== 'revolut' || old.clientId !== clientId) continue;
      await tx
        .update(bankConnections)
        .set({ sealedCredentials: secrets.seal(JSON.stringify(credentials)) })
        .where(eq(bankConnections.accountId, accountId));
    }
  });
  return credentials;
}

/** Revolut sends the owner's browser here. It has no session, so the code goes to the app by hand. */
export function serveConsentPage(app: FastifyInstance): void {
  app.get<{ Querystring: { code?: unknown } }>(CONSENT_PATH, (request, reply) =>
    sendPage(reply, {
      language: 'en',
      title: 'Revolut Business',
      body: html`<section>
        <h1>Revolut Business</h1>
        <p>Copy this code into Haler within two minutes.</p>
        <p lang="cs">Do dvou minut zkopírujte tento kód do aplikace Haler.</p>
        <p lang="uk">Протягом двох хвилин скопіюйте цей код у Haler.</p>
        <p lang="ru">В течение двух минут скопируйте этот код в Haler.</p>
        <input
          readonly
          aria-label="Code"
          value="${/^[\w-]{1,200}$/.exec(String(request.query.code ?? ''))?.[0]}"
        />
      </section>`,
    }),
  );
}
