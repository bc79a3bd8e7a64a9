import { GRACE_MS } from '@makerspace/domain/attendance/windows';

import { audit } from '../../platform/audit';
import type { Context } from '../../platform/context';
import type { UserRow } from '../../platform/db/tables/people';
import { guardianIdsOf } from '../../platform/notify';
import { keyedHash } from '../../platform/secret';
import { write, writeInHub } from '../../platform/write';
import type { Actor } from '../../policy';
import { revokeTokens } from '../auth/tokens';
import { type Child, writeAboutChild } from '../consent/record';
import { removeStaff } from '../staff/queries';
import { unlinkGuardian } from '../students/guardians';
import { openRequest } from './requests';
import { wipeDeletedRows } from './traces';

/** Linking a number writes its row too, so no link can be made while this lock is held. */
function lockUser({ db }: Context, id: string): Promise<UserRow> {
  return db
    .updateTable('users')
    .set((eb) => ({ language: eb.ref('language') }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

function childrenOf({ db }: Context, userId: string): Promise<Child[]> {
  return db
    .selectFrom('guardianships')
    .innerJoin('students', 'students.id', 'guardianships.studentId')
    .select(['students.id', 'hubId'])
    .where('userId', '=', userId)
    .execute();
}

/** The row stays, since marks and consents refer to it, but nothing in it leads to a person. */
async function emptyAccount(tx: Context, { id, phone }: UserRow): Promise<void> {
  const { db } = tx;
  await revokeTokens(tx, id);
  await db.deleteFrom('notifications').where('userId', '=', id).execute();
  for (const table of ['sessionFeedback', 'courseFeedback'] as const) {
    await db.deleteFrom(table).where('parentId', '=', id).execute();
  }
  await db
    .deleteFrom('dataRequests')
    .where('userId', '=', id)
    .where('status', '!=', 'open')
    .execute();
  if (phone) {
    await db
      .deleteFrom('signInCodes')
      .where('phoneKey', '=', keyedHash(tx.secret, phone))
      .execute();
  }
  await db
    .updateTable('users')
    .set({ phone: null, email: null, language: 'en' })
    .where('id', '=', id)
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

async function leaveChild(tx: Context, userId: string, child: Child): Promise<void> {
  await unlinkGuardian(tx, userId, child, userId);
  if ((await guardianIdsOf(tx, [child.id])).length > 0) return;
  await writeAboutChild(tx, child, () =>
    openRequest(tx, userId, child, { kind: 'guardian_left', note: '' }),
  );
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
    const roles = await tx.db
      .selectFrom('staffRoles')
      .select(['hubId', 'role'])
      .where('userId', '=', userId)
      .where('removedAt', 'is', null)
      .execute();
    for (const { hubId, role } of roles) await removeStaff(tx, userId, hubId, userId, role);
    for (const child of await childrenOf(tx, userId)) await leaveChild(tx, userId, child);
    await emptyAccount(tx, user);
  });
  await wipeDeletedRows(ctx);
}
