import type { Day } from '../time';

export interface EnrolledDays {
  startDate: Day;
  endDate: Day | null;
}

/** An enrolment covers its first day and, once withdrawn, up to and including its last. */
export function isEnrolledOn(enrollment: EnrolledDays, day: Day): boolean {
  return enrollment.startDate <= day && (enrollment.endDate === null || day <= enrollment.endDate);
}

export function isCovered(enrollments: EnrolledDays[], day: Day): boolean {
  return enrollments.some((enrollment) => isEnrolledOn(enrollment, day));
}

/** Whether a child is expected at a session, given their answer to an invitation to it, if any. */
export function isExpected(isEnrolled: boolean, invitationStatus: string | undefined): boolean {
  return invitationStatus === 'accepted' || (isEnrolled && invitationStatus !== 'declined');
}
