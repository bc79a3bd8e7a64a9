import { defineProblems } from '../../platform/http/problem';

export const attendanceProblems = defineProblems({
  register_too_long: [413, 'This course has too many students for a printed register.'],
});
