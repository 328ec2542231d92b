import { paramNames, type Route } from '@haler/contract';
import { isUiLanguage, type UiLanguage } from '@haler/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { validate as isUuid } from 'uuid';
import { requireFeature, requirePermission } from '../access/require';
import { openScope } from '../access/scope';
import { authenticate } from '../access/sessions';
import { AppError } from '../errors';
import type { Platform } from '../platform';
import type { Caller, Download, Handler } from './handler';
import { sendDownload } from './html';
import { readUpload } from './read-upload';
import { validate } from './validate';

export const isIdParam = (name: string) => name === 'id' || name.endsWith('Id');

const callers = new WeakMap<FastifyRequest, Partial<Caller>>();

/** The language that the app asks for, else the user's own. */
export function requestLanguage(request: FastifyRequest): UiLanguage {
  const asked = request.headers['accept-language']
    ?.split(',')
    .map(tag => tag.trim().slice(0, 2).toLowerCase());
  return asked?.find(isUiLanguage) ?? callers.get(request)?.user?.uiLanguage ?? 'en';
}

/** The gate runs before the body is read, so a stranger cannot make us take an upload. */
async function admit(platform: Platform, route: Route, request: FastifyRequest): Promise<void> {
  const caller: Partial<Caller> = { platform, ip: request.ip };
  callers.set(request, caller);
  if (route.access !== 'public')
    Object.assign(caller, await authenticate(platform, request.headers.authorization));
  await platform.limits.enforce({
    key: `api:${caller.user?.id ?? request.ip}`,
    max: platform.settings.REQUESTS_PER_MINUTE,
    seconds: 60,
  });
  const language = (caller.language = requestLanguage(request));

  const params = request.params as Record<string, string>;
  for (const name of paramNames(route.path)) {
    const value = params[name] ?? '';
    if (isIdParam(name) ? !isUuid(value) : /\p{C}/u.test(value)) throw new AppError('not_found');
  }
  if (!caller.user || route.access === 'user' || route.access === 'public') return;
  caller.scope = await openScope(platform, {
    userId: caller.user.id,
    companyId: params.companyId ?? '',
    via: 'app',
    language,
  });
  requirePermission(caller.scope, route.access);
  if (route.feature) requireFeature(caller.scope, route.feature);
}

export function registerHandler(
  app: FastifyInstance,
  platform: Platform,
  { route, run }: Handler,
): void {
  app.route({
    method: route.method,
    url: route.path,
    onRequest: request => admit(platform, route, request),
    async handler(request, reply) {
      const upload = route.upload && (await readUpload(request, route.upload));
      const call = {
        ...callers.get(request),
        params: request.params,
        query: route.query && validate(route.query, request.query),
        body: route.body && validate(route.body, upload?.fields ?? request.body ?? {}),
        files: upload?.files,
        file: upload?.files[0],
      };
      const result = await run(call as never);
      if (route.response === 'file') return sendDownload(reply, result as Download);
      if (route.response === 'none') return reply.code(204).send();
      // Parsing drops whatever the contract does not name, so no column leaks by accident.
      return reply.header('cache-control', 'no-store').send(route.response.parse(result));
    },
  });
}
