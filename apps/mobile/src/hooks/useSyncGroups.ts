import type { BatchItem } from '@makerspace/domain/attendance/schemas';
import { needsAttention } from '@makerspace/sync/queue-items';
import type { QueueContents } from '@makerspace/sync/queue-records';
import { useMemo } from 'react';

import { useQueueStore } from '@/store/queue.store';

/** The items of one session that are in the same state for the same reason. */
export interface SyncGroup {
  key: string;
  status: 'attention' | 'held' | 'superseded' | 'waiting';
  sessionId: string;
  /** An error's code, or the server's reason for holding or rejecting them. */
  reason?: string;
  /** How often sending has failed, while it is still being tried. */
  attempts?: number;
  items: BatchItem[];
  /** By item id: the value that won. */
  winners: Record<string, string | null | undefined>;
}

type Facts = Pick<SyncGroup, 'status' | 'reason' | 'attempts'>;

function groupsOf({ items, failures, outcomes }: QueueContents): SyncGroup[] {
  const groups = new Map<string, SyncGroup>();
  function add(item: BatchItem, facts: Facts, winner?: string | null): void {
    const { sessionId } = item;
    const key = [facts.status, sessionId, facts.reason].join();
    const group = groups.get(key) ?? { key, sessionId, ...facts, items: [], winners: {} };
    group.items.push(item);
    group.winners[item.id] = winner;
    groups.set(key, group);
  }

  for (const item of items) {
    const failure = failures[item.id];
    if (!failure || !needsAttention(failure)) add(item, { status: 'waiting' });
    else {
      const attempts = failure.rejected ? undefined : failure.attempts;
      add(item, { status: 'attention', reason: failure.lastError, attempts });
    }
  }
  for (const { item, result } of outcomes) {
    if (result.status === 'held') add(item, { status: 'held', reason: result.reason });
    else add(item, { status: 'superseded' }, result.current);
  }
  return [...groups.values()];
}

export function useSyncGroups(): SyncGroup[] {
  const contents = useQueueStore();
  return useMemo(() => groupsOf(contents), [contents]);
}
