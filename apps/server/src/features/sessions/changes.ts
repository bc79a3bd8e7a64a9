import type {
  NewSession,
  Session,
  SessionChange,
  SessionSummary,
} from '@makerspace/domain/sessions/schemas';
import type { Told } from '@makerspace/domain/texts/schemas';
import { v4 as uuid } from 'uuid';

import type { Context } from '../../platform/context';
import type { SessionRow } from '../../platform/db/tables/timetable';
import { isRepeat } from '../../platform/repeats';
import { writeInHub } from '../../platform/write';
import { editSessions, type Order, withChildren } from './edits';
import { headlineOf } from './news';
import { insertSessions, readSession } from './queries';
import { type Act, askAbout } from './questions';
import { auditEdits, tellOfEdits } from './telling';

/** One act on any number of sessions, under their hub's lock. A repeat does nothing and notifies nobody. */
export async function changeSessions(tx: Context, act: Act, orders: Order[]): Promise<Told> {
  const edits = await editSessions(tx, orders);
  await askAbout(
    tx,
    act,
    edits.filter(headlineOf).map(({ after }) => after),
  );
  await auditEdits(tx, act, edits);
  return tellOfEdits(tx, act, edits);
}

export function changeSession(
  ctx: Context,
  { id, hubId }: Pick<SessionRow, 'id' | 'hubId'>,
  change: SessionChange,
  act: Act,
): Promise<Session & Told> {
  return writeInHub(ctx, hubId, ['sessions', 'rosters', 'covers'], async (tx) => {
    const told = await changeSessions(tx, act, [{ ...change, session: await readSession(tx, id) }]);
    return { ...(await readSession(tx, id)), ...told };
  });
}

/** Adds to a timetable that people already know, under its hub's lock, and tells them of what lies ahead. */
export async function addSessions(
  tx: Context,
  act: Act,
  hubId: string,
  sessions: NewSession[],
): Promise<SessionSummary[]> {
  const added = await insertSessions(tx, hubId, sessions);
  await askAbout(tx, act, added);
  const edits = await withChildren(tx, added);
  await auditEdits(tx, act, edits);
  await tellOfEdits(
    tx,
    act,
    edits.filter(({ after }) => Date.parse(after.startsAt) > tx.now()),
  );
  return added;
}

export function addSession(
  ctx: Context,
  act: Act,
  hubId: string,
  { id = uuid(), ...fields }: NewSession,
): Promise<Session> {
  return writeInHub(ctx, hubId, ['sessions'], async (tx) => {
    const earlier = await tx.db
      .selectFrom('sessions')
      .select(['id', 'courseId'])
      .where('id', '=', id)
      .executeTakeFirst();
    if (!isRepeat(earlier, { courseId: fields.courseId })) {
      await addSessions(tx, act, hubId, [{ ...fields, id }]);
    }
    return readSession(tx, id);
  });
}
