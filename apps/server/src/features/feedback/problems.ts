import { defineProblems } from '../../platform/http/problem';

export const feedbackProblems = defineProblems({
  not_attended: [403, 'Only a session at which the child was present or late can be rated.'],
  course_not_finished: [403, 'Feedback on a course opens once it has ended, to those who took it.'],
  feedback_locked: [403, 'Course feedback can be edited for 14 days after it is first sent.'],
});
