import { type Language, ROLES } from '@makerspace/domain/people';
import type { Page } from 'playwright-core';
import { describe, expect, test } from 'vitest';

import { bundle as en } from '@/locales/en';
import { bundle as si } from '@/locales/si';
import { bundle as ta } from '@/locales/ta';

import { DEMO_PHONES } from '../../apps/server/src/features/auth/demo-accounts';
import { serverForFile } from '../../apps/server/test/support/use-server';
import { screenshot } from '../support/actions';
import { brokenWords, screenFaults } from '../support/checks';
import { openPhone, type PhoneOptions } from '../support/phone';
import { demoScreens, type Viewer } from '../support/screens';

const VIEWERS: Viewer[] = ['nobody', 'parentAndTrainer', ...ROLES];

export async function demoForFile() {
  const server = await serverForFile({ demo: true });
  async function openAs(viewer: Viewer, options: PhoneOptions) {
    const as = viewer === 'nobody' ? undefined : await server.signIn(DEMO_PHONES[viewer]);
    return openPhone(server, { as, ...options });
  }
  return { server, openAs, screens: await demoScreens(server) };
}

/** Visible lines of text and labels. */
export async function wordsOn(page: Page) {
  const labels = await page
    .locator('[aria-label]:visible')
    .evaluateAll((all) => all.map(({ ariaLabel }) => ariaLabel ?? ''));
  return [...labels, ...(await page.innerText('body')).split('\n')];
}

/** A screen that only says it could not load would pass every other check. */
const isFailure = (line: string, route: string) =>
  [en, ta, si].some(
    ({ common }) =>
      [common.loadFailed, common.crash.title, common.errors.not_found].includes(line) ||
      (line === common.notFound.title && route !== '+not-found'),
  );

/** Each language has a test file of its own, so that they run side by side. */
export async function checkEveryScreen(language: Language) {
  const { server, screens, openAs } = await demoForFile();
  describe.each([100, 200])(`at 320 dp in ${language} with text at %i percent`, (size) => {
    test.each(VIEWERS)('the screens of %s are sound', async (viewer) => {
      const page = await openAs(viewer, {
        language,
        width: 320,
        textScale: size / 100,
        path: null,
      });
      const faults = [];
      for (const [route, address] of Object.entries(screens[viewer])) {
        await page.goto(address);
        const found = await screenFaults(page);
        // At twice the size, a long Tamil word is wider than the screen and has to break.
        if (size === 100) found.push(...(await brokenWords(page)));
        if (page.url() !== server.url + address) found.push(`led to ${page.url()}`);
        found.push(...(await wordsOn(page)).filter((line) => isFailure(line, route)));
        faults.push(...[...new Set(found)].map((fault) => `${route}: ${fault}`));
        const name = route.replace(/\(\w+\)\/|[[\]+]/g, '').replace('/', '-');
        await screenshot(page, `${language}-${size}-${name}`, { whole: true });
      }
      expect(faults).toEqual([]);
      expect(await page.evaluate(() => getComputedStyle(document.documentElement).fontSize)).toBe(
        `${(16 * size) / 100}px`,
      );
    });
  });
}
