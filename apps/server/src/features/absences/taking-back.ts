import type { Context } from '../../platform/context';
import { anyOf, groupBy } from '../../platform/db/bulk';
import type { ToldAbsenceRow } from '../../platform/db/tables/family';
import { announceChange } from '../../platform/events/changes';
import { guardianIdsOf, type Notices } from '../../platform/notify';
import { absenceNotices } from './news';

async function forget({ db }: Context, absences: ToldAbsenceRow[]): Promise<void> {
  for (const [sessionId, own] of groupBy(absences, (it) => it.sessionId)) {
    const studentIds = own.map((it) => it.studentId);
    await db
      .deleteFrom('toldAbsences')
      .where('sessionId', '=', sessionId)
      .where('studentId', 'in', anyOf(db, studentIds))
      .execute();
  }
}

/** Cuts these guardians' notices of one run down to what is still true. Returns who had it by text. */
async function reword(tx: Context, refId: string, userIds: string[]): Promise<string[]> {
  const { db } = tx;
  const notifications = await db
    .selectFrom('notifications')
    .leftJoin('texts', 'texts.notificationId', 'notifications.id')
    .select(['notifications.id', 'userId', 'countedAt'])
    .where('userId', 'in', anyOf(db, userIds))
    .where('refId', '=', refId)
    .execute();
  const children = db
    .selectFrom('guardianships')
    .select('studentId')
    .where('userId', 'in', anyOf(db, userIds));
  const standing = await db
    .selectFrom('toldAbsences')
    .selectAll()
    .where('studentId', 'in', children)
    .where('refId', '=', refId)
    .execute();

  const notices = await absenceNotices(tx, standing);
  const goneIds = [];
  for (const { id, userId } of notifications) {
    const notice = notices.get(userId);
    if (notice) {
      const { kind, values, studentId } = notice;
      const change = { studentId, content: JSON.stringify({ kind, values }) };
      await db.updateTable('notifications').set(change).where('id', '=', id).execute();
    } else goneIds.push(id);
  }
  await db.deleteFrom('notifications').where('id', 'in', anyOf(db, goneIds)).execute();
  announceChange(tx, ['inbox'], { userIds });
  return notifications.filter((it) => it.countedAt !== null).map((it) => it.userId);
}

/** Takes absences out of the inboxes. Returns a correction for each guardian whom a text had told. */
export async function takeBack(tx: Context, absences: ToldAbsenceRow[]): Promise<Notices> {
  await forget(tx, absences);
  const texted = new Set<string>();
  for (const [refId, own] of groupBy(absences, (it) => it.refId)) {
    const userIds = await guardianIdsOf(tx, new Set(own.map((it) => it.studentId)));
    for (const userId of await reword(tx, refId, userIds)) texted.add(userId);
  }
  const corrections = await absenceNotices(tx, texted.size > 0 ? absences : [], true);
  return new Map([...corrections].filter(([userId]) => texted.has(userId)));
}
