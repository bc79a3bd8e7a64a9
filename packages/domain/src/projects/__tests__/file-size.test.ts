import { expect, test } from 'vitest';

import { formatFileSize } from '../file-size';

test.each([
  [12, '1 kB'],
  [1_023_000, '999 kB'],
  [1_024_000, '1.0 MB'],
  [20 * 2 ** 20, '20.0 MB'],
])('%i bytes read as %s', (bytes, text) => {
  expect(formatFileSize(bytes)).toBe(text.replace(' ', '\u00a0'));
});
