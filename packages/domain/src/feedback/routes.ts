import type { RouteTable } from '../api/declare';
import {
  courseFeedbackSchema,
  courseRatingSchema,
  feedbackNotesSchema,
  feedbackSummarySchema,
  notesQuerySchema,
  reviewFilterSchema,
  sessionFeedbackSchema,
  sessionRatingSchema,
} from './schemas';

export const FEEDBACK_ROUTES = {
  'PUT /sessions/:id/feedback': { body: sessionRatingSchema, reply: sessionFeedbackSchema },
  'PUT /courses/:id/feedback': { body: courseRatingSchema, reply: courseFeedbackSchema },
  'GET /hubs/:id/feedback': { query: reviewFilterSchema, reply: feedbackSummarySchema },
  'GET /hubs/:id/feedback/notes': { query: notesQuerySchema, reply: feedbackNotesSchema },
} as const satisfies RouteTable;
