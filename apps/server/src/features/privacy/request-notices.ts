import { dueDateOf } from '@makerspace/domain/privacy/rules';

import type { Context } from '../../platform/context';
import { anyOf } from '../../platform/db/bulk';
import type { DataRequestRow } from '../../platform/db/tables/privacy';
import { announceChange } from '../../platform/events/changes';
import { type Notices, sameNotice } from '../../platform/notify';
import { listStaff } from '../hubs/queries';

async function coordinatorIds(ctx: Context, hubId: string): Promise<string[]> {
  const staff = await listStaff(ctx, hubId);
  return staff.filter(({ roles }) => roles.includes('coordinator')).map(({ id }) => id);
}

/** It does not name the child, because a staff notification outlives the child's erasure. */
export async function coordinatorNotices(
  ctx: Context,
  { id, hubId, userId, kind, createdAt }: DataRequestRow,
  status: 'open' | 'withdrawn',
): Promise<Notices> {
  const readers = (await coordinatorIds(ctx, hubId)).filter((reader) => reader !== userId);
  const dueDate = status === 'open' ? dueDateOf(createdAt) : undefined;
  const values = { status, about: kind, dueDate };
  return sameNotice(readers, { kind: 'data_request', refId: id, values });
}

export async function takeBackNotices(
  tx: Context,
  hubId: string,
  requestIds: string[],
): Promise<void> {
  if (requestIds.length === 0) return;
  const userIds = await coordinatorIds(tx, hubId);
  await tx.db
    .deleteFrom('notifications')
    .where('userId', 'in', anyOf(tx.db, userIds))
    .where('refId', 'in', anyOf(tx.db, requestIds))
    .execute();
  announceChange(tx, ['inbox'], { userIds });
}

/** For those who asked to have a child erased. Read them first, since erasure takes the requests. */
export async function erasureNotices({ db }: Context, studentId: string): Promise<Notices> {
  const requests = await db
    .selectFrom('dataRequests')
    .select(['id', 'userId'])
    .where((eb) => eb.and({ studentId, kind: 'erasure', status: 'open' }))
    .execute();
  const values = { status: 'done', about: 'erasure' } as const;
  return new Map(
    requests.map(({ id, userId }) => [userId, { kind: 'data_request', refId: id, values }]),
  );
}
