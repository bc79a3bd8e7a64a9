import { defineProblems } from '../../platform/http/problem';

export const textProblems = defineProblems({
  bulletin_outdated: [409, 'Its days have passed, or its sessions have changed again.'],
});
