import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { readPhones } from '../../src/features/roster/read/phones';

const FIRST = '+94770000101';
const SECOND = '+94710000102';

describe('a phone cell', () => {
  it.each([
    ...['0770000101', '077 000 0101', '077-0000101', '077/0000101', '(077) 000 0101'],
    ...['770000101', '94770000101', '+94 (0) 77 000 0101', '0094 77 000 0101', '077.000.0101'],
    ...['770000101.0', '770000101,00', '770,000,101', '9.4770000101E+10', '7,70000101E8'],
    ...["'0770000101", '="0770000101"', '\u202a+94 77 000 0101\u202c', '077\u00a0000\u00a00101'],
    ...['０７７００００１０１', '0770000101 (mother)', 'අම්මා: 077 000 0101', 'tel:+94770000101'],
  ])('reads %s', (cell) => {
    expect(readPhones(cell)).toEqual({ mobiles: [FIRST], faults: [] });
  });

  it.each([' / ', '/', ',', '; ', ' ', '\n', ' - ', ' or ', ' & ', ' හෝ ', ' (father) '])(
    'reads two numbers parted by %j',
    (between) => {
      const found = readPhones(`077 000 0101${between}+94 71 000 0102`);
      expect(found).toEqual({ mobiles: [FIRST, SECOND], faults: [] });
    },
  );

  it.each([
    ['9.47700E+10', 'phone_rounded'],
    ['7,7E+08', 'phone_rounded'],
    ['94770000000', 'phone_rounded'],
    ['011 200 0107', 'phone_landline'],
    ['112000107', 'phone_landline'],
    ['+971 50 123 4567', 'phone_foreign'],
    ['+7 771 234 5678', 'phone_foreign'],
    ['077 000 010', 'phone_invalid'],
    ['077 000 01011', 'phone_invalid'],
    ['077OOO0101', 'phone_invalid'],
    ['771234567V', 'phone_invalid'],
    ['2027-01-06', 'phone_invalid'],
  ])('takes no number from %s, and says %s', (cell, fault) => {
    const { mobiles, faults } = readPhones(cell);
    expect(mobiles).toEqual([]);
    expect(faults[0]).toBe(fault);
  });

  it('keeps a mobile apart from the landline or the shorthand beside it', () => {
    expect(readPhones('011 200 0107 077 000 0101')).toEqual({
      mobiles: [FIRST],
      faults: ['phone_landline'],
    });
    expect(readPhones('0770000101/2')).toEqual({ mobiles: [FIRST], faults: ['phone_invalid'] });
  });

  it.each(['', '-', 'N/A', 'none', '0'])('counts %j as empty', (cell) => {
    expect(readPhones(cell)).toEqual({ mobiles: [], faults: [] });
  });

  it('reads any numbers, in any mix of spellings', () => {
    const number = fc.record({
      digits: fc.stringMatching(/^7\d{7}[1-9]$/),
      prefix: fc.constantFrom('', '0', '94', '+94', '+94 ', '0094 '),
      gap: fc.constantFrom('', ' ', '-'),
    });
    fc.assert(
      fc.property(
        fc.array(number, { minLength: 1, maxLength: 3 }),
        fc.constantFrom(' ', ' / ', ',', '\n', ' and '),
        (numbers, between) => {
          const cell = numbers
            .map(
              ({ digits, prefix, gap }) =>
                prefix + digits.replace(/^(..)(...)/, `$1${gap}$2${gap}`),
            )
            .join(between);
          const mobiles = numbers.map(({ digits }) => `+94${digits}`);
          expect(readPhones(cell)).toEqual({ mobiles, faults: [] });
        },
      ),
      { seed: 7, numRuns: 500 },
    );
  });
});
