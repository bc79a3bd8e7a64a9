import type { HubDetails } from '@makerspace/domain/attendance/offline-schemas';
import type { LocalCopy } from '@makerspace/sync/additions';
import { create } from 'zustand';

import { device } from '@/services/device.service';

import { asHook } from './store-hook';

type Amendment = (copy: LocalCopy) => Partial<LocalCopy>;

const amendments = new Set<Amendment>();

function amended(): LocalCopy {
  return [...amendments].reduce(
    (copy, amend) => ({ ...copy, ...amend(copy) }),
    device.local.getState(),
  );
}

export const useOfflineStore = create(amended);
export const useClockStore = asHook(device.clock.store);

const show = (): void => useOfflineStore.setState(amended(), true);
device.local.subscribe(show);

/** Resolves once the copy has been refreshed by a request made after this call, or was dropped. */
async function refreshed(): Promise<void> {
  await device.sync.sync();
  if (!device.sync.store.getState().error) return;
  return new Promise((resolve) => {
    const stop = device.offline.store.subscribe(({ refreshedAt }, previous) => {
      if (refreshedAt !== previous.refreshedAt) resolve(stop());
    });
  });
}

/**
 * Lays a mutation's answer over the offline copy until its next refresh. Only the screens see it:
 * the server sends differences, so what is stored must stay as the server last sent it.
 */
export function updateOfflineCopy(amendment: Amendment): void {
  amendments.add(amendment);
  show();
  void refreshed().then(() => {
    amendments.delete(amendment);
    show();
  });
}

/** With no `hubId`, it updates each of the user's hubs. */
export function updateHubDetails(
  update: (details: HubDetails) => Partial<HubDetails>,
  hubId?: string,
): void {
  updateOfflineCopy(({ hubs }) => ({
    hubs: hubs.map((it) => (hubId && it.hub.id !== hubId ? it : { ...it, ...update(it) })),
  }));
}
