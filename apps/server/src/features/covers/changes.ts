// Each change takes the hub's lock and then reads the request afresh, so the first one wins.
import { canBeCovered } from '@makerspace/domain/covers/rules';
import type { CoverRequest } from '@makerspace/domain/covers/schemas';
import type { SessionSummary } from '@makerspace/domain/sessions/schemas';
import { v4 as uuid } from 'uuid';

import type { Context } from '../../platform/context';
import { notify } from '../../platform/notify';
import { writeInHub } from '../../platform/write';
import { listStaff } from '../hubs/queries';
import { changeSession } from '../sessions/changes';
import { readSession } from '../sessions/queries';
import { coverProblems } from './problems';
import { listOpenCovers, readCover } from './queries';

/** Notifies the hub's present staff, or those of them in `only`. */
async function tellStaff(
  tx: Context,
  actorId: string,
  { id: refId, sessionId, session, status }: CoverRequest,
  only?: string[],
): Promise<void> {
  const staffIds = (await listStaff(tx, session.hubId)).map((member) => member.id);
  const audience = staffIds.filter((id) => id !== actorId && (!only || only.includes(id)));
  const { courseTitle, startsAt } = session;
  const values = { sessionId, courseTitle, startsAt, filled: status === 'filled' };
  await notify(tx, audience, { kind: 'cover_request', refId, values });
}

/** A session has at most one open request, which asking again returns. */
export function askForCover(
  ctx: Context,
  requestedBy: string,
  { id: sessionId, hubId }: Pick<SessionSummary, 'id' | 'hubId'>,
): Promise<CoverRequest> {
  return writeInHub(ctx, hubId, ['covers'], async (tx) => {
    if (!canBeCovered(await readSession(tx, sessionId), tx.now()))
      throw coverProblems.cover_too_late();
    const open = (await listOpenCovers(tx, [hubId])).find((it) => it.sessionId === sessionId);
    if (open) return open;

    const id = uuid();
    await tx.db
      .insertInto('coverRequests')
      .values({ id, hubId, sessionId, requestedBy, status: 'open', createdAt: tx.now() })
      .execute();
    const cover = await readCover(tx, id);
    await tellStaff(tx, requestedBy, cover);
    return cover;
  });
}

export function acceptCover(
  ctx: Context,
  userId: string,
  { id, session: { hubId } }: CoverRequest,
): Promise<CoverRequest> {
  return writeInHub(ctx, hubId, ['covers'], async (tx) => {
    const cover = await readCover(tx, id);
    const { session, status, requestedBy } = cover;
    if (cover.acceptedBy === userId) return cover;
    if (status === 'filled') throw coverProblems.cover_taken();
    if (status === 'withdrawn') throw coverProblems.cover_withdrawn();
    if (session.trainerId === userId) throw coverProblems.cover_own_session();
    if (!canBeCovered(session, tx.now())) throw coverProblems.cover_too_late();

    // Giving the session another trainer is what fills its request.
    await changeSession(tx, session, { trainerId: userId }, [userId, session.trainerId]);
    const filled = await readCover(tx, id);
    await tellStaff(tx, userId, filled, [requestedBy, session.trainerId]);
    return filled;
  });
}

export function withdrawCover(ctx: Context, { id, session }: CoverRequest): Promise<CoverRequest> {
  return writeInHub(ctx, session.hubId, ['covers'], async (tx) => {
    const cover = await readCover(tx, id);
    if (cover.status === 'filled') throw coverProblems.cover_taken();
    const change = { status: 'withdrawn' } as const;
    await tx.db.updateTable('coverRequests').set(change).where('id', '=', id).execute();
    return { ...cover, ...change };
  });
}
