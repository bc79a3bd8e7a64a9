import type { Child } from '@makerspace/domain/family/schemas';
import { wasAttended } from '@makerspace/domain/feedback/rules';

import type { Context } from '../../platform/context';
import { anyOf } from '../../platform/db/bulk';
import { type Actor, childIds } from '../../policy';
import { listOpenCourses } from '../feedback/courses';
import { feedbackBySession } from '../feedback/sessions';
import { listChildInvitations } from '../invitations/queries';
import { listSessionSummaries } from '../sessions/queries';
import { listChildSessions } from './child-sessions';

const UPCOMING_COUNT = 8;

/** The caller's children, in the order in which they joined, each with their home screen. */
export async function listChildren(ctx: Context, actor: Actor): Promise<Child[]> {
  const children = await ctx.db
    .selectFrom('students')
    .innerJoin('hubs', 'hubs.id', 'students.hubId')
    .select(['students.id', 'publicCode', 'avatarKey', 'hubId', 'name as hubName'])
    .where('students.id', 'in', anyOf(ctx.db, childIds(actor)))
    .orderBy('createdAt')
    .orderBy('publicCode')
    .execute();

  const now = ctx.now();
  return Promise.all(
    children.map(async (child) => {
      const author = { studentId: child.id, parentId: actor.userId };
      const [sessions, feedback, endedCourses, invitations] = await Promise.all([
        listChildSessions(ctx, child.id, listSessionSummaries),
        feedbackBySession(ctx, author),
        listOpenCourses(ctx, author),
        listChildInvitations(ctx, child.id),
      ]);
      return {
        ...child,
        endedCourses,
        invitations,
        upcoming: sessions.filter((it) => Date.parse(it.endsAt) > now).slice(0, UPCOMING_COUNT),
        attended: sessions
          .filter((session) => wasAttended(session, now))
          .map((session) => ({ ...session, feedback: feedback.get(session.id) ?? null }))
          .reverse(),
      };
    }),
  );
}
