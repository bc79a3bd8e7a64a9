import { byId } from '@makerspace/domain/fields';
import { newSessionSchema, sessionSchema } from '@makerspace/domain/sessions/schemas';

import type { Context } from '../context';
import type { Api } from '../http/api';
import { courseFor, sessionFor } from '../policy';
import { createSession, readSession } from './queries';

export function sessionRoutes(api: Api, ctx: Context): void {
  api.post(
    '/sessions',
    { schema: { body: newSessionSchema, response: { 201: sessionSchema } } },
    async ({ actor, body }, reply) => {
      const course = await courseFor(ctx, actor, body.courseId, 'coordinator');
      return reply.status(201).send(await createSession(ctx, course.hubId, body));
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
}
