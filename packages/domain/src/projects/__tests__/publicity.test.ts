import fc from 'fast-check';
import { expect, test } from 'vitest';

import { formatFileSize } from '../file-size';
import { combineConsents } from '../publicity';

const [yes, no] = [true, false].map((granted) => ({ granted, isGuardian: true }));
const former = (answer) => ({ ...answer, isGuardian: false });

test.each([
  [[], 'waiting'],
  [[yes], 'granted'],
  [[no, yes], 'refused'],
  [[former(yes)], 'waiting'],
  [[yes, former(no)], 'waiting'],
  [[former(no), yes], 'granted'],
])('the answers %j give %s', (answers, consent) => {
  expect(combineConsents(answers)).toBe(consent);
});

test("a page needs a present guardian's agreement, and no present guardian's refusal", () => {
  const answers = fc.array(fc.constantFrom(yes, no, former(yes), former(no)), { maxLength: 6 });
  const isSafe = fc.property(
    answers,
    (given) => combineConsents(given) !== 'granted' || (given.includes(yes) && !given.includes(no)),
  );
  fc.assert(isSafe, { seed: 3 });
});

test.each([
  [12, '1 kB'],
  [1_023_000, '999 kB'],
  [1_024_000, '1.0 MB'],
  [20 * 2 ** 20, '20.0 MB'],
])('%i bytes read as %s', (bytes, text) => {
  expect(formatFileSize(bytes)).toBe(text.replace(' ', '\u00a0'));
});
