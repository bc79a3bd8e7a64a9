import { type Day, toIso } from './time';

/** The first day of a day's month, or of the month that is `shift` months later. */
export function firstOfMonth(day: Day, shift = 0): Day {
  const [year = 0, month = 0] = day.split('-').map(Number);
  return toIso(Date.UTC(year, month - 1 + shift)).slice(0, 10);
}
