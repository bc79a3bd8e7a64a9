import type { Mark } from '../attendance/marks';
import { isAttended } from '../attendance/tally';
import { DAY_MS } from '../time';

export const STARS = [1, 2, 3, 4, 5] as const;
export const MAX_SESSION_NOTE = 500;
export const MAX_COURSE_TEXT = 1000;

/** Counted from the first submission, so an edit never extends it. */
export const COURSE_EDIT_MS = 14 * DAY_MS;

export function editableUntil(feedback: { submittedAt: number | string }): number {
  return new Date(feedback.submittedAt).getTime() + COURSE_EDIT_MS;
}

/** Present or late at a session that has begun and still stands. Only these can be rated. */
export function wasAttended(
  session: { status: string; startsAt: number | string; mark: Mark | null },
  now: number,
): boolean {
  return (
    isAttended(session.mark) &&
    session.status !== 'cancelled' &&
    new Date(session.startsAt).getTime() <= now
  );
}

export interface Ratings {
  count: number;
  /** To one decimal place, and null when there are no ratings. */
  average: number | null;
  /** How many gave one star, two stars, and so on. */
  spread: number[];
}

export function summarize(groups: { stars: number; count: number }[]): Ratings {
  const spread = STARS.map((stars) =>
    groups.reduce((sum, group) => sum + (group.stars === stars ? group.count : 0), 0),
  );
  const count = spread.reduce((sum, some) => sum + some);
  const total = spread.reduce((sum, some, index) => sum + some * (index + 1), 0);
  return { count, spread, average: count ? Math.round((total * 10) / count) / 10 : null };
}
