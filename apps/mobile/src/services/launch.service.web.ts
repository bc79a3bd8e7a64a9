import { loadRoutes } from '@/store/routes.store';

// Browsers allow service workers only on HTTPS and localhost. Elsewhere a start needs the network.
const workers = __DEV__ || !('serviceWorker' in navigator) ? undefined : navigator.serviceWorker;

/** Screens that are stored already cost no download, so they load while the session is read. */
export function beginLaunch(): void {
  if (workers?.controller) void loadRoutes();
}

/** Once the first screen is drawn, fetches the others, and then stores the app for offline use. */
export function finishLaunch(): void {
  requestAnimationFrame(() => {
    loadRoutes()
      .then(() => workers?.register('/sw.js'))
      .catch(console.warn);
  });
}
