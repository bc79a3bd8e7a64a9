import type { RouteTable } from '../api/declare';
import { listOf } from '../fields';
import { askSchema, sessionSummarySchema } from '../sessions/schemas';
import { toldSchema } from '../texts/schemas';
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
  'POST /courses': { query: askSchema, body: newCourseSchema, reply: courseSchema, creates: true },
  'GET /courses/:id': { reply: courseRecordSchema },
  'PATCH /courses/:id': { body: courseChangeSchema, reply: courseSchema.extend(toldSchema.shape) },
  'DELETE /courses/:id': {},
  'POST /courses/:id/weekly-sessions': {
    query: askSchema,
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
  'PATCH /enrollments/:id': {
    query: askSchema,
    body: enrollmentChangeSchema,
    reply: enrollmentSchema,
  },
  'DELETE /enrollments/:id': {},
} as const satisfies RouteTable;
