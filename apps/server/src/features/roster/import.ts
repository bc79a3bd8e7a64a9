import type { Course } from '@makerspace/domain/courses/schemas';
import type { RosterQuery, RosterResult } from '@makerspace/domain/roster/schemas';

import { audit } from '../../platform/audit';
import type { Context } from '../../platform/context';
import { writeInHub } from '../../platform/write';
import { readUser } from '../auth/users';
import { courseProblems } from '../courses/problems';
import { courseFinder } from './course-titles';
import { type KeyedRoster, readInWorker, writeSheetInWorker } from './jobs';
import { hasher, hubKey } from './keys';
import { type Plan, planImport } from './plan';
import { knownStudents, saveChildren } from './queries';
import { worded } from './remarks';

function summarize({ problems, layout }: KeyedRoster, plan: Plan): RosterResult {
  const known = plan.children.filter((child) => child.known);
  return {
    created: plan.children.length - known.length,
    unchanged: known.length,
    linked: known.reduce((sum, child) => sum + child.newPhones.length, 0),
    enrolled: plan.children.reduce((sum, child) => sum + child.newCourseIds.size, 0),
    problems: worded([...problems, ...plan.problems]),
    notices: worded(plan.notices),
    layout,
  };
}

export async function importRoster(
  ctx: Context,
  actorId: string,
  hubId: string,
  bytes: Buffer,
  { dryRun, courseId, sheet }: RosterQuery,
): Promise<RosterResult> {
  const key = hubKey(ctx.secret, hubId);
  const roster = await readInWorker({ bytes, sheet, key });

  async function makePlan(at: Context): Promise<{ plan: Plan; courses: Course[] }> {
    const courses = await at.db
      .selectFrom('courses')
      .selectAll()
      .where('hubId', '=', hubId)
      .execute();
    if (courseId && !courses.some(({ id }) => id === courseId)) {
      throw courseProblems.different_hub();
    }
    const plan = planImport({
      entries: roster.entries,
      known: await knownStudents(at, hubId),
      findCourses: courseFinder(courses, at.now()),
      courseIds: courseId ? [courseId] : [],
      hash: hasher(key),
    });
    return { plan, courses };
  }

  if (dryRun) return summarize(roster, (await makePlan(ctx)).plan);

  // Planned under the hub's lock, so that one file sent twice at once adds each child once.
  const { result, codes } = await writeInHub(
    ctx,
    hubId,
    ['students', 'guardians', 'rosters'],
    async (tx) => {
      const { plan, courses } = await makePlan(tx);
      const result = summarize(roster, plan);
      const details = { created: result.created, unchanged: result.unchanged };
      await audit(tx, { action: 'roster_imported', actorId, hubId, details });
      return { result, codes: await saveChildren(tx, actorId, hubId, plan.children, courses) };
    },
  );

  const { language } = await readUser(ctx, actorId);
  const workbook = await writeSheetInWorker({ bytes, sheet, codes, language });
  return { ...result, sheet: workbook.toString('base64') };
}
