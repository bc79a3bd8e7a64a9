import { expect, test } from 'vitest';

import { judgeConsents, strictest } from '../consent';
import { NOTICE_VERSION } from '../notice';

const answer = (recordedBy: string, granted: boolean, noticeVersion = NOTICE_VERSION) => ({
  purpose: 'taking_part',
  recordedBy,
  granted,
  noticeVersion,
  method: recordedBy === 'staff' ? 'paper' : 'app',
});

test('each guardian is asked once for each notice, unless there is a form', () => {
  const isAsked = (...standing) =>
    judgeConsents({ standing, guardianIds: ['mother', 'father'] }, 'mother').needsAnswer;
  expect(isAsked(answer('father', true))).toBe(true);
  expect(isAsked(answer('mother', false))).toBe(false);
  expect(isAsked(answer('staff', true))).toBe(false);
  expect(isAsked(answer('staff', false))).toBe(false);
  expect(isAsked(answer('mother', true, NOTICE_VERSION - 1))).toBe(true);
});

test.each([
  [[], 'waiting'],
  [['granted', 'granted'], 'granted'],
  [['granted', 'waiting'], 'waiting'],
  [['waiting', 'refused', 'granted'], 'refused'],
])('a group with %j is %s', (statuses, status) => {
  expect(strictest(statuses)).toBe(status);
});
