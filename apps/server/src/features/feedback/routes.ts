import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { route } from '../../platform/http/route';
import { courseFor, hubFor, sessionFor, studentFor } from '../../policy';
import { rateCourse } from './courses';
import { listNotes, summarizeFeedback } from './review';
import { rateSession } from './sessions';

export function feedbackRoutes(api: Api, ctx: Context): void {
  route(api, 'PUT /sessions/:id/feedback', async ({ actor, params, body }) => {
    await studentFor(ctx, actor, body.studentId, 'guardian');
    const session = await sessionFor(ctx, actor, params.id, 'guardian');
    return rateSession(ctx, actor.userId, session, body);
  });

  route(api, 'PUT /courses/:id/feedback', async ({ actor, params, body }) => {
    await studentFor(ctx, actor, body.studentId, 'guardian');
    const course = await courseFor(ctx, actor, params.id, 'guardian');
    return rateCourse(ctx, actor.userId, course, body);
  });

  route(api, 'GET /hubs/:id/feedback', async ({ actor, params, query }) =>
    summarizeFeedback(ctx, actor, await hubFor(ctx, actor, params.id, 'staff'), query),
  );

  route(api, 'GET /hubs/:id/feedback/notes', async ({ actor, params, query }) =>
    listNotes(ctx, actor, await hubFor(ctx, actor, params.id, 'staff'), query),
  );
}
