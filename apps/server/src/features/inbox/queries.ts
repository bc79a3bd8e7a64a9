import {
  type InboxPage,
  type Notification,
  notificationContentSchema,
  type Reading,
} from '@makerspace/domain/notifications/schemas';
import { wordingOf } from '@makerspace/domain/notifications/wording';
import type { Language } from '@makerspace/domain/people';
import { toIso } from '@makerspace/domain/time';

import type { Context } from '../../platform/context';
import { anyOf } from '../../platform/db/bulk';
import { readPage } from '../../platform/db/page';
import type { NotificationRow } from '../../platform/db/tables/people';
import { announceChange } from '../../platform/events/changes';
import { type Actor, childIds } from '../../policy';

export const PAGE_SIZE = 30;

function toNotification({ content, ...row }: NotificationRow, language: Language): Notification {
  const stored = notificationContentSchema.parse(JSON.parse(content));
  return {
    ...row,
    ...stored,
    ...wordingOf(stored, language),
    createdAt: toIso(row.createdAt),
    readAt: row.readAt === null ? null : toIso(row.readAt),
  };
}

/** Ids rise with time. A notification about a child is readable only while the guardianship lasts. */
export async function readInbox(
  { db }: Context,
  actor: Actor,
  before?: string,
): Promise<InboxPage> {
  const inbox = db
    .selectFrom('notifications')
    .where('userId', '=', actor.userId)
    // One expression, so that no planner starts from every notification that has no child.
    .where(
      (eb) => eb.fn.coalesce('studentId', eb.val('')),
      'in',
      anyOf(db, ['', ...childIds(actor)]),
    );
  const older = before ? inbox.where('id', '<', before) : inbox;
  const [{ items, next }, { unread }, { language }] = await Promise.all([
    readPage(older.selectAll().orderBy('id', 'desc'), PAGE_SIZE, ({ id }) => id),
    inbox
      .select((eb) => eb.fn.countAll<number>().as('unread'))
      .where('readAt', 'is', null)
      .executeTakeFirstOrThrow(),
    db
      .selectFrom('users')
      .select('language')
      .where('id', '=', actor.userId)
      .executeTakeFirstOrThrow(),
  ]);
  return { items: items.map((row) => toNotification(row, language)), unread, next };
}

export async function markRead(ctx: Context, userId: string, reading: Reading): Promise<void> {
  await ctx.db
    .updateTable('notifications')
    .set({ readAt: ctx.now() })
    .where('userId', '=', userId)
    .where('readAt', 'is', null)
    .where((eb) => ('id' in reading ? eb('id', '=', reading.id) : eb('id', '<=', reading.upTo)))
    .execute();
  announceChange(ctx, ['inbox'], { userIds: [userId] });
}
