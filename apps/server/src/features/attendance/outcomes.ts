import type { ItemOutcome, OutcomesReply } from '@makerspace/domain/attendance/outcome-schemas';
import { DAY_MS, toIso } from '@makerspace/domain/time';

import type { Context } from '../../platform/context';
import type { HubRow } from '../../platform/db/tables/people';
import { fromCursor, toCursor } from '../../platform/epoch';
import type { Actor } from '../../policy';
import { badgesOf } from '../students/queries';
import { contentOf } from './history';
import { deviceKey } from './registers';

/** A page ends with a whole transaction, so it can hold more. */
const PAGE_SIZE = 200;

/** How far back a device with no cursor is told of items that no longer wait. */
const RECENT_MS = 90 * DAY_MS;

/**
 * What has become of the actor's items since the hub's version was `after`. Versions rise in commit
 * order, and `hub` was read first, so nothing is missed. A cursor from before a restore starts over.
 */
export async function listOutcomes(
  ctx: Context,
  actor: Actor,
  hub: HubRow,
  after?: string,
): Promise<OutcomesReply> {
  const since = fromCursor(ctx, after);
  const isFirst = since === undefined || since > hub.version;
  const own = ctx.db
    .selectFrom('attendanceHistory as item')
    .innerJoin('sessions', 'sessions.id', 'item.sessionId')
    .where('item.markedBy', '=', actor.userId)
    .where('item.outcomeVersion', '>', isFirst ? -1 : since)
    .where('sessions.hubId', '=', hub.id)
    .$if(isFirst, (query) =>
      query.where((eb) =>
        eb.or([
          eb('item.syncedAt', '>=', ctx.now() - RECENT_MS),
          eb('item.heldReason', 'is not', null).and('item.decision', 'is', null),
        ]),
      ),
    )
    .orderBy('item.outcomeVersion');
  const last = await own
    .select('item.outcomeVersion')
    .limit(1)
    .offset(PAGE_SIZE)
    .executeTakeFirst();
  const upTo = Math.min(last?.outcomeVersion ?? Infinity, hub.version);
  const rows = await own
    .where('item.outcomeVersion', '<=', upTo)
    .innerJoin('courses', 'courses.id', 'sessions.courseId')
    .leftJoin('attendanceHistory as winner', (join) =>
      join
        .onRef('winner.sessionId', '=', 'item.sessionId')
        .on('winner.stands', '=', 1)
        .onRef('winner.subject', '=', 'item.subject'),
    )
    .selectAll('item')
    .select(['courseId', 'courses.title as courseTitle', 'startsAt', 'endsAt'])
    .select(['winner.value as current', 'winner.markedBy as wonBy'])
    .orderBy('item.stamp')
    .execute();
  const students = await badgesOf(
    ctx,
    rows.map((row) => row.subject),
  );

  const device = deviceKey(ctx, actor);
  function statusOf(row: (typeof rows)[number]): ItemOutcome['status'] {
    // Losing to one's own word from elsewhere is news only to the device that lost.
    if (row.lost && (row.wonBy !== actor.userId || row.device === device)) return 'lost';
    if (row.decision === 'accepted' || row.decision === 'declined') return row.decision;
    return row.heldReason && !row.decision ? 'held' : 'closed';
  }

  const items = rows.map((row): ItemOutcome => {
    const { id, sessionId, courseId, courseTitle } = row;
    const times = { startsAt: toIso(row.startsAt), endsAt: toIso(row.endsAt) };
    const content = row.act === 'session' ? { kind: row.act, courseId, ...times } : contentOf(row);
    return {
      item: {
        id,
        sessionId,
        clientMarkedAt: toIso(row.stamp),
        ...content,
        ...(row.fill && { fill: true }),
      },
      status: statusOf(row),
      reason: row.heldReason,
      current: row.current,
      session: { id: sessionId, courseTitle, ...times },
      student: students.get(row.subject) ?? null,
    };
  });
  const cursor = toCursor(ctx, upTo);
  return { items, cursor, next: upTo < hub.version ? cursor : undefined };
}
