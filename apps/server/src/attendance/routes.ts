import { MAX_BATCH_ITEMS } from '@makerspace/domain/attendance/marks';
import {
  offlineQuerySchema,
  offlineReplySchema,
  sessionRegisterSchema,
} from '@makerspace/domain/attendance/offline-schemas';
import {
  attendanceQuerySchema,
  studentAttendanceSchema,
} from '@makerspace/domain/attendance/report-schemas';
import {
  batchItemSchema,
  batchReplySchema,
  batchSchema,
  historyEntrySchema,
  historyQuerySchema,
} from '@makerspace/domain/attendance/schemas';
import { byId, listOf } from '@makerspace/domain/fields';

import type { OpenContext } from '../context';
import type { Api } from '../http/api';
import { listStaff } from '../hubs/queries';
import { found, hubFor, isCoordinator, sessionFor, staffHubIds, studentFor } from '../policy';
import { listHistory } from './history';
import { createIntake } from './intake';
import { listRegisters, readHubDetails, readOfflineData } from './offline';
import { readStudentAttendance } from './student-attendance';

/** Room for a full batch of the longest notes in a three-byte script, once unzipped. */
const BATCH_BODY_LIMIT = 16 * 2 ** 20;

export function attendanceRoutes(api: Api, ctx: OpenContext): void {
  const intake = createIntake(ctx);
  api.addHook('onClose', intake.stop);

  api.post(
    '/attendance/batch',
    {
      config: {
        replacedPhone: true,
        describedBody: batchSchema.extend({ items: batchItemSchema.array().max(MAX_BATCH_ITEMS) }),
      },
      bodyLimit: BATCH_BODY_LIMIT,
      schema: { body: batchSchema, response: { 200: batchReplySchema } },
    },
    ({ actor, body }) => intake.take(actor, body),
  );

  api.get(
    '/offline',
    { schema: { querystring: offlineQuerySchema, response: { 200: offlineReplySchema } } },
    ({ actor, query }) => readOfflineData(ctx, staffHubIds(actor), query.cursors.split(',')),
  );

  api.get(
    '/sessions/:id/register',
    { schema: { params: byId, response: { 200: sessionRegisterSchema } } },
    async ({ actor, params }) => {
      const { id, hubId } = await sessionFor(ctx, actor, params.id, 'staff');
      const [session] = await listRegisters(ctx, (eb) => eb('sessions.id', '=', id));
      const hub = await hubFor(ctx, actor, hubId, 'staff');
      return { session: found(session), details: await readHubDetails(ctx, hub) };
    },
  );

  api.get(
    '/sessions/:id/attendance/history',
    {
      schema: {
        params: byId,
        querystring: historyQuerySchema,
        response: { 200: listOf(historyEntrySchema) },
      },
    },
    async ({ actor, params, query }) => {
      const session = await sessionFor(ctx, actor, params.id, 'staff');
      const about = { sessionId: session.id, subject: query.studentId };
      const items = await listHistory(ctx, (eb) => eb.and(about));
      if (isCoordinator(actor, session.hubId)) return { items };
      // Someone who has left the staff may still be a guardian, whose number trainers may not see.
      const colleagues = new Set((await listStaff(ctx, session.hubId)).map(({ id }) => id));
      return {
        items: items.map((it) =>
          colleagues.has(it.markedBy) ? it : { ...it, markedByPhone: null },
        ),
      };
    },
  );

  api.get(
    '/students/:id/attendance',
    {
      schema: {
        params: byId,
        querystring: attendanceQuerySchema,
        response: { 200: studentAttendanceSchema },
      },
    },
    async ({ actor, params, query }) => {
      const student = await studentFor(ctx, actor, params.id, 'read');
      return readStudentAttendance(ctx, student.id, query);
    },
  );
}
