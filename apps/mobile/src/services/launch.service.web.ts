import { loadRoutes } from '@/store/routes.store';

import { hydrate } from './background.service';

// Browsers allow service workers only on HTTPS and localhost. Elsewhere a start needs the network.
const workers = __DEV__ || !('serviceWorker' in navigator) ? undefined : navigator.serviceWorker;

/** Reads the session while the router starts, and the screens too if they cost no download. */
export function beginLaunch(): void {
  void hydrate();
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
