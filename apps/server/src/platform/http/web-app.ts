import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { AppError } from '../errors';
import { WEB_DIR } from '../paths';

/** Serves the app's browser build. Any other page address is one of its screens. */
export async function serveWebApp(app: FastifyInstance): Promise<void> {
  await app.register(fastifyStatic, {
    root: WEB_DIR,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, path) {
      // Vite puts a hash in the name of everything under assets but the fonts, which never change.
      response.setHeader(
        'cache-control',
        /[\\/]assets[\\/]/.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
      response.setHeader('vary', 'accept-encoding');
    },
  });
  app.setNotFoundHandler((request, reply) => {
    const isScreen =
      request.method === 'GET' && !/^\/(api|assets|\.well-known)\//.test(request.url);
    if (!isScreen || !request.headers.accept?.includes('text/html'))
      throw new AppError('not_found');
    return reply.sendFile('index.html');
  });
}
