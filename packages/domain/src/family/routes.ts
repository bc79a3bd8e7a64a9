import type { RouteTable } from '../api/declare';
import { listOf } from '../fields';
import {
  calendarQuerySchema,
  childCalendarSchema,
  childSchema,
  childSessionSchema,
  familyQuerySchema,
} from './schemas';

export const FAMILY_ROUTES = {
  'GET /family': { query: familyQuerySchema, reply: listOf(childSchema) },
  'GET /students/:id/calendar': { query: calendarQuerySchema, reply: childCalendarSchema },
  'GET /students/:id/sessions': { reply: listOf(childSessionSchema) },
} as const satisfies RouteTable;
