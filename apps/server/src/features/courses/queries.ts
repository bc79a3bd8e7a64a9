import { isDeepStrictEqual } from 'node:util';

import type {
  Course,
  CourseChange,
  CourseRecord,
  NewCourse,
} from '@makerspace/domain/courses/schemas';
import type { SessionSummary } from '@makerspace/domain/sessions/schemas';
import type { Told } from '@makerspace/domain/texts/schemas';
import { dayOf } from '@makerspace/domain/time';
import { v4 as uuid } from 'uuid';

import { audit } from '../../platform/audit';
import type { Context } from '../../platform/context';
import type { CourseRow } from '../../platform/db/tables/timetable';
import { announceChange } from '../../platform/events/changes';
import { isRepeat } from '../../platform/repeats';
import { requirePrintable } from '../../platform/typesetting/printable';
import { writeInHub } from '../../platform/write';
import { found } from '../../policy';
import { changeSessions } from '../sessions/changes';
import { sessionsOf } from '../sessions/queries';
import type { Act } from '../sessions/questions';
import { enrollAll, toEnrollment } from './enrollments';
import { courseProblems } from './problems';
import { addWeeklySessions } from './weekly';

export async function readCourse({ db }: Context, id: string): Promise<CourseRow> {
  return found(await db.selectFrom('courses').selectAll().where('id', '=', id).executeTakeFirst());
}

export function auditCourse(
  tx: Context,
  { actorId }: Act,
  action: 'course_added' | 'course_changed' | 'course_deleted',
  { id, hubId, title, startDate, endDate }: Course,
): Promise<void> {
  const details = { course: title, from: startDate, to: endDate };
  return audit(tx, { action, actorId, hubId, subjectId: id, details });
}

/** To every family that sees the course's title: of the enrolled, the invited and the marked. */
export async function announceCourse(tx: Context, courseId: string): Promise<void> {
  const { db } = tx;
  const guests = db
    .selectFrom('invitations')
    .innerJoin('sessions', 'sessions.id', 'invitations.sessionId');
  const children = await db
    .selectFrom('enrollments')
    .select('studentId')
    .where('courseId', '=', courseId)
    .union(db.selectFrom('markedCourses').select('studentId').where('courseId', '=', courseId))
    .union(guests.select('studentId').where('courseId', '=', courseId))
    .execute();
  announceChange(tx, ['courses'], { studentIds: children.map(({ studentId }) => studentId) });
}

/** The course, its weekly sessions and its enrolments are all made, or none is. */
export function createCourse(
  ctx: Context,
  { id = uuid(), weekly, studentIds, ...fields }: NewCourse,
  act: Act = { actorId: null },
): Promise<Course> {
  const { title, summary = '' } = fields;
  requirePrintable({ title, summary });
  return writeInHub(ctx, fields.hubId, ['courses'], async (tx) => {
    const earlier = await tx.db
      .selectFrom('courses')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();
    if (isRepeat(earlier, { hubId: fields.hubId })) return earlier;
    const course = { ...fields, summary, id };
    await tx.db.insertInto('courses').values(course).execute();
    await auditCourse(tx, act, 'course_added', course);
    if (studentIds) await enrollAll(tx, course, studentIds, course.startDate, act);
    if (weekly) await addWeeklySessions(tx, act, course, weekly);
    return course;
  });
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
  act: Act,
  before: Course,
  after: Course,
  isAgreed: boolean,
): Promise<Told> {
  const covers = (course: Course, { startsAt }: SessionSummary): boolean =>
    course.startDate <= dayOf(startsAt) && dayOf(startsAt) <= course.endDate;
  // One that a closure has cancelled would be back if the hub opened after all.
  const mayBeHeld = (it: SessionSummary): boolean =>
    it.status !== 'cancelled' || !!it.closureReason;
  const stranded = (await sessionsOf(tx, before.id)).filter(
    (it) => !it.isSpecial && mayBeHeld(it) && covers(before, it) && !covers(after, it),
  );
  if (stranded.length === 0) return {};
  if (stranded.some(({ status }) => status === 'completed'))
    throw courseProblems.marked_outside_course();
  const { length: count } = stranded.filter(({ status }) => status !== 'cancelled');
  if (count > 0 && !isAgreed) throw courseProblems.sessions_outside_course({ count });
  return changeSessions(
    tx,
    act,
    stranded.map((session) => ({ session, status: 'cancelled' })),
  );
}

export function changeCourse(
  ctx: Context,
  act: Act,
  { id, hubId }: Course,
  { cancelOutside = false, ...change }: CourseChange,
): Promise<Course & Told> {
  return writeInHub(ctx, hubId, ['courses', 'rosters', 'sessions'], async (tx) => {
    const before = await readCourse(tx, id);
    const after = { ...before, ...change };
    if (isDeepStrictEqual(after, { ...before })) return before;
    if (after.endDate < after.startDate) {
      throw courseProblems.last_day_before_first({ fields: ['endDate'] });
    }
    const told = await cancelStranded(tx, act, before, after, cancelOutside);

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
    await announceCourse(tx, id);
    await auditCourse(tx, act, 'course_changed', after);
    return { ...after, ...told };
  });
}
