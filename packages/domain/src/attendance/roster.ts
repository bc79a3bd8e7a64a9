import type { Day } from '../time';

/** An enrolment covers its first day and, once withdrawn, up to and including its last. */
export function isEnrolledOn(
  enrollment: { startDate: Day; endDate: Day | null },
  day: Day,
): boolean {
  return enrollment.startDate <= day && (enrollment.endDate === null || day <= enrollment.endDate);
}
