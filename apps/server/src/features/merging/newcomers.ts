import type { Admission, Newcomer } from '@makerspace/domain/merging/schemas';
import { dayOf, instantOn, toIso } from '@makerspace/domain/time';

import type { Context } from '../../platform/context';
import { anyOf, groupBy } from '../../platform/db/bulk';
import type { StudentRow } from '../../platform/db/tables/people';
import { writeInHub } from '../../platform/write';
import { type Actor, courseFor, studentFor } from '../../policy';
import { enrollAll } from '../courses/enrollments';
import { linkGuardian } from '../students/guardians';
import { badgesOf } from '../students/queries';

async function visitsOf(
  { db }: Context,
  studentIds: string[],
): Promise<Map<string, Newcomer['visits']>> {
  const rows = await db
    .selectFrom('marks')
    .innerJoin('sessions', 'sessions.id', 'marks.sessionId')
    .innerJoin('courses', 'courses.id', 'sessions.courseId')
    .select([
      'studentId',
      'sessionId',
      'courseId',
      'courses.title as courseTitle',
      'startsAt',
      'mark',
    ])
    .where('studentId', 'in', anyOf(db, studentIds))
    .orderBy('startsAt')
    .execute();
  const visits = rows.map((row) => ({ ...row, startsAt: toIso(row.startsAt) }));
  return groupBy(visits, (visit) => visit.studentId);
}

/** The children who were added in a register and wait for a coordinator, in the order of their IDs. */
export async function listNewcomers(ctx: Context, hubId: string): Promise<Newcomer[]> {
  const rows = await ctx.db
    .selectFrom('newcomers')
    .innerJoin('students', 'students.id', 'studentId')
    .select('studentId')
    .where('hubId', '=', hubId)
    .execute();
  const ids = rows.map((row) => row.studentId);
  const [students, visits] = await Promise.all([badgesOf(ctx, ids), visitsOf(ctx, ids)]);
  return [...students.values()].map((student) => ({
    student,
    visits: visits.get(student.id) ?? [],
  }));
}

/** Ends a newcomer's review, with the guardian and the enrolment in the same step. */
export function admitNewcomer(
  ctx: Context,
  actor: Actor,
  { id, hubId }: StudentRow,
  { guardianPhone, courseId }: Admission,
): Promise<void> {
  return writeInHub(ctx, hubId, ['students'], async (tx) => {
    const student = await studentFor(tx, actor, id, 'coordinator');
    await tx.db.deleteFrom('newcomers').where('studentId', '=', id).execute();
    if (guardianPhone) await linkGuardian(tx, actor.userId, student, guardianPhone);
    if (!courseId) return;
    const course = await courseFor(tx, actor, courseId, 'coordinator');
    const first = (await visitsOf(tx, [id])).get(id)?.find((visit) => visit.courseId === courseId);
    const startDate = dayOf(first?.startsAt ?? Math.max(tx.now(), instantOn(course.startDate)));
    await enrollAll(tx, course, [id], startDate, { actorId: actor.userId });
  });
}
