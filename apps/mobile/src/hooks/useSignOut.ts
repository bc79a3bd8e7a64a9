import { signOut } from '@/services/auth.service';

import { useUnsynced } from './useUnsynced';

export interface SignOut {
  /** Marks and notes that would wait on this device until the same user signs in again. */
  unsynced: number;
  signOut: typeof signOut;
}

export function useSignOut(): SignOut {
  const { waiting } = useUnsynced();
  return { unsynced: waiting.reduce((sum, { count }) => sum + count, 0), signOut };
}
