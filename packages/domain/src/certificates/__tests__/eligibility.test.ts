import fc from 'fast-check';
import { expect, test } from 'vitest';

import { MARKS } from '../../attendance/marks';
import { tally } from '../../attendance/tally';
import { instantOn } from '../../time';
import { areFewSessions, hangsOnCorrections, shortfallOf } from '../eligibility';

const course = { endDate: '2027-01-05', certThresholdPct: 75 };
const midnight = instantOn('2027-01-06');

test('the threshold itself is enough, once the last day is over in Colombo', () => {
  expect(shortfallOf(course, 75, midnight)).toBeNull();
  expect(shortfallOf(course, 74, midnight)).toBe('below_threshold');
  expect(shortfallOf(course, 100, midnight - 1)).toBe('course_running');
});

test('nothing to count is never eligible, even with a threshold of 0', () => {
  expect(shortfallOf({ ...course, certThresholdPct: 0 }, null, midnight)).toBe('no_marks');
});

test('few sessions are under half of the course, unless its threshold asks for less', () => {
  expect([1, 3, 4].map((attended) => areFewSessions(course, attended, 8))).toEqual([
    true,
    true,
    false,
  ]);
  expect(areFewSessions({ certThresholdPct: 38 }, 3, 8)).toBe(false);
});

test('a result hangs on corrections exactly when two ways of deciding them disagree', () => {
  const choices = fc.array(fc.constantFrom(...MARKS, null), { minLength: 1, maxLength: 3 });
  fc.assert(
    fc.property(fc.array(choices, { maxLength: 5 }), fc.nat(100), (sessions, certThresholdPct) => {
      const registers = sessions.reduce<typeof sessions>(
        (all, marks) => all.flatMap((register) => marks.map((mark) => [...register, mark])),
        [[]],
      );
      const rule = { ...course, certThresholdPct };
      const results = registers.map(
        (marks) => !shortfallOf(rule, tally(marks).percentage, midnight),
      );
      expect(hangsOnCorrections(rule, sessions)).toBe(new Set(results).size > 1);
    }),
    { seed: 4, numRuns: 500, examples: [[[['absent', 'excused', 'present']], 0]] },
  );
});
