import { type Day, hasEnded } from '../time';

export const SHORTFALLS = ['course_running', 'no_marks', 'below_threshold'] as const;
export type Shortfall = (typeof SHORTFALLS)[number];

/** Why attendance does not earn a certificate, or null if it does. */
export function shortfallOf(
  course: { endDate: Day; certThresholdPct: number },
  percentage: number | null,
  now: number,
): Shortfall | null {
  if (!hasEnded(course, now)) return 'course_running';
  if (percentage === null) return 'no_marks';
  return percentage < course.certThresholdPct ? 'below_threshold' : null;
}
