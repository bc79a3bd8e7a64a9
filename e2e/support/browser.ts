import { fileURLToPath } from 'node:url';

import { type BrowserContextOptions, chromium } from 'playwright-core';

import { findChromium } from '../../scripts/chromium.mjs';

/** A name for this machine that the browser does not trust as it does localhost. */
export const LAN_HOST = 'hub.test';

const UNUSED_FEATURES = [
  // Each window would load its toolbar as pages of its own, which costs more than the app does.
  'InitialWebUI,PreloadTopChromeWebUI,SpareRendererForSitePerProcess,WebUIReloadButton',
  'WebUIOmniboxAimPopup,WebUIOmniboxFullPopup,WebUIOmniboxPopup',
  // This list takes the place of Playwright's, which turns these off.
  'AimEnabled,AvoidCorsURLLoaderRestartOnRedirect,AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose,HttpsFirstBalancedModeAutoEnable,HttpsUpgrades,LensOverlay',
  'MediaRouter,NetworkTimeServiceQuerying,OptimizationHints,PaintHolding,PreconnectToSearch',
];

const launchOptions = (args: string[] = []) => ({
  executablePath: findChromium(),
  env: { ...process.env, FONTCONFIG_FILE: fileURLToPath(new URL('fonts.conf', import.meta.url)) },
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--no-first-run',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    `--disable-features=${UNUSED_FEATURES.join()}`,
    `--host-resolver-rules=MAP ${LAN_HOST} 127.0.0.1`,
    ...args,
  ],
});

export const launchBrowser = () => chromium.launch(launchOptions());

/** A browser whose storage outlives it, in `profileDir`. */
export const launchProfile = (
  profileDir: string,
  options: BrowserContextOptions,
  args?: string[],
) => chromium.launchPersistentContext(profileDir, { ...launchOptions(args), ...options });
