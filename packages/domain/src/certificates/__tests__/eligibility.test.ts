import { expect, test } from 'vitest';

import { instantOn } from '../../time';
import { shortfallOf } from '../eligibility';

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
