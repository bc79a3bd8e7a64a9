import type { Mark } from '../attendance/marks';
import { tally } from '../attendance/tally';
import { type Day, hasEnded } from '../time';

export const SHORTFALLS = ['course_running', 'no_marks', 'below_threshold'] as const;
export type Shortfall = (typeof SHORTFALLS)[number];

interface Threshold {
  certThresholdPct: number;
}

function meets({ certThresholdPct }: Threshold, percentage: number | null): boolean {
  return percentage !== null && percentage >= certThresholdPct;
}

/** Why attendance does not earn a certificate, or null if it does. */
export function shortfallOf(
  course: Threshold & { endDate: Day },
  percentage: number | null,
  now: number,
): Shortfall | null {
  if (!hasEnded(course, now)) return 'course_running';
  if (meets(course, percentage)) return null;
  return percentage === null ? 'no_marks' : 'below_threshold';
}

/**
 * The percentage leaves out excused sessions and those before a child joined, so one session can
 * make 100%. Few is under half of the whole course, or under its threshold if that asks for less.
 */
export function areFewSessions(course: Threshold, attended: number, sessionCount: number): boolean {
  const share = Math.round((attended * 100) / sessionCount);
  return share < Math.min(50, course.certThresholdPct);
}

/** The preferences that give the highest percentage, the lowest, and none at all. */
const EXTREMES: (Mark | null)[][] = [
  ['present', 'late', 'excused', null, 'absent'],
  ['absent', 'excused', null, 'present', 'late'],
  ['excused', null, 'absent', 'present', 'late'],
];

/**
 * Whether eligibility hangs on how waiting corrections are decided. Each session has the marks that
 * it could end up with: the one that stands, and those asked for.
 */
export function hangsOnCorrections(course: Threshold, sessions: (Mark | null)[][]): boolean {
  const results = EXTREMES.map((order) =>
    meets(
      course,
      tally(sessions.map((marks) => order.find((mark) => marks.includes(mark)) ?? null)).percentage,
    ),
  );
  return new Set(results).size > 1;
}
