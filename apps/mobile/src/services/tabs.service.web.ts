import { createLocalLock } from '@makerspace/sync/local-lock';
import type { Lock } from '@makerspace/sync/ports';

const channel = new BroadcastChannel('makerspace');

/**
 * Browsers withhold Web Locks from plain HTTP, as on a hub's own network. There two tabs may send
 * the same item, which the server stores once.
 */
export const lock: Lock = isSecureContext
  ? async (name, task) => navigator.locks.request(name, task)
  : createLocalLock();

export function announce(): void {
  channel.postMessage(null);
}

export function onAnnouncement(listener: () => void): void {
  channel.addEventListener('message', listener);
}
