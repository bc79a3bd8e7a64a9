import { addDays, dayOf, instantOn, toIso } from '@makerspace/domain/time';
import type { Page } from 'playwright-core';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { seedHub, type TestHub } from '../apps/server/test/support/hub';
import { startServer, type TestServer } from '../apps/server/test/support/server';
import { button, screenshot, shown } from './support/actions';
import { expectSoundScreen } from './support/checks';
import { readyForOffline } from './support/device';
import { newProfile, openPhone } from './support/phone';
import { openSessionMenu } from './support/register';

let server: TestServer;
let hub: TestHub;
beforeAll(async () => {
  server = await startServer();
});
beforeEach(async () => {
  hub = await seedHub(server, { studentCount: 2 });
});
afterAll(() => server.stop());

const eventually = (read: () => unknown) => expect.poll(read, { timeout: 15_000 });
const inDays = (count: number) => addDays(dayOf(server.clock.now()), count);
const panel = (page: Page) => page.getByRole('dialog');
const panelRows = (page: Page) => panel(page).getByTestId('session-row');
const choose = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();

async function tapDay(page: Page, day: string) {
  await button(page, 'Next month').waitFor();
  const cell = page.getByTestId(`day-${day}`);
  while (!(await cell.isVisible())) await button(page, 'Next month').click();
  await cell.click();
}

async function addTwoSessions(day: string) {
  const weaving = await hub.addCourse({ title: 'Weaving' });
  await hub.addSession(instantOn(day, '14:00'), { courseId: weaving.id });
  return hub.addSession(instantOn(day, '00:15'));
}

async function pickTime(page: Page, label: string, half: string, hour: string) {
  await page.getByRole('button', { name: new RegExp(`^${label}`) }).click();
  await choose(page, half);
  await choose(page, hour);
  await button(page, 'Done').click();
}

test('acceptance check 6: a day with 2 sessions opens a panel over the calendar listing those 2', async () => {
  const day = inDays(3);
  const first = await addTwoSessions(day);
  await hub.addSession(instantOn(inDays(2), '23:45'));
  // The phone's own zone puts these sessions on other days.
  const page = await openPhone(server, {
    as: hub.trainer,
    path: '/timetable',
    timezoneId: 'America/Lima',
  });
  await tapDay(page, day);

  await eventually(() => panelRows(page).allInnerTexts()).toEqual([
    expect.stringContaining('Robotics'),
    expect.stringContaining('Weaving'),
  ]);
  expect(new URL(page.url()).pathname).toBe('/timetable');
  expect(await page.getByTestId(`day-${day}`).isVisible()).toBe(true);

  const { x, y } = (await page.getByTestId('sheet-handle').boundingBox())!;
  await page.mouse.move(x + 100, y + 10);
  await page.mouse.down();
  await page.mouse.move(x + 100, y + 200, { steps: 8 });
  await page.mouse.up();
  await panel(page).waitFor({ state: 'detached' });

  await tapDay(page, day);
  await panelRows(page).first().click();
  await page.waitForURL(`/session/${first.id}`);
});

test("colleagues' sessions show on request, and far months come from the server", async () => {
  await hub.addSession(instantOn(inDays(75), '10:00'), { trainerId: hub.coordinator.id });
  const page = await openPhone(server, { as: hub.trainer, path: '/timetable' });
  await tapDay(page, inDays(75));
  await shown(page, 'No sessions on this day').waitFor();
  await button(page, 'Close').click();

  await choose(page, 'All sessions');
  await tapDay(page, inDays(75));
  await eventually(() => panelRows(page).count()).toBe(1);
});

test('after a restart offline the timetable works, and does not call unknown days empty', async () => {
  await addTwoSessions(inDays(30));
  const profileDir = newProfile();
  const online = await openPhone(server, { as: hub.trainer, path: '/timetable', profileDir });
  await shown(online, 'Weaving').waitFor();
  await readyForOffline(online);
  await online.context().close();

  const page = await openPhone(server, { profileDir, offline: true, path: '/timetable' });
  await shown(page, 'Weaving').waitFor();
  await tapDay(page, inDays(30));
  await eventually(() => panelRows(page).count()).toBe(2);
  await button(page, 'Close').click();
  await tapDay(page, inDays(75));
  await panel(page).getByText('Not on this device yet').waitFor();
  await screenshot(page, 'timetable-offline');
});

test('a coordinator adds a special session from a day, and goes on to invite', async () => {
  const page = await openPhone(server, { as: hub.coordinator, path: '/timetable' });
  await tapDay(page, inDays(4));
  await button(page, 'Add a session').click();
  await pickTime(page, 'Starts', 'pm', '3');
  await pickTime(page, 'Ends', 'pm', '2');
  await choose(page, 'You');
  await page.getByRole('switch').click();
  await page.getByLabel('Title').fill('Robot fair');
  await button(page, 'Save').click();
  await shown(page, 'A session must end after it starts.').waitFor();
  await expectSoundScreen(page);

  await pickTime(page, 'Ends', 'pm', '5');
  await button(page, 'Save').click();
  await page.waitForURL(/\/invite\//);
  expect(await hub.trainer.ok('GET', `/sessions/${page.url().split('/').at(-1)}`)).toMatchObject({
    isSpecial: true,
    title: 'Robot fair',
    trainerId: hub.coordinator.id,
    startsAt: toIso(instantOn(inDays(4), '15:00')),
    endsAt: toIso(instantOn(inDays(4), '17:00')),
  });
});

test("a coordinator moves, cancels and reinstates a session, keeping a colleague's change", async () => {
  const { id } = await hub.addSession(instantOn(inDays(2), '09:00'));
  const page = await openPhone(server, { as: hub.coordinator, path: `/session/${id}` });
  await openSessionMenu(page);
  await button(page, 'Change session').click();
  await pickTime(page, 'Starts', 'am', '10');
  const successor = await hub.addStaff();
  await hub.coordinator.ok('PATCH', `/sessions/${id}`, { trainerId: successor.id });
  await button(page, 'Save').click();
  await shown(page, /Was: .* 9:00 - 11:00 am/).waitFor();
  await button(page, 'Back').click();
  await page.waitForURL(`/session/${id}`);
  await shown(page, /10:00 – 11:00/).waitFor();

  for (const [action, yes] of [
    ['Cancel session', 'Yes, cancel it'],
    ['Reinstate session', 'Yes, reinstate it'],
  ]) {
    await openSessionMenu(page);
    await button(page, action).click();
    await button(page, yes).click();
    await shown(page, 'This server sends no texts').waitFor();
    await button(page, 'Back').click();
  }
  const session = await hub.trainer.ok('GET', `/sessions/${id}`);
  expect(session).toMatchObject({ status: 'scheduled', trainerId: successor.id });
});

test('a trainer asks for cover, withdraws and asks again, and a colleague takes the session', async () => {
  const { id } = await hub.addSession(instantOn(inDays(2), '09:00'));
  const colleague = await hub.addStaff();
  const asker = await openPhone(server, { as: hub.trainer, path: `/session/${id}` });
  const taker = await openPhone(server, { as: colleague, path: '/today' });
  const request = taker.getByTestId('cover-request');

  await openSessionMenu(asker);
  await button(asker, 'Ask for cover').click();
  await request.waitFor();
  await button(asker, 'Withdraw request').click();
  await request.waitFor({ state: 'detached' });
  await button(asker, 'Ask for cover').click();

  await button(taker, 'Accept').click();
  await button(taker, 'Take it').click();
  await shown(taker, 'The session is now yours').waitFor();
  await shown(asker, /Trainer: 075/).waitFor();
  expect(await button(asker, 'Ask for cover').count()).toBe(0);
  expect((await colleague.ok('GET', `/sessions/${id}`)).trainerId).toBe(colleague.id);
});

test.each([
  ['en', 390, 1],
  ['ta', 320, 2],
  ['si', 320, 2],
] as const)('the day panel and cover are sound in %s', async (language, width, textScale) => {
  const session = await addTwoSessions(inDays(1));
  await hub.trainer.ok('POST', '/cover-requests', { sessionId: session.id });
  const page = await openPhone(server, {
    as: hub.coordinator,
    path: '/timetable',
    language,
    width,
    textScale,
  });
  await page.getByTestId(`day-${inDays(0)}`).click();
  await expectSoundScreen(page);
  await screenshot(page, `day-panel-${language}`);

  await page.goto(`/session/${session.id}`);
  await openSessionMenu(page);
  await shown(page, /075\s/).waitFor();
  await expectSoundScreen(page);
  await screenshot(page, `session-actions-${language}`, { whole: true });
});
