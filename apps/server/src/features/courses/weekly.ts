import type { Course, Weekly } from '@makerspace/domain/courses/schemas';
import { MAX_WEEKLY_SESSIONS, vacantDays, weeklyDays } from '@makerspace/domain/courses/weekly';
import type { SessionSummary } from '@makerspace/domain/sessions/schemas';
import { type Day, instantOn, toIso } from '@makerspace/domain/time';
import { v4 as uuid } from 'uuid';

import type { Context } from '../../platform/context';
import { partId } from '../../platform/part-id';
import { writeInHub } from '../../platform/write';
import { addSessions } from '../sessions/changes';
import { closuresOf, sessionsOf, sessionsWithIds } from '../sessions/queries';
import type { Act } from '../sessions/questions';
import { courseProblems } from './problems';

/** Adds the weeks that the course does not have yet, apart from days when the hub is closed. */
export function addWeeklySessions(
  ctx: Context,
  act: Act,
  course: Course,
  { id = uuid(), weekdays, trainerId, from = course.startDate, ...times }: Weekly,
): Promise<SessionSummary[]> {
  return writeInHub(ctx, course.hubId, ['sessions'], async (tx) => {
    const days = weeklyDays(
      from < course.startDate ? course.startDate : from,
      course.endDate,
      weekdays,
    );
    if (days.length === 0) throw courseProblems.no_weekly_sessions();
    if (days.length > MAX_WEEKLY_SESSIONS) throw courseProblems.too_many_sessions();
    const idOn = (day: Day): string => partId(id, course.id, day, times.startTime);
    const earlier = await sessionsWithIds(tx, days.map(idOn));
    const earlierIds = new Set(earlier.map((session) => session.id));

    const vacant = vacantDays(
      days.filter((day) => !earlierIds.has(idOn(day))),
      times,
      await sessionsOf(tx, course.id),
      await closuresOf(tx, course.hubId),
    );
    const sessions = vacant.map((day) => ({
      id: idOn(day),
      courseId: course.id,
      trainerId,
      startsAt: toIso(instantOn(day, times.startTime)),
      endsAt: toIso(instantOn(day, times.endTime)),
      isSpecial: false,
    }));
    return [...earlier, ...(await addSessions(tx, act, course.hubId, sessions))];
  });
}
