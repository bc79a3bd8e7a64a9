import fc from 'fast-check';
import { expect, test } from 'vitest';

import { MARKS } from '../attendance/marks';
import { tally } from '../attendance/tally';
import { formatPhone, normalizePhone } from '../phone';
import { addDays, dayOf, hasEnded, instantOn, timeOf, weekdayOf } from '../time';

fc.configureGlobal({ seed: 2027, numRuns: 300 });

test('the percentage is rounded half up, as exact arithmetic would', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...MARKS), { maxLength: 400, size: 'max' }), (marks) => {
      const attended = BigInt(marks.filter((mark) => mark === 'present' || mark === 'late').length);
      const expected = BigInt(marks.filter((mark) => mark !== 'excused').length);
      const exact = expected ? Number((attended * 200n + expected) / (expected * 2n)) : null;
      expect(tally(marks).percentage).toBe(exact);
    }),
  );
});

test('days and times agree with the zone database', () => {
  const colombo = new Intl.DateTimeFormat('sv', {
    timeZone: 'Asia/Colombo',
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const minutes = fc.integer({ min: Date.UTC(2007, 0) / 60_000, max: Date.UTC(2060, 0) / 60_000 });
  fc.assert(
    fc.property(minutes, (minute) => {
      const instant = minute * 60_000;
      expect(`${dayOf(instant)} ${timeOf(instant)}`).toBe(colombo.format(instant));
      expect(instantOn(dayOf(instant), timeOf(instant))).toBe(instant);
    }),
  );
});

test("today is Colombo's, weeks start on Monday, and a course ends when its last day is over", () => {
  expect(dayOf('2027-01-05T19:00Z')).toBe('2027-01-06');
  expect(weekdayOf('2027-01-04')).toBe(0);
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
  expect(hasEnded({ endDate: '2027-01-05' }, Date.parse('2027-01-05T18:29:59Z'))).toBe(false);
  expect(hasEnded({ endDate: '2027-01-05' }, Date.parse('2027-01-05T18:30:00Z'))).toBe(true);
});

test('every spelling of a mobile number gives one form', () => {
  const prefixes = fc.constantFrom('', '0', '94', '+94', '0094', '+94 (0)');
  fc.assert(
    fc.property(
      prefixes,
      fc.stringMatching(/^7\d{8}$/),
      fc.constantFrom('', ' ', '-'),
      (prefix, digits, gap) => {
        const typed = [prefix, digits.slice(0, 2), digits.slice(2, 5), digits.slice(5)].join(gap);
        expect(normalizePhone(typed)).toBe(`+94${digits}`);
        expect(normalizePhone(formatPhone(`+94${digits}`))).toBe(`+94${digits}`);
      },
    ),
  );
  for (const typed of ['011 200 0107', '077 123 456', '+447712345678', '']) {
    expect(normalizePhone(typed)).toBeNull();
  }
});
