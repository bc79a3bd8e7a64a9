import { MISSED_RUNNING, missedLately } from '@makerspace/domain/absences/rules';
import type { Absentee } from '@makerspace/domain/absences/schemas';
import { countsTowardsCourse, isAttended } from '@makerspace/domain/attendance/tally';
import { dayOf, toIso } from '@makerspace/domain/time';

import type { Context } from '../../platform/context';
import { groupBy } from '../../platform/db/bulk';
import { guardianPhonesAt } from '../students/guardian-phones';
import { badgesOf } from '../students/queries';

/**
 * The children in running courses who have missed their last sessions, of one course or of all
 * together, the longest run first. A child who was withdrawn needs no call.
 */
export async function listAbsentees(
  ctx: Context,
  hubId: string,
  withPhones: boolean,
): Promise<Absentee[]> {
  const now = ctx.now();
  const marks = await ctx.db
    .selectFrom('courses')
    .innerJoin('sessions', 'sessions.courseId', 'courses.id')
    .innerJoin('marks', 'marks.sessionId', 'sessions.id')
    .innerJoin('enrollments as place', (join) =>
      join
        .onRef('place.courseId', '=', 'courses.id')
        .onRef('place.studentId', '=', 'marks.studentId'),
    )
    .select(['marks.studentId', 'mark', 'sessions.courseId', 'title'])
    .select(['startsAt', 'status', 'isSpecial', 'extra', 'place.startDate', 'place.endDate'])
    .where('courses.hubId', '=', hubId)
    .where('courses.endDate', '>=', dayOf(now))
    .where((eb) => eb('place.endDate', 'is', null).or('place.endDate', '>', dayOf(now)))
    .where('startsAt', '<=', now)
    .orderBy('startsAt')
    .execute();
  const telling = marks.filter((it) => isAttended(it.mark) || countsTowardsCourse(it, [it], now));
  const marksOf = groupBy(telling, (it) => it.studentId);
  const students = await badgesOf(ctx, marksOf.keys());
  const phonesOf = withPhones ? await guardianPhonesAt(ctx, hubId) : undefined;

  const absentees = [...students.values()].flatMap((student) => {
    const own = marksOf.get(student.id) ?? [];
    const run = [own, ...groupBy(own, (it) => it.courseId).values()]
      .map(missedLately)
      .reduce((longest, next) => (next.length > longest.length ? next : longest));
    if (!run[0] || run.length < MISSED_RUNNING) return [];
    return {
      student,
      missed: run.length,
      since: toIso(run[0].startsAt),
      courseTitles: [...new Set(run.map(({ title }) => title))],
      guardianPhones: phonesOf?.(student.id),
    };
  });
  return absentees.sort((a, b) => b.missed - a.missed);
}
