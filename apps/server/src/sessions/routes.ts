import { byId, listOf } from '@makerspace/domain/fields';
import {
  newSessionSchema,
  sessionChangeSchema,
  sessionQuerySchema,
  sessionSchema,
  sessionSummarySchema,
} from '@makerspace/domain/sessions/schemas';
import { DAY_MS, instantOn } from '@makerspace/domain/time';

import type { Context } from '../context';
import { anyOf } from '../db/bulk';
import type { Api } from '../http/api';
import { courseFor, sessionFor, staffHubIds } from '../policy';
import { addSession, changeSession } from './changes';
import { listSessionSummaries, readSession } from './queries';

export function sessionRoutes(api: Api, ctx: Context): void {
  api.post(
    '/sessions',
    { schema: { body: newSessionSchema, response: { 201: sessionSchema } } },
    async ({ actor, body }, reply) => {
      const course = await courseFor(ctx, actor, body.courseId, 'coordinator');
      return reply.status(201).send(await addSession(ctx, actor.userId, course.hubId, body));
    },
  );

  api.get(
    '/sessions',
    {
      schema: { querystring: sessionQuerySchema, response: { 200: listOf(sessionSummarySchema) } },
    },
    async ({ actor, query }) => {
      if ('courseId' in query) await courseFor(ctx, actor, query.courseId, 'staff');
      const items = await listSessionSummaries(ctx, (eb) =>
        'courseId' in query
          ? eb('sessions.courseId', '=', query.courseId)
          : eb.and([
              eb('sessions.hubId', 'in', anyOf(ctx.db, staffHubIds(actor))),
              eb('sessions.startsAt', '>=', instantOn(query.from)),
              eb('sessions.startsAt', '<', instantOn(query.to) + DAY_MS),
            ]),
      );
      return { items };
    },
  );

  api.get(
    '/sessions/:id',
    { schema: { params: byId, response: { 200: sessionSchema } } },
    async ({ actor, params }) => {
      const session = await sessionFor(ctx, actor, params.id, 'read');
      return readSession(ctx, session.id);
    },
  );

  api.patch(
    '/sessions/:id',
    { schema: { params: byId, body: sessionChangeSchema, response: { 200: sessionSchema } } },
    async ({ actor, params, body }) => {
      const session = await sessionFor(ctx, actor, params.id, 'coordinator');
      return changeSession(ctx, session, body, [actor.userId]);
    },
  );
}
