import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';

import { bundle as en } from '@/locales/en';

import { seedHub } from '../apps/server/test/support/hub';
import { serverForFile } from '../apps/server/test/support/use-server';
import { button, shown } from './support/actions';
import { openPhone } from './support/phone';

const server = await serverForFile();
const hub = await seedHub(server, { studentCount: 1 });

/** The browser's own button. `page.goBack` would wait for a move that may be refused. */
async function pressBack(page: Page) {
  const devtools = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await devtools.send('Page.getNavigationHistory');
  await devtools.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1]!.id });
}

async function typeInScreen() {
  const page = await openPhone(server, { as: hub.coordinator, path: '/hub' });
  await shown(page, en.hub.menu.announce).click();
  const field = page.getByRole('textbox').first();
  await field.click();
  await field.fill('typed');
  return { page, field };
}

async function openSheet() {
  const page = await openPhone(server, { as: hub.parent });
  await button(page, 'Profile').click();
  await shown(page, en.common.profile.account).click();
  await button(page, 'Add email').click();
  return { page, field: page.getByRole('textbox') };
}

async function typeInSheet() {
  const opened = await openSheet();
  await opened.field.fill('typed');
  return opened;
}

const FORMS = [
  { name: 'screen', type: typeInScreen, at: '/announce', after: '/hub' },
  { name: 'sheet', type: typeInSheet, at: '/account', after: '/account' },
];

test.each(FORMS)("the browser's Back asks before a $name loses its text", async (form) => {
  const { page, field } = await form.type();
  await pressBack(page);
  await button(page, 'Keep editing').click();
  expect(await field.inputValue()).toBe('typed');
  expect(page.url()).toBe(server.url + form.at);

  await pressBack(page);
  await button(page, 'Discard').click();
  await field.waitFor({ state: 'detached' });
  await page.waitForURL(form.after);
});

test.each(FORMS)('a reload or a closed tab asks before a $name loses its text', async (form) => {
  const { page, field } = await form.type();
  const reload = () => page.evaluate('setTimeout(() => location.reload())');
  for (const leave of [reload, () => page.close({ runBeforeUnload: true })]) {
    const asked = page.waitForEvent('dialog');
    await leave();
    expect((await asked).type()).toBe('beforeunload');
    await (await asked).dismiss();
    expect(await field.inputValue()).toBe('typed');
  }
});

test("the app's own back button asks once", async () => {
  const { page } = await typeInScreen();
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await page.waitForURL('/hub');
  expect(await page.getByRole('dialog').count()).toBe(0);
});

test('with nothing typed, Back closes a sheet and then leaves the screen', async () => {
  const { page, field } = await openSheet();
  await field.waitFor();
  await pressBack(page);
  await field.waitFor({ state: 'detached' });
  expect(page.url()).toBe(`${server.url}/account`);
  await pressBack(page);
  await page.waitForURL('/profile');
});
