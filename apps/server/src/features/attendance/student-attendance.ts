import type { Mark } from '@makerspace/domain/attendance/marks';
import type {
  AttendanceQuery,
  StudentAttendance,
} from '@makerspace/domain/attendance/report-schemas';
import { countsTowardsCourse, tally } from '@makerspace/domain/attendance/tally';
import { dayOf, toIso } from '@makerspace/domain/time';

import type { Context } from '../../platform/context';
import { groupBy } from '../../platform/db/bulk';

export async function readStudentAttendance(
  ctx: Context,
  studentId: string,
  { courseId, from, to }: AttendanceQuery = {},
): Promise<StudentAttendance> {
  const marks = await ctx.db
    .selectFrom('marks')
    .innerJoin('sessions', 'sessions.id', 'marks.sessionId')
    .innerJoin('courses', 'courses.id', 'sessions.courseId')
    .select(['sessionId', 'mark', 'courseId', 'title as courseTitle'])
    .select(['startsAt', 'endsAt', 'isSpecial', 'extra', 'status'])
    .where((eb) => eb.and({ studentId, courseId }))
    .orderBy('startsAt')
    .execute();
  const enrollments = await ctx.db
    .selectFrom('enrollments')
    .select(['courseId', 'startDate', 'endDate'])
    .where((eb) => eb.and({ studentId, courseId }))
    .execute();

  const enrollmentsOf = groupBy(enrollments, (enrollment) => enrollment.courseId);
  const rows = marks.map((row) => ({
    ...row,
    isCounted: countsTowardsCourse(row, enrollmentsOf.get(row.courseId) ?? [], ctx.now()),
  }));
  const countedMarks = (some: typeof rows): Mark[] =>
    some.filter((row) => row.isCounted).map((row) => row.mark);
  const terms = groupBy(rows.toReversed(), (row) => row.courseId);
  return {
    ...tally(countedMarks(rows)),
    terms: [...terms].map(([id, term]) => ({
      courseId: id,
      courseTitle: term[0]?.courseTitle ?? '',
      ...tally(countedMarks(term)),
    })),
    items: rows
      .filter((row) => (!from || dayOf(row.startsAt) >= from) && (!to || dayOf(row.startsAt) <= to))
      .map(({ status, extra, ...row }) => ({
        ...row,
        startsAt: toIso(row.startsAt),
        endsAt: toIso(row.endsAt),
        isSpecial: Boolean(row.isSpecial),
        isCancelled: status === 'cancelled',
      })),
  };
}
