import type { Mark } from '@makerspace/domain/attendance/marks';
import type {
  AttendanceQuery,
  StudentAttendance,
  Term,
} from '@makerspace/domain/attendance/report-schemas';
import {
  type CountedSession,
  countsTowardsCourse,
  tally,
  type Tally,
} from '@makerspace/domain/attendance/tally';
import { type Day, dayOf, toIso } from '@makerspace/domain/time';

import type { Context } from '../../platform/context';
import { anyOf, groupBy } from '../../platform/db/bulk';

interface MarkedSession extends CountedSession {
  sessionId: string;
  mark: Mark;
  courseId: string;
  courseTitle: string;
  startDate: Day;
  endDate: Day;
  startsAt: number;
  endsAt: number;
  isCounted: boolean;
}

/** A child's marks, oldest first, in the given courses or else in all. */
async function listMarks(
  ctx: Context,
  studentId: string,
  courseIds?: string[],
): Promise<MarkedSession[]> {
  const { db } = ctx;
  const marks = await db
    .selectFrom('marks')
    .innerJoin('sessions', 'sessions.id', 'marks.sessionId')
    .innerJoin('courses', 'courses.id', 'sessions.courseId')
    .select([
      'sessionId',
      'mark',
      'courseId',
      'courses.title as courseTitle',
      'startDate',
      'endDate',
    ])
    .select(['startsAt', 'endsAt', 'isSpecial', 'extra', 'status'])
    .where('studentId', '=', studentId)
    .$if(courseIds !== undefined, (query) =>
      query.where('courseId', 'in', anyOf(db, courseIds ?? [])),
    )
    .orderBy('startsAt')
    .orderBy('sessionId')
    .execute();
  const enrollments = await db
    .selectFrom('enrollments')
    .select(['courseId', 'startDate', 'endDate'])
    .where('studentId', '=', studentId)
    .execute();

  const enrollmentsOf = groupBy(enrollments, (enrollment) => enrollment.courseId);
  return marks.map((row) => ({
    ...row,
    isCounted: countsTowardsCourse(row, enrollmentsOf.get(row.courseId) ?? [], ctx.now()),
  }));
}

function tallyCounted(rows: MarkedSession[]): Tally {
  return tally(rows.filter((row) => row.isCounted).map((row) => row.mark));
}

function termsOf(rows: MarkedSession[]): Term[] {
  const courses = new Map(rows.toReversed().map((row) => [row.courseId, row]));
  return [...courses.values()].map(({ courseId, courseTitle, startDate, endDate }) => ({
    courseId,
    courseTitle,
    startDate,
    endDate,
    ...tallyCounted(rows.filter((row) => row.courseId === courseId)),
  }));
}

/** A tally for each of these courses in which the child has a mark, the latest first. */
export async function readTerms(
  ctx: Context,
  studentId: string,
  courseIds: string[],
): Promise<Term[]> {
  return termsOf(await listMarks(ctx, studentId, courseIds));
}

export async function readStudentAttendance(
  ctx: Context,
  studentId: string,
  { courseId, from, to }: AttendanceQuery = {},
): Promise<StudentAttendance> {
  const rows = await listMarks(ctx, studentId, courseId ? [courseId] : undefined);
  return {
    ...tallyCounted(rows),
    terms: termsOf(rows),
    items: rows
      .filter((row) => (!from || dayOf(row.startsAt) >= from) && (!to || dayOf(row.startsAt) <= to))
      .map(({ status, extra, startDate, endDate, ...row }) => ({
        ...row,
        startsAt: toIso(row.startsAt),
        endsAt: toIso(row.endsAt),
        isSpecial: Boolean(row.isSpecial),
        isCancelled: status === 'cancelled',
      })),
  };
}
