import { defineProblems } from '../../platform/http/problem';

export const hubProblems = defineProblems({
  hub_exists: [409, 'Another hub, open or closed, has this name and district.'],
});
