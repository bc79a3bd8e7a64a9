import {
  type DayStyle,
  formatClock,
  formatDateTime,
  formatDateTimeRange,
  formatDay,
  formatDayRange,
  formatMonth,
  formatTime,
  formatTimeRange,
} from '@makerspace/domain/format-date';
import type { Day } from '@makerspace/domain/time';

import { useLanguage } from './useLanguage';

type Instant = number | string;

export interface Format {
  day: (day: Day, style?: DayStyle) => string;
  dayRange: (first: Day, last: Day) => string;
  month: (day: Day) => string;
  clock: (time: string) => string;
  time: (instant: Instant) => string;
  timeRange: (start: Instant, end: Instant) => string;
  dateTime: (instant: Instant) => string;
  dateTimeRange: (start: Instant, end: Instant) => string;
}

/** Dates and times in the chosen language, in Colombo's time. */
export function useFormat(): Format {
  const language = useLanguage();
  return {
    day: (day, style) => formatDay(day, language, style),
    dayRange: (first, last) => formatDayRange(first, last, language),
    month: (day) => formatMonth(day, language),
    clock: (time) => formatClock(time, language),
    time: (instant) => formatTime(instant, language),
    timeRange: (start, end) => formatTimeRange(start, end, language),
    dateTime: (instant) => formatDateTime(instant, language),
    dateTimeRange: (start, end) => formatDateTimeRange(start, end, language),
  };
}
