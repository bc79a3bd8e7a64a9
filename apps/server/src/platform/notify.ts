import type { NotificationContent } from '@makerspace/domain/notifications/schemas';
import { v7 as uuid } from 'uuid';

import type { Context } from './context';
import { anyOf, insertAll } from './db/bulk';
import { topics } from './events/bus';

export type NewNotification = NotificationContent & {
  /** The record that a tap leads to. */
  refId: string;
  /** The child that it is about, so that erasing the child erases it. */
  studentId?: string;
};

/** Puts one notification in each user's inbox, and tells their open apps. */
export async function notify(
  tx: Context,
  userIds: Iterable<string>,
  { refId, studentId, ...content }: NewNotification,
): Promise<void> {
  const audience = [...new Set(userIds)];
  const common = { refId, studentId, content: JSON.stringify(content), createdAt: tx.now() };
  const rows = audience.map((userId) => ({ ...common, id: uuid(), userId }));
  await insertAll(tx.db, 'notifications', rows);
  tx.publish(audience.map(topics.user), { type: 'notification' });
}

export async function guardianIdsOf(
  { db }: Context,
  studentIds: Iterable<string>,
): Promise<string[]> {
  const rows = await db
    .selectFrom('guardianships')
    .select('userId')
    .distinct()
    .where('studentId', 'in', anyOf(db, studentIds))
    .execute();
  return rows.map((row) => row.userId);
}

/** Call it after changing users' roles, children or tokens: their sockets check access again. */
export function announceAccessChange(tx: Context, userIds: string[]): void {
  tx.publish(userIds.map(topics.user), { type: 'access_changed' });
}
