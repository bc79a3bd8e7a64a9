import type { CourseRegister } from '@makerspace/domain/attendance/report-schemas';
import { isCovered } from '@makerspace/domain/attendance/roster';
import { isCounted, tally } from '@makerspace/domain/attendance/tally';
import type { Course } from '@makerspace/domain/courses/schemas';
import { dayOf, toIso } from '@makerspace/domain/time';

import type { Context } from '../../platform/context';
import { anyOf, groupBy } from '../../platform/db/bulk';
import { rostersOf } from '../sessions/rosters';
import { badgesOf } from '../students/queries';

/** One row for each child who was ever enrolled in the course. */
export async function readCourseRegister(ctx: Context, course: Course): Promise<CourseRegister> {
  const { db } = ctx;
  const all = await db
    .selectFrom('sessions')
    .select(['id', 'courseId', 'startsAt', 'status', 'isSpecial', 'extra'])
    .where('courseId', '=', course.id)
    .orderBy('startsAt')
    .orderBy('id')
    .execute();
  const sessions = all.filter((session) => isCounted(session, ctx.now()));
  const rosters = await rostersOf(ctx, sessions);
  const marks = await db
    .selectFrom('marks')
    .selectAll()
    .where('sessionId', 'in', anyOf(db, rosters.keys()))
    .execute();
  const marksOf = groupBy(marks, (mark) => mark.studentId);
  const enrollments = await db
    .selectFrom('enrollments')
    .select(['studentId', 'startDate', 'endDate'])
    .where('courseId', '=', course.id)
    .execute();
  const enrollmentsOf = groupBy(enrollments, (enrollment) => enrollment.studentId);
  const students = await badgesOf(ctx, [...enrollmentsOf.keys(), ...marksOf.keys()]);

  const days = sessions.map(({ id, startsAt }) => ({ id, day: dayOf(startsAt) }));
  const rows: CourseRegister['rows'] = [];
  const visitors: CourseRegister['visitors'] = [];
  for (const student of students.values()) {
    const own = enrollmentsOf.get(student.id) ?? [];
    const markAt = new Map(marksOf.get(student.id)?.map((it) => [it.sessionId, it.mark]));
    const cells = days.map(({ id, day }) =>
      rosters.get(id)?.has(student.id) && isCovered(own, day)
        ? (markAt.get(id) ?? 'unmarked')
        : null,
    );
    const visits = days.map(({ id }, index) => (cells[index] ? null : (markAt.get(id) ?? null)));
    const counted = cells.filter((cell) => cell !== 'unmarked');
    if (own.length > 0) rows.push({ student, ...tally(counted), cells });
    if (visits.some(Boolean)) visitors.push({ student, cells: visits });
  }
  const columns = sessions.map(({ id, startsAt }) => ({ id, startsAt: toIso(startsAt) }));
  return { course, sessions: columns, rows, visitors };
}
