import type { Mark } from '../attendance/marks';
import { isAttended } from '../attendance/tally';

/** Staff are shown a child who has missed this many sessions running. */
export const MISSED_RUNNING = 3;

/** The absences since the child last came, from marks in order of time. Excused days are passed over. */
export function missedLately<Row extends { mark: Mark }>(marks: Row[]): Row[] {
  const cameAt = marks.map(({ mark }) => isAttended(mark)).lastIndexOf(true);
  return marks.slice(cameAt + 1).filter(({ mark }) => mark === 'absent');
}

/** An apology can be sent, or taken back, until its session starts. */
export function takesApologies(
  session: { status: string; startsAt: number | string },
  now: number,
): boolean {
  return session.status !== 'cancelled' && new Date(session.startsAt).getTime() > now;
}
