import { addDays, type Day } from '../time';

/**
 * Where an extra class stands with the coordinators. `held` came from a replaced phone or from
 * former staff, and stays cancelled and unknown to families until one of its items is accepted.
 */
export const EXTRA_STATES = ['held', 'new', 'counted', 'uncounted'] as const;
export type ExtraState = (typeof EXTRA_STATES)[number];

interface Times {
  startsAt: number;
  endsAt: number;
}

/** Two extra classes of a course are one if they share at least half of the shorter one's time. */
export function isSameClass(a: Times, b: Times): boolean {
  const shared = Math.min(a.endsAt, b.endsAt) - Math.max(a.startsAt, b.startsAt);
  return 2 * shared >= Math.min(a.endsAt - a.startsAt, b.endsAt - b.startsAt);
}

/** A course may need an extra class to finish its work, for a month after its last day. */
export function takesExtraClasses({ endDate }: { endDate: Day }, today: Day): boolean {
  return today <= addDays(endDate, 30);
}
