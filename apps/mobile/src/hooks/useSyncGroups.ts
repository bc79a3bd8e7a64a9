import { ofKind, type OutboxItem } from '@makerspace/sync/kinds/index';
import { type Failure, groupOf, needsAttention, type Outcome } from '@makerspace/sync/queue-items';
import { withDependents } from '@makerspace/sync/queue-order';
import type { QueueContents } from '@makerspace/sync/queue-records';
import { type OutcomeStatus, statusOf } from '@makerspace/sync/register-rows';
import { useMemo } from 'react';

import { useQueueStore } from '@/store/queue.store';

/** The items of one session or project that are in the same state for the same reason. */
export interface SyncGroup {
  key: string;
  status: 'attention' | 'draft' | 'waiting' | OutcomeStatus;
  /** An error's code, the server's reason for holding or rejecting them, or `blocked`. */
  reason?: string;
  failure?: Failure;
  items: [OutboxItem, ...OutboxItem[]];
  /** By item id. */
  results: Record<string, Outcome['result'] | undefined>;
}

type Facts = Pick<SyncGroup, 'status' | 'reason' | 'failure'>;

function groupsOf({ items, unsaved, failures, outcomes }: QueueContents): SyncGroup[] {
  const groups = new Map<string, SyncGroup>();
  function add(item: OutboxItem, facts: Facts, result?: Outcome['result']): void {
    const key = [facts.status, groupOf(item), facts.reason].join();
    groups.get(key)?.items.push(item);
    const group: SyncGroup = groups.get(key) ?? { key, ...facts, items: [item], results: {} };
    group.results[item.id] = result;
    groups.set(key, group);
  }

  const refused = Object.keys(failures).filter((id) => failures[id]?.rejected);
  const blocked = new Set(withDependents(items, refused));
  for (const item of items) {
    const failure = failures[item.id];
    if (needsAttention(failure))
      add(item, { status: 'attention', reason: failure?.lastError, failure });
    else add(item, { status: 'waiting', reason: blocked.has(item) ? 'blocked' : undefined });
  }
  for (const item of ofKind(unsaved, 'mark')) if (item.isDraft) add(item, { status: 'draft' });
  for (const outcome of outcomes) {
    const { item, result } = outcome;
    const reason = result.status === 'held' ? result.reason : undefined;
    add(item, { status: statusOf(outcome), reason }, result);
  }
  return [...groups.values()];
}

export function useSyncGroups(): SyncGroup[] {
  const contents = useQueueStore();
  return useMemo(() => groupsOf(contents), [contents]);
}
