import type { RouteTable } from '../api/declare';
import { rosterQuerySchema, rosterResultSchema } from './schemas';

export const ROSTER_ROUTES = {
  'POST /hubs/:id/roster': { query: rosterQuerySchema, body: 'file', reply: rosterResultSchema },
} as const satisfies RouteTable;
