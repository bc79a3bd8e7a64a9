import { isEnrolledOn } from '@makerspace/domain/attendance/roster';
import { MAX_GUARDIANS } from '@makerspace/domain/students/limits';
import { sql } from 'kysely';

import type { Context } from '../../platform/context';
import { insertAll } from '../../platform/db/bulk';
import type { Tables } from '../../platform/db/tables';
import type { EnrollmentRow } from '../../platform/db/tables/timetable';
import { takeBack } from '../absences/taking-back';
import { moveConsents } from '../consent/standing';
import { moveProjects } from '../projects/leaving';
import { linkGuardians, listGuardians } from '../students/guardians';
import { studentProblems } from '../students/problems';
import { moveMarks } from './marks';
import { type Merge, type Move, moveAll, moveUnique } from './move';
import { mergingProblems } from './problems';

async function moveGuardians(tx: Context, { from, to, actor }: Merge): Promise<void> {
  const linked = await listGuardians(tx, to.id);
  const links = (await listGuardians(tx, from.id)).flatMap(({ id, phone }) =>
    phone && !linked.some((guardian) => guardian.id === id) ? { studentId: to.id, phone } : [],
  );
  if (linked.length + links.length > MAX_GUARDIANS) {
    throw studentProblems.too_many_guardians({ limit: MAX_GUARDIANS });
  }
  await linkGuardians(tx, actor.userId, to.hubId, links);
}

/** The child is enrolled on every day on which either record was. */
async function moveEnrollments({ db }: Context, { from, to }: Merge): Promise<void> {
  const both = await db
    .deleteFrom('enrollments')
    .where('studentId', 'in', [from.id, to.id])
    .returningAll()
    .execute();
  const periods: EnrollmentRow[] = [];
  for (const next of both.sort((a, b) => a.startDate.localeCompare(b.startDate))) {
    const open = periods.find(
      (it) => it.courseId === next.courseId && isEnrolledOn(it, next.startDate),
    );
    if (!open) periods.push({ ...next, studentId: to.id });
    else if (next.endDate === null || !isEnrolledOn(open, next.endDate))
      open.endDate = next.endDate;
  }
  await insertAll(db, 'enrollments', periods);
}

/** Which of two certificates on families' walls to revoke is not for the server to choose. */
async function moveCertificates(tx: Context, merge: Merge): Promise<void> {
  const clash = await tx.db
    .selectFrom('certificates')
    .select((eb) => eb.fn.max('courseTitle').as('courseTitle'))
    .where('studentId', 'in', [merge.from.id, merge.to.id])
    .where('revokedAt', 'is', null)
    .groupBy('courseId')
    .having((eb) => eb.fn.countAll(), '>', 1)
    .executeTakeFirst();
  if (clash) throw mergingProblems.both_certified(clash);
  await moveAll('certificates')(tx, merge);
}

/** An import then recognises the child by either record's names and numbers. */
function joinRosterKeys({ db, now }: Context, { from, to }: Merge): Promise<unknown> {
  const keys = new Set([to, from].flatMap(({ rosterKey }) => rosterKey?.split(' ') ?? []));
  return db
    .updateTable('students')
    .set({ rosterKey: [...keys].join(' ') || null, activeAt: now() })
    .where('id', '=', to.id)
    .execute();
}

/** Two newcomers make one who still waits for review. With a known child there is none to make. */
function settleReview({ db }: Context, { from, to }: Merge): Promise<unknown> {
  const duplicate = db.selectFrom('newcomers').select('studentId').where('studentId', '=', from.id);
  return db
    .deleteFrom('newcomers')
    .where('studentId', '=', to.id)
    .where((eb) => eb.not(eb.exists(duplicate)))
    .execute();
}

/** An absence that was told under both IDs keeps one notice, or a correction would miss the other. */
async function moveToldAbsences(tx: Context, merge: Merge): Promise<void> {
  const told = tx.db.selectFrom('toldAbsences');
  const twice = await told
    .selectAll()
    .where('studentId', '=', merge.from.id)
    .where('sessionId', 'in', told.select('sessionId').where('studentId', '=', merge.to.id))
    .execute();
  await takeBack(tx, twice);
  await moveAll('toldAbsences')(tx, merge);
}

const moveAnswers: Move = (tx, { from, to }) => moveConsents(tx, from.id, to.id);

/** What a merge does with each table about children. A test fails when one is missing. */
export const MOVES = {
  certificates: moveCertificates,
  certificateHolds: moveUnique('certificateHolds', ['courseId']),
  guardianships: moveGuardians,
  students: joinRosterKeys,
  studentAliases: moveAll('studentAliases'),
  newcomers: settleReview,
  consents: moveAnswers,
  formerGuardians: moveAnswers,
  dataRequests: moveAnswers,
  enrollments: moveEnrollments,
  invitations: moveUnique(
    'invitations',
    ['sessionId'],
    sql`coalesce(other."respondedAt" < own."respondedAt", other."status" <> 'pending')`,
  ),
  apologies: moveUnique('apologies', ['sessionId'], sql`other."sentAt" > own."sentAt"`),
  toldAbsences: moveToldAbsences,
  attendanceHistory: moveMarks,
  markedCourses: moveMarks,
  sessionFeedback: moveUnique(
    'sessionFeedback',
    ['sessionId', 'parentId'],
    sql`other."updatedAt" > own."updatedAt"`,
  ),
  courseFeedback: moveUnique(
    'courseFeedback',
    ['courseId', 'parentId'],
    sql`other."submittedAt" > own."submittedAt"`,
  ),
  projectMakers: (tx, { from, to }) => moveProjects(tx, from.id, to.id),
  notifications: moveAll('notifications'),
  auditLog: moveAll('auditLog', 'subjectId'),
} satisfies Partial<Record<keyof Tables, Move>>;
