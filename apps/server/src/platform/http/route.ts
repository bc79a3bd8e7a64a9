import { methodOf, patternOf } from '@makerspace/domain/api/address';
import type { RouteSpec } from '@makerspace/domain/api/declare';
import { ROUTES } from '@makerspace/domain/api/routes';
import type {
  BodyOf,
  DownloadRoute,
  ParamsOf,
  QueryOf,
  ReplyOf,
  RouteName,
} from '@makerspace/domain/api/types';
import { id } from '@makerspace/domain/fields';
import type { FastifyReply, FastifyRequest, FastifySchema, RouteShorthandOptions } from 'fastify';
import * as z from 'zod';

import { noteEditedRetry } from '../repeats';
import type { Api } from './api';

export type RequestTo<Name extends RouteName> = FastifyRequest & {
  params: ParamsOf<Name>;
  query: QueryOf<Name>;
  body: BodyOf<Name>;
};

type Result<Name extends RouteName> = Name extends DownloadRoute ? FastifyReply : ReplyOf<Name>;

type Handler<Name extends RouteName> = (
  request: RequestTo<Name>,
  reply: FastifyReply,
) => Result<Name> | Promise<Result<Name>>;

function statusOf({ creates, reply }: RouteSpec): number {
  if (creates) return 201;
  return reply ? 200 : 204;
}

function schemaOf(pattern: string, spec: RouteSpec): FastifySchema {
  const { params, query, body, reply } = spec;
  const ids = [...pattern.matchAll(/:(\w+)/g)].map(([, param]) => [param, id]);
  return {
    ...(ids.length > 0 && { params: z.object({ ...Object.fromEntries(ids), ...params }) }),
    ...(query && { querystring: query }),
    ...(typeof body === 'object' && { body }),
    ...(typeof reply === 'object' && { response: { [statusOf(spec)]: reply } }),
  };
}

/** Serves a route that the domain declares. Its schemas check the input and strip the reply. */
export function route<Name extends RouteName>(
  api: Api,
  name: Name,
  handler: NoInfer<Handler<Name>>,
  options: Pick<RouteShorthandOptions, 'config' | 'bodyLimit' | 'exposeHeadRoute'> = {},
): void {
  const spec: RouteSpec = ROUTES[name];
  const url = patternOf(name);
  api.route({
    ...options,
    method: methodOf(name),
    url,
    config: { ...options.config, public: spec.public, upload: spec.body === 'file' },
    schema: schemaOf(url, spec),
    ...(spec.creates && { preHandler: noteEditedRetry }),
    handler: async (request, reply) =>
      handler(request as RequestTo<Name>, reply.status(statusOf(spec))),
  });
}
