import { CLOCK_TOLERANCE_MS, OFFLINE_DAYS } from '@makerspace/domain/attendance/windows';
import { DAY_MS, MINUTE_MS, toIso } from '@makerspace/domain/time';
import { v7 } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { bestEffort } from './best-effort';
import { readJson } from './json';
import type { Envelope } from './kinds/handler';
import type { Ports } from './ports';

const KEY = 'clock';
/** A smaller change is the network's jitter. */
const JITTER_MS = 1000;

export interface ClockState {
  /** What to add to the device's clock to get the server's. */
  offsetMs: number;
  /** The server's time when it was last heard from. */
  heardAt: number | null;
}

/** `corrected`: wrong by a known amount. `implausible`: it has jumped since the server was heard. */
export type ClockFault = 'corrected' | 'implausible';

export interface Clock {
  store: StoreApi<ClockState>;
  load(): Promise<void>;
  /** The best guess at the server's time. */
  now(): number;
  /** Learns the offset from a reply to a request that left at `sentAt` by the device's clock. */
  hear(serverTime: number, sentAt: number): Promise<void>;
  /** A UUID that sorts by time, which keeps the server's index compact. */
  newId(): string;
  /** The id and time of a new item. Each time is later than the last, so items keep their order. */
  stamp(): Pick<Envelope, 'id' | 'clientMarkedAt'>;
}

export function clockFault({ offsetMs, heardAt }: ClockState, now: number): ClockFault | null {
  const silence = now - (heardAt ?? now);
  if (silence < -CLOCK_TOLERANCE_MS || silence > OFFLINE_DAYS * DAY_MS) return 'implausible';
  return Math.abs(offsetMs) > CLOCK_TOLERANCE_MS ? 'corrected' : null;
}

export function createClock({ storage, deviceTime, randomBytes }: Ports): Clock {
  const store = createStore<ClockState>(() => ({ offsetMs: 0, heardAt: null }));
  const now = (): number => deviceTime() + store.getState().offsetMs;
  const newId = (): string => v7({ msecs: Math.max(0, now()), random: randomBytes(16) });
  let lastStamp = -Infinity;

  return {
    store,
    now,
    newId,

    stamp() {
      // A clock that has been put right starts afresh.
      const isAhead = lastStamp >= now() && lastStamp < now() + CLOCK_TOLERANCE_MS;
      lastStamp = isAhead ? lastStamp + 1 : now();
      return { id: newId(), clientMarkedAt: toIso(lastStamp) };
    },

    async load() {
      const saved = await readJson<ClockState>(storage, KEY);
      if (saved && Number.isFinite(saved.offsetMs)) store.setState(saved);
    },

    async hear(serverTime, sentAt) {
      const roundTrip = deviceTime() - sentAt;
      // The app slept, or the clock was changed, while the request was out.
      if (roundTrip < 0 || roundTrip > MINUTE_MS) return;
      const measured = Math.round(serverTime - sentAt - roundTrip / 2);
      const { offsetMs } = store.getState();
      const hasMoved = Math.abs(measured - offsetMs) > JITTER_MS + roundTrip / 2;
      store.setState({ offsetMs: hasMoved ? measured : offsetMs, heardAt: serverTime });
      await bestEffort(storage.write([[KEY, JSON.stringify(store.getState())]]));
    },
  };
}
