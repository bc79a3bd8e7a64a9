import { closureOn } from '@makerspace/domain/closures/rules';
import type { Session, SessionChange, SessionSummary } from '@makerspace/domain/sessions/schemas';
import { laterInSlot, slotOf } from '@makerspace/domain/sessions/slots';
import type { Told } from '@makerspace/domain/texts/schemas';
import { dayOf, toIso } from '@makerspace/domain/time';

import type { Context } from '../../platform/context';
import type { ClosureRow, SessionRow } from '../../platform/db/tables/timetable';
import { writeInHub } from '../../platform/write';
import { changeSessions } from '../sessions/changes';
import type { Order } from '../sessions/edits';
import { closuresOf, readSession, sessionsOf } from '../sessions/queries';
import type { Act } from '../sessions/questions';
import { changeCourse, readCourse } from './queries';

/** Each session follows the first by whole weeks. Closures stay with their days, not their sessions. */
function follow(
  session: SessionSummary,
  first: SessionSummary,
  { status, trainerId, startsAt, endsAt }: SessionChange,
  closures: ClosureRow[],
): Order {
  const gap = slotOf(session) - slotOf(first);
  const times = (startsAt || endsAt) && {
    plannedAt: null,
    startsAt: toIso(Date.parse(startsAt ?? first.startsAt) + gap),
    endsAt: toIso(Date.parse(endsAt ?? first.endsAt) + gap),
  };
  const order: Order = { session, trainerId, ...times };
  if (status === 'cancelled') return { ...order, status, closureId: null };

  const isOff = session.status === 'cancelled';
  const isPlacedAnew = isOff ? status || (times && session.closureReason) : times;
  if (!isPlacedAnew) return order;
  const closureId = closureOn(closures, dayOf(order.startsAt ?? session.startsAt))?.id;
  if (closureId) return { ...order, status: 'cancelled', closureId };
  return isOff ? { ...order, status: status ?? 'changed' } : order;
}

/** A session before the course's first day would have nobody on its register. */
async function stretchCourse(
  tx: Context,
  act: Act,
  courseId: string,
  orders: Order[],
): Promise<void> {
  const course = await readCourse(tx, courseId);
  const moved = orders.flatMap(({ session, startsAt, status = session.status, closureId }) => {
    const mayBeHeld = status !== 'cancelled' || closureId;
    return startsAt && !session.isSpecial && mayBeHeld ? dayOf(startsAt) : [];
  });
  const days = [course.startDate, course.endDate, ...moved].sort();
  await changeCourse(tx, act, course, { startDate: days[0], endDate: days.at(-1) });
}

/** Changes a session and the later ones in its weekly slot, as one act. */
export function changeSeries(
  ctx: Context,
  act: Act,
  { id, hubId, courseId }: SessionRow,
  change: SessionChange,
): Promise<Session & Told> {
  return writeInHub(ctx, hubId, ['sessions', 'rosters', 'covers'], async (tx) => {
    const first = await readSession(tx, id);
    const closures = await closuresOf(tx, hubId);
    const later = laterInSlot(first, await sessionsOf(tx, courseId));
    const orderFor = (session: SessionSummary): Order => follow(session, first, change, closures);
    const orders = [{ ...change, ...orderFor(first) }, ...later.map(orderFor)];
    await stretchCourse(tx, act, courseId, orders);
    const told = await changeSessions(tx, act, orders);
    return { ...(await readSession(tx, id)), ...told };
  });
}
