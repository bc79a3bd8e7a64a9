// How the server judges one item that is well formed, new, and for a session of the sender's hub.
import { dayOf, instantOn } from '../time';
import type { StoredItem } from './fates';
import type { HoldReason } from './marks';
import { type Contender, winnerOf } from './rank';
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

export interface Candidate extends Omit<Contender, 'doubtful'> {
  kind: 'mark' | 'note' | NonNullable<StoredItem['act']>;
  clockOffsetMs?: number;
  /** The child is not on the roster, and was not added as a walk-in. */
  offRoster: boolean;
  /** A coordinator means it for a locked register. */
  approved: boolean;
}

export interface Verdict {
  doubtful: boolean;
  heldReason: HoldReason | null;
}

interface SessionTimes {
  startsAt: number;
  endsAt: number;
  createdAt: number;
  /** When it was last moved to another day. */
  movedAt: number | null;
}

function isImpossible(stamp: number, session: SessionTimes, now: number): boolean {
  if (stamp > now + CLOCK_TOLERANCE_MS) return true;
  return stamp < session.createdAt && stamp < instantOn(dayOf(session.startsAt));
}

function hasClockMoved({ clockOffsetMs }: Candidate, { now, deviceTime }: Arrival): boolean {
  if (clockOffsetMs === undefined || deviceTime === undefined) return false;
  return Math.abs(now - deviceTime - clockOffsetMs) > CLOCK_TOLERANCE_MS;
}

/** `rivals` are the items that already compete for the same subject. */
export function judge(
  item: Candidate,
  session: SessionTimes,
  rivals: StoredItem[],
  arrival: Arrival,
): Verdict {
  const impossible = isImpossible(item.stamp, session, arrival.now);
  const doubtful = impossible || hasClockMoved(item, arrival);
  const madeAt = impossible ? arrival.now : item.stamp;
  const current = rivals.find((rival) => rival.stands);
  const valueWithIt = (): string | null | undefined =>
    winnerOf<Contender>([...rivals, { ...item, doubtful }])?.value;

  function reasonToHold(): HoldReason | null {
    // A newcomer waits for a coordinator anyway, and a withdrawal changes no register.
    if (item.kind === 'newcomer' || item.kind === 'withdrawal') return null;
    if (item.kind === 'mark') {
      if (!item.approved && isLocked(session.endsAt, madeAt)) return 'after_lock';
      if (!item.approved && arrival.now > session.endsAt + GRACE_MS) return 'arrived_late';
      if (session.movedAt !== null && item.stamp < session.movedAt) return 'session_moved';
      if (item.offRoster) return 'not_on_roster';
      if (doubtful && !item.fill && valueWithIt() !== item.value) return 'doubtful_clock';
    }
    if (arrival.replacedAt !== null) {
      const overwrites =
        current && current.device !== arrival.device && valueWithIt() !== current.value;
      if (madeAt > arrival.replacedAt || overwrites) return 'replaced_phone';
    }
    return arrival.fromFormerStaff ? 'former_staff' : null;
  }

  return { doubtful, heldReason: reasonToHold() };
}
