import { DAY_MS } from '@makerspace/domain/time';
import type { Page } from 'playwright-core';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { markItem, seedHub, sendItems, type TestHub } from '../apps/server/test/support/hub';
import { startServer, type TestServer } from '../apps/server/test/support/server';
import { button, screenshot, shown } from './support/actions';
import { expectSoundScreen } from './support/checks';
import { openPhone, type PhoneOptions } from './support/phone';
import {
  expectBadge,
  expectMark,
  expectStored,
  SMALL_PHONE,
  tapMark,
  tile,
  tiles,
} from './support/register';

let server: TestServer;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

const openRegister = (hub: TestHub, session = hub.session, options: PhoneOptions = {}) =>
  openPhone(server, {
    ...SMALL_PHONE,
    as: hub.trainer,
    path: `/session/${session.id}`,
    ...options,
  });

/** How many children can be seen from top to bottom, with nothing over them. */
const tilesInSight = (page: Page) =>
  tiles(page).evaluateAll(
    (all) =>
      all.filter((each) => {
        const { left, right, top, bottom } = each.getBoundingClientRect();
        const x = (left + right) / 2;
        return [top + 1, bottom - 1].every((y) => each.contains(document.elementFromPoint(x, y)));
      }).length,
  );

test('25 children fit a small phone, with both fills, their undo, filters and a search', async () => {
  const hub = await seedHub(server, { studentCount: 25 });
  const [first, second, third] = hub.students;
  for (const language of ['ta', 'si'] as const) {
    const page = await openRegister(hub, hub.session, { language, as: await hub.addStaff() });
    await tile(page, first).waitFor();
    await page.context().setOffline(true);
    await page.getByRole('status').filter({ hasText: /\S/ }).waitFor();
    await screenshot(page, `grid-${language}`);
    await expectSoundScreen(page);
    expect(await tilesInSight(page)).toBeGreaterThanOrEqual(20);
  }

  const page = await openRegister(hub);
  await tapMark(page, first, 'Present');
  expect(await tilesInSight(page)).toBe(25);
  await page.context().setOffline(true);
  await button(page, 'Mark all present').tap();
  await button(page, 'Undo 24 marks').tap();
  await page.getByRole('checkbox', { name: '24 unmarked' }).tap();
  await tapMark(page, second, 'Late');
  expect(await tiles(page).count()).toBe(24);

  await button(page, 'Search').tap();
  // What a keyboard leaves of the screen.
  await page.setViewportSize({ width: 360, height: 330 });
  await page.keyboard.type(third.publicCode.replace('-', ' ').toLowerCase());
  await tapMark(page, third, 'Excused');
  await screenshot(page, 'search');
  expect([await tiles(page).count(), await tilesInSight(page)]).toEqual([1, 1]);
  expect(await button(page, /all present|Rest absent/).count()).toBe(0);
  await button(page, 'Show everyone').tap();
  await page.setViewportSize(SMALL_PHONE.viewport);

  await page.getByRole('checkbox', { name: '22 unmarked' }).tap();
  await button(page, 'Rest absent').tap();
  await button(page, 'Save').tap();
  const toast = (await page.getByRole('alert').filter({ hasText: 'Saved' }).boundingBox())!;
  const back = (await button(page, 'Back').boundingBox())!;
  expect(toast.x).toBeGreaterThanOrEqual(back.x + back.width);
  await screenshot(page, 'grid-en');
  await page.context().setOffline(false);
  const withRest = (rest: string | null) =>
    Object.fromEntries(
      hub.students.map(({ id }, at) => [id, ['present', 'late', 'excused'][at] ?? rest]),
    );
  await expectStored(hub, withRest('absent'));
  await button(page, 'Undo 22 marks').tap();
  await button(page, 'Save').tap();
  await expectStored(hub, withRest(null));
});

test('the rows are remembered, clearing and notes work, and going back queues them', async () => {
  const hub = await seedHub(server);
  const [first, second] = hub.students;
  await sendItems(hub.coordinator, [markItem(hub.session, second, 'late')]);
  const page = await openRegister(hub);
  await button(page, 'Show as rows').click();
  await page.getByRole('radio', { name: `${second.publicCode} Late` }).click();
  await shown(page, '3 unmarked').waitFor();
  await page.reload();
  await page.getByRole('radio', { name: `${first.publicCode} Excused` }).click();
  await page.getByLabel('Homework').pressSequentially('ක්‍රමය <b> 1 ');
  expect(await page.getByLabel('Homework').inputValue()).toBe('ක්‍රමය <b> 1 ');
  await button(page, 'Back').click();
  await expectStored(hub, { [first.id]: 'excused', [second.id]: null, homework: 'ක්‍රමය <b> 1' });
  await shown(page, '1 of 3 marked').waitFor();
});

test('an extra class, a child of another class and a newcomer are all added offline', async () => {
  const hub = await seedHub(server);
  const [enrolled, visitor] = hub.students;
  await hub.addCourse({ title: 'Kites', studentIds: [enrolled.id] });
  const page = await openPhone(server, { ...SMALL_PHONE, as: hub.trainer, path: null });
  const [spareIds] = await Promise.all([
    page.waitForResponse('**/spare-student-ids'),
    page.goto('/'),
  ]);
  await spareIds.finished();
  await button(page, 'Start an extra class').click();
  await page.context().setOffline(true);
  await page.getByRole('radio', { name: 'Kites' }).click();
  await button(page, 'Open the register').click();
  await expectMark(page, enrolled, 'Not marked');

  await button(page, 'Search').click();
  await page.keyboard.type(visitor.publicCode);
  await screenshot(page, 'walk-in');
  await button(page, `Add for today: ${visitor.publicCode}`).click();
  await expectMark(page, visitor, 'Present');
  await button(page, 'Show everyone').click();
  await button(page, 'Add a child').click();
  await button(page, 'New child, with no ID yet').click();
  const publicCode = await page.getByTestId('student-code').innerText();
  await screenshot(page, 'newcomer');
  await button(page, 'Done').click();
  await button(page, 'Rest absent').click();
  const session = { id: page.url().split('/').at(-1) };
  await button(page, 'Back').click();
  await page
    .getByTestId('session-row')
    .filter({ hasText: /Kites.*Register taken/ })
    .waitFor();

  await page.context().setOffline(false);
  await expectBadge(page, 'All synced');
  const { items } = await hub.coordinator.ok('GET', '/students');
  const newcomer = items.find((student) => student.publicCode === publicCode);
  const marks = { [enrolled.id]: 'absent', [visitor.id]: 'present', [newcomer.id]: 'present' };
  await expectStored(hub, marks, session);
});

test('marking a session before its day asks first, once', async () => {
  const hub = await seedHub(server);
  const page = await openRegister(hub, await hub.addSession(Date.now() + 2 * DAY_MS));
  await tile(page, hub.student).click();
  await button(page, 'Cancel').click();
  await shown(page, '3 unmarked').waitFor();
  await tile(page, hub.student).click();
  await button(page, 'Mark it now').click();
  await expectMark(page, hub.student, 'Present');
  await tapMark(page, hub.students[1], 'Excused');
});

test('a tap that cannot be stored is reported, and is not shown as made', async () => {
  const hub = await seedHub(server);
  const page = await openRegister(hub);
  await tapMark(page, hub.student, 'Late');
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await page.getByRole('radio', { name: 'Absent' }).click();
  await tile(page, hub.student).click();
  await shown(page, 'That was not recorded').waitFor();
  await expectMark(page, hub.student, 'Late');
  await button(page, 'Save').click();
  await expectStored(hub, { [hub.student.id]: 'late' });
});

test('a phone whose clock is a year fast says so, and shows the true day', async () => {
  const hub = await seedHub(server);
  const page = await openPhone(server, { as: hub.trainer, path: null });
  await page.clock.setSystemTime(Date.now() + 365 * DAY_MS);
  await page.goto('/');
  await shown(page, "This device's clock is wrong").waitFor();
  await page.getByTestId('session-row').click();
  await tapMark(page, hub.student, 'Present');
});
