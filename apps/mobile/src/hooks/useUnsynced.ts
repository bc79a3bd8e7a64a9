import { TALLIES, type Tally } from '@makerspace/sync/kinds/handler';
import { countUnsynced, isForReview, needsAttention } from '@makerspace/sync/queue-items';
import { useMemo } from 'react';

import { useQueueStore, useSyncStore } from '@/store/queue.store';

export interface Unsynced {
  /** The tallies that are above zero. A mark counts once for each student and session. */
  waiting: { tally: Tally; count: number }[];
  needsAttention: boolean;
  /** There are taps or drafts on disk that Save has not queued yet. */
  hasUnsaved: boolean;
  /** Items that were held, or that lost to someone else's. */
  outcomes: number;
}

export function useUnsynced(): Unsynced {
  const items = useQueueStore((state) => state.items);
  const isTroubled = useQueueStore(
    ({ failures, unreadable, unknown }) =>
      unreadable.length + unknown.length > 0 || Object.values(failures).some(needsAttention),
  );
  const outcomes = useQueueStore(
    (state) => state.outcomes.filter(({ result }) => isForReview(result)).length,
  );
  const hasUnsaved = useQueueStore((state) => state.unsaved.length > 0);
  const owed = useSyncStore((state) => state.owed);
  const waiting = useMemo(() => {
    const counts = countUnsynced(items);
    counts.changes += owed;
    return TALLIES.map((tally) => ({ tally, count: counts[tally] })).filter(({ count }) => count);
  }, [items, owed]);
  return { waiting, needsAttention: isTroubled, hasUnsaved, outcomes };
}
