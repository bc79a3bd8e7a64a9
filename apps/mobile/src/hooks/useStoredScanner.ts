import { bestEffort } from '@makerspace/sync/best-effort';
import { useEffect } from 'react';

import { storeScanner } from '@/services/scanner.service';
import { useOfflineStore } from '@/store/offline.store';

import { useOnline } from './useOnline';

/** Readies the scanner for a room with no signal. On a slow link the rosters come first. */
export function useStoredScanner(): void {
  const hasRosters = useOfflineStore(({ refreshedAt }) => refreshedAt !== null);
  const isDue = useOnline() && hasRosters;
  useEffect(() => {
    if (isDue) void bestEffort(storeScanner());
  }, [isDue]);
}
