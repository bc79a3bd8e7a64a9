import { defineProblems } from '../../platform/http/problem';

export const authProblems = defineProblems({
  wrong_code: [401, 'That code is wrong or has expired.'],
  too_soon: [429, 'A code was sent less than a minute ago.'],
  number_capped: [429, 'This number has asked for as many codes as a day allows.'],
  codes_capped: [429, 'The server has texted as many codes as a day allows.'],
  locked: [429, 'Too many wrong codes. This number is locked for 15 minutes.'],
  unknown_phone: [404, 'No account has this number.'],
});
