import type { RouteTable } from '../api/declare';
import { inboxPageSchema, inboxQuerySchema, readingSchema } from './schemas';

export const NOTIFICATION_ROUTES = {
  'GET /notifications': { query: inboxQuerySchema, reply: inboxPageSchema },
  'POST /notifications/read': { body: readingSchema },
} as const satisfies RouteTable;
