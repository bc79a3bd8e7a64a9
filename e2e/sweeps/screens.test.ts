import { readdirSync } from 'node:fs';

import { ROLES } from '@makerspace/domain/people';
import { expect, test } from 'vitest';

import { bundle as en } from '@/locales/en';
import { bundle as ta } from '@/locales/ta';

import { button, settled, shown } from '../support/actions';
import { openPhone } from '../support/phone';
import { flatten } from '../support/texts';
import { demoForFile, wordsOn } from './every-screen';

const { server, screens, openAs } = await demoForFile();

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
