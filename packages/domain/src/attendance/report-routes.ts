import * as z from 'zod';

import type { RouteTable } from '../api/declare';
import { listOf } from '../fields';
import { LANGUAGES } from '../people';
import {
  courseRegisterSchema,
  heldDecisionSchema,
  heldSessionSchema,
  missingRegisterSchema,
} from './report-schemas';

export const ATTENDANCE_REPORT_ROUTES = {
  'GET /hubs/:id/held-marks': { reply: listOf(heldSessionSchema) },
  'POST /hubs/:id/held-marks/decision': {
    body: heldDecisionSchema,
    reply: z.object({ decided: z.int() }),
  },
  'GET /hubs/:id/missing-registers': { reply: listOf(missingRegisterSchema) },
  'GET /courses/:id/register': { reply: courseRegisterSchema },
  'GET /courses/:id/register.xlsx': {
    query: z.object({ language: z.enum(LANGUAGES).default('en') }),
    reply: 'file',
  },
} as const satisfies RouteTable;
