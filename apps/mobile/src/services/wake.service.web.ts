import { hasWorkToSend } from '@makerspace/sync/background';
import { bestEffort } from '@makerspace/sync/best-effort';
import { onlineManager } from '@tanstack/react-query';

import { device } from './device.service';

/** Background Sync is Chromium's alone, so the DOM's types leave it out. */
interface SyncRegistration extends ServiceWorkerRegistration {
  sync?: { register(tag: string): Promise<void> };
}

const { queue, sync } = device;

async function syncManager(): Promise<SyncRegistration['sync']> {
  // Plain HTTP has no service workers.
  const worker: SyncRegistration | undefined = await navigator.serviceWorker?.getRegistration();
  if (!worker?.active || !worker.sync) return undefined;
  const { state } = await navigator.permissions.query({
    name: 'background-sync' as PermissionName,
  });
  return state === 'granted' ? worker.sync : undefined;
}

export async function canWake(): Promise<boolean> {
  return (await syncManager()) !== undefined;
}

/**
 * Hands the queue to the service worker whenever the page may not get it sent. Online, the browser
 * would start the worker at once, so a page that is working asks for nothing.
 */
export function askToBeWoken(): () => void {
  let askedFor: 'hidden' | 'failing' | null = null;

  function consider(): void {
    const isFailing = !onlineManager.isOnline() || sync.store.getState().error !== null;
    const trouble = document.hidden ? 'hidden' : isFailing ? 'failing' : null;
    const reason = hasWorkToSend(queue.store.getState()) ? trouble : null;
    if (reason && reason !== askedFor)
      void bestEffort(syncManager().then((manager) => manager?.register('outbox')));
    askedFor = reason;
  }

  const stops = [queue.store, sync.store, onlineManager].map((source) =>
    source.subscribe(consider),
  );
  document.addEventListener('visibilitychange', consider);
  consider();
  return () => {
    stops.forEach((stop) => stop());
    document.removeEventListener('visibilitychange', consider);
  };
}
