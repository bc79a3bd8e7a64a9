import { defineProblems } from './problem';

export const problems = defineProblems({
  invalid_input: [400, 'The request is not valid.'],
  unauthorized: [401, 'Sign in first.'],
  device_changed: [401, 'This account was signed in on another phone.'],
  forbidden: [403, 'Your role does not allow this.'],
  not_found: [404, 'There is no such record.'],
  id_taken: [409, 'Another record has this id.'],
  saved_earlier: [412, 'An earlier request has already created this record.'],
  too_large: [413, 'The request is too large.'],
  unsupported_type: [415, 'The request has a content type that this route does not take.'],
  rate_limited: [429, 'Too many requests. Wait a moment and try again.'],
  unavailable: [503, 'The server could not do this just now. Try again.'],
});
