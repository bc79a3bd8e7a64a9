import { countUnsynced, needsAttention } from '@makerspace/sync/queue-items';
import { useMemo } from 'react';

import { useQueueStore } from '@/store/queue.store';

export interface Unsynced {
  /** One for each student and session. */
  marks: number;
  notes: number;
  needsAttention: boolean;
  /** There are taps on disk that Save has not queued yet. */
  hasUnsaved: boolean;
  /** Marks and notes that were held, or that lost to someone else's. */
  outcomes: number;
}

export function useUnsynced(): Unsynced {
  const items = useQueueStore((state) => state.items);
  const isTroubled = useQueueStore(
    ({ failures, unreadable }) =>
      unreadable.length > 0 || Object.values(failures).some(needsAttention),
  );
  const outcomes = useQueueStore((state) => state.outcomes.length);
  const hasUnsaved = useQueueStore((state) => state.unsaved.length > 0);
  const counts = useMemo(() => countUnsynced(items), [items]);
  return { ...counts, needsAttention: isTroubled, hasUnsaved, outcomes };
}
