import * as z from 'zod';

import type { RouteTable } from '../api/declare';
import { listOf } from '../fields';
import { LANGUAGES } from '../people';
import { sessionSchema } from '../sessions/schemas';
import {
  courseRegisterSchema,
  extraClassSchema,
  heldDecisionReplySchema,
  heldDecisionSchema,
  heldPageSchema,
  heldQuerySchema,
  missingRegisterSchema,
  reviewCountsSchema,
} from './report-schemas';

export const ATTENDANCE_REPORT_ROUTES = {
  'GET /hubs/:id/reviews': { reply: reviewCountsSchema },
  'GET /hubs/:id/extra-classes': { reply: listOf(extraClassSchema) },
  'PUT /sessions/:id/counted': { body: z.object({ counted: z.boolean() }), reply: sessionSchema },
  'GET /hubs/:id/held-marks': { query: heldQuerySchema, reply: heldPageSchema },
  'POST /hubs/:id/held-marks/decision': {
    body: heldDecisionSchema,
    reply: heldDecisionReplySchema,
  },
  'GET /hubs/:id/missing-registers': { reply: listOf(missingRegisterSchema) },
  'GET /courses/:id/register': { reply: courseRegisterSchema },
  'GET /courses/:id/blank-register': { reply: 'file' },
  'GET /courses/:id/register.xlsx': {
    query: z.object({ language: z.enum(LANGUAGES).default('en') }),
    reply: 'file',
  },
} as const satisfies RouteTable;
