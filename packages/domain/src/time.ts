/** A calendar day in Asia/Colombo, as `YYYY-MM-DD`. Days compare and sort as text. */
export type Day = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Sri Lanka has kept UTC+5:30 all year since 2006, so no zone database is needed on the phone. */
const COLOMBO_OFFSET_MS = 330 * MINUTE_MS;

export function toIso(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

function wallClock(instant: number | string): string {
  return toIso(new Date(instant).getTime() + COLOMBO_OFFSET_MS);
}

/** The day in Colombo at an instant (epoch milliseconds or ISO 8601). */
export function dayOf(instant: number | string): Day {
  return wallClock(instant).slice(0, 10);
}

/** The time in Colombo at an instant, as `HH:mm`. */
export function timeOf(instant: number | string): string {
  return wallClock(instant).slice(11, 16);
}

/** The instant at which Colombo's clocks show `time` (`HH:mm`) on `day`. */
export function instantOn(day: Day, time = '00:00'): number {
  return Date.parse(`${day}T${time}:00Z`) - COLOMBO_OFFSET_MS;
}

export function addDays(day: Day, count: number): Day {
  return dayOf(instantOn(day) + count * DAY_MS);
}

/** 0 for Monday through 6 for Sunday. */
export function weekdayOf(day: Day): number {
  return (new Date(`${day}T00:00:00Z`).getUTCDay() + 6) % 7;
}

/** A course has ended once its last day is over. */
export function hasEnded(course: { endDate: Day }, now: number): boolean {
  return course.endDate < dayOf(now);
}
