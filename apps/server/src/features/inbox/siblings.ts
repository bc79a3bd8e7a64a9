import type { NotificationContent } from '@makerspace/domain/notifications/kinds';
import { notificationContentSchema } from '@makerspace/domain/notifications/schemas';

import type { Context } from '../../platform/context';
import type { StudentRow } from '../../platform/db/tables/people';

/** What a notice says of the hub alone. The other kinds describe a child's own sessions or records. */
function hubNewsIn(content: NotificationContent): NotificationContent | undefined {
  if (content.kind === 'announcement') return content;
  if (content.kind !== 'closure' || content.values.publicCode) return undefined;
  return { ...content, values: { ...content.values, day: content.values.from } };
}

/**
 * A family's notice is filed under one child, and goes with them. Before it does, this files the
 * hub's own news under a sibling there, for one guardian or for all.
 */
export async function keepHubNews(
  { db }: Context,
  { id: studentId, hubId }: Pick<StudentRow, 'id' | 'hubId'>,
  userId?: string,
): Promise<void> {
  const notices = await db
    .selectFrom('notifications')
    .innerJoin('guardianships', 'guardianships.userId', 'notifications.userId')
    .innerJoin('students', 'students.id', 'guardianships.studentId')
    .select(({ fn }) => ['notifications.id', 'content', fn.min('students.id').as('siblingId')])
    .where((eb) =>
      eb.and({ 'notifications.studentId': studentId, 'notifications.userId': userId, hubId }),
    )
    .where('students.id', '!=', studentId)
    .groupBy('notifications.id')
    .execute();
  for (const { id, content, siblingId } of notices) {
    const news = hubNewsIn(notificationContentSchema.parse(JSON.parse(content)));
    if (!news) continue;
    await db
      .updateTable('notifications')
      .set({ studentId: siblingId, content: JSON.stringify(news) })
      .where('id', '=', id)
      .execute();
  }
}
