import { beforeEach, expect, test } from 'vitest';

import { seedHub, type TestHub } from '../apps/server/test/support/hub';
import { serverForFile } from '../apps/server/test/support/use-server';
import { button, shown } from './support/actions';
import { readyForOffline, storedText } from './support/device';
import { newProfile, openPhone } from './support/phone';

const server = await serverForFile();
let hub: TestHub;
beforeEach(async () => void (hub = await seedHub(server, { studentCount: 1 })));

/** The trainer's profile screen, with an alert raised. As on a phone, a page cannot make its own. */
async function raiseAlert() {
  const page = await openPhone(server, {
    as: hub.trainer,
    profileDir: newProfile(),
    permissions: ['notifications'],
    path: null,
  });
  await page.addInitScript(`Notification = new Proxy(Notification, {
    construct() { throw new TypeError('Illegal constructor'); },
  })`);
  // What the first read of the inbox finds is not news. The profile has no bell to read it too.
  const listening = page.waitForResponse('**/api/notifications');
  await page.goto('/profile');
  await Promise.all([listening, readyForOffline(page)]);

  const [worker] = page.context().serviceWorkers();
  const alerts = expect.poll(
    () => worker.evaluate('registration.getNotifications().then((all) => all.map((a) => a.title))'),
    { timeout: 15_000 },
  );
  const announcement = { hubId: hub.hub.id, title: 'Staff meeting', body: 'At 5 pm.' };
  await hub.coordinator.ok('POST', '/announcements', announcement);
  await alerts.toEqual(['Staff meeting']);
  return { page, worker, alerts };
}

test('a tap on an alert opens its item in the app, and leaves a public page alone', async () => {
  const { page, worker, alerts } = await raiseAlert();
  const publicPage = await page.context().newPage();
  await publicPage.goto('/verify');

  await worker.evaluate(`registration.getNotifications().then(([notification]) => {
    dispatchEvent(new NotificationEvent('notificationclick', { notification }));
  })`);
  await shown(page, 'At 5 pm.').waitFor();
  expect([page.url(), publicPage.url()]).toEqual([`${server.url}/today`, `${server.url}/verify`]);
  await alerts.toEqual([]);
});

test('signing out clears the alerts, also those from before a reload', async () => {
  const { page, alerts } = await raiseAlert();
  await page.reload();
  await button(page, 'Sign out').click();
  await alerts.toEqual([]);
});

test('the browser is asked once, on a tap', async () => {
  const page = await openPhone(server, { as: hub.coordinator, path: null });
  await page.addInitScript(`asked = [];
    Object.defineProperty(Notification, 'permission', { value: 'default' });
    Notification.requestPermission = async () => asked.push(navigator.userActivation.isActive);`);
  for (const expected of [[true], []]) {
    await page.goto('/timetable');
    await page.getByTestId('closed-days').waitFor();
    expect(await page.evaluate('asked')).toEqual([]);
    await page.getByTestId('closed-days').click();
    await page.waitForURL('/closures');
    await expect.poll(() => storedText(page), { timeout: 15_000 }).toContain('alerts-asked');
    expect(await page.evaluate('asked')).toEqual(expected);
  }
});
