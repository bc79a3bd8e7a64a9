import type { Course } from '@makerspace/domain/courses/schemas';
import { hasEnded } from '@makerspace/domain/time';

import { groupBy } from '../../platform/db/bulk';
import { comparable } from './read/words';

type TitleFault = 'course_unknown' | 'course_ambiguous';
export type CourseFinder = (cells: string[]) => string[] | TitleFault;

/** Turns a row's course cells into course ids. A title used term after term means the current one. */
export function courseFinder(courses: Course[], now: number): CourseFinder {
  const byTitle = groupBy(courses, (course) => comparable(course.title));

  // A title may itself hold a comma, so a cell is a list only when it is no title.
  const titlesIn = (cell: string): string[] =>
    byTitle.has(comparable(cell))
      ? [comparable(cell)]
      : cell
          .split(/[,;/|\n]/)
          .filter((part) => part.trim())
          .map(comparable);

  return (cells) => {
    const ids: string[] = [];
    for (const title of cells.flatMap(titlesIn)) {
      const all = (title && byTitle.get(title)) || [];
      const current = all.filter((course) => !hasEnded(course, now));
      const [course, rival] = current.length > 0 ? current : all;
      if (!course) return 'course_unknown';
      if (rival) return 'course_ambiguous';
      ids.push(course.id);
    }
    return ids;
  };
}
