import type { RouteTable } from '../api/declare';
import { listOf } from '../fields';
import { sessionSummarySchema } from '../sessions/schemas';
import {
  courseChangeSchema,
  courseRecordSchema,
  courseSchema,
  enrollmentChangeSchema,
  enrollmentSchema,
  newCourseSchema,
  newEnrollmentSchema,
  newEnrollmentsSchema,
  weeklySchema,
} from './schemas';

export const COURSE_ROUTES = {
  'POST /courses': { body: newCourseSchema, reply: courseSchema, creates: true },
  'GET /courses/:id': { reply: courseRecordSchema },
  'PATCH /courses/:id': { body: courseChangeSchema, reply: courseSchema },
  'POST /courses/:id/weekly-sessions': {
    body: weeklySchema,
    reply: listOf(sessionSummarySchema),
    creates: true,
  },
  'POST /courses/:id/enrollments': {
    body: newEnrollmentsSchema,
    reply: listOf(enrollmentSchema),
    creates: true,
  },
  'POST /enrollments': { body: newEnrollmentSchema, reply: enrollmentSchema, creates: true },
  'PATCH /enrollments/:id': { body: enrollmentChangeSchema, reply: enrollmentSchema },
  'DELETE /enrollments/:id': {},
} as const satisfies RouteTable;
