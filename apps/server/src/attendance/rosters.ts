import { isEnrolledOn } from '@makerspace/domain/attendance/roster';
import { dayOf } from '@makerspace/domain/time';

import type { Context } from '../context';
import { anyOf, groupBy } from '../db/bulk';

/** Each session's students: whoever was enrolled on its day, plus accepted invitations. */
export async function rostersOf(
  { db }: Context,
  sessions: { id: string; courseId: string; startsAt: number | string }[],
): Promise<Map<string, Set<string>>> {
  const enrollments = await db
    .selectFrom('enrollments')
    .select(['courseId', 'studentId', 'startDate', 'endDate'])
    .where('courseId', 'in', anyOf(db, new Set(sessions.map((session) => session.courseId))))
    .execute();
  const guests = await db
    .selectFrom('invitations')
    .select(['sessionId', 'studentId'])
    .where(
      'sessionId',
      'in',
      anyOf(
        db,
        sessions.map((session) => session.id),
      ),
    )
    .where('status', '=', 'accepted')
    .execute();

  const enrollmentsOf = groupBy(enrollments, (enrollment) => enrollment.courseId);
  const guestsOf = groupBy(guests, (guest) => guest.sessionId);
  return new Map(
    sessions.map(({ id, courseId, startsAt }) => {
      const day = dayOf(startsAt);
      const enrolled = enrollmentsOf.get(courseId)?.filter((it) => isEnrolledOn(it, day)) ?? [];
      return [id, new Set([...enrolled, ...(guestsOf.get(id) ?? [])].map((it) => it.studentId))];
    }),
  );
}
