import type { Course, Enrollment, EnrollmentChange } from '@makerspace/domain/courses/schemas';
import { addDays, type Day, hasEnded, instantOn } from '@makerspace/domain/time';
import { v4 as uuid } from 'uuid';

import type { Context } from '../../platform/context';
import { anyOf, groupBy, insertAll } from '../../platform/db/bulk';
import type { EnrollmentRow } from '../../platform/db/tables/timetable';
import { announceChange } from '../../platform/events/changes';
import { writeInHub } from '../../platform/write';
import { found } from '../../policy';
import { courseProblems } from './problems';

const LAST_POSSIBLE_DAY = '2099-12-31';

export function toEnrollment<Row extends EnrollmentRow>(
  row: Row,
  course: Pick<Course, 'endDate'>,
  now: number,
): Row & Pick<Enrollment, 'status'> {
  if (row.endDate !== null) return { ...row, status: 'withdrawn' };
  return { ...row, status: hasEnded(course, now) ? 'completed' : 'active' };
}

export async function readEnrollment({ db }: Context, id: string): Promise<EnrollmentRow> {
  return found(
    await db.selectFrom('enrollments').selectAll().where('id', '=', id).executeTakeFirst(),
  );
}

function periodsOf(
  { db }: Context,
  courseId: string,
  studentIds: Iterable<string>,
): Promise<EnrollmentRow[]> {
  return db
    .selectFrom('enrollments')
    .selectAll()
    .where('courseId', '=', courseId)
    .where('studentId', 'in', anyOf(db, studentIds))
    .orderBy('startDate')
    .execute();
}

/**
 * Enrolling a student who is enrolled already changes nothing. One who comes back gets a second
 * period, unless it would start within the last, which is then opened again.
 */
export function enrollAll(
  ctx: Context,
  course: Course,
  studentIds: string[],
  startDate: Day = course.startDate,
): Promise<Enrollment[]> {
  return writeInHub(ctx, course.hubId, ['rosters'], async (tx) => {
    if (startDate > course.endDate)
      throw courseProblems.starts_after_course({ fields: ['startDate'] });
    const ids = new Set(studentIds);
    const ours = await tx.db
      .selectFrom('students')
      .select('id')
      .where('id', 'in', anyOf(tx.db, ids))
      .where('hubId', '=', course.hubId)
      .execute();
    if (ours.length < ids.size) throw courseProblems.different_hub();

    const periods = groupBy(await periodsOf(tx, course.id, ids), (period) => period.studentId);
    const kept: EnrollmentRow[] = [];
    const added: EnrollmentRow[] = [];
    for (const studentId of ids) {
      const last = periods.get(studentId)?.at(-1);
      if (last && startDate <= (last.endDate ?? startDate)) kept.push({ ...last, endDate: null });
      else added.push({ id: uuid(), studentId, courseId: course.id, startDate, endDate: null });
    }
    const keptIds = kept.map(({ id }) => id);
    await tx.db
      .updateTable('enrollments')
      .set({ endDate: null })
      .where('id', 'in', anyOf(tx.db, keptIds))
      .execute();
    await insertAll(tx.db, 'enrollments', added);
    announceChange(tx, ['rosters'], { studentIds: ids });
    return [...kept, ...added].map((row) => toEnrollment(row, course, tx.now()));
  });
}

/** Moves an enrolment's dates. Marks are never touched. */
export function changeEnrollment(
  ctx: Context,
  course: Course,
  id: string,
  change: EnrollmentChange,
): Promise<Enrollment> {
  return writeInHub(ctx, course.hubId, ['rosters'], async (tx) => {
    const row = { ...(await readEnrollment(tx, id)), ...change };
    const { startDate, endDate } = row;
    const lastDay = endDate ?? LAST_POSSIBLE_DAY;
    if (lastDay < startDate) throw courseProblems.last_day_before_first({ fields: ['endDate'] });
    if (startDate > course.endDate)
      throw courseProblems.starts_after_course({ fields: ['startDate'] });

    const overlaps = (other: EnrollmentRow): boolean =>
      other.id !== id && other.startDate <= lastDay && startDate <= (other.endDate ?? startDate);
    const periods = await periodsOf(tx, course.id, [row.studentId]);
    if (periods.some(overlaps)) throw courseProblems.enrollments_overlap();

    await tx.db
      .updateTable('enrollments')
      .set({ startDate, endDate })
      .where('id', '=', id)
      .execute();
    announceChange(tx, ['rosters'], { studentIds: [row.studentId] });
    return toEnrollment(row, course, tx.now());
  });
}

/** Undoes an enrolment that was a mistake, which one with marks was not. */
export function deleteEnrollment(ctx: Context, course: Course, id: string): Promise<void> {
  return writeInHub(ctx, course.hubId, ['rosters'], async (tx) => {
    const { studentId, startDate, endDate } = await readEnrollment(tx, id);
    const mark = await tx.db
      .selectFrom('marks')
      .innerJoin('sessions', 'sessions.id', 'marks.sessionId')
      .select('mark')
      .where('studentId', '=', studentId)
      .where('courseId', '=', course.id)
      .where('startsAt', '>=', instantOn(startDate))
      .where('startsAt', '<', instantOn(addDays(endDate ?? LAST_POSSIBLE_DAY, 1)))
      .executeTakeFirst();
    if (mark) throw courseProblems.enrollment_has_marks();
    await tx.db.deleteFrom('enrollments').where('id', '=', id).execute();
    announceChange(tx, ['rosters'], { studentIds: [studentId] });
  });
}
