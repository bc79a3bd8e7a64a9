import type { CourseRegister } from '@makerspace/domain/attendance/report-schemas';
import { isCounted, tally } from '@makerspace/domain/attendance/tally';
import type { Course } from '@makerspace/domain/courses/schemas';
import { toIso } from '@makerspace/domain/time';

import type { Context } from '../../platform/context';
import { anyOf, groupBy } from '../../platform/db/bulk';
import { rostersOf } from '../sessions/rosters';

/** One row for each child who was ever enrolled in the course or has a mark that counts in it. */
export async function readCourseRegister(ctx: Context, course: Course): Promise<CourseRegister> {
  const { db } = ctx;
  const all = await db
    .selectFrom('sessions')
    .select(['id', 'courseId', 'startsAt', 'status', 'isSpecial'])
    .where('courseId', '=', course.id)
    .orderBy('startsAt')
    .execute();
  const sessions = all.filter((session) => isCounted(session, ctx.now()));
  const rosters = await rostersOf(ctx, sessions);
  const marks = await db
    .selectFrom('marks')
    .selectAll()
    .where('sessionId', 'in', anyOf(db, rosters.keys()))
    .execute();
  const marksOf = groupBy(marks, (mark) => mark.studentId);
  const enrolled = db
    .selectFrom('enrollments')
    .select('studentId')
    .where('courseId', '=', course.id);
  const students = await db
    .selectFrom('students')
    .select(['id', 'publicCode', 'avatarKey'])
    .where((eb) => eb('id', 'in', enrolled).or('id', 'in', anyOf(db, marksOf.keys())))
    .orderBy('publicCode')
    .execute();

  return {
    course,
    sessions: sessions.map(({ id, startsAt }) => ({ id, startsAt: toIso(startsAt) })),
    rows: students.map((student) => {
      const own = new Map(marksOf.get(student.id)?.map((it) => [it.sessionId, it.mark]));
      return {
        student,
        ...tally(own.values()),
        cells: sessions.map(
          ({ id }) => own.get(id) ?? (rosters.get(id)?.has(student.id) ? 'unmarked' : null),
        ),
      };
    }),
  };
}
