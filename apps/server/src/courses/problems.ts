import { defineProblems } from '../http/problem';

export const problems = defineProblems({
  different_hub: [400, 'The student and the course belong to different hubs.'],
});
