import formbody from '@fastify/formbody';
import { email as emailField, errorText } from '@haler/contract';
import { isUiLanguage } from '@haler/core';
import type { FastifyInstance } from 'fastify';
import type Provider from 'oidc-provider';
import * as z from 'zod';
import { sendPage, type Html, type Platform } from '../../../platform';
import { requestLanguage } from '../../../platform/http/register-handler';
import { PROVIDER_PATH } from '../issuer';
import { signInSettings } from '../settings';
import { checkCode, sendCode } from './codes';
import { TEXTS } from './texts';
import { codeView, emailView, endedView } from './views';

const form = z.object({ email: z.string().optional(), code: z.string().optional() }).catch({});

/** Mounts the built-in provider and its two pages, unless the operator has named another. */
export async function providerPages(app: FastifyInstance, platform: Platform): Promise<void> {
  if (signInSettings(platform.env).OIDC_ISSUER) return;
  // Made at first use, since its address is known only once the server listens.
  let loading: Promise<Provider> | undefined;
  const load = () =>
    (loading ??= import('./provider').then(({ createProvider }) => createProvider(platform)));

  await app.register(async raw => {
    // The provider reads bodies itself.
    raw.removeAllContentTypeParsers();
    raw.addContentTypeParser('*', (_request, _body, done) => done(null));
    raw.all(`${PROVIDER_PATH}/*`, async (request, reply) => {
      await platform.limits.enforce({ key: `provider:${request.ip}`, max: 600, seconds: 60 });
      const answer = (await load()).callback();
      reply.hijack();
      Object.assign(request.raw, {
        originalUrl: request.url,
        url: request.url.slice(PROVIDER_PATH.length),
      });
      await answer(request.raw, reply.raw);
    });
  });

  await app.register(formbody);
  app.route({
    method: ['GET', 'POST'],
    url: '/code/:attempt',
    async handler(request, reply) {
      const provider = await load();
      const attempt = await provider.interactionDetails(request.raw, reply.raw).catch(() => null);
      const language =
        String(attempt?.params.ui_locales).split(' ').find(isUiLanguage) ??
        requestLanguage(request);
      const texts = TEXTS[language];
      const show = (body: Html, status = 200) =>
        sendPage(reply.code(status), { language, title: texts.title, body });
      if (!attempt) return show(endedView(texts), 400);
      if (request.method !== 'POST') return show(emailView(texts));

      const { email: typed, code } = form.parse(request.body);
      const mailed = Boolean(platform.settings.SMTP_URL);
      if (code !== undefined) {
        const { outcome, email } = await checkCode(platform, attempt.uid, code);
        if (outcome === 'wrong') return show(codeView(texts, email, mailed, texts.wrong), 400);
        if (outcome === 'expired') return show(emailView(texts, email, texts.expired), 400);
        return reply.redirect(
          await provider.interactionResult(request.raw, reply.raw, {
            login: { accountId: email, remember: false },
          }),
          303,
        );
      }
      const email = emailField.safeParse(typed).data;
      if (!email) return show(emailView(texts, typed, errorText('invalid_email', language)), 400);
      const outcome = await sendCode(platform, {
        attempt: attempt.uid,
        email,
        ip: request.ip,
        language,
      });
      if (outcome === 'sent') return show(codeView(texts, email, mailed));
      return show(emailView(texts, email, texts[outcome]), outcome === 'tooMany' ? 429 : 400);
    },
  });
}
