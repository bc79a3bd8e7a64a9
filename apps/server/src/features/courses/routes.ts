import type { Course } from '@makerspace/domain/courses/schemas';
import { v4 as uuid } from 'uuid';

import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { route } from '../../platform/http/route';
import { partId } from '../../platform/part-id';
import { type Actor, courseFor, found, hubFor, sessionFor, studentFor } from '../../policy';
import { deleteCourse } from './deletion';
import { changeEnrollment, deleteEnrollment, enrollAll, readEnrollment } from './enrollments';
import { changeCourse, createCourse, readCourseRecord } from './queries';
import { changeSeries } from './series';
import { addWeeklySessions } from './weekly';

export function courseRoutes(api: Api, ctx: Context): void {
  async function courseOfEnrollment(actor: Actor, id: string): Promise<Course> {
    const { studentId, courseId } = await readEnrollment(ctx, id);
    await studentFor(ctx, actor, studentId, 'coordinator');
    return courseFor(ctx, actor, courseId, 'coordinator');
  }

  route(api, 'POST /courses', async ({ actor, query, body }) => {
    await hubFor(ctx, actor, body.hubId, 'coordinator');
    return createCourse(ctx, body, { actorId: actor.userId, ...query });
  });

  route(api, 'GET /courses/:id', async ({ actor, params }) =>
    readCourseRecord(ctx, await courseFor(ctx, actor, params.id, 'staff')),
  );

  route(api, 'PATCH /courses/:id', async ({ actor, params, body }) =>
    changeCourse(
      ctx,
      { actorId: actor.userId },
      await courseFor(ctx, actor, params.id, 'coordinator'),
      body,
    ),
  );

  route(api, 'DELETE /courses/:id', async ({ actor, params }) => {
    await deleteCourse(
      ctx,
      { actorId: actor.userId },
      await courseFor(ctx, actor, params.id, 'coordinator'),
    );
  });

  route(api, 'PATCH /sessions/:id/series', async ({ actor, params, query, body }) => {
    const session = await sessionFor(ctx, actor, params.id, 'coordinator');
    return changeSeries(ctx, { actorId: actor.userId, ...query }, session, body);
  });

  route(api, 'POST /courses/:id/weekly-sessions', async ({ actor, params, query, body }) => {
    const course = await courseFor(ctx, actor, params.id, 'coordinator');
    return {
      items: await addWeeklySessions(ctx, { actorId: actor.userId, ...query }, course, body),
    };
  });

  route(api, 'POST /courses/:id/enrollments', async ({ actor, params, body }) => {
    const course = await courseFor(ctx, actor, params.id, 'coordinator');
    const { id = uuid(), studentIds, startDate } = body;
    const items = await enrollAll(ctx, course, studentIds, startDate, {
      actorId: actor.userId,
      idFor: (studentId) => partId(id, course.id, studentId),
    });
    return { items };
  });

  route(api, 'POST /enrollments', async ({ actor, body }) => {
    const student = await studentFor(ctx, actor, body.studentId, 'coordinator');
    const course = await courseFor(ctx, actor, body.courseId, 'coordinator');
    const { id = uuid(), startDate } = body;
    const [enrollment] = await enrollAll(ctx, course, [student.id], startDate, {
      actorId: actor.userId,
      idFor: () => id,
    });
    return found(enrollment);
  });

  route(api, 'PATCH /enrollments/:id', async ({ actor, params, query, body }) => {
    const course = await courseOfEnrollment(actor, params.id);
    return changeEnrollment(ctx, { actorId: actor.userId, ...query }, course, params.id, body);
  });

  route(api, 'DELETE /enrollments/:id', async ({ actor, params }) => {
    await deleteEnrollment(
      ctx,
      actor.userId,
      await courseOfEnrollment(actor, params.id),
      params.id,
    );
  });
}
