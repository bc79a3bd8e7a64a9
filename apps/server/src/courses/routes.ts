import {
  type Course,
  courseChangeSchema,
  courseRecordSchema,
  courseSchema,
  enrollmentChangeSchema,
  enrollmentSchema,
  newCourseSchema,
  newEnrollmentSchema,
  newEnrollmentsSchema,
  weeklySchema,
} from '@makerspace/domain/courses/schemas';
import { byId, listOf } from '@makerspace/domain/fields';
import { sessionSummarySchema } from '@makerspace/domain/sessions/schemas';

import type { Context } from '../context';
import type { Api } from '../http/api';
import { type Actor, courseFor, hubFor, studentFor } from '../policy';
import { changeEnrollment, deleteEnrollment, enrollAll, readEnrollment } from './enrollments';
import { changeCourse, createCourse, enroll, readCourseRecord } from './queries';
import { addWeeklySessions } from './weekly';

export function courseRoutes(api: Api, ctx: Context): void {
  async function courseOfEnrollment(actor: Actor, id: string): Promise<Course> {
    const { studentId, courseId } = await readEnrollment(ctx, id);
    await studentFor(ctx, actor, studentId, 'coordinator');
    return courseFor(ctx, actor, courseId, 'coordinator');
  }

  api.post(
    '/courses',
    { schema: { body: newCourseSchema, response: { 201: courseSchema } } },
    async ({ actor, body }, reply) => {
      await hubFor(ctx, actor, body.hubId, 'coordinator');
      return reply.status(201).send(await createCourse(ctx, body));
    },
  );

  api.get(
    '/courses/:id',
    { schema: { params: byId, response: { 200: courseRecordSchema } } },
    async ({ actor, params }) =>
      readCourseRecord(ctx, await courseFor(ctx, actor, params.id, 'staff')),
  );

  api.patch(
    '/courses/:id',
    { schema: { params: byId, body: courseChangeSchema, response: { 200: courseSchema } } },
    async ({ actor, params, body }) =>
      changeCourse(ctx, await courseFor(ctx, actor, params.id, 'coordinator'), body),
  );

  api.post(
    '/courses/:id/weekly-sessions',
    {
      schema: { params: byId, body: weeklySchema, response: { 201: listOf(sessionSummarySchema) } },
    },
    async ({ actor, params, body }, reply) => {
      const course = await courseFor(ctx, actor, params.id, 'coordinator');
      return reply.status(201).send({ items: await addWeeklySessions(ctx, course, body) });
    },
  );

  api.post(
    '/courses/:id/enrollments',
    {
      schema: {
        params: byId,
        body: newEnrollmentsSchema,
        response: { 201: listOf(enrollmentSchema) },
      },
    },
    async ({ actor, params, body }, reply) => {
      const course = await courseFor(ctx, actor, params.id, 'coordinator');
      const items = await enrollAll(ctx, course, body.studentIds, body.startDate);
      return reply.status(201).send({ items });
    },
  );

  api.post(
    '/enrollments',
    { schema: { body: newEnrollmentSchema, response: { 201: enrollmentSchema } } },
    async ({ actor, body }, reply) => {
      const student = await studentFor(ctx, actor, body.studentId, 'coordinator');
      const course = await courseFor(ctx, actor, body.courseId, 'coordinator');
      return reply.status(201).send(await enroll(ctx, student, course, body.startDate));
    },
  );

  api.patch(
    '/enrollments/:id',
    { schema: { params: byId, body: enrollmentChangeSchema, response: { 200: enrollmentSchema } } },
    async ({ actor, params, body }) =>
      changeEnrollment(ctx, await courseOfEnrollment(actor, params.id), params.id, body),
  );

  api.delete('/enrollments/:id', { schema: { params: byId } }, async ({ actor, params }, reply) => {
    await deleteEnrollment(ctx, await courseOfEnrollment(actor, params.id), params.id);
    return reply.status(204).send();
  });
}
