import type { Mark } from '@makerspace/domain/attendance/marks';
import type {
  AttendanceQuery,
  StudentAttendance,
} from '@makerspace/domain/attendance/report-schemas';
import { isCounted, tally } from '@makerspace/domain/attendance/tally';
import { dayOf, toIso } from '@makerspace/domain/time';

import type { Context } from '../../platform/context';
import { groupBy } from '../../platform/db/bulk';

export async function readStudentAttendance(
  ctx: Context,
  studentId: string,
  { courseId, from, to }: AttendanceQuery = {},
): Promise<StudentAttendance> {
  const rows = await ctx.db
    .selectFrom('marks')
    .innerJoin('sessions', 'sessions.id', 'marks.sessionId')
    .innerJoin('courses', 'courses.id', 'sessions.courseId')
    .select(['sessionId', 'mark', 'courseId', 'title as courseTitle'])
    .select(['startsAt', 'endsAt', 'isSpecial', 'status'])
    .where((eb) => eb.and({ studentId, courseId }))
    .orderBy('startsAt')
    .execute();

  const now = ctx.now();
  const countedMarks = (some: typeof rows): Mark[] =>
    some.filter((row) => isCounted(row, now)).map((row) => row.mark);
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
      .map(({ status, ...row }) => ({
        ...row,
        startsAt: toIso(row.startsAt),
        endsAt: toIso(row.endsAt),
        isSpecial: Boolean(row.isSpecial),
        isCancelled: status === 'cancelled',
      })),
  };
}
