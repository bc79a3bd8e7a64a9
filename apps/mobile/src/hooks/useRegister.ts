import { subjectOf } from '@makerspace/domain/attendance/marks';
import { OFFLINE_KINDS } from '@makerspace/domain/events';
import type { ApiError } from '@makerspace/sync/api-error';
import { entryOf, isRegisterItem } from '@makerspace/sync/kinds/register-item';
import { findSession, type Register } from '@makerspace/sync/offline-data';
import { needsAttention, type Outcome } from '@makerspace/sync/queue-items';
import { ofSession, type ShownEntry, standings } from '@makerspace/sync/register';
import { useEffect, useMemo, useState } from 'react';

import { device } from '@/services/device.service';
import { useOfflineStore } from '@/store/offline.store';
import { useQueueStore } from '@/store/queue.store';

import { useApiQuery } from './useApi';

/** Long enough for the frame that shows a tap to be painted first. */
const LAG_MS = 100;

export type ShownEntries = Record<string, ShownEntry>;
export type SyncStatus = 'unsaved' | 'waiting' | 'attention' | Outcome['result']['status'];

/** A student or a note, as it stands without the taps that are not saved yet. */
export interface Subject {
  sessionId: string;
  subject: string;
  saved: ShownEntry | undefined;
  savedStatus: SyncStatus | undefined;
}

interface Shown {
  standing: ShownEntry | undefined;
  status: SyncStatus | undefined;
}

export interface RegisterQuery {
  data: Register | undefined;
  error: ApiError | null;
  fetchStatus: 'fetching' | 'paused' | 'idle';
  refetch(): unknown;
}

/** A session from the device, or from the server if it lies outside the device's window. */
export function useRegister(sessionId: string): RegisterQuery {
  const session = useOfflineStore((state) => state.sessions.find(({ id }) => id === sessionId));
  const details = useOfflineStore((state) =>
    state.hubs.find(({ hub }) => hub.id === session?.hubId),
  );
  const visited = useOfflineStore((state) => state.visited[sessionId]);
  const held = useMemo(() => session && details && { session, details }, [session, details]);
  const { data, error, fetchStatus, refetch } = useApiQuery('GET /sessions/:id/register', {
    params: { id: sessionId },
    reads: [...OFFLINE_KINDS, 'registers'],
    enabled: !held,
  });
  useEffect(() => data && device.offline.visit(data), [data]);
  return { data: held ?? visited, error, fetchStatus, refetch };
}

/** What the server holds for a session, under the user's saved changes. */
export function useSavedStandings(sessionId: string): ShownEntries {
  const entries = useOfflineStore((state) => findSession(state, sessionId)?.entries);
  const acknowledged = useOfflineStore((state) => state.acknowledged[sessionId]);
  const items = useQueueStore((state) => state.items);
  return useMemo(
    () => standings({ ...entries, ...acknowledged }, ofSession(items, sessionId)),
    [entries, acknowledged, items, sessionId],
  );
}

export function useHasUnsaved(sessionId: string): boolean {
  return useQueueStore(({ unsaved }) => ofSession(unsaved, sessionId).length > 0);
}

/** What the register shows for one subject. A tap on another subject does not redraw it. */
export function useShown({ sessionId, subject, saved, savedStatus }: Subject): Shown {
  const item = useQueueStore(({ unsaved }) => {
    const taps = ofSession(unsaved, sessionId).filter((each) => subjectOf(each) === subject);
    return standings(saved ? { [subject]: saved } : {}, taps)[subject]?.item;
  });
  return item && item !== saved?.item
    ? { standing: { ...entryOf(item), item }, status: 'unsaved' }
    : { standing: saved, status: savedStatus };
}

/** The whole register, a moment after each tap, for what sums it up. */
export function useLaggingStandings(sessionId: string): ShownEntries {
  const saved = useSavedStandings(sessionId);
  const [unsaved, setUnsaved] = useState(useQueueStore.getState().unsaved);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const follow = (): void => {
      clearTimeout(timer);
      timer = setTimeout(() => setUnsaved(useQueueStore.getState().unsaved), LAG_MS);
    };
    follow();
    const stop = useQueueStore.subscribe(follow);
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, []);
  return useMemo(
    () => standings(saved, ofSession(unsaved, sessionId)),
    [saved, unsaved, sessionId],
  );
}

/** By subject: how far the user's last saved change has come. A synced subject has no status. */
function useSyncStatuses(sessionId: string): Record<string, SyncStatus> {
  const items = useQueueStore((state) => state.items);
  const failures = useQueueStore((state) => state.failures);
  const outcomes = useQueueStore((state) => state.outcomes);
  return useMemo(() => {
    const statuses: Record<string, SyncStatus> = {};
    for (const { item, result } of outcomes)
      if (isRegisterItem(item) && item.sessionId === sessionId)
        statuses[subjectOf(item)] = result.status;
    for (const item of ofSession(items, sessionId))
      statuses[subjectOf(item)] = needsAttention(failures[item.id]) ? 'attention' : 'waiting';
    return statuses;
  }, [items, failures, outcomes, sessionId]);
}

/** Looks up a session's subjects, for `useShown`. */
export function useSubjects(sessionId: string): (subject: string) => Subject {
  const saved = useSavedStandings(sessionId);
  const statuses = useSyncStatuses(sessionId);
  return (subject) => ({
    sessionId,
    subject,
    saved: saved[subject],
    savedStatus: statuses[subject],
  });
}
