import type { CoverRequest } from '@makerspace/domain/covers/schemas';

import type { Context } from '../../platform/context';
import { anyOf } from '../../platform/db/bulk';
import { found } from '../../policy';
import { listSessionSummaries, readSession } from '../sessions/queries';

export async function readCover(ctx: Context, id: string): Promise<CoverRequest> {
  const row = found(
    await ctx.db.selectFrom('coverRequests').selectAll().where('id', '=', id).executeTakeFirst(),
  );
  return { ...row, session: await readSession(ctx, row.sessionId) };
}

/** The requests that can still be accepted, soonest session first. */
export async function listOpenCovers(ctx: Context, hubIds: string[]): Promise<CoverRequest[]> {
  const rows = await ctx.db
    .selectFrom('coverRequests')
    .selectAll()
    .where('hubId', 'in', anyOf(ctx.db, hubIds))
    .where('status', '=', 'open')
    .execute();
  const bySession = new Map(rows.map((row) => [row.sessionId, row]));
  const sessions = await listSessionSummaries(ctx, (eb) =>
    eb.and([
      eb('sessions.id', 'in', anyOf(ctx.db, bySession.keys())),
      eb('sessions.endsAt', '>', ctx.now()),
    ]),
  );
  return sessions.map((session) => ({ ...found(bySession.get(session.id)), session }));
}
