import type { NotificationContent } from '@makerspace/domain/notifications/kinds';
import type { SessionSummary } from '@makerspace/domain/sessions/schemas';

import type { Context } from '../../platform/context';
import { anyOf, groupBy } from '../../platform/db/bulk';
import { notify } from '../../platform/notify';
import { listStaff } from '../hubs/queries';
import { rostersOf } from './rosters';

export type Change = Extract<NotificationContent, { kind: 'session_change' }>['values']['change'];

interface News {
  change: Change;
  before: SessionSummary;
  after: SessionSummary;
  /** Trainers who made the change, or hear of it another way. */
  except: string[];
}

/** Children on the roster of the old day or the new, and those with an invitation to answer. */
export async function studentsConcerned(
  tx: Context,
  { before, after }: Pick<News, 'before' | 'after'>,
): Promise<string[]> {
  const invited = await tx.db
    .selectFrom('invitations')
    .select('studentId')
    .where('sessionId', '=', after.id)
    .where('status', '=', 'pending')
    .execute();
  const studentIds = invited.map((invitation) => invitation.studentId);
  for (const session of [before, after]) {
    const rosters = await rostersOf(tx, [session]);
    studentIds.push(...(rosters.get(session.id) ?? []));
  }
  return studentIds;
}

/** Tells each child's guardians, and the session's trainers, old and new. */
export async function notifyOfSessionChange(tx: Context, news: News): Promise<void> {
  const { change, before, after, except } = news;
  const { id: refId, courseTitle, startsAt, endsAt } = after;
  const about = { kind: 'session_change', refId } as const;
  const values = { change, courseTitle, startsAt, endsAt };

  for (const { id } of await listStaff(tx, after.hubId)) {
    const yours = id === after.trainerId;
    if (except.includes(id) || !(yours || id === before.trainerId)) continue;
    const handedOver = before.trainerId !== after.trainerId && change !== 'cancelled';
    const own = { ...values, yours, change: handedOver ? 'reassigned' : change } as const;
    await notify(tx, [id], { ...about, values: own });
  }

  const links = await tx.db
    .selectFrom('guardianships')
    .innerJoin('students', 'students.id', 'guardianships.studentId')
    .select(['studentId', 'userId', 'publicCode'])
    .where('studentId', 'in', anyOf(tx.db, await studentsConcerned(tx, news)))
    .execute();
  for (const [studentId, family] of groupBy(links, (link) => link.studentId)) {
    await notify(
      tx,
      family.map((link) => link.userId),
      { ...about, studentId, values: { ...values, publicCode: family[0]?.publicCode } },
    );
  }
}
