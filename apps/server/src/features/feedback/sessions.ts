import { wasAttended } from '@makerspace/domain/feedback/rules';
import type { SessionFeedback, SessionRating } from '@makerspace/domain/feedback/schemas';
import { toIso } from '@makerspace/domain/time';
import { v4 as uuid } from 'uuid';

import type { Context } from '../../platform/context';
import type { SessionFeedbackRow } from '../../platform/db/tables/family';
import { announceFeedback, type Author } from './author';
import { feedbackProblems } from './problems';

export async function feedbackBySession(
  { db }: Context,
  author: Author,
): Promise<Map<string, SessionFeedbackRow>> {
  const rows = await db
    .selectFrom('sessionFeedback')
    .selectAll()
    .where((eb) => eb.and({ ...author }))
    .execute();
  return new Map(rows.map((row) => [row.sessionId, row]));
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
