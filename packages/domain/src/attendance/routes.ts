import type { RouteTable } from '../api/declare';
import { listOf } from '../fields';
import { offlineQuerySchema, offlineReplySchema, sessionRegisterSchema } from './offline-schemas';
import { outcomesQuerySchema, outcomesReplySchema } from './outcome-schemas';
import { attendanceQuerySchema, studentAttendanceSchema } from './report-schemas';
import { batchReplySchema, batchSchema, historyEntrySchema, historyQuerySchema } from './schemas';

export const ATTENDANCE_ROUTES = {
  'POST /attendance/batch': { body: batchSchema, reply: batchReplySchema },
  'GET /hubs/:id/outcomes': { query: outcomesQuerySchema, reply: outcomesReplySchema },
  'GET /offline': { query: offlineQuerySchema, reply: offlineReplySchema },
  'GET /sessions/:id/register': { reply: sessionRegisterSchema },
  'GET /sessions/:id/attendance/history': {
    query: historyQuerySchema,
    reply: listOf(historyEntrySchema),
  },
  'GET /students/:id/attendance': { query: attendanceQuerySchema, reply: studentAttendanceSchema },
} as const satisfies RouteTable;
