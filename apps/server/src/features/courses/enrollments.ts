import { isEnrolledOn } from '@makerspace/domain/attendance/roster';
import { type CountedSession, isCounted } from '@makerspace/domain/attendance/tally';
import type { Course, Enrollment, EnrollmentChange } from '@makerspace/domain/courses/schemas';
import type { AuditAction } from '@makerspace/domain/audit';
import { addDays, type Day, dayOf, hasEnded, instantOn } from '@makerspace/domain/time';
import { v4 as uuid } from 'uuid';

import { audit, auditAll, type AuditEntry } from '../../platform/audit';
import type { Context } from '../../platform/context';
import { anyOf, groupBy, insertAll } from '../../platform/db/bulk';
import type { EnrollmentRow } from '../../platform/db/tables/timetable';
import { announceChange } from '../../platform/events/changes';
import { problems } from '../../platform/http/problems';
import { isRepeat } from '../../platform/repeats';
import { writeInHub } from '../../platform/write';
import { found } from '../../policy';
import type { Act } from '../sessions/questions';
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

interface Enroller {
  /** Whom the audit log names. An import has an entry of its own, and leaves this out. */
  actorId?: string | null;
  idFor?: (studentId: string) => string;
}

function entryFor(
  action: AuditAction,
  actorId: string | null,
  course: Course,
  row: EnrollmentRow,
): AuditEntry {
  const details = { course: course.title, from: row.startDate, to: row.endDate };
  return { action, actorId, hubId: course.hubId, subjectId: row.studentId, details };
}

/** The marks that an enrolment covers, at cancelled and special sessions too. */
function marksWithin(
  { db }: Context,
  { studentId, courseId, startDate, endDate }: EnrollmentRow,
): Promise<CountedSession[]> {
  return db
    .selectFrom('marks')
    .innerJoin('sessions', 'sessions.id', 'marks.sessionId')
    .select(['startsAt', 'status', 'isSpecial', 'extra'])
    .where('studentId', '=', studentId)
    .where('courseId', '=', courseId)
    .where('startsAt', '>=', instantOn(startDate))
    .where('startsAt', '<', instantOn(addDays(endDate ?? LAST_POSSIBLE_DAY, 1)))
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
  { actorId, idFor = () => uuid() }: Enroller = {},
): Promise<Enrollment[]> {
  return writeInHub(ctx, course.hubId, ['rosters'], async (tx) => {
    if (startDate > course.endDate)
      throw courseProblems.starts_after_course({ fields: ['startDate'] });
    const ids = new Set(studentIds);
    const students = await tx.db
      .selectFrom('students')
      .select('hubId')
      .where('id', 'in', anyOf(tx.db, ids))
      .execute();
    if (students.length < ids.size) throw problems.not_found();
    if (students.some(({ hubId }) => hubId !== course.hubId)) throw courseProblems.different_hub();

    const earlier = await tx.db
      .selectFrom('enrollments')
      .selectAll()
      .where(
        'id',
        'in',
        anyOf(
          tx.db,
          studentIds.map((studentId) => idFor(studentId)),
        ),
      )
      .execute();
    for (const row of earlier) {
      const studentId = studentIds.find((it) => it === row.studentId);
      if (isRepeat(row, { courseId: course.id, studentId })) ids.delete(row.studentId);
    }

    const periods = groupBy(await periodsOf(tx, course.id, ids), (period) => period.studentId);
    const kept: EnrollmentRow[] = [];
    const added: EnrollmentRow[] = [];
    for (const studentId of ids) {
      const last = periods.get(studentId)?.at(-1);
      if (last && startDate <= (last.endDate ?? startDate)) kept.push(last);
      else
        added.push({
          id: idFor(studentId),
          studentId,
          courseId: course.id,
          startDate,
          endDate: null,
        });
    }
    const open = (row: EnrollmentRow): EnrollmentRow => ({ ...row, endDate: null });
    const reopened = kept.filter(({ endDate }) => endDate !== null).map(open);
    await tx.db
      .updateTable('enrollments')
      .set({ endDate: null })
      .where(
        'id',
        'in',
        anyOf(
          tx.db,
          reopened.map(({ id }) => id),
        ),
      )
      .execute();
    await insertAll(tx.db, 'enrollments', added);
    announceChange(tx, ['rosters'], { studentIds: ids });
    if (actorId) {
      await auditAll(
        tx,
        [...reopened, ...added].map((row) => entryFor('enrollment_added', actorId, course, row)),
      );
    }
    return [...earlier, ...kept.map(open), ...added].map((row) =>
      toEnrollment(row, course, tx.now()),
    );
  });
}

/** Moves an enrolment's dates. Marks outside them stay in the history, and stop counting. */
export function changeEnrollment(
  ctx: Context,
  { actorId, ask }: Act,
  course: Course,
  id: string,
  change: EnrollmentChange,
): Promise<Enrollment> {
  return writeInHub(ctx, course.hubId, ['rosters'], async (tx) => {
    const old = await readEnrollment(tx, id);
    const row = { ...old, ...change };
    const { startDate, endDate } = row;
    if (startDate === old.startDate && endDate === old.endDate)
      return toEnrollment(row, course, tx.now());
    const lastDay = endDate ?? LAST_POSSIBLE_DAY;
    if (lastDay < startDate) throw courseProblems.last_day_before_first({ fields: ['endDate'] });
    if (startDate > course.endDate)
      throw courseProblems.starts_after_course({ fields: ['startDate'] });

    const overlaps = (other: EnrollmentRow): boolean =>
      other.id !== id && other.startDate <= lastDay && startDate <= (other.endDate ?? startDate);
    const periods = await periodsOf(tx, course.id, [row.studentId]);
    if (periods.some(overlaps)) throw courseProblems.enrollments_overlap();
    if (ask?.includes('marks_left_out')) {
      const { length: count } = (await marksWithin(tx, old)).filter(
        (it) => isCounted(it, tx.now()) && !isEnrolledOn(row, dayOf(it.startsAt)),
      );
      if (count > 0) throw courseProblems.marks_left_out({ count });
    }

    await tx.db
      .updateTable('enrollments')
      .set({ startDate, endDate })
      .where('id', '=', id)
      .execute();
    announceChange(tx, ['rosters'], { studentIds: [row.studentId] });
    const action = endDate && !old.endDate ? 'enrollment_withdrawn' : 'enrollment_changed';
    await audit(tx, entryFor(action, actorId, course, row));
    return toEnrollment(row, course, tx.now());
  });
}

/** Undoes an enrolment that was a mistake, which one with marks was not. */
export function deleteEnrollment(
  ctx: Context,
  actorId: string,
  course: Course,
  id: string,
): Promise<void> {
  return writeInHub(ctx, course.hubId, ['rosters'], async (tx) => {
    const row = await readEnrollment(tx, id);
    if ((await marksWithin(tx, row)).length > 0) throw courseProblems.enrollment_has_marks();
    await tx.db.deleteFrom('enrollments').where('id', '=', id).execute();
    announceChange(tx, ['rosters'], { studentIds: [row.studentId] });
    await audit(tx, entryFor('enrollment_removed', actorId, course, row));
  });
}
