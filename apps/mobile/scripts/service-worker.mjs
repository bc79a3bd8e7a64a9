import { join } from 'node:path';

import { generateSW } from 'workbox-build';

/** Addresses that the server answers itself, which must never get the app's page. */
const SERVER_PATHS = /^\/(api|verify|p|page-assets)([/?]|$)/;

/**
 * Writes the worker that lets the app start with no network. A new version waits until every
 * window of the old one has closed, so it never interrupts a register. Queued marks are in the
 * app's own storage, which the worker does not touch.
 */
export async function writeServiceWorker(outDir) {
  const { warnings } = await generateSW({
    swDest: join(outDir, 'sw.js'),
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
}
