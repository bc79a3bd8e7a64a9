import type { ChangeKind } from '@makerspace/domain/events';
import { answersByKey } from '@makerspace/domain/roster/answers';
import type { RosterQuery, RosterResult } from '@makerspace/domain/roster/schemas';

import { audit } from '../../platform/audit';
import type { Context } from '../../platform/context';
import { writeInHub } from '../../platform/write';
import { readUser } from '../auth/users';
import { courseProblems } from '../courses/problems';
import { unlinkGuardian } from '../students/unlinking';
import { matchCourses } from './course-titles';
import { type KeyedRoster, readInWorker, writeSheetInWorker } from './jobs';
import { hasher, hubKey } from './keys';
import { type Plan, planImport } from './plan';
import { knownStudents, saveChildren } from './queries';
import { type Caution, worded } from './remarks';
import { type Joining, planJoinings } from './start-dates';

interface Proposal {
  plan: Plan;
  joinings: Joining[];
  result: RosterResult;
}

async function propose(
  ctx: Context,
  hubId: string,
  { entries, problems, layout }: KeyedRoster,
  query: RosterQuery,
): Promise<Proposal> {
  const { courseId } = query;
  const all = await ctx.db.selectFrom('courses').selectAll().where('hubId', '=', hubId).execute();
  if (courseId && !all.some(({ id }) => id === courseId)) throw courseProblems.different_hub();

  const courses = matchCourses(entries, all, answersByKey(query.courses), ctx.now());
  const plan = planImport({
    entries,
    known: await knownStudents(ctx, hubId),
    courses,
    courseIds: courseId ? [courseId] : [],
    answers: answersByKey(query.children),
    hash: hasher(hubKey(ctx.secret, hubId)),
  });
  const joinings = await planJoinings(ctx, all, plan.children, query.from);

  const known = plan.children.filter((child) => child.known);
  const unlinks = answersByKey(query.unlink);
  const kept = plan.leftNumbers.filter(({ key }) => !unlinks.has(key));
  const result = {
    created: plan.children.length - known.length,
    unchanged: known.length,
    linked: known.reduce((sum, child) => sum + child.newPhones.length, 0),
    unlinked: plan.leftNumbers.length - kept.length,
    enrolled: plan.children.reduce((sum, child) => sum + child.newCourseIds.size, 0),
    problems: worded([...problems, ...plan.problems]),
    notices: worded([
      ...plan.notices,
      ...kept.map(({ row, publicCode }): Caution => ({ row, code: 'guardian_left', publicCode })),
    ]),
    questions: plan.questions,
    leftNumbers: plan.leftNumbers,
    courses: courses.titles,
    startDates: joinings.map(({ course, startDate }) => ({ courseId: course.id, startDate })),
    layout,
  };
  return { plan, joinings, result };
}

export async function importRoster(
  ctx: Context,
  actorId: string,
  hubId: string,
  bytes: Buffer,
  query: RosterQuery,
): Promise<RosterResult> {
  const upload = { bytes, reading: query };
  const roster = await readInWorker({ ...upload, key: hubKey(ctx.secret, hubId) });
  if (query.dryRun) return (await propose(ctx, hubId, roster, query)).result;

  // Planned under the hub's lock, so that one file sent twice at once adds each child once.
  const kinds: ChangeKind[] = ['students', 'guardians', 'rosters'];
  const { result, codes } = await writeInHub(ctx, hubId, kinds, async (tx) => {
    const { plan, joinings, result } = await propose(tx, hubId, roster, query);
    const details = { created: result.created, unchanged: result.unchanged };
    // A repeat adds nobody. Guardians who are linked or unlinked have entries of their own.
    if (result.created > 0 || joinings.length > 0)
      await audit(tx, { action: 'roster_imported', actorId, hubId, details });
    const codes = await saveChildren(tx, actorId, hubId, plan.children, joinings);
    const unlinks = answersByKey(query.unlink);
    for (const { key, studentId: id, guardianId } of plan.leftNumbers) {
      const wrongNumber = unlinks.get(key) === 'wrong';
      if (unlinks.has(key))
        await unlinkGuardian(tx, actorId, { id, hubId }, guardianId, { wrongNumber });
    }
    return { result, codes };
  });

  const { language } = await readUser(ctx, actorId);
  const workbook = await writeSheetInWorker({ ...upload, codes, language });
  return { ...result, sheet: workbook.toString('base64') };
}
