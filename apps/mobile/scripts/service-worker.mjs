import { appendFile } from 'node:fs/promises';
import { join } from 'node:path';

import { generateSW } from 'workbox-build';

/** Addresses that the server answers itself, which must never get the app's page. */
const SERVER_PATHS = /^\/(api|verify|p|page-assets)([/?]|$)/;

/** Runs in the worker. Hands a tapped alert to the app's latest window, or opens the inbox. */
function followAlertTaps(serverPaths) {
  async function follow({ data }) {
    const windows = await self.clients.matchAll({ includeUncontrolled: true });
    const app = windows.find(({ url }) => !serverPaths.test(new URL(url).pathname));
    app?.postMessage(data);
    await (app ? app.focus() : self.clients.openWindow('/inbox'));
  }
  self.addEventListener('notificationclick', (event) => {
    event.notification.close();
    event.waitUntil(follow(event.notification));
  });
}

/**
 * Writes the worker that lets the app start with no network. A new version waits until every
 * window of the old one has closed, so it never interrupts a register. Queued marks are in the
 * app's own storage, which the worker does not touch.
 */
export async function writeServiceWorker(outDir) {
  const swDest = join(outDir, 'sw.js');
  const { warnings } = await generateSW({
    swDest,
    globDirectory: outDir,
    globPatterns: ['**/*.{html,js,css,woff2,png,webmanifest}'],
    maximumFileSizeToCacheInBytes: 16 * 2 ** 20,
    // These have a hash in their names, so the copy that the page just loaded can be reused.
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [SERVER_PATHS],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    babelPresetEnvTargets: ['chrome >= 80'],
  });
  // Workbox only warns when it leaves a file out, and the app would then fail offline.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  await appendFile(swDest, `;(${followAlertTaps})(${SERVER_PATHS});\n`);
}
