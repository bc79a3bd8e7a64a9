import { MAX_GUARDIANS } from '@makerspace/domain/students/limits';
import type { Guardian } from '@makerspace/domain/students/schemas';

import { auditAll } from '../../platform/audit';
import type { Context } from '../../platform/context';
import { anyOf, insertAll } from '../../platform/db/bulk';
import { announceChange } from '../../platform/events/changes';
import { writeInHub } from '../../platform/write';
import { found } from '../../policy';
import { logActs } from '../acts/log';
import { prepareToGive } from '../auth/holders';
import { ensureUsers } from '../auth/users';
import { announceToTeammates, type Child } from '../consent/record';
import { studentProblems } from './problems';

/** Makes links that do not exist yet, and returns each one's account. Call it in the hub's write. */
export async function linkGuardians(
  tx: Context,
  actorId: string | null,
  hubId: string,
  links: { studentId: string; phone: string }[],
): Promise<string[]> {
  const ids = await ensureUsers(
    tx,
    links.map(({ phone }) => phone),
  );
  const rows = links.map(({ studentId, phone }) => ({ studentId, userId: found(ids.get(phone)) }));
  await prepareToGive(tx, [...ids.values()]);
  await insertAll(tx.db, 'guardianships', rows);
  const studentIds = rows.map(({ studentId }) => studentId);
  await tx.db
    .updateTable('students')
    .set({ activeAt: tx.now() })
    .where('id', 'in', anyOf(tx.db, studentIds))
    .execute();
  // The answers of a guardian who comes back count again.
  announceChange(tx, ['guardians'], { studentIds });
  await announceToTeammates(tx, studentIds);
  const entry = { action: 'guardian_linked', actorId, hubId } as const;
  await auditAll(
    tx,
    rows.map(({ studentId, userId }) => ({ ...entry, subjectId: studentId, details: { userId } })),
  );
  const acts = rows.map((link) => ({ kind: 'guardian_linked', ...link }) as const);
  await logActs(tx, actorId, hubId, acts);
  return rows.map(({ userId }) => userId);
}

export function listGuardians({ db }: Context, studentId: string): Promise<Guardian[]> {
  return db
    .selectFrom('guardianships')
    .innerJoin('users', 'users.id', 'guardianships.userId')
    .select(['users.id', 'phone'])
    .where('studentId', '=', studentId)
    .orderBy('phone')
    .execute();
}

/** Linking a number that is linked already changes nothing. */
export function linkGuardian(
  ctx: Context,
  actorId: string,
  student: Child,
  phone: string,
): Promise<Guardian> {
  return writeInHub(ctx, student.hubId, ['guardians'], async (tx) => {
    const guardians = await listGuardians(tx, student.id);
    const linked = guardians.find((guardian) => guardian.phone === phone);
    if (linked) return linked;
    if (guardians.length >= MAX_GUARDIANS)
      throw studentProblems.too_many_guardians({ limit: MAX_GUARDIANS });
    const [id] = await linkGuardians(tx, actorId, student.hubId, [
      { studentId: student.id, phone },
    ]);
    return { id: found(id), phone };
  });
}
