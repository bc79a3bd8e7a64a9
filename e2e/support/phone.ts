import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Language, Role } from '@makerspace/domain/people';
import type { Browser, BrowserContext, BrowserContextOptions, Page } from 'playwright-core';
import { afterAll, onTestFinished } from 'vitest';

import type { Account } from '../../apps/server/test/support/server';
import { launchBrowser, launchProfile } from './browser';
import { preparePage, seedDevice } from './device';

export interface PhoneOptions extends BrowserContextOptions {
  /** Starts signed in as this account, without going through the screens. */
  as?: Pick<Account, 'token' | 'user'>;
  /** By default the account's last role. Null leaves it to be chosen. */
  role?: Role | null;
  language?: Language;
  /** The first address, or null to stay on a blank page. */
  path?: string | null;
  width?: number;
  /** The user's text size: 2 is 200%. */
  textScale?: number;
  /** Keeps storage in this folder: close the context and open it again to restart the browser. */
  profileDir?: string;
  /** Further flags for a browser that has a `profileDir`. */
  args?: string[];
}

let shared: Promise<Browser> | undefined;
afterAll(async () => (await shared)?.close());

/** A folder for `profileDir`, which is removed when the test ends. */
export function newProfile() {
  const profileDir = mkdtempSync(join(tmpdir(), 'profile-'));
  onTestFinished(() => rmSync(profileDir, { recursive: true, force: true }));
  return profileDir;
}

/** The built app on a phone-sized page with storage of its own. It closes when the test ends. */
export async function openPhone(
  server: { url: string },
  options: PhoneOptions = {},
): Promise<Page> {
  const {
    as,
    role,
    language,
    path = '/',
    width = 390,
    textScale,
    profileDir,
    args,
    ...rest
  } = options;
  const settings: BrowserContextOptions = {
    baseURL: server.url,
    viewport: { width, height: width <= 320 ? 640 : 844 },
    hasTouch: true,
    locale: 'en-GB',
    reducedMotion: 'reduce',
    // Only a test that restarts the browser needs the app stored for offline use.
    serviceWorkers: profileDir ? 'allow' : 'block',
    ...rest,
  };
  const context: BrowserContext = profileDir
    ? await launchProfile(profileDir, settings, args)
    : await (await (shared ??= launchBrowser())).newContext(settings);
  onTestFinished(() => context.close());

  const page = context.pages()[0] ?? (await context.newPage());
  await preparePage(page, textScale);
  if (as || language) await seedDevice(page, { as, role, language });
  if (path !== null) await page.goto(path);
  return page;
}
