import type { FastifyInstance, FastifyRequest } from 'fastify';
import { found, type Platform, type Scope } from '../../platform';
import { scopeOfToken } from './tokens';

export const MCP_PATH = '/mcp';

/** Streamable HTTP without sessions: each request brings its token, so a revoked one stops at once. */
export function serveMcp(app: FastifyInstance, platform: Platform): void {
  const scopes = new WeakMap<FastifyRequest, Scope>();
  app.route({
    method: ['POST', 'GET', 'DELETE'],
    url: MCP_PATH,
    async onRequest(request, reply) {
      const { origin, authorization } = request.headers;
      // The protocol asks for this, against pages that rebind their name to a local server.
      if (origin && origin !== new URL(platform.urls.public).origin) return reply.code(403).send();
      void reply.header('www-authenticate', 'Bearer realm="Haler"');
      scopes.set(request, await scopeOfToken(platform, authorization));
      if (request.method !== 'POST') return reply.code(405).header('allow', 'POST').send();
    },
    async handler(request, reply) {
      const { answerMcp } = await import('./mcp-server');
      await answerMcp(found(scopes.get(request)), request, reply);
    },
  });
}
