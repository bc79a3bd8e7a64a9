import { GRACE_MS } from '@makerspace/domain/attendance/windows';

import { audit } from '../../platform/audit';
import type { Context } from '../../platform/context';
import { guardianIdsOf, type Notices, notifyEach } from '../../platform/notify';
import { write, writeInHub } from '../../platform/write';
import type { Actor } from '../../policy';
import { emptyAccount } from '../account/empty';
import { logAccountAct } from '../acts/log';
import { lockUser } from '../auth/holders';
import type { Child } from '../consent/record';
import { removeStaff } from '../staff/queries';
import { removeGuardian } from '../students/unlinking';
import { openRequest } from './requests';
import { scheduleFinish, wipeDeletedRows } from './traces';

function childrenOf({ db }: Context, userId: string): Promise<Child[]> {
  return db
    .selectFrom('guardianships')
    .innerJoin('students', 'students.id', 'guardianships.studentId')
    .select(['students.id', 'hubId'])
    .where('userId', '=', userId)
    .execute();
}

/** Empties those with no child and no role. Former staff keep theirs while marks can still arrive. */
export async function emptyUnusedAccounts(tx: Context, userIds: Iterable<string>): Promise<void> {
  for (const id of [...new Set(userIds)].sort()) {
    const user = await lockUser(tx, id);
    const role = await tx.db
      .selectFrom('staffRoles')
      .select('role')
      .where('userId', '=', id)
      .where((eb) => eb('removedAt', 'is', null).or('removedAt', '>=', tx.now() - GRACE_MS))
      .executeTakeFirst();
    if (!role && (await childrenOf(tx, id)).length === 0) await emptyAccount(tx, user);
  }
}

export async function leaveChild(tx: Context, userId: string, child: Child): Promise<Notices> {
  await removeGuardian(tx, userId, child, userId);
  if ((await guardianIdsOf(tx, [child.id])).length > 0) return new Map();
  return (await openRequest(tx, userId, child, { kind: 'guardian_left', note: '' })).notices;
}

/** A child's records outlast a guardian's account. A hub's last coordinator is refused. */
export async function closeAccount(ctx: Context, actor: Actor): Promise<void> {
  const { userId } = actor;
  const held = actor.staffRoles.filter(({ removedAt }) => removedAt === null);
  const hubIds = new Set([...held, ...actor.children].map(({ hubId }) => hubId));
  await write(ctx, async (tx) => {
    // Hubs are locked before users, and in one order, as everywhere else.
    for (const hubId of [...hubIds].sort()) {
      await writeInHub(tx, hubId, ['guardians', 'feedback'], () =>
        audit(tx, { action: 'account_closed', actorId: userId, hubId }),
      );
    }
    const user = await lockUser(tx, userId);
    // With no number it can have no next holder, so what it wrote stays its own, to be deleted.
    await tx.db.updateTable('users').set({ phone: null }).where('id', '=', userId).execute();
    const roles = await tx.db
      .selectFrom('staffRoles')
      .select(['hubId', 'role'])
      .where('userId', '=', userId)
      .where('removedAt', 'is', null)
      .execute();
    for (const { hubId, role } of roles) await removeStaff(tx, userId, hubId, userId, role);
    const notices: Notices[] = [];
    for (const child of await childrenOf(tx, userId))
      notices.push(await leaveChild(tx, userId, child));
    await notifyEach(tx, ...notices);
    await emptyAccount(tx, user);
    await logAccountAct(tx, actor, 'account_closed');
    await scheduleFinish(tx);
  });
  await wipeDeletedRows(ctx);
}
