import { findSession } from '@makerspace/sync/offline-data';
import { rowsOf } from '@makerspace/sync/register-rows';

import { marksOf } from '@/lib/marks';
import { useOfflineStore } from '@/store/offline.store';
import { useQueueStore } from '@/store/queue.store';

/** Counts the children of a session who have a saved mark. A tap in a register does not redraw it. */
export function useMarkedCount(): (sessionId: string) => number {
  const copy = useOfflineStore();
  const items = useQueueStore((state) => state.items);
  return (id) =>
    marksOf(findSession(copy, id)?.roster ?? [], rowsOf(copy, { items }, id)).filter(Boolean)
      .length;
}
