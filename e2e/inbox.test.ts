import { addDays, DAY_MS, dayOf } from '@makerspace/domain/time';
import type { Page } from 'playwright-core';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { PAGE_SIZE } from '../apps/server/src/features/inbox/queries';
import { markItem, seedHub, sendItems, type TestHub } from '../apps/server/test/support/hub';
import { startServer, type TestServer } from '../apps/server/test/support/server';
import { button, screenshot, shown } from './support/actions';
import { expectSoundScreen } from './support/checks';
import { openPhone } from './support/phone';

let server: TestServer;
let hub: TestHub;
beforeAll(async () => {
  server = await startServer({ env: { PUBLIC_URL: 'https://hub.example' } });
});
beforeEach(async () => {
  hub = await seedHub(server, { studentCount: 1 });
});
afterAll(() => server.stop());

const eventually = (read: () => unknown) => expect.poll(read, { timeout: 15_000 });
const bell = (page: Page) => button(page, /^Notifications/);
const rows = (page: Page) => page.getByTestId(/^notification-/).filter({ visible: true });
const announce = (title: string) =>
  hub.coordinator.ok('POST', '/announcements', { hubId: hub.hub.id, title, body: 'At 5 pm.' });

/** A trainer who is also a guardian, with every kind of notification. */
async function seedReader() {
  const { phone } = await hub.addStaff();
  const child = await hub.addStudent({ guardianPhones: [phone] });
  const guest = await hub.addStudent({ guardianPhones: [phone], courseId: null });
  const now = server.clock.now();
  const [startDate, endDate] = [addDays(dayOf(now), -9), addDays(dayOf(now), -1)];
  const { id: courseId } = await hub.addCourse({ title: 'Weaving', startDate, endDate });
  await hub.coordinator.ok('POST', '/enrollments', { studentId: child.id, courseId });
  const attended = await hub.addSession(now - 2 * DAY_MS, { courseId });
  await sendItems(hub.trainer, [markItem(attended, child, 'present')]);
  await hub.coordinator.ok('POST', `/courses/${courseId}/certificates`, { studentIds: [child.id] });

  const past = await hub.addSession(now - 3 * DAY_MS);
  await hub.coordinator.ok('PATCH', `/sessions/${past.id}`, { status: 'cancelled' });
  const special = await hub.addSession(now + DAY_MS, { isSpecial: true });
  await hub.coordinator.ok('POST', '/invitations', { sessionId: special.id, studentId: guest.id });
  await hub.trainer.ok('POST', '/cover-requests', { sessionId: special.id });
  await announce('Staff meeting');
  return { reader: await server.signIn(phone), guest };
}

test('a tap on each kind leads to its item in the right role, and marks it read', async () => {
  const { reader, guest } = await seedReader();
  const page = await openPhone(server, { as: reader, role: 'trainer', path: '/timetable' });
  async function follow(title: string, address: string | RegExp) {
    await bell(page).click();
    await rows(page).filter({ hasText: title }).click();
    await eventually(() => page.url()).toMatch(address);
  }

  await follow('Staff meeting', '/today');
  await page.getByTestId('announcement').waitFor();
  await follow('Invitation', '/home');
  await button(page, /^Accept/).waitFor();
  await shown(page, guest.publicCode).waitFor();
  await follow('Session cancelled', '/attendance');
  await page.getByTestId('day-detail').getByText('Cancelled').waitFor();
  await follow('Cover needed', '/today');
  await button(page, 'Accept').waitFor();
  await follow('New certificate', /\/certificate\//);
  await shown(page, 'Weaving').waitFor();
  await button(page, 'Back').click();
  await page.waitForURL('/home');

  await eventually(() => bell(page).getAttribute('aria-label')).toBe('Notifications, 1 unread');
});

test("a coordinator's announcement rings a trainer's bell, and a failed send keeps the text", async () => {
  const trainer = await openPhone(server, { as: hub.trainer, path: '/today' });
  await bell(trainer).waitFor();
  const page = await openPhone(server, { as: hub.coordinator, path: '/announce' });
  await page.getByLabel('Title').fill('Closed on Friday');
  await page.getByLabel('Message').fill('The power is off all day.');
  await page.context().setOffline(true);
  await button(page, 'Send').click();
  await shown(page, 'The server could not be reached').waitFor();
  await page.context().setOffline(false);
  await shown(page, 'You are offline').waitFor({ state: 'hidden' });
  await button(page, 'Send').click();

  await page.getByTestId('announcement').getByText('Closed on Friday').waitFor();
  await shown(trainer, 'The power is off all day.').waitFor();
  await eventually(() => bell(trainer).getAttribute('aria-label')).toBe('Notifications, 1 unread');
});

test('the inbox starts empty, pages, and is marked read at once', async () => {
  const page = await openPhone(server, { as: hub.trainer, path: '/inbox' });
  await shown(page, 'No notifications yet').waitFor();
  for (let count = 0; count <= PAGE_SIZE; count++) await announce(`No. ${count}`);
  await button(page, 'Show more').click();
  await eventually(() => rows(page).count()).toBe(PAGE_SIZE + 1);

  await button(page, 'Mark all as read').click();
  await eventually(() => page.getByTestId('notification-read').count()).toBe(PAGE_SIZE + 1);
});

test.each([
  ['en', 390, 1],
  ['ta', 320, 2],
  ['si', 320, 2],
] as const)('every kind is sound in %s', async (language, width, textScale) => {
  const { reader } = await seedReader();
  const page = await openPhone(server, { as: reader, path: '/inbox', language, width, textScale });
  await eventually(() => rows(page).count()).toBe(6);
  await expectSoundScreen(page);
  await screenshot(page, `inbox-${language}`, { whole: true });
});

test('the news that an erasure was met opens for a parent, though it names no child', async () => {
  const child = await hub.addStudent({ guardianPhones: [hub.parent.phone] });
  await hub.parent.ok('POST', `/students/${child.id}/data-requests`, { kind: 'erasure' });
  await hub.coordinator.ok('DELETE', `/students/${child.id}`);
  const page = await openPhone(server, {
    as: await server.signIn(hub.parent.phone),
    path: '/inbox',
  });
  await shown(page, 'Your request was met').click();
  await page.waitForURL('/my-data');
});
