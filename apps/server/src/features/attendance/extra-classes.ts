import type { ExtraClass } from '@makerspace/domain/attendance/report-schemas';
import { tally } from '@makerspace/domain/attendance/tally';
import { MISSING_REGISTER_DAYS } from '@makerspace/domain/attendance/windows';
import type { Session } from '@makerspace/domain/sessions/schemas';
import { DAY_MS } from '@makerspace/domain/time';

import type { Context } from '../../platform/context';
import { anyOf, groupBy } from '../../platform/db/bulk';
import type { SessionRow } from '../../platform/db/tables/timetable';
import { announceChange } from '../../platform/events/changes';
import { problems } from '../../platform/http/problems';
import { writeInHub } from '../../platform/write';
import { listStaff } from '../hubs/queries';
import { listSessionSummaries, readSession } from '../sessions/queries';
import { rostersOf } from '../sessions/rosters';

/** Those that wait for a decision, and the recent ones whose decision may change. Latest first. */
export async function listExtraClasses(ctx: Context, hubId: string): Promise<ExtraClass[]> {
  const since = ctx.now() - MISSING_REGISTER_DAYS * DAY_MS;
  const sessions = await listSessionSummaries(ctx, (eb) =>
    eb.and([
      eb('sessions.hubId', '=', hubId),
      eb('sessions.status', '!=', 'cancelled'),
      eb('sessions.extra', 'is not', null),
      eb('sessions.extra', '=', 'new').or('sessions.startsAt', '>=', since),
    ]),
  );
  const sessionIds = sessions.map(({ id }) => id);
  const marks = await ctx.db
    .selectFrom('marks')
    .selectAll()
    .where('sessionId', 'in', anyOf(ctx.db, sessionIds))
    .execute();
  const marksOf = groupBy(marks, (mark) => mark.sessionId);
  const staff = await listStaff(ctx, hubId);
  return sessions.reverse().map((session) => ({
    session,
    trainerPhone: staff.find((member) => member.id === session.trainerId)?.phone ?? null,
    counts: tally(marksOf.get(session.id)?.map(({ mark }) => mark) ?? []).counts,
  }));
}

function changeExtraClass(
  ctx: Context,
  { id, hubId }: Pick<SessionRow, 'id' | 'hubId'>,
  change: Partial<Pick<SessionRow, 'extra' | 'status'>>,
): Promise<Session> {
  return writeInHub(ctx, hubId, ['sessions', 'registers'], async (tx) => {
    await tx.db
      .updateTable('sessions')
      .set({ ...change, updatedAt: tx.now() })
      .where('id', '=', id)
      .execute();
    const session = await readSession(tx, id);
    const studentIds = (await rostersOf(tx, [session])).get(id);
    announceChange(tx, ['sessions', 'registers'], { studentIds });
    return session;
  });
}

export function countExtraClass(
  ctx: Context,
  session: SessionRow,
  counted: boolean,
): Promise<Session> {
  if (session.extra === null || session.extra === 'held') throw problems.not_found();
  return changeExtraClass(ctx, session, { extra: counted ? 'counted' : 'uncounted' });
}

/** Accepting any item of a held class accepts that the class took place. */
export async function releaseHeldClasses(tx: Context, sessionIds: string[]): Promise<void> {
  const held = await tx.db
    .selectFrom('sessions')
    .select(['id', 'hubId'])
    .where('id', 'in', anyOf(tx.db, sessionIds))
    .where('extra', '=', 'held')
    .execute();
  for (const session of held)
    await changeExtraClass(tx, session, { extra: 'new', status: 'scheduled' });
}
