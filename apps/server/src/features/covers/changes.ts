// Each change takes the hub's lock and then reads the request afresh, so the first one wins.
import { canBeCovered } from '@makerspace/domain/covers/rules';
import type { CoverRequest } from '@makerspace/domain/covers/schemas';
import type { SessionSummary } from '@makerspace/domain/sessions/schemas';
import { v4 as uuid } from 'uuid';

import type { Context } from '../../platform/context';
import { notifyEach } from '../../platform/notify';
import { isRepeat } from '../../platform/repeats';
import { writeInHub } from '../../platform/write';
import { changeSession } from '../sessions/changes';
import { coverNews } from '../sessions/cover-news';
import { readSession } from '../sessions/queries';
import type { Act } from '../sessions/questions';
import { coverProblems } from './problems';
import { listOpenCovers, readCover } from './queries';

/** A session has at most one open request, which asking again returns. */
export function askForCover(
  ctx: Context,
  requestedBy: string,
  { id: sessionId, hubId }: Pick<SessionSummary, 'id' | 'hubId'>,
  id: string = uuid(),
): Promise<CoverRequest> {
  return writeInHub(ctx, hubId, ['covers'], async (tx) => {
    const earlier = await tx.db
      .selectFrom('coverRequests')
      .select(['id', 'sessionId'])
      .where('id', '=', id)
      .executeTakeFirst();
    if (isRepeat(earlier, { sessionId })) return readCover(tx, id);
    if (!canBeCovered(await readSession(tx, sessionId), tx.now()))
      throw coverProblems.cover_too_late();
    const open = (await listOpenCovers(tx, [hubId])).find((it) => it.sessionId === sessionId);
    if (open) return open;

    await tx.db
      .insertInto('coverRequests')
      .values({ id, hubId, sessionId, requestedBy, status: 'open', createdAt: tx.now() })
      .execute();
    const cover = await readCover(tx, id);
    await notifyEach(tx, await coverNews(tx, requestedBy, cover, cover.session));
    return cover;
  });
}

export function acceptCover(
  ctx: Context,
  act: Act & { actorId: string },
  { id, session: { hubId } }: CoverRequest,
): Promise<CoverRequest> {
  const userId = act.actorId;
  return writeInHub(ctx, hubId, ['covers'], async (tx) => {
    const cover = await readCover(tx, id);
    const { session, status } = cover;
    if (cover.acceptedBy === userId) return cover;
    if (status === 'filled') throw coverProblems.cover_taken();
    if (status === 'withdrawn') throw coverProblems.cover_withdrawn();
    if (session.trainerId === userId) throw coverProblems.cover_own_session();
    if (!canBeCovered(session, tx.now())) throw coverProblems.cover_too_late();

    // Giving the session another trainer is what fills its request.
    await changeSession(tx, session, { trainerId: userId }, act);
    return readCover(tx, id);
  });
}

export function withdrawCover(
  ctx: Context,
  actorId: string,
  { id, session }: CoverRequest,
): Promise<CoverRequest> {
  return writeInHub(ctx, session.hubId, ['covers'], async (tx) => {
    const cover = await readCover(tx, id);
    if (cover.status === 'filled') throw coverProblems.cover_taken();
    if (cover.status === 'withdrawn') return cover;
    const status = 'withdrawn';
    await tx.db.updateTable('coverRequests').set({ status }).where('id', '=', id).execute();
    await notifyEach(tx, await coverNews(tx, actorId, { id, status }, cover.session));
    return { ...cover, status };
  });
}
