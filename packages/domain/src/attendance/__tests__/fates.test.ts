import fc from 'fast-check';
import { expect, test } from 'vitest';

import { fatesOf } from '../fates';

const drawnItem = fc.record({
  stamp: fc.nat(5),
  syncedAt: fc.nat(2),
  fill: fc.boolean(),
  doubtful: fc.boolean(),
  value: fc.constantFrom('present', 'absent', null),
  sender: fc.constantFrom(['a', 'phone'], ['a', 'phone'], ['a', 'browser'], ['b', 'tablet']),
  heldReason: fc.constantFrom(null, null, null, 'after_lock'),
  act: fc.constantFrom(...Array(9).fill(null), 'withdrawal'),
});

/** Every item's fate after each arrival, when only those that `isKept` are weighed. */
function fatesInTurn(drawn, isKept) {
  const items = [];
  return drawn.map(({ sender: [markedBy, device], ...fields }, index) => {
    items.push({ ...fields, id: `item ${index}`, markedBy, device, walkIn: false, decision: null });
    const weighed = items.filter(isKept);
    fatesOf(weighed).forEach((fate, at) => Object.assign(weighed[at], fate));
    return items.map(({ stands, lost, decision }) => `${stands} ${lost} ${decision}`).join();
  });
}

test('leaving spent items out changes no fate, whatever arrives later', () => {
  let leftOut = 0;
  const isUnspent = ({ spent }) => !(spent && ++leftOut);
  fc.assert(
    fc.property(fc.array(drawnItem, { maxLength: 30, size: 'max' }), (drawn) => {
      expect(fatesInTurn(drawn, isUnspent)).toEqual(fatesInTurn(drawn, () => true));
    }),
    { seed: 2027, numRuns: 600 },
  );
  expect(leftOut).toBeGreaterThan(1000);
});

test('of any number of marks and clears from one device, all but the last two are spent', () => {
  const about = { markedBy: 'a', device: 'phone', fill: false, doubtful: false, walkIn: false };
  const items = Array.from({ length: 100 }, (_, at) => ({
    ...about,
    id: `item ${at}`,
    stamp: at,
    syncedAt: at,
    value: at % 2 ? null : 'late',
    heldReason: null,
    decision: null,
    act: null,
  }));
  expect(fatesOf(items).flatMap(({ spent }, at) => (spent ? [] : at))).toEqual([98, 99]);
});
