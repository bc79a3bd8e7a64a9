import type { SessionChange, SessionSummary } from '@makerspace/domain/sessions/schemas';
import { dayOf } from '@makerspace/domain/time';

import type { Context } from '../../platform/context';
import { anyOf } from '../../platform/db/bulk';
import type { SessionRow } from '../../platform/db/tables/timetable';
import { announceChange } from '../../platform/events/changes';
import { found } from '../../policy';
import { sessionProblems } from './problems';
import { checkTimes, checkTrainer, checkWords, sessionsWithIds } from './queries';
import { rostersOf } from './rosters';

/** What became of one session. */
export interface Edit {
  /** Missing if the session is new. */
  before?: SessionSummary;
  after: SessionSummary;
  /** Children who were or now are expected, and those with an invitation to answer. */
  studentIds: Set<string>;
  /** Those of them whose invitation is open. */
  unanswered: Set<string>;
}

export interface Order extends SessionChange, Partial<Pick<SessionRow, 'closureId' | 'plannedAt'>> {
  session: SessionSummary;
}

type Times = Pick<SessionRow | SessionSummary, 'startsAt' | 'endsAt'>;

export function isMoved(before: Times, after: Times): boolean {
  return before.startsAt !== after.startsAt || before.endsAt !== after.endsAt;
}

/** Only a new time makes a session `changed`, since that is what a family must notice. */
function rowAfter(old: SessionRow, order: Order): SessionRow {
  const times = {
    startsAt: order.startsAt ? Date.parse(order.startsAt) : old.startsAt,
    endsAt: order.endsAt ? Date.parse(order.endsAt) : old.endsAt,
  };
  const implied = isMoved(old, times) && old.status !== 'cancelled' ? 'changed' : old.status;
  const staysClosed = !order.status && dayOf(old.startsAt) === dayOf(times.startsAt);
  const {
    status = implied,
    closureId = staysClosed ? old.closureId : null,
    plannedAt = old.plannedAt ?? old.startsAt,
  } = order;
  return {
    ...old,
    ...times,
    status,
    // Reinstating a held class accepts that it took place.
    extra: old.extra === 'held' && status !== 'cancelled' ? 'new' : old.extra,
    trainerId: order.trainerId ?? old.trainerId,
    specialTitle: (order.title ?? old.specialTitle) || null,
    specialWords: (order.description ?? old.specialWords) || null,
    plannedAt: plannedAt === times.startsAt ? null : plannedAt,
    closureId: status === 'cancelled' ? closureId : null,
  };
}

/** An answer was given for one day, so on another the invitation is open again. */
async function moveToAnotherDay(tx: Context, { id, startsAt }: SessionRow): Promise<void> {
  if (dayOf(startsAt) > dayOf(tx.now())) {
    const mark = await tx.db
      .selectFrom('marks')
      .select('mark')
      .where('sessionId', '=', id)
      .executeTakeFirst();
    if (mark) throw sessionProblems.marked_session_moved();
  }
  await tx.db.updateTable('sessions').set({ movedAt: tx.now() }).where('id', '=', id).execute();
  if (startsAt <= tx.now()) return;
  await tx.db
    .updateTable('invitations')
    .set({ status: 'pending', respondedBy: null, respondedAt: null })
    .where('sessionId', '=', id)
    .execute();
}

/** Resolves with whether anything changed. */
async function carryOut(tx: Context, order: Order): Promise<boolean> {
  const { id, isSpecial } = order.session;
  const old = await tx.db
    .selectFrom('sessions')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const next = rowAfter(old, order);
  const changes = Object.entries(next).filter(
    ([column, value]) => value !== old[column as keyof SessionRow],
  );
  if (changes.length === 0) return false;

  checkWords({ ...order, isSpecial });
  if (isMoved(old, next)) checkTimes(next);
  // A session that was over has kept its trainer, even one who has left since.
  const isAheadAgain = old.endsAt <= tx.now() && tx.now() < next.endsAt;
  if (isAheadAgain || next.trainerId !== old.trainerId)
    await checkTrainer(tx, old.hubId, next.trainerId);
  if (dayOf(old.startsAt) !== dayOf(next.startsAt)) await moveToAnotherDay(tx, next);
  await tx.db
    .updateTable('sessions')
    .set({ ...Object.fromEntries(changes), updatedAt: tx.now() })
    .where('id', '=', id)
    .execute();
  return true;
}

/** Sessions as they stand, with their children. Every family that can see one reads it afresh. */
export async function withChildren(tx: Context, sessions: SessionSummary[]): Promise<Edit[]> {
  const ids = anyOf(
    tx.db,
    sessions.map(({ id }) => id),
  );
  const rosters = await rostersOf(tx, sessions);
  const invited = await tx.db
    .selectFrom('invitations')
    .selectAll()
    .where('sessionId', 'in', ids)
    .execute();
  const viewers = invited.map(({ studentId }) => studentId);
  for (const roster of rosters.values()) viewers.push(...roster);
  announceChange(tx, ['sessions'], { studentIds: new Set(viewers) });

  return sessions.map((after) => {
    const open = invited.filter((it) => it.sessionId === after.id && it.status === 'pending');
    const unanswered = new Set(open.map(({ studentId }) => studentId));
    return {
      after,
      unanswered,
      studentIds: new Set([...(rosters.get(after.id) ?? []), ...unanswered]),
    };
  });
}

/** Call it under the hub's lock. Returns the sessions that changed, earliest first, and notifies nobody. */
export async function editSessions(tx: Context, orders: Order[]): Promise<Edit[]> {
  const sessions = new Map(orders.map(({ session }) => [session.id, session]));
  const rosters = await rostersOf(tx, [...sessions.values()]);
  const changedIds = [];
  for (const order of orders) if (await carryOut(tx, order)) changedIds.push(order.session.id);

  const edits = await withChildren(tx, await sessionsWithIds(tx, changedIds));
  return edits.map((edit) => ({
    ...edit,
    before: found(sessions.get(edit.after.id)),
    studentIds: new Set([...edit.studentIds, ...(rosters.get(edit.after.id) ?? [])]),
  }));
}
