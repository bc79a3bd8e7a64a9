import type { Day } from '../time';

/** A longer closure is a mistyped year. */
export const CLOSURE_LIMITS = { reason: 120, days: 366 };

export function closureOn<Days extends { from: Day; to: Day }>(
  closures: Days[],
  day: Day,
): Days | undefined {
  return closures.find(({ from, to }) => from <= day && day <= to);
}
