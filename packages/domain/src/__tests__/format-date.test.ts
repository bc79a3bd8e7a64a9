import { afterEach, expect, test, vi } from 'vitest';

import {
  formatClock,
  formatDateTime,
  formatDay,
  formatDayRange,
  formatMonth,
  formatTimeRange,
  weekdayNames,
} from '../format-date';

const plain = (text: string) => text.replaceAll('\u00a0', ' ');
afterEach(() => vi.unstubAllEnvs());

test.each(['UTC', 'Asia/Dubai', 'America/Los_Angeles', 'Pacific/Kiritimati'])(
  'a device in %s shows Colombo’s day and time',
  (zone) => {
    vi.stubEnv('TZ', zone);
    expect(plain(formatDateTime('2027-01-05T19:00:00Z', 'en'))).toBe('Wed 6 Jan · 12:30 am');
    // Los Angeles skips this hour.
    expect(plain(formatDateTime('2027-03-14T02:30:00+05:30', 'en'))).toBe('Sun 14 Mar · 2:30 am');
  },
);

test('each language has its own words and order', () => {
  expect(formatDay('2027-04-08', 'en')).toBe('8 April 2027');
  expect(formatDay('2027-04-08', 'ta')).toBe('8 ஏப்ரல் 2027');
  expect(formatDay('2027-04-08', 'si')).toBe('2027 අප්\u200dරේල් 8');
  expect(formatMonth('2027-01-06', 'si')).toBe('2027 ජනවාරි');
  expect(plain(formatClock('15:05', 'si'))).toBe('ප.ව. 3:05');
  expect(plain(formatClock('09:00', 'ta'))).toBe('மு.ப 9:00');
});

test('weeks start on Monday', () => {
  expect(weekdayNames('en', 'short')).toEqual(['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su']);
  expect(weekdayNames('si')).toMatchObject({ 0: 'සඳුදා', 6: 'ඉරිදා' });
  expect(weekdayNames('ta')).toMatchObject({ 0: 'திங்கள்', 6: 'ஞாயிறு' });
});

test('a range says once what both ends share', () => {
  const at = (time: string) => `2027-01-06T${time}:00+05:30`;
  expect(plain(formatTimeRange(at('15:30'), at('17:00'), 'en'))).toBe('3:30 – 5:00 pm');
  expect(plain(formatTimeRange(at('11:00'), at('12:00'), 'en'))).toBe('11:00 am – 12:00 pm');
  expect(plain(formatTimeRange(at('15:30'), at('17:00'), 'si'))).toBe('ප.ව. 3:30 – 5:00');
  expect(formatDayRange('2027-01-06', '2027-03-03', 'en')).toBe('6 January – 3 March 2027');
  expect(formatDayRange('2026-12-01', '2027-03-03', 'en')).toBe('1 December 2026 – 3 March 2027');
  expect(formatDayRange('2027-01-06', '2027-03-03', 'si')).toBe('2027 ජනවාරි 6 – මාර්තු 3');
});
