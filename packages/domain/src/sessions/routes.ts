import type { RouteTable } from '../api/declare';
import { listOf } from '../fields';
import {
  newSessionSchema,
  sessionChangeSchema,
  sessionQuerySchema,
  sessionSchema,
  sessionSummarySchema,
} from './schemas';

export const SESSION_ROUTES = {
  'POST /sessions': { body: newSessionSchema, reply: sessionSchema, creates: true },
  'GET /sessions': { query: sessionQuerySchema, reply: listOf(sessionSummarySchema) },
  'GET /sessions/:id': { reply: sessionSchema },
  'PATCH /sessions/:id': { body: sessionChangeSchema, reply: sessionSchema },
} as const satisfies RouteTable;
