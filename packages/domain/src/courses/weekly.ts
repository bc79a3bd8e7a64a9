import { addDays, type Day, weekdayOf } from '../time';

/** More than this from one weekly pattern is a mistyped year. */
export const MAX_WEEKLY_SESSIONS = 400;

/** The days from `first` to `last` that fall on the weekdays, where 0 is Monday. */
export function weeklyDays(first: Day, last: Day, weekdays: number[]): Day[] {
  const days: Day[] = [];
  for (const weekday of new Set(weekdays)) {
    const firstOne = addDays(first, (weekday - weekdayOf(first) + 7) % 7);
    for (let day = firstOne; day <= last; day = addDays(day, 7)) days.push(day);
  }
  return days.sort();
}
