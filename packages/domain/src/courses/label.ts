import { formatDayRange } from '../format-date';
import type { Language } from '../people';
import type { Course } from './schemas';

export type DatedTitle = Pick<Course, 'title' | 'startDate' | 'endDate'>;

/** A course's title, with its dates if another of the courses that it is shown among shares it. */
export function courseLabel(course: DatedTitle, among: DatedTitle[], language: Language): string {
  const title = course.title.toLowerCase();
  const namesakes = among.filter((other) => other.title.toLowerCase() === title);
  if (namesakes.length < 2) return course.title;
  return `${course.title} (${formatDayRange(course.startDate, course.endDate, language)})`;
}
