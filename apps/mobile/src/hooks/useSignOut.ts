import { signOut } from '@/services/auth.service';

import { useUnsynced } from './useUnsynced';

export interface SignOut {
  /** Marks and notes that would wait on this device until the same user signs in again. */
  unsynced: number;
  signOut: typeof signOut;
}

export function useSignOut(): SignOut {
  const { marks, notes } = useUnsynced();
  return { unsynced: marks + notes, signOut };
}
