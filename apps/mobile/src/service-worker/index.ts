// The app's own part of the service worker. Workbox writes the part that stores the app.
import type { AppWindow, WorkerScope } from './scope';

declare const self: WorkerScope;
/** Set by the build: matches the addresses that the server answers itself. */
declare const SERVER_PATHS: RegExp;

/** An empty cache, whose presence says that the stored app can offer an update. */
const OFFERS_UPDATES = 'offers-updates';

async function appWindows(): Promise<AppWindow[]> {
  const windows = await self.clients.matchAll({ includeUncontrolled: true });
  return windows.filter(({ url }) => !SERVER_PATHS.test(new URL(url).pathname));
}

/** Hands a tapped alert to the app's latest window, or opens the inbox. */
async function followAlert({ data }: Notification): Promise<void> {
  const [app] = await appWindows();
  app?.postMessage(data);
  await (app ? app.focus() : self.clients.openWindow('/inbox'));
}

async function isPageInView(): Promise<boolean> {
  return (await appWindows()).some(({ visibilityState }) => visibilityState === 'visible');
}

/** A rejection asks the browser to try again later. */
async function sendOutbox(): Promise<void> {
  if (await isPageInView()) throw new Error('The page in view is sending for itself');
  const isPageOpen = (await appWindows()).length > 0;
  // Bundled in, but not run when the worker starts only to serve the app.
  const { sendFromWorker } = await import('./send');
  if (!(await sendFromWorker(isPageOpen, isPageInView)))
    throw new Error('The outbox is not empty yet');
}

/** Version 1.0.0 cannot. Its open pages carry on as they are, and a reload brings the new app. */
async function takeOverIfNoOffer(): Promise<void> {
  if (!(await caches.has(OFFERS_UPDATES))) void self.skipWaiting();
}

self.addEventListener('install', (event) => event.waitUntil(takeOverIfNoOffer()));
self.addEventListener('activate', (event) => event.waitUntil(caches.open(OFFERS_UPDATES)));
self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(followAlert(event.notification));
});
self.addEventListener('sync', (event) => event.waitUntil(sendOutbox()));
