import type { Course, Weekly } from '@makerspace/domain/courses/schemas';
import { MAX_WEEKLY_SESSIONS, weeklyDays } from '@makerspace/domain/courses/weekly';
import type { SessionSummary } from '@makerspace/domain/sessions/schemas';
import { instantOn, toIso } from '@makerspace/domain/time';

import type { Context } from '../../platform/context';
import { writeInHub } from '../../platform/write';
import { createSession, listSessionSummaries } from '../sessions/queries';
import { courseProblems } from './problems';

export function sessionsOf(ctx: Context, courseId: string): Promise<SessionSummary[]> {
  return listSessionSummaries(ctx, (eb) => eb('sessions.courseId', '=', courseId));
}

/** Adds the sessions that the course does not have yet, so a repeated request adds none. */
export function addWeeklySessions(
  ctx: Context,
  course: Course,
  { weekdays, startTime, endTime, trainerId, from = course.startDate }: Weekly,
): Promise<SessionSummary[]> {
  return writeInHub(ctx, course.hubId, ['sessions'], async (tx) => {
    const days = weeklyDays(
      from < course.startDate ? course.startDate : from,
      course.endDate,
      weekdays,
    );
    if (days.length === 0) throw courseProblems.no_weekly_sessions();
    if (days.length > MAX_WEEKLY_SESSIONS) throw courseProblems.too_many_sessions();

    const existing = await sessionsOf(tx, course.id);
    const taken = new Set(
      existing.filter(({ status }) => status !== 'cancelled').map(({ startsAt }) => startsAt),
    );
    const added = [];
    for (const day of days) {
      const startsAt = toIso(instantOn(day, startTime));
      if (taken.has(startsAt)) continue;
      const endsAt = toIso(instantOn(day, endTime));
      const fields = { courseId: course.id, trainerId, startsAt, endsAt, isSpecial: false };
      added.push(await createSession(tx, course.hubId, fields));
    }
    return added;
  });
}
