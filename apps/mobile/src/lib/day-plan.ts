import type { OfflineSession } from '@makerspace/domain/attendance/offline-schemas';
import { isLocked } from '@makerspace/domain/attendance/windows';
import { dayOf } from '@makerspace/domain/time';

export interface DayPlan {
  /** Colleagues' too, since a trainer may have to take one at no notice. */
  today: OfflineSession[];
  /** The trainer's earlier sessions whose registers can still be changed. */
  open: OfflineSession[];
  /** The trainer's first session after today. */
  next: OfflineSession | undefined;
}

/** Sorts sessions, given earliest first, around the day in Colombo at `now`. */
export function planDay(
  sessions: OfflineSession[],
  trainerId: string | undefined,
  now: number,
): DayPlan {
  const today = dayOf(now);
  const taught = sessions.filter((it) => it.trainerId === trainerId && it.status !== 'cancelled');
  return {
    today: sessions.filter((session) => dayOf(session.startsAt) === today),
    open: taught.filter(
      (it) => dayOf(it.startsAt) < today && !isLocked(Date.parse(it.endsAt), now),
    ),
    next: taught.find((session) => dayOf(session.startsAt) > today),
  };
}
