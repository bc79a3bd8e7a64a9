import { setImmediate as nextTurn } from 'node:timers/promises';

import { monthsFrom } from '@makerspace/domain/privacy/rules';
import { type Day, dayOf, instantOn } from '@makerspace/domain/time';
import type { Expression } from 'kysely';

import { audit } from '../../platform/audit';
import type { Context } from '../../platform/context';
import { insertAll } from '../../platform/db/bulk';
import type { StudentRow } from '../../platform/db/tables/people';
import { write, writeInHub } from '../../platform/write';
import { isVacant } from '../auth/holders';
import { certificatesOf } from '../certificates/queries';
import { removeDiscarded } from '../projects/discarding';
import { emptyUnusedAccounts } from './accounts';
import { deleteChildRows, eraseChildRows, ERASED_KINDS, freezeChild } from './erasure';
import { removeErasedFiles, scheduleFinish, wipeDeletedRows } from './traces';

/** Children with no open request, about whom nothing is dated `since` or later. */
function listExpired(
  { db }: Context,
  since: Day,
  scope: { hubId: string; id?: string },
): Promise<StudentRow[]> {
  const cutoff = instantOn(since);
  return db
    .selectFrom('students')
    .selectAll()
    .where((eb) => eb.and(scope))
    .where((eb) => eb(eb.fn.coalesce('activeAt', 'createdAt'), '<', cutoff))
    .where(({ and, not, exists, ref, selectFrom }) => {
      const child = ref('students.id');
      const recentSessions = selectFrom('sessions')
        .select('sessions.id')
        .where('endsAt', '>=', cutoff);
      const signsOfLife: Expression<unknown>[] = [
        selectFrom('enrollments')
          .innerJoin('courses', 'courses.id', 'enrollments.courseId')
          .select('courseId')
          .where('studentId', '=', child)
          .where((eb) => eb(eb.fn.coalesce('enrollments.endDate', 'courses.endDate'), '>=', since)),
        selectFrom('dataRequests')
          .select('status')
          .where('studentId', '=', child)
          .where('status', '=', 'open'),
        selectFrom('projectMakers')
          .innerJoin('projects', 'projects.id', 'projectId')
          .select('projects.id')
          .where('studentId', '=', child)
          .where('projects.createdAt', '>=', cutoff),
        selectFrom('certificates')
          .select('issuedAt')
          .where('studentId', '=', child)
          .where('issuedAt', '>=', cutoff),
        recentSessions
          .innerJoin('invitations', 'sessionId', 'sessions.id')
          .where('studentId', '=', child),
        recentSessions
          .innerJoin('marks', 'sessionId', 'sessions.id')
          .where('studentId', '=', child),
      ];
      return and(signsOfLife.map((rows) => not(exists(rows))));
    })
    .execute();
}

/**
 * Returns the ids whose folders go too. A child with certificates keeps those and a bare student
 * ID. Deleting the child and putting them back spares no table that is added later.
 */
async function purgeChild(tx: Context, student: StudentRow): Promise<string[]> {
  const { db } = tx;
  const { id, hubId } = student;
  const certificates = await certificatesOf(tx, [id]);
  if (certificates.length === 0) return eraseChildRows(tx, null, student);

  // A certificate may have been issued under an ID that was later merged into this one.
  const merged = await db
    .selectFrom('studentAliases')
    .selectAll()
    .where('studentId', '=', id)
    .execute();
  await deleteChildRows(tx, student);
  await insertAll(db, 'students', [{ ...student, rosterKey: null, activeAt: tx.now() }]);
  await insertAll(db, 'studentAliases', merged);
  await insertAll(db, 'certificates', certificates);
  await audit(tx, { action: 'student_purged', actorId: null, hubId, subjectId: id });
  await scheduleFinish(tx);
  return [];
}

/** Accounts whose last child or role was taken from them before `since`. */
async function purgeIdleAccounts(ctx: Context, since: Day): Promise<number> {
  const idle = await ctx.db
    .selectFrom('users')
    .select('id')
    .where('vacatedAt', '<', instantOn(since))
    .where('phone', 'is not', null)
    .where(isVacant)
    .execute();
  for (const { id } of idle) await write(ctx, (tx) => emptyUnusedAccounts(tx, [id]));
  return idle.length;
}

/** Removes the records of those who left more than `RETENTION_MONTHS` ago, if that is set. */
export async function purgeExpiredRecords(ctx: Context): Promise<void> {
  const months = ctx.config.RETENTION_MONTHS;
  if (months === undefined) return;
  const since = monthsFrom(dayOf(ctx.now()), -months);
  let purged = await purgeIdleAccounts(ctx, since);
  for (const { id: hubId } of await ctx.db.selectFrom('hubs').select('id').execute()) {
    await nextTurn();
    for (const { id } of await listExpired(ctx, since, { hubId })) {
      await nextTurn();
      const gone = await writeInHub(ctx, hubId, ERASED_KINDS, async (tx) => {
        // The child may have come back, or another process may have been quicker.
        await freezeChild(tx, id);
        const [student] = await listExpired(tx, since, { hubId, id });
        return student ? purgeChild(tx, student) : [];
      });
      await removeErasedFiles(ctx, gone);
      purged++;
    }
  }
  if (purged === 0) return;
  await removeDiscarded(ctx);
  await wipeDeletedRows(ctx);
}
