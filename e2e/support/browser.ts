import { fileURLToPath } from 'node:url';

import { type BrowserContextOptions, chromium } from 'playwright-core';

import { findChromium } from '../../scripts/chromium.mjs';

const launchOptions = () => ({
  executablePath: findChromium(),
  env: { ...process.env, FONTCONFIG_FILE: fileURLToPath(new URL('fonts.conf', import.meta.url)) },
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--no-first-run',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
  ],
});

export const launchBrowser = () => chromium.launch(launchOptions());

/** A browser whose storage outlives it, in `profileDir`. */
export const launchProfile = (profileDir: string, options: BrowserContextOptions) =>
  chromium.launchPersistentContext(profileDir, { ...launchOptions(), ...options });
