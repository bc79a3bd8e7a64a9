import type { RouteSpec } from '@makerspace/domain/api/declare';
import { ROUTES } from '@makerspace/domain/api/routes';
import type { HeldReply } from '@makerspace/domain/cache/schemas';
import type { FastifyRequest } from 'fastify';

import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { route } from '../../platform/http/route';
import { compareAccess } from './access';
import { digestOf } from './digest';

const PATTERNS = Object.entries<RouteSpec>(ROUTES).map(([name, { reply }]) => ({
  pattern: new RegExp(`^${name.replace(/:\w+/g, '[\\w-]+')}(\\?|$)`),
  isJson: typeof reply === 'object',
}));

/** A download is never run for a check: it is costly, and an export is also audited. */
function isJsonRead(path: string): boolean {
  const matches = PATTERNS.filter(({ pattern }) => pattern.test(`GET ${path}`));
  return matches.length > 0 && matches.every(({ isJson }) => isJson);
}

export function cacheRoutes(api: Api, ctx: Context): void {
  /** Asks the route itself, as the caller, so its policy applies and no rule is written twice. */
  async function isUnchanged(
    { headers, ip }: FastifyRequest,
    [path, digest]: HeldReply,
  ): Promise<boolean> {
    if (!isJsonRead(path)) return false;
    const { statusCode, rawPayload } = await api.inject({
      url: api.prefix + path,
      headers: { authorization: headers.authorization },
      remoteAddress: ip,
    });
    return statusCode === 200 && digestOf(rawPayload) === digest;
  }

  route(api, 'POST /cache/check', async (request, reply) => {
    const changed: number[] = [];
    for (const [index, held] of request.body.replies.entries())
      if (!(await isUnchanged(request, held))) changed.push(index);
    const comparison = await compareAccess(ctx, request.actor, request.body.access);
    // No script can reach a browser's HTTP cache.
    if (comparison.isAccessLost) reply.header('clear-site-data', '"cache"');
    return { changed, ...comparison };
  });
}
