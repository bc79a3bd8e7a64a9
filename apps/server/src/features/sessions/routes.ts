import { DAY_MS, instantOn } from '@makerspace/domain/time';

import type { Context } from '../../platform/context';
import { anyOf } from '../../platform/db/bulk';
import type { Api } from '../../platform/http/api';
import { route } from '../../platform/http/route';
import { courseFor, sessionFor, staffHubIds } from '../../policy';
import { addSession, changeSession } from './changes';
import { listSessionSummaries, readSession } from './queries';

export function sessionRoutes(api: Api, ctx: Context): void {
  route(api, 'POST /sessions', async ({ actor, query, body }) => {
    const course = await courseFor(ctx, actor, body.courseId, 'coordinator');
    return addSession(ctx, { actorId: actor.userId, ...query }, course.hubId, body);
  });

  route(api, 'GET /sessions', async ({ actor, query }) => {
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
  });

  route(api, 'GET /sessions/:id', async ({ actor, params }) => {
    const session = await sessionFor(ctx, actor, params.id, 'read');
    return readSession(ctx, session.id);
  });

  route(api, 'PATCH /sessions/:id', async ({ actor, params, query, body }) => {
    const session = await sessionFor(ctx, actor, params.id, 'coordinator');
    return changeSession(ctx, session, body, { actorId: actor.userId, ...query });
  });
}
