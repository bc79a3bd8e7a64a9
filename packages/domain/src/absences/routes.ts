import type { RouteTable } from '../api/declare';
import { listOf } from '../fields';
import { absenteeSchema, apologySchema } from './schemas';

export const ABSENCE_ROUTES = {
  'PUT /sessions/:id/apologies/:studentId': { reply: apologySchema },
  'DELETE /sessions/:id/apologies/:studentId': { reply: apologySchema },
  'GET /hubs/:id/absentees': { reply: listOf(absenteeSchema) },
} as const satisfies RouteTable;
