import {
  inboxPageSchema,
  inboxQuerySchema,
  readingSchema,
} from '@makerspace/domain/notifications/schemas';

import type { Context } from '../context';
import type { Api } from '../http/api';
import { markRead, readInbox } from './queries';

export function inboxRoutes(api: Api, ctx: Context): void {
  api.get(
    '/notifications',
    { schema: { querystring: inboxQuerySchema, response: { 200: inboxPageSchema } } },
    ({ actor, query }) => readInbox(ctx, actor, query.before),
  );

  api.post(
    '/notifications/read',
    { schema: { body: readingSchema } },
    async ({ actor, body }, reply) => {
      await markRead(ctx, actor.userId, body);
      return reply.status(204).send();
    },
  );
}
