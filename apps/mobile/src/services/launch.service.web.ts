import { bestEffort } from '@makerspace/sync/best-effort';

import { loadRoutes } from '@/services/routes.service';

import { hydrate } from './background.service';
import { watchForUpdates } from './update.service';

// Browsers allow service workers only on HTTPS and localhost. Elsewhere a start needs the network.
const workers = __DEV__ || !('serviceWorker' in navigator) ? undefined : navigator.serviceWorker;

/** Reads the session while the router starts, and the screens too if they cost no download. */
export function beginLaunch(): void {
  void hydrate();
  // Without their font, the first layout would search the system's fonts for each icon.
  void bestEffort(document.fonts.load('1px ionicons'));
  if (workers?.controller) void loadRoutes();
}

async function fetchTheRest(): Promise<void> {
  await loadRoutes();
  if (!workers) return;
  // With no signal this may fail, while an update that came earlier is still waiting.
  await bestEffort(workers.register('/sw.js'));
  watchForUpdates(await workers.ready);
}

/** Once the first screen is painted, fetches the others, and then stores the app for offline use. */
export function finishLaunch(): void {
  // A frame's callbacks run before it is painted, and a timer set in one runs after.
  requestAnimationFrame(() => setTimeout(() => bestEffort(fetchTheRest())));
}
