import { expect, test } from 'vitest';

import { dueDateOf } from '../rules';

test.each([
  ['2027-01-06T04:00:00Z', '2027-02-06'],
  ['2027-01-05T19:00:00Z', '2027-02-06'],
  ['2027-01-31T04:00:00Z', '2027-02-28'],
  ['2027-12-15T04:00:00Z', '2028-01-15'],
])('a request made at %s is due on %s', (asked, due) => {
  expect(dueDateOf(Date.parse(asked))).toBe(due);
});
