import {
  courseFeedbackSchema,
  courseRatingSchema,
  feedbackNotesSchema,
  feedbackSummarySchema,
  notesQuerySchema,
  reviewFilterSchema,
  sessionFeedbackSchema,
  sessionRatingSchema,
} from '@makerspace/domain/feedback/schemas';
import { byId } from '@makerspace/domain/fields';

import type { Context } from '../context';
import type { Api } from '../http/api';
import { courseFor, hubFor, sessionFor, studentFor } from '../policy';
import { rateCourse } from './courses';
import { listNotes, summarizeFeedback } from './review';
import { rateSession } from './sessions';

export function feedbackRoutes(api: Api, ctx: Context): void {
  api.put(
    '/sessions/:id/feedback',
    {
      schema: { params: byId, body: sessionRatingSchema, response: { 200: sessionFeedbackSchema } },
    },
    async ({ actor, params, body }) => {
      await studentFor(ctx, actor, body.studentId, 'guardian');
      const session = await sessionFor(ctx, actor, params.id, 'guardian');
      return rateSession(ctx, actor.userId, session, body);
    },
  );

  api.put(
    '/courses/:id/feedback',
    { schema: { params: byId, body: courseRatingSchema, response: { 200: courseFeedbackSchema } } },
    async ({ actor, params, body }) => {
      await studentFor(ctx, actor, body.studentId, 'guardian');
      const course = await courseFor(ctx, actor, params.id, 'guardian');
      return rateCourse(ctx, actor.userId, course, body);
    },
  );

  api.get(
    '/hubs/:id/feedback',
    {
      schema: {
        params: byId,
        querystring: reviewFilterSchema,
        response: { 200: feedbackSummarySchema },
      },
    },
    async ({ actor, params, query }) =>
      summarizeFeedback(ctx, actor, await hubFor(ctx, actor, params.id, 'staff'), query),
  );

  api.get(
    '/hubs/:id/feedback/notes',
    {
      schema: {
        params: byId,
        querystring: notesQuerySchema,
        response: { 200: feedbackNotesSchema },
      },
    },
    async ({ actor, params, query }) =>
      listNotes(ctx, actor, await hubFor(ctx, actor, params.id, 'staff'), query),
  );
}
