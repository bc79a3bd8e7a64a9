import type { Course, Enrollment, NewCourse } from '@makerspace/domain/courses/schemas';
import { type Day, hasEnded } from '@makerspace/domain/time';
import { v4 as uuid } from 'uuid';

import type { Context } from '../context';
import type { StudentRow } from '../db/tables/people';
import type { EnrollmentRow } from '../db/tables/timetable';
import { writeInHub } from '../write';
import { problems } from './problems';

export function createCourse(ctx: Context, fields: NewCourse): Promise<Course> {
  return writeInHub(ctx, fields.hubId, (tx) =>
    tx.db
      .insertInto('courses')
      .values({ ...fields, id: uuid() })
      .returningAll()
      .executeTakeFirstOrThrow(),
  );
}

export function toEnrollment(row: EnrollmentRow, course: Course, now: number): Enrollment {
  if (row.endDate !== null) return { ...row, status: 'withdrawn' };
  return { ...row, status: hasEnded(course, now) ? 'completed' : 'active' };
}

/** Enrolling a student who is enrolled already changes nothing. */
export async function enroll(
  ctx: Context,
  student: Pick<StudentRow, 'id' | 'hubId'>,
  course: Course,
  startDate: Day = course.startDate,
): Promise<Enrollment> {
  if (student.hubId !== course.hubId) throw problems.different_hub();
  return writeInHub(ctx, course.hubId, async (tx) => {
    const key = { studentId: student.id, courseId: course.id };
    const open = await tx.db
      .selectFrom('enrollments')
      .selectAll()
      .where((eb) => eb.and(key))
      .where('endDate', 'is', null)
      .executeTakeFirst();
    const row = open ?? { ...key, id: uuid(), startDate, endDate: null };
    if (!open) await tx.db.insertInto('enrollments').values(row).execute();
    return toEnrollment(row, course, tx.now());
  });
}
