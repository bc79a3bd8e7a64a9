import type { CourseRecord } from '@makerspace/domain/courses/schemas';
import { addDays, type Day, dayOf, instantOn } from '@makerspace/domain/time';

import type { CourseValues } from './CourseFields';

/** A course's next run: as long again, after it, with the children who stayed to its end. */
export function nextTermOf(
  course: CourseRecord,
  today: Day,
): CourseValues & { studentIds: string[] } {
  const startDate = course.endDate < today ? today : addDays(course.endDate, 1);
  const length = instantOn(course.endDate) - instantOn(course.startDate);
  return {
    title: course.title,
    summary: course.summary,
    certThresholdPct: String(course.certThresholdPct),
    startDate,
    endDate: dayOf(instantOn(startDate) + length),
    studentIds: course.enrollments.flatMap(({ endDate, studentId }) => (endDate ? [] : studentId)),
  };
}
