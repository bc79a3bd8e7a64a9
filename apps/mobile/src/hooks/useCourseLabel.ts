import { courseLabel, type DatedTitle } from '@makerspace/domain/courses/label';

import { useLanguage } from './useLanguage';
import { useOfflineData } from './useOfflineData';

/** Names a course for staff: with its dates, if another course of their hubs has its title. */
export function useCourseLabel(): (course: DatedTitle) => string {
  const language = useLanguage();
  const courses = useOfflineData().hubs.flatMap((hub) => hub.courses);
  return (course) => courseLabel(course, courses, language);
}
