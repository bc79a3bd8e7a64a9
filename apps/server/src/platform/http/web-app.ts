import fastifyStatic from '@fastify/static';

import type { Api } from './api';
import { problems } from './problems';

/** The bundler puts a hash of the content into the name of every file in these folders. */
const HASHED = /[\\/](_expo[\\/]static|assets)[\\/]/;
const SERVER_PATHS = /^\/(api|p|verify)(\/|\?|$)/;

/** Serves the built web app, and its start page for any address that is one of its screens. */
export async function serveWebApp(app: Api, root: string): Promise<void> {
  await app.register(fastifyStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
    setHeaders: (reply, path) =>
      reply.header(
        'cache-control',
        HASHED.test(path.slice(root.length)) ? 'public, max-age=31536000, immutable' : 'no-cache',
      ),
  });
  app.setNotFoundHandler((request, reply) => {
    const wantsPage = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (!wantsPage || SERVER_PATHS.test(request.url)) throw problems.not_found();
    return reply.sendFile('index.html');
  });
}
