import { DAY_MS } from '../time';
import type { SessionSummary } from './schemas';

export interface Span {
  startsAt: number | string;
  endsAt: number | string;
}

const epoch = (instant: number | string): number => new Date(instant).getTime();

export function overlap(a: Span, b: Span): boolean {
  return epoch(a.startsAt) < epoch(b.endsAt) && epoch(b.startsAt) < epoch(a.endsAt);
}

export function isRegular({ isSpecial, extra }: SessionSummary): boolean {
  return !isSpecial && !extra;
}

/** A session's place in its course's weekly pattern, which it keeps when it alone is moved. */
export function slotOf({ plannedAt, startsAt }: SessionSummary): number {
  return epoch(plannedAt ?? startsAt);
}

export function sharesSlot(session: SessionSummary, startsAt: number): boolean {
  return (slotOf(session) - startsAt) % (7 * DAY_MS) === 0;
}

/**
 * The course's later sessions on the same weekday and at the same time, earliest first.
 * Those that have been held are history, and are left out.
 */
export function laterInSlot(first: SessionSummary, ofCourse: SessionSummary[]): SessionSummary[] {
  if (!isRegular(first)) return [];
  return ofCourse.filter((session) => {
    const isLater = slotOf(session) > slotOf(first) && sharesSlot(session, slotOf(first));
    return isRegular(session) && isLater && session.status !== 'completed';
  });
}
