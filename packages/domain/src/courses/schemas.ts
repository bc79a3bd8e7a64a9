import * as z from 'zod';

import { day, id, line, lineOrEmpty } from '../fields';
import { clockTime, sessionSummarySchema } from '../sessions/schemas';

export const DEFAULT_THRESHOLD_PCT = 75;

export const MAX_SUMMARY = 240;

export const courseSchema = z.object({
  id,
  hubId: id,
  title: line(160),
  /** What is learnt. Certificates print it. */
  summary: lineOrEmpty(MAX_SUMMARY),
  startDate: day,
  endDate: day,
  certThresholdPct: z.int().min(0).max(100),
});
export type Course = z.infer<typeof courseSchema>;

const studentIds = z.array(id).max(1_000);

/** Sessions at one time of day in Colombo. Weekday 0 is Monday. */
export const weeklySchema = z
  .object({
    id: id.optional(),
    weekdays: z.array(z.int().min(0).max(6)).min(1).max(7),
    startTime: clockTime,
    endTime: clockTime,
    trainerId: id,
    /** By default, the course's first day. */
    from: day.optional(),
  })
  .refine((weekly) => weekly.startTime < weekly.endTime, {
    path: ['endTime'],
    message: 'A session must end after it starts',
  });
export type Weekly = z.output<typeof weeklySchema>;

const courseFields = courseSchema.omit({ id: true, hubId: true });

export const newCourseSchema = courseFields
  .extend({
    id: id.optional(),
    hubId: id,
    summary: courseSchema.shape.summary.optional(),
    certThresholdPct: courseSchema.shape.certThresholdPct.default(DEFAULT_THRESHOLD_PCT),
    weekly: weeklySchema.optional(),
    studentIds: studentIds.optional(),
  })
  .refine((course) => course.startDate <= course.endDate, {
    path: ['endDate'],
    message: 'The last day is before the first',
  });
export type NewCourse = z.output<typeof newCourseSchema>;

export const courseChangeSchema = courseFields.partial().extend({
  /** Agrees to cancel the sessions that the new dates leave outside the course. */
  cancelOutside: z.boolean().optional(),
});
export type CourseChange = z.output<typeof courseChangeSchema>;

export const enrollmentSchema = z.object({
  id,
  studentId: id,
  courseId: id,
  status: z.enum(['active', 'completed', 'withdrawn']),
  startDate: day,
  /** The last day on the roster, once withdrawn. */
  endDate: day.nullable(),
});
export type Enrollment = z.infer<typeof enrollmentSchema>;

export const newEnrollmentSchema = z.object({
  id: id.optional(),
  studentId: id,
  courseId: id,
  startDate: day.optional(),
});

export const newEnrollmentsSchema = z.object({
  id: id.optional(),
  studentIds: studentIds.min(1),
  startDate: day.optional(),
});
export type NewEnrollments = z.output<typeof newEnrollmentsSchema>;

/** An `endDate` withdraws the student, and null undoes that. */
export const enrollmentChangeSchema = enrollmentSchema
  .pick({ startDate: true, endDate: true })
  .partial();
export type EnrollmentChange = z.output<typeof enrollmentChangeSchema>;

export const courseRecordSchema = courseSchema.extend({
  enrollments: z.array(enrollmentSchema.extend({ publicCode: z.string(), avatarKey: z.string() })),
  sessions: z.array(sessionSummarySchema),
});
export type CourseRecord = z.infer<typeof courseRecordSchema>;
