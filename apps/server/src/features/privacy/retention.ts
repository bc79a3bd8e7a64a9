import { setImmediate as nextTurn } from 'node:timers/promises';

import { monthsFrom } from '@makerspace/domain/privacy/rules';
import { type Day, dayOf, instantOn } from '@makerspace/domain/time';
import type { Expression } from 'kysely';

import { audit } from '../../platform/audit';
import type { Context } from '../../platform/context';
import { anyOf, insertAll } from '../../platform/db/bulk';
import type { StudentRow } from '../../platform/db/tables/people';
import { write, writeInHub } from '../../platform/write';
import { certificatesOf } from '../certificates/queries';
import { removeDiscarded } from '../projects/discarding';
import { emptyUnusedAccounts } from './accounts';
import { parseDetails } from './audit-log';
import { deleteChildRows, eraseChildRows, freezeChild } from './erasure';
import { removeErasedFiles, wipeDeletedRows } from './traces';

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
    .where('createdAt', '<', cutoff)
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
        selectFrom('auditLog')
          .select('at')
          .where('subjectId', '=', child)
          .where('at', '>=', cutoff),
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
 * Returns whether the child is gone altogether. One with certificates keeps those and a bare
 * student ID. Deleting the child and putting them back spares no table that is added later.
 */
async function purgeChild(tx: Context, student: StudentRow): Promise<boolean> {
  const { db } = tx;
  const { id, hubId } = student;
  const certificates = await certificatesOf(tx, [id]);
  if (certificates.length === 0) {
    await eraseChildRows(tx, null, student);
    return true;
  }
  await deleteChildRows(tx, student);
  await insertAll(db, 'students', [{ ...student, rosterKey: null }]);
  await insertAll(db, 'certificates', certificates);
  await audit(tx, { action: 'student_purged', actorId: null, hubId, subjectId: id });
  return false;
}

/** Accounts whose last child or role was taken from them before `since`. */
async function purgeIdleAccounts(ctx: Context, since: Day): Promise<number> {
  const departures = await ctx.db
    .selectFrom('auditLog')
    .select(['at', 'subjectId', 'details'])
    .where('action', 'in', ['guardian_unlinked', 'staff_removed'])
    .orderBy('at')
    .execute();
  const leftAt = new Map(
    departures.map((row) => [String(parseDetails(row.details).userId ?? row.subjectId), row.at]),
  );
  const longGone = [...leftAt].filter(([, at]) => at < instantOn(since)).map(([id]) => id);
  const idle = await ctx.db
    .selectFrom('users')
    .select('id')
    .where('id', 'in', anyOf(ctx.db, longGone))
    .where('phone', 'is not', null)
    .except(ctx.db.selectFrom('guardianships').select('userId as id'))
    .except(ctx.db.selectFrom('staffRoles').select('userId as id').where('removedAt', 'is', null))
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
      const isGone = await writeInHub(
        ctx,
        hubId,
        ['students', 'rosters', 'registers'],
        async (tx) => {
          // The child may have come back, or another process may have been quicker.
          await freezeChild(tx, id);
          const [student] = await listExpired(tx, since, { hubId, id });
          return student && purgeChild(tx, student);
        },
      );
      if (isGone) await removeErasedFiles(ctx, id);
      purged++;
    }
  }
  if (purged === 0) return;
  await removeDiscarded(ctx);
  await wipeDeletedRows(ctx);
}
