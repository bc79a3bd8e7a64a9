import type { RouteTable } from '../api/declare';
import { actsReplySchema, cursorQuerySchema, reportSchema } from './schemas';

export const RECOVERY_ROUTES = {
  'GET /hubs/:id/acts': { query: cursorQuerySchema, reply: actsReplySchema },
  'POST /hubs/:id/acts': { body: reportSchema },
} as const satisfies RouteTable;
