import { QUERY_CACHE } from '@makerspace/sync/caches';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createQueryStorage, QUERY_BUDGET } from '@/services/query-storage';

import { memoryStorage } from './phone';

test('cached queries stay within their budget across launches, and spare other records', async () => {
  const write = fc.record({
    query: fc.nat(12),
    size: fc.nat(QUERY_BUDGET / 3),
    relaunch: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(write, { maxLength: 40, size: 'max' }), async (writes) => {
      const disk = memoryStorage();
      disk.records.set('queue/ada/item/1', '');
      let cache = createQueryStorage(disk, () => 'ada');
      for (const { query, size, relaunch } of writes) {
        if (relaunch) cache = createQueryStorage(disk, () => 'ada');
        const key = `${QUERY_CACHE}-ada-${query}`;
        await cache.setItem(key, 'x'.repeat(size));
        // An answer too large to keep must not leave an older one in its place.
        expect((await cache.getItem(key))?.length).toBe(size > QUERY_BUDGET / 4 ? undefined : size);
        const used = [...disk.records.values()].reduce((sum, { length }) => sum + length, 0);
        expect(used).toBeLessThanOrEqual(QUERY_BUDGET);
      }
      expect(disk.records.has('queue/ada/item/1')).toBe(true);
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('an answer that arrives after its user has left is not stored', async () => {
  const disk = memoryStorage();
  await createQueryStorage(disk, () => undefined).setItem(`${QUERY_CACHE}-ada`, 'children');
  await createQueryStorage(disk, () => 'bob').setItem(`${QUERY_CACHE}-ada`, 'children');
  expect(disk.records.size).toBe(0);
});
