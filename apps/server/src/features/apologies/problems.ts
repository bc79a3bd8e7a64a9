import { defineProblems } from '../../platform/http/problem';

export const apologyProblems = defineProblems({
  apologies_closed: [409, 'The session has started or was cancelled, so an apology cannot change.'],
  not_expected: [409, 'The child is not expected at this session.'],
});
