import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ta } from 'date-fns/locale/ta';

import type { Language } from './people';
import { si } from './sinhala-locale';
import { addDays, type Day, dayOf, timeOf } from './time';

/** Epoch milliseconds or ISO 8601. It is always shown as Colombo's time. */
type Instant = number | string;

const LOCALES = { en: enUS, ta, si };

const DAY_PATTERNS = {
  /** 6 Jan */
  short: { en: 'd MMM', ta: 'MMM d', si: 'MMM d' },
  /** Wed 6 Jan */
  weekday: { en: 'EEE d MMM', ta: 'EEEE, MMM d', si: 'MMM d, EEEE' },
  /** 6 January 2027 */
  long: { en: 'd MMMM y', ta: 'd MMMM y', si: 'y MMMM d' },
  /** Wednesday 6 January */
  full: { en: 'EEEE d MMMM', ta: 'EEEE, MMMM d', si: 'MMMM d, EEEE' },
};
export type DayStyle = keyof typeof DAY_PATTERNS;

const TIME_PATTERNS = { en: 'h:mm\u00a0aaa', ta: 'aaaaa\u00a0h:mm', si: 'a\u00a0h:mm' };
const A_MONDAY = '2001-01-01';

/** date-fns prints in the device's zone, so it is given Colombo's wall clock as a local date. */
function print(day: Day, pattern: string, language: Language, time = '12:00'): string {
  return format(new Date(`${day}T${time}:00`), pattern, { locale: LOCALES[language] });
}

export function formatDay(day: Day, language: Language, style: DayStyle = 'long'): string {
  return print(day, DAY_PATTERNS[style][language], language);
}

/** The month that a day falls in: January 2027. */
export function formatMonth(day: Day, language: Language): string {
  return print(day, language === 'si' ? 'y MMMM' : 'MMMM y', language);
}

/** 6 January – 3 March 2027, with both years when they differ. */
export function formatDayRange(first: Day, last: Day, language: Language): string {
  const [from, to] = [formatDay(first, language), formatDay(last, language)];
  if (first === last) return from;
  const year = first.slice(0, 4);
  if (!last.startsWith(year)) return `${from} – ${to}`;
  return language === 'si'
    ? `${from} – ${to.replace(`${year} `, '')}`
    : `${from.replace(` ${year}`, '')} – ${to}`;
}

/** A time of day given as `HH:mm`: 3:30 pm. */
export function formatClock(time: string, language: Language): string {
  return print(A_MONDAY, TIME_PATTERNS[language], language, time);
}

export function formatTime(instant: Instant, language: Language): string {
  return formatClock(timeOf(instant), language);
}

/** 3:30 – 5:00 pm, naming the half of the day once when both ends share it. */
export function formatTimeRange(start: Instant, end: Instant, language: Language): string {
  const [from, to] = [formatTime(start, language), formatTime(end, language)];
  if (timeOf(start) < '12' !== timeOf(end) < '12') return `${from} – ${to}`;
  const digits = (instant: Instant): string => print(A_MONDAY, 'h:mm', language, timeOf(instant));
  return language === 'en' ? `${digits(start)} – ${to}` : `${from} – ${digits(end)}`;
}

/** Wed 6 Jan · 3:30 pm */
export function formatDateTime(instant: Instant, language: Language): string {
  return `${formatDay(dayOf(instant), language, 'weekday')} · ${formatTime(instant, language)}`;
}

/** Wed 6 Jan · 3:30 – 5:00 pm */
export function formatDateTimeRange(start: Instant, end: Instant, language: Language): string {
  return `${formatDay(dayOf(start), language, 'weekday')} · ${formatTimeRange(start, end, language)}`;
}

/** The seven weekdays, from Monday. `short` fits a calendar's column. */
export function weekdayNames(language: Language, width: 'short' | 'wide' = 'wide'): string[] {
  return Array.from({ length: 7 }, (_, index) =>
    print(addDays(A_MONDAY, index), width === 'short' ? 'EEEEEE' : 'EEEE', language),
  );
}
