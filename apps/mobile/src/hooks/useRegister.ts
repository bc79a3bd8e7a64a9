import { subjectOf } from '@makerspace/domain/attendance/marks';
import type { BatchItem } from '@makerspace/domain/attendance/schemas';
import { useEffect, useMemo } from 'react';

import type { ApiError } from '@/lib/api-error';
import { findSession, type Register } from '@/services/device/offline-data';
import { needsAttention, type Outcome } from '@/services/device/queue-items';
import { ofSession, type Standing, standings } from '@/services/device/register';
import { device } from '@/services/device.service';
import { useOfflineStore } from '@/store/offline.store';
import { useQueueStore } from '@/store/queue.store';

import { useApiQuery } from './useApi';

export type Standings = Record<string, Standing>;
export type SyncStatus = 'unsaved' | 'waiting' | 'attention' | Outcome['result']['status'];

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
  const { data, error, fetchStatus, refetch } = useApiQuery<Register>(
    held ? null : `/sessions/${encodeURIComponent(sessionId)}/register`,
  );
  useEffect(() => data && device.offline.visit(data), [data]);
  return { data: held ?? visited, error, fetchStatus, refetch };
}

/** What the server holds for a session, under the user's saved changes. */
export function useSavedStandings(sessionId: string): Standings {
  const entries = useOfflineStore((state) => findSession(state, sessionId)?.entries);
  const acknowledged = useOfflineStore((state) => state.acknowledged[sessionId]);
  const items = useQueueStore((state) => state.items);
  return useMemo(
    () => standings({ ...entries, ...acknowledged }, ofSession(items, sessionId)),
    [entries, acknowledged, items, sessionId],
  );
}

export function useUnsaved(sessionId: string): BatchItem[] {
  const unsaved = useQueueStore((state) => state.unsaved);
  return useMemo(() => ofSession(unsaved, sessionId), [unsaved, sessionId]);
}

/** What the register shows: the saved standings, under the taps that are not saved yet. */
export function useStandings(sessionId: string): Standings {
  const saved = useSavedStandings(sessionId);
  const unsaved = useUnsaved(sessionId);
  return useMemo(() => standings(saved, unsaved), [saved, unsaved]);
}

/** By subject: how far the user's last change has come. A synced subject has no status. */
export function useSyncStatuses(sessionId: string): Record<string, SyncStatus> {
  const items = useQueueStore((state) => state.items);
  const failures = useQueueStore((state) => state.failures);
  const outcomes = useQueueStore((state) => state.outcomes);
  const unsaved = useUnsaved(sessionId);
  const saved = useMemo(() => {
    const statuses: Record<string, SyncStatus> = {};
    for (const { item, result } of outcomes)
      if (item.sessionId === sessionId) statuses[subjectOf(item)] = result.status;
    for (const item of ofSession(items, sessionId))
      statuses[subjectOf(item)] = needsAttention(failures[item.id]) ? 'attention' : 'waiting';
    return statuses;
  }, [items, failures, outcomes, sessionId]);
  return {
    ...saved,
    ...Object.fromEntries(unsaved.map((item) => [subjectOf(item), 'unsaved'] as const)),
  };
}
