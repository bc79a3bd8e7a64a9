import { appendFile } from 'node:fs/promises';
import { join } from 'node:path';

import { build } from 'esbuild';
import { generateSW } from 'workbox-build';

import { APP_DIR } from './expo.mjs';

/** Addresses that the server answers itself, which must never get the app's page. */
const SERVER_PATHS = /^\/(api|verify|p|page-assets)([/?]|$)/i;

/** The app's own part of the worker, which follows alerts and sends the outbox. */
async function bundleHandlers() {
  const { outputFiles } = await build({
    entryPoints: [join(APP_DIR, 'src/service-worker/index.ts')],
    bundle: true,
    minify: true,
    target: 'chrome80',
    banner: { js: `;const SERVER_PATHS = ${SERVER_PATHS};` },
    write: false,
  });
  return outputFiles[0].text;
}

/**
 * Writes the worker that lets the app start with no network. A new version waits until the user
 * accepts it or every window of the old one has closed, so it never interrupts a register.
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
  await appendFile(swDest, await bundleHandlers());
}
