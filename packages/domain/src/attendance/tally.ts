import { dayOf } from '../time';
import type { ExtraState } from './extra-classes';
import type { Mark } from './marks';
import { type EnrolledDays, isCovered } from './roster';

export type MarkCounts = Record<Mark, number>;

export interface Tally {
  counts: MarkCounts;
  /** Null when there is nothing to count. */
  percentage: number | null;
}

export function isAttended(mark: Mark | null): boolean {
  return mark === 'present' || mark === 'late';
}

export interface CountedSession {
  status: string;
  isSpecial: boolean | number;
  startsAt: number | string;
  extra: ExtraState | null | undefined;
}

/** Every percentage leaves out cancelled, special and future sessions, and uncounted extra ones. */
export function isCounted(session: CountedSession, now: number): boolean {
  return (
    session.status !== 'cancelled' &&
    !session.isSpecial &&
    (!session.extra || session.extra === 'counted') &&
    new Date(session.startsAt).getTime() <= now
  );
}

/** Whether a child's mark at a session counts, given the child's enrolments in its course. */
export function countsTowardsCourse(
  session: CountedSession,
  enrollments: EnrolledDays[],
  now: number,
): boolean {
  return isCounted(session, now) && isCovered(enrollments, dayOf(session.startsAt));
}

/** (present + late) / (marked − excused) × 100, rounded half up. Null stands for no mark. */
export function tally(marks: Iterable<Mark | null>): Tally {
  const counts: MarkCounts = { present: 0, late: 0, absent: 0, excused: 0 };
  for (const mark of marks) if (mark) counts[mark] += 1;
  const attended = counts.present + counts.late;
  const expected = attended + counts.absent;
  // Multiplying first keeps an exact half exact.
  return { counts, percentage: expected ? Math.round((attended * 100) / expected) : null };
}
