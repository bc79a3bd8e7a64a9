import { useDeferredValue, useEffect } from 'react';

import { hydrate, startAutoSync } from '@/services/background.service';
import { watchNetwork } from '@/services/network.service';
import { useServerStore } from '@/services/server-url.service';
import { useSessionStore } from '@/store/session.store';

/** For the root layout: loads the session, then runs the sync, the socket and the device check. */
export function useBackgroundServices(): void {
  // Deferred, so that the first screen is painted before the network's libraries load.
  const hydrated = useDeferredValue(useSessionStore((state) => state.hydrated));
  const userId = useSessionStore((state) => state.user?.id);
  const serverUrl = useServerStore((state) => state.url);

  useEffect(() => void hydrate(), []);
  useEffect(() => (hydrated ? watchNetwork() : undefined), [hydrated, serverUrl]);
  useEffect(() => (hydrated ? startAutoSync() : undefined), [hydrated, userId]);
}
