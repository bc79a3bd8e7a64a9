import type { ChangeKind } from '@makerspace/domain/events';

import { audit } from '../../platform/audit';
import type { Context } from '../../platform/context';
import { anyOf } from '../../platform/db/bulk';
import { isSqlite } from '../../platform/db/sqlite';
import type { StudentRow } from '../../platform/db/tables/people';
import { guardianIdsOf, notifyEach } from '../../platform/notify';
import { writeInHub } from '../../platform/write';
import { found } from '../../policy';
import { logActs } from '../acts/log';
import { eraseAttendance } from '../attendance/history';
import { hasNothing, recordLoss } from '../auth/holders';
import { certificatesOf } from '../certificates/queries';
import { keepHubNews } from '../inbox/siblings';
import { removeDiscarded } from '../projects/discarding';
import { leaveProjects } from '../projects/leaving';
import { emptyUnusedAccounts } from './accounts';
import { erasureNotices } from './request-notices';
import { requireOpenRequest } from './requests';
import { removeErasedFiles, scheduleFinish, wipeDeletedRows } from './traces';

/** Every kind of record in which staff can see a child. */
export const ERASED_KINDS: ChangeKind[] = [
  'students',
  'rosters',
  'registers',
  'guardians',
  'consents',
  'data_requests',
  'certificates',
  'feedback',
  'invitations',
  'projects',
];

/** Waits for rows that are being added about the child, and lets no more in. SQLite has one writer. */
export async function freezeChild({ db }: Context, id: string): Promise<void> {
  if (isSqlite(db)) return;
  await db.selectFrom('students').select('id').where('id', '=', id).forUpdate().execute();
}

/**
 * Deletes every row about a child, and empties the accounts of the child's guardians, past and
 * present, that then have no other use. Call it inside `writeInHub`, after `freezeChild`. Returns
 * the child's id with those of the records merged into it, since each may have a folder.
 */
export async function deleteChildRows(tx: Context, student: StudentRow): Promise<string[]> {
  const { db } = tx;
  const { id } = student;
  const guardianIds = await guardianIdsOf(tx, [id]);
  const certificates = await certificatesOf(tx, [id]);
  const former = await db
    .selectFrom('formerGuardians')
    .select('userId')
    .where('studentId', '=', id)
    .execute();
  const merged = await db
    .selectFrom('studentAliases')
    .select('id')
    .where('studentId', '=', id)
    .execute();
  const ids = [id, ...merged.map((alias) => alias.id)];

  await eraseAttendance(tx, student);
  await leaveProjects(tx, student);
  await keepHubNews(tx, student);
  found(await db.deleteFrom('students').where('id', '=', id).returning('id').executeTakeFirst());
  // This comes after the cascade, which waits for edits under way and so for their audit entries.
  await db
    .deleteFrom('auditLog')
    .where('subjectId', 'in', anyOf(db, [...ids, ...certificates.map((it) => it.id)]))
    .execute();
  await emptyUnusedAccounts(tx, [...guardianIds, ...former.map(({ userId }) => userId)]);
  await recordLoss(tx, guardianIds);
  return ids;
}

/** The audit entry keeps the student ID, which no longer leads to anything, to show what was done. */
export async function eraseChildRows(
  tx: Context,
  actorId: string | null,
  student: StudentRow,
): Promise<string[]> {
  const { id, hubId, publicCode } = student;
  const ids = await deleteChildRows(tx, student);
  const details = { publicCode };
  await audit(tx, { action: 'student_erased', actorId, hubId, subjectId: id, details });
  const acts = ids.map((studentId) => ({ kind: 'child_erased', studentId }) as const);
  await logActs(tx, actorId, hubId, acts);
  await scheduleFinish(tx, ids);
  return ids;
}

export async function eraseChild(
  ctx: Context,
  actorId: string,
  student: StudentRow,
  requestId?: string,
): Promise<void> {
  const ids = await writeInHub(ctx, student.hubId, ERASED_KINDS, async (tx) => {
    await freezeChild(tx, student.id);
    if (requestId) await requireOpenRequest(tx, student, requestId);
    const notices = await erasureNotices(tx, student.id);
    const erased = await eraseChildRows(tx, actorId, student);
    for (const userId of notices.keys()) if (await hasNothing(tx, userId)) notices.delete(userId);
    await notifyEach(tx, notices);
    return erased;
  });
  await removeErasedFiles(ctx, ids);
  await removeDiscarded(ctx);
  await wipeDeletedRows(ctx);
}
