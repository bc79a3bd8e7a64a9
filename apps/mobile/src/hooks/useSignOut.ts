import { countLeft } from '@makerspace/sync/queue-items';

import { signOut } from '@/services/auth.service';
import { useQueueStore } from '@/store/queue.store';

export interface SignOut {
  /** The entries that would wait on this device until the same user signs in again. */
  unsynced: number;
  signOut: typeof signOut;
}

export function useSignOut(): SignOut {
  return { unsynced: useQueueStore(countLeft), signOut };
}
