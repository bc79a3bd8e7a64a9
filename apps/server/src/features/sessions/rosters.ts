// Who is on a roster: whoever is expected (enrolled on its day or accepted, and not declined), and
// whoever else is in its register. Staff read it by session, and families by child.
import { NOTE_FIELDS } from '@makerspace/domain/attendance/marks';
import { isEnrolledOn, isExpected } from '@makerspace/domain/attendance/roster';
import { dayOf } from '@makerspace/domain/time';
import { sql } from 'kysely';

import type { DataContext } from '../../platform/context';
import { anyOf, groupBy } from '../../platform/db/bulk';

type Sessions = { id: string; courseId: string; startsAt: number | string }[];

/** A child is in a register while a mark stands, or they were added to it without one. */
const IN_REGISTER = sql<boolean>`"stands" = 1 and ("value" is not null or "walkIn" = 1)`;

/** Each session's roster without its walk-ins. */
export async function expectedAt(
  { db }: DataContext,
  sessions: Sessions,
): Promise<Map<string, Set<string>>> {
  const sessionIds = sessions.map((session) => session.id);
  // Most of a class joins on one day, and one row for them all reads faster than a row each.
  const enrollments = await db
    .selectFrom('enrollments')
    .select(['courseId', 'startDate', 'endDate'])
    .select(sql<string>`string_agg("studentId", ',')`.as('studentIds'))
    .where('courseId', 'in', anyOf(db, new Set(sessions.map((session) => session.courseId))))
    .groupBy(['courseId', 'startDate', 'endDate'])
    .execute();
  const invitations = await db
    .selectFrom('invitations')
    .select(['sessionId', 'studentId', 'status'])
    .where('sessionId', 'in', anyOf(db, sessionIds))
    .execute();

  const enrollmentsOf = groupBy(enrollments, (enrollment) => enrollment.courseId);
  const invitationsOf = groupBy(invitations, (invitation) => invitation.sessionId);
  return new Map(
    sessions.map(({ id, courseId, startsAt }) => {
      const day = dayOf(startsAt);
      const enrolled = enrollmentsOf.get(courseId)?.filter((it) => isEnrolledOn(it, day)) ?? [];
      const roster = new Set(enrolled.flatMap((it) => it.studentIds.split(',')));
      for (const { studentId, status } of invitationsOf.get(id) ?? []) {
        if (isExpected(roster.has(studentId), status)) roster.add(studentId);
        else roster.delete(studentId);
      }
      return [id, roster];
    }),
  );
}

/** The children on each session's roster. */
export async function rostersOf(
  ctx: DataContext,
  sessions: Sessions,
): Promise<Map<string, Set<string>>> {
  const rosters = await expectedAt(ctx, sessions);
  const registered = await ctx.db
    .selectFrom('attendanceHistory')
    .select(['sessionId', sql<string>`string_agg("subject", ',')`.as('studentIds')])
    .where('sessionId', 'in', anyOf(ctx.db, rosters.keys()))
    .where('subject', 'not in', NOTE_FIELDS)
    .where(IN_REGISTER)
    .groupBy('sessionId')
    .execute();
  for (const { sessionId, studentIds } of registered) {
    for (const studentId of studentIds.split(',')) rosters.get(sessionId)?.add(studentId);
  }
  return rosters;
}

/** The sessions whose roster a child is on, of those that start at `from` or later, and before `to`. */
export async function rosteredSessionIds(
  { db }: DataContext,
  studentId: string,
  { from = 0, to = Number.MAX_SAFE_INTEGER }: { from?: number; to?: number } = {},
): Promise<Set<string>> {
  const sessions = db
    .selectFrom('sessions')
    .where('startsAt', '>=', from)
    .where('startsAt', '<', to);
  const [taught, invited, registered] = await Promise.all([
    sessions
      .innerJoin('enrollments', 'enrollments.courseId', 'sessions.courseId')
      .select(['sessions.id', 'startsAt', 'startDate', 'endDate'])
      .where('extra', 'is distinct from', 'held')
      .where('studentId', '=', studentId)
      .execute(),
    sessions
      .innerJoin('invitations', 'invitations.sessionId', 'sessions.id')
      .select(['sessions.id', 'invitations.status'])
      .where('studentId', '=', studentId)
      .execute(),
    sessions
      .innerJoin('markedCourses', 'markedCourses.courseId', 'sessions.courseId')
      .innerJoin('attendanceHistory', 'attendanceHistory.sessionId', 'sessions.id')
      .select('sessions.id')
      .where('studentId', '=', studentId)
      .where('subject', '=', studentId)
      .where(IN_REGISTER)
      .execute(),
  ]);

  const ids = new Set(
    taught.filter((it) => isEnrolledOn(it, dayOf(it.startsAt))).map(({ id }) => id),
  );
  for (const { id, status } of invited) {
    if (isExpected(ids.has(id), status)) ids.add(id);
    else ids.delete(id);
  }
  for (const { id } of registered) ids.add(id);
  return ids;
}
