import { defineProblems } from '../../platform/http/problem';

export const sessionProblems = defineProblems({
  ends_before_start: [400, 'A session must end after it starts.'],
  session_too_long: [400, 'A session lasts at most 24 hours.'],
  not_staff: [400, "The trainer is not on this hub's staff."],
  title_needs_special: [400, 'Only a special session has a title and a description.'],
  marked_session_moved: [409, 'A session with marks cannot move to a future day.'],
  trainer_busy: [409, 'The trainer has another session at that time.'],
  hub_closed: [409, 'The hub is closed on that day.'],
});
