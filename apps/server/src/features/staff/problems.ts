import { defineProblems } from '../../platform/http/problem';

export const staffProblems = defineProblems({
  last_coordinator: [409, 'A hub needs a coordinator. Add another one first.'],
  successor_not_staff: [400, "Sessions can only be handed to someone on this hub's staff."],
});
