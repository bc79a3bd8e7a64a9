import { DAY_MS, MINUTE_MS } from '../time';

/** How far a clock may be off before its stamps are doubted. */
export const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;

/** How long a delayed item, a replaced phone or a former trainer is still heard. */
export const GRACE_MS = 30 * DAY_MS;

/** A device keeps sessions from this many days back to this many ahead. */
export const OFFLINE_DAYS = 30;

/** Whether a register is locked at an instant: more than 7 days after its session's end. */
export function isLocked(sessionEndsAt: number, at: number): boolean {
  return at > sessionEndsAt + 7 * DAY_MS;
}

/** How far back a coordinator is shown registers that were not taken. */
export const MISSING_REGISTER_DAYS = 120;
