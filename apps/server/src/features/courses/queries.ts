import type {
  Course,
  CourseChange,
  CourseRecord,
  Enrollment,
  NewCourse,
} from '@makerspace/domain/courses/schemas';
import type { SessionSummary } from '@makerspace/domain/sessions/schemas';
import { type Day, dayOf } from '@makerspace/domain/time';
import { v4 as uuid } from 'uuid';

import type { Context } from '../../platform/context';
import { announceChange } from '../../platform/events/changes';
import { requirePrintable } from '../../platform/typesetting/printable';
import { writeInHub } from '../../platform/write';
import { found } from '../../policy';
import { changeSession } from '../sessions/changes';
import { enrollAll, toEnrollment } from './enrollments';
import { courseProblems } from './problems';
import { addWeeklySessions, sessionsOf } from './weekly';

/** The course, its weekly sessions and its enrolments are all made, or none is. */
export function createCourse(
  ctx: Context,
  { weekly, studentIds, ...fields }: NewCourse,
): Promise<Course> {
  const { title, summary = '' } = fields;
  requirePrintable({ title, summary });
  return writeInHub(ctx, fields.hubId, ['courses'], async (tx) => {
    const course = { ...fields, summary, id: uuid() };
    await tx.db.insertInto('courses').values(course).execute();
    if (weekly) await addWeeklySessions(tx, course, weekly);
    if (studentIds) await enrollAll(tx, course, studentIds);
    return course;
  });
}

export async function enroll(
  ctx: Context,
  student: { id: string },
  course: Course,
  startDate?: Day,
): Promise<Enrollment> {
  const [enrollment] = await enrollAll(ctx, course, [student.id], startDate);
  return found(enrollment);
}

export async function readCourseRecord(ctx: Context, course: Course): Promise<CourseRecord> {
  const rows = await ctx.db
    .selectFrom('enrollments')
    .innerJoin('students', 'students.id', 'enrollments.studentId')
    .selectAll('enrollments')
    .select(['publicCode', 'avatarKey'])
    .where('courseId', '=', course.id)
    .orderBy('publicCode')
    .orderBy('startDate')
    .execute();
  return {
    ...course,
    enrollments: rows.map((row) => toEnrollment(row, course, ctx.now())),
    sessions: await sessionsOf(ctx, course.id),
  };
}

/** Sessions that new dates would strand still count towards certificates, so they cannot stay. */
async function cancelStranded(
  tx: Context,
  before: Course,
  after: Course,
  isAgreed: boolean,
): Promise<void> {
  const covers = (course: Course, { startsAt }: SessionSummary): boolean =>
    course.startDate <= dayOf(startsAt) && dayOf(startsAt) <= course.endDate;
  const stranded = (await sessionsOf(tx, before.id)).filter(
    (it) => !it.isSpecial && it.status !== 'cancelled' && covers(before, it) && !covers(after, it),
  );
  if (stranded.length === 0) return;
  if (stranded.some(({ status }) => status === 'completed'))
    throw courseProblems.marked_outside_course();
  if (!isAgreed) throw courseProblems.sessions_outside_course({ count: stranded.length });
  for (const session of stranded) await changeSession(tx, session, { status: 'cancelled' }, []);
}

export function changeCourse(
  ctx: Context,
  { id, hubId }: Course,
  { cancelOutside = false, ...change }: CourseChange,
): Promise<Course> {
  return writeInHub(ctx, hubId, ['courses', 'rosters'], async (tx) => {
    const before = await tx.db
      .selectFrom('courses')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    const after = { ...before, ...change };
    if (after.endDate < after.startDate) {
      throw courseProblems.last_day_before_first({ fields: ['endDate'] });
    }
    await cancelStranded(tx, before, after, cancelOutside);

    const { title, summary, startDate, endDate, certThresholdPct } = after;
    requirePrintable({ title, summary }, before);
    await tx.db
      .updateTable('courses')
      .set({ title, summary, startDate, endDate, certThresholdPct })
      .where('id', '=', id)
      .execute();
    // Whoever was enrolled from the first day still is, when that day moves earlier.
    if (startDate < before.startDate) {
      await tx.db
        .updateTable('enrollments')
        .set({ startDate })
        .where((eb) => eb.and({ courseId: id, startDate: before.startDate }))
        .execute();
    }
    const enrolled = await tx.db
      .selectFrom('enrollments')
      .select('studentId')
      .where('courseId', '=', id)
      .execute();
    announceChange(tx, ['courses'], { studentIds: enrolled.map(({ studentId }) => studentId) });
    return after;
  });
}
