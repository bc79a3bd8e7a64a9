import type { Course } from '@makerspace/domain/courses/schemas';

import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { route } from '../../platform/http/route';
import { type Actor, courseFor, hubFor, studentFor } from '../../policy';
import { changeEnrollment, deleteEnrollment, enrollAll, readEnrollment } from './enrollments';
import { changeCourse, createCourse, enroll, readCourseRecord } from './queries';
import { addWeeklySessions } from './weekly';

export function courseRoutes(api: Api, ctx: Context): void {
  async function courseOfEnrollment(actor: Actor, id: string): Promise<Course> {
    const { studentId, courseId } = await readEnrollment(ctx, id);
    await studentFor(ctx, actor, studentId, 'coordinator');
    return courseFor(ctx, actor, courseId, 'coordinator');
  }

  route(api, 'POST /courses', async ({ actor, body }) => {
    await hubFor(ctx, actor, body.hubId, 'coordinator');
    return createCourse(ctx, body);
  });

  route(api, 'GET /courses/:id', async ({ actor, params }) =>
    readCourseRecord(ctx, await courseFor(ctx, actor, params.id, 'staff')),
  );

  route(api, 'PATCH /courses/:id', async ({ actor, params, body }) =>
    changeCourse(ctx, await courseFor(ctx, actor, params.id, 'coordinator'), body),
  );

  route(api, 'POST /courses/:id/weekly-sessions', async ({ actor, params, body }) => {
    const course = await courseFor(ctx, actor, params.id, 'coordinator');
    return { items: await addWeeklySessions(ctx, course, body) };
  });

  route(api, 'POST /courses/:id/enrollments', async ({ actor, params, body }) => {
    const course = await courseFor(ctx, actor, params.id, 'coordinator');
    const items = await enrollAll(ctx, course, body.studentIds, body.startDate);
    return { items };
  });

  route(api, 'POST /enrollments', async ({ actor, body }) => {
    const student = await studentFor(ctx, actor, body.studentId, 'coordinator');
    const course = await courseFor(ctx, actor, body.courseId, 'coordinator');
    return enroll(ctx, student, course, body.startDate);
  });

  route(api, 'PATCH /enrollments/:id', async ({ actor, params, body }) =>
    changeEnrollment(ctx, await courseOfEnrollment(actor, params.id), params.id, body),
  );

  route(api, 'DELETE /enrollments/:id', async ({ actor, params }) => {
    await deleteEnrollment(ctx, await courseOfEnrollment(actor, params.id), params.id);
  });
}
