import {
  courseSchema,
  enrollmentSchema,
  newCourseSchema,
  newEnrollmentSchema,
} from '@makerspace/domain/courses/schemas';

import type { Context } from '../context';
import type { Api } from '../http/api';
import { courseFor, hubFor, studentFor } from '../policy';
import { createCourse, enroll } from './queries';

export function courseRoutes(api: Api, ctx: Context): void {
  api.post(
    '/courses',
    { schema: { body: newCourseSchema, response: { 201: courseSchema } } },
    async ({ actor, body }, reply) => {
      await hubFor(ctx, actor, body.hubId, 'coordinator');
      return reply.status(201).send(await createCourse(ctx, body));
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
}
