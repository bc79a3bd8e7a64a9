import type { AttendedSession } from '@makerspace/domain/family/schemas';
import { wasAttended } from '@makerspace/domain/feedback/rules';
import type { SessionFeedback, SessionRating } from '@makerspace/domain/feedback/schemas';
import { toIso } from '@makerspace/domain/time';
import { v4 as uuid } from 'uuid';

import type { Context } from '../../platform/context';
import { anyOf } from '../../platform/db/bulk';
import { announceFeedback, type Author } from './author';
import { feedbackProblems } from './problems';

/** Each session, with what this guardian said of it. */
export async function withFeedback<Session extends { id: string }>(
  { db }: Context,
  author: Author,
  sessions: Session[],
): Promise<(Session & Pick<AttendedSession, 'feedback'>)[]> {
  const ids = sessions.map((session) => session.id);
  const rows = await db
    .selectFrom('sessionFeedback')
    .select(['sessionId', 'stars', 'note'])
    .where((eb) => eb.and({ ...author }))
    .where('sessionId', 'in', anyOf(db, ids))
    .execute();
  const feedbackOn = new Map(rows.map((row) => [row.sessionId, row]));
  return sessions.map((session) => ({ ...session, feedback: feedbackOn.get(session.id) ?? null }));
}

/** Rating a session again overwrites the guardian's earlier rating. */
export async function rateSession(
  ctx: Context,
  parentId: string,
  session: { id: string; hubId: string; status: string; startsAt: number | string },
  { studentId, stars, note }: SessionRating,
): Promise<SessionFeedback> {
  const key = { studentId, sessionId: session.id };
  const marked = await ctx.db
    .selectFrom('marks')
    .select('mark')
    .where((eb) => eb.and(key))
    .executeTakeFirst();
  if (!marked || !wasAttended({ ...session, ...marked }, ctx.now()))
    throw feedbackProblems.not_attended();

  const rating = { stars, note, updatedAt: ctx.now() };
  const row = await ctx.db
    .insertInto('sessionFeedback')
    .values({ ...key, ...rating, id: uuid(), parentId })
    .onConflict((same) => same.columns(['studentId', 'parentId', 'sessionId']).doUpdateSet(rating))
    .returningAll()
    .executeTakeFirstOrThrow();
  announceFeedback(ctx, session.hubId, row);
  return { ...row, updatedAt: toIso(row.updatedAt) };
}
