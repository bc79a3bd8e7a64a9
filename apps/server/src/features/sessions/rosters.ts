import { isEnrolledOn } from '@makerspace/domain/attendance/roster';
import { dayOf } from '@makerspace/domain/time';
import { sql } from 'kysely';

import type { DataContext } from '../../platform/context';
import { anyOf, groupBy } from '../../platform/db/bulk';

/** Each session's students: whoever was enrolled on its day, plus accepted invitations. */
export async function rostersOf(
  { db }: DataContext,
  sessions: { id: string; courseId: string; startsAt: number | string }[],
): Promise<Map<string, Set<string>>> {
  // Most of a class joins on one day, and one row for them all reads faster than a row each.
  const enrollments = await db
    .selectFrom('enrollments')
    .select(['courseId', 'startDate', 'endDate'])
    .select(sql<string>`string_agg("studentId", ',')`.as('studentIds'))
    .where('courseId', 'in', anyOf(db, new Set(sessions.map((session) => session.courseId))))
    .groupBy(['courseId', 'startDate', 'endDate'])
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
      const invited = guestsOf.get(id)?.map((it) => it.studentId) ?? [];
      return [id, new Set([...enrolled.flatMap((it) => it.studentIds.split(',')), ...invited])];
    }),
  );
}
