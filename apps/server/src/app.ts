import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import websocket from '@fastify/websocket';
import fastify, { type FastifyBaseLogger, LogController } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';

import { API_ROUTES, PAGE_ROUTES } from './features';
import { authenticate } from './features/auth/authenticate';
import type { OpenContext } from './platform/context';
import type { Api } from './platform/http/api';
import { sendError } from './platform/http/errors';
import { API_HEADERS, protectPages } from './platform/http/headers';
import { acceptJsonBodies } from './platform/http/json-bodies';
import { describeApi } from './platform/http/openapi';
import { problems } from './platform/http/problems';
import { closeStalledBodies } from './platform/http/silence';
import { serveWebApp } from './platform/http/web-app';
import { routablePageUrl } from './platform/pages/public';
import { packagePath } from './platform/paths';

async function registerPlugins(app: Api): Promise<void> {
  await app.register(rateLimit, {
    global: false,
    errorResponseBuilder: (_, { ttl }) =>
      problems.rate_limited({ retryAfterSeconds: Math.ceil(ttl / 1000) }),
  });
  await app.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });
  acceptJsonBodies(app);
  closeStalledBodies(app);
  await app.register(multipart);
  await app.register(websocket, { options: { maxPayload: 1024 } });
}

/** The whole HTTP server: the API, the public pages and the web app. `prepare` sees it first. */
export async function buildApp(ctx: OpenContext, prepare?: (app: Api) => void): Promise<Api> {
  const log: FastifyBaseLogger = ctx.log;
  const app: Api = fastify({
    loggerInstance: log,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: ctx.config.TRUST_PROXY,
    frameworkErrors: sendError,
    rewriteUrl: ({ url = '/' }) => routablePageUrl(url),
  });
  prepare?.(app);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions } = request;
    const ms = Math.round(reply.elapsedTime);
    log.info({ method, route: routeOptions.url, status: reply.statusCode, ms }, 'Request');
    done();
  });
  await registerPlugins(app);

  await app.register(
    async (api: Api) => {
      await describeApi(api);
      api.decorateRequest('actor');
      api.addHook('onRequest', async (request, reply) => {
        reply.headers(API_HEADERS);
        if (!request.routeOptions.config.public) request.actor = await authenticate(ctx, request);
      });
      for (const routes of API_ROUTES) await routes(api, ctx);
    },
    { prefix: '/api' },
  );
  await app.register(async (site: Api) => {
    await protectPages(site, ctx.publicUrl);
    for (const routes of PAGE_ROUTES) await site.register(async (pages: Api) => routes(pages, ctx));
    await serveWebApp(site, packagePath('dist/web'));
  });
  return app;
}
