import type { Course } from '@makerspace/domain/courses/schemas';
import { type Day, dayOf, hasEnded } from '@makerspace/domain/time';

import type { Context } from '../../platform/context';
import { anyOf } from '../../platform/db/bulk';
import type { Child } from './directory';

/** A course that gains children, and the day from which they are on its registers. */
export interface Joining {
  course: Course;
  startDate: Day;
}

/** Once a course has marks, children join it today, so that no finished register lacks them. */
export async function planJoinings(
  { db, now }: Context,
  courses: Course[],
  children: Child[],
  chosen: Day | undefined,
): Promise<Joining[]> {
  const joinedIds = new Set(children.flatMap((child) => [...child.newCourseIds]));
  const marked = await db
    .selectFrom('sessions')
    .innerJoin('marks', 'marks.sessionId', 'sessions.id')
    .select('courseId')
    .distinct()
    .where('courseId', 'in', anyOf(db, joinedIds))
    .execute();
  return courses
    .filter(({ id }) => joinedIds.has(id))
    .map((course) => {
      const isUnderWay = !hasEnded(course, now()) && marked.some((it) => it.courseId === course.id);
      const day = chosen ?? (isUnderWay ? dayOf(now()) : course.startDate);
      const [, startDate = day] = [course.startDate, day, course.endDate].sort();
      return { course, startDate };
    });
}
