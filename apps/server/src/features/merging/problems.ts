import { defineProblems } from '../../platform/http/problem';

export const mergingProblems = defineProblems({
  cannot_merge: [400, 'A merge takes two different students of one hub.'],
  already_merged: [409, 'This student has already been merged into another.'],
  both_certified: [409, 'Both have a valid certificate for one course. Revoke one of them first.'],
});
