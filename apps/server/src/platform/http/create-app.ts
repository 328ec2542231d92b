import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import type { Platform } from '../platform';
import { MAX_JSON_MEGABYTES, answerError } from './answer-error';
import { serveMetrics } from './metrics';
import { describeApi } from './openapi';
import { registerHandler } from './register-handler';
import { serveWebApp } from './web-app';

const OWN = ["'self'"];
// Forms have no rule: signing in and paying by card both end in a redirect to another address.
const CONTENT_POLICY = {
  defaultSrc: OWN,
  styleSrc: [...OWN, "'unsafe-inline'"],
  imgSrc: [...OWN, 'data:', 'blob:'],
  connectSrc: [...OWN, 'data:', 'blob:'],
  frameSrc: ['blob:'],
  objectSrc: ['blob:'],
  baseUri: ["'none'"],
  frameAncestors: OWN,
};

export async function createApp(platform: Platform): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: platform.log as FastifyBaseLogger,
    // Addresses hold tokens and search words, so we log only the route's pattern.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: platform.settings.TRUST_PROXY,
    bodyLimit: MAX_JSON_MEGABYTES * 2 ** 20,
    requestTimeout: 120_000,
    frameworkErrors: answerError,
  });
  app.setErrorHandler(answerError);
  app.addHook('onResponse', async (request, reply) => {
    const { method, routeOptions } = request;
    if (routeOptions.url === '/*' || routeOptions.url === '/healthz') return;
    request.log.info(
      {
        method,
        route: routeOptions.url,
        status: reply.statusCode,
        ms: Math.round(reply.elapsedTime),
      },
      'request',
    );
  });

  // Many clients label a POST as JSON even when it has no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null, undefined) : parseJson(request, body, done)),
  );
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
  });
  await serveMetrics(app, platform);
  await app.register(multipart, { throwFileSizeLimit: false });

  const handlers = platform.areas.flatMap(area => area.handlers ?? []);
  for (const handler of handlers) registerHandler(app, platform, handler);
  for (const { pages } of platform.areas)
    if (pages) await app.register(async own => pages(own, platform));

  let description: object | undefined;
  app.get(
    '/api/openapi.json',
    async () => (description ??= describeApi(handlers.map(handler => handler.route))),
  );
  app.get('/healthz', async () => {
    await platform.db.query('select 1');
    return { status: 'ok' };
  });
  await serveWebApp(app);
  return app;
}
