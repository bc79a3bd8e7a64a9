import type { User } from '@makerspace/domain/auth/schemas';
import type { StaffDuty, StaffRemoval } from '@makerspace/domain/hubs/schemas';
import type { StaffRole } from '@makerspace/domain/people';

import { audit } from '../../platform/audit';
import type { Context } from '../../platform/context';
import { notify } from '../../platform/notify';
import { writeInHub } from '../../platform/write';
import { found } from '../../policy';
import { logActs } from '../acts/log';
import { recordLoss } from '../auth/holders';
import { readUser } from '../auth/users';
import { listStaff } from '../hubs/queries';
import { changeSessions } from '../sessions/changes';
import { listSessionSummaries } from '../sessions/queries';
import type { Act } from '../sessions/questions';
import { staffProblems } from './problems';

export async function listDuties(ctx: Context, hubId: string): Promise<StaffDuty[]> {
  const counts = await ctx.db
    .selectFrom('sessions')
    .select((eb) => ['trainerId', eb.fn.countAll<number>().as('count')])
    .where('hubId', '=', hubId)
    .where('endsAt', '>', ctx.now())
    .where('status', '!=', 'cancelled')
    .groupBy('trainerId')
    .execute();
  return (await listStaff(ctx, hubId)).map((member) => ({
    ...member,
    upcomingSessions: counts.find(({ trainerId }) => trainerId === member.id)?.count ?? 0,
  }));
}

/** An account as a coordinator may see it: only what it is in this hub. */
export async function readUserInHub(ctx: Context, userId: string, hubId: string): Promise<User> {
  const user = await readUser(ctx, userId);
  const staffRoles = user.staffRoles.filter((held) => held.hubId === hubId);
  const roles = staffRoles.map((held) => held.role);
  return { ...user, email: null, activeDeviceId: null, staffRoles, hubIds: [hubId], roles };
}

/** Sessions that are not over go to the successor or, if someone leaves without one, to a coordinator. */
async function handOver(
  tx: Context,
  act: Act,
  hubId: string,
  leaverId: string,
  successorId?: string,
): Promise<void> {
  const staff = await listStaff(tx, hubId);
  if (!successorId && staff.some(({ id }) => id === leaverId)) return;
  const successor = successorId
    ? staff.find(({ id }) => id === successorId)
    : (staff.find(({ id }) => id === act.actorId) ??
      staff.find(({ roles }) => roles.includes('coordinator')));
  if (!successor && tx.isReplay) return;
  if (!successor) throw staffProblems.successor_not_staff();
  const sessions = await listSessionSummaries(tx, (eb) =>
    eb('sessions.hubId', '=', hubId)
      .and('sessions.trainerId', '=', leaverId)
      .and('sessions.endsAt', '>', tx.now()),
  );
  await changeSessions(
    tx,
    act,
    sessions.map((session) => ({ session, trainerId: successor.id })),
  );
}

/** The hub's lock makes two coordinators who remove each other take turns, so one remains. */
export function removeStaff(
  ctx: Context,
  actorId: string | null,
  hubId: string,
  userId: string,
  role: StaffRole,
  { successorId, ask }: StaffRemoval = {},
): Promise<void> {
  return writeInHub(ctx, hubId, ['staff', 'sessions'], async (tx) => {
    const holders = (await listStaff(tx, hubId)).filter(({ roles }) => roles.includes(role));
    found(holders.find(({ id }) => id === userId));
    // A backup may be older than the coordinator who took over.
    if (role === 'coordinator' && holders.length === 1 && !tx.isReplay)
      throw staffProblems.last_coordinator();

    await tx.db
      .updateTable('staffRoles')
      .set({ removedAt: tx.now() })
      .where((eb) => eb.and({ userId, hubId, role }))
      .execute();
    await handOver(tx, { actorId, ask, toldApart: userId }, hubId, userId, successorId);
    await recordLoss(tx, [userId]);
    if (userId !== actorId) {
      const hub = await tx.db
        .selectFrom('hubs')
        .select('name')
        .where('id', '=', hubId)
        .executeTakeFirstOrThrow();
      await notify(tx, [userId], {
        kind: 'role_ended',
        refId: hubId,
        values: { hubName: hub.name, role },
      });
    }
    const removal = { action: 'staff_removed', subjectId: userId, details: { role } } as const;
    await audit(tx, { ...removal, actorId, hubId });
    await logActs(tx, actorId, hubId, [{ kind: 'staff_removed', userId, role, successorId }]);
  });
}
