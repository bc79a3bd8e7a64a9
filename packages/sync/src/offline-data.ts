import type {
  HubDetails,
  HubUpdate,
  OfflineSession,
  RegisterEntry,
} from '@makerspace/domain/attendance/offline-schemas';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { bestEffort } from './best-effort';
import { OFFLINE_CACHE } from './caches';
import { parseJson } from './json';
import { byStart, type OfflineCopy, withUpdates } from './offline-updates';
import type { Ports, StoredRecord } from './ports';
import type { Answer } from './queue-items';

/** Raise it when the copy gains a field: one that was stored under another is fetched again. */
const FORMAT = 2;

/** By subject: a student's id, or a note's field. */
export type Entries = Record<string, RegisterEntry>;

/** A session with the details of its hub. */
export interface Register {
  details: HubDetails;
  session: OfflineSession;
}

/** The small record that ties the others together. It is written last. */
interface Index {
  cursors: Record<string, string>;
  /**
   * By session: what the server has acknowledged since the last refresh. It is kept apart from
   * the sessions, so those hold only the server's own words and every device converges on them.
   */
  acknowledged: Record<string, Entries>;
  /** Likewise the acknowledged items that set no entry, such as an extra class. */
  delivered: Answer[];
  /** The server's time at the last refresh, or null before the first. */
  refreshedAt: number | null;
}

interface StoredIndex extends Index {
  format?: number;
  keys: string[];
}

export interface OfflineState extends Index, OfflineCopy {
  /** By session: registers outside the window, which were opened online and are not stored. */
  visited: Record<string, Register>;
}

export interface OfflineData {
  store: StoreApi<OfflineState>;
  setOwner(owner: string | null): void;
  reload(): Promise<void>;
  apply(updates: HubUpdate[], serverTime: number): Promise<void>;
  acknowledge(bySession: Record<string, Entries>, others: Answer[]): Promise<void>;
  visit(register: Register): void;
}

const EMPTY: OfflineState = {
  cursors: {},
  acknowledged: {},
  delivered: [],
  refreshedAt: null,
  hubs: [],
  sessions: [],
  visited: {},
};

export function findSession(state: OfflineState, id: string): OfflineSession | undefined {
  return state.sessions.find((session) => session.id === id) ?? state.visited[id]?.session;
}

/** What the server is known to hold for a session. */
export function storedEntries(state: OfflineState, sessionId: string): Entries {
  return { ...findSession(state, sessionId)?.entries, ...state.acknowledged[sessionId] };
}

/** An old register goes with its hub, and follows the hub's details, which lack an erased child. */
function stillVisible(
  visited: OfflineState['visited'],
  hubs: HubDetails[],
): OfflineState['visited'] {
  return Object.fromEntries(
    Object.values(visited).flatMap(({ session }) => {
      const details = hubs.find(({ hub }) => hub.id === session.hubId);
      return details ? [[session.id, { session, details }]] : [];
    }),
  );
}

/** The hubs, rosters and registers that let staff work with no network. */
export function createOfflineData({ storage, lock, announce }: Ports): OfflineData {
  const store = createStore<OfflineState>(() => EMPTY);
  let prefix: string | null = null;
  /** The index as it was last read or written, and the objects that the disk then held. */
  let disk: { index: string | null; values: Set<object> } = { index: null, values: new Set() };

  /** Skips work whose owner has gone, so nothing is shown or stored after a sign-out. */
  function inTurn(work: (at: string) => Promise<void>): Promise<void> {
    const at = prefix;
    return lock('offline-data', async () => (at && at === prefix ? work(at) : undefined));
  }

  function recordsOf(at: string, { hubs, sessions }: OfflineState): Map<string, object> {
    return new Map<string, object>([
      ...hubs.map((details): [string, object] => [`${at}hub/${details.hub.id}`, details]),
      ...sessions.map((session): [string, object] => [`${at}session/${session.id}`, session]),
    ]);
  }

  async function persist(at: string): Promise<void> {
    const state = store.getState();
    const { cursors, acknowledged, delivered, refreshedAt } = state;
    const wanted = recordsOf(at, state);
    const index = JSON.stringify({
      cursors,
      acknowledged,
      delivered,
      refreshedAt,
      format: FORMAT,
      keys: [...wanted.keys()],
    });
    const present = new Set(await storage.keys(at));
    const changed = [...wanted]
      .filter(([key, value]) => !present.has(key) || !disk.values.has(value))
      .map(([key, value]): StoredRecord => [key, JSON.stringify(value)]);
    const stale = [...present].filter((key) => key !== `${at}index` && !wanted.has(key));
    if (at !== prefix) return;
    if (stale.length) await storage.remove(stale);
    await storage.write([...changed, [`${at}index`, index]]);
    if (at === prefix) disk = { index, values: new Set(wanted.values()) };
    else await storage.remove(await storage.keys(at));
    announce?.();
  }

  return {
    store,

    setOwner(owner) {
      prefix = owner && `${OFFLINE_CACHE}${owner}/`;
      disk = { index: null, values: new Set() };
      store.setState(EMPTY);
    },

    reload: () =>
      inTurn(async (at) => {
        const [text = null] = await storage.read([`${at}index`]);
        const saved = text === disk.index ? null : parseJson<StoredIndex>(text);
        if (!saved?.keys) return;
        const { format, keys, ...index } = saved;
        const texts = await storage.read(keys);
        if (at !== prefix) return;
        const values = texts.flatMap((each) => parseJson<HubDetails | OfflineSession>(each) ?? []);
        disk = { index: text, values: new Set(values) };
        store.setState({
          ...index,
          // Without cursors the next refresh is a whole one, which mends a damaged record.
          cursors: format === FORMAT && values.length === keys.length ? index.cursors : {},
          hubs: values.filter((value) => 'hub' in value),
          sessions: values.filter((value) => 'roster' in value).sort(byStart),
        });
      }),

    apply: (updates, serverTime) =>
      inTurn(async (at) => {
        const { hubs, sessions } = withUpdates(store.getState(), updates);
        const cursors = Object.fromEntries(updates.map(({ hubId, cursor }) => [hubId, cursor]));
        store.setState({
          hubs,
          sessions,
          cursors,
          visited: stillVisible(store.getState().visited, hubs),
          acknowledged: EMPTY.acknowledged,
          delivered: EMPTY.delivered,
          refreshedAt: serverTime,
        });
        await bestEffort(persist(at));
      }),

    acknowledge: (bySession, others) =>
      inTurn(async (at) => {
        const acknowledged = { ...store.getState().acknowledged };
        const visited = { ...store.getState().visited };
        for (const [id, entries] of Object.entries(bySession)) {
          acknowledged[id] = { ...acknowledged[id], ...entries };
          const register = visited[id];
          if (!register) continue;
          const session = {
            ...register.session,
            entries: { ...register.session.entries, ...entries },
          };
          visited[id] = { ...register, session };
        }
        const { delivered } = store.getState();
        store.setState({
          acknowledged,
          visited,
          delivered: others.length ? [...delivered, ...others] : delivered,
        });
        await bestEffort(persist(at));
      }),

    visit(register) {
      store.setState(({ visited }) => ({
        visited: { ...visited, [register.session.id]: register },
      }));
    },
  };
}
