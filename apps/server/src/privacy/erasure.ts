import { eraseAttendance } from '../attendance/history';
import { audit } from '../audit';
import type { Context } from '../context';
import { anyOf } from '../db/bulk';
import type { StudentRow } from '../db/tables/people';
import { announceAccessChange, guardianIdsOf } from '../notify';
import { writeInHub } from '../write';
import { emptyUnusedAccounts } from './accounts';
import { parseDetails } from './audit-log';
import { writeAboutChild } from './consents';
import { removeErasedFiles, wipeDeletedRows } from './traces';

/** Audit entries about a child name the child, or one of the child's certificates. */
async function takeAuditTrail({ db }: Context, studentId: string): Promise<{ details: string }[]> {
  const certificates = await db
    .selectFrom('certificates')
    .select('id')
    .where('studentId', '=', studentId)
    .execute();
  return db
    .deleteFrom('auditLog')
    .where('subjectId', 'in', anyOf(db, [studentId, ...certificates.map(({ id }) => id)]))
    .returning('details')
    .execute();
}

/**
 * Deletes every row about a child, and empties the accounts of the child's guardians, past and
 * present, that then have no other use. Call it inside `writeInHub`.
 */
export function deleteChildRows(ctx: Context, student: StudentRow): Promise<void> {
  return writeAboutChild(ctx, student, async (tx) => {
    const guardianIds = await guardianIdsOf(tx, [student.id]);
    const everLinked = (await takeAuditTrail(tx, student.id))
      .map(({ details }) => parseDetails(details).userId)
      .filter((userId) => typeof userId === 'string');
    await eraseAttendance(tx, student);
    await tx.db.deleteFrom('students').where('id', '=', student.id).execute();
    await emptyUnusedAccounts(tx, [...guardianIds, ...everLinked]);
    announceAccessChange(tx, guardianIds);
  });
}

/** The audit entry keeps the student ID, which no longer leads to anything, to show what was done. */
export async function eraseChildRows(
  tx: Context,
  actorId: string | null,
  student: StudentRow,
): Promise<void> {
  const { id, hubId, publicCode } = student;
  await deleteChildRows(tx, student);
  await tx.db.deleteFrom('discardedFiles').where('path', 'like', `students/${id}/%`).execute();
  const details = { publicCode };
  await audit(tx, { action: 'student_erased', actorId, hubId, subjectId: id, details });
}

export async function eraseChild(
  ctx: Context,
  actorId: string,
  student: StudentRow,
): Promise<void> {
  await writeInHub(ctx, student.hubId, (tx) => eraseChildRows(tx, actorId, student));
  await removeErasedFiles(ctx, student.id);
  await wipeDeletedRows(ctx);
}
