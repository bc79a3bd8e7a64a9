import { createLocalLock } from '@makerspace/sync/local-lock';
import type { Lock } from '@makerspace/sync/ports';

/** Safari has none before 15.4. There a tab catches up when it comes back into view. */
const channel = 'BroadcastChannel' in globalThis ? new BroadcastChannel('makerspace') : undefined;

/**
 * That Safari has no Web Locks either, and nor has plain HTTP, as on a hub's own network. There two
 * tabs may send the same item, which the server stores once.
 */
export const lock: Lock = navigator.locks
  ? async (name, task) => navigator.locks.request(name, task)
  : createLocalLock();

export function announce(): void {
  channel?.postMessage(null);
}

export function onAnnouncement(listener: () => void): void {
  if (channel) channel.addEventListener('message', listener);
  else document.addEventListener('visibilitychange', listener);
}
