import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { type BrowserContextOptions, chromium } from 'playwright-core';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

function findChromium() {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const onPath = NAMES.flatMap((name) => folders.map((folder) => join(folder, name)));
  const path = process.env.CHROMIUM_PATH ?? onPath.find(existsSync);
  if (!path) throw new Error('Install Chromium, or set CHROMIUM_PATH to a Chromium-based browser.');
  return path;
}

const launchOptions = () => ({
  executablePath: findChromium(),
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
