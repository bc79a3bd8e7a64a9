import fc from 'fast-check';
import { expect, test } from 'vitest';

import { instant } from '../../fields';
import { toIso } from '../../time';
import { winnerOf } from '../rank';

fc.configureGlobal({ seed: 2027, numRuns: 300 });

test('the winning item does not depend on the order of arrival', () => {
  const item = fc.record({
    id: fc.uuid(),
    stamp: fc.nat(3),
    fill: fc.boolean(),
    doubtful: fc.boolean(),
    value: fc.constantFrom('present', 'absent', null),
    markedBy: fc.constantFrom('a', 'b'),
  });
  const items = fc.uniqueArray(item, { minLength: 1, selector: (it) => it.id });
  const withShuffle = items.chain((all) =>
    fc.tuple(fc.constant(all), fc.shuffledSubarray(all, { minLength: all.length })),
  );
  fc.assert(fc.property(withShuffle, ([all, shuffled]) => winnerOf(all) === winnerOf(shuffled)));
});

// Oldest first. Each is an author, a tap or a fill, a value, and `?` for a doubtful stamp.
test.each([
  ['a tap absent, b fill present', 'absent'],
  ['a fill absent, a tap none, b fill present', 'present'],
  ['a tap absent, b tap none, a fill present', 'present'],
  ['a fill present, b tap none', null],
  ['a tap none, b tap absent ?', null],
  ['a tap absent, b tap none ?', 'absent'],
  ['a fill present, a fill none', null],
  ['a fill present, b fill absent, b fill none', 'present'],
  ['a tap absent, a fill none', 'absent'],
  ['a fill present, a fill none, a fill absent', 'absent'],
])('%s leaves %s', (story, expected) => {
  const items = story.split(', ').map((words, stamp) => {
    const [markedBy, kind, value = '', doubt] = words.split(' ');
    const flags = { fill: kind === 'fill', doubtful: doubt === '?' };
    return { id: '', stamp, markedBy, value: value === 'none' ? null : value, ...flags };
  });
  expect(winnerOf(items)?.value).toBe(expected);
});

test('a time that is accepted is still accepted once the server has written it in UTC', () => {
  const edges = [
    '0000-12-31T23:59:59',
    '0001-01-01T00:00:00',
    '9998-12-31T23:59:59',
    '9999-01-01T00:00:00',
  ];
  const times = edges.flatMap((edge) => ['Z', '+05:30', '-05:30'].map((offset) => edge + offset));
  const accepted = times.filter((time) => instant.safeParse(time).success);
  expect(accepted).toHaveLength(6);
  for (const time of accepted)
    expect(instant.safeParse(toIso(Date.parse(time))).success).toBe(true);
});
