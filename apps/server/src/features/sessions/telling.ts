import { sessionName } from '@makerspace/domain/sessions/name';
import type { Told } from '@makerspace/domain/texts/schemas';
import { dayOf } from '@makerspace/domain/time';
import { v7 as uuid } from 'uuid';

import { audit } from '../../platform/audit';
import type { Context } from '../../platform/context';
import { anyOf } from '../../platform/db/bulk';
import {
  familyNotices,
  type NewNotification,
  type Notices,
  notifyEach,
} from '../../platform/notify';
import { listStaff } from '../hubs/queries';
import { publishBulletin } from '../texts/bulletins';
import { settleCovers } from './cover-news';
import type { Edit } from './edits';
import { type Compose, headlineOf, type Reader, sessionNews } from './news';
import type { Act } from './questions';

/** These sessions' latest news is now `bulletinId`. An earlier bulletin left with none is stale. */
async function supersede(tx: Context, edits: Edit[], bulletinId: string | null): Promise<void> {
  const ids = anyOf(
    tx.db,
    edits.map(({ after }) => after.id),
  );
  const bulletinIds = tx.db.selectFrom('sessions').select('lastBulletinId');
  await tx.db
    .updateTable('bulletins')
    .set({ expiresAt: tx.now() })
    .where('id', 'in', bulletinIds.where('sessions.id', 'in', ids))
    .where((eb) =>
      eb.not(
        eb.exists(
          eb
            .selectFrom('sessions')
            .select('sessions.id')
            .whereRef('sessions.hubId', '=', 'bulletins.hubId')
            .whereRef('lastBulletinId', '=', 'bulletins.id')
            .where('sessions.id', 'not in', ids),
        ),
      ),
    )
    .execute();
  await tx.db
    .updateTable('sessions')
    .set({ lastBulletinId: bulletinId })
    .where('id', 'in', ids)
    .execute();
}

const endOf = ({ after, before = after }: Edit): number =>
  Math.max(Date.parse(before.endsAt), Date.parse(after.endsAt));

/** Gives each guardian and trainer whom an act concerns one notification, however much it changed. */
export async function tellOfEdits(
  tx: Context,
  { actorId, toldApart }: Act,
  allEdits: Edit[],
  compose: Compose = sessionNews,
): Promise<Told> {
  const edits = allEdits.filter(headlineOf);
  const [first, ...rest] = edits;
  if (!first) return {};
  const { hubId } = first.after;
  const noticeOf = ([own = first, ...more]: Edit[], reader: Reader): NewNotification => ({
    ...compose([own, ...more], reader),
    refId: own.after.id,
  });

  const covers = await settleCovers(tx, actorId, edits);
  const staff: Notices = new Map();
  for (const { id: trainerId } of await listStaff(tx, hubId)) {
    const own = edits.filter(({ before, after }) =>
      [before?.trainerId, after.trainerId].includes(trainerId),
    );
    const isOnlyCovered =
      covers.has(trainerId) && own.length === 1 && own[0]?.after.trainerId !== trainerId;
    if (own.length === 0 || trainerId === actorId || isOnlyCovered) continue;
    staff.set(trainerId, noticeOf(own, { trainerId }));
  }

  const shown = edits.filter(({ after }) => after.extra !== 'held');
  const studentIds = new Set(shown.flatMap((edit) => [...edit.studentIds]));
  const children = Array.from(studentIds, (studentId) => ({ studentId }));
  const families = await familyNotices(tx, children, (own, publicCode) => {
    const reader = { publicCode, studentIds: own.map(({ studentId }) => studentId) };
    return noticeOf(
      shown.filter((edit) => reader.studentIds.some((id) => edit.studentIds.has(id))),
      reader,
    );
  });
  for (const [userId, notice] of covers) {
    if (!staff.has(userId) && !families.has(userId)) staff.set(userId, notice);
  }
  if (toldApart) for (const notices of [families, staff]) notices.delete(toldApart);

  // A text is worth its price for a change to when children should come.
  const urgent = edits.filter((edit) => edit.before && headlineOf(edit) !== 'reassigned');
  const expiresAt = Math.max(0, ...urgent.map(endOf));
  const bulletinId = families.size > 0 && expiresAt > tx.now() ? uuid() : undefined;
  if (urgent.length > 0) await supersede(tx, urgent, bulletinId ?? null);
  if (bulletinId) {
    const general = compose([first, ...rest], {});
    await publishBulletin(tx, { id: bulletinId, hubId, expiresAt }, { general, families, staff });
  } else await notifyEach(tx, families, staff);
  return { bulletinId };
}

/** One entry for each kind of change that an act made. */
export async function auditEdits(tx: Context, { actorId }: Act, edits: Edit[]): Promise<void> {
  for (const change of new Set(edits.map(headlineOf))) {
    const alike = edits.filter((edit) => headlineOf(edit) === change);
    if (!change || !alike[0]) continue;
    const { after } = alike[0];
    await audit(tx, {
      action: `sessions_${change}`,
      actorId,
      hubId: after.hubId,
      subjectId: after.id,
      details: { course: sessionName(after), from: dayOf(after.startsAt), total: alike.length },
    });
  }
}
