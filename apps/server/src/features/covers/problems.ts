import { defineProblems } from '../../platform/http/problem';

export const coverProblems = defineProblems({
  cover_too_late: [409, 'The session has ended or is cancelled.'],
  cover_taken: [409, 'Another trainer has already taken this session.'],
  cover_withdrawn: [409, 'This cover request was withdrawn.'],
  cover_own_session: [403, 'A trainer cannot cover their own session.'],
});
