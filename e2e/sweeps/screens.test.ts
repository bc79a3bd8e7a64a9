import { readdirSync } from 'node:fs';

import { LANGUAGES, ROLES } from '@makerspace/domain/people';
import type { Page } from 'playwright-core';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { bundle as en } from '@/locales/en';
import { bundle as si } from '@/locales/si';
import { bundle as ta } from '@/locales/ta';

import { DEMO_PHONES } from '../../apps/server/src/features/auth/demo-accounts';
import { startServer, type TestServer } from '../../apps/server/test/support/server';
import { button, screenshot, settled, shown } from '../support/actions';
import { brokenWords, screenFaults } from '../support/checks';
import { openPhone, type PhoneOptions } from '../support/phone';
import { demoScreens, type Viewer } from '../support/screens';
import { flatten } from '../support/texts';

const VIEWERS: Viewer[] = ['nobody', 'parentAndTrainer', ...ROLES];

let server: TestServer;
let screens: Awaited<ReturnType<typeof demoScreens>>;

beforeAll(async () => {
  server = await startServer({ demo: true });
  screens = await demoScreens(server);
});
afterAll(() => server.stop());

async function openAs(viewer: Viewer, options: PhoneOptions) {
  const as = viewer === 'nobody' ? undefined : await server.signIn(DEMO_PHONES[viewer]);
  return openPhone(server, { as, ...options });
}

/** Visible lines of text and labels. */
async function wordsOn(page: Page) {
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

test('every route is in the table of screens', () => {
  const routes = readdirSync(new URL('../../apps/mobile/src/app', import.meta.url), {
    recursive: true,
  })
    .map((path) => String(path).replaceAll('\\', '/'))
    .filter(
      (path) => path.endsWith('.tsx') && !path.endsWith('_layout.tsx') && path !== 'index.tsx',
    )
    .map((path) => path.replace('.tsx', ''));
  expect(Object.values(screens).flatMap(Object.keys).sort()).toEqual(routes.sort());
});

test('the demo signs a sample account in with two taps, and says that it is the demo', async () => {
  const page = await openPhone(server);
  await button(page, /^Trainer/).click();
  await button(page, 'Use this code').click();
  await page.waitForURL('/today');
  await shown(page, en.common.demo.strip).waitFor();
});

describe.each(LANGUAGES.flatMap((language) => [100, 200].map((size) => [language, size] as const)))(
  'at 320 dp in %s with text at %i percent',
  (language, size) => {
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
  },
);

test.each(ROLES)(
  'acceptance check 10: a %s switches to Tamil, and every screen follows',
  async (role) => {
    const tamil = new Map(flatten(ta));
    const english = new Set(
      flatten(en).flatMap(([key, text]) => (text === tamil.get(key) ? [] : text)),
    );
    // The language choice names each language in its own.
    english.delete('English');
    const page = await openAs(role, { language: 'en' });
    await page.getByRole('tablist').waitFor();
    // Tabs that were drawn in English stay alive under the profile, and must change too.
    const tabs = await page.getByRole('tab').all();
    for (const each of tabs) await each.click().then(() => settled(page));
    const loadedAt = await page.evaluate(() => performance.timeOrigin);

    await button(page, 'Profile').click();
    await page.getByRole('radio', { name: 'தமிழ்' }).click();
    await button(page, ta.common.back).click();

    const left: string[] = [];
    async function inspect(name: string) {
      await settled(page);
      const words = await wordsOn(page);
      expect(words.join(), name).toMatch(/\p{Script=Tamil}/u);
      left.push(...words.filter((line) => english.has(line)).map((line) => `${name}: ${line}`));
    }
    for (const [index, each] of tabs.entries())
      await each.click().then(() => inspect(`tab ${index}`));
    for (const [route, address] of Object.entries(screens[role])) {
      if (route.includes('(tabs)')) continue;
      const heading = page.getByRole('heading', { level: 1 });
      const last = (await heading.elementHandle())!;
      await page.evaluate((path) => {
        history.pushState(null, '', path);
        dispatchEvent(new PopStateEvent('popstate'));
      }, address);
      await last.waitForElementState('hidden');
      await inspect(route);
    }
    expect(left).toEqual([]);
    expect(await page.evaluate(() => performance.timeOrigin)).toBe(loadedAt);
    expect(await page.getAttribute('html', 'lang')).toBe('ta');
  },
);
