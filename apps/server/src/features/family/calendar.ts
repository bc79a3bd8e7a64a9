import type { ChildCalendar } from '@makerspace/domain/family/schemas';
import { firstOfMonth } from '@makerspace/domain/months';
import { type Day, dayOf, instantOn } from '@makerspace/domain/time';

import type { Context } from '../../platform/context';
import { readTerms } from '../attendance/student-attendance';
import type { Author } from '../feedback/author';
import { withFeedback } from '../feedback/sessions';
import { listSessions } from '../sessions/queries';
import { listChildSessions } from './child-sessions';

/** About a term. */
const MONTHS_A_PAGE = 3;

/** When the last session before `time` began, in any course that the child has had a part in. */
async function lastStartBefore(
  { db }: Context,
  studentId: string,
  time: number,
): Promise<number | null> {
  const courseIds = db
    .selectFrom('enrollments')
    .select('courseId')
    .where('studentId', '=', studentId)
    .union(db.selectFrom('markedCourses').select('courseId').where('studentId', '=', studentId))
    .union(
      db
        .selectFrom('invitations')
        .innerJoin('sessions', 'sessions.id', 'invitations.sessionId')
        .select('courseId')
        .where('studentId', '=', studentId),
    );
  const { last } = await db
    .selectFrom('sessions')
    .select((eb) => eb.fn.max<number | null>('startsAt').as('last'))
    .where('courseId', 'in', courseIds)
    .where('startsAt', '<', time)
    .executeTakeFirstOrThrow();
  return last;
}

/** A page ends with the latest month that had a session, so a long break costs no empty pages. */
export async function readCalendar(
  ctx: Context,
  author: Author,
  before?: Day,
): Promise<ChildCalendar> {
  const { studentId } = author;
  const to = before ? instantOn(before) : undefined;
  const end = to ?? ctx.now();
  const last = (await lastStartBefore(ctx, studentId, end)) ?? end;
  const firstDay = firstOfMonth(dayOf(last), 1 - MONTHS_A_PAGE);
  const from = instantOn(firstDay);

  const sessions = await listChildSessions(ctx, studentId, listSessions, { from, to });
  const courseIds = new Set(sessions.map((session) => session.courseId));
  const [items, terms, earlier] = await Promise.all([
    withFeedback(ctx, author, sessions.reverse()),
    readTerms(ctx, studentId, [...courseIds]),
    lastStartBefore(ctx, studentId, from),
  ]);
  return { items, terms, next: earlier === null ? undefined : firstDay };
}
