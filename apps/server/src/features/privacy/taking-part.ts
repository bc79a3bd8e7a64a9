import { type ConsentAnswer, judgeConsents } from '@makerspace/domain/privacy/consent';
import type {
  ChildConsents,
  ConsentChoice,
  ConsentSummary,
} from '@makerspace/domain/privacy/schemas';
import { dayOf, toIso } from '@makerspace/domain/time';

import type { Context } from '../../platform/context';
import { anyOf } from '../../platform/db/bulk';
import type { StudentRow } from '../../platform/db/tables/people';
import { notifyEach } from '../../platform/notify';
import { type Child, recordConsent, writeAboutChild } from '../consent/record';
import { readConsentRecords, readConsents } from '../consent/standing';
import { takeBackNotices } from './request-notices';
import { openRequest } from './requests';

/** A family may not know their child's ID yet, but they know what the child is learning. */
async function currentCourses(
  { db, now }: Context,
  studentIds: string[],
): Promise<(studentId: string) => string[]> {
  const rows = await db
    .selectFrom('enrollments')
    .innerJoin('courses', 'courses.id', 'enrollments.courseId')
    .select(['studentId', 'title'])
    .distinct()
    .where('studentId', 'in', anyOf(db, studentIds))
    .where((eb) => eb(eb.fn.coalesce('enrollments.endDate', 'courses.endDate'), '>=', dayOf(now())))
    .orderBy('title')
    .execute();
  return (studentId) => rows.filter((row) => row.studentId === studentId).map(({ title }) => title);
}

export async function listChildConsents(ctx: Context, userId: string): Promise<ChildConsents[]> {
  const children = await ctx.db
    .selectFrom('guardianships')
    .innerJoin('students', 'students.id', 'guardianships.studentId')
    .innerJoin('hubs', 'hubs.id', 'students.hubId')
    .select(['students.id', 'publicCode', 'avatarKey', 'hubs.name as hubName'])
    .where('userId', '=', userId)
    .orderBy('publicCode')
    .execute();
  const ids = children.map(({ id }) => id);
  const consentsOf = await readConsents(ctx, ids, userId);
  const coursesOf = await currentCourses(ctx, ids);
  return children.map(({ hubName, ...student }) => ({
    student,
    hubName,
    courseTitles: coursesOf(student.id),
    ...consentsOf(student.id),
  }));
}

export async function summarizeConsents(
  ctx: Context,
  student: StudentRow,
): Promise<ConsentSummary> {
  const record = (await readConsentRecords(ctx, [student.id]))(student.id);
  const { takingPart, publicProjects } = judgeConsents(record);
  const paper = record.standing.findLast(({ method }) => method === 'paper');
  return {
    student,
    takingPart: takingPart.consent,
    publicProjects: publicProjects.consent,
    paper: paper ? { granted: paper.granted, at: toIso(paper.at) } : null,
  };
}

/** Opens the coordinator's request about a refusal of taking part, or settles it on an agreement. */
export async function followAnswer(
  tx: Context,
  userId: string,
  student: Child,
  granted: boolean,
): Promise<void> {
  if (!granted) {
    const { notices } = await openRequest(tx, userId, student, { kind: 'withdrawal', note: '' });
    await notifyEach(tx, notices);
    return;
  }
  const { takingPart } = (await readConsents(tx, [student.id]))(student.id);
  const settled = await tx.db
    .deleteFrom('dataRequests')
    .where((eb) => eb.and({ studentId: student.id, kind: 'withdrawal', status: 'open' }))
    .$if(takingPart.consent !== 'granted', (others) => others.where('userId', '=', userId))
    .returning('id')
    .execute();
  const settledIds = settled.map(({ id }) => id);
  await takeBackNotices(tx, student.hubId, settledIds);
}

/**
 * A refusal stops public pages and new certificates. It blocks no register, since a mark that was
 * made must not be lost, and goes to the coordinator, who settles the rest with the family.
 */
export function answerTakingPart(
  ctx: Context,
  userId: string,
  student: Child,
  choice: ConsentChoice & Pick<ConsentAnswer, 'method'>,
): Promise<void> {
  return writeAboutChild(ctx, student, async (tx) => {
    if (!(await recordConsent(tx, userId, student, { ...choice, purpose: 'taking_part' }))) return;
    await followAnswer(tx, userId, student, choice.granted);
  });
}
