import { audit } from '../../platform/audit';
import type { Context } from '../../platform/context';
import { type Notices, notifyEach } from '../../platform/notify';
import { writeInHub } from '../../platform/write';
import { logActs } from '../acts/log';
import { recordLoss } from '../auth/holders';
import { listStaff } from '../hubs/queries';
import { changeSessions } from '../sessions/changes';
import type { Order } from '../sessions/edits';
import { listSessionSummaries } from '../sessions/queries';
import { type HubSummary, readHub } from './hubs';

async function endAllRoles(tx: Context, hubId: string, hubName: string): Promise<void> {
  const notices: Notices = new Map();
  for (const { id, roles } of await listStaff(tx, hubId)) {
    for (const role of roles) {
      notices.set(id, { kind: 'role_ended', refId: hubId, values: { hubName, role } });
      await logActs(tx, null, hubId, [{ kind: 'staff_removed', userId: id, role }]);
      await audit(tx, {
        action: 'staff_removed',
        actorId: null,
        hubId,
        subjectId: id,
        details: { role },
      });
    }
  }
  await tx.db
    .updateTable('staffRoles')
    .set({ removedAt: tx.now() })
    .where('hubId', '=', hubId)
    .where('removedAt', 'is', null)
    .execute();
  await recordLoss(tx, [...notices.keys()]);
  await notifyEach(tx, notices);
}

/**
 * Ends every role at a hub and cancels the sessions to come. Its records stay, so families go on
 * reading them and certificates go on verifying.
 */
export function closeDown(ctx: Context, hubId: string): Promise<HubSummary> {
  return writeInHub(ctx, hubId, ['staff', 'sessions', 'covers'], async (tx) => {
    const { name, status, openDataRequests } = await readHub(tx, hubId);
    if (status === 'open' && openDataRequests > 0) {
      throw new Error(
        `A coordinator must first answer the hub's open data requests: ${openDataRequests}`,
      );
    }
    // The staff go first, so that they hear of their roles and not of each session.
    await endAllRoles(tx, hubId, name);
    const coming = await listSessionSummaries(tx, (eb) =>
      eb('sessions.hubId', '=', hubId)
        .and('sessions.startsAt', '>', tx.now())
        .and('sessions.status', '!=', 'cancelled'),
    );
    const orders = coming.map((session): Order => ({ session, status: 'cancelled' }));
    await changeSessions(tx, { actorId: null }, orders);
    return readHub(tx, hubId);
  });
}
