import type { User } from '@makerspace/domain/auth/schemas';
import type { StaffDuty } from '@makerspace/domain/hubs/schemas';
import type { StaffRole } from '@makerspace/domain/people';

import { audit } from '../../platform/audit';
import type { Context } from '../../platform/context';
import { announceAccessChange } from '../../platform/notify';
import { writeInHub } from '../../platform/write';
import { found } from '../../policy';
import { readUser } from '../auth/users';
import { listStaff } from '../hubs/queries';
import { changeSession } from '../sessions/changes';
import { staffProblems } from './problems';

export async function listDuties(ctx: Context, hubId: string): Promise<StaffDuty[]> {
  const counts = await ctx.db
    .selectFrom('sessions')
    .select((eb) => ['trainerId', eb.fn.countAll<number>().as('count')])
    .where('hubId', '=', hubId)
    .where('startsAt', '>', ctx.now())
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

async function handOver(tx: Context, hubId: string, fromId: string, toId: string): Promise<void> {
  const staff = await listStaff(tx, hubId);
  if (!staff.some(({ id }) => id === toId)) throw staffProblems.successor_not_staff();
  const sessions = await tx.db
    .selectFrom('sessions')
    .select(['id', 'hubId'])
    .where('hubId', '=', hubId)
    .where('startsAt', '>', tx.now())
    .where('trainerId', '=', fromId)
    .execute();
  for (const session of sessions) await changeSession(tx, session, { trainerId: toId }, [fromId]);
}

/** The hub's lock makes two coordinators who remove each other take turns, so one remains. */
export function removeStaff(
  ctx: Context,
  actorId: string | null,
  hubId: string,
  userId: string,
  role: StaffRole,
  successorId?: string,
): Promise<void> {
  return writeInHub(ctx, hubId, ['staff'], async (tx) => {
    const holders = (await listStaff(tx, hubId)).filter(({ roles }) => roles.includes(role));
    found(holders.find(({ id }) => id === userId));
    if (role === 'coordinator' && holders.length === 1) throw staffProblems.last_coordinator();

    await tx.db
      .updateTable('staffRoles')
      .set({ removedAt: tx.now() })
      .where((eb) => eb.and({ userId, hubId, role }))
      .execute();
    if (successorId) await handOver(tx, hubId, userId, successorId);
    const removal = { action: 'staff_removed', subjectId: userId, details: { role } } as const;
    await audit(tx, { ...removal, actorId, hubId });
    announceAccessChange(tx, [userId]);
  });
}
