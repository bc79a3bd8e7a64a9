import type { Course } from '@makerspace/domain/courses/schemas';
import type { RosterCourse } from '@makerspace/domain/roster/schemas';
import { hasEnded } from '@makerspace/domain/time';

import { groupBy } from '../../platform/db/bulk';
import type { KeyedEntry } from './keys';
import { comparable } from './read/words';

export interface CourseMatches {
  titles: RosterCourse[];
  /** The titles in a row's course cells. */
  of(cells: string[]): RosterCourse[];
}

/** A title means the one course of that name that has not ended, or the one that was chosen for it. */
export function matchCourses(
  entries: KeyedEntry[],
  courses: Course[],
  chosen: Map<string, string>,
  now: number,
): CourseMatches {
  const byTitle = groupBy(courses, (course) => comparable(course.title));
  // A title may itself hold a comma, so a cell is a list only when it is no title.
  const titlesIn = (cell: string): string[] =>
    byTitle.has(comparable(cell))
      ? [cell]
      : cell.split(/[,;/|\n]/).flatMap((part) => part.trim() || []);

  function match(title: string, key: string): RosterCourse {
    const all = (comparable(title) && byTitle.get(comparable(title))) || [];
    const [current, rival] = all.filter((course) => !hasEnded(course, now));
    if (current && !rival) return { key, title, courseId: current.id };
    const doubt = rival ? 'course_ambiguous' : all.length > 0 ? 'course_ended' : 'course_unknown';
    const courseId = courses.find(({ id }) => id === chosen.get(key))?.id ?? null;
    return { key, title, courseId, doubt, isAnswered: !!courseId || chosen.get(key) === 'none' };
  }

  const titles = new Map<string, RosterCourse>();
  for (const title of entries.flatMap((entry) => entry.courses).flatMap(titlesIn)) {
    if (!titles.has(comparable(title)))
      titles.set(comparable(title), match(title, String(titles.size)));
  }
  return {
    titles: [...titles.values()],
    of: (cells) => cells.flatMap(titlesIn).flatMap((title) => titles.get(comparable(title)) ?? []),
  };
}
