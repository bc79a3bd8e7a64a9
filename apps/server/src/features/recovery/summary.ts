import type { ValuesOf } from '@makerspace/domain/notifications/kinds';
import { RECOVERY_COUNTS } from '@makerspace/domain/notifications/kinds/restore';
import { toIso } from '@makerspace/domain/time';

import type { DataContext } from '../../platform/context';
import { anyOf } from '../../platform/db/bulk';
import type { RestoreRow } from '../../platform/db/tables/recovery';
import { notify } from '../../platform/notify';
import { partId } from '../../platform/part-id';
import { listStaff } from '../hubs/queries';

export type Summary = ValuesOf<'restore'>;

async function countReturns(
  { db }: DataContext,
  hubId: string,
  { epoch, backupAt, restoredAt }: RestoreRow,
): Promise<Summary['counts']> {
  // An item that is sent again keeps the time of its first arrival.
  const { entries } = await db
    .selectFrom('sessions')
    .innerJoin('attendanceHistory', 'sessionId', 'sessions.id')
    .select((eb) => eb.fn.countAll<number>().as('entries'))
    .where('hubId', '=', hubId)
    .where('updatedAt', '>=', restoredAt)
    .where('syncedAt', '>', backupAt)
    .where('syncedAt', '<', restoredAt)
    .executeTakeFirstOrThrow();
  const acts = await db
    .selectFrom('acts')
    .select(['kind', 'outcome'])
    .where((eb) => eb.and({ hubId, replayedIn: epoch }))
    .execute();
  const names = acts.map(({ kind, outcome }) => (outcome === 'done' ? kind : outcome));
  const counts = RECOVERY_COUNTS.map((name) => [
    name,
    name === 'entries' ? entries : names.filter((it) => it === name).length,
  ]);
  return Object.fromEntries(counts.filter(([, count]) => count));
}

function lastDigits(people: { phone: string | null }[]): string[] {
  return [...new Set(people.map(({ phone }) => `…${phone?.slice(-4) ?? ''}`))].sort();
}

/** What has come back to a hub since the latest restore, and from whom. */
export async function summarizeRecovery(ctx: DataContext, hubId: string): Promise<Summary> {
  const { db } = ctx;
  const restore = await db.selectFrom('restores').selectAll().executeTakeFirstOrThrow();
  const hub = await db
    .selectFrom('hubs')
    .leftJoin('unreportedHubs', 'hubId', 'hubs.id')
    .select(['name', 'hubId as unreported'])
    .where('id', '=', hubId)
    .executeTakeFirstOrThrow();
  const reports = await db
    .selectFrom('deviceReports')
    .innerJoin('users', 'users.id', 'userId')
    .select(['userId', 'phone', 'counts'])
    .where('hubId', '=', hubId)
    .execute();
  const staff = await listStaff(ctx, hubId);
  return {
    hubName: hub.name,
    backupAt: toIso(restore.backupAt),
    arePagesDown: hub.unreported !== null,
    reporters: lastDigits(reports.filter(({ counts }) => counts)),
    discounted: lastDigits(reports.filter(({ counts }) => !counts)),
    silent: lastDigits(staff.filter(({ id }) => !reports.some(({ userId }) => userId === id))),
    counts: await countReturns(ctx, hubId, restore),
  };
}

/**
 * Each coordinator has one notice of a restore, which is replaced whenever there is more to say. If
 * the restore has left the hub with no coordinator, its trainers are told.
 */
export async function tellOfRecovery(tx: DataContext, hubId: string): Promise<void> {
  const { db } = tx;
  const content = { kind: 'restore', values: await summarizeRecovery(tx, hubId) } as const;
  const refId = partId(hubId, content.values.backupAt);
  const staff = await listStaff(tx, hubId);
  const coordinators = staff.filter(({ roles }) => roles.includes('coordinator'));
  const readers = new Set((coordinators.length > 0 ? coordinators : staff).map(({ id }) => id));
  const told = await db
    .selectFrom('notifications')
    .select('userId')
    .where('userId', 'in', anyOf(db, readers))
    .where((eb) => eb.and({ refId, content: JSON.stringify(content) }))
    .execute();
  for (const { userId } of told) readers.delete(userId);
  await db
    .deleteFrom('notifications')
    .where('userId', 'in', anyOf(db, readers))
    .where('refId', '=', refId)
    .execute();
  await notify(tx, readers, { ...content, refId });
}
