import type { RouteTable } from '../api/declare';
import { listOf } from '../fields';
import { childSchema, childSessionSchema } from './schemas';

export const FAMILY_ROUTES = {
  'GET /family': { reply: listOf(childSchema) },
  'GET /students/:id/sessions': { reply: listOf(childSessionSchema) },
} as const satisfies RouteTable;
