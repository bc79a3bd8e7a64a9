import type { HubDetails, OfflineSession } from '@makerspace/domain/attendance/offline-schemas';
import type { ApiError } from '@makerspace/sync/api-error';

import { device } from '@/services/device.service';
import { useOfflineStore } from '@/store/offline.store';
import { useSyncStore } from '@/store/queue.store';

export interface OfflineDataResult {
  /** Each of the user's hubs, with its students, staff and courses. */
  hubs: HubDetails[];
  /** From 30 days back to 30 days ahead, earliest first. */
  sessions: OfflineSession[];
  /** The device holds nothing yet, and is fetching it. */
  isPending: boolean;
  /** Why the device holds nothing. Once it holds anything, a failed refresh is no error. */
  error: ApiError | null;
  refetch(): Promise<void>;
}

export function useOfflineData(): OfflineDataResult {
  const hubs = useOfflineStore((state) => state.hubs);
  const sessions = useOfflineStore((state) => state.sessions);
  const isEmpty = useOfflineStore((state) => state.refreshedAt === null);
  const error = useSyncStore((state) => (isEmpty ? state.error : null));
  return { hubs, sessions, isPending: isEmpty && !error, error, refetch: device.sync.sync };
}
