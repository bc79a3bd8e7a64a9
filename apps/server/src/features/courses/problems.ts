import { MAX_WEEKLY_SESSIONS } from '@makerspace/domain/courses/weekly';

import { defineProblems } from '../../platform/http/problem';

export const courseProblems = defineProblems({
  different_hub: [400, 'The student and the course belong to different hubs.'],
  last_day_before_first: [400, 'The last day is before the first.'],
  starts_after_course: [400, 'The course has ended by that day.'],
  no_weekly_sessions: [400, 'None of those weekdays falls within the course.'],
  too_many_sessions: [400, `That would add over ${MAX_WEEKLY_SESSIONS} sessions. Check the dates.`],
  sessions_outside_course: [409, 'Sessions lie outside the new dates. Agree to cancel them.'],
  marked_outside_course: [409, 'A session outside the new dates has marks already.'],
  enrollments_overlap: [409, 'The student has another enrolment in this course on those days.'],
  enrollment_has_marks: [409, 'The student has marks in this course. Withdraw them instead.'],
  marks_left_out: [409, 'Marks outside the new dates would stop counting.'],
  course_has_marks: [409, 'A course with marks cannot be deleted.'],
  course_has_certificates: [409, 'A course with certificates cannot be deleted.'],
});
