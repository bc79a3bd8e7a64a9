import { LANGUAGES } from '@makerspace/domain/people';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';

import { bundle as en } from '@/locales/en';
import { bundle as si } from '@/locales/si';
import { bundle as ta } from '@/locales/ta';

import { DEMO_PHONES } from '../apps/server/src/features/auth/demo-accounts';
import { serverForFile } from '../apps/server/test/support/use-server';
import { button, screenshot } from './support/actions';
import { smallTargets } from './support/checks';
import { openPhone } from './support/phone';
import { demoScreens } from './support/screens';

const WIDTHS = [320, 360, 375, 376, 390, 407, 408];

const server = await serverForFile({ demo: true });
const { coordinator } = await demoScreens(server);

async function expectWideDays(page: Page, name: string) {
  const days = page.getByTestId(/^day-\d/);
  for (const width of WIDTHS) {
    await page.setViewportSize({ width, height: 740 });
    await days.last().scrollIntoViewIfNeeded();
    const offScreen = () =>
      days.evaluateAll((all) =>
        all
          .map((day) => day.getBoundingClientRect())
          .filter(({ left, right }) => left < -0.5 || right > innerWidth + 0.5),
      );
    const faults = async () => [...(await smallTargets(page)), ...(await offScreen())];
    await expect.poll(faults, { message: `${name} at ${width}`, timeout: 15_000 }).toEqual([]);
    await screenshot(page, `calendar-${name}-${width}`);
  }
}

test.each(LANGUAGES)('in %s, days are 48 dp wide, or a seventh of the screen', async (language) => {
  const { hub } = { en, ta, si }[language];
  const open = async (role: 'parent' | 'coordinator', path: string) =>
    openPhone(server, { as: await server.signIn(DEMO_PHONES[role]), language, path });
  await expectWideDays(await open('parent', '/attendance'), `${language}-family`);

  const page = await open('coordinator', '/timetable');
  await expectWideDays(page, `${language}-timetable`);

  const firstDay = button(page, new RegExp(`^${hub.courses.firstDay}:`));
  await page.goto('/courses/new');
  await firstDay.click();
  await expectWideDays(page, `${language}-card`);

  await page.goto(coordinator['(coordinator)/courses/[id]']!);
  await button(page, hub.courses.edit).click();
  await firstDay.click();
  await expectWideDays(page, `${language}-sheet`);
});
