import { guardianIdsOf, notifyEach } from '../../platform/notify';
import { emptyAccount } from '../account/empty';
import { hasNothing, lockUser } from '../auth/holders';
import { revokeTokens } from '../auth/tokens';
import { addStaff, listStaff } from '../hubs/queries';
import { leaveChild } from '../privacy/accounts';
import { scheduleFinish } from '../privacy/traces';
import { removeStaff } from '../staff/queries';
import { linkGuardian } from '../students/guardians';
import { unlinkGuardian } from '../students/unlinking';
import { discountReports } from './pages';
import { findChild, phoneOf, type Step } from './replay-step';

export const unlinkAgain: Step<'guardian_unlinked'> = async (tx, act) => {
  const { actorId, userId, wrongNumber = false } = act;
  const child = await findChild(tx, act.studentId);
  if (!child || !(await guardianIdsOf(tx, [child.id])).includes(userId)) return 'needless';
  if (actorId === userId) await notifyEach(tx, await leaveChild(tx, userId, child));
  else await unlinkGuardian(tx, actorId ?? userId, child, userId, { wrongNumber });
  return 'done';
};

export const linkAgain: Step<'guardian_linked'> = async (tx, { actorId, studentId, userId }) => {
  const [child, phone] = [await findChild(tx, studentId), await phoneOf(tx, userId)];
  if (!child || !phone) return 'needless';
  await linkGuardian(tx, actorId ?? userId, child, phone);
  return 'done';
};

export const removeAgain: Step<'staff_removed'> = async (tx, act) => {
  const { actorId, hubId, userId, role } = act;
  const staff = await listStaff(tx, hubId);
  const roles = staff.find(({ id }) => id === userId)?.roles ?? [];
  if (roles.every((held) => held === role)) await discountReports(tx, { hubId, userId });
  if (!roles.includes(role)) return 'needless';
  const successorId = staff.find(({ id }) => id === act.successorId)?.id;
  await removeStaff(tx, actorId, hubId, userId, role, { successorId });
  return 'done';
};

export const addAgain: Step<'staff_added'> = async (tx, { actorId, hubId, userId, role }) => {
  const phone = await phoneOf(tx, userId);
  if (!phone) return 'needless';
  await addStaff(tx, actorId, hubId, { phone, role });
  return 'done';
};

/** It is `done` from when the account is found to be lost until someone adds that number again. */
export const noteLostAccount: Step<'staff_joined'> = async (tx, { userId }) =>
  (await phoneOf(tx, userId)) ? 'needless' : 'done';

/** A sign-in that was made since then stays. */
export const signOutAgain: Step<'signed_out'> = async (tx, { userId, at }) => {
  const ended = await tx.db
    .selectFrom('tokens')
    .select('hash')
    .where('userId', '=', userId)
    .where('issuedAt', '<=', at)
    .execute();
  for (const { hash } of ended) {
    await revokeTokens(tx, userId, hash);
    await discountReports(tx, { tokenHash: hash });
  }
  return ended.length > 0 ? 'done' : 'needless';
};

/** Its roles and children went in acts of their own. One that has been given any since stays open. */
export const closeAgain: Step<'account_closed'> = async (tx, { userId }) => {
  const user = await lockUser(tx, userId);
  if (user.phone === null || !(await hasNothing(tx, userId))) return 'needless';
  await emptyAccount(tx, user);
  await scheduleFinish(tx);
  return 'done';
};
