import { create } from 'zustand';

import { storage } from '@/services/storage.service';

const KEY = 'active-hub';

/** The hub last chosen on this device. It counts only while the user is staff there. */
export const useActiveHubStore = create<{ hubId: string | null }>(() => ({ hubId: null }));

// The choice is a convenience, so a storage failure only means choosing again.
storage.read([KEY]).then(
  ([saved]) => useActiveHubStore.setState(({ hubId }) => ({ hubId: hubId ?? saved ?? null })),
  () => undefined,
);

export function chooseHub(hubId: string): void {
  useActiveHubStore.setState({ hubId });
  storage.write([[KEY, hubId]]).catch(() => undefined);
}
