import type { Mark } from './marks';

export type MarkCounts = Record<Mark, number>;

export interface Tally {
  counts: MarkCounts;
  /** Null when there is nothing to count. */
  percentage: number | null;
}

export function isAttended(mark: Mark | null): boolean {
  return mark === 'present' || mark === 'late';
}

/** Cancelled, special and future sessions are left out of every percentage. */
export function isCounted(
  session: { status: string; isSpecial: boolean | number; startsAt: number | string },
  now: number,
): boolean {
  return (
    session.status !== 'cancelled' &&
    !session.isSpecial &&
    new Date(session.startsAt).getTime() <= now
  );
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
