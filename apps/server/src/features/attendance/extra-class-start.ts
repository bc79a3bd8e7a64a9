import { isSameClass } from '@makerspace/domain/attendance/extra-classes';
import { judge } from '@makerspace/domain/attendance/judge';
import type { RejectReason } from '@makerspace/domain/attendance/marks';
import type { SessionItem } from '@makerspace/domain/attendance/schemas';

import type { DataContext } from '../../platform/context';
import { announceChange } from '../../platform/events/changes';
import { writeInHub } from '../../platform/write';
import { expectedAt } from '../sessions/rosters';
import { firstRuling, type Sender } from './senders';

async function courseOfSession({ db }: DataContext, id: string): Promise<string | undefined> {
  const aliased = db.selectFrom('sessionAliases').select('sessionId').where('id', '=', id);
  const session = await db
    .selectFrom('sessions')
    .select('courseId')
    .where('id', '=', (eb) => eb.fn.coalesce(aliased, eb.val(id)))
    .executeTakeFirst();
  return session?.courseId;
}

/**
 * Adds the class to the timetable or, if a colleague started the same one, makes the item's id
 * another name for that. Returns why it cannot, if so.
 */
export async function startExtraClass(
  tx: DataContext,
  sender: Sender,
  item: SessionItem,
): Promise<RejectReason | undefined> {
  const { db } = tx;
  const { actor, arrivals } = sender;
  const { sessionId: id, courseId } = item;
  const course = await db
    .selectFrom('courses')
    .select('hubId')
    .where('id', '=', courseId)
    .executeTakeFirst();
  const arrival = course && arrivals.get(course.hubId);
  if (!arrival) return 'unknown_course';
  const usedBy = await courseOfSession(tx, id);
  if (usedBy) return usedBy === courseId ? undefined : 'malformed';

  const times = { startsAt: Date.parse(item.startsAt), endsAt: Date.parse(item.endsAt) };
  const others = await db
    .selectFrom('sessions')
    .select(['id', 'startsAt', 'endsAt'])
    .where('courseId', '=', courseId)
    .where('extra', '!=', 'held')
    .orderBy('startsAt')
    .execute();
  const same = others.find((other) => isSameClass(other, times));
  if (same) {
    await db.insertInto('sessionAliases').values({ id, sessionId: same.id }).execute();
    return;
  }

  const session = { id, courseId, ...course, ...times, createdAt: tx.now(), movedAt: null };
  const stamp = Date.parse(item.clientMarkedAt);
  const candidate = { ...item, stamp, value: null, fill: false, offRoster: false, approved: false };
  const { heldReason } = firstRuling(sender, item) ?? judge(candidate, session, [], arrival);
  await writeInHub(tx, course.hubId, ['sessions'], () =>
    db
      .insertInto('sessions')
      .values({
        ...session,
        ...(heldReason
          ? { status: 'cancelled', extra: 'held' }
          : { status: 'scheduled', extra: 'new' }),
        trainerId: actor.userId,
        isSpecial: 0,
        updatedAt: tx.now(),
        version: 0,
      })
      .execute(),
  );
  announceChange(tx, ['sessions'], { studentIds: (await expectedAt(tx, [session])).get(id) });
}
