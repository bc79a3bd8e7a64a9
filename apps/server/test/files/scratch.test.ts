import { existsSync } from 'node:fs';
import { utimes } from 'node:fs/promises';

import { expect, test } from 'vitest';

import { removeAbandonedScratch, withScratchFolder } from '../../src/platform/files/scratch';

test('a scratch folder goes when its work fails', async () => {
  const folder = await withScratchFolder((path) => Promise.reject(path)).catch((path) => path);
  expect(existsSync(folder)).toBe(false);
});

test('an abandoned folder is removed, and one in use is not', () =>
  withScratchFolder((inUse) =>
    withScratchFolder(async (abandoned) => {
      await utimes(abandoned, 0, 0);
      await removeAbandonedScratch();
      expect([inUse, abandoned].map(existsSync)).toEqual([true, false]);
    }),
  ));
