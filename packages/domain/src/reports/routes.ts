import type { RouteTable } from '../api/declare';
import { reportQuerySchema } from './schemas';

export const REPORT_ROUTES = {
  'GET /hubs/:id/report.xlsx': { query: reportQuerySchema, reply: 'file' },
} as const satisfies RouteTable;
