import type { NotificationContent } from '@makerspace/domain/notifications/kinds';
import { v7 as uuid } from 'uuid';

import type { Context, DataContext } from './context';
import { anyOf, groupBy, insertAll } from './db/bulk';
import { topics } from './events/bus';

export type NewNotification = NotificationContent & {
  /** The record that a tap leads to. */
  refId: string;
  /** The child that it is about, so that erasing the child erases it. */
  studentId?: string;
  bulletinId?: string;
};

/** What one act tells people, by user id, so that nobody can get two notifications from it. */
export type Notices = Map<string, NewNotification>;

/** Puts each notice in its reader's inbox, and tells their open apps. Of two for a user, the last wins. Returns their ids. */
export async function notifyEach(tx: DataContext, ...groups: Notices[]): Promise<string[]> {
  const notices = new Map(groups.flatMap((group) => [...group]));
  const rows = Array.from(notices, ([userId, { refId, studentId, bulletinId, ...content }]) => ({
    id: uuid(),
    userId,
    refId,
    studentId,
    bulletinId,
    content: JSON.stringify(content),
    createdAt: tx.now(),
  }));
  if (rows.length === 0) return [];
  await insertAll(tx.db, 'notifications', rows);
  tx.publish(Array.from(notices.keys(), topics.user), { type: 'notification' });
  return rows.map(({ id }) => id);
}

export function sameNotice(userIds: Iterable<string>, notice: NewNotification): Notices {
  return new Map(Array.from(userIds, (userId) => [userId, notice]));
}

export async function notify(
  tx: DataContext,
  userIds: Iterable<string>,
  notice: NewNotification,
): Promise<void> {
  await notifyEach(tx, sameNotice(userIds, notice));
}

/**
 * One notice for each guardian of the children in `items`, composed from their own children's items
 * in the given order. It is filed under the first of those children and erased with that child, so
 * `publicCode` is given only when no other child is concerned.
 */
export async function familyNotices<Item extends { studentId: string }>(
  { db }: DataContext,
  items: Item[],
  compose: (own: [Item, ...Item[]], publicCode: string | undefined) => NewNotification,
): Promise<Notices> {
  const links = await db
    .selectFrom('guardianships')
    .innerJoin('students', 'students.id', 'guardianships.studentId')
    .select(['studentId', 'userId', 'publicCode'])
    .where('studentId', 'in', anyOf(db, new Set(items.map((item) => item.studentId))))
    .execute();
  const itemsOf = groupBy(items.entries(), ([, item]) => item.studentId);
  const notices: Notices = new Map();
  for (const [userId, children] of groupBy(links, (link) => link.userId)) {
    const [first, ...rest] = children
      .flatMap((child) => itemsOf.get(child.studentId) ?? [])
      .sort(([a], [b]) => a - b)
      .map(([, item]) => item);
    if (!first) continue;
    const publicCode = children.length === 1 ? children[0]?.publicCode : undefined;
    notices.set(userId, { ...compose([first, ...rest], publicCode), studentId: first.studentId });
  }
  return notices;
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
