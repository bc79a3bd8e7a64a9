import * as z from 'zod';

import { day, id, line } from '../fields';

export const courseSchema = z.object({
  id,
  hubId: id,
  title: line(160),
  startDate: day,
  endDate: day,
  certThresholdPct: z.int().min(0).max(100),
});
export type Course = z.infer<typeof courseSchema>;

export const newCourseSchema = courseSchema
  .omit({ id: true })
  .extend({ certThresholdPct: courseSchema.shape.certThresholdPct.default(75) })
  .refine((course) => course.startDate <= course.endDate, {
    path: ['endDate'],
    message: 'The last day is before the first',
  });
export type NewCourse = z.output<typeof newCourseSchema>;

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
  studentId: id,
  courseId: id,
  startDate: day.optional(),
});
export type NewEnrollment = z.output<typeof newEnrollmentSchema>;
