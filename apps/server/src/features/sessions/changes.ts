import type { NewSession, Session, SessionChange } from '@makerspace/domain/sessions/schemas';
import { dayOf } from '@makerspace/domain/time';

import type { Context } from '../../platform/context';
import type { SessionRow } from '../../platform/db/tables/timetable';
import { announceChange } from '../../platform/events/changes';
import { writeInHub } from '../../platform/write';
import { type Change, notifyOfSessionChange, studentsConcerned } from './news';
import { checkTimes, checkTrainer, createSession, readSession } from './queries';

type Plan = Pick<SessionRow, 'status' | 'startsAt' | 'endsAt' | 'trainerId'>;

function isMoved(old: Plan, next: Plan): boolean {
  return old.startsAt !== next.startsAt || old.endsAt !== next.endsAt;
}

function applyTo(old: Plan, { status, startsAt, endsAt, trainerId }: SessionChange): Plan {
  const next = {
    status: old.status,
    startsAt: startsAt ? Date.parse(startsAt) : old.startsAt,
    endsAt: endsAt ? Date.parse(endsAt) : old.endsAt,
    trainerId: trainerId ?? old.trainerId,
  };
  const differs = isMoved(old, next) || old.trainerId !== next.trainerId;
  const implied = differs && old.status !== 'cancelled' ? 'changed' : old.status;
  return { ...next, status: status ?? implied };
}

/** The news that matters most, if there is any. Nobody needs the details of a cancelled session. */
function headlineOf(old: Plan, next: Plan): Change | undefined {
  if (next.status === 'cancelled') return old.status === 'cancelled' ? undefined : 'cancelled';
  if (old.status === 'cancelled') return 'reinstated';
  if (isMoved(old, next)) return 'moved';
  return old.trainerId === next.trainerId ? undefined : 'reassigned';
}

/** An open cover request ends when its session is cancelled or gets another trainer. */
async function settleCover(tx: Context, sessionId: string, old: Plan, next: Plan): Promise<void> {
  const cancelled = next.status === 'cancelled';
  if (!cancelled && old.trainerId === next.trainerId) return;
  await tx.db
    .updateTable('coverRequests')
    .set(cancelled ? { status: 'withdrawn' } : { status: 'filled', acceptedBy: next.trainerId })
    .where('sessionId', '=', sessionId)
    .where('status', '=', 'open')
    .execute();
}

/** Repeating a change does nothing and notifies nobody. Trainers in `except` are not notified. */
export function changeSession(
  ctx: Context,
  { id, hubId }: Pick<SessionRow, 'id' | 'hubId'>,
  fields: SessionChange,
  except: string[],
): Promise<Session> {
  return writeInHub(ctx, hubId, ['sessions', 'covers'], async (tx) => {
    const before = await readSession(tx, id);
    const old = await tx.db
      .selectFrom('sessions')
      .select(['status', 'startsAt', 'endsAt', 'trainerId'])
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    const next = applyTo(old, fields);
    const reassigned = next.trainerId !== old.trainerId;
    if (!reassigned && !isMoved(old, next) && next.status === old.status) return before;
    checkTimes(next);
    if (reassigned) await checkTrainer(tx, hubId, next.trainerId);

    await tx.db
      .updateTable('sessions')
      .set({ ...next, updatedAt: tx.now() })
      .$if(dayOf(old.startsAt) !== dayOf(next.startsAt), (row) => row.set({ movedAt: tx.now() }))
      .where('id', '=', id)
      .execute();
    await settleCover(tx, id, old, next);
    const after = await readSession(tx, id);
    announceChange(tx, ['sessions'], {
      studentIds: await studentsConcerned(tx, { before, after }),
    });
    const change = headlineOf(old, next);
    if (change) await notifyOfSessionChange(tx, { change, before, after, except });
    return after;
  });
}

/** Adds one session to a timetable that people already know, and tells them if it lies ahead. */
export function addSession(
  ctx: Context,
  actorId: string,
  hubId: string,
  fields: NewSession,
): Promise<Session> {
  return writeInHub(ctx, hubId, ['sessions'], async (tx) => {
    const session = await createSession(tx, hubId, fields);
    if (Date.parse(session.startsAt) > tx.now()) {
      await notifyOfSessionChange(tx, {
        change: 'added',
        before: session,
        after: session,
        except: [actorId],
      });
    }
    return session;
  });
}
