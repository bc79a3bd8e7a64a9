import type { OfflineSession } from '@makerspace/domain/attendance/offline-schemas';
import { ofSession, standings } from '@makerspace/sync/register';

import { marksOf } from '@/lib/marks';
import { useOfflineStore } from '@/store/offline.store';
import { useQueueStore } from '@/store/queue.store';

/** Those of the sessions that still have an unmarked student. */
export function useUnfinished(sessions: OfflineSession[]): OfflineSession[] {
  const acknowledged = useOfflineStore((state) => state.acknowledged);
  const items = useQueueStore((state) => state.items);
  return sessions.filter(({ id, roster, entries }) =>
    marksOf(roster, standings({ ...entries, ...acknowledged[id] }, ofSession(items, id))).includes(
      null,
    ),
  );
}
