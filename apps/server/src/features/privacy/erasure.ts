import { audit } from '../../platform/audit';
import type { Context } from '../../platform/context';
import { anyOf } from '../../platform/db/bulk';
import { isSqlite } from '../../platform/db/sqlite';
import type { StudentRow } from '../../platform/db/tables/people';
import { announceAccessChange, guardianIdsOf } from '../../platform/notify';
import { writeInHub } from '../../platform/write';
import { found } from '../../policy';
import { eraseAttendance } from '../attendance/history';
import { certificatesOf } from '../certificates/queries';
import { removeDiscarded } from '../projects/discarding';
import { leaveProjects } from '../projects/makers';
import { emptyUnusedAccounts } from './accounts';
import { parseDetails } from './audit-log';
import { removeErasedFiles, wipeDeletedRows } from './traces';

/** Waits for rows that are being added about the child, and lets no more in. SQLite has one writer. */
export async function freezeChild({ db }: Context, id: string): Promise<void> {
  if (isSqlite(db)) return;
  await db.selectFrom('students').select('id').where('id', '=', id).forUpdate().execute();
}

/**
 * Deletes every row about a child, and empties the accounts of the child's guardians, past and
 * present, that then have no other use. Call it inside `writeInHub`, after `freezeChild`.
 */
export async function deleteChildRows(tx: Context, student: StudentRow): Promise<void> {
  const { db } = tx;
  const guardianIds = await guardianIdsOf(tx, [student.id]);
  const certificates = await certificatesOf(tx, [student.id]);
  await eraseAttendance(tx, student);
  await leaveProjects(tx, student);
  found(
    await db.deleteFrom('students').where('id', '=', student.id).returning('id').executeTakeFirst(),
  );
  // This comes after the cascade, which waits for edits under way and so for their audit entries.
  const trail = await db
    .deleteFrom('auditLog')
    .where('subjectId', 'in', anyOf(db, [student.id, ...certificates.map(({ id }) => id)]))
    .returning('details')
    .execute();
  const everLinked = trail
    .map(({ details }) => parseDetails(details).userId)
    .filter((userId) => typeof userId === 'string');
  await emptyUnusedAccounts(tx, [...guardianIds, ...everLinked]);
  announceAccessChange(tx, guardianIds);
}

/** The audit entry keeps the student ID, which no longer leads to anything, to show what was done. */
export async function eraseChildRows(
  tx: Context,
  actorId: string | null,
  student: StudentRow,
): Promise<void> {
  const { id, hubId, publicCode } = student;
  await deleteChildRows(tx, student);
  const details = { publicCode };
  await audit(tx, { action: 'student_erased', actorId, hubId, subjectId: id, details });
}

export async function eraseChild(
  ctx: Context,
  actorId: string,
  student: StudentRow,
): Promise<void> {
  await writeInHub(ctx, student.hubId, ['students', 'rosters', 'registers'], async (tx) => {
    await freezeChild(tx, student.id);
    await eraseChildRows(tx, actorId, student);
  });
  await removeErasedFiles(ctx, student.id);
  await removeDiscarded(ctx);
  await wipeDeletedRows(ctx);
}
