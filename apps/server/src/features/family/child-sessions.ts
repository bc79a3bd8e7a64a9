import type { Mark } from '@makerspace/domain/attendance/marks';
import { isEnrolledOn } from '@makerspace/domain/attendance/roster';
import type { SessionSummary } from '@makerspace/domain/sessions/schemas';
import { dayOf } from '@makerspace/domain/time';

import type { Context } from '../../platform/context';
import { anyOf } from '../../platform/db/bulk';
import type { SessionFilter } from '../sessions/queries';

/**
 * A child's sessions with their marks, earliest first: those of their enrolments, those accepted,
 * and any that they were marked at. An invitation that is not accepted keeps its session out.
 */
export async function listChildSessions<Shape extends SessionSummary>(
  ctx: Context,
  studentId: string,
  list: (ctx: Context, filter: SessionFilter) => Promise<Shape[]>,
): Promise<(Shape & { mark: Mark | null })[]> {
  const { db } = ctx;
  const [taught, invitations, marks] = await Promise.all([
    db
      .selectFrom('enrollments')
      .innerJoin('sessions', 'sessions.courseId', 'enrollments.courseId')
      .select(['sessions.id', 'startsAt', 'startDate', 'endDate'])
      .where('studentId', '=', studentId)
      .execute(),
    db.selectFrom('invitations').selectAll().where('studentId', '=', studentId).execute(),
    db.selectFrom('marks').selectAll().where('studentId', '=', studentId).execute(),
  ]);

  const ids = new Set(
    taught.filter((row) => isEnrolledOn(row, dayOf(row.startsAt))).map((row) => row.id),
  );
  for (const { sessionId, status } of invitations) {
    if (status === 'accepted') ids.add(sessionId);
    else ids.delete(sessionId);
  }
  const markAt = new Map(marks.map((row) => [row.sessionId, row.mark]));
  const sessions = await list(ctx, (eb) =>
    eb('sessions.id', 'in', anyOf(db, [...ids, ...markAt.keys()])),
  );
  return sessions.map((session) => ({ ...session, mark: markAt.get(session.id) ?? null }));
}
