import { defineProblems } from '../../platform/http/problem';

export const privacyProblems = defineProblems({
  too_many_data_requests: [409, 'Wait for an answer to your earlier requests about this child.'],
  request_answered: [409, 'This request has been answered already.'],
  request_withdrawn: [409, 'This request was taken back, or has lapsed.'],
  erasure_not_done: [409, 'An erasure request is met by erasing the child.'],
});
