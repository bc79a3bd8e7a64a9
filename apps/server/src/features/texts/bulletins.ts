import type { NotificationContent } from '@makerspace/domain/notifications/kinds';
import type { Bulletin, BulletinReport } from '@makerspace/domain/texts/schemas';
import { DAY_MS, toIso } from '@makerspace/domain/time';

import { audit } from '../../platform/audit';
import type { Context } from '../../platform/context';
import { anyOf } from '../../platform/db/bulk';
import type { BulletinRow } from '../../platform/db/tables/texts';
import { announceChange } from '../../platform/events/changes';
import { type Notices, notifyEach } from '../../platform/notify';
import { writeInHub } from '../../platform/write';
import { found } from '../../policy';
import { textProblems } from './problems';
import { parseContent, queueTexts, textsCountedToday } from './sending';

const KEPT_MS = 30 * DAY_MS;

type Standing = keyof BulletinReport['guardians'];

/** Everything that one act has to say. */
export interface News {
  /** As it would be told to all families at once. */
  general: NotificationContent;
  families: Notices;
  /** Someone who is both gets this one. */
  staff: Notices;
}

/** Notifies everyone once, and keeps the families' part so that a coordinator can text or share it. */
export async function publishBulletin(
  tx: Context,
  bulletin: Pick<BulletinRow, 'id' | 'hubId' | 'expiresAt'>,
  { general, families, staff }: News,
): Promise<void> {
  await tx.db
    .insertInto('bulletins')
    .values({ ...bulletin, content: JSON.stringify(general), createdAt: tx.now() })
    .execute();
  const guardians: Notices = new Map();
  for (const [userId, notice] of families) {
    guardians.set(userId, { ...(staff.get(userId) ?? notice), bulletinId: bulletin.id });
  }
  await notifyEach(tx, staff, guardians);
  announceChange(tx, ['texts'], { hubId: bulletin.hubId });
}

export function toBulletin(row: Pick<BulletinRow, 'id' | 'content' | 'createdAt'>): Bulletin {
  return { id: row.id, content: parseContent(row.content), createdAt: toIso(row.createdAt) };
}

export async function readBulletin(
  { db }: Context,
  id: string,
): Promise<BulletinRow & { hubName: string }> {
  const row = await db
    .selectFrom('bulletins')
    .innerJoin('hubs', 'hubs.id', 'bulletins.hubId')
    .selectAll('bulletins')
    .select('name as hubName')
    .where('bulletins.id', '=', id)
    .executeTakeFirst();
  return found(row);
}

async function noticesOf(
  { db }: Context,
  bulletinId: string,
): Promise<{ id: string; standing: Standing }[]> {
  const rows = await db
    .selectFrom('notifications')
    .leftJoin('texts', 'texts.notificationId', 'notifications.id')
    .leftJoin('textRefusals', 'textRefusals.userId', 'notifications.userId')
    .select(['notifications.id', 'status', 'textRefusals.userId as refusedBy'])
    .where('bulletinId', '=', bulletinId)
    .execute();
  return rows.map(({ id, status, refusedBy }) => ({
    id,
    standing: refusedBy && status !== 'sent' ? 'optedOut' : (status ?? 'untexted'),
  }));
}

export async function reportOn(ctx: Context, id: string): Promise<BulletinReport> {
  const row = await readBulletin(ctx, id);
  const guardians = { untexted: 0, optedOut: 0, queued: 0, sent: 0, failed: 0 };
  for (const { standing } of await noticesOf(ctx, id)) guardians[standing]++;
  return {
    ...toBulletin(row),
    hubName: row.hubName,
    isCurrent: ctx.now() < row.expiresAt,
    hasGateway: Boolean(ctx.config.SMS_URL),
    leftToday: Math.max(0, ctx.config.SMS_DAILY_CAP - (await textsCountedToday(ctx, row.hubId))),
    guardians,
  };
}

/** Texts whoever has no text sent or on its way, so repeating it tries only the failures again. */
export function textBulletin(
  ctx: Context,
  actorId: string,
  { id, hubId }: BulletinRow,
): Promise<BulletinReport> {
  return writeInHub(ctx, hubId, ['texts'], async (tx) => {
    if ((await readBulletin(tx, id)).expiresAt <= tx.now()) throw textProblems.bulletin_outdated();
    const due = (await noticesOf(tx, id))
      .filter(({ standing }) => standing === 'untexted' || standing === 'failed')
      .map((notice) => notice.id);
    if (due.length > 0 && tx.config.SMS_URL) {
      await tx.db.deleteFrom('texts').where('notificationId', 'in', anyOf(tx.db, due)).execute();
      await queueTexts(tx, hubId, due);
      await audit(tx, { action: 'texts_ordered', actorId, hubId, details: { total: due.length } });
    }
    return reportOn(tx, id);
  });
}

export async function purgeOldTexts({ db, now }: Context): Promise<void> {
  await db
    .deleteFrom('bulletins')
    .where('expiresAt', '<', now() - KEPT_MS)
    .execute();
  const ofBulletins = db
    .selectFrom('notifications')
    .select('id')
    .where('bulletinId', 'is not', null);
  await db
    .deleteFrom('texts')
    .where('queuedAt', '<', now() - KEPT_MS)
    .where((eb) => eb('notificationId', 'is', null).or('notificationId', 'not in', ofBulletins))
    .execute();
}
