// How the server judges one item that is well formed, new, and for a session of the sender's hub.
import { dayOf, instantOn } from '../time';
import type { HoldReason } from './marks';
import { outranks, type Ranked } from './rank';
import { CLOCK_TOLERANCE_MS, GRACE_MS, isLocked } from './windows';

export interface Arrival {
  /** The server's clock. */
  now: number;
  /** The device's uncorrected clock at sending. */
  deviceTime?: number;
  /** Tells this user's device from every other. */
  device: string;
  /** When another phone replaced this one. */
  replacedAt: number | null;
  fromFormerStaff: boolean;
}

export interface Candidate extends Omit<Ranked, 'doubtful'> {
  kind: 'mark' | 'note';
  value: string | null;
  clockOffsetMs?: number;
  offRoster: boolean;
}

export interface CurrentEntry extends Ranked {
  value: string | null;
  device: string;
}

export interface Verdict {
  doubtful: boolean;
  heldReason: HoldReason | null;
  /** The item now stands for its subject. */
  wins: boolean;
}

interface SessionTimes {
  startsAt: number;
  endsAt: number;
  createdAt: number;
}

function isImpossible(stamp: number, session: SessionTimes, now: number): boolean {
  if (stamp > now + CLOCK_TOLERANCE_MS) return true;
  return stamp < session.createdAt && stamp < instantOn(dayOf(session.startsAt));
}

function hasClockMoved({ clockOffsetMs }: Candidate, { now, deviceTime }: Arrival): boolean {
  if (clockOffsetMs === undefined || deviceTime === undefined) return false;
  return Math.abs(now - deviceTime - clockOffsetMs) > CLOCK_TOLERANCE_MS;
}

export function judge(
  item: Candidate,
  session: SessionTimes,
  current: CurrentEntry | undefined,
  arrival: Arrival,
): Verdict {
  const impossible = isImpossible(item.stamp, session, arrival.now);
  const doubtful = impossible || hasClockMoved(item, arrival);
  const madeAt = impossible ? arrival.now : item.stamp;
  const { id, stamp, fill } = item;
  const ranksFirst = !current || outranks({ id, stamp, fill, doubtful }, current);
  const differs = current !== undefined && current.value !== item.value;

  function reasonToHold(): HoldReason | null {
    if (item.kind === 'mark') {
      if (isLocked(session.endsAt, madeAt)) return 'after_lock';
      if (arrival.now > session.endsAt + GRACE_MS) return 'arrived_late';
      if (item.offRoster) return 'not_on_roster';
      if (doubtful && !fill && !ranksFirst && differs) return 'doubtful_clock';
    }
    if (arrival.replacedAt !== null) {
      const overwrites = ranksFirst && differs && current.device !== arrival.device;
      if (madeAt > arrival.replacedAt || overwrites) return 'replaced_phone';
    }
    return arrival.fromFormerStaff ? 'former_staff' : null;
  }

  const heldReason = reasonToHold();
  return { doubtful, heldReason, wins: ranksFirst && heldReason === null };
}
