import { MARKS } from '@makerspace/domain/attendance/marks';
import { isAttended } from '@makerspace/domain/attendance/tally';
import type { Child } from '@makerspace/domain/family/schemas';
import { MAX_SESSION_MS } from '@makerspace/domain/sessions/limits';

import type { Context } from '../../platform/context';
import { anyOf } from '../../platform/db/bulk';
import { type Actor, childIds } from '../../policy';
import type { Author } from '../feedback/author';
import { listOpenCourses } from '../feedback/courses';
import { withFeedback } from '../feedback/sessions';
import { listChildInvitations } from '../invitations/queries';
import { listSessionSummaries } from '../sessions/queries';
import { listChildSessions } from './child-sessions';

const UPCOMING_COUNT = 8;

async function listUpcoming(ctx: Context, studentId: string): Promise<Child['upcoming']> {
  const now = ctx.now();
  const sessions = await listChildSessions(ctx, studentId, listSessionSummaries, {
    from: now - MAX_SESSION_MS,
  });
  const ahead = sessions.filter((session) => Date.parse(session.endsAt) > now);
  const resuming = ahead.find((session) => session.status !== 'cancelled');
  return ahead.filter((session, index) => index < UPCOMING_COUNT || session === resuming);
}

/** The sessions for which `wasAttended` holds. Only the `latest` are read, and the rest counted. */
async function readAttended(
  ctx: Context,
  author: Author,
  latest?: number,
): Promise<Pick<Child, 'attended' | 'attendedCount'>> {
  const marks = ctx.db
    .selectFrom('marks')
    .innerJoin('sessions', 'sessions.id', 'marks.sessionId')
    .select((eb) => ['sessionId', eb.fn.countAll<number>().over().as('total')])
    .where('studentId', '=', author.studentId)
    .where('mark', 'in', MARKS.filter(isAttended))
    .where('status', '!=', 'cancelled')
    .where('startsAt', '<=', ctx.now())
    .orderBy('startsAt', 'desc')
    .orderBy('sessionId', 'desc');
  const rows = await (latest ? marks.limit(latest) : marks).execute();
  const ids = rows.map((row) => row.sessionId);
  const sessions = await listSessionSummaries(ctx, (eb) =>
    eb('sessions.id', 'in', anyOf(ctx.db, ids)),
  );
  return {
    attended: await withFeedback(ctx, author, sessions.reverse()),
    attendedCount: rows[0]?.total ?? 0,
  };
}

/** The caller's children, in the order in which they joined, each with their home screen. */
export async function listChildren(ctx: Context, actor: Actor, latest?: number): Promise<Child[]> {
  const children = await ctx.db
    .selectFrom('students')
    .innerJoin('hubs', 'hubs.id', 'students.hubId')
    .select(['students.id', 'publicCode', 'avatarKey', 'hubId', 'name as hubName'])
    .select('contact as hubContact')
    .where('students.id', 'in', anyOf(ctx.db, childIds(actor)))
    .orderBy('createdAt')
    .orderBy('publicCode')
    .execute();

  return Promise.all(
    children.map(async (child) => {
      const author = { studentId: child.id, parentId: actor.userId };
      const [upcoming, attended, endedCourses, invitations] = await Promise.all([
        listUpcoming(ctx, child.id),
        readAttended(ctx, author, latest),
        listOpenCourses(ctx, author),
        listChildInvitations(ctx, child.id),
      ]);
      return { ...child, upcoming, ...attended, endedCourses, invitations };
    }),
  );
}
