import type { RouteTable } from '../api/declare';
import { listOf } from '../fields';
import { toldSchema } from '../texts/schemas';
import {
  askSchema,
  newSessionSchema,
  sessionChangeSchema,
  sessionQuerySchema,
  sessionSchema,
  sessionSummarySchema,
} from './schemas';

export const SESSION_ROUTES = {
  'POST /sessions': {
    query: askSchema,
    body: newSessionSchema,
    reply: sessionSchema,
    creates: true,
  },
  'GET /sessions': { query: sessionQuerySchema, reply: listOf(sessionSummarySchema) },
  'GET /sessions/:id': { reply: sessionSchema },
  'PATCH /sessions/:id': {
    query: askSchema,
    body: sessionChangeSchema,
    reply: sessionSchema.extend(toldSchema.shape),
  },
  'PATCH /sessions/:id/series': {
    query: askSchema,
    body: sessionChangeSchema,
    reply: sessionSchema.extend(toldSchema.shape),
  },
} as const satisfies RouteTable;
