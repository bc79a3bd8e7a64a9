import { MAX_BATCH_ITEMS } from '@makerspace/domain/attendance/marks';
import { attendanceItemSchema, batchSchema } from '@makerspace/domain/attendance/schemas';

import type { OpenContext } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { route } from '../../platform/http/route';
import { hubFor, isCoordinator, sessionFor, studentFor } from '../../policy';
import { listStaff } from '../hubs/queries';
import { listSessionHistory } from './history';
import { createIntake } from './intake';
import { listOutcomes } from './outcomes';
import { readStudentAttendance } from './student-attendance';

/** Room for a full batch of the longest notes in a three-byte script, once unzipped. */
const BATCH_BODY_LIMIT = 16 * 2 ** 20;

export function attendanceRoutes(api: Api, ctx: OpenContext): void {
  const intake = createIntake(ctx);
  api.addHook('onClose', intake.stop);

  route(api, 'POST /attendance/batch', ({ actor, body }) => intake.take(actor, body), {
    bodyLimit: BATCH_BODY_LIMIT,
    config: {
      replacedPhone: true,
      describedBody: batchSchema.extend({
        items: attendanceItemSchema.array().max(MAX_BATCH_ITEMS),
      }),
    },
  });

  route(api, 'GET /hubs/:id/outcomes', async ({ actor, params, query }) =>
    listOutcomes(ctx, actor, await hubFor(ctx, actor, params.id, 'staff'), query.after),
  );

  route(api, 'GET /sessions/:id/attendance/history', async ({ actor, params, query }) => {
    const session = await sessionFor(ctx, actor, params.id, 'staff');
    const items = await listSessionHistory(ctx, session.id, query.studentId ?? query.field);
    if (isCoordinator(actor, session.hubId)) return { items };
    // Someone who has left the staff may still be a guardian, whose number trainers may not see.
    const colleagues = new Set((await listStaff(ctx, session.hubId)).map(({ id }) => id));
    return {
      items: items.map((it) => (colleagues.has(it.markedBy) ? it : { ...it, markedByPhone: null })),
    };
  });

  route(api, 'GET /students/:id/attendance', async ({ actor, params, query }) => {
    const student = await studentFor(ctx, actor, params.id, 'read');
    return readStudentAttendance(ctx, student.id, query);
  });
}
