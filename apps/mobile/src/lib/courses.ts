import type { Course } from '@makerspace/domain/courses/schemas';
import { type Day, dayOf, hasEnded } from '@makerspace/domain/time';

/** Courses that are running or still to start, earliest first. */
export function currentCourses(courses: Course[], now: number): Course[] {
  return courses
    .filter((course) => !hasEnded(course, now))
    .sort((a, b) => a.startDate.localeCompare(b.startDate));
}

export function endedCourses(courses: Course[], now: number): Course[] {
  return courses
    .filter((course) => hasEnded(course, now))
    .sort((a, b) => b.endDate.localeCompare(a.endDate));
}

/** Today for a course that is under way, so that earlier sessions are left alone. */
export function joiningDay(course: Course, now: number): Day {
  return hasEnded(course, now) || dayOf(now) < course.startDate ? course.startDate : dayOf(now);
}
