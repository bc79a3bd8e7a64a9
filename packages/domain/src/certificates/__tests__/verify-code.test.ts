import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  groupVerifyCode,
  readVerifyCodes,
  VERIFY_CODE_LENGTH,
  verifyCodeFrom,
} from '../verify-code';

const codes = fc
  .uint8Array({ minLength: VERIFY_CODE_LENGTH, maxLength: VERIFY_CODE_LENGTH })
  .map(verifyCodeFrom);

test('a code holds 80 bits, in equally likely symbols that do not look alike', () => {
  const symbols = verifyCodeFrom(Uint8Array.from({ length: 256 }, (_, byte) => byte));
  const distinct = [...new Set(symbols)];
  expect(VERIFY_CODE_LENGTH * Math.log2(distinct.length)).toBeGreaterThanOrEqual(80);
  expect(distinct.map((symbol) => symbols.split(symbol).length - 1)).toEqual(Array(32).fill(8));
  expect(symbols).not.toMatch(/[ILOU]/);
});

test('a code is printed in fours', () => {
  expect(groupVerifyCode('7K2M9QXD4TB0HW3E')).toBe('7K2M-9QXD-4TB0-HW3E');
});

test('a code reads back however it is typed', () => {
  const separators = fc.constantFrom('', '-', ' ', ' – ', '\u00a0', '\u200d', '\n');
  fc.assert(
    fc.property(codes, separators, fc.constantFrom('1', 'I', 'l'), (code, separator, one) => {
      const typed = groupVerifyCode(code).replaceAll('-', separator).replaceAll('0', 'O');
      expect(readVerifyCodes(` ${typed.toLowerCase().replaceAll('1', one)} `)).toContain(code);
      expect(readVerifyCodes(`https://hub.example/verify/${code}?lang=ta`)).toContain(code);
      expect(readVerifyCodes(`(see https://hub.example/verify/${code}).`)).toContain(code);
      expect(readVerifyCodes(`Code: ${typed} is on it`)).toContain(code);
    }),
    { seed: 4 },
  );
});

test.each(['', '7K2M-9QXD-4TB0', '7K2M-9QXD-4TB0-HW3E1', '7K2M-9QXD-4TB0-HW3U', 'සහතිකය'])(
  '%j is not a code',
  (typed) => expect(readVerifyCodes(typed)).toEqual([]),
);
