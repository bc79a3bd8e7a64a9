import { defineProblems } from '../../platform/http/problem';

export const sessionProblems = defineProblems({
  ends_before_start: [400, 'A session must end after it starts.'],
  not_staff: [400, "The trainer is not on this hub's staff."],
});
