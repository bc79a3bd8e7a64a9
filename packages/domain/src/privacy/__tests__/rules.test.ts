import fc from 'fast-check';
import { expect, test } from 'vitest';

import { NOTICE_VERSION } from '../notice';
import { dueDateOf, needsAnswer, takingPartStanding } from '../rules';

const answer = (recordedBy: string, granted: boolean, noticeVersion = NOTICE_VERSION) => ({
  recordedBy,
  granted,
  noticeVersion,
  method: recordedBy.startsWith('staff') ? ('paper' as const) : ('app' as const),
});

const GUARDIANS = ['mother', 'father'];

test.each([
  ['2027-01-06T04:00:00Z', '2027-02-06'],
  ['2027-01-05T19:00:00Z', '2027-02-06'],
  ['2027-01-31T04:00:00Z', '2027-02-28'],
  ['2027-12-15T04:00:00Z', '2028-01-15'],
])('a request made at %s is due on %s', (asked, due) => {
  expect(dueDateOf(Date.parse(asked))).toBe(due);
});

test.each([
  ['waiting', []],
  ['granted', [answer('mother', true)]],
  ['granted', [answer('staff', true)]],
  ['granted', [answer('mother', false), answer('mother', true)]],
  ['refused', [answer('staff', true), answer('staff2', false)]],
  ['refused', [answer('mother', true), answer('staff', false)]],
  ['granted', [answer('staff', false), answer('mother', true)]],
  ['waiting', [answer('former', true)]],
  ['refused', [answer('mother', true), answer('former', false)]],
  ['granted', [answer('former', false), answer('mother', true)]],
])('taking part is %s after %j', (standing, answers) => {
  expect(takingPartStanding(answers, GUARDIANS)).toBe(standing);
});

test("nobody else can overrule a guardian's refusal", () => {
  const others = fc.array(
    fc.tuple(fc.constantFrom('father', 'staff', 'former'), fc.boolean()).map((it) => answer(...it)),
  );
  fc.assert(
    fc.property(others, others, (before, after) => {
      const answers = [...before, answer('mother', false), ...after];
      expect(takingPartStanding(answers, GUARDIANS)).toBe('refused');
    }),
    { seed: 1 },
  );
});

test('each guardian is asked once for each notice, unless there is a form', () => {
  expect(needsAnswer([answer('father', true)], 'mother')).toBe(true);
  expect(needsAnswer([answer('mother', false)], 'mother')).toBe(false);
  expect(needsAnswer([answer('staff', true)], 'mother')).toBe(false);
  expect(needsAnswer([answer('mother', true, NOTICE_VERSION - 1)], 'mother')).toBe(true);
});
