// Only a browser is ever offered an update. A phone gets its own from the app store.
import { bestEffort } from '@makerspace/sync/best-effort';
import { create } from 'zustand';

import { device } from './device.service';
import { subscribe } from './realtime.service';

/** Whether a newer version of the web app is stored on the device. */
export const useUpdateStore = create(() => ({ isReady: false }));

const offer = (): void => useUpdateStore.setState({ isReady: true });

/** For a registration that already has an active worker, so that any other one is an update. */
export function watchForUpdates(registration: ServiceWorkerRegistration): void {
  const running = registration.active;
  function look(): void {
    registration.installing?.addEventListener('statechange', look);
    if (registration.waiting || registration.active !== running) offer();
  }
  registration.addEventListener('updatefound', look);
  look();

  // The browser looks by itself only when a page loads. An upgrade restarts the server, so a page
  // that stays open looks whenever its socket has had to connect.
  subscribe(({ type }) => {
    if (type === 'ready') void bestEffort(registration.update());
  });
}

/** Starts the new version, which finds the queue where this one left it. */
export async function applyUpdate(): Promise<void> {
  await bestEffort(device.queue.save());
  const workers = navigator.serviceWorker;
  const { waiting } = await workers.ready;
  // Another tab may have let it in already.
  if (!waiting) return location.reload();
  waiting.addEventListener('statechange', () => {
    if (waiting.state === 'activated') location.reload();
  });
  waiting.postMessage({ type: 'SKIP_WAITING' });
}
